import { errors } from '@rare/core/contract/errors';
import {
  MEMBERSHIP_CHANGED,
  membershipErrors,
  membershipRoutes,
} from '@rare/core/contract/memberships';
import type { memberQuery, Membership, Standing } from '@rare/core/contract/memberships';
import type { Page } from '@rare/core/contract/page';
import { changesOf } from '@rare/core/contract/subjects';
import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { nicknameOf } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { notify } from '../notifications/notify.service';
import { withdrawNotifications } from '../notifications/revising.service';
import { countManagers, isCurrent, lockAssociation, requireKeeper, roomOf } from './access.service';
import { utcMonthOf } from './associations.service';
import { associations, membershipMonths, memberships, notices } from './associations.tables';

type Row = typeof memberships.$inferSelect;
type MemberParams = { id: string; memberId: string };

function membershipsWhere(ctx: Context, associationId: string, which: SQL): Promise<Row[]> {
  const within = eq(memberships.associationId, associationId);
  return ctx.db.select().from(memberships).where(and(within, which));
}

/** The viewer's row, which may be a removal. */
export async function membershipOf(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Row | undefined> {
  return (await membershipsWhere(ctx, id, eq(memberships.userId, viewer.id)))[0];
}

async function countMembers(ctx: Context, associationId: string, change: number): Promise<void> {
  await ctx.db
    .update(associations)
    .set({ memberCount: sql`${associations.memberCount} + ${change}` })
    .where(eq(associations.id, associationId));
  await ctx.db
    .insert(membershipMonths)
    .values({ associationId, month: utcMonthOf(ctx.now()), change })
    .onConflictDoUpdate({
      target: [membershipMonths.associationId, membershipMonths.month],
      set: { change: sql`${membershipMonths.change} + ${change}` },
    });
}

/** On a member's own devices, a change that a manager made is like their own joining or leaving. */
async function tellDevices(
  ctx: Context,
  { userId, associationId }: Pick<Row, 'userId' | 'associationId'>,
  like: 'join' | 'leave',
): Promise<void> {
  ctx.realtime.emit([`user:${userId}`], MEMBERSHIP_CHANGED, { associationId });
  await outdate(
    ctx,
    ...changesOf(membershipRoutes[like], { params: { id: associationId } }, userId),
  );
}

export async function addMembers(
  ctx: Context,
  associationId: string,
  userIds: string[],
  role: 'member' | 'manager',
): Promise<void> {
  await ctx.db.execute(sql`
    insert into ${memberships} (association_id, user_id, role, joined_at)
    select ${associationId}::uuid, unnest(${sql.param(userIds)}::uuid[]), ${role}::text,
      ${isoNow(ctx)}::timestamptz`);
  for (const userId of userIds) await tellDevices(ctx, { userId, associationId }, 'join');
  await countMembers(ctx, associationId, userIds.length);
}

async function endAccess(ctx: Context, { associationId, userId }: Row): Promise<void> {
  await countMembers(ctx, associationId, -1);
  // A notification repeats its notice's title.
  const closed = await ctx.db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.associationId, associationId), eq(notices.membersOnly, true)));
  await withdrawNotifications(ctx, [associationId, ...closed.map(({ id }) => id)], [userId]);
  ctx.realtime.evict(userId, roomOf(associationId));
  await tellDevices(ctx, { userId, associationId }, 'leave');
}

async function requireSuccessor(ctx: Context, { role, associationId }: Row): Promise<void> {
  if (role === 'manager' && (await countManagers(ctx, associationId)) === 1) {
    throw membershipErrors.last_manager();
  }
}

export function leave(ctx: Context, viewer: Viewer, id: string, toEditors: boolean): Promise<void> {
  return ctx.transaction(async () => {
    const { memberCount } = await lockAssociation(ctx, id);
    const mine = await membershipOf(ctx, viewer, id);
    if (!mine || mine.role === 'removed') return;
    if (!toEditors || memberCount > 1) await requireSuccessor(ctx, mine);
    await ctx.db.delete(memberships).where(eq(memberships.id, mine.id));
    await endAccess(ctx, mine);
  });
}

