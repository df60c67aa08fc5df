// Refusing an address because it is taken would tell anyone that its owner has a rare disease. So
// an address reserves nothing, and the password picks the account. The accounts at one address
// share a salt: one hash then finds the right one, and takes as long for none as for many.
import { createHmac } from 'node:crypto';
import { authErrors } from '@rare/core/contract/auth';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { onViolation } from '../../db/results';
import { consume } from '../../services/rate-limit';
import { users } from './accounts.tables';
import { hashPassword } from './secrets';

const SALT_BYTES = 16;

/** Counted by e-mail and address together, so that a guesser elsewhere cannot shut the owner out. */
export const GUESSES = { requests: 10, seconds: 600 };

/** Whatever could show that a password fits an e-mail address is a guess, and not only a sign-in. */
export function countGuess(ctx: Context, email: string, network: string): Promise<void> {
  return consume(ctx, 'guesses', GUESSES, `${email} ${network}`);
}

/** Only someone who has typed that other account's password gets this refusal. */
export const signInTaken = (field: 'email' | 'password'): ((error: unknown) => never) =>
  onViolation({ users_one_sign_in: () => authErrors.email_taken({ [field]: 'email_taken' }) });

/** There is one, unless a restore has brought together accounts that never met. */
async function saltsAt(ctx: Context, email: string): Promise<Buffer[]> {
  const salt = sql<string>`split_part(${users.passwordHash}, '$', 5)`;
  const rows = await ctx.db.selectDistinct({ salt }).from(users).where(eq(users.email, email));
  const inUse = rows.filter((row) => row.salt).map((row) => Buffer.from(row.salt, 'base64'));
  if (inUse.length > 0) return inUse;
  // Not random, so that two sign-ups at the same moment agree.
  const derived = createHmac('sha256', ctx.tokenKey).update(`salt ${email}`).digest();
  return [derived.subarray(0, SALT_BYTES)];
}

/** The hash that an account at this address stores for this password. */
export async function hashAt(ctx: Context, email: string, password: string): Promise<string> {
  const [salt] = await saltsAt(ctx, email);
  return hashPassword(password, salt);
}

export async function accountOpenedBy(
  ctx: Context,
  email: string,
  password: string,
): Promise<string | undefined> {
  const salts = await saltsAt(ctx, email);
  const hashes = await Promise.all(salts.map((salt) => hashPassword(password, salt)));
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), inArray(users.passwordHash, hashes)));
  return user?.id;
}
