import * as z from 'zod';
import { defineErrors } from '../../contract/errors';
import { RECORD_FORMAT } from '../../contract/records/kinds';
import { checkRecord, MAX_RECORDS, type StampedRecord } from '../../contract/records/sync';
import { EXPORT_NAME, EXPORT_VERSION } from './record-export';

/** Five years of thirty records a day take about a fifth of this. */
export const MAX_EXPORT_BYTES = 200 * 1024 * 1024;

export const exportFileErrors = defineErrors({
  export_too_large: [413, 'The file is larger than an export can be.'],
  export_not_utf8: [400, 'The file is not UTF-8 text.'],
  export_incomplete: [400, 'The file is cut short or is no longer valid JSON.'],
  export_foreign: [400, 'The file is not an export of this app.'],
  export_too_new: [400, 'A newer version of the app wrote the file.'],
  export_bad_record: [400, 'A record in the file is not valid.'],
});

/** The export of a whole account holds the same records. */
const named = z.looseObject({ format: z.enum([EXPORT_NAME, 'rare-community-account']) });

const header = z.object({
  version: z.int().min(1),
  recordFormat: z.int().min(1).optional(),
  records: z.unknown().optional(),
});

function decode(bytes: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw exportFileErrors.export_not_utf8();
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isOurs = text.trim() === '' || text.includes('"rare-community-');
    throw isOurs ? exportFileErrors.export_incomplete() : exportFileErrors.export_foreign();
  }
}

/** Every record of an export, validated, or a refusal that says what is wrong with the file. */
export function readExport(bytes: ArrayBuffer | Uint8Array): StampedRecord[] {
  const file = named.safeParse(parse(decode(bytes)));
  if (!file.success) throw exportFileErrors.export_foreign();
  const { data } = header.safeParse(file.data);
  if (!data) throw exportFileErrors.export_incomplete();
  const { version, recordFormat = RECORD_FORMAT, records } = data;
  if (version > EXPORT_VERSION || recordFormat > RECORD_FORMAT)
    throw exportFileErrors.export_too_new();
  if (!Array.isArray(records)) throw exportFileErrors.export_incomplete();
  if (records.length > MAX_RECORDS) throw exportFileErrors.export_too_large();
  return records.map((input, place) => {
    const { value, fields } = checkRecord(input, 'keep');
    if (value?.body) return value;
    const [path, issue] = Object.entries(fields ?? {})[0] ?? ['body', 'required'];
    throw exportFileErrors.export_bad_record({ [`records.${place}.${path}`]: issue });
  });
}
