import type { PlatformLimits } from '@rare/core/rules/reminders/reminder-plan';
import { SNOOZE_MINUTES } from '@rare/core/rules/reminders/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { remindersText } from '../../locales/reminders';
import { currentLanguage } from '../i18n/text';
import { CHANNEL_IDS, deleteOldChannels, setUpChannels } from './channels';
import { messageFromText, messageToText, ringOf } from './message';
import type { MessagesById, DeviceMessage, PressAction, Press, Ring } from './message';

const IS_IOS = Platform.OS === 'ios';
/** iOS refuses a time that has passed by the time it looks. */
const IMMEDIATE_MS = 1000;
const BUTTON_ACTIONS: PressAction[] = ['taken', 'skipped', 'snooze'];

/** iOS keeps 64 and says nothing of the rest; one is left for a test. Android allows 500 alarms. */
export const LIMITS: PlatformLimits = { capacity: IS_IOS ? 63 : 450, days: 366, canRepeat: true };

/** Names the channels and buttons in the current language. */
export async function prepare(): Promise<void> {
  const t = remindersText.in(currentLanguage());
  if (!IS_IOS) await setUpChannels((channel) => t(`${channel}Channel`));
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
    oneGiven: [button('taken', t('givenButton')), button('skipped', t('skipButton')), snooze],
    allGiven: [button('taken', t('allGivenButton')), button('skipped', t('skipAllButton')), snooze],
    snoozeOnly: [snooze],
  };
  for (const [id, buttons] of Object.entries(categories)) {
    await Notifications.setNotificationCategoryAsync(id, buttons);
  }
}

/** Deleting a channel takes its notifications off the screen, so it waits until none is there. */
export async function removeOldChannels(): Promise<void> {
  if (!IS_IOS && (await shown()).size === 0) await deleteOldChannels();
}

function triggerOf({ at, repeat, channel }: DeviceMessage): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = CHANNEL_IDS[channel];
  if (!repeat) {
    return at > Date.now() + IMMEDIATE_MS ? { type: DATE, date: at, channelId } : { channelId };
  }
  const clock = { hour: Number(repeat.time.slice(0, 2)), minute: Number(repeat.time.slice(3)) };
  // Both systems count Sunday as 1.
  return repeat.weekday === null
    ? { type: DAILY, ...clock, channelId }
    : { type: WEEKLY, weekday: repeat.weekday + 1, ...clock, channelId };
}

/** Replaces any with the same id. One whose time has come is shown at once. */
export async function schedule(message: DeviceMessage): Promise<void> {
  const { id: identifier, title, body, channel, buttons } = message;
  const urgent = channel !== 'updates';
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
    trigger: triggerOf(message),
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

function ringFrom({ request, date }: Notifications.Notification): Ring | undefined {
  const message = messageOf(request);
  // iOS gives the time in seconds, and Android in milliseconds.
  return message && ringOf(message, IS_IOS ? date * 1000 : date);
}

export async function pending(): Promise<MessagesById> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return new Map(requests.map((request) => [request.identifier, messageOf(request)]));
}

export async function shown(): Promise<MessagesById<Ring>> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return new Map(presented.map((one) => [one.request.identifier, ringFrom(one)]));
}

export function pressOf(response: Notifications.NotificationResponse): Press | undefined {
  const message = ringFrom(response.notification);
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