export async function listMembers(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  query: z.output<typeof memberQuery>,
): Promise<Page<Membership>> {
  await requireKeeper(ctx, viewer, associationId);
  const { id, role, joinedAt, userId } = memberships;
  const paging = keyset([joinedAt, id], query);
  const named = query.q
    ? sql`strpos(lower(${nicknameOf(userId)}), lower(${query.q})) > 0`
    : undefined;
  const rows = await paging.rows(
    ctx.db.select({ id, role, joinedAt, userId, nickname: nicknameOf(userId) }).from(memberships),
    eq(memberships.associationId, associationId),
    eq(role, query.role),
    named,
  );
  const items = rows.map((row) => ({ ...row, mine: row.userId === viewer.id }));
  return paging.page(items, (row) => [row.joinedAt, row.id]);
}

/** The editors have appointed a manager, whom no applicant has agreed to. */
async function handOver(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .update(associations)
    .set({ handovers: sql`${associations.handovers} + 1` })
    .where(eq(associations.id, id));
  for (const module of ctx.modules) await module.followHandover?.(ctx, id);
}

export function changeRole(
  ctx: Context,
  viewer: Viewer,
  { id, memberId }: MemberParams,
  role: Standing,
): Promise<void> {
  return ctx.transaction(async () => {
    await lockAssociation(ctx, id);
    const { name, myRole } = await requireKeeper(ctx, viewer, id);
    const member = found(await membershipsWhere(ctx, id, eq(memberships.id, memberId)));
    if (member.role === role) return;
    // Only they can make themselves a member again.
    if (member.role === 'removed') throw errors.not_found();
    await requireSuccessor(ctx, member);
    await ctx.db.update(memberships).set({ role }).where(eq(memberships.id, memberId));
    const about = { targetId: id, link: `/associations/${id}`, title: name };
    if (role === 'removed') {
      await endAccess(ctx, member);
      return notify(ctx, [member.userId], { ...about, event: 'memberRemoved' });
    }
    await tellDevices(ctx, member, role === 'manager' ? 'join' : 'leave');
    if (role !== 'manager') return;
    if (myRole !== 'manager') await handOver(ctx, id);
    await notify(ctx, [member.userId], { ...about, event: 'managerAppointed' });
  });
}

export async function allowBack(
  ctx: Context,
  viewer: Viewer,
  { id, memberId }: MemberParams,
): Promise<void> {
  await requireKeeper(ctx, viewer, id);
  const theirs = and(eq(memberships.associationId, id), eq(memberships.id, memberId));
  const removal = and(theirs, eq(memberships.role, 'removed'));
  const [lifted] = await ctx.db.delete(memberships).where(removal).returning();
  if (lifted) await withdrawNotifications(ctx, [id], [lifted.userId]);
}

export function exportMemberships(ctx: Context, userId: string): Promise<object[]> {
  const { associationId, role, joinedAt } = memberships;
  return ctx.db
    .select({ associationId, association: associations.name, role, joinedAt })
    .from(memberships)
    .innerJoin(associations, eq(associations.id, associationId))
    .where(eq(memberships.userId, userId));
}

/** An association that loses its last manager this way passes to the editors. */
export async function eraseMemberships(ctx: Context, userId: string): Promise<void> {
  const mine = await ctx.db
    .select({ id: memberships.id, associationId: memberships.associationId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(asc(memberships.associationId));
  for (const { id, associationId } of mine) {
    await lockAssociation(ctx, associationId);
    const ended = await ctx.db
      .delete(memberships)
      .where(and(eq(memberships.id, id), isCurrent))
      .returning({ id: memberships.id });
    if (ended.length > 0) await countMembers(ctx, associationId, -1);
  }
}
