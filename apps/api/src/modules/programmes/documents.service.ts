// The files of an application: who may open them, and when they are erased.
import { errors } from '@rare/core/contract/errors';
import { DOCUMENT_DAYS, missingDocuments } from '@rare/core/contract/applications';
import type { NeededDocument, SentFile } from '@rare/core/contract/applications';
import { DAY_MS, HOUR_MS } from '@rare/core/rules/local-time';
import { and, eq, exists, inArray, isNull, lte, or } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import type { Chore } from '../../services/tasks';
import { belongsTo } from '../associations/access.service';
import { outdate } from '../changes/changes.service';
import { attach, releaseAttachments, rowOf, type Holder } from '../uploads/holders.service';
import { isAgreed, itsProgramme } from './handover.service';
import { applications, holdsFiles, programmes } from './programmes.tables';

const CHUNK = 200;

export const applicationFiles: Holder = {
  name: 'application',
  takesPdfs: true,
  exists: rowOf(applications),
  async mayOpen(ctx, viewer, id) {
    const managed = await ctx.db
      .select({ id: applications.id })
      .from(applications)
      .innerJoin(programmes, itsProgramme)
      .where(
        and(
          eq(applications.id, id),
          isAgreed,
          belongsTo(viewer, programmes.associationId, 'manager'),
        ),
      );
    return managed.length > 0;
  },
};

/** Makes these an application's files, provided that none which the programme needs is missing. */
export async function attachDocuments(
  ctx: Context,
  viewer: Viewer,
  { id, attachments }: { id: string; attachments: SentFile[] },
  needed: NeededDocument[],
): Promise<void> {
  if (missingDocuments(needed, attachments).length > 0) {
    throw errors.invalid_input({ documents: 'document_missing' });
  }
  await attach(ctx, applicationFiles, { to: id, by: viewer.id, files: attachments });
}

export function erasureTime(decidedAt: string | null, deadline: string): string {
  const days = decidedAt ? DOCUMENT_DAYS.afterDecision : DOCUMENT_DAYS.afterDeadline;
  return new Date(Date.parse(decidedAt ?? deadline) + days * DAY_MS).toISOString();
}

async function eraseChunk(ctx: Context): Promise<number> {
  const longOver = lte(programmes.deadline, isoNow(ctx, -DOCUMENT_DAYS.afterDeadline * DAY_MS));
  const due = or(
    lte(applications.decidedAt, isoNow(ctx, -DOCUMENT_DAYS.afterDecision * DAY_MS)),
    and(
      isNull(applications.decidedAt),
      exists(ctx.db.select().from(programmes).where(and(itsProgramme, longOver))),
    ),
  );
  const rows = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .where(and(holdsFiles, due))
    .limit(CHUNK)
    .for('update');
  const ids = rows.map(({ id }) => id);
  if (ids.length === 0) return 0;
  await ctx.db
    .update(applications)
    .set({ attachments: [], attachmentsErasedAt: isoNow(ctx) })
    .where(inArray(applications.id, ids));
  await releaseAttachments(ctx, applicationFiles, ids);
  for (const id of ids) await outdate(ctx, { subject: 'applications', id, withdrawn: true });
  return ids.length;
}

export const eraseOldDocuments: Chore = {
  name: 'erase-old-documents',
  everyMs: HOUR_MS,
  async run(ctx) {
    let erased = CHUNK;
    while (erased === CHUNK) erased = await ctx.transaction(() => eraseChunk(ctx));
  },
};
