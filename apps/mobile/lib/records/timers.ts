// A symptom's timer is its moment of starting, kept on the device. So it runs with the app closed.
import { MAX_DURATION_MINUTES } from '@rare/core/contract/records/symptoms';
import { groupBy } from '@rare/core/rules/groups';
import { durationOf } from '@rare/core/rules/symptoms/episodes';
import { listSymptoms, symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import { newId } from '../ids';
import { accountValue } from '../storage/account-value';
import { getRecord, listRecords, type Undo } from './store';
import { loadSymptoms, saveEntry } from './symptoms';

export interface TimedSymptom {
  symptomId: string;
  personId: string | null;
  name: string;
}

export interface Timer extends TimedSymptom {
  /** The entry's, known from the start so that a dose can be linked to it meanwhile. */
  id: string;
  startedAt: number;
  stoppedAt?: number;
  saved?: boolean;
}

const stored = accountValue('symptom-timers', { timers: [] as Timer[] });

export const useTimers = (): Timer[] => stored.useValue().timers;

export const unsavedTimers = (): Timer[] => stored.get().timers.filter(({ saved }) => !saved);

/** The timed symptoms of everyone in the household. */
export async function loadTimedSymptoms(): Promise<TimedSymptom[]> {
  const byPerson = groupBy(await listRecords('symptom'), ({ personId }) => String(personId));
  return [...byPerson.values()].flatMap((items) =>
    listSymptoms(items)
      .filter(({ timed, hidden }) => timed && !hidden)
      .map(({ id, name }) => ({ symptomId: id, personId: items[0].personId, name })),
  );
}

/** A second tap leaves a running timer alone. */
export function startTimer(symptom: TimedSymptom): void {
  const { timers } = stored.get();
  const isSame = ({ symptomId }: Timer): boolean => symptomId === symptom.symptomId;
  if (timers.some((timer) => isSame(timer) && !timer.saved)) return;
  const started = { ...symptom, id: newId(), startedAt: Date.now() };
  stored.set({ timers: [started, ...timers.filter((timer) => !isSame(timer))] });
}

/** Puts a timer in place of itself, or back among the others. Null takes it away. */
export function keepTimer(id: string, timer: Timer | null): void {
  const others = stored.get().timers.filter((other) => other.id !== id);
  const timers = [...others, ...(timer ? [timer] : [])].sort((a, b) => b.startedAt - a.startedAt);
  try {
    stored.set({ timers });
  } catch {
    // The device is full. The change holds until the app closes, and no entry fails over it.
  }
}

export function secondsOn({ startedAt, stoppedAt }: Timer, now: number): number {
  const seconds = Math.floor(((stoppedAt ?? now) - startedAt) / 1000);
  return Math.min(Math.max(0, seconds), MAX_DURATION_MINUTES * 60);
}

export function stopTimer(timer: Timer): Timer {
  const current = stored.get().timers.find(({ id }) => id === timer.id) ?? timer;
  const stopped = { ...current, stoppedAt: current.stoppedAt ?? Date.now() };
  keepTimer(timer.id, stopped);
  return stopped;
}

/** Saves a stopped timer as an entry. Undoing that lets it run on. */
export async function saveTimer(timer: Timer, severity: number): Promise<Undo> {
  const { id, personId, symptomId, name, startedAt } = timer;
  // The app may have closed just after saving it, or an Undo have left it because it was edited.
  const entry = (await getRecord('symptomEntry', id)) ?? undefined;
  const input = {
    personId,
    symptomName: symptomWithId(await loadSymptoms(personId), symptomId)?.name ?? name,
    severity,
    occurredAt: new Date(Math.min(startedAt, Date.now())).toISOString(),
    ...durationOf(Math.max(1, secondsOn(timer, Date.now()))),
    note: entry?.note ?? null,
    triggers: entry?.triggers ?? [],
  };
  const undo = await saveEntry(id, input, entry);
  keepTimer(id, { ...timer, saved: true });
  return async () => {
    await undo();
    keepTimer(id, { id, personId, symptomId, name, startedAt });
  };
}
