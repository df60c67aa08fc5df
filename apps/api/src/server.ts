import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { createApp, messageClasses } from './app';
import { OperatorError, type Config } from './config/env';
import type { Context } from './context';
import { sendChanges } from './modules/changes/changes.service';
import { startRelay } from './services/relay';
import { storage } from './services/storage';
import { attachSockets } from './sockets';

const DRAIN_MS = 10_000;
/** A phone that has gone to sleep never answers the closing of its socket. */
const SOCKET_GOODBYE_MS = 1000;
/** Longer than proxies keep an idle connection, so that none reuses one as it is being closed. */
const KEEP_ALIVE_MS = 130_000;
/** Node's five minutes would cut off a large import, or a photo on a poor connection. */
const RECEIVE_MS = 30 * 60_000;
/** After a restart every app reconnects within a second or so. */
const BACKLOG = 4096;

async function bind(server: Server, { PORT, HOST }: Config): Promise<number> {
  server.listen({ port: PORT, host: HOST, backlog: BACKLOG });
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is taken. Stop what uses it, or set another PORT.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
    );
  });
  return (server.address() as AddressInfo).port;
}

/** Node's own ways to close connections pass over those that have become WebSockets. */
function trackUpgraded(server: Server): Set<Duplex> {
  const upgraded = new Set<Duplex>();
  server.on('upgrade', (_request, socket) => {
    upgraded.add(socket.once('close', () => upgraded.delete(socket)));
  });
  return upgraded;
}

/** Listens for requests and sockets. The returned function lets running requests finish. */
export async function listen(ctx: Context): Promise<() => Promise<void>> {
  await storage(ctx).identify();
  const app = createApp(ctx);
  const timeOuts = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: RECEIVE_MS };
  const server = createServer({ ...timeOuts, ...messageClasses(app) }, app);
  const relay = ctx.driver.pool && (await startRelay(ctx, ctx.driver.pool));
  attachSockets(ctx, server, relay);
  const upgraded = trackUpgraded(server);

  const stop = async (): Promise<void> => {
    const timers = [
      setInterval(() => server.closeIdleConnections(), 50),
      setInterval(() => upgraded.forEach((socket) => socket.destroy()), SOCKET_GOODBYE_MS),
      setInterval(() => server.closeAllConnections(), DRAIN_MS),
    ];
    // A client that keeps its connection busy would otherwise be served until the deadline.
    server.prependListener('request', (_request, reply) => reply.setHeader('Connection', 'close'));
    sendChanges(ctx);
    relay?.stopReconnecting();
    await ctx.realtime.io.close();
    await relay?.flush();
    timers.forEach(clearInterval);
  };

  try {
    ctx.config.PORT = await bind(server, ctx.config);
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
