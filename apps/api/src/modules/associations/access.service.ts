// Who may do what in an association. Surveys and programmes ask here too.
import { ASSOCIATION_CHANGED, associationErrors } from '@rare/core/contract/associations';
import type { AssociationRole, Host } from '@rare/core/contract/associations';
import type { Announcement } from '@rare/core/contract/notifications';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context, Viewer } from '../../context';
import { found } from '../../db/results';
import type { RoomRule } from '../../services/rooms';
import { notify } from '../notifications/notify.service';
import { associations, memberships } from './associations.tables';

export type AssociationRow = typeof associations.$inferSelect;

export const isCurrent = ne(memberships.role, 'removed');

/** Joins an association's row to the viewer's membership of it. A guest has none. */
export function viewerMembership(viewer: Pick<Viewer, 'id'> | null): SQL | undefined {
  const mine = eq(memberships.userId, viewer?.id ?? NIL);
  return and(eq(memberships.associationId, associations.id), mine, isCurrent);
}

export const hostColumns = {
  id: associations.id,
  name: associations.name,
  myRole: sql<AssociationRole | null>`${memberships.role}`,
};

export interface AssociationWithRole extends Host {
  membershipId: string | null;
  handovers: number;
}

/** An association, and the viewer's place in it. */
export async function findAssociationWithRole(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<AssociationWithRole> {
  return found(
    await ctx.db
      .select({ ...hostColumns, membershipId: memberships.id, handovers: associations.handovers })
      .from(associations)
      .leftJoin(memberships, viewerMembership(viewer))
      .where(eq(associations.id, id)),
  );
}

/** Changes of membership take turns, so the count is exact and a last manager stays. */
export async function lockAssociation(ctx: Context, id: string): Promise<AssociationRow> {
  const query = ctx.db.select().from(associations).where(eq(associations.id, id));
  return found(await query.for('no key update'));
}

export async function requireMember(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<AssociationWithRole> {
  const place = await findAssociationWithRole(ctx, viewer, id);
  if (!place.myRole) throw associationErrors.join_required();
  return place;
}

export async function requireManager(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<AssociationWithRole> {
  const place = await findAssociationWithRole(ctx, viewer, id);
  if (place.myRole !== 'manager') throw associationErrors.managers_only();
  return place;
}

export function managersOf(associationId: string | SQLWrapper): SQL | undefined {
  return and(eq(memberships.associationId, associationId), eq(memberships.role, 'manager'));
}

/** As a condition: the viewer is a member of the association, or one with this role. */
export function belongsTo(viewer: Viewer, associationId: SQLWrapper, role?: AssociationRole): SQL {
  const theirs = and(
    eq(memberships.associationId, associationId),
    eq(memberships.userId, viewer.id),
    role ? eq(memberships.role, role) : isCurrent,
  );
  return sql`exists (select from ${memberships} where ${theirs})`;
}

/** `actorId` is the member who caused it, and so needs no telling. */
export async function notifyManagers(
  ctx: Context,
  associationId: string,
  announcement: Announcement,
  actorId?: string,
): Promise<void> {
  const managers = await ctx.db.select().from(memberships).where(managersOf(associationId));
  const others = managers.map(({ userId }) => userId).filter((userId) => userId !== actorId);
  await notify(ctx, others, announcement);
}

export async function countManagers(ctx: Context, id: string): Promise<number> {
  return ctx.db.$count(memberships, managersOf(id));
}

/**
 * A manager, or an editor while there is none. That is enough for the page and the member list,
 * from which to appoint one. Results and applications stay closed to editors.
 */
export async function requireKeeper(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<AssociationWithRole> {
  const standsIn = viewer.role === 'editor' && (await countManagers(ctx, id)) === 0;
  return standsIn ? findAssociationWithRole(ctx, viewer, id) : requireManager(ctx, viewer, id);
}

/** For another module's select list. */
export function associationNameOf(id: SQLWrapper): SQL<string> {
  return sql`(select host.name from ${associations} host where host.id = ${sql`${id}`})`;
}

export function memberCountOf(id: SQLWrapper): SQL<number> {
  return sql`(select host.member_count from ${associations} host where host.id = ${id})`;
}

export function handoversOf(id: SQLWrapper): SQL<number> {
  return sql`(select host.handovers from ${associations} host where host.id = ${sql`${id}`})`;
}

export const roomOf = (associationId: string): string => `association:${associationId}`;

export const associationRoom: RoomRule = (listener, id) =>
  sql`exists (select from ${memberships} where ${memberships.associationId} = ${id}
    and ${memberships.userId} = ${listener.id} and ${isCurrent})`;

/** Tells members who have the page open to load it again. */
export function emitAssociationChanged(ctx: Context, associationId: string): void {
  ctx.realtime.emit([roomOf(associationId)], ASSOCIATION_CHANGED, { associationId });
}
