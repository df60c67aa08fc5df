import type { Language } from '@rare/core/contract/fields';
import { groupBy } from '@rare/core/rules/groups';
import { toCsv } from '@rare/core/rules/text/csv';
import { dayOf, timeOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import type { RecordSections } from '@rare/core/rules/records/record-export';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { wordRhythm } from '../../../lib/i18n/rhythms';
import type { KeyOf } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { medicationFormText } from '../../../locales/medication-form';
import { csvText } from '../../../locales/my-data';

export const TABLES = [
  'medications',
  'doses',
  'visits',
  'symptoms',
  'measurements',
  'renewals',
] as const;
export type Table = (typeof TABLES)[number];

type Cell = string | number | boolean | null | undefined;
type Columns<Item> = Partial<Record<KeyOf<typeof csvText>, (item: Item) => Cell>>;

/** The device's wall clock, in a form that spreadsheets read as a date and time. */
const local = (moment: string | null): Cell =>
  moment && `${dayOf(new Date(moment))} ${timeOf(new Date(moment))}`;

export function csvOf(table: Table, sections: RecordSections, language: Language): string {
  const t = csvText.in(language);
  const names = new Map(sections.people.map(({ id, name }) => [id, name]));
  const medications = new Map(sections.medications.map((one) => [one.id, one]));
  const entries = new Map(sections.symptomEntries.map((entry) => [entry.id, entry]));
  const treatments = groupBy(sections.doseLogs, ({ entryId }) => entryId ?? '');
  const me = commonText.in(language)('me');
  const person = (owned?: { personId: string | null }): Cell =>
    owned && (owned.personId === null ? me : names.get(owned.personId));
  const worded = (cell: Cell): Cell => (typeof cell === 'boolean' ? t(cell ? 'yes' : 'no') : cell);
  const print = <Item>(items: Item[], columns: Columns<Item>): string =>
    toCsv([
      Object.keys(columns).map((heading) => t(heading as KeyOf<typeof csvText>)),
      ...items.map((item) => Object.values(columns).map((read) => worded(read(item)))),
    ]);

  switch (table) {
    case 'medications':
      return print(sections.medications, {
        person,
        medicine: (one) => one.name,
        dose: (one) => one.doseText,
        repeats: (one) => wordRhythm(one.rhythm, language, isGiven(one)),
        times: (one) => one.times.join(', '),
        start: (one) => one.startDate,
        end: (one) => one.endDate,
        active: (one) => one.active,
        hospital: (one) => one.hospitalName,
        route: ({ route }) => route && medicationFormText.in(language)(`route.${route}`),
        instructions: (one) => one.instructions,
      });
    case 'doses':
      return print(sections.doseLogs, {
        person: (log) => person(medications.get(log.medicationId)),
        medicine: (log) => medications.get(log.medicationId)?.name,
        dose: (log) => log.doseText,
        due: (log) => log.scheduledAt.slice(0, 16).replace('T', ' '),
        state: (log) =>
          csvText.in(language, isGiven(medications.get(log.medicationId) ?? {}))(log.state),
        actedAt: (log) => local(log.actedAt),
        reason: (log) => log.reason,
        asNeeded: (log) => log.asNeeded,
        doseDue: (log) => log.plannedDoseText,
        lot: (log) => log.lot,
        site: (log) => log.site,
        note: (log) => log.note,
        givenFor: ({ entryId }) => {
          const entry = entries.get(entryId ?? '');
          return entry && `${entry.symptomName} ${local(entry.occurredAt)}`;
        },
      });
    case 'visits':
      return print(sections.visits, {
        person,
        when: (visit) => local(visit.at),
        hospital: (visit) => visit.hospitalName,
        department: (visit) => visit.department,
        done: (visit) => visit.done,
        questions: (visit) => visit.questions.map(({ text }) => text).join('\n'),
        note: (visit) => visit.notes,
      });
    case 'symptoms':
      return print(sections.symptomEntries, {
        person,
        when: (entry) => local(entry.occurredAt),
        symptom: (entry) => entry.symptomName,
        severity: (entry) => entry.severity,
        minutes: (entry) => entry.durationMin,
        triggers: (entry) => entry.triggers.join(', '),
        note: (entry) => entry.note,
        seconds: secondsOf,
        count: (entry) => entry.count ?? 1,
        sites: (entry) => entry.sites?.join(', '),
        treatedWith: (entry) =>
          treatments
            .get(entry.id)
            ?.map((log) => `${medications.get(log.medicationId)?.name ?? ''} ${log.doseText}`)
            .join(', '),
      });
    case 'measurements':
      return print(sections.measurements, {
        person,
        when: (one) => local(one.at),
        measurement: (one) => one.name,
        // As a number, a negative value is not taken for a formula.
        value: ({ value }) => (/^-[\d.]+$/.test(value) ? Number(value) : value),
        unit: (one) => one.unit,
        referenceRange: (one) => one.referenceRange,
        note: (one) => one.note,
      });
    case 'renewals':
      return print(sections.renewals, {
        person,
        name: (one) => one.name,
        end: (one) => one.endDate,
        note: (one) => one.note,
      });
  }
}
