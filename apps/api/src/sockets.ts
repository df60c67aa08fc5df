import type { Server } from 'node:http';
import { ApiError, errors } from '@rare/core/contract/errors';
import type { Socket } from 'socket.io';
import type { Context, Viewer } from './context';
import { viewerOfToken } from './modules/accounts/sessions.service';
import { consumeOverall } from './services/rate-limit';
import { mayJoin, ownRooms, RECHECK_EVENT, recheckHere } from './services/rooms';
import type { Relay } from './services/relay';

const MAX_ROOMS = 50;

function serve(ctx: Context, socket: Socket): void {
  const own = ownRooms(socket.data.viewer);
  void socket.join(own);
  socket.on('room:join', async (room: unknown, answer: unknown) => {
    const viewer: Viewer = socket.data.viewer;
    const joined =
      typeof room === 'string' &&
      (await consumeOverall(ctx, viewer.id)
        .then(() => mayJoin(ctx, viewer, room))
        .catch(() => false)) &&
      socket.rooms.size < MAX_ROOMS;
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
  io.on(RECHECK_EVENT, (rooms: string[]) => ctx.afterCommit(() => recheckHere(ctx, rooms)));
  io.attach(server);
}
