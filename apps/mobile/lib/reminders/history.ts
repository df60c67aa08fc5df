import { DAY_MS } from '@rare/core/rules/local-time';
import { accountValue } from '../storage/account-value';

const KEPT_MS = 14 * DAY_MS;
const MAX_KEPT = 200;

/** A reminder as the notification center lists it. */
export interface PastReminder {
  id: string;
  kind: 'dose' | 'visit' | 'refill' | 'renewal';
  at: number;
  link: string;
  /** The medicines, the hospital, or what is to be renewed. */
  subject: string;
  personName: string | null;
  /** When the dose or visit is, or the day on which the stock or renewal runs out. */
  when: string;
  /** The visit or renewal, or the medications. It is gone when all of them are. */
  recordIds: string[];
  read: boolean;
}

export const reminderHistory = accountValue('reminder-history', { past: [] as PastReminder[] });

/** The system does not say what it showed while the app was closed, so the last plan is kept. */
const lastPlan = accountValue('reminder-plan', { coming: [] as PastReminder[] });

/** Moves what has come due into the history. What no longer needs attention counts as read. */
export function advanceHistory(coming: PastReminder[], stillDue: Set<string>, now: number): void {
  const arrived = lastPlan.get().coming.filter(({ id, at }) => at <= now || stillDue.has(id));
  const earlier = reminderHistory.get().past.filter(({ id }) => !arrived.some((a) => a.id === id));
  const past = [...arrived, ...earlier]
    .map((one) => ({ ...one, at: Math.min(one.at, now), read: one.read || !stillDue.has(one.id) }))
    .filter(({ at }) => at > now - KEPT_MS)
    .sort((a, b) => b.at - a.at)
    .slice(0, MAX_KEPT);
  reminderHistory.set({ past });
  lastPlan.set({ coming: coming.slice(0, MAX_KEPT) });
}

/** The medicines or hospital of a coming reminder, which its notification may not name. */
export function comingReminderSubject(id: string): string | undefined {
  return lastPlan.get().coming.find((one) => one.id === id)?.subject;
}

export function isHistoryBehind(now: number): boolean {
  return lastPlan.get().coming.some(({ at }) => at <= now);
}

/** Marks one as read, or all. */
export function markRemindersRead(id?: string): void {
  const past = reminderHistory
    .get()
    .past.map((one) => (id === undefined || one.id === id ? { ...one, read: true } : one));
  reminderHistory.set({ past });
}
