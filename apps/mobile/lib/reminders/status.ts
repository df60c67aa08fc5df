import { create } from 'zustand';

interface ReminderStatus {
  /** There is a dose, visit or refill to remind of. */
  wanted: boolean;
}

/** How the last planning went. */
export const useReminderStatus = create<ReminderStatus>(() => ({ wanted: false }));
