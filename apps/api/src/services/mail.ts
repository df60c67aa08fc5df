import { createTransport } from 'nodemailer';
import { perContext } from '../context';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False unless the operator has set SMTP_URL. */
  available: boolean;
  send(mail: Mail): Promise<void>;
}

/** Nodemailer would wait up to ten minutes, while a member waits for the reply. */
const SILENCE_MS = 15_000;
const TIME_OUTS = ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'];

/** Adds defaults to SMTP_URL, whose own parameters of the same names win. */
function withDefaults(address: string): string {
  const url = new URL(address);
  const add = (name: string, value: unknown): void => {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  };
  for (const name of TIME_OUTS) add(name, SILENCE_MS);
  // Without it, the password goes in the clear to a server that offers no STARTTLS.
  if (url.password) add('requireTLS', true);
  return url.href;
}

export const mailer = perContext(({ config }): Mailer => {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' } = config;
  const from = MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  // RFC 3834: keeps out-of-office replies, which would quote the link, from being sent.
  const headers = { 'Auto-Submitted': 'auto-generated' };
  const transport = SMTP_URL
    ? createTransport(withDefaults(SMTP_URL), { from, headers })
    : undefined;
  return {
    available: transport !== undefined,
    send: async (mail) => void (await transport?.sendMail(mail)),
  };
});
