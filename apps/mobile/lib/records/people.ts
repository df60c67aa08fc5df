import { errors } from '@rare/core/contract/errors';
import type { Saved } from '@rare/core/contract/records/kinds';
import { nameKey } from '@rare/core/rules/text/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { commonText } from '../../locales/common';
import { peopleText } from '../../locales/people';
import { currentRecordsAccount } from '../account/session';
import { currentLanguage, useText } from '../i18n/text';
import { newId } from '../ids';
import { accountValue } from '../storage/account-value';
import { recordsDatabase } from './database';
import type { Local } from './rows';
import { listRecords, saveRecords } from './store';
import { useRecords } from './use-records';

const MAX_PEOPLE = 20;
const NOBODY: Local<'person'>[] = [];
const OWN_KINDS = ['medication', 'visit', 'symptom'] as const;
const choice = accountValue<{ personId?: string | null }>('active-person', {});

/**
 * People removed on one device while another, offline, added a medicine, visit or renewal. They are
 * listed until the member decides, so that its reminders and doses still say whose they are.
 */
async function removedWithRecordsLeft(unnamed: string): Promise<Local<'person'>[]> {
  const account = currentRecordsAccount() ?? '';
  const rows = await recordsDatabase.read((sql) =>
    sql.getAllAsync<{ id: string; updatedAt: string; name: string }>(
      `select id, updated_at as updatedAt, coalesce(trace ->> '$.kept.name', ?3) as name
       from records
       where account = ?1 and body is null and id in (
         select body ->> 'personId' from records
         where account = ?1 and body is not null and kind in ('medication', 'renewal')
         union select body ->> 'personId' from records
         where account = ?1 and body is not null and kind = 'visit' and at > ?2)`,
      [account, new Date().toISOString(), unnamed],
    ),
  );
  return rows.map((row) => ({ ...row, pending: false, refused: null }));
}

interface Household {
  /** By name, so that the order is the same on every device. */
  people: Local<'person'>[];
  /** Whose records show until the member chooses: their own, unless they keep only others'. */
  usualId: string | null;
}

async function keepsOwnRecords(): Promise<boolean> {
  const found = OWN_KINDS.map((kind) => listRecords(kind, { personId: null, limit: 1 }));
  return (await Promise.all(found)).some((records) => records.length > 0);
}

/** Everyone whose reminders may ring, by id. */
export async function loadPersonNames(): Promise<Map<string, string>> {
  const unnamed = peopleText.in(currentLanguage())('unnamed');
  const lists = await Promise.all([listRecords('person'), removedWithRecordsLeft(unnamed)]);
  return new Map(lists.flat().map(({ id, name }) => [id, name]));
}

export function useHousehold(): UseQueryResult<Household> {
  const unnamed = useText(peopleText)('unnamed');
  return useRecords(['person', ...OWN_KINDS], ['people', unnamed], async () => {
    const [people, removed] = await Promise.all([
      listRecords('person'),
      removedWithRecordsLeft(unnamed),
    ]);
    const [first] = people.sort((a, b) => a.name.localeCompare(b.name));
    const usualId = first && !(await keepsOwnRecords()) ? first.id : null;
    return { people: [...people, ...removed], usualId };
  });
}

/** The people in the member's care. Empty for someone who keeps only their own records. */
export function usePeople(): Local<'person'>[] {
  return useHousehold().data?.people ?? NOBODY;
}

/** The name of someone in the member's care. The member has none here. */
export function usePersonName(personId: string | null): string | undefined {
  return usePeople().find(({ id }) => id === personId)?.name;
}

/** The member and everyone in their care. Empty for someone who keeps only their own records. */
export function usePersonOptions(): { value: string | null; label: string }[] {
  const me = { value: null, label: useText(commonText)('me') };
  const people = usePeople().map(({ id, name }) => ({ value: id, label: name }));
  return people.length > 0 ? [me, ...people] : [];
}

/** Says whose a record is, where there is more than one person that it could be. */
export function useWhose(): (personId: string | null) => string | undefined {
  const options = usePersonOptions();
  return (personId) => options.find(({ value }) => value === personId)?.label;
}

/** Reads a choice that can outlast its person, such as a draft's. It then falls to the member. */
export function useListedPerson(): (personId: string | null) => string | null {
  const people = useHousehold().data?.people;
  // Until the list is there, the choice stands.
  return (personId) => (!people || people.some(({ id }) => id === personId) ? personId : null);
}

/** Whose records Records, charts and new entries are about. Null is the member. */
export function useActivePersonId(): string | null {
  const { personId } = choice.useValue();
  const listed = useListedPerson();
  const household = useHousehold().data;
  if (!household || personId === null) return personId ?? null;
  return listed(personId ?? null) ?? household.usualId;
}

export function setActivePerson(personId: string | null): void {
  try {
    choice.set({ personId });
  } catch {
    // The device is full. The choice holds until the app closes, and no save fails over it.
  }
}

/** Adds a person, or renames one. Names differ, so that a reminder leaves no doubt whose it is. */
export async function savePerson(name: string, seen?: Saved<'person'>): Promise<void> {
  const id = seen?.id ?? newId();
  const people = await listRecords('person');
  const others = people.filter((person) => person.id !== id);
  if (others.some((person) => nameKey(person.name) === nameKey(name)))
    throw errors.invalid_input({ name: 'same_person_name' });
  if (others.length >= MAX_PEOPLE)
    throw errors.invalid_input({ name: `too_many_people:${MAX_PEOPLE}` });
  const kind = 'person';
  // Naming someone who was removed with records left brings them back.
  const from = others.length < people.length && seen;
  await saveRecords([from ? { kind, id, from, to: { name } } : { kind, id, body: { name } }]);
}

/** Deletes a person with every record of theirs, and those under their medications, or nothing. */
export async function removePerson(personId: string): Promise<void> {
  await saveRecords([{ kind: 'person', id: personId, body: null }]);
}
