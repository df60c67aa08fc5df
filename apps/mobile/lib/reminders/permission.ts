import { create } from 'zustand';
import { readPermission, requestPermission, type Permission } from './system-permission';

/** Whether the system lets the app notify. Undefined until it has been read. */
export const usePermission = create<{ permission?: Permission }>(() => ({}));

/** Reads it again, since the member can change it outside the app. */
export async function refreshPermission(): Promise<Permission> {
  const permission = await readPermission();
  if (permission !== usePermission.getState().permission) usePermission.setState({ permission });
  return permission;
}

/**
 * Shows the system's question, unless it has been answered. Call it after saving something to be
 * reminded of. It never fails, and a save need not wait for it: the answer can take any time.
 */
export async function askForReminders(): Promise<void> {
  try {
    if ((await refreshPermission()) !== 'unasked') return;
    await requestPermission();
    await refreshPermission();
  } catch {
    // The banner goes on offering it.
  }
}
