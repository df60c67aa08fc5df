import type { RecordBody, RecordKind } from '@rare/core/contract/records/kinds';
import type { Amount, DoseLog, Schedule } from '@rare/core/contract/records/medications';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import {
  isArchived,
  latestSchedule,
  regimensOf,
  type Regimen,
} from '@rare/core/rules/medications/regimen';
import { minuteOf, stockOf, usedSince } from '@rare/core/rules/medications/stock';
import type { Stock, TakenDose } from '@rare/core/rules/medications/stock';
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

const COUNTS = `from records where account = ? and kind = 'refill' and body is not null
  and subject = ?`;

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

function amountsIn({ schedules }: Regimen): Amount[] {
  return schedules
    .flatMap((version) => [version, ...version.steps])
    .flatMap((usual) => [usual, ...(usual.slots ?? []).flatMap(({ amount }) => amount ?? [])]);
}

function firstCounts(regimens: Regimen[]): Promise<Map<Regimen, string>> {
  return askOfEach(
    regimens.filter((regimen) =>
      amountsIn(regimen).some(({ doseText }) => doseText !== regimen.schedules[0].doseText),
    ),
    `select at ${COUNTS} order by at limit 1`,
    ({ medication }) => [medication.id],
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
  const [earlier, counts] = await Promise.all([
    lastTakenBefore(regimens, from),
    firstCounts(regimens),
  ]);
  return regimens.map((regimen) => {
    const body = earlier.get(regimen);
    const logs = body ? [JSON.parse(body) as DoseLog, ...regimen.logs] : regimen.logs;
    return { ...regimen, logs, firstCountAt: counts.get(regimen) };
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

type TakenSince = Map<Counted, TakenDose[]>;

/** The first doses taken since each count. A limit of -1 is none. */
async function takenSince(
  counted: Counted[],
  limitOf: (one: Counted) => number,
): Promise<TakenSince> {
  const found = await askOfEach<Counted, string>(
    counted,
    `select json_group_array(json_object('date', at, 'slot', body ->> 'slot', 'at', body ->> 'at',
       'units', coalesce(body -> 'units', 1)))
     from (select at, body ${TAKEN} and body ->> 'at' >= ? order by body ->> 'at' limit ?)`,
    (one) => [one.regimen.medication.id, minuteOf(one.count.at), limitOf(one)],
  );
  return new Map([...found].map(([one, doses]) => [one, JSON.parse(doses)]));
}

/** How many of the smallest scheduled doses use a whole count up. */
function enoughFor({ regimen, count }: Counted): number {
  const smallest = Math.min(...amountsIn(regimen).map(({ unitsPerDose }) => unitsPerDose));
  return Math.ceil(count.units / smallest) + (count.follows?.length ?? 0) + 1;
}

/** What was used of each count. Reading stops once all of it is, however old the count. */
async function usedOf(counted: Counted[]): Promise<(one: Counted) => number> {
  const taken = await takenSince(counted, enoughFor);
  const used = (one: Counted): number => usedSince(one.count, taken.get(one) ?? []);
  // Doses that were given smaller than any scheduled one make a count last longer.
  const cutShort = counted.filter(
    (one) => taken.get(one)?.length === enoughFor(one) && used(one) < one.count.units,
  );
  for (const [one, doses] of await takenSince(cutShort, () => -1)) taken.set(one, doses);
  return used;
}

/** The stock of each medication in use whose stock has been counted. */
export async function loadStocks(regimens: Regimen[], now: Date): Promise<Stock[]> {
  const latest = await askOfEach<Regimen, string>(
    regimens.filter((regimen) => !isArchived(regimen, dayOf(now))),
    `select body ${COUNTS} order by at desc limit 1`,
    ({ medication }) => [medication.id],
  );
  const counted = [...latest].map(([regimen, body]) => ({ regimen, count: JSON.parse(body) }));
  const used = await usedOf(counted);
  return counted.map((one) => stockOf(one.regimen, one.count.units, used(one), now));
}
