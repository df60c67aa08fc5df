import { hash } from '@node-rs/argon2';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { settingsRoutes } from '@rare/core/contract/settings';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { FABRY, refusal, startTestApi } from '../../testing/test-api';
import { resetLinkFor } from './auth.service';
import { firstEditorLink, setRole } from './editors.service';
import * as secrets from './secrets';

const api = await startTestApi();
const password = 'paper and sage 27';
let accounts = 0;

async function signUp() {
  const email = `person${++accounts}@test.example`;
  return { email, ...(await api.guest.call(authRoutes.signUp, { body: { email, password } })) };
}
const refresh = (refreshToken) => api.guest.call(authRoutes.refresh, { body: { refreshToken } });
const me = (accessToken) => api.withToken(accessToken).call(accountRoutes.me);
const tokenOf = (link) => link.split('/').at(-1);

describe('signing up and in', () => {
  test('an address and a password are one account, whatever the case, at a second sign-up too', async () => {
    const { email } = await signUp();
    const body = { email: ` ${email.toUpperCase()} `, password };
    const { accessToken } = await api.guest.call(authRoutes.signIn, { body });
    expect((await me(accessToken)).email).toBe(email);
    const again = await api.guest.call(authRoutes.signUp, { body });
    expect((await me(again.accessToken)).id).toBe((await me(accessToken)).id);
  });

  test('nothing tells whether an address has an account, and the password picks one', async () => {
    const owner = await signUp();
    const other = 'ink and linen 41';
    const hashes = vi.spyOn(secrets, 'hashPassword');
    onTestFinished(() => hashes.mockRestore());
    const answersAbout = async (email) => {
      const mover = api.withToken((await signUp()).accessToken).http();
      await mover
        .put('/api/me/password')
        .send({ currentPassword: password, password: `${other}!` });
      hashes.mockClear();
      const post = (path, body) =>
        api.guest
          .http()
          .post(`/api/auth/${path}`)
          .send({ email, ...body });
      const replies = [
        await post('sign-in', { password: other }),
        await post('recover', { password: other, recoveryCode: 'AAAA' }),
        await post('sign-up', { password: other }),
        await mover.put('/api/me/email').send({ email, currentPassword: `${other}!` }),
        await post('sign-in', { password: other }),
      ];
      const shapes = replies.map(({ status, body }) => [status, body.error ?? Object.keys(body)]);
      return { shapes, hashes: hashes.mock.calls.length };
    };
    const known = await answersAbout(owner.email);
    expect(known).toEqual(await answersAbout('unknown@test.example'));
    expect(known.shapes.map(([status]) => status)).toEqual([401, 401, 201, 200, 200]);
    expect(known.hashes).toBe(5);

    const opened = async (typed) => {
      const body = { email: owner.email, password: typed };
      return (await me((await api.guest.call(authRoutes.signIn, { body })).accessToken)).id;
    };
    const ids = await Promise.all([password, other, `${other}!`].map(opened));
    expect([ids[0], new Set(ids).size]).toEqual([(await me(owner.accessToken)).id, 3]);
    const body = { currentPassword: password, password: other };
    const clash = api.withToken(owner.accessToken).call(settingsRoutes.changePassword, { body });
    expect((await refusal(clash)).fields).toEqual({ password: 'email_taken' });
    expect((await resetLinkFor(api.ctx, owner.email)).match(/\/reset\//g)).toHaveLength(3);
  });

  test('a hash with a random salt, as 0.1.0 stored it, opens its account beside a newer one', async () => {
    const email = 'early@test.example';
    const { id } = await api.member({ email, passwordHash: await hash(password) });
    await api.guest.call(authRoutes.signUp, { body: { email, password: 'ink and linen 41' } });
    const { accessToken } = await api.guest.call(authRoutes.signIn, { body: { email, password } });
    expect((await me(accessToken)).id).toBe(id);
  });

  test.each([
    ['short', 'too_short:10'],
    ['qwertyuiop', 'common_password'],
    ['Password123!', 'common_password'],
    ['aaaaaaaaaaaa', 'common_password'],
  ])('the password %s is refused', async (weak, issue) => {
    const body = { email: 'weak@test.example', password: weak };
    const { fields } = await refusal(api.guest.call(authRoutes.signUp, { body }));
    expect(fields).toEqual({ password: issue });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await signUp();
    const attempt = (address) =>
      refusal(api.guest.call(authRoutes.signIn, { body: { email: address, password: 'nope' } }));
    expect(await attempt(email)).toEqual(await attempt('nobody@test.example'));
  });

  test('case 30: malformed JSON is a 400 that names the body', async () => {
    const reply = await api.guest.http().post('/api/auth/sign-in').type('json').send('{"email":');
    expect([reply.status, reply.body.error.fields]).toEqual([400, { body: 'not_json' }]);
  });

  test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
    const { email } = await signUp();
    const browser = api.guest.http().set('X-Session', 'cookie');
    const reply = await browser.post('/api/auth/sign-in').send({ email, password });
    expect(reply.body.refreshToken).toBeUndefined();
    expect(reply.headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await browser.post('/api/auth/refresh').send({})).status).toBe(200);
  });
});

