import { subDays } from 'date-fns/subDays';
import type { LeadTime, Visit } from '../../contract/records/visits';
import { HOUR_MS } from '../local-time';

export interface VisitReminder {
  lead: LeadTime;
  at: Date;
}

/** "1 day" is the same wall-clock time on the day before, even across a clock change. */
export function visitReminderTime(visitAt: string, lead: LeadTime): Date {
  const at = new Date(visitAt);
  return lead === '1d' ? subDays(at, 1) : new Date(at.getTime() - HOUR_MS);
}

/** A visit's reminders that are still to come, soonest first. A visit marked done has none. */
export function visitReminders(
  visit: Pick<Visit, 'at' | 'leadTimes' | 'done'>,
  now: Date,
): VisitReminder[] {
  if (visit.done) return [];
  return (['1d', '1h'] as const)
    .filter((lead) => visit.leadTimes.includes(lead))
    .map((lead) => ({ lead, at: visitReminderTime(visit.at, lead) }))
    .filter(({ at }) => at > now);
}
