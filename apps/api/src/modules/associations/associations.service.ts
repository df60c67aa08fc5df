import { associationErrors } from '@rare/core/contract/associations';
import type { Association, AssociationInput } from '@rare/core/contract/associations';
import type { associationQuery, AssociationSummary } from '@rare/core/contract/associations';
import type { ApiError } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { nameKey } from '@rare/core/rules/text/text';
import { and, eq, getTableColumns, gte, isNotNull, isNull } from 'drizzle-orm';
import { not, notExists, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context, Viewer } from '../../context';
import { replaceId, type Replacement } from '../../db/replace-id';
import { keyset } from '../../db/keyset';
import { found, onViolation } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { defineSearch } from '../../services/search';
import { requireDiseases, searchDiseases, withDiseases } from '../diseases/diseases.service';
import { filedUnder } from '../diseases/family.service';
import { retitleNotifications } from '../notifications/revising.service';
import { emitAssociationChanged, countManagers, hostColumns, managersOf } from './access.service';
import { isCurrent, lockAssociation, requireKeeper, viewerMembership } from './access.service';
import {
  associationRequests,
  associations,
  joinRequests,
  membershipMonths,
  memberships,
} from './associations.tables';
import { countSupported } from './notices.service';

export const PAGE_FIELDS = ['name', 'diseaseIds', 'description', 'contact', 'website'] as const;
const versions = versionsOver(...PAGE_FIELDS);

export const joinRuleVersions = versionsOver('approvesJoins', 'joinQuestion');

export const requestBy = (viewer: Viewer, associationId: string): SQL | undefined =>
  and(eq(joinRequests.userId, viewer.id), eq(joinRequests.associationId, associationId));

export const waitingIn = (associationId: string): SQL | undefined =>
  and(eq(joinRequests.associationId, associationId), eq(joinRequests.status, 'waiting'));

const GROWTH_MONTHS = 6;
const DISEASES_SEARCHED = 5;

/** Cut to a length that fits an index entry and a cursor, whatever marks the name piles up. */
export const associationKey = (name: string): string => [...nameKey(name)].slice(0, 80).join('');

type Named = Pick<AssociationInput, 'name' | 'description'>;

/** The name is also indexed without its spaces, since people remember it either way. */
export const associationSearch = defineSearch(
  'associations',
  associations,
  ({ name, description }: Named) => [name, nameKey(name), description],
);

/** The columns that follow from an association's page. */
export function derivedColumnsOf(page: Named): { nameKey: string; searchText: string } {
  return { nameKey: associationKey(page.name), searchText: associationSearch.textOf(page) };
}

export const nameTakenError = (): ApiError =>
  associationErrors.association_name_taken({ name: 'association_name_taken' });
export const nameTaken = onViolation({ associations_one_name: nameTakenError });

async function matches(ctx: Context, q: string): Promise<SQL> {
  const diseases = await searchDiseases(ctx, { q, limit: DISEASES_SEARCHED });
  const diseaseIds = diseases.items.map(({ id }) => id);
  return associationSearch.matches(
    ctx,
    q,
    await filedUnder(ctx, associations.diseaseIds, diseaseIds),
  );
}

async function inScope(
  ctx: Context,
  viewer: Viewer | null,
  scope: z.output<typeof associationQuery>['scope'],
): Promise<SQL | undefined> {
  if (scope === 'all') return undefined;
  if (scope === 'joined') return isNotNull(memberships.id);
  const related = await filedUnder(ctx, associations.diseaseIds, viewer?.diseaseIds ?? []);
  return and(isNull(memberships.id), scope === 'related' ? related : not(related));
}

async function pageWhere(
  ctx: Context,
  viewer: Viewer | null,
  query: PageQuery,
  condition: SQL | undefined,
): Promise<Page<AssociationSummary>> {
  const { nameKey, diseaseIds, memberCount } = associations;
  const paging = keyset([nameKey], query, 'asc');
  const rows = await paging.rows(
    ctx.db
      .select({ ...hostColumns, nameKey, diseaseIds, memberCount })
      .from(associations)
      .leftJoin(memberships, viewerMembership(viewer)),
    condition,
  );
  return paging.page(await withDiseases(ctx, rows), (row) => [row.nameKey]);
}

