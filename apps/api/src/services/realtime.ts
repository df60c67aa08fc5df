import { PostgresAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const GATHERED_EVENT = 'gathered';
const GATHER_MS = 200;

type Told = [room: string, event: string, payload: object];

/** Rooms are `user:<id>`, `session:<id>`, the audiences of changes, and those that modules declare. */
export interface Realtime {
  io: Server;
  emit(rooms: string[], event: string, payload: object): void;
  /**
   * For an event of a busy write, of which only the latest matters. Sockets here get it at once. The
   * other processes get one message for many, since each costs a commit in the database.
   */
  emitOften(room: string, event: string, payload: object): void;
  /** Many events as one message to the other processes. It does not wait for a commit. */
  emitTogether(all: Told[]): void;
  /** Takes a member's sockets out of a room that they may no longer hear. */
  evict(userId: string, room: string): void;
  /** Closes every socket in these rooms. */
  disconnect(rooms: string[]): void;
  /** Sends an event to the other processes themselves, where there can be any. */
  tellPeers(event: string, payload: unknown): void;
}

/** Each call waits for the current transaction's commit. */
export function createRealtime(afterCommit: (effect: () => unknown) => void): Realtime {
  const io = new Server({
    path: '/api/socket',
    serveClient: false,
    maxHttpBufferSize: 4096,
    // Long polling would need a proxy that keeps each client on one process.
    transports: ['websocket'],
  });
  // To Socket.IO, no rooms means everyone.
  const inRooms = (rooms: string[], effect: () => unknown): void => {
    if (rooms.length > 0) afterCommit(effect);
  };
  const emitHere = ([room, event, payload]: Told): unknown =>
    io.local.to(room).emit(event, payload);
  const gathered = new Map<string, Told>();
  const sendToPeers = (all: Told[]): void => {
    // After a stop there is no connection to send on.
    if (io.sockets.adapter instanceof PostgresAdapter && io.httpServer?.listening !== false)
      io.serverSideEmit(GATHERED_EVENT, all);
  };
  const sendGathered = (): void => {
    sendToPeers([...gathered.values()]);
    gathered.clear();
  };
  io.on(GATHERED_EVENT, (all: Told[]) => all.forEach(emitHere));
  return {
    io,
    emitOften: (room, event, payload) =>
      afterCommit(() => {
        emitHere([room, event, payload]);
        if (!(io.sockets.adapter instanceof PostgresAdapter)) return;
        if (gathered.size === 0) setTimeout(sendGathered, GATHER_MS).unref();
        gathered.set(`${room} ${event}`, [room, event, payload]);
      }),
    emitTogether(all) {
      all.forEach(emitHere);
      sendToPeers(all);
    },
    emit: (rooms, event, payload) => inRooms(rooms, () => io.to(rooms).emit(event, payload)),
    evict: (userId, room) => afterCommit(() => io.in(`user:${userId}`).socketsLeave(room)),
    disconnect: (rooms) => inRooms(rooms, () => io.in(rooms).disconnectSockets(true)),
    tellPeers(event, payload) {
      if (io.sockets.adapter instanceof PostgresAdapter)
        afterCommit(() => io.serverSideEmit(event, payload));
    },
  };
}