describe('sessions', () => {
  test('an expired access token is replaced by a refresh', async () => {
    const { accessToken, refreshToken, email } = await signUp();
    api.clock.advance(16 * 60_000);
    expect((await refusal(me(accessToken))).code).toBe('token_expired');
    expect((await me((await refresh(refreshToken)).accessToken)).email).toBe(email);
  });

  test('case 23: a lost reply is tolerated, at once and a day later', async () => {
    const { refreshToken } = await signUp();
    const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    expect(second.refreshToken).toBe(first.refreshToken);
    api.clock.advance(86_400_000);
    const late = await refresh(refreshToken);
    expect((await refresh(late.refreshToken)).accessToken).toBeTruthy();
  });

  test('real reuse of an old token ends the session', async () => {
    const { refreshToken } = await signUp();
    const newest = await refresh((await refresh(refreshToken)).refreshToken);
    expect((await refusal(refresh(refreshToken))).code).toBe('session_ended');
    expect((await refusal(me(newest.accessToken))).status).toBe(401);
  });

  test('sign-out takes effect at once, on sockets too', async () => {
    const member = await api.member();
    const socket = await member.socket();
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    await member.call(authRoutes.signOut);
    expect(await closed).toBe('io server disconnect');
    expect((await refusal(member.call(accountRoutes.me))).status).toBe(401);
  });
});

describe('a forgotten password', () => {
  test('the recovery code works once, however it is typed, and ends other sessions', async () => {
    const { email, recoveryCode, accessToken } = await signUp();
    const typed = recoveryCode.toLowerCase().replaceAll('-', ' ');
    const body = { email, recoveryCode: typed, password: 'another long phrase' };
    const recovered = await api.guest.call(authRoutes.recover, { body });
    expect(recovered.recoveryCode).not.toBe(recoveryCode);
    expect((await refusal(me(accessToken))).status).toBe(401);
    expect((await refusal(api.guest.call(authRoutes.recover, { body }))).status).toBe(401);
  });

  test('the operator’s link works once', async () => {
    const { email } = await signUp();
    const body = { token: tokenOf(await resetLinkFor(api.ctx, email)), password: 'a new long one' };
    const { accessToken } = await api.guest.call(authRoutes.reset, { body });
    expect((await me(accessToken)).email).toBe(email);
    expect((await refusal(api.guest.call(authRoutes.reset, { body }))).code).toBe('link_expired');
  });
});

describe('onboarding', () => {
  const onboard = async (change) =>
    api.withToken((await signUp()).accessToken).call(accountRoutes.onboard, {
      body: { consent: true, diseaseIds: [FABRY], nickname: `n${accounts}`, ...change },
    });

  test('case 27: a decomposed nickname is the same as the composed one', async () => {
    const profile = await onboard({ nickname: '파브리'.normalize('NFD') });
    expect([profile.nickname, profile.diseases[0].nameKo]).toEqual(['파브리', '파브리병']);
    expect((await refusal(onboard({ nickname: '파브리' }))).code).toBe('nickname_taken');
  });

  test.each([
    [{ consent: false }, { consent: 'consent_required' }],
    [{ diseaseIds: [] }, { diseaseIds: 'too_few:1' }],
    [{ diseaseIds: [crypto.randomUUID()] }, { diseaseIds: 'unknown_disease' }],
    [{ nickname: '가' }, { nickname: 'too_short:2' }],
    [{ nickname: '\u3164\u3164' }, { nickname: 'required' }],
  ])('%j is refused', async (change, fields) => {
    expect((await refusal(onboard(change))).fields).toEqual(fields);
  });
});

test('the first-editor link makes one editor, and a lost role takes effect at once', async () => {
  const first = await api.member();
  const second = await api.member();
  const body = { token: tokenOf(await firstEditorLink(api.ctx)) };
  expect((await first.call(accountRoutes.claimEditor, { body })).role).toBe('editor');
  expect((await refusal(second.call(accountRoutes.claimEditor, { body }))).status).toBe(410);
  expect(await firstEditorLink(api.ctx)).toBeUndefined();
  await setRole(api.ctx, first.nickname, 'member');
  expect((await first.call(accountRoutes.me)).role).toBe('member');
});
