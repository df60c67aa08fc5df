// An application, as its applicant sees and changes it.
import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import type { NotificationEvent } from '@rare/core/contract/notifications';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { applicantMay, isDecided } from '@rare/core/contract/applications';
import { programmeErrors } from '@rare/core/contract/programmes';
import type { Application, applicationInput } from '@rare/core/contract/applications';
import type { newApplication, SentApplication } from '@rare/core/contract/applications';
import { asc, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { found, onViolation } from '../../db/results';
import { isAlreadyStored, requireRetry } from '../../db/versions';
import { requireNeverDeleted } from '../../services/journal';
import { findAssociationWithRole, notifyManagers } from '../associations/access.service';
import { requireMember } from '../associations/access.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { releaseAttachments } from '../uploads/holders.service';
import { applicationFiles, attachDocuments } from './documents.service';
import { applicationBy, isOpen, programmeRow, type ProgrammeRow } from './programmes.service';
import { applications, programmes } from './programmes.tables';
import { applicationVersions as versions, type ApplicationRow } from './reading.service';
import { listApplications, pageOfApplications } from './reading.service';

interface Locked {
  application: ApplicationRow;
  programme: ProgrammeRow;
}

export async function readApplication(ctx: Context, id: string): Promise<Application> {
  return found(await listApplications(ctx, eq(applications.id, id)));
}

/** Reads an application under its programme's lock. */
export async function lockApplication(ctx: Context, id: string): Promise<Locked> {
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

/** No notification names the applicant, so none has to be corrected when they leave. */
function tellManagers(
  ctx: Context,
  { application, programme }: Locked,
  event: NotificationEvent,
  targetId = application.id,
): Promise<void> {
  const link = `/programmes/${programme.id}/applications`;
  const announcement = { event, targetId, link, title: programme.title };
  return notifyManagers(ctx, programme.associationId, announcement, application.userId);
}

export function apply(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  { id = randomUUID(), consent, ...form }: z.output<typeof newApplication>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const programme = await programmeRow(ctx, programmeId, true);
    const { handovers } = await requireMember(ctx, viewer, programme.associationId);
    const [mine] = await ctx.db
      .select()
      .from(applications)
      .where(applicationBy(viewer, programmeId));
    if (mine?.id === id) {
      requireRetry(mine, form);
      return readApplication(ctx, id);
    }
    if (mine) throw programmeErrors.already_applied();
    if (!isOpen(ctx, programme)) throw programmeErrors.deadline_passed();
    await recount(ctx, programmeId, { applied: 1 });
    const [application] = await ctx.db
      .insert(applications)
      .values({ ...form, id, programmeId, userId: viewer.id, handovers, createdAt: isoNow(ctx) })
      .onConflictDoNothing()
      .returning();
    if (!application) throw errors.id_taken();
    await requireNeverDeleted(ctx, applications, id);
    await attachDocuments(ctx, viewer, application, programme.documents);
    await tellManagers(ctx, { application, programme }, 'applicationReceived');
    return readApplication(ctx, id);
  });
}

async function lockOwn(ctx: Context, viewer: Viewer, id: string): Promise<Locked> {
  const locked = await lockApplication(ctx, id);
  if (locked.application.userId !== viewer.id) throw errors.not_found();
  return locked;
}

async function requireAllowed(
  ctx: Context,
  { application, programme }: Locked,
  step: 'edit' | 'withdraw',
): Promise<void> {
  const open = isOpen(ctx, programme);
  if (applicantMay(await readApplication(ctx, application.id), open)[step]) return;
  throw open ? programmeErrors.application_decided() : programmeErrors.deadline_passed();
}

/** Saving one for which more was asked sends it back to the managers. */
export function editApplication(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { consent, version, ...form }: z.output<typeof applicationInput>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const locked = await lockOwn(ctx, viewer, id);
    const { application, programme } = locked;
    const change = { ...form, status: 'submitted' } as const;
    if (isAlreadyStored(application, change)) return readApplication(ctx, id);
    await requireAllowed(ctx, locked, 'edit');
    versions.requireCurrent(application, version);
    const { attachments } = form;
    if (attachments) await attachDocuments(ctx, viewer, { id, attachments }, programme.documents);
    await ctx.db
      .update(applications)
      .set({ ...change, editedAt: isoNow(ctx) })
      .where(eq(applications.id, id));
    if (application.status === 'incomplete') {
      await withdrawFromAll(ctx, 'application', [id]);
      await tellManagers(ctx, locked, 'applicationCompleted');
    }
    return readApplication(ctx, id);
  });
}

/** Opens an application to the managers whom the editors appointed after it was sent. */
export function agreeToManagers(ctx: Context, viewer: Viewer, id: string): Promise<Application> {
  return ctx.transaction(async () => {
    const locked = await lockOwn(ctx, viewer, id);
    const { application, programme } = locked;
    const { handovers } = await findAssociationWithRole(ctx, viewer, programme.associationId);
    if (application.handovers !== handovers) {
      await ctx.db.update(applications).set({ handovers }).where(eq(applications.id, id));
      if (application.status === 'submitted')
        await tellManagers(ctx, locked, 'applicationReceived');
    }
    return readApplication(ctx, id);
  });
}

async function erase(ctx: Context, locked: Locked): Promise<void> {
  const { id, programmeId, status } = locked.application;
  await ctx.db.delete(applications).where(eq(applications.id, id));
  await releaseAttachments(ctx, applicationFiles, [id]);
  await recount(ctx, programmeId, { applied: -1, accepted: status === 'accepted' ? -1 : 0 });
  await withdrawFromAll(ctx, 'application', [id]);
}

/** An accepted applicant gives their place back. */
export function withdrawApplication(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const locked = await lockOwn(ctx, viewer, id);
    await requireAllowed(ctx, locked, 'withdraw');
    await erase(ctx, locked);
    await tellManagers(ctx, locked, 'applicationWithdrawn', locked.programme.id);
  });
}

export function myApplications(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SentApplication>> {
  return pageOfApplications(ctx, query, 'desc', eq(applications.userId, viewer.id));
}

export function exportApplications(ctx: Context, userId: string): Promise<object[]> {
  return listApplications(ctx, eq(applications.userId, userId));
}

export async function eraseApplications(ctx: Context, userId: string): Promise<void> {
  const mine = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .where(eq(applications.userId, userId))
    .orderBy(asc(applications.programmeId));
  for (const { id } of mine) {
    const locked = await lockApplication(ctx, id);
    await erase(ctx, locked);
    // Managers hear of it only where it changes what they have yet to decide.
    const { application, programme } = locked;
    if (!isDecided(application) || (application.status === 'accepted' && isOpen(ctx, programme))) {
      await tellManagers(ctx, locked, 'applicationWithdrawn', programme.id);
    }
  }
}
