import type { RecordBody, RecordKind } from '@rare/core/contract/records/kinds';
import type { DoseLog, Schedule } from '@rare/core/contract/records/medications';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import {
  isArchived,
  latestSchedule,
  regimensOf,
  type Regimen,
} from '@rare/core/rules/medications/regimen';
import { minuteOf, stockOf, usedSince, type Stock } from '@rare/core/rules/medications/stock';
import type { SQLiteBindValue } from 'expo-sqlite';
import { currentRecordsAccount } from '../account/session';
import { recordsDatabase } from './database';
import type { Local } from './rows';
import { listRecords } from './store';

/** What `useRecords` must watch for regimens, doses and stock. */
export const MEDICATION_KINDS: RecordKind[] = [
  'medication',
  'schedule',
  'scheduleChange',
  'dose',
  'refill',
];

export type LocalRegimen = Regimen<
  Local<'medication'>,
  Local<'schedule'> | (Schedule & Local<'scheduleChange'>)
>;

export interface RegimenFilter {
  /** The first day whose doses are wanted. */
  from: string;
  /** The last. Leave it out for next doses and stock, which need every later log. */
  to?: string;
  /** Null for the member's own; left out for everyone's. */
  personId?: string | null;
  medicationId?: string;
}

const TAKEN = `from records where account = ? and kind = 'dose' and body is not null
  and subject = ? and body ->> 'state' = 'taken'`;

/** Asks a query of one value about each item, in one statement: trips to SQLite are costly. */
async function askOfEach<Item, Value>(
  items: Item[],
  query: string,
  valuesOf: (item: Item) => SQLiteBindValue[],
): Promise<Map<Item, Value>> {
  const account = currentRecordsAccount();
  if (!account || items.length === 0) return new Map();
  const rows = await recordsDatabase.read((sql) =>
    sql.getAllAsync<{ column1: number; column2: Value }>(
      `select * from (values ${items.map((_, at) => `(${at}, (${query}))`).join()})
       where column2 is not null`,
      items.flatMap((item) => [account, ...valuesOf(item)]),
    ),
  );
  return new Map(rows.map(({ column1, column2 }) => [items[column1] as Item, column2]));
}

const endsAsNeeded = (regimen: Regimen): boolean =>
  latestSchedule(regimen).rhythm.type === 'asNeeded';

/** The one earlier log that matters: it places the next dose, or says when one was last taken. */
function lastTakenBefore(regimens: Regimen[], day: string): Promise<Map<Regimen, string>> {
  return askOfEach(
    regimens.filter(
      (regimen) =>
        endsAsNeeded(regimen) || regimen.schedules.some(({ rhythm }) => rhythm.type === 'interval'),
    ),
    `select body ${TAKEN} and at < ? and (? or body ->> 'asNeeded' is not true)
     order by at desc, body ->> 'at' desc limit 1`,
    (regimen) => [regimen.medication.id, day, Number(endsAsNeeded(regimen))],
  );
}

/** Medications, archived ones too, with the logs that the rules need for these days. */
export async function loadRegimens(filter: RegimenFilter): Promise<LocalRegimen[]> {
  const { from, to, personId, medicationId: subject } = filter;
  const [medications, schedules, changes, logs] = await Promise.all([
    listRecords('medication', { id: subject, personId }),
    listRecords('schedule', { subject }),
    listRecords('scheduleChange', { subject }),
    listRecords('dose', { subject, from, before: to && shiftDay(to, 1) }),
  ]);
  const regimens = regimensOf(medications, schedules, changes, logs);
  const earlier = await lastTakenBefore(regimens, from);
  return regimens.map((regimen) => {
    const body = earlier.get(regimen);
    return body ? { ...regimen, logs: [JSON.parse(body) as DoseLog, ...regimen.logs] } : regimen;
  });
}

/** Regimens fit for today's doses, next doses and stock. Last night's dose may still be open. */
export function loadCurrentRegimens(
  now: Date,
  filter: Pick<RegimenFilter, 'personId' | 'medicationId'> = {},
): Promise<LocalRegimen[]> {
  return loadRegimens({ ...filter, from: shiftDay(dayOf(now), -1) });
}

interface Counted {
  regimen: Regimen;
  count: RecordBody<'refill'>;
}

/** What was taken since each count. It stops reading once the whole count must have been used. */
function takenSince(counted: Counted[]): Promise<Map<Counted, string>> {
  return askOfEach(
    counted,
    `select json_group_array(json_object('date', at, 'slot', body ->> 'slot', 'at', body ->> 'at',
       'units', coalesce(body -> 'units', 1)))
     from (select at, body ${TAKEN} and at >= ? and body ->> 'at' >= ? order by at desc limit ?)`,
    ({ regimen, count }) => {
      const amounts = regimen.schedules
        .flatMap((version) => [version, ...version.steps])
        .flatMap((usual) => [usual, ...(usual.slots ?? []).flatMap(({ amount }) => amount ?? [])]);
      const smallest = Math.min(...amounts.map(({ unitsPerDose }) => unitsPerDose));
      // Logs are filed under the day that the dose was due, which can be before the count.
      const lateBy = latestSchedule(regimen).rhythm.type === 'interval' ? 180 : 31;
      const from = shiftDay(dayOf(new Date(count.at)), -lateBy);
      const enough = Math.ceil(count.units / smallest) + (count.follows?.length ?? 0);
      return [regimen.medication.id, from, minuteOf(count.at), enough];
    },
  );
}

/** The stock of each medication in use whose stock has been counted. */
export async function loadStocks(regimens: Regimen[], now: Date): Promise<Stock[]> {
  const latest = await askOfEach<Regimen, string>(
    regimens.filter((regimen) => !isArchived(regimen, dayOf(now))),
    `select body from records where account = ? and kind = 'refill' and body is not null
       and subject = ? order by at desc limit 1`,
    ({ medication }) => [medication.id],
  );
  const counted = [...latest].map(([regimen, body]) => ({ regimen, count: JSON.parse(body) }));
  const taken = await takenSince(counted);
  return counted.map((one) => {
    const used = usedSince(one.count, JSON.parse(taken.get(one) ?? '[]'));
    return stockOf(one.regimen, one.count.units, used, now);
  });
}
