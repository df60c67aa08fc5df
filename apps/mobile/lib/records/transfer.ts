import type { StampedRecord } from '@rare/core/contract/records/sync';
import { createdRecord } from '@rare/core/rules/records/edit';
import { importedOver, withPeopleMatched } from '@rare/core/rules/records/import-merge';
import { recordSections, type RecordSections } from '@rare/core/rules/records/record-export';
import { exportReader } from '@rare/core/rules/records/record-import';
import { readInChunks } from '../files/blob';
import { recordsDatabase } from './database';
import { selectRows, STAMPED_COLUMNS, toStamped, type StampedRow } from './rows';
import { requireRecordsAccount, saveWith } from './store';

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

/** Merges an export into what is here. All of it goes in, or none. */
export async function importRecords(file: Blob): Promise<ImportOutcome> {
  const reader = exportReader();
  await readInChunks(file, reader.write);
  const inFile = reader.end();
  const deleted: StampedRecord[] = [];
  let restored = 0;
  await saveWith(async (writer) => {
    const people = await selectRows(writer.sql, writer.account, 'person', {});
    const records = withPeopleMatched(inFile, people);
    await writer.load(records.map(({ id }) => id));
    for (const record of records) {
      const held = writer.get(record.id);
      const merged = held ? importedOver(held, record, writer.author) : record;
      if (!merged.body) deleted.push(record);
      else {
        if (merged !== held) restored++;
        writer.put(merged);
      }
    }
  });
  return { restored, deleted, kept: inFile.length - restored - deleted.length };
}

/** Writes records that are still deleted anew, which outranks their deletion on every device. */
export async function restoreRecords(records: StampedRecord[]): Promise<void> {
  await saveWith(async (writer) => {
    await writer.load(records.map(({ id }) => id));
    for (const { id, body } of records) {
      const held = writer.get(id);
      if (held && !held.body && body) writer.put(createdRecord(held, body, writer.author));
    }
  });
}
