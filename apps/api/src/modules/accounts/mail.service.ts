import { mailErrors } from '@rare/core/contract/settings';
import type { Language } from '@rare/core/contract/fields';
import { mailing } from '@rare/core/contract/settings';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { mailer } from '../../services/mail';
import { consume } from '../../services/rate-limit';
import { users } from './accounts.tables';
import { issueLink, redeemLink } from './links.service';

type Purpose = 'reset' | 'confirm-email';

// Mail passes through other people's servers, so it says nothing about health.
const LETTERS: Record<Purpose, Record<Language, [subject: string, text: string]>> = {
  reset: {
    en: [
      'Set a new password',
      'Open this link within two hours to set a new password. If you did not ask for it, ignore this mail.',
    ],
    ko: [
      '비밀번호 재설정',
      '2시간 안에 아래 링크를 열어 새 비밀번호를 정해 주세요. 요청한 적이 없다면 이 메일은 무시해도 돼요.',
    ],
  },
  'confirm-email': {
    en: [
      'Confirm your address',
      'Open this link within two days, so that you can reset a forgotten password by mail.',
    ],
    ko: [
      '이메일 주소 확인',
      '이틀 안에 아래 링크를 열어 주세요. 비밀번호를 잊었을 때 메일로 재설정할 수 있어요.',
    ],
  },
};

async function mailLink(
  ctx: Context,
  purpose: Purpose,
  user: typeof users.$inferSelect,
  label = '',
): Promise<void> {
  const [subject, text] = LETTERS[purpose][user.locale];
  const link = await issueLink(ctx, purpose, user.id);
  await mailer(ctx).send({
    to: user.email,
    subject: subject + label,
    text: `${text}\n\n${link}\n`,
  });
}

export async function mailStatus(
  ctx: Context,
  viewer: Viewer | null,
): Promise<{ available: boolean; confirmed: boolean }> {
  const confirmed =
    viewer &&
    (await ctx.db.$count(users, and(eq(users.id, viewer.id), isNotNull(users.emailConfirmedAt))));
  return { available: mailer(ctx).available, confirmed: Boolean(confirmed) };
}

export async function sendConfirmation(ctx: Context, viewer: Viewer): Promise<void> {
  if (!mailer(ctx).available) throw mailErrors.mail_not_set_up();
  const user = found(await ctx.db.select().from(users).where(eq(users.id, viewer.id)));
  await mailLink(ctx, 'confirm-email', user).catch((err: unknown) => {
    ctx.log.warn({ err }, 'mail was not sent');
    throw mailErrors.mail_unavailable();
  });
}

export async function confirmEmail(ctx: Context, token: string): Promise<void> {
  await ctx.transaction(async () => {
    const userId = await redeemLink(ctx, 'confirm-email', token);
    await ctx.db
      .update(users)
      .set({ emailConfirmedAt: isoNow(ctx) })
      .where(sql`${users.id} = ${userId}`);
  });
}

/** Answers before it looks, so that neither the reply nor its timing tells who has an account. */
export function sendResetMail(ctx: Context, email: string): void {
  if (!mailer(ctx).available) throw mailErrors.mail_not_set_up();
  ctx.afterCommit(async () => {
    const confirmed = and(eq(users.email, email), isNotNull(users.emailConfirmedAt));
    const accounts = await ctx.db.select().from(users).where(confirmed);
    // The route's rate is a whole network's, so each mailbox has one of its own.
    const flooded = await consume(ctx, 'reset mails', mailing, email).then(
      () => false,
      () => true,
    );
    if (flooded) return;
    for (const user of accounts) {
      // Someone who has signed up twice tells the letters apart by the day of joining.
      const label = accounts.length > 1 ? ` (${user.createdAt.slice(0, 10)})` : '';
      await mailLink(ctx, 'reset', user, label);
    }
  });
}
