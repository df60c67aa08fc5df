import { MINUTE_MS } from '@rare/core/rules/local-time';
import { alarmSeries, matchesDoses } from '@rare/core/rules/reminders/calendar-alarms';
import { remindersText } from '../../locales/reminders';
import { shareCalendarFile } from '../files/calendar-file';
import { currentLanguage } from '../i18n/text';
import { loadCurrentRegimens } from '../records/regimens';
import { doseCalendar } from './browser-choices';

const EVENT_MINUTES = 5;

/** Gives the dose times as repeating calendar alarms. False if there are none. */
export async function exportDoseTimes(): Promise<boolean> {
  const now = new Date();
  const t = remindersText.in(currentLanguage());
  const series = alarmSeries(await loadCurrentRegimens(now), now);
  const events = series.map(({ time, firstDay, everyDays, count }, index) => {
    // A floating time is written from the UTC fields, and rings at that time wherever the phone is.
    const start = new Date(`${firstDay}T${time}:00Z`);
    const ofTime = series.slice(0, index).filter((one) => one.time === time).length;
    return {
      id: `dose-${time.replace(':', '')}-${ofTime}@rare-community`,
      sequence: Math.floor(now.getTime() / MINUTE_MS),
      summary: t('dose', { time }),
      start,
      end: new Date(start.getTime() + EVENT_MINUTES * MINUTE_MS),
      floating: true,
      repeating: `RRULE:FREQ=DAILY;INTERVAL=${everyDays}${count === null ? '' : `;COUNT=${count}`}`,
      minutesBefore: [0],
    };
  });
  if (events.length > 0) await shareCalendarFile('dose-times.ics', events);
  doseCalendar.set({ series: events.length > 0 ? series : null, outdated: false });
  return events.length > 0;
}

/** Notes whether the calendar that was given the dose times still has the right ones. */
export async function checkDoseCalendar(now: Date): Promise<void> {
  const { series } = doseCalendar.get();
  if (!series) return;
  doseCalendar.set({ outdated: !matchesDoses(series, await loadCurrentRegimens(now), now) });
}
