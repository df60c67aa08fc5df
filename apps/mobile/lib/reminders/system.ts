import { SNOOZE_MINUTES } from '@rare/core/rules/reminders/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { remindersText } from '../../locales/reminders';
import { currentLanguage } from '../i18n/text';
import { CHANNELS, messageFromText, messageToText } from './message';
import type { Held, DeviceMessage, PressAction, Press } from './message';

const IS_IOS = Platform.OS === 'ios';
/** iOS refuses a time that has passed by the time it looks. */
const IMMEDIATE_MS = 1000;
const BUTTON_ACTIONS: PressAction[] = ['taken', 'skipped', 'snooze'];

/** iOS keeps 64 and says nothing of the rest; one is left for a test. Android allows 500 alarms. */
export const CAPACITY: number = IS_IOS ? 63 : 250;

/** Names the channels and buttons in the current language. */
export async function prepare(): Promise<void> {
  const t = remindersText.in(currentLanguage());
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const channel of IS_IOS ? [] : CHANNELS) {
    const importance = channel === 'updates' ? DEFAULT : HIGH;
    const name = t(`${channel}Channel`);
    await Notifications.setNotificationChannelAsync(channel, { name, importance });
  }
  // With the app killed, iOS passes a button on only by opening the app. Android runs a task.
  const button = (identifier: PressAction, buttonTitle: string) => ({
    identifier,
    buttonTitle,
    options: { opensAppToForeground: IS_IOS },
  });
  const snooze = button('snooze', t('snoozeButton', { count: SNOOZE_MINUTES }));
  const categories: Record<
    NonNullable<DeviceMessage['buttons']>,
    Notifications.NotificationAction[]
  > = {
    oneDose: [button('taken', t('takenButton')), button('skipped', t('skipButton')), snooze],
    allDoses: [button('taken', t('allTakenButton')), button('skipped', t('skipAllButton')), snooze],
    snoozeOnly: [snooze],
  };
  for (const [id, buttons] of Object.entries(categories)) {
    await Notifications.setNotificationCategoryAsync(id, buttons);
  }
}

/** Replaces any with the same id. One whose time has come is shown at once. */
export async function schedule(message: DeviceMessage): Promise<void> {
  const { id: identifier, title, body, at, channel: channelId, buttons } = message;
  const urgent = channelId !== 'updates';
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title,
      body,
      sound: true,
      data: { notice: messageToText(message) },
      ...(buttons && { categoryIdentifier: buttons }),
      ...(urgent && {
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.HIGH,
      }),
    },
    trigger:
      at > Date.now() + IMMEDIATE_MS
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
        : { channelId },
  });
}

export const cancel = (id: string): Promise<void> =>
  Notifications.cancelScheduledNotificationAsync(id);

export const dismiss = (id: string): Promise<void> => Notifications.dismissNotificationAsync(id);

function messageOf({ content }: Notifications.NotificationRequest): DeviceMessage | undefined {
  // An Android task gets the content as the native side has it, with the data still as JSON.
  const data = content.data ?? JSON.parse(Reflect.get(content, 'dataString') ?? '{}');
  return messageFromText(data.notice);
}

const held = (requests: Notifications.NotificationRequest[]): Held =>
  new Map(requests.map((request) => [request.identifier, messageOf(request)]));

export async function pending(): Promise<Held> {
  return held(await Notifications.getAllScheduledNotificationsAsync());
}

export async function shown(): Promise<Held> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return held(presented.map(({ request }) => request));
}

export function pressOf(response: Notifications.NotificationResponse): Press | undefined {
  const message = messageOf(response.notification.request);
  const action = BUTTON_ACTIONS.find((name) => name === response.actionIdentifier) ?? 'open';
  return message && { message, action, opensApp: IS_IOS || action === 'open' };
}

/** Hears each press, beginning with the one that started the app. Returns the way to stop. */
export function onPress(listener: (press: Press) => unknown): () => void {
  const hear = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const press = pressOf(response);
    if (press) listener(press);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
