import { create } from 'zustand';
import type { Local } from './rows';
import { listRecords } from './store';
import { useRecords } from './use-records';

const NOBODY: Local<'person'>[] = [];
const useChoice = create<{ personId: string | null }>(() => ({ personId: null }));

/** The people in the member's care. Empty for someone who keeps only their own records. */
export function usePeople(): Local<'person'>[] {
  return useRecords(['person'], ['people'], () => listRecords('person')).data ?? NOBODY;
}

/** Whose records Records, charts and new entries are about. Null is the member. */
export function useActivePersonId(): string | null {
  const chosen = useChoice((choice) => choice.personId);
  return usePeople().find(({ id }) => id === chosen)?.id ?? null;
}

export function setActivePerson(personId: string | null): void {
  useChoice.setState({ personId });
}
