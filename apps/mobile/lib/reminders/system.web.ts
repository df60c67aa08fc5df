import { remindersText } from '../../locales/reminders';
import { useFeedback } from '../feedback';
import { currentLanguage } from '../i18n/text';
import type { Notice, Press } from './notice';
import type * as phone from './system';

// A browser cannot schedule a notification, so the page keeps the list and a timer.

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, Notice>();
const raised = new Map<string, { notice: Notice; close(): unknown }>();
const listeners = new Set<(press: Press) => unknown>();
let timer: ReturnType<typeof setTimeout> | undefined;

function open(notice: Notice): void {
  for (const listener of listeners) listener({ notice, action: 'open', opensApp: true });
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.pressedNotice) open(data.pressedNotice);
});

async function notifySystem(notice: Notice): Promise<void> {
  const { id: tag, title, body, channel } = notice;
  const options = { body, tag, data: notice, requireInteraction: channel !== 'updates' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(notice);
    };
    raised.set(tag, { notice, close: () => notification.close() });
  } catch {
    // Phones' browsers refuse the constructor, and notify through the service worker only.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, options);
    const close = async (): Promise<void> =>
      (await worker?.getNotifications({ tag }))?.forEach((one) => one.close());
    raised.set(tag, { notice, close });
  }
}

function raise(notice: Notice): void {
  const label = remindersText.in(currentLanguage())('open');
  const action = { label, onPress: () => open(notice) };
  useFeedback.setState({ toast: { message: notice.title, reminder: true, action } });
  if (globalThis.Notification?.permission === 'granted') {
    // The toast and the notification center remain if the browser refuses both ways.
    notifySystem(notice).catch(() => undefined);
  }
}

function tick(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const notice of [...waiting.values()].filter(({ at }) => at <= now)) {
    waiting.delete(notice.id);
    if (now < notice.expiresAt) raise(notice);
  }
  const waits = [...waiting.values()].map(({ at }) => at - now);
  if (waits.length > 0) timer = setTimeout(tick, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const CAPACITY: typeof phone.CAPACITY = 250;

export const prepare: typeof phone.prepare = async () => undefined;

export const schedule: typeof phone.schedule = async (notice) => {
  waiting.set(notice.id, notice);
  tick();
};

export const cancel: typeof phone.cancel = async (id) => void waiting.delete(id);

export const dismiss: typeof phone.dismiss = async (id) => {
  await raised.get(id)?.close();
  raised.delete(id);
};

export const pending: typeof phone.pending = async () => new Map(waiting);

export const shown: typeof phone.shown = async () =>
  new Map([...raised].map(([id, { notice }]) => [id, notice]));

export const onPress: typeof phone.onPress = (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};
