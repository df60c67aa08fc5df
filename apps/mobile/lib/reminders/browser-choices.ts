import type { AlarmSeries } from '@rare/core/rules/reminders/calendar-alarms';
import { accountValue } from '../storage/account-value';

/** The dose times that were last given to a calendar from this browser. */
export const doseCalendar = accountValue('dose-calendar', {
  series: null as AlarmSeries[] | null,
  outdated: false,
});

/** The offers that the member has answered. Check my reminders goes on listing them. */
export const answeredOffers = accountValue('browser-offers', { calendar: false, install: false });
