// Applications as replies give them, to their applicants and to managers alike.
import type { Page, PageQuery } from '@rare/core/contract/page';
import type { ReceivedApplication, SentApplication } from '@rare/core/contract/applications';
import type { Attachment } from '@rare/core/contract/uploads';
import { getTableColumns, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/keyset';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { associationNameOf } from '../associations/access.service';
import { attachmentsOf } from '../uploads/holders.service';
import { applicationFiles, erasureTime } from './documents.service';
import { isAgreed, itsProgramme } from './handover.service';
import { applications, programmes } from './programmes.tables';

export type ApplicationRow = typeof applications.$inferSelect;

/** Each route's schema keeps the fields that its caller may have. */
export type FullApplication = SentApplication & ReceivedApplication;

export const applicationVersions = versionsOver(
  'formText',
  'contact',
  'attachments',
  'status',
  'message',
);

function selectApplications(ctx: Context) {
  return ctx.db
    .select({
      ...getTableColumns(applications),
      held: attachmentsOf(applicationFiles, applications.id),
      agreed: isAgreed,
      nickname: nicknameOf(applications.userId),
      title: programmes.title,
      deadline: programmes.deadline,
      associationName: associationNameOf(programmes.associationId),
    })
    .from(applications)
    .innerJoin(programmes, itsProgramme);
}

type Selected = Awaited<ReturnType<typeof selectApplications>>[number];

function asReply({ held, agreed, deadline, ...row }: Selected): FullApplication {
  const documentOf = ({ id }: Attachment): string | null =>
    row.attachments.find((file) => file.id === id)?.document ?? null;
  return {
    ...applicationVersions.stamp(row),
    attachments: held.map((file) => ({ ...file, document: documentOf(file) })),
    attachmentsKeptUntil: held.length > 0 ? erasureTime(row.decidedAt, deadline) : null,
    awaitsAgreement: !agreed,
  };
}

export async function listApplications(
  ctx: Context,
  which: SQL | undefined,
): Promise<FullApplication[]> {
  return (await selectApplications(ctx).where(which)).map(asReply);
}

export async function pageOfApplications(
  ctx: Context,
  query: PageQuery,
  order: 'asc' | 'desc',
  which: SQL | undefined,
): Promise<Page<FullApplication>> {
  const paging = keyset([applications.createdAt, applications.id], query, order);
  const rows = await paging.rows(selectApplications(ctx), which);
  return paging.page(rows.map(asReply), (row) => [row.createdAt, row.id]);
}
