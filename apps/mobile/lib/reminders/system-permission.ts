import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { readStored, writeStored } from '../storage/stored';
import { isDoseChannelOff } from './channels';

/** `unsupported`: a browser with no notifications at all. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

const ASKED = 'asked-for-notifications';

export async function readPermission(): Promise<Permission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android, `granted` stays true when notifications are switched off in the settings.
  if (status === 'granted') return (await isDoseChannelOff()) ? 'denied' : 'granted';
  // Android reports "denied" before the first question too.
  return canAskAgain && !readStored<boolean>(ASKED) ? 'unasked' : 'denied';
}

export async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
  writeStored(ASKED, true);
}

/** A page cannot open a browser's settings, so there this is undefined. */
export const openNotificationSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();
