import { randomUUID } from 'node:crypto';
import { moderationRoutes as routes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { DAY_MS } from '@rare/core/rules/local-time';
import { expect, test } from 'vitest';
import { FABRY, refusal, startTestApi } from '../../testing/test-api';
import { ask, cheer, eraseAccount, feed, inbox, read, report, say } from '../posts/testing/scene';
import { block, several, targetOf, thread, write } from '../posts/testing/scene';

const api = await startTestApi();
const editor = await api.editor();
const [reader, ...reporters] = await several(api, 4);

const hide = (target, by = reporters) => Promise.all(by.map((member) => report(member, target)));
const decide = (target, action, note?) =>
  editor.call(routes.decide, { body: { ...targetOf(target), action, note } });
const caseOf = async ({ id }) =>
  (await editor.call(routes.queue, { query: { limit: 100 } })).items.find((one) => one.id === id);
const log = async () => (await editor.call(routes.log, { query: {} })).items;

test('case 31: one member counts once, and earlier reporters cannot hide a restored post', async () => {
  const post = await write(await api.member());
  await hide(post, [reader, reader, reader]);
  expect((await caseOf(post)).reasons).toEqual([{ reason: 'spam', count: 1 }]);
  await hide(post);
  expect(await feed(reader)).not.toContain(post.id);

  await decide(post, 'restore');
  await hide(post);
  expect(await feed(reader)).toContain(post.id);
  expect(await caseOf(post)).toBeUndefined();
  await hide(post, await several(api, 3));
  expect(await feed(reader)).not.toContain(post.id);
});

test('case 32: two comments on one post can both be reported', async () => {
  const author = await api.member();
  const post = await ask(author, 'Context');
  const comments = [await say(author, post, 'One'), await say(author, post, 'Two')];
  for (const comment of comments) await report(reader, comment);
  for (const comment of comments)
    expect(await caseOf(comment)).toMatchObject({ body: comment.body, title: 'Context' });
  expect((await refusal(report(author, post))).code).toBe('own_content');
  expect((await refusal(report(reader, { id: randomUUID() }))).status).toBe(404);
});

test('a hidden post leaves search, bookmarks, notifications and rooms', async () => {
  const [author, helper] = await several(api, 2);
  const post = await ask(author, 'Miracle ointment');
  await say(author, post, 'Thanks', { parentId: (await say(helper, post)).id });
  await helper.call(postRoutes.bookmark, { params: post, body: { bookmarked: true } });
  await hide(post);

  expect(await feed(reader, { q: 'ointment' })).toEqual([]);
  expect((await helper.call(postRoutes.bookmarks, { query: {} })).items).toEqual([]);
  expect(await inbox(api, helper)).toEqual([]);
  for (const attempt of [read, thread, say, cheer])
    expect((await refusal(attempt(helper, post))).status).toBe(404);
  const joining = (await helper.socket()).emitWithAck('room:join', `post:${post.id}`);
  expect(await joining).toEqual({ joined: false });

  const told = await inbox(api, author);
  expect(told).toMatchObject([{ event: 'contentHidden' }]);
  const seen = JSON.stringify([told, await caseOf(post), await log(), await read(author, post)]);
  for (const { id, nickname } of reporters) expect(seen).not.toMatch(RegExp(`${id}|${nickname}`));
  const edit = author.call(postRoutes.edit, { params: post, body: { title: 'x', body: 'x' } });
  expect((await refusal(edit)).code).toBe('under_review');
});

test('a hidden comment is its author’s to see, and is counted again once restored', async () => {
  const [author, rude] = await several(api, 2);
  const post = await write(author);
  const comment = await say(rude, post, 'Rude');
  await say(author, post, 'Reply', { parentId: comment.id });
  await hide(comment);
  expect((await thread(reader, post))[0]).toMatchObject({ body: '', nickname: null });
  expect((await thread(rude, post))[0]).toMatchObject({ body: 'Rude', status: 'hidden' });
  expect((await read(reader, post)).commentCount).toBe(1);
  await decide(comment, 'restore');
  expect((await read(reader, post)).commentCount).toBe(2);
});

test('removing erases the text, tells the author and is logged once', async () => {
  const author = await api.member();
  const post = await write(author);
  const next = await write(author);
  await Promise.all([report(reader, post), report(reader, next)]);
  await Promise.all([decide(post, 'remove', 'Advert'), decide(post, 'remove', 'Advert')]);
  await decide(post, 'restore');
  expect((await refusal(read(author, post))).status).toBe(404);
  expect(await inbox(api, author)).toMatchObject([{ event: 'contentRemoved' }]);
  expect((await log()).filter(({ postId }) => postId === post.id)).toMatchObject([
    { action: 'remove', editor: editor.nickname, member: author.nickname, note: 'Advert' },
  ]);
  expect((await caseOf(next)).earlierRemovals).toBe(1);
});

test('a hidden post stays in the queue when its reporters have left', async () => {
  const post = await write(reader);
  const leavers = await several(api, 3);
  await hide(post, leavers);
  for (const leaver of leavers) await eraseAccount(api, leaver, false);
  expect(await caseOf(post)).toMatchObject({ status: 'hidden', reasons: [] });
});

test('a suspension stops writing until it ends or is lifted', async () => {
  const member = await api.member();
  const params = { id: member.id };
  const post = await write(reader);
  const suspend = (id) =>
    editor.call(routes.suspend, { params: { id }, body: { days: 7, reason: 'Adverts' } });
  expect((await refusal(suspend(randomUUID()))).status).toBe(404);
  await suspend(member.id);
  const logged = await log();
  await suspend(member.id);
  expect(await log(), 'after a retry').toEqual(logged);
  expect((await refusal(write(member))).code).toBe('posting_suspended');
  expect((await refusal(say(member, post))).code).toBe('posting_suspended');
  expect((await cheer(member, post)).cheered).toBe(true);
  expect((await member.call(routes.standing)).suspension.reason).toBe('Adverts');
  expect((await editor.call(routes.suspended, { query: {} })).items).toMatchObject([params]);

  await editor.call(routes.lift, { params });
  expect(await inbox(api, member)).toMatchObject([{ event: 'suspensionLifted' }]);
  await write(member);
  await suspend(member.id);
  api.clock.advance(7 * DAY_MS);
  await write(member);
  expect((await log()).slice(0, 2)).toMatchObject([{ action: 'suspend' }, { action: 'lift' }]);
});

test('a block works both ways until the blocker ends it', async () => {
  const [one, other] = await several(api, 2);
  const posts = [await write(one, 'gannet'), await write(other, 'gannet')];
  const shared = await write(reader);
  await say(other, shared);
  await block(one, other, true);
  await block(other, one, false);

  expect(await feed(one, { q: 'gannet' })).toEqual([posts[0].id]);
  expect(await feed(other)).not.toContain(posts[0].id);
  expect((await refusal(say(other, posts[0]))).status).toBe(404);
  expect(await thread(one, shared)).toEqual([]);
  expect((await other.call(routes.blocked, { query: {} })).items).toEqual([]);
  await block(one, other, false);
  expect(await feed(other)).toContain(posts[0].id);
  expect((await refusal(block(one, one, true))).status).toBe(403);
  expect((await refusal(block(one, { id: randomUUID() }, true))).status).toBe(404);
});

test('an editor’s block holds everywhere but on what is reported', async () => {
  const rude = await api.member();
  const own = await write(rude);
  const shared = await write(reader);
  await say(rude, shared);
  await block(editor, rude);
  expect(await thread(editor, shared)).toEqual([]);
  expect((await refusal(read(editor, own))).status).toBe(404);
  await report(reporters[0], await say(reader, own));
  expect((await read(editor, own)).id).toBe(own.id);
});

test('a case keeps each reported text, and an edited post can be reported again', async () => {
  const author = await api.member();
  const post = await write(author, 'Rude');
  const edit = (body) => author.call(postRoutes.edit, { params: post, body: { body } });
  const repeated = async () => (await report(reader, post)).repeated;
  expect([await repeated(), await repeated()]).toEqual([false, true]);
  await edit('Ruder');
  expect(await repeated()).toBe(false);
  await edit('Polite');
  expect(await caseOf(post)).toMatchObject({
    body: 'Rude',
    reasons: [{ count: 1 }],
    later: [
      { body: 'Ruder', reported: true },
      { body: 'Polite', reported: false },
    ],
  });
  await decide(post, 'restore');
  expect([await repeated(), await caseOf(post)]).toEqual([true, undefined]);

  api.clock.advance(1000);
  await edit('Buy pills');
  expect(await repeated()).toBe(false);
  await author.call(postRoutes.remove, { params: post });
  expect(await caseOf(post)).toMatchObject({ body: 'Buy pills', status: 'deleted', later: [] });
  await eraseAccount(api, author, true);
  expect((await caseOf(post)).body).toBe('');
});

test('removing can suspend the author in the same step, once', async () => {
  const author = await api.member();
  const suspension = { days: 7, reason: 'Adverts', version: 0 };
  const body = { ...targetOf(await write(author)), action: 'remove', suspension };
  for (let sent = 0; sent < 2; sent++) await editor.call(routes.decide, { body });
  expect((await refusal(write(author))).code).toBe('posting_suspended');
  const acts = (await log()).filter(({ memberId }) => memberId === author.id);
  expect(acts.map(({ action }) => action)).toEqual(['suspend', 'remove']);
});

test('editors pin up to five posts for a disease', async () => {
  const pin = (by, params, pinned = true) => by.call(routes.pin, { params, body: { pinned } });
  const posts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => write(reader)));
  expect((await refusal(pin(reader, posts[0]))).status).toBe(403);
  for (const post of posts.slice(0, 5)) await pin(editor, post);
  expect((await refusal(pin(editor, posts[5]))).code).toBe('too_many_pinned');
  await pin(editor, posts[0], false);
  await hide(posts[1]);
  const { pinned } = await reader.call(postRoutes.board, { query: { diseaseId: FABRY } });
  expect(pinned).toHaveLength(3);
});

