import { DAY_MS } from '@rare/core/rules/local-time';
import { remindersText } from '../../locales/reminders';
import { currentRecordsAccount } from '../account/session';
import { currentLanguage, type KeyOf } from '../i18n/text';
import { newId } from '../ids';
import { mayRingLate, TELLING_TEST_SECONDS } from './exact-alarms';
import * as system from './system';

/** Long enough to lock the phone and see the test as a real reminder would look. */
const TEST_DELAY_SECONDS = 5;

type Phrase = KeyOf<typeof remindersText>;

/** Shows a message of the app's own, which is no part of the plan. */
export async function showAppNotification(
  title: Phrase,
  body: Phrase,
  link: string,
  delayMs = 0,
): Promise<void> {
  const accountId = currentRecordsAccount();
  if (!accountId) return;
  const t = remindersText.in(currentLanguage());
  const at = Date.now() + delayMs;
  await system.prepare();
  await system.schedule({
    id: `${title}:${delayMs}:${newId()}`,
    accountId,
    source: 'app',
    channel: 'doses',
    at,
    expiresAt: at + DAY_MS,
    title: t(title),
    body: t(body),
    link,
  });
}

/** Gives the seconds until it rings. */
export async function sendTestReminder(): Promise<number> {
  // iOS has room for one test only.
  for (const id of (await system.pending()).keys()) {
    if (id.startsWith('test:')) await system.cancel(id);
  }
  const seconds = mayRingLate() ? TELLING_TEST_SECONDS : TEST_DELAY_SECONDS;
  await showAppNotification('test', 'testBody', '/reminders', seconds * 1000);
  return seconds;
}
