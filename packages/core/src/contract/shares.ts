import * as z from 'zod';
import { daysApart } from '../rules/local-time';
import { day, id, idParams, instant, text } from './fields';
import { pageOf, pageQuery } from './page';
import { severity } from './records/symptoms';
import { defineRoute } from './route';

export const MIN_SHARE_DAYS = 7;
export const MAX_SHARE_DAYS = 90;
export const MAX_SHARED_SYMPTOMS = 20;
export const MAX_CHECKED_SHARES = 500;

export const sharedLog = z.enum(['symptoms', 'adherence']);
export type SharedLog = z.infer<typeof sharedLog>;

const tally = z.int().min(0).max(10_000);
const symptomDay = z.strictObject({ date: day, count: tally.min(1), maxSeverity: severity });
const doseDay = z.strictObject({ date: day, taken: tally, skipped: tally, missed: tally });

/** Daily figures, for the days that have any. It is strict, so nothing else can travel with them. */
export const snapshot = z.strictObject({
  symptoms: z
    .array(z.strictObject({ name: text(60), days: z.array(symptomDay).max(MAX_SHARE_DAYS) }))
    .max(MAX_SHARED_SYMPTOMS)
    .optional(),
  adherence: z.array(doseDay).max(MAX_SHARE_DAYS).optional(),
});
export type Snapshot = z.infer<typeof snapshot>;

/** What is wrong with a share's first and last day, as an issue code. */
export function shareRangeIssue(fromDate: string, toDate: string): string | undefined {
  const days = daysApart(fromDate, toDate) + 1;
  if (days < 1) return 'end_before_start';
  return days < MIN_SHARE_DAYS || days > MAX_SHARE_DAYS ? 'share_range' : undefined;
}

const content = { fromDate: day, toDate: day, includes: z.array(sharedLog).min(1).max(2) };

/** `id` is the phone's own, so that a retry makes one share. */
export const newShare = z
  .strictObject({ id: id.optional(), ...content, snapshot })
  .check(({ value: share, issues }) => {
    const refuse = (message: string, ...path: string[]): void =>
      void issues.push({ code: 'custom', message, path, input: share });
    const rangeIssue = shareRangeIssue(share.fromDate, share.toDate);
    if (rangeIssue) refuse(rangeIssue, 'toDate');
    if (new Set(share.includes).size < share.includes.length) refuse('invalid', 'includes');

    const ascendsInRange = (days: { date: string }[]): boolean =>
      days.every(
        ({ date }, at) =>
          date >= share.fromDate && date <= share.toDate && date > (days[at - 1]?.date ?? ''),
      );
    const { symptoms, adherence } = share.snapshot;
    const series = {
      symptoms: symptoms?.map(({ days }) => days),
      adherence: adherence && [adherence],
    };
    for (const log of sharedLog.options) {
      const fits = series[log]?.every(ascendsInRange);
      if (share.includes.includes(log) ? !fits : series[log]) refuse('invalid', 'snapshot', log);
    }
  });
export type NewShare = z.infer<typeof newShare>;

/** A share as others see it, inside a post. A revoked one has no snapshot. */
export const shareView = z.object({
  id,
  ...content,
  snapshot: snapshot.nullable(),
  revokedAt: instant.nullable(),
});
export type ShareView = z.infer<typeof shareView>;

export const ownShare = shareView.extend({ createdAt: instant });
export type OwnShare = z.infer<typeof ownShare>;

const shareIds = z.object({ ids: z.array(id).max(MAX_CHECKED_SHARES) });

export const shareRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/shares',
    access: 'member',
    summary: 'Make a read-only snapshot of daily figures, to attach to a post',
    body: newShare,
    response: ownShare,
    status: 201,
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: ['my shares'],
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/shares',
    access: 'member',
    summary: 'The member’s own shares, newest first',
    query: pageQuery,
    response: pageOf(ownShare),
    shows: ['shares'],
  }),
  one: defineRoute({
    method: 'GET',
    path: '/shares/:id',
    access: 'member',
    summary: 'One of the member’s own shares. Others see it only inside its post',
    params: idParams,
    response: ownShare,
    shows: ['shares'],
  }),
  revoke: defineRoute({
    method: 'POST',
    path: '/shares/:id/revoke',
    access: 'member',
    summary: 'Erase a share’s snapshot for good',
    params: idParams,
    response: ownShare,
    outdates: [],
    withdraws: ['my shares:id', 'posts:id'],
  }),
  withdrawn: defineRoute({
    method: 'POST',
    path: '/shares/withdrawn',
    access: 'member',
    summary: 'Which of the shares that a device has cached are gone',
    body: shareIds,
    response: shareIds,
    outdates: [],
  }),
};
