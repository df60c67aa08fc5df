import { once } from 'node:events';
import { accountRoutes } from '@rare/core/contract/account';
import { syncRoutes } from '@rare/core/contract/records/sync';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createAccount } from '../e2e/support/accounts';
import { createPost, pushBatch, reply } from './support/load';
import { query, startPostgres } from './support/postgres';
import { health, openSocket, scratchFolder, serve, size, statusOf } from './support/stage';

const postgres = await startPostgres();

/** More than the pool has connections, in full, so that leaking one each time would show. */
const RESTARTS = size(1, 12);

test('a database restart gives 503s, and then requests and sockets work again', async () => {
  const settings = { DATABASE_URL: await postgres.createDatabase(), DATA_DIR: scratchFolder() };
  const one = await serve(settings);
  const other = await serve(settings);
  const author = await createAccount(one);
  const peer = await createAccount(other);
  const postId = await createPost(author);
  let socket = await openSocket(one, author.accessToken);

  for (let restart = 0; restart < RESTARTS; restart++) {
    await postgres.stop();
    expect(await health(one)).toBe(503);
    expect(await statusOf(pushBatch(author.call))).toBe(503);
    expect(await statusOf(author.call(accountRoutes.me))).toBe(503);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(openSocket(one, author.accessToken)).rejects.toThrow('unavailable');

    await postgres.start();
    await expect
      .poll(async () => (socket = await openSocket(one, author.accessToken)))
      .toBeTruthy();
    await socket.emitWithAck('room:join', `post:${postId}`);
    await expect.poll(() => health(other)).toBe(200);
    await reply(peer.call, postId);
    await expect.poll(() => socket.heard).toContain('comment:new');
  }
  expect(one.output()).toContain('The database does not answer');
  expect(one.output()).toContain('The database is back');
  expect(one.output()).not.toContain('"status":500');

  await one.stop();
  await postgres.stop();
  await other.stop();
  await postgres.start();
  expect([await one.exited, await other.exited]).toEqual([0, 0]);
});

test('a frozen database fails the health check', async () => {
  const server = await serve({ DATABASE_URL: await postgres.createDatabase() });
  postgres.freeze();
  expect(await health(server).finally(postgres.thaw)).toBe(503);
  await expect.poll(() => health(server)).toBe(200);
});

/** A server, and a write of its that waits for a lock which the test holds. */
async function blockedWrite(parameters = '') {
  const url = await postgres.createDatabase();
  const server = await serve({ DATABASE_URL: url + parameters });
  const account = await createAccount(server);
  const holder = new pg.Client(url);
  await holder.connect();
  await holder.query('begin; lock table records');
  return { url, server, account, holder, write: statusOf(pushBatch(account.call)) };
}

test('a statement that waits too long gives a 503, and writes nothing', async () => {
  const { account, holder, write } = await blockedWrite('?statement_timeout=15000');
  expect(await write).toBe(503);
  await holder.end();
  expect((await account.call(syncRoutes.pull, { query: {} })).items).toEqual([]);
});

test('shutdown takes no new requests, finishes a running one, and closes sockets', async () => {
  const { url, server, account, holder, write } = await blockedWrite();
  const socketClosed = once(await openSocket(server, account.accessToken), 'disconnect');
  await expect.poll(() => query(url, 'select from pg_locks where not granted')).toHaveLength(1);

  const stopped = server.stop();
  await socketClosed;
  await expect.poll(() => health(server).catch(() => 'refused')).toBe('refused');
  await holder.end();
  expect(await write).toBe('ok');
  await stopped;
  expect(await server.exited).toBe(0);
  expect(await query(url, 'select from records')).toHaveLength(5);
});
