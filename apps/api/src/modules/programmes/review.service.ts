// Applications, as a programme's managers read and decide them.
import type { Language } from '@rare/core/contract/fields';
import type { Page } from '@rare/core/contract/page';
import type { Application, applicationQuery } from '@rare/core/contract/programmes';
import type { decisionInput, ReceivedApplication } from '@rare/core/contract/programmes';
import { toCsv } from '@rare/core/rules/text/csv';
import { eq, getTableColumns } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { nicknameOf } from '../accounts/accounts.service';
import { requireManager } from '../associations/access.service';
import { notify } from '../notifications/notify.service';
import { withdrawNotifications } from '../notifications/revising.service';
import { lockApplication, recount } from './applications.service';
import { applicationVersions as versions, programmeRow } from './programmes.service';
import { applications } from './programmes.tables';

const CSV_CHUNK = 500;

export async function receivedApplications(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  query: z.output<typeof applicationQuery>,
): Promise<Page<ReceivedApplication>> {
  await requireManager(ctx, viewer, (await programmeRow(ctx, programmeId)).associationId);
  const paging = keyset([applications.createdAt, applications.id], query, 'asc');
  const inStatus = query.status && eq(applications.status, query.status);
  const rows = await paging.rows(
    ctx.db
      .select({ ...getTableColumns(applications), nickname: nicknameOf(applications.userId) })
      .from(applications),
    eq(applications.programmeId, programmeId),
    inStatus,
  );
  return paging.page(rows.map(versions.stamp), (row) => [row.createdAt, row.id]);
}

/** A decision can be changed. The applicant keeps a notification of the latest one only. */
export function decide(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...decision }: z.output<typeof decisionInput>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const { application, programme } = await lockApplication(ctx, id);
    await requireManager(ctx, viewer, programme.associationId);
    if (!versions.isChange(application, decision, version)) return versions.stamp(application);
    const accepted = decision.status === 'accepted';
    const change = Number(accepted) - Number(application.status === 'accepted');
    await recount(ctx, programme.id, { accepted: change });
    await ctx.db.update(applications).set(decision).where(eq(applications.id, id));
    await withdrawNotifications(ctx, [id], [application.userId]);
    await notify(ctx, [application.userId], {
      event: accepted ? 'applicationAccepted' : 'applicationDeclined',
      targetId: id,
      link: `/programmes/${programme.id}`,
      title: programme.title,
    });
    return versions.stamp({ ...application, ...decision });
  });
}

const CSV_TEXT = {
  en: {
    header: ['Nickname', 'Applied (UTC)', 'Status', 'Application', 'Contact', 'Message'],
    status: { submitted: 'Submitted', accepted: 'Accepted', declined: 'Declined' },
  },
  ko: {
    header: ['닉네임', '신청 시각(UTC)', '상태', '신청 내용', '연락처', '전한 메시지'],
    status: { submitted: '검토 중', accepted: '선정', declined: '미선정' },
  },
};

/** Checks access, then gives the file a chunk at a time. */
export async function applicationsCsv(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  language: Language,
): Promise<AsyncIterable<string>> {
  const { header, status } = CSV_TEXT[language];
  const pageAt = (cursor?: string): Promise<Page<ReceivedApplication>> =>
    receivedApplications(ctx, viewer, programmeId, { cursor, limit: CSV_CHUNK });
  const rowsOf = ({ items }: Page<ReceivedApplication>): (string | null)[][] =>
    items.map((item) => [
      item.nickname,
      item.createdAt.slice(0, 16).replace('T', ' '),
      status[item.status],
      item.formText,
      item.contact,
      item.message,
    ]);
  let page = await pageAt();
  return (async function* chunks() {
    yield toCsv([header, ...rowsOf(page)]);
    while (page.nextCursor) {
      page = await pageAt(page.nextCursor);
      // The byte order mark belongs at the start of the file only.
      yield toCsv(rowsOf(page)).slice(1);
    }
  })();
}
