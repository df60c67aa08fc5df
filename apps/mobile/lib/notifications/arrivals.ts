import { devicePlatform, notificationRoutes } from '@rare/core/contract/notifications';
import type { ServerNotification } from '@rare/core/contract/notifications';
import { DAY_MS } from '@rare/core/rules/local-time';
import { AppState, Platform } from 'react-native';
import { remindersText } from '../../locales/reminders';
import { currentMember } from '../account/session';
import { callAs } from '../api/call';
import { currentLanguage } from '../i18n/text';
import { newId } from '../ids';
import { outdate } from '../queries/outdate';
import { onServerEvent } from '../realtime/rooms';
import type { DeviceMessage } from '../reminders/message';
import { reminderSettings } from '../reminders/settings';
import * as system from '../reminders/system';
import { accountValue } from '../storage/account-value';
import { readStored, writeStored } from '../storage/stored';
import { wordNotification } from './wording';

const FETCHED = 20;
/** After a long silence the rest wait in the notification center. */
const MOST_RAISED = 5;
const DEVICE_KEY = 'device-token';

const known = accountValue('known-notifications', { ids: [] as string[] });

function messageOf(item: ServerNotification, accountId: string): DeviceMessage {
  const language = currentLanguage();
  const { headline, subject } = wordNotification(item, language);
  const at = Date.now();
  return {
    id: item.id,
    accountId,
    source: 'server',
    channel: 'updates',
    at,
    expiresAt: at + DAY_MS,
    title: headline,
    body: reminderSettings.get().showNames ? subject : remindersText.in(language)('details'),
    link: item.link,
  };
}

/**
 * Raises the unread notifications that this device has not seen, unless the app is in front, where
 * the bell shows them. Those read or withdrawn since leave the screen.
 */
export async function fetchArrivals(): Promise<void> {
  const accountId = currentMember()?.id;
  if (!accountId) return;
  const query = { unread: true, limit: FETCHED };
  const { items } = await callAs(accountId)(notificationRoutes.list, { query });
  if (currentMember()?.id !== accountId) return;

  const unread = items.map(({ id }) => id);
  const before = known.get().ids;
  const fresh = items.filter(({ id }) => !before.includes(id));
  known.set({ ids: [...new Set([...unread, ...before])].slice(0, FETCHED * 10) });
  if (AppState.currentState !== 'active') {
    for (const item of fresh.slice(0, MOST_RAISED).reverse()) {
      await system.schedule(messageOf(item, accountId));
    }
  }
  for (const [id, message] of await system.shown()) {
    if (message?.source === 'server' && !unread.includes(id)) await system.dismiss(id);
  }
}

/** With no push vendor to issue one, the token is a random name for this installation. */
async function registerDevice(accountId: string): Promise<void> {
  const token = readStored<string>(DEVICE_KEY) ?? newId();
  writeStored(DEVICE_KEY, token);
  const body = { token, platform: devicePlatform.parse(Platform.OS) };
  await callAs(accountId)(notificationRoutes.registerDevice, { body });
}

/** Keeps the bell and the list fresh while the app runs. Returns the way to stop. */
export function followServerNotifications(accountId: string): () => void {
  // What fails offline is made up for when the socket reconnects, or at the next start.
  const ignore = (): void => undefined;
  const update = (): void => {
    void outdate({ subject: 'notifications' });
    fetchArrivals().catch(ignore);
  };
  registerDevice(accountId).catch(ignore);
  const stops = [
    onServerEvent('notification:new', update),
    onServerEvent('notification:changed', (payload) => payload && update()),
  ];
  return () => stops.forEach((stop) => stop());
}
