import type { Language } from '@rare/core/contract/fields';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import type { DoseReminder, Reminder } from '@rare/core/rules/reminders/reminders';
import { remindersText } from '../../locales/reminders';
import { dotted, FORMATS } from '../i18n/format';
import type { PastReminder } from './history';
import { dosesLink, type DeviceMessage } from './message';

/** A longer list of medicines may be cut off, and then Taken would mark unseen ones. */
const LONGEST_CLEAR_BODY = 80;

export interface Reader {
  accountId: string;
  language: Language;
  showNames: boolean;
  /** The names of the people in the member's care, by id. */
  people: Map<string, string>;
}

type Words = Omit<DeviceMessage, 'id' | 'accountId' | 'source' | 'at' | 'expiresAt' | 'link'>;

/** A repeating reminder can hold doses of several days. */
const dayOfDoses = ({ doses, repeat, at }: DoseReminder): string =>
  repeat ? dayOf(new Date(at)) : doses[0].date;

function linkOf(reminder: Reminder): string {
  if (reminder.kind === 'visit') return `/visits/${reminder.visit.id}`;
  if (reminder.kind === 'refill') return `/medications/${reminder.medication.id}`;
  if (reminder.kind === 'renewal') return `/renewals/${reminder.renewal.id}`;
  return reminder.kind === 'lastCall' ? '/' : dosesLink(dayOfDoses(reminder));
}

/** An amount that will change is left out of a reminder that outlasts the change. */
const namesOf = ({ doses, repeat }: DoseReminder): string =>
  doses
    .map(({ name, doseText, instructions }) =>
      [name, repeat?.same !== 'medicines' && doseText, instructions && `(${instructions})`]
        .filter(Boolean)
        .join(' '),
    )
    .join(', ');

const factsOf = ({ doses, repeat }: DoseReminder): string[] =>
  doses.flatMap(({ name, doseText }) =>
    repeat?.same === 'medicines' ? [name] : [name, `${name} ${doseText}`],
  );

const personOf = ({ personId }: Reminder, { people }: Reader): string | null =>
  (personId && people.get(personId)) || null;

function wordDoses(reminder: DoseReminder, { language, showNames }: Reader): Words {
  const { kind, doses, repeat, personId } = reminder;
  const given = isGiven(...doses);
  const t = remindersText.in(language, given);
  const date = dayOfDoses(reminder);
  const body = showNames ? namesOf(reminder) : t('medicines', { count: doses.length });
  const allNamed = showNames && body.length <= LONGEST_CLEAR_BODY;
  const [one, all] = given
    ? (['oneGiven', 'allGiven'] as const)
    : (['oneDose', 'allDoses'] as const);
  const buttons = doses.length === 1 ? one : allNamed ? all : 'snoozeOnly';
  return {
    channel: 'doses',
    title: t(kind, { time: FORMATS[language].time(doses[0].dueAt) }),
    // Where the medicines differ from ring to ring, it cannot say what Taken would mark.
    ...(repeat?.same === 'time'
      ? { body: t('details'), buttons: 'snoozeOnly' }
      : { body, buttons, ...(showNames && { says: factsOf(reminder) }) }),
    doses: doses.map(({ medicationId, slot }) => ({ medicationId, date, slot })),
    repeat: repeat && { personId, time: repeat.time, weekday: repeat.weekday },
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
      const { runsOutOn, left } = reminder.stock;
      const body = runsOutOn
        ? t('runsOut', { name, day: formats.date(runsOutOn) })
        : t('littleLeft', { name, left: formats.number(left) });
      return { channel: 'doses', title: t('refill'), body };
    }
    case 'renewal': {
      const name = showNames ? reminder.renewal.name : t('aRenewal');
      const body = t('renewalEnds', { name, day: formats.fullDate(reminder.renewal.endDate) });
      return { channel: 'visits', title: t('renewal'), body };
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
  if (reminder.kind === 'renewal') {
    const { id: renewalId, name, endDate } = reminder.renewal;
    return [{ ...entry, kind: 'renewal', subject: name, when: endDate, recordIds: [renewalId] }];
  }
  if (reminder.kind !== 'refill' || !reminder.stock.runsOutOn) return [];
  const { medication } = reminder;
  const when = reminder.stock.runsOutOn;
  return [{ ...entry, kind: 'refill', subject: medication.name, when, recordIds: [medication.id] }];
}
