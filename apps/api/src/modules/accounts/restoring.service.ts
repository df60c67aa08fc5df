import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isErased } from '../../services/erasures';
import { diseasesByIds } from '../diseases/diseases.service';
import { oneTimeLinks, sessions, users } from './accounts.tables';
import { eraseAccount } from './leaving.service';

/** Deletes the accounts that a restore brought back, as their members chose. Gives their number. */
export async function eraseAccountsAgain(ctx: Context): Promise<number> {
  const returned = await ctx.db
    .select({ id: users.id, erasePosts: isErased('account-and-posts', users.id) })
    .from(users)
    .where(isErased('account', users.id));
  for (const { id, erasePosts } of returned) await eraseAccount(ctx, id, { erasePosts });
  return returned.length;
}

/** A backup cannot know which sessions have ended since, or which links have been used. */
export async function signEveryoneOut(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions);
  await ctx.db.delete(oneTimeLinks);
}

/** A disease that was added after the backup is lost. A list with no other is not repeated. */
export async function chooseDiseasesAgain(
  ctx: Context,
  userId: string,
  chosen: string[],
): Promise<void> {
  const known = await diseasesByIds(ctx, chosen);
  const diseaseIds = chosen.filter((one) => known.some((disease) => disease.id === one));
  if (diseaseIds.length === 0) throw new Error('The backup has none of these diseases.');
  await ctx.db.update(users).set({ diseaseIds }).where(eq(users.id, userId));
}
