import { dayOf } from '@rare/core/rules/local-time';
import { shareCalendarFile } from './calendar-file';
import type * as phone from './visit-calendar';
import { visitEvent } from './visit-event';

export const addToCalendar: typeof phone.addToCalendar = (visit, summary) =>
  shareCalendarFile(`visit-${dayOf(new Date(visit.at))}.ics`, [
    { id: visit.id, summary, ...visitEvent(visit) },
  ]);
