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

export const mailer = perContext(({ config }): Mailer => {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' } = config;
  const from = MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  const transport = SMTP_URL ? createTransport(SMTP_URL, { from }) : undefined;
  return {
    available: transport !== undefined,
    send: async (mail) => void (await transport?.sendMail(mail)),
  };
});
