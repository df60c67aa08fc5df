import { SNOOZE_MINUTES } from '@rare/core/rules/reminders/reminders';
import { remindersText } from '../../locales/reminders';
import { currentRecordsAccount } from '../account/session';
import { toast, toastError } from '../feedback';
import { currentLanguage } from '../i18n/text';
import { openPath } from '../links';
import { markNotificationRead } from '../queries/notifications';
import { dropCopiesOlderThan } from '../queries/outdate';
import { logDoses } from '../records/doses';
import { accountValue } from '../storage/account-value';
import { oneAtATime } from '../turns';
import { noteTestRing } from './exact-alarms';
import { markRemindersRead } from './history';
import type { Press } from './message';
import { showAppNotification } from './raise';
import { refreshReminders } from './refresh';
import { snooze } from './snoozes';
import * as system from './system';

const REMEMBERED = 50;

/** Android reports one press to its task, to the open app, and again at the next start. */
const pressed = accountValue('reminder-presses', { done: [] as string[] });

async function pressButton({ message, action, opensApp }: Press): Promise<void> {
  const key = `${message.id}@${message.at}:${action}`;
  if (action === 'open' || pressed.get().done.includes(key)) return;
  const doses = message.doses ?? [];
  if (action === 'snooze') snooze(doses, Date.now());
  else await logDoses(doses, action);
  pressed.set({ done: [key, ...pressed.get().done].slice(0, REMEMBERED) });
  await system.dismiss(message.id);
  if (action === 'snooze' && opensApp) {
    toast(remindersText.in(currentLanguage())('snoozed', { count: SNOOZE_MINUTES }));
  }
}

async function handle(press: Press): Promise<void> {
  const { message, opensApp } = press;
  if (message.accountId !== currentRecordsAccount()) return refreshReminders();
  if (opensApp && message.source === 'server') dropCopiesOlderThan(message.at, message.link);
  if (opensApp) openPath(message.link);
  if (message.source === 'server') void markNotificationRead(message.id);
  noteTestRing(message);
  if (message.source !== 'plan') return;
  try {
    await pressButton(press);
  } catch (error) {
    if (opensApp) toastError(error);
    else await showAppNotification('notSaved', 'notSavedBody', message.link);
  }
  await refreshReminders();
  markRemindersRead(message.reminderId);
}

const inTurn = oneAtATime();

export const pressesHandled = (): Promise<void> => inTurn(async () => undefined);

/** Acts on a tap or a button, one at a time, and once however often it is reported. */
export function handlePress(press: Press): Promise<unknown> {
  return inTurn(() => handle(press)).catch(toastError);
}
