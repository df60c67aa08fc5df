import { subMonths } from 'date-fns/subMonths';
import { momentOf, shiftDay } from '../local-time';

const RENEWAL_TIME = '10:00';

export interface RenewalReminder {
  lead: '3m' | '30d' | '7d';
  at: Date;
}

/** A renewal's three reminders, the earliest first. Three months before 31 May is February's end. */
export function renewalReminders(endDate: string): RenewalReminder[] {
  const on = (day: string): Date => momentOf(day, RENEWAL_TIME);
  return [
    { lead: '3m', at: subMonths(on(endDate), 3) },
    { lead: '30d', at: on(shiftDay(endDate, -30)) },
    { lead: '7d', at: on(shiftDay(endDate, -7)) },
  ];
}
