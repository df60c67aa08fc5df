import { setImmediate as endOfTurn } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { OperatorError } from '../config/env';
import type { Context } from '../context';
import { connectionName, requireSameSettings } from '../db/peers';

const CHANNEL_PREFIX = 'socket.io';
/** A NOTIFY must be shorter than 8000 bytes, and by default the adapter lets exactly 8000 through. */
const LONGEST_NOTIFY = 7999;

/** Carries socket events between the processes on one PostgreSQL. */
export interface Relay {
  /** False while events from other processes cannot arrive. */
  isListening(): boolean;
  /** Call it before closing `io`, which ends the connection. */
  stopReconnecting(): void;
  /** Resolves once every event so far has been handed to the database. */
  flush(): Promise<void>;
}

const never = (): Promise<never> => new Promise(() => undefined);

/** Sends `io`'s events through the pool, and hears others' on what `connect` gives. Gives `flush`. */
function useAdapter(ctx: Context, pool: pg.Pool, connect: () => Promise<object>): Relay['flush'] {
  const sending = new Set<Promise<unknown>>();
  const query = (text: string, values?: unknown[]): Promise<unknown> => {
    const result = pool.query(text, values);
    const settled = result.catch(() => undefined).finally(() => sending.delete(settled));
    sending.add(settled);
    return result;
  };
  ctx.realtime.io.adapter(
    createAdapter({ connect, query } as unknown as pg.Pool, {
      channelPrefix: CHANNEL_PREFIX,
      payloadThreshold: LONGEST_NOTIFY,
      errorHandler: (err) => ctx.log.warn({ err }, 'socket adapter failed'),
    }),
  );
  return async () => {
    // A large event takes a second statement after its first.
    while (sending.size > 0) await Promise.all(sending).then(() => endOfTurn());
  };
}

/**
 * Lets a command's events reach the servers' sockets, although it has a process of its own. Call
 * the returned function before closing the pool.
 */
export function startSending(ctx: Context, pool: pg.Pool): () => Promise<void> {
  const flush = useAdapter(ctx, pool, never);
  return async () => {
    await ctx.realtime.io.sockets.adapter.close();
    await flush();
  };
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
      return never();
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

  const flush = useAdapter(ctx, pool, connect);
  return { isListening: () => listening, stopReconnecting: () => void (closed = true), flush };
}
