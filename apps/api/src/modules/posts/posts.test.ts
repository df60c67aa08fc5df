import { randomUUID } from 'node:crypto';
import { postRoutes } from '@rare/core/contract/posts';
import { shareRoutes } from '@rare/core/contract/shares';
import { expect, test } from 'vitest';
import { FABRY, POMPE, refusal, startTestApi } from '../../testing/test-api';
import { postTerms } from './posts.tables';
import { ask, cheer, eraseAccount, feed, inbox, read, say } from './testing/scene';
import { several, thread, write } from './testing/scene';

const api = await startTestApi();
const [author, reader] = await several(api, 2);

test('a post shows its author’s nickname and badge, and nothing else of them', async () => {
  const post = await read(reader, await ask(author, 'Heat', { badge: 'caregiver' }));
  expect(post).toMatchObject({ nickname: author.nickname, badge: 'caregiver', topic: 'other' });
  expect(JSON.stringify(post)).not.toContain('@test.example');
  expect((await api.guest.http().get(`/api/posts/${post.id}`)).status).toBe(401);
});

test('case 28: 4,999 syllables and an emoji are accepted, and one more is refused', async () => {
  const body = `${'가'.repeat(4999)}👨‍👩‍👧`;
  expect((await write(author, body)).body).toBe(body);
  expect((await refusal(write(author, `${body}가`))).fields).toEqual({ body: 'too_long:5000' });
});

test('case 29: a post, title or comment of fillers is empty', async () => {
  const fillers = '\u3164\u3164 \u200b';
  const both = await refusal(ask(author, fillers, { body: fillers }));
  expect(both.fields).toEqual({ title: 'required', body: 'required' });
  const comment = say(reader, await write(author), fillers);
  expect((await refusal(comment)).fields).toEqual({ body: 'required' });
});

test('a body of the wrong shape is a 400', async () => {
  for (const body of [[], {}, { kind: 'question', title: 5 }, { imageIds: null }])
    expect((await author.http().post('/api/posts').send(body)).status).toBe(400);
});

test('members post under their own diseases, and read and answer under any', async () => {
  const stranger = await api.member({ diseaseIds: [POMPE] });
  expect((await refusal(write(stranger))).code).toBe('not_your_disease');
  const unknown = await refusal(write(author, 'x', { diseaseId: randomUUID() }));
  expect(unknown.fields).toEqual({ diseaseId: 'unknown_disease' });
  const post = await write(author);
  expect(await feed(stranger, { diseaseId: FABRY })).toContain(post.id);
  expect(await feed(stranger)).toEqual([]);
  expect((await say(stranger, post)).postId).toBe(post.id);
});

test('a double tap or a retry makes one post, which other text never replaces', async () => {
  const member = await api.member();
  const id = randomUUID();
  const twice = await Promise.all([write(member, 'Once', { id }), write(member, 'Once', { id })]);
  expect(twice.map((post) => post.editedAt)).toEqual([null, null]);
  expect((await refusal(write(member, 'Another matter', { id }))).code).toBe('id_taken');
  const { items } = await member.call(postRoutes.mine, { query: {} });
  expect(items.map(({ body }) => body)).toEqual(['Once']);
  expect((await refusal(write(reader, 'Mine now', { id }))).status).toBe(404);
});

test('only its author edits a post, which is then marked and found by its new words', async () => {
  const post = await write(author, 'walrus');
  const edit = { params: { id: post.id }, body: { body: 'pelican' } };
  expect((await refusal(reader.call(postRoutes.edit, edit))).status).toBe(404);
  expect((await author.call(postRoutes.edit, edit)).editedAt).not.toBeNull();
  expect(await feed(reader, { q: 'walrus' })).toEqual([]);
  expect(await feed(reader, { q: 'pelican' })).toEqual([post.id]);
});

