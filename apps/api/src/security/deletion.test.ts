import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { settingsRoutes } from '@rare/core/contract/settings';
import { afterEach, expect, test, vi } from 'vitest';
import { eraseAccount } from '../modules/accounts/leaving.service';
import { lockPost } from '../modules/posts/access.service';
import { storage } from '../services/storage';
import { enqueue } from '../services/tasks';
import { at } from '../testing/association-scenes';
import { refusal } from '../testing/test-api';
import { POSTGRES_URL } from '../testing/test-database';
import { rowsOf, tablesOf } from '../testing/world/database-state';
import { AUDIENCES } from '../testing/world/inputs';
import { PASSWORD } from '../testing/world/people';
import { whoMay } from '../testing/world/who-may';
import { nameOf, startWorld } from '../testing/world/world';

const world = await startWorld();
const { api, people, things } = world;
const { ctx } = api;
const { owner, editor, peer } = people;
afterEach(world.restore);

/** Each column that names an account, and its section of the export. Null: why it has none. */
const SECTIONS = {
  'applications.user_id': 'applications',
  'association_requests.user_id': 'associationRequests',
  'blocks.blocked_id': null, // Who blocked them is the blocker's secret.
  'blocks.blocker_id': 'blocks',
  'bookmarks.user_id': 'bookmarks',
  'cheers.user_id': 'cheers',
  'comments.author_id': 'comments',
  'consents.user_id': 'consents',
  'device_tokens.user_id': 'devices',
  'introductions.author_id': 'introductions',
  'join_requests.user_id': 'joinRequests',
  'memberships.user_id': 'memberships',
  'moderation_log.editor_id': null, // An editor's work is the service's.
  'moderation_log.member_id': 'moderation',
  'news.editor_id': null,
  'news_bookmarks.user_id': 'newsBookmarks',
  'news_credentials.editor_id': null, // In an editor's export only.
  'news_reads.user_id': 'newsRead',
  'news_requests.user_id': 'newsRequests',
  'news_review_steps.asked_editor_id': null,
  'news_review_steps.editor_id': null,
  'news_revisions.editor_id': null,
  'notice_supports.user_id': 'campaignsSupported',
  'notification_mutes.user_id': 'notificationSettings',
  'notifications.user_id': 'notifications',
  'one_time_links.user_id': null, // A secret's hash.
  'post_follows.user_id': 'followedPosts',
  'posts.author_id': 'posts',
  'record_counters.user_id': null, // Counts the records.
  'records.user_id': 'records',
  'report_cases.author_id': null, // It would tell them of a report that is not decided.
  'reports.reporter_id': 'reports',
  'sessions.user_id': 'sessions',
  'shares.owner_id': 'healthShares',
  'survey_responses.user_id': 'surveyResponses',
  'suspensions.user_id': 'suspension',
  'trial_follows.user_id': 'followedTrials',
  'uploads.owner_id': 'images',
  'withdrawals.user_id': null, // Says only which kinds of copy its devices must erase.
};

const WRITINGS = ['ownpost', 'owncomment', 'hiddenpost', 'hiddencomment', 'noticecomment'];
const PRIVATE = [
  ...['recordnote', 'unpostedshare', 'surveyanswer', 'pushtoken', 'applicationtext'],
  ...['applicationcontact', 'decisionmessage', 'requestnote', 'reportnote', 'suspensionreason'],
  ...['applicationfile', 'joinanswer', 'unshownintro'],
] satisfies (keyof typeof AUDIENCES | 'suspensionreason')[];
const identityOf = ({ id, email, phone, nickname }) => [id, email, phone, nickname];

/** Which of these are anywhere in the database, whatever the column's type, as `word in table`. */
async function tracesOf(words: string[]) {
  const traces = [];
  for (const { name } of await tablesOf(ctx)) {
    const rows = JSON.stringify(await rowsOf(ctx, `select to_jsonb(t) from ${name} t`));
    for (const word of words) {
      const forms = [word, Buffer.from(word).toString('hex')];
      if (forms.some((form) => rows.includes(form))) traces.push(`${word} in ${name}`);
    }
  }
  return traces;
}

async function storedFiles() {
  const keys = [];
  for await (const key of storage(ctx).keys()) keys.push(key);
  return keys;
}

/** What the world leaves out, since it would stop the owner's other requests. */
async function suspendOwner() {
  const body = { days: 3, reason: 'suspensionreason' };
  await editor.call(moderationRoutes.suspend, { ...at(owner.id), body });
}

const leave = (who, erasePosts) =>
  who.call(settingsRoutes.deleteAccount, { body: { currentPassword: PASSWORD, erasePosts } });

test('the owner and the editor are between them in every column that names an account', async () => {
  await suspendOwner();
  const references = await rowsOf(
    ctx,
    `select conrelid::regclass || '.' || attname as name from pg_constraint
     join pg_attribute on attrelid = conrelid and attnum = any(conkey)
     where confrelid = 'users'::regclass`,
  );
  expect(references.map(({ name }) => name).sort()).toEqual(Object.keys(SECTIONS).sort());
  for (const { name } of references) {
    const { id } = name.endsWith('editor_id') ? editor : owner;
    const rows = await rowsOf(ctx, `select 1 from ${name.split('.')[0]} where ${name} = '${id}'`);
    expect(rows, name).not.toEqual([]);
  }
});

