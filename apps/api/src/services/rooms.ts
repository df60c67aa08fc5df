import { id } from '@rare/core/contract/fields';
import type { Context, Viewer } from '../context';

/** Passes between server processes, and never to a client. */
export const RECHECK_EVENT = 'rooms:recheck';

/** The rooms that each of a member's sockets is in from the start. */
export function ownRooms(viewer: Viewer): string[] {
  return [`user:${viewer.id}`, `session:${viewer.sessionId}`];
}

export async function mayJoin(ctx: Context, viewer: Viewer, room: string): Promise<boolean> {
  const [kind = '', roomId = '', ...rest] = room.split(':');
  const rooms = ctx.modules.find((module) => Object.hasOwn(module.rooms ?? {}, kind))?.rooms;
  if (rest.length > 0 || !id.safeParse(roomId).success) return false;
  return (await rooms?.[kind]?.(ctx, viewer, roomId).catch(() => false)) ?? false;
}

/** This process's part of `recheckListeners`. */
export async function recheckHere(ctx: Context, rooms: string[]): Promise<void> {
  for (const socket of await ctx.realtime.io.local.in(rooms).fetchSockets()) {
    const viewer: Viewer = socket.data.viewer;
    const own = [socket.id, ...ownRooms(viewer)];
    for (const room of [...socket.rooms].filter((joined) => !own.includes(joined))) {
      if (await mayJoin(ctx, viewer, room)) continue;
      socket.leave(room);
      // The room's own event may come too late, and the page must drop what it shows.
      const [kind, roomId] = room.split(':');
      socket.emit(`${kind}:changed`, { [`${kind}Id`]: roomId });
    }
  }
}

/**
 * After the commit, takes the sockets in these rooms out of every room that they could no longer
 * join. Where it is known who lost which room, `realtime.evict` is cheaper.
 */
export function recheckListeners(ctx: Context, rooms: string[]): void {
  // To Socket.IO, no rooms means everyone.
  if (rooms.length === 0) return;
  ctx.afterCommit(() => recheckHere(ctx, rooms));
  if (ctx.driver.pool && ctx.realtime.isServing())
    ctx.afterCommit(() => ctx.realtime.io.serverSideEmit(RECHECK_EVENT, rooms));
}
