import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { programmeErrors } from '@rare/core/contract/programmes';
import type { newProgramme, Programme, programmeInput } from '@rare/core/contract/programmes';
import type { ProgrammeSummary } from '@rare/core/contract/programmes';
import { and, eq, ne, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found, onViolation } from '../../db/results';
import { requireRetry, versionsOver } from '../../db/versions';
import { requireNeverDeleted } from '../../services/journal';
import {
  emitAssociationChanged,
  findAssociationWithRole,
  requireManager,
} from '../associations/access.service';
import { defineMemberBroadcast } from '../associations/broadcast.service';
import { retitleNotifications, withdrawFromAll } from '../notifications/revising.service';
import { listApplications } from './reading.service';
import { applications, programmes } from './programmes.tables';

export type ProgrammeRow = typeof programmes.$inferSelect;

const versions = versionsOver(
  'title',
  'eligibility',
  'benefit',
  'prompt',
  'documents',
  'deadline',
  'places',
);

export const programmeBroadcast = defineMemberBroadcast('notify-of-programme', programmes);

/** Whatever changes a programme's applications locks it first, and so they take turns. */
export async function programmeRow(ctx: Context, id: string, lock = false): Promise<ProgrammeRow> {
  const query = ctx.db.select().from(programmes).where(eq(programmes.id, id));
  return found(await (lock ? query.for('no key update') : query));
}

export function applicationBy(
  viewer: Viewer | null,
  programmeId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(applications.programmeId, programmeId), eq(applications.userId, viewer?.id ?? NIL));
}

export const isOpen = (ctx: Context, { deadline }: { deadline: string }): boolean =>
  isoNow(ctx) < deadline;

export async function listProgrammes(
  ctx: Context,
  viewer: Viewer | null,
  associationId: string,
  query: PageQuery,
): Promise<Page<ProgrammeSummary>> {
  await findAssociationWithRole(ctx, viewer, associationId);
  const { id, title, deadline, places, acceptedCount } = programmes;
  const paging = keyset([deadline, id], query);
  const rows = await paging.rows(
    ctx.db
      .select({ id, title, deadline, places, acceptedCount, myStatus: applications.status })
      .from(programmes)
      .leftJoin(applications, applicationBy(viewer, id)),
    eq(programmes.associationId, associationId),
  );
  const items = rows.map((row) => ({ ...row, open: isOpen(ctx, row) }));
  return paging.page(items, (row) => [row.deadline, row.id]);
}

export async function getProgramme(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<Programme> {
  const row = await programmeRow(ctx, id);
  const association = await findAssociationWithRole(ctx, viewer, row.associationId);
  const [mine] = viewer ? await listApplications(ctx, applicationBy(viewer, id)) : [];
  const managing = association.myRole === 'manager';
  const closed = and(
    eq(applications.programmeId, id),
    ne(applications.handovers, association.handovers),
  );
  return {
    ...versions.stamp(row),
    association,
    open: isOpen(ctx, row),
    myApplication: mine ?? null,
    myStatus: mine?.status ?? null,
    applicationCount: managing ? row.applicationCount : null,
    closedCount:
      managing && association.handovers > 0 ? await ctx.db.$count(applications, closed) : 0,
  };
}

export function publishProgramme(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  { id = randomUUID(), ...input }: z.output<typeof newProgramme>,
): Promise<Programme> {
  return ctx.transaction(async () => {
    const sender = await requireManager(ctx, viewer, associationId);
    if (!isOpen(ctx, input)) throw errors.invalid_input({ deadline: 'in_past' });
    const [created] = await ctx.db
      .insert(programmes)
      .values({ ...input, id, associationId })
      .onConflictDoNothing()
      .returning({ id: programmes.id });
    if (!created) {
      requireRetry(await programmeRow(ctx, id), { ...input, associationId });
      return getProgramme(ctx, viewer, id);
    }
    await requireNeverDeleted(ctx, programmes, id);
    const about = { targetId: id, link: `/programmes/${id}`, title: input.title };
    await programmeBroadcast.notify(ctx, sender, { ...about, event: 'programmeOpened' });
    return getProgramme(ctx, viewer, id);
  });
}

export function editProgramme(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...input }: z.output<typeof programmeInput>,
): Promise<Programme> {
  return ctx.transaction(async () => {
    const stored = await programmeRow(ctx, id, true);
    const { associationId } = stored;
    await requireManager(ctx, viewer, associationId);
    if (!versions.isChange(stored, input, version)) return getProgramme(ctx, viewer, id);
    const tooFew = onViolation({
      programmes_within_places: () => errors.invalid_input({ places: 'fewer_than_accepted' }),
    });
    await ctx.db.update(programmes).set(input).where(eq(programmes.id, id)).catch(tooFew);
    const itsApplications = await ctx.db
      .select({ id: applications.id })
      .from(applications)
      .where(eq(applications.programmeId, id));
    await retitleNotifications(ctx, 'programme', [{ id, title: input.title }]);
    await retitleNotifications(
      ctx,
      'application',
      itsApplications.map(({ id }) => ({ id, title: input.title })),
    );
    emitAssociationChanged(ctx, associationId);
    return getProgramme(ctx, viewer, id);
  });
}

export function removeProgramme(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { associationId, applicationCount } = await programmeRow(ctx, id, true);
    await requireManager(ctx, viewer, associationId);
    if (applicationCount > 0) throw programmeErrors.programme_has_applications();
    await ctx.db.delete(programmes).where(eq(programmes.id, id));
    await withdrawFromAll(ctx, 'programme', [id]);
    emitAssociationChanged(ctx, associationId);
  });
}
