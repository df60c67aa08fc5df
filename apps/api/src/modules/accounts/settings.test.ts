import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { mailRoutes, settingsRoutes } from '@rare/core/contract/settings';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { mailer } from '../../services/mail';
import { POMPE, refusal, startTestApi } from '../../testing/test-api';
import { hashPassword } from './secrets';

const inbox: { to: string; token: string }[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, accepted) {
    const letter = (await text(stream)).replaceAll('=\r\n', '');
    inbox.push({
      to: envelope.rcptTo[0].address,
      token: /[\w-]{43}(?=\r\n)/.exec(letter.split('http').at(-1))[0],
    });
    accepted();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const api = await startTestApi({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
const currentPassword = 'paper and sage 27';
const passwordHash = await hashPassword(currentPassword);

async function member() {
  const account = await api.member({ passwordHash });
  const { email } = await account.call(accountRoutes.me);
  const signIn = (password = currentPassword) =>
    api.guest.call(authRoutes.signIn, { body: { email, password } });
  return { ...account, email, signIn };
}

test('a profile changes only in what was sent', async () => {
  const { call, nickname } = await member();
  await call(settingsRoutes.changeProfile, { body: { phone: '010-1234-5678' } });
  await call(settingsRoutes.changeProfile, { body: {} });
  const profile = await call(settingsRoutes.changeProfile, { body: { diseaseIds: [POMPE] } });
  expect(profile).toMatchObject({ nickname, phone: '010-1234-5678', diseaseIds: [POMPE] });
  expect((await call(settingsRoutes.changeProfile, { body: { phone: '' } })).phone).toBeNull();
});

test('a new password needs the old one, and signs the other devices out', async () => {
  const { call, signIn } = await member();
  const other = api.withToken((await signIn()).accessToken);
  const change = (proof) =>
    call(settingsRoutes.changePassword, {
      body: { currentPassword: proof, password: 'a new long phrase' },
    });
  expect((await refusal(change('guess'))).fields).toEqual({ currentPassword: 'wrong_password' });
  await change(currentPassword);
  expect((await refusal(other.call(accountRoutes.me))).status).toBe(401);
  expect((await call(settingsRoutes.devices, { query: {} })).items).toMatchObject([
    { current: true },
  ]);
  expect((await signIn('a new long phrase')).accessToken).toBeTruthy();
});

test('a device names itself alone, and the others see the name', async () => {
  const { call, signIn } = await member();
  const other = api.withToken((await signIn()).accessToken);
  const name = (typed) => other.call(settingsRoutes.nameDevice, { body: { name: typed } });
  const namesOf = async (current) =>
    (await call(settingsRoutes.devices, { query: {} })).items
      .filter((device) => device.current === current)
      .map((device) => device.name);
  await name(' 할머니 ');
  expect(await namesOf(false)).toEqual(['할머니']);
  expect(await namesOf(true)).toEqual([null]);
  expect((await refusal(name('x'.repeat(41)))).fields).toHaveProperty('name');
  await name('');
  expect(await namesOf(false)).toEqual([null]);
});

test('only its owner can sign a device out', async () => {
  const owner = await member();
  const stranger = await member();
  const params = { id: owner.viewer.sessionId };
  await stranger.call(settingsRoutes.signOutDevice, { params });
  expect((await owner.call(accountRoutes.me)).id).toBe(owner.id);
  await owner.call(settingsRoutes.signOutDevice, { params });
  expect((await refusal(owner.call(accountRoutes.me))).status).toBe(401);
});

test('a reset link is mailed to a confirmed address, and to no other', async () => {
  const confirmed = await member();
  const unconfirmed = await member();
  await confirmed.call(mailRoutes.sendConfirmation);
  await api.guest.call(mailRoutes.confirm, { body: { token: inbox.pop().token } });
  expect(await confirmed.call(mailRoutes.status)).toEqual({ available: true, confirmed: true });

  for (const email of ['nobody@test.example', unconfirmed.email, confirmed.email]) {
    expect(await api.guest.call(mailRoutes.sendReset, { body: { email } })).toEqual({});
  }
  await vi.waitUntil(() => inbox.length > 0, 60_000);
  expect(inbox.map(({ to }) => to)).toEqual([confirmed.email]);
  await api.guest.call(authRoutes.reset, {
    body: { token: inbox.pop().token, password: 'set through mail' },
  });
  expect((await confirmed.signIn('set through mail')).accessToken).toBeTruthy();
});

test('a mail server that is down is named as the cause', async () => {
  const { call } = await member();
  vi.spyOn(mailer(api.ctx), 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  expect(await refusal(call(mailRoutes.sendConfirmation))).toMatchObject({
    status: 503,
    code: 'mail_unavailable',
  });
});

test('a link sent to the old address does not confirm a new one', async () => {
  const { call } = await member();
  await call(mailRoutes.sendConfirmation);
  await call(settingsRoutes.changeEmail, {
    body: { email: 'moved@test.example', currentPassword },
  });
  const body = { token: inbox.pop().token };
  expect((await refusal(api.guest.call(mailRoutes.confirm, { body }))).code).toBe('link_expired');
});

test('the export holds the profile and no secret', async () => {
  const { call, email } = await member();
  const file = await (await call(settingsRoutes.exportAccount)).text();
  expect(JSON.parse(file).profile.email).toBe(email);
  expect(file).not.toMatch(/argon2|Hash/);
});

test('another phone learns that the account was deleted', async () => {
  const { call, signIn } = await member();
  const { refreshToken } = await signIn();
  await call(settingsRoutes.deleteAccount, { body: { currentPassword } });
  const refresh = api.guest.call(authRoutes.refresh, { body: { refreshToken } });
  expect((await refusal(refresh)).code).toBe('account_deleted');
  expect((await refusal(signIn())).code).toBe('wrong_credentials');
});
