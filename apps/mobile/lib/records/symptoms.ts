import type { RecordEdit, RecordWrite, Saved } from '@rare/core/contract/records/kinds';
import type { Symptom, SymptomEntryInput } from '@rare/core/contract/records/symptoms';
import { tally } from '@rare/core/rules/groups';
import { DAY_MS } from '@rare/core/rules/local-time';
import { countTriggers, momentsOf, type DayRange } from '@rare/core/rules/symptoms/pattern';
import { groupBySymptom, listSymptoms, symptomNamed } from '@rare/core/rules/symptoms/symptom-list';
import type { ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { newId } from '../ids';
import type { Local, RecordFilter } from './rows';
import { listRecords, saveRecords, type Undo } from './store';
import { useRecords } from './use-records';

type Entry = Local<'symptomEntry'>;

/** How much history decides which symptoms and triggers are offered first. */
const RECENT = { days: 90, entries: 40 };

export async function loadSymptoms(personId: string | null): Promise<ListedSymptom[]> {
  return listSymptoms(await listRecords('symptom', { personId }));
}

export interface SymptomChoices {
  /** The whole list, hidden ones too, the most logged of late first. */
  symptoms: ListedSymptom[];
  triggers: string[];
  sites: string[];
}

async function loadChoices(personId: string | null): Promise<SymptomChoices> {
  const from = new Date(Date.now() - RECENT.days * DAY_MS).toISOString();
  const [symptoms, recent] = await Promise.all([
    loadSymptoms(personId),
    listRecords('symptomEntry', { personId, from, newestFirst: true, limit: RECENT.entries }),
  ]);
  const uses = ({ ids }: ListedSymptom): number =>
    recent.filter(({ symptomId }) => ids.includes(symptomId)).length;
  return {
    symptoms: symptoms.sort((a, b) => uses(b) - uses(a)),
    triggers: countTriggers(recent).map(({ name }) => name),
    sites: tally(recent.flatMap(({ sites }) => sites ?? [])).map(({ name }) => name),
  };
}

export function useSymptomChoices(personId: string | null): UseQueryResult<SymptomChoices> {
  return useRecords(['symptom', 'symptomEntry'], ['symptomChoices', personId], () =>
    loadChoices(personId),
  );
}

/** One symptom's entries, those of merged names included, newest first. */
export async function loadEntriesOf(ids: string[], filter: RecordFilter): Promise<Entry[]> {
  const lists = await Promise.all(
    ids.map((subject) => listRecords('symptomEntry', { ...filter, subject, newestFirst: true })),
  );
  return lists.flat().sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
}

/** The latest entry of a symptom, or the one before a moment. */
export function useLastEntry(symptom?: ListedSymptom, before?: string): Entry | undefined {
  const ids = symptom?.ids ?? [];
  return useRecords(['symptomEntry'], ['lastEntry', ids, before], () =>
    loadEntriesOf(ids, { before, limit: 1 }),
  ).data?.[0];
}

/** One person's entries in a range under today's names, the most logged symptom first. */
export async function loadEntriesBySymptom(
  personId: string | null,
  range: DayRange,
): Promise<{ name: string; entries: Entry[] }[]> {
  const entries = await listRecords('symptomEntry', { personId, ...momentsOf(range) });
  return groupBySymptom(await loadSymptoms(personId), entries);
}

/** The edits that change list items. Entries are never rewritten. */
export function changeItems(items: Saved<'symptom'>[], to: Partial<Symptom>): RecordEdit[] {
  return items.map((item) => ({ kind: 'symptom', id: item.id, from: item, to }));
}

/** The writes that save an entry. A new name joins the person's list, and a hidden one shows again. */
export async function entryWrites(
  id: string,
  input: SymptomEntryInput,
  { stored, timed }: { stored?: Saved<'symptomEntry'>; timed?: boolean } = {},
): Promise<(RecordWrite | RecordEdit)[]> {
  const { personId, symptomName } = input;
  const known = symptomNamed(await loadSymptoms(personId), symptomName);
  const unmoved = stored && known?.ids.includes(stored.symptomId);
  const link = unmoved
    ? { symptomId: stored.symptomId, symptomName: stored.symptomName }
    : { symptomId: known?.id ?? newId(), symptomName: known?.name ?? symptomName };
  const kind = 'symptomEntry';
  const body = { ...input, ...link };
  const entry: RecordWrite | RecordEdit = stored
    ? { kind, id, from: stored, to: body }
    : { kind, id, body };
  if (!known) {
    const item = { personId, name: symptomName, ...(timed && { timed }) };
    return [entry, { kind: 'symptom', id: link.symptomId, body: item }];
  }
  const change = {
    ...(known.hidden && !unmoved && { hidden: false }),
    ...(timed !== undefined && timed !== known.timed && { timed }),
  };
  return Object.keys(change).length > 0 ? [entry, ...changeItems(known.own, change)] : [entry];
}

export async function saveEntry(
  id: string,
  input: SymptomEntryInput,
  stored?: Saved<'symptomEntry'>,
): Promise<Undo> {
  return saveRecords(await entryWrites(id, input, { stored }));
}

export async function hasEntries({ ids }: ListedSymptom): Promise<boolean> {
  return (await loadEntriesOf(ids, { limit: 1 })).length > 0;
}
