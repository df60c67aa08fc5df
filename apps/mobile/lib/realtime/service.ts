import { io, type Socket } from 'socket.io-client';
import { currentMember, useSession } from '../account/session';
import { API_ORIGIN } from '../api/address';
import { onReconnect } from '../api/connection';
import { accessToken } from '../api/tokens';
import { onForeground } from '../clock';
import { useSubscriptions } from './rooms';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
const TOKEN_REFUSALS = ['token_expired', 'sign_in_required'];

const subscriptions = () => useSubscriptions.getState().all;

/** Keeps the socket in the rooms that screens want, and hands them its events. */
function serveSubscriptions(socket: Socket): () => void {
  let joined = new Set<string>();
  const followRooms = (): void => {
    if (!socket.connected) return;
    const wanted = new Set(subscriptions().flatMap(({ room }) => room ?? []));
    for (const room of joined) if (!wanted.has(room)) socket.emit('room:leave', room);
    for (const room of wanted) if (!joined.has(room)) socket.emit('room:join', room);
    joined = wanted;
  };
  socket.on('connect', () => {
    joined = new Set();
    followRooms();
    for (const one of subscriptions()) if (!one.room) one.listener();
  });
  socket.onAny((event: string, payload: unknown) => {
    for (const one of subscriptions())
      if (one.events.includes(event)) one.listener(payload as never);
  });
  return useSubscriptions.subscribe(followRooms);
}

/** Holds a socket open: the account's while its session lasts, and otherwise a guest's. */
export function startRealtime(): () => void {
  let sent: string | undefined;
  let refused: string | undefined;
  let failures = 0;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(API_ORIGIN, {
    path: '/api/socket',
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    // Socket.IO's own retries stop at a refusal or a server-side disconnect. These cover every case.
    reconnection: false,
    auth(send) {
      const member = currentMember();
      if (!member) return send({});
      accessToken(member.id, refused).then(
        (token) => send({ token: (sent = token) }),
        connectLater,
      );
    },
  });

  function connect(): void {
    clearTimeout(timer);
    if (!socket.active) socket.connect();
  }
  function connectLater(): void {
    socket.disconnect();
    clearTimeout(timer);
    if (stopped) return;
    // The spread keeps every phone from returning at once after a server restart.
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    timer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
  }

  socket.on('connect', () => (failures = 0));
  socket.on('connect_error', ({ message }) => {
    if (TOKEN_REFUSALS.includes(message)) refused = sent;
    connectLater();
  });
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && connectLater());

  const stops = [
    serveSubscriptions(socket),
    onReconnect(connect),
    onForeground(connect),
    useSession.subscribe((now, before) => {
      if (now.expired === before.expired) return;
      socket.disconnect();
      connect();
    }),
  ];
  connect();
  return () => {
    stopped = true;
    for (const stop of stops) stop();
    clearTimeout(timer);
    socket.disconnect();
  };
}
