import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import type { NewShare, OwnShare, ShareView } from '@rare/core/contract/shares';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { isErased, recordErasure } from '../../services/erasures';
import { shares } from './shares.tables';

const { id, fromDate, toDate, includes, snapshot, revokedAt, createdAt } = shares;
const VIEW = { id, fromDate, toDate, includes, snapshot, revokedAt };
const OWN = { ...VIEW, createdAt };

const owned = (ownerId: string, shareId: string) =>
  and(eq(shares.ownerId, ownerId), eq(shares.id, shareId));

export async function getOwnShare(
  ctx: Context,
  ownerId: string,
  shareId: string,
): Promise<OwnShare> {
  return found(await ctx.db.select(OWN).from(shares).where(owned(ownerId, shareId)));
}

export async function createShare(
  ctx: Context,
  ownerId: string,
  share: NewShare,
): Promise<OwnShare> {
  // It is already tomorrow east of UTC.
  if (share.toDate > isoNow(ctx, DAY_MS)) throw errors.invalid_input({ toDate: 'in_future' });
  const row = { ...share, id: share.id ?? randomUUID(), ownerId, createdAt: isoNow(ctx) };
  const [made] = await ctx.db.insert(shares).values(row).onConflictDoNothing().returning(OWN);
  if (made) return made;
  const stored = await getOwnShare(ctx, ownerId, row.id);
  // A revoked share has nothing left to compare, and stays revoked.
  if (stored.revokedAt === null) requireRetry(stored, share);
  return stored;
}

export async function listOwnShares(
  ctx: Context,
  ownerId: string,
  query: PageQuery,
): Promise<Page<OwnShare>> {
  const paging = keyset([createdAt, id], query);
  const rows = await paging.rows(ctx.db.select(OWN).from(shares), eq(shares.ownerId, ownerId));
  return paging.page(rows, (row) => [row.createdAt, row.id]);
}

export async function revokeShare(
  ctx: Context,
  ownerId: string,
  shareId: string,
): Promise<OwnShare> {
  return ctx.transaction(async () => {
    const rows = await ctx.db
      .update(shares)
      .set({ snapshot: null, revokedAt: sql`coalesce(${revokedAt}, ${isoNow(ctx)})` })
      .where(owned(ownerId, shareId))
      .returning(OWN);
    const share = found(rows);
    await recordErasure(ctx, 'share', shareId);
    return share;
  });
}

/** Revokes the shares that a restore brought back. Gives their number. */
export async function revokeSharesAgain(ctx: Context): Promise<number> {
  const returned = await ctx.db
    .select({ id, ownerId: shares.ownerId })
    .from(shares)
    .where(and(isNull(revokedAt), isErased('share', id)));
  for (const share of returned) await revokeShare(ctx, share.ownerId, share.id);
  return returned.length;
}

/** Refuses, as the field `shareId`, a share that is someone else's, revoked or unknown. */
export async function requireOwnShare(
  ctx: Context,
  ownerId: string,
  shareId: string,
): Promise<void> {
  const usable = await ctx.db.$count(shares, and(owned(ownerId, shareId), isNull(revokedAt)));
  if (usable === 0) throw errors.invalid_input({ shareId: 'share_unavailable' });
}

/** It checks no access: pass only the shares of posts that the viewer may see. */
export async function shareViewsByIds(
  ctx: Context,
  shareIds: (string | null)[],
): Promise<Map<string, ShareView>> {
  const wanted = shareIds.filter((shareId) => shareId !== null);
  if (wanted.length === 0) return new Map();
  const views = await ctx.db.select(VIEW).from(shares).where(inArray(id, wanted));
  return new Map(views.map((view) => [view.id, view]));
}

/** Those of the ids whose share was revoked, or went with its account. */
export async function withdrawnAmong(ctx: Context, shareIds: string[]): Promise<string[]> {
  const standing = and(inArray(id, shareIds), isNull(revokedAt));
  const rows = await ctx.db.select({ id }).from(shares).where(standing);
  const kept = new Set(rows.map((row) => row.id));
  return shareIds.filter((shareId) => !kept.has(shareId));
}

export async function allSharesOf(ctx: Context, ownerId: string): Promise<OwnShare[]> {
  return ctx.db.select(OWN).from(shares).where(eq(shares.ownerId, ownerId)).orderBy(createdAt);
}
