import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { OperatorError } from './config/env';
import type { Context } from './context';
import { attachSockets } from './sockets';

const DRAIN_MS = 10_000;

/** Listens for requests and sockets. The returned function lets running requests finish. */
export async function listen(ctx: Context): Promise<() => Promise<void>> {
  const { PORT, HOST } = ctx.config;
  const server = createServer(createApp(ctx));
  await once(server.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is taken. Stop what uses it, or set another PORT.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
    );
  });
  ctx.config.PORT = (server.address() as AddressInfo).port;
  attachSockets(ctx, server);
  return async () => {
    const idle = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await ctx.realtime.io.close();
    clearInterval(idle);
    clearTimeout(deadline);
  };
}