export async function listAssociations(
  ctx: Context,
  viewer: Viewer | null,
  query: z.output<typeof associationQuery>,
): Promise<Page<AssociationSummary>> {
  const condition = and(
    await inScope(ctx, viewer, query.scope),
    query.q ? await matches(ctx, query.q) : undefined,
    query.diseaseId ? await filedUnder(ctx, associations.diseaseIds, [query.diseaseId]) : undefined,
  );
  return pageWhere(ctx, viewer, query, condition);
}

export function listWithEditors(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<AssociationSummary>> {
  const managers = ctx.db.select().from(memberships).where(managersOf(associations.id));
  return pageWhere(ctx, viewer, query, notExists(managers));
}

export function utcMonthOf(moment: Date, monthsBack = 0): string {
  const first = Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() - monthsBack);
  return new Date(first).toISOString().slice(0, 7);
}

/** Works back from today's count, so that it reads a few rows however old the association is. */
async function growthOf(
  ctx: Context,
  { id, memberCount, createdAt }: typeof associations.$inferSelect,
): Promise<Association['growth']> {
  const oldest = utcMonthOf(ctx.now(), GROWTH_MONTHS - 1);
  const changes = await ctx.db
    .select()
    .from(membershipMonths)
    .where(and(eq(membershipMonths.associationId, id), gte(membershipMonths.month, oldest)));
  const growth: Association['growth'] = [];
  for (let back = 0, count = memberCount; back < GROWTH_MONTHS; back++) {
    const month = utcMonthOf(ctx.now(), back);
    if (month < createdAt.slice(0, 7)) break;
    const change = changes.find((row) => row.month === month)?.change ?? 0;
    growth.unshift({ month, memberCount: count, change });
    count -= change;
  }
  return growth;
}

type Outside = Pick<Association, 'campaignsSupported' | 'removed' | 'myRequest'>;

/** Where someone stands who is signed in and not a member. */
async function standingOutside(ctx: Context, viewer: Viewer, id: string): Promise<Outside> {
  const theirs = and(eq(memberships.associationId, id), eq(memberships.userId, viewer.id));
  const [myRequest = null] = await ctx.db.select().from(joinRequests).where(requestBy(viewer, id));
  return {
    // A member sees their support on each campaign. Only a former member needs the count.
    campaignsSupported: await countSupported(ctx, viewer, id),
    removed: (await ctx.db.$count(memberships, and(theirs, not(isCurrent)))) > 0,
    myRequest,
  };
}

export async function getAssociation(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<Association> {
  const rows = await ctx.db
    .select({ ...getTableColumns(associations), myRole: hostColumns.myRole })
    .from(associations)
    .leftJoin(memberships, viewerMembership(viewer))
    .where(eq(associations.id, id));
  const row = versions.stamp(found(await withDiseases(ctx, rows)));
  const outside: Outside =
    viewer && !row.myRole
      ? await standingOutside(ctx, viewer, id)
      : { campaignsSupported: 0, removed: false, myRequest: null };
  return {
    ...row,
    ...outside,
    joining: joinRuleVersions.stamp(row),
    waitingCount: row.myRole === 'manager' ? await ctx.db.$count(joinRequests, waitingIn(id)) : 0,
    withEditors: (await countManagers(ctx, id)) === 0,
    growth: await growthOf(ctx, row),
  };
}

export async function editAssociation(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...input }: AssociationInput,
): Promise<Association> {
  await requireKeeper(ctx, viewer, id);
  const diseaseIds = await requireDiseases(ctx, input.diseaseIds);
  await ctx.transaction(async () => {
    const stored = await lockAssociation(ctx, id);
    if (!versions.isChange(stored, { ...input, diseaseIds }, version)) return;
    await ctx.db
      .update(associations)
      .set({ ...input, diseaseIds, ...derivedColumnsOf(input) })
      .where(eq(associations.id, id))
      .catch(nameTaken);
    await retitleNotifications(ctx, 'association', [{ id, title: input.name }]);
    emitAssociationChanged(ctx, id);
  });
  return getAssociation(ctx, viewer, id);
}

export async function moveAssociations(ctx: Context, ids: Replacement): Promise<void> {
  await replaceId(ctx, associations.diseaseIds, ids);
  await replaceId(ctx, associationRequests.diseaseIds, ids);
}
