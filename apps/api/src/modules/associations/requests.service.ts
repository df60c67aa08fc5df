import { randomUUID } from 'node:crypto';
import { associationErrors } from '@rare/core/contract/associations';
import type {
  AssociationRequest,
  declineInput,
  requestInput,
} from '@rare/core/contract/associations';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireRetry, versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { editorIds } from '../accounts/editors.service';
import { requireDiseases, withDiseases } from '../diseases/diseases.service';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll, withdrawNotifications } from '../notifications/revising.service';
import {
  PAGE_FIELDS,
  associationKey,
  derivedColumnsOf,
  nameTaken,
  nameTakenError,
} from './associations.service';
import { associationRequests as requests, associations } from './associations.tables';
import { addMembers } from './memberships.service';

const versions = versionsOver(...PAGE_FIELDS, 'note', 'status');

async function pageWhere(
  ctx: Context,
  query: PageQuery,
  condition: SQL | undefined,
): Promise<Page<AssociationRequest>> {
  const paging = keyset([requests.createdAt, requests.id], query, 'asc');
  const rows = await paging.rows(
    ctx.db
      .select({ ...getTableColumns(requests), nickname: nicknameOf(requests.userId) })
      .from(requests),
    condition,
  );
  return paging.page(await withDiseases(ctx, rows.map(versions.stamp)), (row) => [
    row.createdAt,
    row.id,
  ]);
}

const unsettledOf = (viewer: Viewer): SQL | undefined =>
  and(eq(requests.userId, viewer.id), ne(requests.status, 'approved'));

export function myRequests(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<AssociationRequest>> {
  return pageWhere(ctx, query, unsettledOf(viewer));
}

export function waitingRequests(ctx: Context, query: PageQuery): Promise<Page<AssociationRequest>> {
  return pageWhere(ctx, query, eq(requests.status, 'pending'));
}

/** A request that is corrected or asked again replaces what the editors were told of it. */
async function notifyEditors(
  ctx: Context,
  asker: Viewer,
  id: string,
  title: string,
): Promise<void> {
  await withdrawFromAll(ctx, 'associationRequest', [id]);
  const editors = (await editorIds(ctx)).filter((editorId) => editorId !== asker.id);
  const link = '/console/associations';
  await notify(ctx, editors, { event: 'associationRequested', targetId: id, link, title });
}

export async function askToRegister(
  ctx: Context,
  viewer: Viewer,
  { id = randomUUID(), version, ...input }: z.output<typeof requestInput>,
): Promise<AssociationRequest> {
  const diseaseIds = await requireDiseases(ctx, input.diseaseIds);
  const taken = await ctx.db.$count(
    associations,
    eq(associations.nameKey, associationKey(input.name)),
  );
  if (taken > 0) throw nameTakenError();
  // The id becomes the association's, and outlives the request of a founder who has since left.
  if ((await ctx.db.$count(associations, eq(associations.id, id))) > 0) {
    throw associationErrors.request_decided();
  }
  const mine = and(eq(requests.id, id), eq(requests.userId, viewer.id));
  const content = { ...input, diseaseIds };
  const asked = { ...content, createdAt: isoNow(ctx) };
  await ctx.transaction(async () => {
    const [added] = await ctx.db
      .insert(requests)
      .values({ ...asked, id, userId: viewer.id })
      .onConflictDoNothing()
      .returning({ id: requests.id });
    if (added) return notifyEditors(ctx, viewer, id, input.name);
    const stored = found(await ctx.db.select().from(requests).where(mine).for('update'));
    if (stored.status === 'approved') throw associationErrors.request_decided();
    const asNew = version === 0 || (version === undefined && stored.status === 'pending');
    if (asNew) return requireRetry(stored, content);
    const waiting = { status: 'pending', reason: null } as const;
    if (!versions.isChange(stored, { ...content, ...waiting }, version)) return;
    await ctx.db
      .update(requests)
      .set({ ...asked, ...waiting })
      .where(mine);
    await notifyEditors(ctx, viewer, id, input.name);
  });
  return found((await pageWhere(ctx, { limit: 1 }, mine)).items);
}

export async function withdrawRequest(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const mine = and(eq(requests.id, id), unsettledOf(viewer));
  found(await ctx.db.delete(requests).where(mine).returning());
  await withdrawNotifications(ctx, [id], [viewer.id]);
  await withdrawFromAll(ctx, 'associationRequest', [id]);
}

async function settle(
  ctx: Context,
  id: string,
  { version, ...decision }: { status: 'approved' | 'declined'; reason?: string; version?: number },
): Promise<typeof requests.$inferSelect> {
  const request = found(
    await ctx.db.select().from(requests).where(eq(requests.id, id)).for('update'),
  );
  if (request.status !== 'pending') throw associationErrors.request_decided();
  versions.requireCurrent(request, version);
  await ctx.db.update(requests).set(decision).where(eq(requests.id, id));
  await withdrawFromAll(ctx, 'associationRequest', [id]);
  return request;
}

export function approveRequest(ctx: Context, id: string, version?: number): Promise<void> {
  return ctx.transaction(async () => {
    const { userId, note, status, reason, ...page } = await settle(ctx, id, {
      status: 'approved',
      version,
    });
    await ctx.db
      .insert(associations)
      .values({ ...page, ...derivedColumnsOf(page), createdAt: isoNow(ctx) })
      .catch(nameTaken);
    await addMembers(ctx, id, [userId], 'manager');
    const about = { targetId: id, link: `/associations/${id}`, title: page.name };
    await notify(ctx, [userId], { ...about, event: 'associationApproved' });
  });
}

export function declineRequest(
  ctx: Context,
  id: string,
  body: z.output<typeof declineInput>,
): Promise<void> {
  return ctx.transaction(async () => {
    const { userId, name } = await settle(ctx, id, { status: 'declined', ...body });
    const about = { targetId: id, link: '/associations', title: name };
    await notify(ctx, [userId], { ...about, event: 'associationDeclined' });
  });
}

export function exportRequests(ctx: Context, userId: string): Promise<object[]> {
  return ctx.db.select().from(requests).where(eq(requests.userId, userId));
}

export async function eraseRequests(ctx: Context, userId: string): Promise<void> {
  const erased = await ctx.db.delete(requests).where(eq(requests.userId, userId)).returning();
  const ids = erased.map(({ id }) => id);
  await withdrawFromAll(ctx, 'associationRequest', ids);
}
