// How a question reaches those who might answer it, and an answer those who wait for it.
import { commentRoutes } from '@rare/core/contract/comments';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { introductionRoutes } from '@rare/core/contract/introductions';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postRoutes } from '@rare/core/contract/posts';
import { DAY_MS } from '@rare/core/rules/local-time';
import { expect, test } from 'vitest';
import { ALS, DUCHENNE, POMPE, refusal, SMA, SMA_TYPE_1 } from '../../testing/test-api';
import { startTestApi } from '../../testing/test-api';
import { ask, block, read, report, say, several, targetOf, write } from './testing/scene';

const api = await startTestApi();
const editor = await api.editor();
const reporters = await several(api, 3);

const hide = (target) => Promise.all(reporters.map((member) => report(member, target)));
const restore = (target) =>
  editor.call(moderationRoutes.decide, { body: { ...targetOf(target), action: 'restore' } });
const accept = (asker, params, commentId) =>
  asker.call(commentRoutes.accept, { params, body: { commentId } });
async function told(member) {
  await api.runTasks();
  return (await member.call(notificationRoutes.list, { query: {} })).items;
}
const events = async (member) => (await told(member)).map(({ event }) => event).sort();

test('a question is told once to its disease and its subtypes, less the muted and the blocked', async () => {
  const [asker, reader, muted, blocker] = await several(api, 4, { diseaseIds: [SMA] });
  const subtype = await api.member({ diseaseIds: [SMA_TYPE_1] });
  const other = await api.member();
  const off = { params: { type: 'question' }, body: { enabled: false } };
  await muted.call(notificationRoutes.setToggle, off);
  await block(blocker, asker);
  const more = { id: crypto.randomUUID(), diseaseId: SMA };
  const post = await ask(asker, 'Ramps', more);
  await ask(asker, 'Ramps', more);
  await write(asker, 'Not a question', { diseaseId: SMA });

  for (const member of [reader, subtype])
    expect(await told(member)).toMatchObject([{ event: 'questionAsked', title: 'Ramps' }]);
  for (const member of [asker, muted, blocker, other]) expect(await told(member)).toEqual([]);
  await hide(post);
  expect(await told(reader)).toEqual([]);
  expect(await reader.call(notificationRoutes.unreadCount)).toEqual({ count: 0 });
});

test('a busy disease sends one digest, which counts what each member can open', async () => {
  const [asker, other, reader, blocker] = await several(api, 4, { diseaseIds: [ALS] });
  await block(blocker, other);
  const posts = [];
  for (const author of [asker, asker, asker, asker, other, other, asker])
    posts.push(await ask(author, 'Breathing', { diseaseId: ALS }));
  await hide(posts.at(-1));
  expect(await events(reader)).toEqual(Array(3).fill('questionAsked'));
  api.clock.advance(DAY_MS);
  const digested = async (member) =>
    (await told(member))
      .filter(({ event }) => event === 'questionDigest')
      .reduce((sum, { details }) => sum + details.count, 0);
  expect([await digested(reader), await digested(blocker), await digested(other)]).toEqual([
    3, 1, 1,
  ]);
});

test('after three days with no answer, related diseases are asked once and editors see it', async () => {
  const [asker, helper] = await several(api, 2, { diseaseIds: [DUCHENNE] });
  const { items } = await asker.call(diseaseRoutes.search, { query: { q: 'Becker muscular' } });
  const cousin = await api.member({ diseaseIds: [items[0].id] });
  const both = await api.member({ diseaseIds: [items[0].id, DUCHENNE] });
  const waiting = await ask(asker, 'Stairs', { diseaseId: DUCHENNE });
  const answered = await ask(asker, 'Shoes', { diseaseId: DUCHENNE });
  await say(asker, waiting, 'Anyone?');
  await say(helper, answered, 'Wide ones');
  const listed = async () =>
    (await editor.call(postRoutes.unanswered, { query: {} })).items.map(({ id }) => id);
  expect([await told(cousin), await listed()]).toEqual([[], []]);
  expect(await helper.call(postRoutes.highlights)).toMatchObject({
    unanswered: [{ id: waiting.id }],
  });
  expect(await asker.call(postRoutes.highlights)).toMatchObject({
    unanswered: [],
    replies: [{ postId: answered.id, body: 'Wide ones', nickname: helper.nickname }],
  });

  for (let wait = 0; wait < 2; wait++) {
    api.clock.advance(3 * DAY_MS + 1000);
    expect(await told(cousin)).toMatchObject([{ event: 'questionOffered', targetId: waiting.id }]);
  }
  expect(await events(both)).not.toContain('questionOffered');
  expect(await listed()).toContain(waiting.id);
  expect(await listed()).not.toContain(answered.id);
});

