import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../config/env';
import { mailer } from './mail';

const passwords = [];
const letters = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ password }, _session, done) => done(null, { user: passwords.push(password) }),
  onData: async (stream, _session, done) => done(null, String(letters.push(await text(stream)))),
}).on('error', () => undefined);
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

function send(options = '') {
  const SMTP_URL = `smtp://user:p%2Fss@127.0.0.1:${smtp.server.address().port}${options}`;
  const config = readConfig({ SMTP_URL, MAIL_FROM: '환우회 <help@test.example>' });
  return mailer({ config }).send({ to: 'a@test.example', subject: '확인', text: '링크' });
}

test('the password goes without TLS only if the operator says so', async () => {
  await expect(send()).rejects.toMatchObject({ code: 'ETLS' });
  expect(passwords).toEqual([]);
  await send('?requireTLS=false');
  expect(passwords).toEqual(['p/ss']);
  expect(letters[0]).toMatch(/^Auto-Submitted: auto-generated\r$/m);
  expect(letters[0]).toMatch(/^\p{ASCII}+$/u);
});

test('a sender with no address is a bad setting', () => {
  expect(() => readConfig({ MAIL_FROM: 'Community' })).toThrow('MAIL_FROM');
});
