import { accountErrors, CONSENT_VERSION } from '@rare/core/contract/account';
import type { onboardingInput, Profile } from '@rare/core/contract/account';
import { nameKey } from '@rare/core/rules/text/text';
import {
  and,
  arrayOverlaps,
  asc,
  eq,
  gt,
  inArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context } from '../../context';
import { replaceId, type Replacement } from '../../db/replace-id';
import { found, onViolation } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { diseasesByIds, requireDiseases, withRelatives } from '../diseases/diseases.service';
import { consents, users } from './accounts.tables';

export const profileVersions = versionsOver('nickname', 'diseaseIds', 'phone');

export async function profileOf(ctx: Context, userId: string): Promise<Profile> {
  const { passwordHash, recoveryHash, nicknameKey, ...user } = found(
    await ctx.db.select().from(users).where(eq(users.id, userId)),
  );
  return { ...profileVersions.stamp(user), diseases: await diseasesByIds(ctx, user.diseaseIds) };
}

export const nicknameTaken = onViolation({
  users_one_nickname: () => accountErrors.nickname_taken({ nickname: 'nickname_taken' }),
});

export async function onboard(
  ctx: Context,
  userId: string,
  { nickname, ...choice }: z.output<typeof onboardingInput>,
): Promise<Profile> {
  const diseaseIds = await requireDiseases(ctx, choice.diseaseIds);
  const now = isoNow(ctx);
  await ctx.transaction(async () => {
    const consentAt = sql`coalesce(${users.consentAt}, ${now})`;
    await ctx.db
      .update(users)
      .set({ nickname, nicknameKey: nameKey(nickname), diseaseIds, consentAt })
      .where(eq(users.id, userId))
      .catch(nicknameTaken);
    await ctx.db
      .insert(consents)
      .values({ userId, version: CONSENT_VERSION, givenAt: now })
      .onConflictDoNothing();
  });
  return profileOf(ctx, userId);
}

/** For another module's select list: the nickname behind a user id, null once withdrawn. */
export function nicknameOf(userId: SQLWrapper): SQL<string | null> {
  // Nested, because Drizzle drops the table name from a select list's own columns.
  return sql`(select named.nickname from ${users} named where named.id = ${sql`${userId}`})`;
}

/** Every disease that some member has chosen. */
export async function chosenDiseaseIds(ctx: Context): Promise<string[]> {
  const rows = await ctx.db
    .selectDistinct({ id: sql<string>`unnest(${users.diseaseIds})` })
    .from(users);
  return rows.map(({ id }) => id);
}

/** A page of the ids of members who chose one of exactly these diseases. */
export async function membersWhoChose(
  ctx: Context,
  diseaseIds: string[],
  afterId: string,
  limit: number,
): Promise<string[]> {
  if (diseaseIds.length === 0) return [];
  const rows = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(arrayOverlaps(users.diseaseIds, diseaseIds), gt(users.id, afterId)))
    .orderBy(asc(users.id))
    .limit(limit);
  return rows.map(({ id }) => id);
}

/** Those of these members who chose one of exactly these diseases. */
export async function whoChoseAmong(
  ctx: Context,
  userIds: string[],
  diseaseIds: string[],
): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), arrayOverlaps(users.diseaseIds, diseaseIds)));
  return rows.map(({ id }) => id);
}

/** `membersWhoChose`, for these diseases and their relatives. */
export async function membersWithDiseases(
  ctx: Context,
  diseaseIds: string[],
  afterId: string,
  limit: number,
): Promise<string[]> {
  return membersWhoChose(ctx, await withRelatives(ctx, diseaseIds), afterId, limit);
}

export async function moveMembers(ctx: Context, ids: Replacement): Promise<void> {
  await replaceId(ctx, users.diseaseIds, ids);
}
