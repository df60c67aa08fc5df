import type { Profile } from '@rare/core/contract/account';
import { authErrors } from '@rare/core/contract/auth';
import type { Page, PageQuery } from '@rare/core/contract/page';
import type {
  Consent,
  Device,
  emailChange,
  passwordChange,
  profileChange,
} from '@rare/core/contract/settings';
import { nameKey } from '@rare/core/rules/text/text';
import { and, eq, ne } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireDiseases } from '../diseases/diseases.service';
import { profileVersions, nicknameTaken, profileOf } from './accounts.service';
import { consents, sessions, users } from './accounts.tables';
import { cancelLinks } from './links.service';
import { countGuess, hashAt, signInTaken } from './passwords.service';
import { newRecoveryCode, passwordMatches, recoveryDigest, requireUncommon } from './secrets';
import { endAllSessions } from './sessions.service';

const own = (viewer: Viewer) => eq(users.id, viewer.id);

/** A borrowed phone that is signed in is not enough to take or delete the account. */
export async function requirePassword(
  ctx: Context,
  viewer: Viewer,
  password: string,
): Promise<void> {
  const { passwordHash } = found(await ctx.db.select().from(users).where(own(viewer)));
  if (await passwordMatches(passwordHash, password)) return;
  throw authErrors.wrong_password({ currentPassword: 'wrong_password' });
}

export async function changeProfile(
  ctx: Context,
  viewer: Viewer,
  { version, ...change }: z.output<typeof profileChange>,
): Promise<Profile> {
  const values = {
    ...change,
    diseaseIds: change.diseaseIds && (await requireDiseases(ctx, change.diseaseIds)),
    nicknameKey: change.nickname && nameKey(change.nickname),
  };
  await ctx.transaction(async () => {
    const stored = found(await ctx.db.select().from(users).where(own(viewer)).for('no key update'));
    if (!profileVersions.isChange(stored, values, version)) return;
    await ctx.db.update(users).set(values).where(own(viewer)).catch(nicknameTaken);
  });
  return profileOf(ctx, viewer.id);
}

export async function changeEmail(
  ctx: Context,
  viewer: Viewer,
  { email, currentPassword }: z.output<typeof emailChange>,
  network: string,
): Promise<Profile> {
  await requirePassword(ctx, viewer, currentPassword);
  await countGuess(ctx, email, network);
  const passwordHash = await hashAt(ctx, email, currentPassword);
  await ctx.transaction(async () => {
    await ctx.db
      .update(users)
      .set({ email, passwordHash, emailConfirmedAt: null })
      .where(and(own(viewer), ne(users.email, email)))
      .catch(signInTaken('email'));
    await cancelLinks(ctx, viewer.id);
  });
  return profileOf(ctx, viewer.id);
}

export async function changePassword(
  ctx: Context,
  viewer: Viewer,
  { currentPassword, password }: z.output<typeof passwordChange>,
  network: string,
): Promise<void> {
  await requirePassword(ctx, viewer, currentPassword);
  requireUncommon(password);
  const { email } = found(await ctx.db.select().from(users).where(own(viewer)));
  await countGuess(ctx, email, network);
  const passwordHash = await hashAt(ctx, email, password);
  await ctx.transaction(async () => {
    await ctx.db
      .update(users)
      .set({ passwordHash })
      .where(own(viewer))
      .catch(signInTaken('password'));
    await cancelLinks(ctx, viewer.id);
    await endAllSessions(ctx, viewer.id, viewer.sessionId);
  });
}

export async function renewRecoveryCode(
  ctx: Context,
  viewer: Viewer,
  currentPassword: string,
): Promise<{ recoveryCode: string }> {
  await requirePassword(ctx, viewer, currentPassword);
  const recoveryCode = newRecoveryCode();
  await ctx.db
    .update(users)
    .set({ recoveryHash: recoveryDigest(recoveryCode) })
    .where(own(viewer));
  return { recoveryCode };
}

export async function listDevices(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Device>> {
  const paging = keyset([sessions.createdAt, sessions.id], query);
  const { id, device, name, createdAt, refreshedAt } = sessions;
  const rows = await paging.rows(
    ctx.db
      .select({
        id,
        device,
        name,
        createdAt,
        refreshedAt,
        current: eq(id, viewer.sessionId).mapWith(Boolean),
      })
      .from(sessions),
    eq(sessions.userId, viewer.id),
  );
  return paging.page(rows, (row) => [row.createdAt, row.id]);
}

export async function listConsents(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Consent>> {
  const paging = keyset([consents.version], query);
  const rows = await paging.rows(
    ctx.db.select({ version: consents.version, givenAt: consents.givenAt }).from(consents),
    eq(consents.userId, viewer.id),
  );
  return paging.page(rows, (row) => [row.version]);
}
