import { create } from 'zustand';
import { accountValue } from '../storage/account-value';

interface ReminderStatus {
  /** There is a dose, visit or refill to remind of. */
  wanted: boolean;
  /** The time of the first reminder that the plan leaves out. */
  runsOutAt: number | null;
  failed: boolean;
}

export const NOTHING_PLANNED: ReminderStatus = { wanted: false, runsOutAt: null, failed: false };

/** How the last planning went. Each planning gives a new object. */
export const useReminderStatus = create<ReminderStatus>(() => NOTHING_PLANNED);

export interface ZoneChange {
  at: number;
  gaps: {
    name: string;
    date?: string;
    time: string;
    gapMinutes: number;
    usualMinutes: number;
  }[];
}

/** What the banner has to tell until the member has seen it. */
export const thingsToTell = accountValue('reminder-notices', {
  zone: null as ZoneChange | null,
  obstacle: true,
});
