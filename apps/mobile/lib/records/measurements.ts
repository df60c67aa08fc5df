import type { Saved } from '@rare/core/contract/records/kinds';
import type { Measurement, TestDay } from '@rare/core/contract/records/measurements';
import { groupBy } from '@rare/core/rules/groups';
import type { Reading } from '@rare/core/rules/measurements/chart';
import { measurementKey, unitKey } from '@rare/core/rules/measurements/offered';
import type { UseQueryResult } from '@tanstack/react-query';
import type { SQLiteBindValue } from 'expo-sqlite';
import { currentRecordsAccount } from '../account/session';
import { recordsDatabase } from './database';
import { LOCAL_COLUMNS, toLocal, type Local, type LocalRow } from './rows';
import { saveRecords, type Undo } from './store';
import { useRecords } from './use-records';

export type LocalMeasurement = Local<'measurement'>;

/** All of one person's values that share a name and a unit, and so may share a line. */
export interface Series {
  latest: LocalMeasurement;
  count: number;
  /** Each name and unit as it was typed. */
  spellings: { name: string; unit: string | null }[];
}

/** The index holds each value, so that years of them are charted without reading a record. */
const OF_A_PERSON = `from records indexed by records_measured
  where account = ? and kind = 'measurement' and body is not null and body ->> 'personId' is ?`;

async function select<Row>(query: string, values: SQLiteBindValue[]): Promise<Row[]> {
  const account = currentRecordsAccount();
  return account ? recordsDatabase.read((sql) => sql.getAllAsync(query, [account, ...values])) : [];
}

/** One person's series, the latest measured first. */
export async function loadSeries(personId: string | null): Promise<Series[]> {
  const rows = await select<LocalRow & { count: number }>(
    `select ${LOCAL_COLUMNS}, count from (
       select rowid as place, max(at) as last, count(*) as count ${OF_A_PERSON}
       group by body ->> 'name', body ->> 'unit')
     cross join records on records.rowid = place order by last desc, place`,
    [personId],
  );
  const spelt = rows.map(({ count, ...row }) => ({ latest: toLocal<'measurement'>(row), count }));
  const keyOf = ({ name, unit }: Measurement): string => `${measurementKey(name)} ${unitKey(unit)}`;
  return [...groupBy(spelt, ({ latest }) => keyOf(latest)).values()].map((same) => ({
    latest: same[0].latest,
    count: same.reduce((total, { count }) => total + count, 0),
    spellings: same.map(({ latest: { name, unit } }) => ({ name, unit })),
  }));
}

export function useSeries(personId: string | null): UseQueryResult<Series[]> {
  return useRecords(['measurement'], ['series', personId], () => loadSeries(personId));
}

/** The series of one name, a series for each unit. */
export function seriesNamed(all: Series[], name: string): Series[] {
  return all.filter(({ latest }) => measurementKey(latest.name) === measurementKey(name));
}

/** A person's latest measurement of a name, in either language and whatever its unit. */
export async function latestMeasurement(
  personId: string | null,
  name: string,
): Promise<LocalMeasurement | null> {
  return seriesNamed(await loadSeries(personId), name)[0]?.latest ?? null;
}

const OF_A_SPELLING = `${OF_A_PERSON} and body ->> 'name' = ? and body ->> 'unit' is ?`;

/** A series' values from a moment on, oldest first. */
export async function loadReadings({ latest, spellings }: Series, from = ''): Promise<Reading[]> {
  const lists = await Promise.all(
    spellings.map(({ name, unit }) =>
      select<{ readings: string }>(
        `select json_group_array(json_object('at', at, 'value', body ->> 'value')) as readings
         ${OF_A_SPELLING} and at >= ?`,
        [latest.personId, name, unit, from],
      ),
    ),
  );
  const readings = lists.flat().flatMap((row) => JSON.parse(row.readings) as Reading[]);
  return readings.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

/** A series' latest records, newest first. */
export async function loadLatestOf(
  { latest, spellings }: Series,
  limit: number,
): Promise<LocalMeasurement[]> {
  const query = `select ${LOCAL_COLUMNS} ${OF_A_SPELLING} order by at desc limit ?`;
  const lists = await Promise.all(
    spellings.map(({ name, unit }) =>
      select<LocalRow>(query, [latest.personId, name, unit, limit]),
    ),
  );
  const others = lists.flat().filter(({ id }) => id !== latest.id);
  const records = others.map(toLocal<'measurement'>).sort((a, b) => (a.at < b.at ? 1 : -1));
  // Of two in one minute, the same one must be the latest here and everywhere else.
  return [latest, ...records].slice(0, limit);
}

/** The ids of one save all follow from the form's, so a repeat of it adds nothing. */
function idAt(id: string, place: number): string {
  const ending = (parseInt(id.slice(-2), 16) + place) % 256;
  return id.slice(0, -2) + ending.toString(16).padStart(2, '0');
}

/** Saves each result as a measurement of its own, all or none. */
export function addMeasurements(id: string, { results, ...shared }: TestDay): Promise<Undo> {
  return saveRecords(
    results.map((result, place) => ({
      kind: 'measurement',
      id: idAt(id, place),
      body: { ...shared, ...result },
    })),
  );
}

export function editMeasurement(
  seen: Saved<'measurement'>,
  to: Partial<Measurement>,
): Promise<Undo> {
  return saveRecords([{ kind: 'measurement', id: seen.id, from: seen, to }]);
}
