// An export's records, fitted into an account that may have been used since, or begun anew.
import { declarationOf } from '../../contract/records/kinds';
import type { StampedRecord } from '../../contract/records/sync';
import { deviceOfMark } from '../../contract/records/trace';
import { nameKey } from '../text/text';
import { traceOf, type Body } from './cells';
import { editedRecord, type Author } from './edit';
import { mergeRecords } from './merge';

/** A person who was entered again under the same name is the same person, and gets their records. */
export function withPeopleMatched(
  records: StampedRecord[],
  here: { id: string; name: string }[],
): StampedRecord[] {
  const inFile = records.filter(({ kind }) => kind === 'person');
  const reentered = here.filter(({ id }) => !inFile.some((person) => person.id === id));
  const matches = new Map<string, string>();
  for (const { id, body } of inFile.filter((one) => !here.some(({ id }) => id === one.id))) {
    const place = reentered.findIndex(({ name }) => nameKey(name) === nameKey(String(body?.name)));
    const [match] = place < 0 ? [] : reentered.splice(place, 1);
    if (match) matches.set(id, match.id);
  }
  // The id also stands in the id of the person's card, and among losing values.
  const rehomed = (record: StampedRecord): StampedRecord => {
    const from = String(record.body?.personId);
    const to = matches.get(from);
    return to ? JSON.parse(JSON.stringify(record).replaceAll(from, to)) : record;
  };
  return records.filter(({ id }) => !matches.has(id)).map(rehomed);
}

/** The devices and the whole write that a copy stems from. */
function originsOf(record: StampedRecord): string[] {
  const { seen, floor } = traceOf(record);
  return [...seen, ...(floor ? [floor] : [])].map(deviceOfMark);
}

const filledIn = (body: Body): Body =>
  Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));

/**
 * Merges as sync would. But two cards that were begun apart are not an older and a newer one: the
 * file's fills what is blank here, and where both say something, the file's is kept as a losing value.
 */
export function importedOver(
  held: StampedRecord,
  fromFile: StampedRecord,
  author: Author,
): StampedRecord {
  const origins = originsOf(held);
  const isRelated = originsOf(fromFile).some((origin) => origins.includes(origin));
  if (!declarationOf(held.kind)?.merge.startsBlank || isRelated || !held.body || !fromFile.body)
    return mergeRecords(fromFile, held);
  // The file writes as a device of its own, so that importing it again changes nothing.
  const device = fromFile.writeId.slice(0, 13);
  if (origins.includes(device)) return held;
  const blank = Object.fromEntries(Object.keys(held.body).map((field) => [field, null]));
  const filled = editedRecord(held, blank, filledIn(fromFile.body), { ...author, device });
  return editedRecord(filled, blank, filledIn(held.body), author);
}
