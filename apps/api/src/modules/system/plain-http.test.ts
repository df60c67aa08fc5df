import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { FIXED_TOKEN_SETTINGS, issueFixedTokens } from '../../testing/fixed-tokens';
import { FABRY, startTestApi } from '../../testing/test-api';

// Other programs rely on these paths and fields, so they are written out and not taken from the contract.
const api = await startTestApi(FIXED_TOKEN_SETTINGS);
const tokens = await issueFixedTokens(api);
const post = async (who, path, body?) => {
  const reply = await who.http().post(`/api${path}`).send(body);
  expect(reply.ok, reply.text).toBe(true);
  return reply.body;
};

test('an account is made, refreshed and onboarded with the required fields alone', async () => {
  const credentials = { email: 'plain@test.example', password: 'paper and sage 27' };
  await post(api.guest, '/auth/sign-up', credentials);
  const { refreshToken } = await post(api.guest, '/auth/sign-in', credentials);
  const { accessToken } = await post(api.guest, '/auth/refresh', { refreshToken });
  const profile = { diseaseIds: [FABRY], nickname: 'plain' };
  const me = api.withToken(accessToken).http();
  const reply = await me.put('/api/me/onboarding').send({ consent: true, ...profile });
  expect(reply.body).toMatchObject(profile);
});

test.each([
  '/diseases?q=',
  '/medicines?q=',
  '/hospitals?q=',
  '/trials?diseaseId=&status=&phase=&country=&q=',
  '/posts?diseaseId=&kind=&q=',
  '/notifications?',
  '/records/pull?',
])('%s takes a blank filter as none', async (path) => {
  const member = api.withToken(tokens.first);
  const { status, body } = await member.http().get(`/api${path}&cursor=&limit=`);
  const unfiltered = await member.http().get(`/api${path.split('?')[0]}`);
  expect(status).toBe(200);
  expect(body).toMatchObject({
    items: unfiltered.body.items,
    nextCursor: unfiltered.body.nextCursor,
  });
});

test('a post with an image is made, cheered and reported', async () => {
  const author = api.withToken(tokens.first);
  const reader = api.withToken(tokens.second);
  const create = { width: 8, height: 8, channels: 3, background: 'green' } as const;
  const png = await sharp({ create }).png().toBuffer();
  const image = await author.http().post('/api/images').attach('file', png, 'photo.png');
  const content = { diseaseId: FABRY, kind: 'peer', body: 'Hello', imageIds: [image.body.id] };
  const { id } = await post(author, '/posts', content);
  await reader.http().get(`/api/images/${image.body.id}`).expect(200);

  const counts = [];
  for (const body of [undefined, undefined, { cheered: true }, { cheered: true }])
    counts.push((await post(reader, `/posts/${id}/cheer`, body)).cheerCount);
  expect(counts).toEqual([1, 0, 1, 1]);
  const report = { targetType: 'post', targetId: id, reason: 'medical misinformation' };
  expect(await post(reader, '/reports', report)).toHaveProperty('id');
  expect((await reader.http().get(`/api/posts/${id}`)).body).toMatchObject(content);
  expect((await reader.http().get(`/api/posts/${randomUUID()}`)).body).toEqual({
    error: { code: 'not_found', message: expect.any(String) },
  });
});

test('the fixed tokens name two members and an editor, whom alone the console admits', async () => {
  const statuses = [];
  for (const token of Object.values(tokens)) {
    const reply = await api.withToken(token).http().get('/api/editor/articles?status=draft');
    statuses.push(reply.status);
  }
  expect(statuses).toEqual([403, 403, 200]);
});
