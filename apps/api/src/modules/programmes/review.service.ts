// Applications, as a programme's managers read and decide them.
import { errors } from '@rare/core/contract/errors';
import type { Language } from '@rare/core/contract/fields';
import type { Page } from '@rare/core/contract/page';
import {
  isDecided,
  type Application,
  type applicationQuery,
} from '@rare/core/contract/applications';
import type { decisionInput, ReceivedApplication } from '@rare/core/contract/applications';
import { toCsv } from '@rare/core/rules/text/csv';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { requireManager } from '../associations/access.service';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { lockApplication, readApplication, recount } from './applications.service';
import { programmeRow } from './programmes.service';
import { applications } from './programmes.tables';
import { applicationVersions as versions, pageOfApplications } from './reading.service';

const CSV_CHUNK = 500;

const EVENTS = {
  accepted: 'applicationAccepted',
  declined: 'applicationDeclined',
  incomplete: 'applicationIncomplete',
} as const;

export async function receivedApplications(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  query: z.output<typeof applicationQuery>,
): Promise<Page<ReceivedApplication>> {
  const { associationId } = await programmeRow(ctx, programmeId);
  const { handovers } = await requireManager(ctx, viewer, associationId);
  const readable = and(
    eq(applications.programmeId, programmeId),
    eq(applications.handovers, handovers),
    query.status && eq(applications.status, query.status),
  );
  return pageOfApplications(ctx, query, 'asc', readable);
}

/**
 * A decision can be changed, and its applicant keeps a notification of the latest one only. The
 * same decision with another message corrects that message.
 */
export function decide(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...decision }: z.output<typeof decisionInput>,
): Promise<Application> {
  return ctx.transaction(async () => {
    const { application, programme } = await lockApplication(ctx, id);
    const { handovers } = await requireManager(ctx, viewer, programme.associationId);
    if (application.handovers !== handovers) throw errors.not_found();
    if (!versions.isChange(application, decision, version)) return readApplication(ctx, id);
    const isNew = decision.status !== application.status;
    const decidedNow = isDecided(decision) ? isoNow(ctx) : null;
    const decidedAt = isNew ? decidedNow : application.decidedAt;
    const places =
      Number(decision.status === 'accepted') - Number(application.status === 'accepted');
    await recount(ctx, programme.id, { accepted: places });
    await ctx.db
      .update(applications)
      .set({ ...decision, decidedAt })
      .where(eq(applications.id, id));
    if (isNew) await withdrawFromAll(ctx, 'application', [id]);
    await notify(ctx, [application.userId], {
      event: isNew ? EVENTS[decision.status] : 'applicationMessageChanged',
      targetId: id,
      link: `/programmes/${programme.id}`,
      title: programme.title,
    });
    return readApplication(ctx, id);
  });
}

const CSV_TEXT = {
  en: {
    header: [
      'Nickname',
      'Applied (UTC)',
      'Status',
      'Application',
      'Contact',
      'Message',
      'Documents',
    ],
    status: {
      submitted: 'Submitted',
      incomplete: 'More asked for',
      accepted: 'Accepted',
      declined: 'Declined',
    },
    other: 'Other',
  },
  ko: {
    header: ['닉네임', '신청 시각(UTC)', '상태', '신청 내용', '연락처', '전한 메시지', '제출 서류'],
    status: { submitted: '검토 중', incomplete: '보완 요청', accepted: '선정', declined: '미선정' },
    other: '기타',
  },
};

/** Checks access, then gives the file a chunk at a time. */
export async function applicationsCsv(
  ctx: Context,
  viewer: Viewer,
  programmeId: string,
  language: Language,
): Promise<AsyncIterable<string>> {
  const { header, status, other } = CSV_TEXT[language];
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
      [...new Set(item.attachments.map(({ document }) => document ?? other))].join(', '),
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
