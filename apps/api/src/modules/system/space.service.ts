// No account or association can fill the disk. One that fills anyway stops only what would add to it.
import { statfsSync } from 'node:fs';
import { commentRoutes } from '@rare/core/contract/comments';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { noticeCommentRoutes, noticeRoutes } from '@rare/core/contract/notices';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postRoutes } from '@rare/core/contract/posts';
import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { syncRoutes } from '@rare/core/contract/records/sync';
import type { Route } from '@rare/core/contract/route';
import { shareRoutes } from '@rare/core/contract/shares';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { spaceErrors } from '@rare/core/contract/system';
import { sql, type SQL } from 'drizzle-orm';
import { perContext, type Context, type Viewer } from '../../context';

const MB = 2 ** 20;
/** A tenth of the disk, within these bounds. Signing in and deleting need room for their own log. */
const RESERVE = { least: 128 * MB, most: 512 * MB };
const DISK_CHECK_MS = 100;

interface Holding {
  table: string;
  owner: string;
  bytes: string;
  /** The routes that add to it. */
  routes: Route[];
}

/** What counts towards `ACCOUNT_QUOTA_MB`. Records have their own, so photos never block a dose. */
const OF_ACCOUNT: Holding[] = [
  { table: 'uploads', owner: 'owner_id', bytes: 'bytes', routes: [] },
  {
    table: 'posts',
    owner: 'author_id',
    bytes: 'octet_length(body)',
    routes: [postRoutes.create, postRoutes.edit],
  },
  {
    table: 'comments',
    owner: 'author_id',
    bytes: 'octet_length(body)',
    routes: [commentRoutes.create, noticeCommentRoutes.create, commentRoutes.edit],
  },
  {
    table: 'shares',
    owner: 'owner_id',
    bytes: 'pg_column_size(snapshot)',
    routes: [shareRoutes.create],
  },
  {
    table: 'survey_responses',
    owner: 'user_id',
    bytes: 'pg_column_size(answers)',
    routes: [surveyRoutes.respond],
  },
  {
    table: 'applications',
    owner: 'user_id',
    bytes: 'octet_length(form_text)',
    routes: [applicationRoutes.apply],
  },
];

/** What managers write is their association's, which may hold as much as an account. */
const OF_ASSOCIATION: Holding[] = [
  {
    table: 'notices',
    owner: 'association_id',
    bytes: 'octet_length(body)',
    routes: [noticeRoutes.publish, noticeRoutes.edit],
  },
  {
    table: 'surveys',
    owner: 'association_id',
    bytes: 'octet_length(purpose) + pg_column_size(questions)',
    routes: [surveyRoutes.create, surveyRoutes.edit],
  },
  {
    table: 'programmes',
    owner: 'association_id',
    bytes: 'octet_length(eligibility) + octet_length(benefit) + pg_column_size(documents)',
    routes: [programmeRoutes.publish, programmeRoutes.edit],
  },
];

/** A push may hold only deletions, so it asks for itself. A report must always get through. */
const EXEMPT: Route[] = [syncRoutes.push, moderationRoutes.report];

/** Each new device pushes out an old one, whose removal the restore journal keeps. */
const ALSO_ADDING: Route[] = [notificationRoutes.registerDevice];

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

async function isFull(ctx: Context, holdings: Holding[], ownerId: SQL): Promise<boolean> {
  const sums = holdings.map(
    ({ table, owner, bytes }) =>
      sql`(select coalesce(sum(${sql.raw(bytes)}), 0) from ${sql.raw(table)} where ${sql.raw(owner)} = ${ownerId})`,
  );
  const { rows } = await ctx.db.execute(sql`select (${sql.join(sums, sql` + `)})::float8 as held`);
  return Number(rows[0]?.held) >= ctx.config.ACCOUNT_QUOTA_MB * MB;
}

/** A new thing's path names its association, and an edit's names the thing. Null for a non-manager. */
function managedAssociation(route: Route, { table }: Holding, viewer: Viewer, id: string): SQL {
  const named =
    route.method === 'POST'
      ? sql`${id}`
      : sql`(select association_id from ${sql.raw(table)} where id = ${id})`;
  return sql`(select association_id from memberships
    where association_id = ${named} and user_id = ${viewer.id} and role = 'manager')`;
}

/** Refuses a request that would add to a full disk, account or association, before its body is read. */
export async function requireSpace(
  ctx: Context,
  route: Route,
  viewer: Viewer | null,
  params: unknown,
): Promise<void> {
  const isAddedTo = ({ routes }: Holding): boolean => routes.includes(route);
  const personal = OF_ACCOUNT.some(isAddedTo) || (route.upload && route.access !== 'editor');
  const shared = OF_ASSOCIATION.find(isAddedTo);
  const adds = personal || route.upload || route.maxBodyBytes || route.status === 201;
  const needsRoom = (adds && !EXEMPT.includes(route)) || ALSO_ADDING.includes(route);
  if (needsRoom && isDiskFull(ctx)) throw spaceErrors.server_full();
  if (!viewer) return;
  if (personal && (await isFull(ctx, OF_ACCOUNT, sql`${viewer.id}`)))
    throw spaceErrors.account_full();
  if (!shared) return;
  const association = managedAssociation(route, shared, viewer, (params as { id: string }).id);
  if (await isFull(ctx, OF_ASSOCIATION, association)) throw spaceErrors.association_full();
}
