import type { RecordWrite } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { recordSections, type RecordSections } from '@rare/core/rules/records/record-export';
import {
  exportFileErrors,
  MAX_EXPORT_BYTES,
  readExport,
} from '@rare/core/rules/records/record-import';
import { recordsDatabase, type Sql } from './database';
import { kindsOf, mergeRows, STAMPED_COLUMNS, toStamped, type StampedRow } from './rows';
import { announceChange, requireRecordsAccount, saveRecords } from './store';

const CHUNK = 2000;

/** Everything on this device, unsent records too. It needs neither the network nor a session. */
export async function loadRecordSections(now: Date): Promise<RecordSections> {
  const account = requireRecordsAccount();
  const rows = await recordsDatabase.read((sql) =>
    sql.getAllAsync<StampedRow>(
      `select ${STAMPED_COLUMNS} from records where account = ? and body is not null
       order by kind, at`,
      [account],
    ),
  );
  return recordSections(rows.map(toStamped), account, now);
}

export interface ImportOutcome {
  /** Missing here, or older here than in the file. */
  restored: number;
  /** Here already, as in the file or edited since. */
  kept: number;
  /** Deleted after the file was made. They stay deleted unless the member asks. */
  deleted: StampedRecord[];
}

async function deletedIds(sql: Sql, account: string): Promise<Set<string>> {
  const rows = await sql.getAllAsync<{ id: string }>(
    'select id from records where account = ? and body is null',
    [account],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Merges an export by its stamps, as sync would. All of it goes in, or none. */
export async function importRecords(file: Blob): Promise<ImportOutcome> {
  const account = requireRecordsAccount();
  if (file.size > MAX_EXPORT_BYTES) throw exportFileErrors.export_too_large();
  const records = readExport(await file.arrayBuffer());
  const outcome = await recordsDatabase.write(async (sql) => {
    let restored = 0;
    for (let start = 0; start < records.length; start += CHUNK)
      restored += (await mergeRows(sql, account, records.slice(start, start + CHUNK), true)).length;
    const gone = await deletedIds(sql, account);
    const deleted = records.filter(({ id }) => gone.has(id));
    return { restored, deleted, kept: records.length - restored - deleted.length };
  });
  if (outcome.restored > 0) announceChange({ source: 'local', kinds: kindsOf(records) });
  return outcome;
}

/** Writes deleted records again as new edits, which outrank their deletion on every device. */
export function bringBack(records: StampedRecord[]): Promise<void> {
  return saveRecords(records.map(({ id, kind, body }) => ({ id, kind, body }) as RecordWrite));
}
