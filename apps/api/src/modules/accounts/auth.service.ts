import { authErrors, type Tokens } from '@rare/core/contract/auth';
import type { recoverInput, signInInput, signUpInput } from '@rare/core/contract/auth';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { OperatorError } from '../../config/env';
import { isoNow, type Context } from '../../context';
import { found, onViolation } from '../../db/results';
import { consume } from '../../services/rate-limit';
import { users } from './accounts.tables';
import { cancelLinks, issueLink, redeemLink } from './links.service';
import { hashNewPassword, newRecoveryCode, passwordMatches, recoveryDigest } from './secrets';
import { endAllSessions, startSession } from './sessions.service';

/** Where a request came from. */
export interface Origin {
  address: string;
  device: string;
}

type TokensWithCode = Tokens & { recoveryCode: string };

/** Counted by e-mail and address together, so that a guesser elsewhere cannot shut the owner out. */
export const GUESSES = { requests: 10, seconds: 600 };

export const emailTaken = onViolation({
  users_one_email: () => authErrors.email_taken({ email: 'email_taken' }),
});

export async function signUp(
  ctx: Context,
  { password, ...contact }: z.output<typeof signUpInput>,
  origin: Origin,
): Promise<TokensWithCode> {
  const passwordHash = await hashNewPassword(password);
  const recoveryCode = newRecoveryCode();
  const recoveryHash = recoveryDigest(recoveryCode);
  return ctx.transaction(async () => {
    const created = await ctx.db
      .insert(users)
      .values({ ...contact, passwordHash, recoveryHash, createdAt: isoNow(ctx) })
      .returning({ id: users.id })
      .catch(emailTaken);
    return { ...(await startSession(ctx, found(created).id, origin.device)), recoveryCode };
  });
}

export async function signIn(
  ctx: Context,
  { email, password }: z.output<typeof signInInput>,
  origin: Origin,
): Promise<Tokens> {
  await consume(ctx, 'guesses', GUESSES, `${email} ${origin.address}`);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  const matches = await passwordMatches(user?.passwordHash, password);
  if (!user || !matches) throw authErrors.wrong_credentials();
  return startSession(ctx, user.id, origin.device);
}

/** Replaces both secrets of the matching account, and signs it out everywhere else. */
async function takeBack(
  ctx: Context,
  account: SQL | undefined,
  passwordHash: string,
  origin: Origin,
): Promise<TokensWithCode> {
  const recoveryCode = newRecoveryCode();
  const [user] = await ctx.db
    .update(users)
    .set({ passwordHash, recoveryHash: recoveryDigest(recoveryCode) })
    .where(account)
    .returning({ id: users.id });
  if (!user) throw authErrors.wrong_recovery_code({ recoveryCode: 'wrong_recovery_code' });
  await cancelLinks(ctx, user.id);
  await endAllSessions(ctx, user.id);
  return { ...(await startSession(ctx, user.id, origin.device)), recoveryCode };
}

export async function recover(
  ctx: Context,
  { email, recoveryCode, password }: z.output<typeof recoverInput>,
  origin: Origin,
): Promise<TokensWithCode> {
  const passwordHash = await hashNewPassword(password);
  const account = and(eq(users.email, email), eq(users.recoveryHash, recoveryDigest(recoveryCode)));
  return ctx.transaction(() => takeBack(ctx, account, passwordHash, origin));
}

export async function resetPassword(
  ctx: Context,
  { token, password }: { token: string; password: string },
  origin: Origin,
): Promise<TokensWithCode> {
  const passwordHash = await hashNewPassword(password);
  return ctx.transaction(async () => {
    const userId = await redeemLink(ctx, 'reset', token);
    return takeBack(ctx, sql`${users.id} = ${userId}`, passwordHash, origin);
  });
}

/** The operator's way to let someone back in. */
export async function resetLinkFor(ctx: Context, email: string): Promise<string> {
  const address = email.trim().toLowerCase();
  const [user] = await ctx.db.select({ id: users.id }).from(users).where(eq(users.email, address));
  if (!user) throw new OperatorError(`No account has the address ${address}.`);
  return issueLink(ctx, 'reset', user.id);
}
