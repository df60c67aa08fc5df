import { id } from '@rare/core/contract/fields';
import type { Audience } from '@rare/core/contract/subjects';
import { sql, type SQL } from 'drizzle-orm';
import type { Socket } from 'socket.io';
import type { Context, Viewer } from '../context';

/** Passes between processes, and never to a client. */
export const RECHECK_EVENT = 'rooms:recheck';
const RECHECK_MS = 30_000;

/** Who may be in a room, as a condition, so that one statement can ask for many sockets. */
export type RoomRule = (listener: { id: SQL; role: Viewer['role'] }, roomId: SQL) => SQL;

interface RoomListener {
  viewer: Viewer;
  room: string;
}

/** Whose changes a viewer is told of. Each is a room. */
export function audiencesOf(viewer: Viewer | null): Audience[] {
  if (!viewer?.onboarded) return ['everyone'];
  return viewer.role === 'editor' ? ['everyone', 'members', 'editors'] : ['everyone', 'members'];
}

/** The rooms that a socket is in from the start. */
export function ownRooms(viewer: Viewer | null): string[] {
  const personal = viewer ? [`user:${viewer.id}`, `session:${viewer.sessionId}`] : [];
  return [...personal, ...audiencesOf(viewer)];
}

/** Those of the listeners that their rooms' rules allow, by one statement for each kind and role. */
async function allowedAmong<Asked extends RoomListener>(
  ctx: Context,
  listeners: Asked[],
): Promise<Set<Asked>> {
  const allowed = new Set<Asked>();
  for (const [kind, rule] of ctx.modules.flatMap(({ rooms = {} }) => Object.entries(rooms))) {
    const ofKind = listeners.filter(({ room }) => room.startsWith(`${kind}:`));
    for (const role of new Set(ofKind.map(({ viewer }) => viewer.role))) {
      const asked = ofKind.filter(({ viewer }) => viewer.role === role);
      const { rows } = await ctx.db.execute<{ place: number }>(sql`
        select place::int from unnest(
          ${sql.param(asked.map(({ viewer }) => viewer.id))}::uuid[],
          ${sql.param(asked.map(({ room }) => room.slice(kind.length + 1)))}::uuid[]
        ) with ordinality listener(id, room, place)
        where ${rule({ id: sql`listener.id`, role }, sql`listener.room`)}`);
      const places = new Set(rows.map(({ place }) => place));
      for (const [at, listener] of asked.entries()) if (places.has(at + 1)) allowed.add(listener);
    }
  }
  return allowed;
}

export async function mayJoin(ctx: Context, viewer: Viewer, room: string): Promise<boolean> {
  if (!id.safeParse(room.slice(room.indexOf(':') + 1)).success) return false;
  return (await allowedAmong(ctx, [{ viewer, room }])).size > 0;
}

/** Reads a socket's session again, and gives the rooms that it has asked into. */
async function listenersOf(socket: Socket): Promise<(RoomListener & { socket: Socket })[]> {
  if (!socket.data.viewer) return [];
  const viewer: Viewer | null = await socket.data.readViewer();
  if (!viewer) {
    socket.disconnect(true);
    return [];
  }
  socket.data.viewer = viewer;
  const own = [socket.id, ...ownRooms(viewer)];
  const joined = [...socket.rooms].filter((room) => !own.includes(room));
  return joined.map((room) => ({ socket, viewer, room }));
}

/**
 * Closes this process's sockets whose session has ended, and takes the others out of the rooms that
 * they could no longer join. With `rooms`, it looks only at the sockets in those.
 */
export async function recheckHere(ctx: Context, rooms?: string[]): Promise<void> {
  const { adapter, sockets } = ctx.realtime.io.sockets;
  const ids = new Set(
    rooms?.flatMap((room) => [...(adapter.rooms.get(room) ?? [])]) ?? sockets.keys(),
  );
  const chosen = [...ids].flatMap((socketId) => sockets.get(socketId) ?? []);
  const listeners = (await Promise.all(chosen.map((socket) => listenersOf(socket)))).flat();
  const allowed = await allowedAmong(ctx, listeners);
  for (const { socket, room } of listeners.filter((listener) => !allowed.has(listener))) {
    void socket.leave(room);
    // The room's own event may come too late, and the page must drop what it shows.
    const [kind, roomId] = room.split(':');
    if (roomId) socket.emit(`${kind}:changed`, { [`${kind}Id`]: roomId });
  }
}

/**
 * After the commit, every process rechecks its sockets in these rooms. Where it is known who lost
 * which room, `realtime.evict` is cheaper.
 */
export function recheckListeners(ctx: Context, rooms: string[]): void {
  ctx.afterCommit(() => recheckHere(ctx, rooms));
  ctx.realtime.tellPeers(RECHECK_EVENT, rooms);
}

/**
 * An event follows its commit, so a process that is killed between the two never sends it. This
 * bounds how long a socket can outstay its right. The returned function stops it.
 */
export function startRechecking(ctx: Context): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= recheckHere(ctx)
      .catch((err: unknown) => ctx.log.warn({ err }, 'sockets not rechecked'))
      .finally(() => (running = undefined));
  }, RECHECK_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
