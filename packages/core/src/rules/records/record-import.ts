import * as z from 'zod';
import { defineErrors } from '../../contract/errors';
import { RECORD_FORMAT } from '../../contract/records/kinds';
import { checkRecord, MAX_RECORDS, type StampedRecord } from '../../contract/records/sync';
import { cutJson } from './json-pieces';
import { EXPORT_NAME, EXPORT_VERSION } from './record-export';

/** Of one record in a file. A push takes 4 MB, and an editor may have indented or decomposed it. */
export const MAX_PIECE_BYTES = 16 * 1024 * 1024;

/** The rest of a file, such as its photos, is passed over, so the file may have any size. */
const MEMBERS_READ = ['format', 'version', 'recordFormat', 'records'];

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

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw exportFileErrors.export_not_utf8();
  }
}

function recordsOf(members: object): StampedRecord[] {
  const file = named.safeParse(members);
  if (!file.success) throw exportFileErrors.export_foreign();
  const { data } = header.safeParse(file.data);
  if (!data) throw exportFileErrors.export_incomplete();
  const { version, recordFormat = RECORD_FORMAT, records } = data;
  if (version > EXPORT_VERSION || recordFormat > RECORD_FORMAT)
    throw exportFileErrors.export_too_new();
  if (!Array.isArray(records)) throw exportFileErrors.export_incomplete();
  return records.map((input, place) => {
    const { value, fields } = checkRecord(input, 'keep');
    if (value?.body) return value;
    const [path, issue] = Object.entries(fields ?? {})[0] ?? ['body', 'required'];
    throw exportFileErrors.export_bad_record({ [`records.${place}.${path}`]: issue });
  });
}

export interface ExportReader {
  /** Takes the file's next bytes, which must not be changed afterwards. */
  write(chunk: Uint8Array): void;
  /** Every record, validated. Either call may throw a refusal that says what is wrong. */
  end(): StampedRecord[];
}

export function exportReader(): ExportReader {
  const members: Record<string, unknown> = {};
  let name = '';
  let empty = true;
  const unreadable = (): Error =>
    empty || named.safeParse(members).success
      ? exportFileErrors.export_incomplete()
      : exportFileErrors.export_foreign();
  const parse = (text: string): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      throw unreadable();
    }
  };
  const cutter = cutJson({
    wants: (part) => part === 'name' || MEMBERS_READ.includes(name),
    piece(part, bytes) {
      const text = decode(bytes).trim();
      if (part === 'item' && !Array.isArray(members[name])) members[name] = [];
      if (text === '') return;
      if (part === 'name') name = String(parse(text));
      else if (part === 'value') members[name] = parse(text);
      else if ((members[name] as unknown[]).push(parse(text)) > MAX_RECORDS)
        throw exportFileErrors.export_too_large();
    },
  });
  return {
    write(chunk) {
      // No UTF-8 has these bytes, and UTF-16 begins with them.
      if (empty && (chunk[0] ?? 0) >= 0xfe) throw exportFileErrors.export_not_utf8();
      empty &&= chunk.length === 0;
      cutter.write(chunk);
      if (cutter.keptBytes() > MAX_PIECE_BYTES) throw exportFileErrors.export_too_large();
    },
    end() {
      if (!cutter.isWhole()) throw unreadable();
      return recordsOf(members);
    },
  };
}

/** The same for a file that is in memory. */
export function readExport(bytes: Uint8Array): StampedRecord[] {
  const reader = exportReader();
  reader.write(bytes);
  return reader.end();
}
