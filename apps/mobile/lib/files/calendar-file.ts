import type { ICalEventData } from 'ical-generator';
import { shareFile } from './share-file';

export interface CalendarEvent extends Omit<ICalEventData, 'alarms' | 'class'> {
  /** With the same id, a calendar updates the event instead of adding a second. */
  id: string;
  summary: string;
  minutesBefore: number[];
}

/** Hands over private events as an `.ics` file. */
export async function shareCalendarFile(name: string, events: CalendarEvent[]): Promise<void> {
  const { ICalAlarmType, ICalCalendar, ICalEventClass } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: 'rare-community', product: 'rare-community' },
    events: events.map(({ minutesBefore, ...event }) => ({
      ...event,
      class: ICalEventClass.PRIVATE,
      alarms: minutesBefore.map((minutes) => ({
        type: ICalAlarmType.display,
        triggerBefore: minutes * 60,
      })),
    })),
  });
  await shareFile(name, 'text/calendar', `${calendar.toString()}\r\n`);
}