test('a follower is told of answers and of the accepted one, until they stop', async () => {
  const asker = await api.member({ diseaseIds: [POMPE] });
  const [follower, helper, rude] = await several(api, 3);
  const post = await ask(asker, 'Diet', { diseaseId: POMPE });
  const follow = (following) =>
    follower.call(postRoutes.follow, { params: post, body: { following } });
  await follow(true);
  await block(follower, rude);
  expect((await read(follower, post)).following).toBe(true);
  expect((await follower.call(postRoutes.followed, { query: {} })).items).toHaveLength(1);
  const answer = await say(helper, post);
  for (const author of [rude, asker, follower]) await say(author, post);
  await accept(asker, post, answer.id);
  expect(await events(follower)).toEqual(['followedAccepted', 'followedAnswered']);
  await accept(asker, post, null);
  await follow(false);
  await say(helper, post);
  expect(await events(follower)).toEqual(['followedAnswered']);
});

test('unread notifications outlast a corrected title, and a hide and restore', async () => {
  const asker = await api.member({ diseaseIds: [POMPE] });
  const helper = await api.member();
  const post = await ask(asker, 'Tpyo', { diseaseId: POMPE });
  await accept(asker, post, (await say(helper, post)).id);
  await asker.call(postRoutes.edit, { params: post, body: { title: 'Typo', body: 'Details.' } });
  await hide(post);
  expect(await told(helper)).toEqual([]);
  await restore(post);
  const unread = { title: 'Typo', readAt: null };
  expect(await told(helper)).toMatchObject([{ ...unread, event: 'answerAccepted' }]);
  expect(await told(asker)).toContainEqual(
    expect.objectContaining({ ...unread, event: 'postReplied' }),
  );
});

test('counts, the accepted answer and notifications leave out what a member cannot see', async () => {
  const asker = await api.member({ diseaseIds: [POMPE] });
  const helper = await api.member();
  const post = await ask(asker, 'Counting', { diseaseId: POMPE });
  await say(asker, post, 'One more thing');
  expect(await read(asker, post)).toMatchObject({ answerCount: 0, commentCount: 1 });
  const answer = await say(helper, post);
  await accept(asker, post, answer.id);
  const seen = async () => {
    const query = { diseaseId: POMPE };
    const [{ answerCount, acceptedCommentId }] = (await asker.call(postRoutes.feed, { query }))
      .items;
    return [answerCount, acceptedCommentId, await events(asker)];
  };
  const whole = [1, answer.id, ['postReplied']];
  await block(asker, helper);
  expect(await seen()).toEqual([0, null, []]);
  expect(await told(helper)).toEqual([]);
  await block(asker, helper, false);
  expect(await seen()).toEqual(whole);
  await hide(answer);
  expect(await seen()).toEqual([0, null, []]);
  await restore(answer);
  expect(await seen()).toEqual(whole);
});

test('an introduction is closed until its member shows it, and can be reported and removed', async () => {
  const [author, reader, blocked] = await several(api, 3);
  const post = await write(author);
  await block(author, blocked);
  const params = { id: author.id };
  const save = (shown) => author.call(introductionRoutes.save, { body: { body: 'Hello', shown } });
  const expectClosedTo = async (member) => {
    for (const route of [introductionRoutes.read, introductionRoutes.posts])
      expect((await refusal(member.call(route, { params, query: {} }))).status).toBe(404);
  };
  await expectClosedTo(reader);
  await save(false);
  await expectClosedTo(reader);
  expect((await read(reader, post)).introduced).toBe(false);

  await save(true);
  await expectClosedTo(blocked);
  expect((await read(reader, post)).introduced).toBe(true);
  const { items } = await reader.call(introductionRoutes.posts, { params, query: {} });
  expect(items).toMatchObject([{ id: post.id, disease: { id: post.diseaseId } }]);
  const page = await reader.call(introductionRoutes.read, { params });
  const target = { targetType: 'introduction', targetId: page.id };
  await reader.call(moderationRoutes.report, { body: { ...target, reason: 'spam' } });
  const queue = await editor.call(moderationRoutes.queue, { query: {} });
  expect(queue.items.at(-1)).toMatchObject({ body: 'Hello', nickname: author.nickname });
  await editor.call(moderationRoutes.decide, { body: { ...target, action: 'remove' } });
  await expectClosedTo(reader);
  expect(await author.call(introductionRoutes.own)).toMatchObject({ body: '', shown: false });
});
