import { PostgresAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

/** Rooms are `user:<id>`, `session:<id>`, and those that modules declare. */
export interface Realtime {
  io: Server;
  emit(rooms: string[], event: string, payload: object): void;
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
  return {
    io,
    emit: (rooms, event, payload) => inRooms(rooms, () => io.to(rooms).emit(event, payload)),
    evict: (userId, room) => afterCommit(() => io.in(`user:${userId}`).socketsLeave(room)),
    disconnect: (rooms) => inRooms(rooms, () => io.in(rooms).disconnectSockets(true)),
    tellPeers(event, payload) {
      if (io.sockets.adapter instanceof PostgresAdapter)
        afterCommit(() => io.serverSideEmit(event, payload));
    },
  };
}
