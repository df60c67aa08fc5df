import { newId } from '../ids';
import { accountValue } from '../storage/account-value';

/** The name is undefined until one has been given, and null once it has been taken away. */
export const storedDevice = accountValue<{ id?: string; name?: string | null }>('this-device', {});

/** What this device signs its dose logs with. */
export function thisDevice(): { id: string; name: string | null } {
  const { id = newId().slice(0, 8), name = null } = storedDevice.get();
  try {
    storedDevice.set({ id });
  } catch {
    // The device is full. The id holds until the app closes, and no dose fails over it.
  }
  return { id, name };
}

export function useThisDevice(): { id?: string; name?: string | null } {
  return storedDevice.useValue();
}
