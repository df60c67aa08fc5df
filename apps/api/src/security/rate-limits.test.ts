import { authRoutes } from '@rare/core/contract/auth';
import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../app';
import * as secrets from '../modules/accounts/secrets';
import { openContext } from '../open-context';
import { consumeOverall, OVERALL_LIMIT } from '../services/rate-limit';
import { refusal, startTestApi } from '../testing/test-api';
import { POSTGRES_URL } from '../testing/test-database';
import { PASSWORD, signUp } from '../testing/world/people';
import { nameOf } from '../testing/world/world';

const api = await startTestApi({ RATE_LIMIT_SCALE: '1', TRUST_PROXY: '1' });
const REFUSED = [...Array(10).fill(401), 429];

/** The addresses are only named in a header, as a proxy would. */
function signIn(email, password, address, server = api.url) {
  const request = supertest(server).post(`/api${authRoutes.signIn.path}`);
  return request.set('X-Forwarded-For', address).send({ email, password });
}

async function guess(attempt) {
  const replies = [];
  for (let count = 0; count < REFUSED.length; count++) replies.push(await attempt(count));
  expect(replies.map(({ status }) => status)).toEqual(REFUSED);
  return replies.map(({ body }) => body);
}

test('guesses are refused alike whether or not the account exists', async () => {
  const { email } = await signUp(api, 'known');
  expect(await guess(() => signIn(email, 'wrong', '192.0.2.1'))).toEqual(
    await guess(() => signIn('nobody@test.example', 'wrong', '192.0.2.1')),
  );
});

test('a guesser shuts out only their own network, and only for ten minutes', async () => {
  const { email } = await signUp(api, 'besieged');
  await guess((count) => signIn(email, 'wrong', `2001:db8:0:1::${count}`));
  expect((await signIn(email, PASSWORD, '2001:db8:0:2::1')).status).toBe(200);
  expect((await signIn(email, PASSWORD, '2001:db8:0:1::1')).status).toBe(429);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 600_001 });
  onTestFinished(() => void vi.useRealTimers());
  expect((await signIn(email, PASSWORD, '2001:db8:0:1::1')).status).toBe(200);
});

test('a room of 200 on one network signs up and in, though each first tries a common password', async () => {
  const quick = vi.spyOn(secrets, 'hashPassword').mockResolvedValue('$argon2id$v$m$c2FsdA$hash');
  onTestFinished(() => quick.mockRestore());
  const send = (path, body) =>
    supertest(api.url).post(`/api/auth/${path}`).set('X-Forwarded-For', '192.0.2.7').send(body);
  const join = async (_, seat) => {
    const email = `seat${seat}@test.example`;
    const statuses = [];
    for (const password of ['qwertyuiop', 'short', PASSWORD])
      statuses.push((await send('sign-up', { email, password })).status);
    return [...statuses, (await send('sign-in', { email, password: PASSWORD })).status].join();
  };
  const room = await Promise.all(Array.from({ length: 200 }, join));
  expect([...new Set(room)]).toEqual(['400,400,201,200']);
});

test('a sign-up is a guess too, and a refusal says when to come back', async () => {
  const { email } = await signUp(api, 'probed');
  await guess(() => signIn(email, 'wrong', '192.0.2.8'));
  const request = supertest(api.url).post('/api/auth/sign-up').set('X-Forwarded-For', '192.0.2.8');
  const { status, headers } = await request.send({ email, password: PASSWORD });
  expect(status).toBe(429);
  expect(Number(headers['retry-after'])).toBeGreaterThan(500);
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(600);
});

test.runIf(POSTGRES_URL)('servers that share only a database count guesses together', async () => {
  const other = await openContext(api.ctx.config, { log: api.ctx.log });
  onTestFinished(() => other.driver.close());
  const servers = [api.url, createApp(other)];
  await guess((count) => signIn('both@test.example', 'wrong', '192.0.2.2', servers[count % 2]));
});

test('an account has an overall limit, which leaves other accounts alone', async () => {
  const busy = await api.member();
  const other = await api.member();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  await Promise.all(
    Array.from({ length: OVERALL_LIMIT.requests }, () => consumeOverall(api.ctx, busy.id)),
  );
  expect((await refusal(busy.call(authRoutes.signOut))).status).toBe(429);
  await other.call(authRoutes.signOut);
});

test('whatever creates, uploads or builds a file has a limit of its own', () => {
  const routes = api.ctx.modules.flatMap(({ handlers }) => handlers.map(({ route }) => route));
  const unlimited = routes
    .filter(({ status, upload, response }) => status || upload || response === 'file')
    .filter(({ rateLimit, access }) => !rateLimit && access !== 'editor');
  expect(unlimited.map(nameOf).sort()).toEqual([
    // A feed loads many.
    'GET /images/:id',
    // Once a day for a survey, and once for a member.
    'POST /surveys/:id/reminders',
    'POST /surveys/:id/responses',
  ]);
});
