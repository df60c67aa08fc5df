import { expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { report, several, write } from '../posts/testing/scene';

const api = await startTestApi({ RATE_LIMIT_SCALE: '0.2' });

test('posting and reporting are limited for each member', async () => {
  const [author, other] = await several(api, 2);
  const post = await write(author);
  await write(author);
  expect((await refusal(write(author))).status).toBe(429);
  await write(other);
  for (let sent = 0; sent < 3; sent++) await report(other, post);
  expect((await refusal(report(other, post))).status).toBe(429);
});
