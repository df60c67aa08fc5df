import type { Server } from 'node:http';
import { ApiError, errors } from '@rare/core/contract/errors';
import { id } from '@rare/core/contract/fields';
import type { Socket } from 'socket.io';
import type { Context, Viewer } from './context';
import { viewerOfToken } from './modules/accounts/sessions.service';
import type { Relay } from './services/relay';

const MAX_ROOMS = 50;

async function mayJoin(ctx: Context, viewer: Viewer, room: string): Promise<boolean> {
  const [kind = '', roomId = '', ...rest] = room.split(':');
  const rooms = ctx.modules.find((module) => Object.hasOwn(module.rooms ?? {}, kind))?.rooms;
  if (rest.length > 0 || !id.safeParse(roomId).success) return false;
  return (await rooms?.[kind]?.(ctx, viewer, roomId)) ?? false;
}

function serve(ctx: Context, socket: Socket): void {
  const viewer: Viewer = socket.data.viewer;
  const own = [`user:${viewer.id}`, `session:${viewer.sessionId}`];
  void socket.join(own);
  socket.on('room:join', async (room: unknown, answer: unknown) => {
    const joined =
      typeof room === 'string' &&
      socket.rooms.size < MAX_ROOMS &&
      (await mayJoin(ctx, viewer, room).catch(() => false));
    if (joined && socket.connected) await socket.join(room);
    if (typeof answer === 'function') answer({ joined });
  });
  socket.on('room:leave', (room: unknown) => {
    if (typeof room === 'string' && !own.includes(room)) void socket.leave(room);
  });
}

/** Accepts members' sockets, with the access token in `auth.token`. */
export function attachSockets(ctx: Context, server: Server, relay?: Relay): void {
  const { io } = ctx.realtime;
  io.use(async (socket, next) => {
    try {
      const viewer = await viewerOfToken(ctx, String(socket.handshake.auth.token));
      if (!viewer.onboarded) throw errors.onboarding_required();
      if (relay && !relay.isListening()) throw errors.unavailable();
      socket.data.viewer = viewer;
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });
  io.on('connection', (socket) => serve(ctx, socket));
  io.attach(server);
}
