import { authErrors, type Tokens } from '@rare/core/contract/auth';
import type { recoverInput, signInInput, signUpInput } from '@rare/core/contract/auth';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { OperatorError } from '../../config/env';
import { isoNow, type Context } from '../../context';
import { found } from '../../db/results';
import { users } from './accounts.tables';
import { cancelLinks, issueLink, redeemLink } from './links.service';
import { accountOpenedBy, countGuess, hashAt, signInTaken } from './passwords.service';
import { newRecoveryCode, recoveryDigest, requireUncommon } from './secrets';
import { endAllSessions, startSession } from './sessions.service';

/** Where a request came from. */
export interface Origin {
  address: string;
  device: string;
}

type TokensWithCode = Tokens & { recoveryCode: string };

/** With the address and password of an account, as after a lost reply, it signs in to that one. */
export async function signUp(
  ctx: Context,
  { password, ...contact }: z.output<typeof signUpInput>,
  origin: Origin,
): Promise<TokensWithCode> {
  requireUncommon(password);
  await countGuess(ctx, contact.email, origin.address);
  const passwordHash = await hashAt(ctx, contact.email, password);
  const recoveryCode = newRecoveryCode();
  const recoveryHash = recoveryDigest(recoveryCode);
  return ctx.transaction(async () => {
    const created = await ctx.db
      .insert(users)
      .values({ ...contact, passwordHash, recoveryHash, createdAt: isoNow(ctx) })
      .onConflictDoUpdate({ target: [users.email, users.passwordHash], set: { recoveryHash } })
      .returning({ id: users.id });
    return { ...(await startSession(ctx, found(created).id, origin.device)), recoveryCode };
  });
}

export async function signIn(
  ctx: Context,
  { email, password }: z.output<typeof signInInput>,
  origin: Origin,
): Promise<Tokens> {
  await countGuess(ctx, email, origin.address);
  const userId = await accountOpenedBy(ctx, email, password);
  if (!userId) throw authErrors.wrong_credentials();
  return startSession(ctx, userId, origin.device);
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
    .returning({ id: users.id })
    .catch(signInTaken('password'));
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
  requireUncommon(password);
  const passwordHash = await hashAt(ctx, email, password);
  const account = and(eq(users.email, email), eq(users.recoveryHash, recoveryDigest(recoveryCode)));
  return ctx.transaction(() => takeBack(ctx, account, passwordHash, origin));
}

export async function resetPassword(
  ctx: Context,
  { token, password }: { token: string; password: string },
  origin: Origin,
): Promise<TokensWithCode> {
  requireUncommon(password);
  return ctx.transaction(async () => {
    const account = sql`${users.id} = ${await redeemLink(ctx, 'reset', token)}`;
    const { email } = found(await ctx.db.select({ email: users.email }).from(users).where(account));
    return takeBack(ctx, account, await hashAt(ctx, email, password), origin);
  });
}

/** The operator's way to let someone back in. Where accounts share the address, each gets a line. */
export async function resetLinkFor(ctx: Context, email: string): Promise<string> {
  const address = email.trim().toLowerCase();
  const accounts = await ctx.db
    .select()
    .from(users)
    .where(eq(users.email, address))
    .orderBy(users.createdAt);
  if (accounts.length === 0) throw new OperatorError(`No account has the address ${address}.`);
  const lines = [
    `${accounts.length} accounts have this address. Ask for the nickname, and send only its link.`,
  ];
  for (const { id, nickname, createdAt, emailConfirmedAt } of accounts) {
    const link = await issueLink(ctx, 'reset', id);
    if (accounts.length === 1) return link;
    const standing = emailConfirmedAt ? 'confirmed' : 'not confirmed';
    lines.push(
      `${nickname ?? '(no nickname)'}, joined ${createdAt.slice(0, 10)}, ${standing}: ${link}`,
    );
  }
  return lines.join('\n');
}
