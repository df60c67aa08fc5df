import type { Server } from 'node:http';
import { ApiError, errors } from '@rare/core/contract/errors';
import type { Socket } from 'socket.io';
import type { Context, Viewer } from './context';
import { viewerOfSession, viewerOfToken } from './modules/accounts/sessions.service';
import { consumeOverall } from './services/rate-limit';
import { mayJoin, ownRooms, RECHECK_EVENT, recheckHere } from './services/rooms';
import type { Relay } from './services/relay';

const MAX_ROOMS = 50;
/** Guests need no account, so they must not be able to crowd members out of a process. */
const MAX_GUESTS = 5000;

function serve(ctx: Context, socket: Socket): void {
  const own = ownRooms(socket.data.viewer);
  void socket.join(own);
  socket.on('room:join', async (room: unknown, answer: unknown) => {
    const viewer: Viewer | null = socket.data.viewer;
    const joined =
      viewer !== null &&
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

async function admit(ctx: Context, socket: Socket): Promise<void> {
  const { token } = socket.handshake.auth;
  const viewer = token === undefined ? null : await viewerOfToken(ctx, String(token));
  const sizeOf = (room: string): number => socket.nsp.adapter.rooms.get(room)?.size ?? 0;
  if (!viewer && sizeOf('everyone') - sizeOf('members') >= MAX_GUESTS) throw errors.unavailable();
  if (viewer && !viewer.onboarded) throw errors.onboarding_required();
  socket.data = { viewer, readViewer: () => viewer && viewerOfSession(ctx, viewer.sessionId) };
}

/** Accepts sockets. A member's has the access token in `auth.token`. */
export function attachSockets(ctx: Context, server: Server, relay?: Relay): void {
  const { io } = ctx.realtime;
  io.use(async (socket, next) => {
    try {
      await admit(ctx, socket);
      if (relay && !relay.isListening()) throw errors.unavailable();
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });
  io.on('connection', (socket) => serve(ctx, socket));
  io.on(RECHECK_EVENT, (rooms: string[]) => ctx.afterCommit(() => recheckHere(ctx, rooms)));
  io.attach(server);
}
