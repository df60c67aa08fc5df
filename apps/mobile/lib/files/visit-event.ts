import type { Saved } from '@rare/core/contract/records/kinds';
import { HOUR_MS } from '@rare/core/rules/local-time';

const LEAD_MINUTES = { '1h': 60, '1d': 24 * 60 };

interface VisitEvent {
  location: string;
  start: Date;
  end: Date;
  minutesBefore: number[];
}

/** What a calendar is told of a visit. Questions and notes stay out: calendars get shared. */
export function visitEvent({ at, hospitalName, leadTimes }: Saved<'visit'>): VisitEvent {
  return {
    location: hospitalName,
    start: new Date(at),
    end: new Date(Date.parse(at) + HOUR_MS),
    minutesBefore: leadTimes.map((lead) => LEAD_MINUTES[lead]),
  };
}
