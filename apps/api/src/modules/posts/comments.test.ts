import { randomUUID } from 'node:crypto';
import { commentRoutes } from '@rare/core/contract/comments';
import { imageRoutes } from '@rare/core/contract/images';
import { expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { PHOTO } from '../../testing/world/inputs';
import { ask, block, inbox, read, say, several, thread } from './testing/scene';

const api = await startTestApi();
const [asker, helper, third] = await several(api, 3);
const bodies = async (post) => (await thread(third, post)).map(({ body }) => body);
const accept = (member, params, commentId) =>
  member.call(commentRoutes.accept, { params, body: { commentId } });

test('replies sit under their comment, and the accepted answer’s thread comes first', async () => {
  const post = await ask(asker);
  const one = await say(helper, post, '1');
  const two = await say(third, post, '2');
  const reply = await say(asker, post, '1a', { parentId: one.id });
  expect((await say(third, post, '1b', { parentId: reply.id })).parentId).toBe(one.id);
  expect(await bodies(post)).toEqual(['1', '1a', '1b', '2']);

  expect((await refusal(accept(third, post, two.id))).status).toBe(403);
  expect((await refusal(accept(asker, post, reply.id))).fields).toHaveProperty('commentId');
  await accept(asker, post, two.id);
  await say(asker, post, '2a', { parentId: two.id });
  expect(await bodies(post)).toEqual(['2', '2a', '1', '1a', '1b']);
  const { items } = await third.call(commentRoutes.mine, { query: {} });
  expect(items).toMatchObject([{ accepted: false }, { accepted: true, postTitle: post.title }]);

  await third.call(commentRoutes.remove, { params: two });
  expect(await bodies(post)).toEqual(['1', '1a', '1b', '', '2a']);
  expect(await read(asker, post)).toMatchObject({ acceptedCommentId: null, commentCount: 4 });
});

test('a comment is edited and deleted by its author alone', async () => {
  const post = await ask(asker);
  const params = await say(helper, post);
  const edit = { params, body: { body: 'Changed' } };
  expect((await refusal(asker.call(commentRoutes.edit, edit))).status).toBe(404);
  expect((await refusal(asker.call(commentRoutes.remove, { params }))).status).toBe(404);
  expect((await helper.call(commentRoutes.edit, edit)).editedAt).not.toBeNull();
  for (let sent = 0; sent < 2; sent++) await helper.call(commentRoutes.remove, { params });
  expect([await bodies(post), (await read(asker, post)).commentCount]).toEqual([[], 0]);
});

test('a comment of another post cannot be replied to or accepted', async () => {
  const post = await ask(asker);
  const { id } = await say(helper, await ask(asker));
  expect((await refusal(say(third, post, 'x', { parentId: id }))).status).toBe(400);
  expect((await refusal(accept(asker, post, id))).status).toBe(400);
});

test('a retried reply is one comment and one notification to each of the others', async () => {
  const [owner, first, second] = await several(api, 3);
  const post = await ask(owner);
  const answer = await say(first, post);
  const reply = { id: randomUUID(), parentId: answer.id };
  await Promise.all([say(second, post, 'Secret', reply), say(second, post, 'Secret', reply)]);
  await accept(owner, post, answer.id);
  const events = async (member) => (await inbox(api, member)).map(({ event }) => event).sort();
  expect(await events(owner)).toEqual(['postReplied', 'postReplied']);
  expect(await events(first)).toEqual(['answerAccepted', 'commentReplied']);
  expect(await events(second)).toEqual([]);
  expect((await read(owner, post)).commentCount).toBe(2);
});

test('a post’s room hears of a new comment by its id alone', async () => {
  const post = await ask(asker);
  const socket = await third.socket();
  expect(await socket.emitWithAck('room:join', `post:${randomUUID()}`)).toEqual({ joined: false });
  expect(await socket.emitWithAck('room:join', `post:${post.id}`)).toEqual({ joined: true });
  const heard = new Promise((resolve) => socket.once('comment:new', resolve));
  const { id } = await say(helper, post);
  expect(await heard).toEqual({ postId: post.id, commentId: id });
});

test('an answer’s photos are for those who can read it, and go with it', async () => {
  const [author, blocked] = await several(api, 2);
  await block(author, blocked);
  const post = await ask(asker);
  const { id } = await author.call(imageRoutes.upload, { file: PHOTO });
  const sent = { id: randomUUID(), attachments: [{ id, description: 'A vest' }] };
  await say(author, post, 'This one', sent);
  const { version } = await say(author, post, 'This one', sent);
  await author.call(commentRoutes.edit, { params: sent, body: { body: 'That one', version } });
  expect(await thread(third, post)).toMatchObject([{ ...sent, body: 'That one' }]);
  const open = (member) => member.call(imageRoutes.read, { params: { id }, query: {} });
  await open(third);
  expect((await refusal(open(blocked))).status).toBe(404);
  await author.call(commentRoutes.remove, { params: sent });
  expect((await refusal(open(third))).status).toBe(404);
});

test('a thread can be read from one comment on', async () => {
  const post = await ask(asker);
  await say(helper, post, '1');
  const { id: parentId } = await say(helper, post, '2');
  await say(third, post, '2a', { parentId });
  const { id: from } = await say(third, post, '2b', { parentId });
  await say(helper, post, '3');
  const { items } = await third.call(commentRoutes.list, { params: post, query: { from } });
  expect(items.map(({ body }) => body)).toEqual(['2', '2b', '3']);
});
