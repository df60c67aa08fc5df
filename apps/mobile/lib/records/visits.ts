import { errors } from '@rare/core/contract/errors';
import type { Saved } from '@rare/core/contract/records/kinds';
import type { Visit } from '@rare/core/contract/records/visits';
import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { listItems, newItemId } from '@rare/core/rules/records/list-items';
import type { UseQueryResult } from '@tanstack/react-query';
import { newId } from '../ids';
import type { Local } from './rows';
import { getRecord, listRecords, saveRecords, type Undo } from './store';
import { useRecords } from './use-records';

export type LocalVisit = Local<'visit'>;

/** For how many days Home goes on offering "Mark done" for a visit that has passed. */
const DAYS_TO_MARK = 3;

export const hasPassed = (visit: Visit, now: Date): boolean => new Date(visit.at) <= now;

export const isSameClinic = (a: Visit, b: Visit): boolean =>
  a.hospitalName === b.hospitalName && a.department === b.department;

export const openQuestions = (visit: Visit): string[] =>
  visit.questions.filter(({ asked }) => !asked).map(({ text }) => text);

/** Refuses a second booking of the same clinic at the same time. */
export async function addVisit(id: string, body: Visit): Promise<void> {
  const later = await listRecords('visit', { personId: body.personId, from: body.at });
  if (later.some((other) => other.id !== id && other.at === body.at && isSameClinic(other, body)))
    throw errors.invalid_input({ at: 'visit_exists' });
  await saveRecords([{ kind: 'visit', id, body }]);
}

/** Writes the fields of `to` that differ from the visit as the member saw it. */
export function editVisit(seen: Saved<'visit'>, to: Partial<Visit>): Promise<Undo> {
  return saveRecords([{ kind: 'visit', id: seen.id, from: seen, to }]);
}

export function addQuestion(seen: Saved<'visit'>, text: string): Promise<Undo> {
  const added = { id: newItemId(seen.questions, Date.now(), newId()), text, asked: false };
  return editVisit(seen, { questions: [...listItems(seen.questions), added] });
}

export function tickQuestion(seen: Saved<'visit'>, id: string, asked: boolean): Promise<Undo> {
  const all = listItems(seen.questions);
  return editVisit(seen, {
    questions: all.map((one) => (one.id === id ? { ...one, asked } : one)),
  });
}

/** Its Undo does nothing once the same question has been written again. */
export async function removeQuestion(seen: Saved<'visit'>, id: string): Promise<Undo> {
  const all = listItems(seen.questions);
  const text = all.find((one) => one.id === id)?.text;
  const undo = await editVisit(seen, { questions: all.filter((one) => one.id !== id) });
  return async () => {
    const now = await getRecord('visit', seen.id);
    if (!now?.questions.some((one) => one.text === text)) await undo();
  };
}

/** The visit that was booked from this one, or else the next at the same clinic. */
export function useFollowingVisit(visit: Saved<'visit'>): UseQueryResult<LocalVisit | null> {
  const { id, personId, at, hospitalName, department } = visit;
  const key = ['following', id, personId, at, hospitalName, department];
  return useRecords(['visit'], key, async () => {
    const later = await listRecords('visit', { personId, from: at });
    const booked = later.find(({ follows }) => follows === id);
    return booked ?? later.find((other) => other.at > at && isSameClinic(other, visit)) ?? null;
  });
}

/** Everyone's next visit, and the latest that has just passed without being marked done. */
export function useVisitsInView(now: Date): LocalVisit[] | undefined {
  const from = momentOf(shiftDay(dayOf(now), -DAYS_TO_MARK)).toISOString();
  const { data } = useRecords(['visit'], ['visitsFrom', from], () =>
    listRecords('visit', { from, limit: 50 }),
  );
  if (!data) return undefined;
  const open = data.filter(({ done }) => !done);
  const passed = open.filter((visit) => hasPassed(visit, now));
  return [...passed.slice(-1), ...open.slice(passed.length, passed.length + 1)];
}
