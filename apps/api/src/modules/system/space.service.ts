// No account can fill the disk, and a disk that fills anyway stops only what would add to it.
import { statfsSync } from 'node:fs';
import { commentRoutes } from '@rare/core/contract/comments';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { syncRoutes } from '@rare/core/contract/records/sync';
import type { Route } from '@rare/core/contract/route';
import { shareRoutes } from '@rare/core/contract/shares';
import { spaceErrors } from '@rare/core/contract/system';
import { sql } from 'drizzle-orm';
import { perContext, type Context, type Viewer } from '../../context';

const MB = 2 ** 20;
/** A tenth of the disk, within these bounds. Signing in and deleting need room for their own log. */
const RESERVE = { least: 128 * MB, most: 512 * MB };
const DISK_CHECK_MS = 100;

/** What counts towards `ACCOUNT_QUOTA_MB`. Records have their own, so photos never block a dose. */
const HOLDINGS = [
  { table: 'uploads', owner: 'owner_id', bytes: 'bytes' },
  { table: 'posts', owner: 'author_id', bytes: 'octet_length(body)' },
  { table: 'comments', owner: 'author_id', bytes: 'octet_length(body)' },
  { table: 'shares', owner: 'owner_id', bytes: 'pg_column_size(snapshot)' },
];

const WRITINGS: Route[] = [
  ...[postRoutes.create, postRoutes.edit, commentRoutes.create, commentRoutes.edit],
  shareRoutes.create,
];

/** A push may hold only deletions, so it asks for itself. A report must always get through. */
const EXEMPT: Route[] = [syncRoutes.push, moderationRoutes.report];

const lastLook = perContext(() => ({ at: -Infinity, full: false }));

export function isDiskFull(ctx: Context): boolean {
  const look = lastLook(ctx);
  if (performance.now() - look.at < DISK_CHECK_MS) return look.full;
  const { bavail, blocks, bsize } = statfsSync(ctx.config.DATA_DIR);
  const reserve = Math.min(Math.max((blocks * bsize) / 10, RESERVE.least), RESERVE.most);
  const full = bavail * bsize < reserve;
  if (full && !look.full)
    ctx.log.error('The disk is down to its reserve. Nothing new is saved until there is room.');
  Object.assign(look, { at: performance.now(), full });
  return full;
}

async function bytesHeldBy(ctx: Context, userId: string): Promise<number> {
  const sums = HOLDINGS.map(
    ({ table, owner, bytes }) =>
      sql`(select coalesce(sum(${sql.raw(bytes)}), 0) from ${sql.raw(table)} where ${sql.raw(owner)} = ${userId})`,
  );
  const { rows } = await ctx.db.execute(sql`select (${sql.join(sums, sql` + `)})::float8 as held`);
  return Number(rows[0]?.held);
}

/** Refuses a request that would add to a full disk or a full account, before its body is read. */
export async function requireSpace(
  ctx: Context,
  route: Route,
  viewer: Viewer | null,
): Promise<void> {
  const held = WRITINGS.includes(route) || (route.upload && route.access !== 'editor');
  const adds = held || route.upload || route.maxBodyBytes || route.status === 201;
  if (!adds || EXEMPT.includes(route)) return;
  if (isDiskFull(ctx)) throw spaceErrors.server_full();
  if (held && viewer && (await bytesHeldBy(ctx, viewer.id)) >= ctx.config.ACCOUNT_QUOTA_MB * MB)
    throw spaceErrors.account_full();
}