test('the queue, decisions and log are for editors', async () => {
  const body = { ...targetOf(await write(editor)), action: 'remove' as const };
  expect((await refusal(reader.call(routes.decide, { body }))).status).toBe(403);
  for (const route of [routes.queue, routes.log, routes.suspended])
    expect((await refusal(reader.call(route, { query: {} }))).status).toBe(403);
});

test('one action undoes a burst of reports by new accounts, and leaves other members’ reports', async () => {
  api.clock.advance(3 * DAY_MS);
  const author = await api.member();
  const posts = await Promise.all(Array.from({ length: 4 }, () => write(author)));
  const [first, second, alsoReported, reallyBad] = posts;
  const puppets = await several(api, 6);
  for (const post of [first, alsoReported, reallyBad]) await hide(post, puppets.slice(0, 3));
  await hide(second, puppets.slice(3));
  await hide(alsoReported, [reader]);
  await hide(reallyBad);
  expect((await caseOf(alsoReported)).burstSize).toBe(4);

  const undo = (post) => editor.call(routes.undoBurst, { body: targetOf(post) });
  expect(await undo(alsoReported)).toEqual({ cases: 4, restored: 3 });
  const shown = await feed(reader);
  expect(posts.map(({ id }) => shown.includes(id))).toEqual([true, true, true, false]);
  const cases = await Promise.all(posts.map(caseOf));
  expect(cases.map((one) => one?.reasons[0].count)).toEqual([undefined, undefined, 1, 3]);
  await hide(first, puppets.slice(0, 3));
  expect(await undo(first)).toEqual({ cases: 0, restored: 0 });
  expect(await feed(reader)).toContain(first.id);
});