test('the export holds everything that the account has', async () => {
  await suspendOwner();
  const text = await (await owner.call(settingsRoutes.exportAccount)).text();
  const exported = JSON.parse(text);
  const sections = Object.values(SECTIONS).filter(Boolean);
  expect(sections.filter((name) => Object.keys(exported[name] ?? {}).length === 0)).toEqual([]);
  const expected = [...identityOf(owner), ...WRITINGS, ...PRIVATE];
  expect(expected.filter((word) => !text.includes(word))).toEqual(['pushtoken']);
  const formats = exported.images.map(({ jpegBase64 }) =>
    Buffer.from(jpegBase64, 'base64').toString('hex', 0, 2),
  );
  expect(formats).toEqual(Array(6).fill('ffd8'));
});

test.for(['editor', 'manager', 'former'] as const)('a deleted %s leaves no trace', async (role) => {
  await leave(people[role], false);
  expect(await tracesOf(identityOf(people[role]))).toEqual([]);
});

const writes = whoMay(world).filter(
  ([name, may]) => !name.startsWith('GET') && may.includes('owner'),
);
const waiting = async () =>
  (
    await rowsOf(
      ctx,
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
  ).length;
const PATIENTLY = { timeout: 30_000, interval: 10 };

// PGlite runs one transaction at a time, so it has no such moment.
test.runIf(POSTGRES_URL).for(writes)(
  '%s is no 500 while its account is being deleted',
  async ([name, , request]) => {
    const route = world.routes.find((served) => nameOf(served) === name);
    let commit;
    let reply;
    const committing = new Promise((resolve) => (commit = resolve));
    const erased = vi.fn();
    const deletion = ctx.transaction(async () => {
      await eraseAccount(ctx, owner.id, { erasePosts: true }).finally(erased);
      await committing;
    });
    await vi.waitUntil(() => erased.mock.calls.length, PATIENTLY);
    const write = world.send('owner', route, request).then((sent) => (reply = sent));
    await vi.waitUntil(async () => reply ?? (await waiting()), PATIENTLY).finally(commit);
    await Promise.all([deletion, write]);
    expect(reply.status, reply.text).not.toBe(500);
    expect(await rowsOf(ctx, `select from users where id = '${owner.id}'`)).toEqual([]);
  },
);

test.runIf(POSTGRES_URL)('a deletion that deadlocks with a write still happens', async () => {
  let proceed;
  const proceeding = new Promise((resolve) => (proceed = resolve));
  const locked = vi.fn();
  const write = ctx.transaction(async () => {
    // The deletion is the one to be picked, since it looks for a deadlock first.
    await rowsOf(ctx, `set local deadlock_timeout = '60s'`);
    await lockPost(ctx, things.post).then(locked);
    await proceeding;
    await rowsOf(ctx, `select from users where id = '${owner.id}' for key share`);
  });
  await vi.waitUntil(() => locked.mock.calls.length, PATIENTLY);
  // Holds the deletion after it has the account's row, until the write waits for that row too.
  const last = ctx.modules.findLast((module) => module.eraseAccount);
  vi.spyOn(last, 'eraseAccount').mockImplementationOnce(async () => {
    proceed();
    await vi.waitUntil(
      async () =>
        (
          await rowsOf(
            ctx,
            'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
          )
        ).length,
      PATIENTLY,
    );
  });
  await Promise.all([leave(owner, true), write]);
  expect(await tracesOf([owner.id])).toEqual([]);
});

test('posts that are left behind keep only their text', async () => {
  await suspendOwner();
  await leave(owner, false);
  expect(await tracesOf([...identityOf(owner), ...PRIVATE])).toEqual([]);
  expect(await peer.call(postRoutes.read, at(things.post))).toMatchObject({
    ...{ body: 'ownpost', authorId: null, nickname: null, badge: null, images: [], share: null },
  });
});

// Last, because files are not restored.
test('case 34: a deleted account leaves no row, file, token or socket', async () => {
  await suspendOwner();
  const halfWay = { name: 'a-broadcast', run: async () => undefined };
  await enqueue(ctx, halfWay, { afterId: owner.id }, { key: randomUUID() });
  const words = [...identityOf(owner), ...WRITINGS, ...PRIVATE];
  const before = (await tracesOf(words)).join();
  expect(words.filter((word) => !before.includes(word))).toEqual([]);
  expect(await storedFiles()).not.toEqual([]);
  const closed = once(await owner.socket(), 'disconnect');

  await leave(owner, true);
  expect(await tracesOf(words)).toEqual([]);
  await closed;
  await api.runTasks();
  const ofManager = [things.noticePhoto, things.noticePdf, things.openNoticePdf];
  const theirs = (await storedFiles()).filter((key) => !ofManager.some((id) => key.includes(id)));
  expect(theirs).toEqual([]);
  await expect(owner.socket()).rejects.toThrow('sign_in_required');
  const { refreshToken, email } = owner;
  const attempts = [
    owner.call(accountRoutes.me),
    api.guest.call(authRoutes.refresh, { body: { refreshToken } }),
    api.guest.call(authRoutes.signIn, { body: { email, password: PASSWORD } }),
    api.guest.call(authRoutes.reset, { body: { token: things.resetToken, password: PASSWORD } }),
  ];
  expect((await Promise.all(attempts.map(refusal))).map(({ code }) => code)).toEqual([
    ...['sign_in_required', 'account_deleted', 'wrong_credentials', 'link_expired'],
  ]);
});
