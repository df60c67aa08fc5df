import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { OperatorError } from '../config/env';
import type { Context } from '../context';
import { connectionName, requireSameSettings } from '../db/peers';

const CHANNEL_PREFIX = 'socket.io';

/** Carries socket events between the processes on one PostgreSQL. */
export interface Relay {
  /** False while events from other processes cannot arrive. */
  isListening(): boolean;
  /** Call it before closing `io`, which ends the connection. */
  stopReconnecting(): void;
}

async function listenOn(pool: pg.Pool, name: string): Promise<pg.Client> {
  const client = new pg.Client(pool.options).on('error', () => undefined);
  try {
    await client.connect();
    await client.query(`set application_name = '${name}'; listen "${CHANNEL_PREFIX}#/"`);
    await requireSameSettings(pool, name);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/**
 * The adapter gets a connection of its own, because it never gives a broken one back to a pool:
 * each database restart would cost the pool one for good.
 */
export async function startRelay(ctx: Context, pool: pg.Pool): Promise<Relay> {
  const { io } = ctx.realtime;
  const name = await connectionName(ctx);
  let first: pg.Client | undefined = await listenOn(pool, name);
  let listening = false;
  let closed = false;

  const lost = (): void => {
    listening = false;
    ctx.log.warn('Lost the database. Sockets are closed until it is back.');
    // They would miss events, a sign-out among them. Apps reconnect, and fetch what they missed.
    io.local.disconnectSockets(true);
  };
  const reportMismatch = (error: unknown): undefined => {
    if (error instanceof OperatorError) ctx.log.error(error.message);
  };
  const connect = async (): Promise<object> => {
    const client = first ?? (await listenOn(pool, name).catch(reportMismatch));
    if (closed) {
      await client?.end();
      // A refusal would make the adapter try again, and keep the process alive.
      return new Promise(() => undefined);
    }
    if (!client) throw new Error('The database is still away.');
    if (!first) ctx.log.info('The database is back.');
    [first, listening] = [undefined, true];
    client.once('end', lost);
    return {
      on: client.on.bind(client),
      removeAllListeners: client.removeAllListeners.bind(client),
      // Its one statement is the `listen` that has been run already.
      query: async () => undefined,
      release: () => void client.end(),
    };
  };

  const errorHandler = (err: Error): void => ctx.log.warn({ err }, 'socket adapter failed');
  const source = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
  io.adapter(createAdapter(source, { channelPrefix: CHANNEL_PREFIX, errorHandler }));
  return { isListening: () => listening, stopReconnecting: () => void (closed = true) };
}
