import Storage from 'expo-sqlite/kv-store';

/** Small values that must be there before the first paint: preferences, drafts, cached replies. */
export const keyValue = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
  remove: (key: string): void => void Storage.removeItemSync(key),
  keys: (): string[] => Storage.getAllKeysSync(),
  /** Hears of a write from another tab. A phone has none. */
  watch: (_key: string, _changed: () => void): void => undefined,
};
