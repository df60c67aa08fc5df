import { EventEmitter } from 'node:events';
import { authRoutes } from '@rare/core/contract/auth';
import { renderHook } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { answer, signIn } from '../../testing/app';
import { setSession } from '../account/session';
import { onServerEvent, useRoom } from './rooms';
import { startRealtime } from './service';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** A socket whose server accepts the tokens in `valid`. */
function fakeSocket({ auth }) {
  const events = new EventEmitter();
  const socket = {
    valid: ['access'],
    tried: [],
    rooms: new Set(),
    on: (event, listener) => events.on(event, listener),
    onAny: (listener) => (socket.hear = listener),
    emit(event, room, done) {
      socket.rooms[event === 'room:join' ? 'add' : 'delete'](room);
      done?.({ joined: true });
    },
    connect() {
      socket.active = true;
      auth(({ token }) => {
        socket.tried.push(token);
        socket.active = socket.connected = !token || socket.valid.includes(token);
        events.emit(socket.connected ? 'connect' : 'connect_error', new Error('token_expired'));
      });
    },
    disconnect(reason = 'io client disconnect') {
      const was = socket.connected;
      Object.assign(socket, { active: false, connected: false, rooms: new Set() });
      if (was) events.emit('disconnect', reason);
    },
  };
  return socket;
}

let profile;
let socket;
let stop;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  io.mockImplementation((_url, options) => (socket = fakeSocket(options)));
  profile = await signIn();
  stop = startRealtime();
  await wait(0);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('after a server-side disconnect it renews its token, rejoins and has screens refetch', async () => {
  const inRoom = jest.fn();
  const own = jest.fn();
  const stopListening = onServerEvent('notification:new', own);
  const { unmount } = renderHook(() => useRoom('post:1', ['comment:new'], inRoom));
  socket.hear('comment:new', { id: 'c' });
  expect(inRoom).toHaveBeenCalledTimes(1);
  expect(own).not.toHaveBeenCalled();

  answer(authRoutes.refresh, { accessToken: 'renewed', refreshToken: 'next' });
  socket.valid = ['renewed'];
  socket.disconnect('io server disconnect');
  await wait(3000);
  expect(socket.tried).toEqual(['access', 'access', 'renewed']);
  expect([[...socket.rooms], inRoom.mock.calls.length, own.mock.calls]).toEqual([
    ['post:1'],
    1,
    [[]],
  ]);
  unmount();
  stopListening();
  expect([...socket.rooms]).toEqual([]);
});

test('it waits longer after each failure, and is a guest’s while the session is expired', async () => {
  answer(authRoutes.refresh, { accessToken: 'refused too', refreshToken: 'next' });
  socket.valid = [];
  socket.disconnect('transport close');
  await wait(60_000);
  // Waits of half to all of 1, 2, 4, 8, 16 and 30 seconds.
  expect(socket.tried.length - 1).toBeGreaterThanOrEqual(5);
  expect(socket.tried.length - 1).toBeLessThanOrEqual(7);

  socket.tried = [];
  setSession({ profile, expired: true });
  await wait(120_000);
  expect(socket.tried).toEqual([undefined]);
  socket.valid = ['refused too'];
  setSession({ profile, expired: false });
  await wait(0);
  expect([socket.connected, socket.tried.at(-1)]).toEqual([true, 'refused too']);
});
