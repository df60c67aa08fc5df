import type { Saved } from '@rare/core/contract/records/kinds';
import { Platform } from 'react-native';
import { remindersText } from '../../locales/reminders';
import { toast } from '../feedback';
import { currentLanguage } from '../i18n/text';
import { visitEvent } from './visit-event';

/** Opens the phone's own form for a new event, filled in. The app never reads the calendar. */
export async function addToCalendar(visit: Saved<'visit'>, title: string): Promise<void> {
  // The newer `addEventWithForm` needs access to the calendars; this call does not.
  const Calendar = await import('expo-calendar/legacy');
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsAccess && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
    return toast(remindersText.in(currentLanguage())('calendarRefused'));
  }
  const { location, start, end, minutesBefore } = visitEvent(visit);
  await Calendar.createEventInCalendarAsync({
    title,
    location,
    startDate: start,
    endDate: end,
    alarms: minutesBefore.map((minutes) => ({ relativeOffset: -minutes })),
  });
}
