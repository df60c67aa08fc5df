import { keyValue } from './key-value';

export function readStored<Value>(key: string): Value | undefined {
  try {
    return JSON.parse(keyValue.get(key) ?? '') as Value;
  } catch {
    return undefined;
  }
}

/** Undefined removes the key. Throws when the device is full. */
export function writeStored(key: string, value: unknown): void {
  if (value === undefined) keyValue.remove(key);
  else keyValue.set(key, JSON.stringify(value));
}

/** The key of a value that belongs to one account, and goes when it signs out. */
export function accountKey(accountId: string | undefined, name: string): string {
  return `account:${accountId ?? 'guest'}:${name}`;
}

/** Every account that has a value on this device. */
export function storedAccounts(): string[] {
  const owners = keyValue.keys().flatMap((key) => /^account:([^:]+):/.exec(key)?.[1] ?? []);
  return [...new Set(owners)].filter((owner) => owner !== 'guest');
}

/** The text of all that is stored for an account, such as its drafts. */
export function accountValuesText(accountId: string): string {
  const keys = keyValue.keys().filter((key) => key.startsWith(accountKey(accountId, '')));
  return keys.map((key) => keyValue.get(key)).join();
}

export function removeAccountValues(accountId: string): void {
  const prefix = accountKey(accountId, '');
  for (const key of keyValue.keys()) if (key.startsWith(prefix)) keyValue.remove(key);
}

/** For what the app can do without, such as a draft. False when the device is full. */
export function tryToStore(key: string, value: unknown): boolean {
  try {
    writeStored(key, value);
    return true;
  } catch {
    return false;
  }
}
