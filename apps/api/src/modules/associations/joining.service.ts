// How someone becomes a member: at once, by an invitation, or by a request that a manager approves.
import { associationErrors } from '@rare/core/contract/associations';
import { errors } from '@rare/core/contract/errors';
import { joiningErrors } from '@rare/core/contract/joining';
import type { joinDecision, joinInput, JoinRequest } from '@rare/core/contract/joining';
import type { JoinRules, joinRulesInput } from '@rare/core/contract/joining';
import { membershipErrors } from '@rare/core/contract/memberships';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { isAlreadyStored, versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll, withdrawNotifications } from '../notifications/revising.service';
import { lockAssociation, notifyManagers, requireKeeper, requireManager } from './access.service';
import type { AssociationRow } from './access.service';
import { joinRuleVersions, requestBy, waitingIn } from './associations.service';
import { associations, joinRequests } from './associations.tables';
import { redeemInvitation } from './invitations.service';
import { addMembers, membershipOf } from './memberships.service';

const versions = versionsOver('question', 'answer', 'createdAt');

/** Erases requests, with what their managers were told of them. Gives their askers. */
async function eraseRequests(ctx: Context, which: SQL | undefined): Promise<string[]> {
  const erased = await ctx.db.delete(joinRequests).where(which).returning();
  const ids = erased.map(({ id }) => id);
  if (ids.length > 0) await withdrawFromAll(ctx, 'joinRequest', ids);
  return erased.map(({ userId }) => userId);
}

async function ask(
  ctx: Context,
  viewer: Viewer,
  { id: associationId, name, joinQuestion: question, handovers }: AssociationRow,
  given: string | null,
): Promise<void> {
  if (question !== null && given === null) throw errors.invalid_input({ answer: 'required' });
  const words = { question, answer: question === null ? null : given, handovers };
  const stillWaiting = and(requestBy(viewer, associationId), eq(joinRequests.status, 'waiting'));
  const [earlier] = await ctx.db.select().from(joinRequests).where(stillWaiting);
  if (earlier) {
    if (!isAlreadyStored(earlier, words))
      await ctx.db.update(joinRequests).set(words).where(stillWaiting);
    return;
  }
  await forgetRequest(ctx, viewer, associationId);
  const { id } = found(
    await ctx.db
      .insert(joinRequests)
      .values({ ...words, associationId, userId: viewer.id, createdAt: isoNow(ctx) })
      .returning(),
  );
  await notifyManagers(ctx, associationId, {
    event: 'joinRequested',
    targetId: id,
    link: `/associations/${associationId}/join-requests`,
    title: name,
  });
}

export function join(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { answer = null, invitation }: Partial<z.output<typeof joinInput>> = {},
): Promise<void> {
  return ctx.transaction(async () => {
    const association = await lockAssociation(ctx, id);
    const mine = await membershipOf(ctx, viewer, id);
    if (mine?.role === 'removed') throw membershipErrors.removed_from_association();
    if (mine) return;
    const invited = invitation !== undefined && (await redeemInvitation(ctx, id, invitation));
    if (association.approvesJoins && !invited) {
      if (invitation !== undefined) throw joiningErrors.invitation_ended();
      return ask(ctx, viewer, association, answer);
    }
    await forgetRequest(ctx, viewer, id);
    await addMembers(ctx, id, [viewer.id], 'member');
  });
}

/** Takes back the viewer's request, waiting or declined. Call it with the association locked. */
export async function forgetRequest(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const askers = await eraseRequests(ctx, requestBy(viewer, id));
  if (askers.length > 0) await withdrawNotifications(ctx, [id], askers);
}

async function admit(
  ctx: Context,
  { id, name }: AssociationRow,
  which: SQL | undefined,
): Promise<void> {
  const askers = await eraseRequests(ctx, which);
  if (askers.length === 0) return;
  await addMembers(ctx, id, askers, 'member');
  const about = { targetId: id, link: `/associations/${id}`, title: name };
  await notify(ctx, askers, { ...about, event: 'joinApproved' });
}

export function setJoinRules(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...rules }: z.output<typeof joinRulesInput>,
): Promise<JoinRules> {
  return ctx.transaction(async () => {
    const association = await lockAssociation(ctx, id);
    await requireKeeper(ctx, viewer, id);
    if (joinRuleVersions.isChange(association, rules, version)) {
      await ctx.db.update(associations).set(rules).where(eq(associations.id, id));
      if (!rules.approvesJoins) await admit(ctx, association, waitingIn(id));
    }
    return joinRuleVersions.stamp(rules);
  });
}

export async function waitingToJoin(
  ctx: Context,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<JoinRequest>> {
  const { handovers } = await requireManager(ctx, viewer, id);
  const paging = keyset([joinRequests.createdAt, joinRequests.id], query, 'asc');
  const nickname = sql<string>`${nicknameOf(joinRequests.userId)}`;
  const columns = { ...getTableColumns(joinRequests), nickname };
  const rows = await paging.rows(ctx.db.select(columns).from(joinRequests), waitingIn(id));
  const items = rows.map((row) => versions.stamp(asManagersSee(row, handovers)));
  return paging.page(items, (row) => [row.createdAt, row.id]);
}

/** An answer is for the managers whom it was written to. Its version must not give it away either. */
function asManagersSee<Row extends typeof joinRequests.$inferSelect>(
  request: Row,
  handovers: number,
): Row {
  return request.handovers === handovers ? request : { ...request, answer: null };
}

export function decideOnJoin(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { approved, reason, version }: z.output<typeof joinDecision>,
): Promise<void> {
  const it = eq(joinRequests.id, id);
  const read = async () => found(await ctx.db.select().from(joinRequests).where(it));
  return ctx.transaction(async () => {
    const association = await lockAssociation(ctx, (await read()).associationId);
    await requireManager(ctx, viewer, association.id);
    const request = await read();
    if (request.status !== 'waiting') throw associationErrors.request_decided();
    versions.requireCurrent(asManagersSee(request, association.handovers), version);
    await outdate(ctx, { subject: 'associations', id: association.id });
    if (approved) return admit(ctx, association, it);
    await ctx.db.update(joinRequests).set({ status: 'declined', reason }).where(it);
    await withdrawFromAll(ctx, 'joinRequest', [id]);
    await notify(ctx, [request.userId], {
      event: 'joinDeclined',
      targetId: association.id,
      link: `/associations/${association.id}`,
      title: association.name,
    });
  });
}

export function exportJoinRequests(ctx: Context, userId: string): Promise<object[]> {
  const { associationId, question, answer, status, reason, createdAt } = joinRequests;
  const association = associations.name;
  return ctx.db
    .select({ associationId, association, question, answer, status, reason, createdAt })
    .from(joinRequests)
    .innerJoin(associations, eq(associations.id, associationId))
    .where(eq(joinRequests.userId, userId));
}

export async function eraseJoinRequests(ctx: Context, userId: string): Promise<void> {
  await eraseRequests(ctx, eq(joinRequests.userId, userId));
}
