import { accountRoutes } from '@rare/core/contract/account';
import { authErrors, authRoutes } from '@rare/core/contract/auth';
import { errors } from '@rare/core/contract/errors';
import { imageRoutes } from '@rare/core/contract/images';
import { settingsRoutes } from '@rare/core/contract/settings';
import * as SecureStore from 'expo-secure-store';
import { answer, signIn } from '../../testing/app';
import { useSession } from '../account/session';
import { listRecords, saveRecords } from '../records/store';
import { call, callAs } from './call';
import { useConnection } from './connection';
import { dropTokens } from './tokens';
import { sendFile } from './transfer';
import { uploading } from './upload';

jest.mock('./transfer', () => ({ sendFile: jest.fn() }));

const fail = (error) => () => Promise.reject(error);
const saveOne = () => saveRecords([{ kind: 'person', id: 'p', body: { name: '하늘' } }]);

async function withExpiredToken() {
  const profile = await signIn();
  answer(accountRoutes.me, ({ headers }) => {
    if (headers.Authorization !== 'Bearer fresh') throw errors.token_expired();
    return profile;
  });
  return profile;
}

test('case 23: five requests refused together cause one refresh and five retries', async () => {
  const profile = await withExpiredToken();
  const refresh = answer(authRoutes.refresh, { accessToken: 'fresh', refreshToken: 'next' });
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => call(accountRoutes.me)));
  expect(replies).toEqual(Array(5).fill(profile));
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(await SecureStore.getItemAsync('tokens')).toContain('next');
});

test('case 23: a lost refresh reply is not a sign-out', async () => {
  await withExpiredToken();
  answer(authRoutes.refresh, fail(errors.unreachable()));
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'unreachable' });
  expect(useSession.getState().expired).toBe(false);
});

test('a keychain that cannot be read just now is not a sign-out', async () => {
  await signIn();
  await dropTokens();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'unreachable' });
  expect(useSession.getState().expired).toBe(false);
});

test('a refused refresh ends the session and keeps the records', async () => {
  await withExpiredToken();
  await saveOne();
  answer(authRoutes.refresh, fail(authErrors.session_ended()));
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'session_ended' });
  expect(useSession.getState().expired).toBe(true);
  expect(await listRecords('person')).toMatchObject([{ name: '하늘', pending: true }]);
});

test('a phone that learns of its account’s deletion erases the records', async () => {
  const { id } = await withExpiredToken();
  await saveOne();
  answer(authRoutes.refresh, fail(authErrors.account_deleted()));
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'account_deleted' });
  expect(useSession.getState().profile).toBeNull();
  await signIn({ id });
  expect(await listRecords('person')).toEqual([]);
});

test('one account’s request is never sent with another’s token', async () => {
  const first = await signIn();
  await signIn();
  await expect(callAs(first.id)(accountRoutes.me)).rejects.toMatchObject({ code: 'session_ended' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a reply that stops halfway is given up', async () => {
  jest.useFakeTimers();
  fetch.mockResolvedValueOnce({ ok: true, status: 200, json: () => new Promise(() => undefined) });
  const outcome = call(accountRoutes.me).catch((error) => error);
  await jest.advanceTimersByTimeAsync(120_000);
  jest.useRealTimers();
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test.each(['text', 'blob', 'arrayBuffer'])(
  'a file that stops halfway is given up (%s)',
  async (read) => {
    jest.useFakeTimers();
    fetch.mockResolvedValueOnce({
      ok: true,
      status: 200,
      [read]: () => new Promise(() => undefined),
    });
    const reply = await call(settingsRoutes.exportAccount);
    const outcome = reply[read]().catch((error) => error);
    await jest.advanceTimersByTimeAsync(600_000);
    jest.useRealTimers();
    expect(await outcome).toMatchObject({ code: 'unreachable' });
  },
);

test('an upload is given up only once it has stopped moving', async () => {
  jest.useFakeTimers();
  sendFile.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const file = { content: { size: 1 } };
  const outcome = uploading({ file, onProgress: jest.fn() })(imageRoutes.upload, {
    body: new FormData(),
  }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(500_000);
  const [{ onProgress, signal }] = sendFile.mock.lastCall;
  onProgress(0.5);
  await jest.advanceTimersByTimeAsync(500_000);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(100_000);
  jest.useRealTimers();
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('a reply that was under way when another request failed is not a reconnect', async () => {
  const profile = await signIn();
  let reply;
  const asked = new Promise((heard) =>
    answer(accountRoutes.me, () => new Promise((resolve) => heard((reply = resolve)))),
  );
  const slow = call(accountRoutes.me);
  await asked;
  answer(authRoutes.signOut, fail(errors.unreachable()));
  await expect(call(authRoutes.signOut)).rejects.toMatchObject({ code: 'unreachable' });
  reply(profile);
  await slow;
  expect(useConnection.getState().online).toBe(false);
  answer(accountRoutes.me, profile);
  await call(accountRoutes.me);
  expect(useConnection.getState().online).toBe(true);
});
