import { create } from 'zustand';
import { currentRecordsAccount, recordsAccountOf, useSession } from '../account/session';
import { accountKey, readStored, writeStored } from './stored';

export interface AccountValue<Value> {
  get(): Value;
  /** Merges the change in. A guest has nothing to change. */
  set(change: Partial<Value>): void;
  useValue(): Value;
}

/** A stored value of whichever account is on this device. It goes when that account signs out. */
export function accountValue<Value extends object>(
  name: string,
  initial: Value,
): AccountValue<Value> {
  const read = (): Value => ({
    ...initial,
    ...readStored<Value>(accountKey(currentRecordsAccount(), name)),
  });
  const useStore = create<Value>(read);
  useSession.subscribe((now, before) => {
    if (recordsAccountOf(now) !== recordsAccountOf(before)) useStore.setState(read(), true);
  });
  return {
    get: useStore.getState,
    set(change) {
      const value = { ...useStore.getState(), ...change };
      if (!currentRecordsAccount() || JSON.stringify(value) === JSON.stringify(useStore.getState()))
        return;
      useStore.setState(value);
      writeStored(accountKey(currentRecordsAccount(), name), value);
    },
    useValue: () => useStore(),
  };
}
