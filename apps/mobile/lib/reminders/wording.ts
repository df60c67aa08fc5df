import type { Language } from '@rare/core/contract/fields';
import { dayOf } from '@rare/core/rules/local-time';
import type { DoseReminder, Reminder } from '@rare/core/rules/reminders/reminders';
import { remindersText } from '../../locales/reminders';
import { dotted, FORMATS } from '../i18n/format';
import type { PastReminder } from './history';
import type { DeviceMessage } from './message';

/** A longer list of medicines may be cut off, and then Taken would mark unseen ones. */
const LONGEST_CLEAR_BODY = 80;

export interface Reader {
  accountId: string;
  language: Language;
  showNames: boolean;
  /** The names of the people in the member's care, by id. */
  people: Map<string, string>;
}

type Words = Pick<DeviceMessage, 'title' | 'body' | 'channel' | 'buttons' | 'doses'>;

function linkOf(reminder: Reminder): string {
  if (reminder.kind === 'visit') return `/visits/${reminder.visit.id}`;
  if (reminder.kind === 'refill') return `/medications/${reminder.medication.id}`;
  return reminder.kind === 'lastCall' ? '/' : `/doses?date=${reminder.doses[0].date}`;
}

const namesOf = ({ doses }: DoseReminder): string =>
  doses.map(({ name, doseText }) => `${name} ${doseText}`).join(', ');

const personOf = ({ personId }: Reminder, { people }: Reader): string | null =>
  (personId && people.get(personId)) || null;

function wordDoses(reminder: DoseReminder, { language, showNames }: Reader): Words {
  const t = remindersText.in(language);
  const { kind, doses } = reminder;
  const body = showNames ? namesOf(reminder) : t('medicines', { count: doses.length });
  const allNamed = showNames && body.length <= LONGEST_CLEAR_BODY;
  return {
    channel: 'doses',
    title: t(kind, { time: FORMATS[language].time(doses[0].dueAt) }),
    body,
    buttons: doses.length === 1 ? 'oneDose' : allNamed ? 'allDoses' : 'snoozeOnly',
    doses: doses.map(({ medicationId, date, slot }) => ({ medicationId, date, slot })),
  };
}

function wordsOf(reminder: Reminder, reader: Reader): Words {
  const { language, showNames } = reader;
  const t = remindersText.in(language);
  const formats = FORMATS[language];
  switch (reminder.kind) {
    case 'visit': {
      const { at, hospitalName, department } = reminder.visit;
      // It names the day, since "tomorrow" is wrong for whoever reads it the next morning.
      const sameDay = dayOf(new Date(at)) === dayOf(new Date(reminder.at));
      const when = { day: formats.longDate(at), time: formats.time(at) };
      return {
        channel: 'visits',
        title: t(sameDay ? 'visitToday' : 'visitOn', when),
        body: showNames ? dotted(hospitalName, department) : t('details'),
      };
    }
    case 'refill': {
      const name = showNames ? reminder.medication.name : t('aMedicine');
      const body = t('runsOut', { name, day: formats.date(reminder.runsOutOn) });
      return { channel: 'doses', title: t('refill'), body };
    }
    case 'lastCall':
      return { channel: 'doses', title: t('lastCall'), body: t('lastCallBody') };
    default:
      return wordDoses(reminder, reader);
  }
}

export function wordReminder(reminder: Reminder, reader: Reader): DeviceMessage {
  const { id, at, expiresAt } = reminder;
  const words = wordsOf(reminder, reader);
  const title = dotted(personOf(reminder, reader), words.title);
  const link = linkOf(reminder);
  return { id, accountId: reader.accountId, source: 'plan', at, expiresAt, link, ...words, title };
}

/** Its entry in the notification center, which is inside the app and so names things. */
export function centerEntries(reminder: Reminder, reader: Reader): PastReminder[] {
  const { id, at } = reminder;
  const personName = personOf(reminder, reader);
  const entry = { id, at, link: linkOf(reminder), personName, read: false };
  if (reminder.kind === 'dose') {
    const recordIds = reminder.doses.map(({ medicationId }) => medicationId);
    const when = new Date(at).toISOString();
    return [{ ...entry, kind: 'dose', subject: namesOf(reminder), when, recordIds }];
  }
  if (reminder.kind === 'visit') {
    const { visit } = reminder;
    const subject = dotted(visit.hospitalName, visit.department);
    return [{ ...entry, kind: 'visit', subject, when: visit.at, recordIds: [visit.id] }];
  }
  if (reminder.kind !== 'refill') return [];
  const { medication, runsOutOn: when } = reminder;
  return [{ ...entry, kind: 'refill', subject: medication.name, when, recordIds: [medication.id] }];
}
