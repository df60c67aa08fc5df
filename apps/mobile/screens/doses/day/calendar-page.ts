import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

export type Span = 'week' | 'month';

export interface CalendarPage {
  from: string;
  to: string;
  /** The empty cells before `from` in its row. */
  offset: number;
  /** The days that the arrows lead to. */
  earlier: string;
  later: string;
}

/** The week or month around a day, for weeks that run in `weekOrder`. */
export function calendarPage(day: string, span: Span, weekOrder: number[]): CalendarPage {
  const column = (of: string): number => weekOrder.indexOf(new Date(of).getUTCDay());
  if (span === 'week') {
    const from = shiftDay(day, -column(day));
    const earlier = shiftDay(day, -7);
    const later = shiftDay(day, 7);
    return { from, to: shiftDay(from, 6), offset: 0, earlier, later };
  }
  const from = `${day.slice(0, 8)}01`;
  const noon = momentOf(day, '12:00');
  const earlier = dayOf(addMonths(noon, -1));
  const later = dayOf(addMonths(noon, 1));
  return { from, to: dayOf(endOfMonth(noon)), offset: column(from), earlier, later };
}
