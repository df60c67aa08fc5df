import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { CHANNELS, type Channel } from './message';

/**
 * Android fixes a channel's sound and vibration when it is made, so a change needs a new id. The
 * first release named each after its kind, and did not vibrate.
 */
export const CHANNEL_IDS: Record<Channel, string> = {
  doses: 'doses.2',
  visits: 'visits.2',
  updates: 'updates',
};

/** The channel as the member has set it, under its present id or its earlier one. */
async function findChannel(
  channel: Channel,
): Promise<Notifications.NotificationChannel | undefined> {
  const all = await Notifications.getNotificationChannelsAsync();
  return all.find(({ id }) => id === CHANNEL_IDS[channel]) ?? all.find(({ id }) => id === channel);
}

export async function setUpChannels(nameOf: (channel: Channel) => string): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const channel of CHANNELS) {
    const isReminder = channel !== 'updates';
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS[channel], {
      name: nameOf(channel),
      importance: (await findChannel(channel))?.importance ?? (isReminder ? HIGH : DEFAULT),
      enableVibrate: isReminder,
    });
  }
}

export async function deleteOldChannels(): Promise<void> {
  for (const channel of CHANNELS.filter((one) => CHANNEL_IDS[one] !== one)) {
    await Notifications.deleteNotificationChannelAsync(channel);
  }
}

/** Android lets the member turn off one kind of notification alone. */
export async function isDoseChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await findChannel('doses'))?.importance === Notifications.AndroidImportance.NONE;
}
