import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { authRoutes } from '@rare/core/contract/auth';
import { noticeRoutes } from '@rare/core/contract/notices';
import jwt from 'jsonwebtoken';
import pLimit from 'p-limit';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, createAccount } from '../e2e/support/accounts';
import { createAssociation } from '../e2e/support/associations';
import { freePort } from '../e2e/support/ports';
import { startProxy } from '../e2e/support/proxy';
import { createPost, reply, startLoad } from './support/load';
import { query, startPostgres } from './support/postgres';
import { openSocket, scratchFolder, serve, size } from './support/stage';

const TOKEN_SECRET = randomUUID();
const postgres = await startPostgres();

/** Two servers that start at the same moment on an empty database. They share a folder. */
async function startPair() {
  const DATABASE_URL = await postgres.createDatabase();
  const shared = { DATABASE_URL, TOKEN_SECRET, DATA_DIR: scratchFolder() };
  const ports = [await freePort(), await freePort()];
  const start = (which: number) => serve({ ...shared, PORT: String(ports[which]) });
  const sql = (text: string, values?: unknown[]) => query(DATABASE_URL, text, values);
  return { servers: await Promise.all([start(0), start(1)]), ports, start, sql };
}

/** An association with many members, each with a session. */
async function crowd({ servers, sql }: Awaited<ReturnType<typeof startPair>>, members: number) {
  const { id, manager } = await createAssociation(servers[0]);
  const sessions = await sql(
    `with made as (
       insert into users (email, nickname, password_hash, recovery_hash, locale, consent_at, created_at)
       select gen_random_uuid(), 'member' || n, '', '', 'ko', now(), now()
       from generate_series(1, $2) n returning id
     ), joined as (
       insert into memberships (association_id, user_id, role, joined_at)
       select $1, id, 'member', now() from made)
     insert into sessions (id, user_id, token_hash, device, created_at, refreshed_at)
     select gen_random_uuid(), id, '', '', now(), now() from made returning id`,
    [id, members],
  );
  await sql('analyze');
  const body = { title: 'Sample', body: 'Sample' };
  const publish = () => manager.call(noticeRoutes.publish, { params: { id }, body });
  return { sessionIds: sessions.map((session) => session.id), publish };
}

test('a reply on one reaches a client on the other, and sign-out closes sockets on both', async () => {
  const [one, other] = (await startPair()).servers;
  const author = await createAccount(one);
  const peer = await createAccount(other);
  const postId = await createPost(author);
  const sockets = await Promise.all([one, other].map((at) => openSocket(at, author.accessToken)));
  const bystander = await openSocket(one, peer.accessToken);
  for (const socket of sockets) await socket.emitWithAck('room:join', `post:${postId}`);

  await reply(peer.call, postId);
  for (const { heard } of sockets)
    await expect.poll(() => heard.toSorted()).toEqual(['comment:new', 'notification:new']);
  await expect.poll(() => bystander.changed).toContain('posts');

  await clientOf(other, author.accessToken)(authRoutes.signOut);
  await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false]);
  await expect(openSocket(one, author.accessToken)).rejects.toThrow('sign_in_required');
  expect(bystander.connected).toBe(true);
});

test('a command’s change reaches guests on both', async () => {
  const { servers } = await startPair();
  const guests = await Promise.all(servers.map((at) => openSocket(at)));
  const file = path.join(scratchFolder(), 'sources.ris');
  writeFileSync(
    file,
    'TY  - JOUR\nTI  - Fabry disease\nDO  - 10.1000/sample\nPY  - 2026\nER  - \n',
  );
  await servers[0].cli('import', 'news', file);
  for (const { changed } of guests) await expect.poll(() => changed).toContain('news');
});

test('timed work runs once, and a process that is killed in the middle of it loses nothing', async () => {
  const pair = await startPair();
  const { servers, sql } = pair;
  // Each row stands for one committed run of a task or chore.
  await sql(`create table runs (key text, run_at timestamptz, payload jsonb);
    create function note_run() returns trigger language plpgsql as
      'begin insert into runs values (old.key, old.run_at, old.payload); return null; end';
    create trigger note_run after update or delete on tasks for each row
      when (old.run_at <= clock_timestamp()) execute function note_run()`);
  await expect.poll(() => sql('select from tasks where run_at <= now()')).toEqual([]);
  await sql('truncate runs');
  const chores = await sql(`update tasks set run_at = date_trunc('second', now()) returning key`);

  const members = size(5000, 50_000);
  const notice = await (await crowd(pair, members)).publish();
  const reached = async () => {
    const counts = 'count(*)::int as sent, count(distinct user_id)::int as members';
    return (await sql(`select ${counts} from notifications where target_id = $1`, [notice.id]))[0];
  };
  await expect.poll(async () => (await reached()).sent, { interval: 5 }).toBeGreaterThan(0);
  await servers[0].stop('SIGKILL');
  const sentAtKill = (await reached()).sent;

  await expect.poll(() => sql('select from tasks where run_at <= now()')).toEqual([]);
  expect(await reached()).toEqual({ sent: members, members });
  const runs = await sql('select key from runs where key = any($1)', [chores.map((c) => c.key)]);
  expect(runs.map(({ key }) => key).sort()).toEqual(chores.map(({ key }) => key).sort());
  console.log(`${runs.length} chores ran once. Killed at ${sentAtKill} of ${members} notified.`);
});

test('behind a proxy, killing either process loses no acknowledged write', async () => {
  const { servers, ports, start } = await startPair();
  const proxy = await startProxy(ports);
  onTestFinished(proxy.stop);
  const load = await startLoad(await createAccount({ ...servers[0], url: proxy.url }));
  const kills = size(2, 10);
  for (let kill = 0; kill < kills; kill++) {
    await load.progress();
    await servers[kill % 2].stop('SIGKILL');
    await load.progress();
    servers[kill % 2] = await start(kill % 2);
  }
  await load.expectNothingLost(`${kills} kills of one process of two`);
  expect([0, 502]).toEqual(expect.arrayContaining(Object.keys(load.failures).map(Number)));
});

test('many sockets stay connected through a notice, and each hears of it once', async () => {
  const pair = await startPair();
  const { sessionIds, publish } = await crowd(pair, size(600, 5000));
  const limit = pLimit(100);
  const sockets = await Promise.all(
    sessionIds.map((sid, at) =>
      limit(openSocket, pair.servers[at % 2], jwt.sign({ sid }, TOKEN_SECRET)),
    ),
  );
  const told = () => sockets.filter(({ heard }) => heard.includes('notification:new')).length;

  await publish();
  await expect.poll(told).toBe(sockets.length);
  // An answer comes after whatever else the server had sent to that socket.
  await Promise.all(sockets.map((socket) => socket.emitWithAck('room:join', '')));
  expect(sockets.filter(({ connected, heard }) => !connected || heard.length !== 1)).toEqual([]);

  await Promise.all(pair.servers.map((server) => server.stop()));
  expect(await Promise.all(pair.servers.map(({ exited }) => exited))).toEqual([0, 0]);
  console.log(`${sockets.length} sockets stayed connected, and each heard the notice once.`);
});