test('a deleted post is gone, but for an empty place above its replies', async () => {
  const termsBefore = await api.ctx.db.$count(postTerms);
  const [member, other] = await several(api, 2);
  const alone = await write(member, 'heron');
  const answered = await ask(member, 'heron');
  await say(other, answered);
  expect((await refusal(other.call(postRoutes.remove, { params: alone }))).status).toBe(404);
  for (const params of [alone, answered]) await member.call(postRoutes.remove, { params });

  expect((await refusal(read(other, alone))).status).toBe(404);
  const left = { status: 'deleted', body: '', title: null, nickname: null, authorId: null };
  expect(await read(other, answered)).toMatchObject(left);
  expect(await thread(other, answered)).toHaveLength(1);
  expect((await refusal(say(other, answered))).status).toBe(404);
  expect(await inbox(api, member)).toEqual([]);
  expect(await api.ctx.db.$count(postTerms)).toBe(termsBefore);
});

test('a cheer toggles, can be set twice safely, and is not the author’s to give', async () => {
  const post = await write(author);
  expect(await cheer(reader, post)).toEqual({ cheered: true, cheerCount: 1 });
  expect(await cheer(reader, post, true)).toEqual({ cheered: true, cheerCount: 1 });
  expect([(await read(reader, post)).cheered, (await read(author, post)).cheered]).toEqual([
    true,
    false,
  ]);
  expect(await cheer(reader, post)).toEqual({ cheered: false, cheerCount: 0 });
  expect(await refusal(cheer(author, post))).toMatchObject({ status: 403, code: 'own_post' });
});

test('50 simultaneous cheers leave the count exact', async () => {
  const post = await write(author);
  const crowd = await several(api, 50);
  await Promise.all([...crowd, ...crowd].map((member) => cheer(member, post, true)));
  expect((await read(author, post)).cheerCount).toBe(50);
  await Promise.all(crowd.slice(0, 20).map((member) => cheer(member, post)));
  expect((await read(author, post)).cheerCount).toBe(30);
});

test('bookmarks list the last saved first, and lose deleted posts', async () => {
  const first = await write(author);
  const second = await write(author);
  const third = await write(author);
  for (const params of [second, third, first]) {
    api.clock.advance(1000);
    await reader.call(postRoutes.bookmark, { params, body: { bookmarked: true } });
  }
  await author.call(postRoutes.remove, { params: third });
  const saved = async () => (await reader.call(postRoutes.bookmarks, { query: {} })).items;
  expect(await saved()).toMatchObject([{ id: first.id, bookmarked: true }, { id: second.id }]);
  await reader.call(postRoutes.bookmark, { params: first, body: { bookmarked: false } });
  expect(await saved()).toHaveLength(1);
});

test('a post carries its author’s own health share, until that is revoked', async () => {
  const snapshot = { adherence: [{ date: '2027-01-02', taken: 2, skipped: 0, missed: 0 }] };
  const share = await author.call(shareRoutes.create, {
    body: { fromDate: '2026-12-30', toDate: '2027-01-05', includes: ['adherence'], snapshot },
  });
  const shareId = share.id;
  expect((await refusal(write(reader, 'x', { shareId }))).fields).toHaveProperty('shareId');
  const post = await write(author, 'My week', { shareId });
  expect((await read(reader, post)).share.snapshot).toEqual(snapshot);
  await author.call(shareRoutes.revoke, { params: share });
  await author.call(postRoutes.edit, { params: post, body: { body: 'A week', shareId } });
  expect((await read(reader, post)).share.snapshot).toBeNull();
});

test.each([false, true])('deleting an account keeps counts right (erase: %s)', async (erase) => {
  const leaver = await api.member();
  const theirs = await write(leaver, 'Farewell', { badge: 'patient' });
  const other = await ask(author);
  await say(leaver, other);
  await Promise.all([cheer(leaver, other), cheer(reader, other)]);
  await eraseAccount(api, leaver, erase);

  expect(await read(reader, other)).toMatchObject({ cheerCount: 1, commentCount: erase ? 0 : 1 });
  expect((await feed(reader, { sort: 'unanswered' })).includes(other.id)).toBe(erase);
  expect((await feed(reader)).includes(theirs.id)).toBe(!erase);
  if (erase) return;
  const nobody = { authorId: null, nickname: null, badge: null };
  expect(await read(reader, theirs)).toMatchObject({ ...nobody, body: 'Farewell' });
  expect(await thread(reader, other)).toMatchObject([nobody]);
});
