import { hasCode } from '@rare/core/contract/errors';
import { dayOf } from '@rare/core/rules/local-time';
import { planReminders, type ReminderRecords } from '@rare/core/rules/reminders/reminder-plan';
import type { Reminder } from '@rare/core/rules/reminders/reminders';
import { currentRecordsAccount } from '../account/session';
import { currentLanguage } from '../i18n/text';
import { loadPersonNames } from '../records/people';
import { loadCurrentRegimens, loadStocks } from '../records/regimens';
import { listRecords } from '../records/store';
import { sharedRuns } from '../turns';
import { checkDoseCalendar } from './dose-calendar';
import { advanceHistory } from './history';
import { reconcile } from './reconcile';
import { reminderSettings } from './settings';
import { snoozed } from './snoozes';
import { NOTHING_PLANNED, useReminderStatus } from './status';
import * as system from './system';
import { centerEntries, wordReminder, type Reader } from './wording';
import { noteZone } from './zone';

// The first planning of each run sets everything: Android forgets a force-stopped app's alarms,
// yet goes on listing them.
let rewriteNext = true;

async function loadRecords(now: Date): Promise<ReminderRecords> {
  const settings = reminderSettings.get();
  const regimens = settings.doses ? await loadCurrentRegimens(now) : [];
  return {
    regimens,
    stocks: await loadStocks(regimens, now),
    visits: settings.visits ? await listRecords('visit', { from: now.toISOString() }) : [],
    renewals: settings.renewals ? await listRecords('renewal', { from: dayOf(now) }) : [],
    snoozes: snoozed.get().snoozes,
  };
}

async function planFor(accountId: string, rewrite: boolean): Promise<void> {
  const records = await loadRecords(new Date());
  const people = await loadPersonNames();
  if (currentRecordsAccount() !== accountId) return;

  const now = new Date();
  const { showNames, followUps } = reminderSettings.get();
  const plan = planReminders(records, now, { ...system.LIMITS, followUps });
  const reader: Reader = { accountId, language: currentLanguage(), showNames, people };
  const word = (reminder: Reminder) => wordReminder(reminder, reader);
  const wanted = { accountId, upcoming: plan.upcoming.map(word), due: plan.due.map(word) };
  // Scheduling comes before any write, since the device may be full.
  const failed = !(await reconcile(wanted, rewrite));
  rewriteNext ||= failed;
  if (currentRecordsAccount() !== accountId) return;

  const entries = plan.rings.flatMap((reminder) => centerEntries(reminder, reader));
  advanceHistory(entries, new Set(plan.due.map(({ id }) => id)), now.getTime());
  await checkDoseCalendar(now);
  await noteZone(records.regimens, reader, now);
  useReminderStatus.setState({
    wanted: plan.upcoming.length > 0,
    runsOutAt: plan.runsOutAt,
    failed,
  });
}

/** The last planning did not go through. */
export const isPlanOwed = (): boolean => rewriteNext;

async function runOnce(): Promise<void> {
  const accountId = currentRecordsAccount();
  const rewrite = rewriteNext;
  rewriteNext = false;
  try {
    if (accountId) return await planFor(accountId, rewrite);
    useReminderStatus.setState({ ...NOTHING_PLANNED }, true);
    await reconcile({ accountId, upcoming: [], due: [] }, false);
    // The next account may find no channels or buttons set up.
    rewriteNext = true;
  } catch (error) {
    rewriteNext = true;
    // The tab that has the records does the reminding.
    useReminderStatus.setState({ failed: !hasCode(error, 'records_elsewhere') });
  }
}

const planSoon = sharedRuns(runOnce);

/**
 * Plans for whoever's records are on the device now, and clears the plan if nobody's are. It
 * resolves after a whole planning that began after the call. A failure goes to the banner.
 */
export function refreshReminders({ rewrite = false } = {}): Promise<void> {
  rewriteNext ||= rewrite;
  return planSoon();
}
