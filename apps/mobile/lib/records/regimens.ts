import type { RecordKind } from '@rare/core/contract/records/kinds';
import type { DoseLog } from '@rare/core/contract/records/medications';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { isArchived, latestSchedule, regimensOf, type Regimen } from '@rare/core/rules/regimen';
import { stockOf, type Stock } from '@rare/core/rules/stock';
import type { SQLiteBindValue } from 'expo-sqlite';
import { currentRecordsAccount } from '../account/session';
import { recordsDatabase } from './database';
import type { Local } from './rows';
import { listRecords } from './store';

/** What `useRecords` must watch for regimens, doses and stock. */
export const MEDICATION_KINDS: RecordKind[] = ['medication', 'schedule', 'dose', 'refill'];

export type LocalRegimen = Regimen<Local<'medication'>, Local<'schedule'>>;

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

async function firstRow<Row>(query: string, values: SQLiteBindValue[]): Promise<Row | null> {
  const account = currentRecordsAccount();
  if (!account) return null;
  return recordsDatabase.read((sql) => sql.getFirstAsync<Row>(query, [account, ...values]));
}

/** The one earlier log that matters: it places the next dose, or says when one was last taken. */
async function lastTakenBefore(regimen: Regimen, day: string): Promise<DoseLog[]> {
  const types = regimen.schedules.map(({ rhythm }) => rhythm.type);
  const asNeeded = latestSchedule(regimen).rhythm.type === 'asNeeded';
  if (!asNeeded && !types.includes('interval')) return [];
  const row = await firstRow<{ body: string }>(
    `select body ${TAKEN} and at < ? and (? or body ->> 'asNeeded' is not true)
     order by at desc, body ->> 'at' desc limit 1`,
    [regimen.medication.id, day, Number(asNeeded)],
  );
  return row ? [JSON.parse(row.body)] : [];
}

/** Medications, archived ones too, with the logs that the rules need for these days. */
export async function loadRegimens(filter: RegimenFilter): Promise<LocalRegimen[]> {
  const { from, to, personId, medicationId: subject } = filter;
  const [medications, schedules, logs] = await Promise.all([
    listRecords('medication', { id: subject, personId }),
    listRecords('schedule', { subject }),
    listRecords('dose', { subject, from, before: to && shiftDay(to, 1) }),
  ]);
  return Promise.all(
    regimensOf(medications, schedules, logs).map(async (regimen) => ({
      ...regimen,
      logs: [...(await lastTakenBefore(regimen, from)), ...regimen.logs],
    })),
  );
}

/** Regimens fit for today's doses, next doses and stock. Last night's dose may still be open. */
export function loadCurrentRegimens(
  now: Date,
  filter: Pick<RegimenFilter, 'personId' | 'medicationId'> = {},
): Promise<LocalRegimen[]> {
  return loadRegimens({ ...filter, from: shiftDay(dayOf(now), -1) });
}

/** What was taken since a count. It stops reading once the whole count must have been used. */
async function unitsTakenSince(regimen: Regimen, count: Local<'refill'>): Promise<number> {
  const amounts = regimen.schedules
    .flatMap((version) => [version, ...version.steps])
    .flatMap((usual) => [usual, ...(usual.slots ?? []).flatMap(({ amount }) => amount ?? [])]);
  const smallest = Math.min(...amounts.map(({ unitsPerDose }) => unitsPerDose));
  // Logs are filed under the day that the dose was due, which can be before the count.
  const lateBy = latestSchedule(regimen).rhythm.type === 'interval' ? 180 : 3;
  const row = await firstRow<{ units: number }>(
    `select total(units) as units from (
       select coalesce(body ->> 'units', 1) as units ${TAKEN} and at >= ? and body ->> 'at' > ?
       order by at desc limit ?)`,
    [
      regimen.medication.id,
      shiftDay(dayOf(new Date(count.at)), -lateBy),
      count.at,
      Math.ceil(count.units / smallest),
    ],
  );
  return row?.units ?? 0;
}

/** The stock of each medication in use whose stock has been counted. */
export async function loadStocks(regimens: Regimen[], now: Date): Promise<Stock[]> {
  const stocks = await Promise.all(
    regimens.map(async (regimen) => {
      if (isArchived(regimen, dayOf(now))) return [];
      const subject = regimen.medication.id;
      const [count] = await listRecords('refill', { subject, newestFirst: true, limit: 1 });
      return count
        ? [stockOf(regimen, count.units, await unitsTakenSince(regimen, count), now)]
        : [];
    }),
  );
  return stocks.flat();
}
