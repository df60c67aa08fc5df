// An application, as its applicant sees and changes it.
import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { programmeErrors } from '@rare/core/contract/programmes';
import type { Application, applicationInput } from '@rare/core/contract/programmes';
import type { newApplication, SentApplication } from '@rare/core/contract/programmes';
import { asc, eq, getTableColumns, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found, onViolation } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { associationNameOf, requireMember } from '../associations/access.service';
import { withdrawNotifications } from '../notifications/revising.service';
import {
  applicationVersions as versions,
  applicationBy,
  isOpen,
  programmeRow,
  type ProgrammeRow,
} from './programmes.service';
import { applications, programmes } from './programmes.tables';

export type ApplicationRow = typeof applications.$inferSelect;

/** Reads an application under its programme's lock. */
export async function lockApplication(
  ctx: Context,
  id: string,
): Promise<{ application: ApplicationRow; programme: ProgrammeRow }> {
  const read = async (): Promise<ApplicationRow> =>
    found(await ctx.db.select().from(applications).where(eq(applications.id, id)));
  const programme = await programmeRow(ctx, (await read()).programmeId, true);
  return { programme, application: await read() };
}

/** The table's constraint refuses an acceptance past the last place. */
export async function recount(
  ctx: Context,
  programmeId: string,
  { applied = 0, accepted = 0 }: { applied?: number; accepted?: number },
): Promise<void> {
  await ctx.db
    .update(programmes)
    .set({
      applicationCount: sql`${programmes.applicationCount} + ${applied}`,
      acceptedCount: sql`${programmes.acceptedCount} + ${accepted}`,
    })
    .where(eq(programmes.id, programmeId))
    .catch(onViolation({ programmes_within_places: programmeErrors.no_places_left }));
}

export function apply(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  { id = randomUUID(), consent, ...form }: z.output<typeof newApplication>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const programme = await programmeRow(ctx, programmeId, true);
    await requireMember(ctx, viewer, programme.associationId);
    const [mine] = await ctx.db
      .select()
      .from(applications)
      .where(applicationBy(viewer, programmeId));
    if (mine?.id === id) {
      requireRetry(mine, form);
      return versions.stamp(mine);
    }
    if (mine) throw programmeErrors.already_applied();
    if (!isOpen(ctx, programme)) throw programmeErrors.deadline_passed();
    await recount(ctx, programmeId, { applied: 1 });
    const [created] = await ctx.db
      .insert(applications)
      .values({ ...form, id, programmeId, userId: viewer.id, createdAt: isoNow(ctx) })
      .onConflictDoNothing()
      .returning();
    if (!created) throw errors.id_taken();
    return versions.stamp(created);
  });
}

async function requireChangeable(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<ApplicationRow> {
  const { application, programme } = await lockApplication(ctx, id);
  if (application.userId !== viewer.id) throw errors.not_found();
  if (!isOpen(ctx, programme)) throw programmeErrors.deadline_passed();
  return application;
}

export function editApplication(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { consent, version, ...form }: z.output<typeof applicationInput>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const application = await requireChangeable(ctx, viewer, id);
    if (application.status !== 'submitted') throw programmeErrors.application_decided();
    if (!versions.isChange(application, form, version)) return versions.stamp(application);
    const change = { ...form, editedAt: isoNow(ctx) };
    await ctx.db.update(applications).set(change).where(eq(applications.id, id));
    return versions.stamp({ ...application, ...change });
  });
}

async function erase(ctx: Context, { id, programmeId, status }: ApplicationRow): Promise<void> {
  await ctx.db.delete(applications).where(eq(applications.id, id));
  await recount(ctx, programmeId, { applied: -1, accepted: status === 'accepted' ? -1 : 0 });
}

/** An accepted applicant gives their place back. A declined one cannot start afresh this way. */
export function withdrawApplication(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const application = await requireChangeable(ctx, viewer, id);
    if (application.status === 'declined') throw programmeErrors.application_decided();
    await erase(ctx, application);
    await withdrawNotifications(ctx, [id], [viewer.id]);
  });
}

const sentColumns = {
  ...getTableColumns(applications),
  title: programmes.title,
  associationName: associationNameOf(programmes.associationId),
};
const itsProgramme = eq(programmes.id, applications.programmeId);

export async function myApplications(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SentApplication>> {
  const paging = keyset([applications.createdAt, applications.id], query);
  const rows = await paging.rows(
    ctx.db.select(sentColumns).from(applications).innerJoin(programmes, itsProgramme),
    eq(applications.userId, viewer.id),
  );
  return paging.page(rows.map(versions.stamp), (row) => [row.createdAt, row.id]);
}

export function exportApplications(ctx: Context, userId: string): Promise<object[]> {
  return ctx.db
    .select(sentColumns)
    .from(applications)
    .innerJoin(programmes, itsProgramme)
    .where(eq(applications.userId, userId));
}

export async function eraseApplications(ctx: Context, userId: string): Promise<void> {
  const mine = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .where(eq(applications.userId, userId))
    .orderBy(asc(applications.programmeId));
  for (const { id } of mine) await erase(ctx, (await lockApplication(ctx, id)).application);
}
