import { remindersText } from '../../locales/reminders';
import { useFeedback } from '../feedback';
import { currentLanguage } from '../i18n/text';
import { ringOf, type DeviceMessage, type Press } from './message';
import type * as phone from './system';

// A browser cannot schedule a notification, so the page keeps the list and a timer.

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, DeviceMessage>();
const raised = new Map<string, { message: DeviceMessage; close(): unknown }>();
const listeners = new Set<(press: Press) => unknown>();
let timer: ReturnType<typeof setTimeout> | undefined;

function open(message: DeviceMessage): void {
  const ring = ringOf(message, message.at);
  for (const listener of listeners) listener({ message: ring, action: 'open', opensApp: true });
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.pressedMessage) open(data.pressedMessage);
});

async function notifySystem(message: DeviceMessage): Promise<void> {
  const { id: tag, title, body, channel } = message;
  const options = { body, tag, data: message, requireInteraction: channel !== 'updates' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(message);
    };
    raised.set(tag, { message, close: () => notification.close() });
  } catch {
    // Phones' browsers refuse the constructor, and notify through the service worker only.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, options);
    const close = async (): Promise<void> =>
      (await worker?.getNotifications({ tag }))?.forEach((one) => one.close());
    raised.set(tag, { message, close });
  }
}

function raise(message: DeviceMessage): void {
  const label = remindersText.in(currentLanguage())('open');
  const action = { label, onPress: () => open(message) };
  useFeedback.setState({ toast: { message: message.title, reminder: true, action } });
  if (globalThis.Notification?.permission === 'granted') {
    // The toast and the notification center remain if the browser refuses both ways.
    notifySystem(message).catch(() => undefined);
  }
}

function tick(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const message of [...waiting.values()].filter(({ at }) => at <= now)) {
    waiting.delete(message.id);
    if (now < message.expiresAt) raise(message);
  }
  const waits = [...waiting.values()].map(({ at }) => at - now);
  if (waits.length > 0) timer = setTimeout(tick, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** An open page plans again every hour, so the first week is enough. */
export const LIMITS: typeof phone.LIMITS = { capacity: 250 };

export const removeOldChannels: typeof phone.removeOldChannels = async () => undefined;

export const prepare: typeof phone.prepare = async () => undefined;

export const schedule: typeof phone.schedule = async (message) => {
  waiting.set(message.id, message);
  tick();
};

export const cancel: typeof phone.cancel = async (id) => void waiting.delete(id);

export const dismiss: typeof phone.dismiss = async (id) => {
  await raised.get(id)?.close();
  raised.delete(id);
};

export const pending: typeof phone.pending = async () => new Map(waiting);

export const shown: typeof phone.shown = async () =>
  new Map([...raised].map(([id, { message }]) => [id, ringOf(message, message.at)]));

export const onPress: typeof phone.onPress = (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};
