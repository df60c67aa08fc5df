import { errors } from '@rare/core/contract/errors';
import type { Saved } from '@rare/core/contract/records/kinds';
import type { Visit } from '@rare/core/contract/records/visits';
import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { oneAtATime } from '../turns';
import type { Local } from './rows';
import { getRecord, listRecords, saveRecords } from './store';
import { useRecords } from './use-records';

export type LocalVisit = Local<'visit'>;

/** For how many days Home goes on offering "Mark done" for a visit that has passed. */
const DAYS_TO_MARK = 3;

export const hasPassed = (visit: Visit, now: Date): boolean => new Date(visit.at) <= now;

export const isSameClinic = (a: Visit, b: Visit): boolean =>
  a.hospitalName === b.hospitalName && a.department === b.department;

export const openQuestions = (visit: Visit): string[] =>
  visit.questions.filter(({ asked }) => !asked).map(({ text }) => text);

export function saveVisit(id: string, body: Visit): Promise<void> {
  return saveRecords([{ kind: 'visit', id, body }]);
}

const inTurn = oneAtATime();

/** Changes a visit as it is stored now. Changes take turns, so that two quick taps both count. */
export function changeVisit(
  id: string,
  change: (visit: Saved<'visit'>) => Partial<Visit>,
): Promise<void> {
  return inTurn(async () => {
    const visit = await getRecord('visit', id);
    if (!visit) throw errors.not_found();
    await saveVisit(id, { ...visit, ...change(visit) });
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
