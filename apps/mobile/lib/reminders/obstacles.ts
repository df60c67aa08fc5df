import { BackgroundTaskStatus, getStatusAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Something besides the permission that can make a reminder late or silent. */
export interface Obstacle {
  name: 'exactAlarms' | 'battery' | 'focus' | 'backgroundRefresh' | 'openTab';
  /** Leads to its setting. */
  open?(): Promise<unknown>;
}

const ANDROID_12 = 31;
const openAppSettings = (): Promise<void> => Linking.openSettings();

/** Some makers leave a settings page out, and the app's own page leads to the same switch. */
const intent = (action: ActivityAction, data?: string) => (): Promise<unknown> =>
  startActivityAsync(action, { data }).catch(openAppSettings);

/** The one that holds unless the member acts, and that the app cannot check. Home tells it once. */
export function standingObstacle(): (Obstacle & { name: 'exactAlarms' | 'openTab' }) | undefined {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return undefined;
  const app = `package:${Constants.expoConfig?.android?.package}`;
  return { name: 'exactAlarms', open: intent(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, app) };
}

export async function findObstacles(): Promise<Obstacle[]> {
  if (Platform.OS === 'android') {
    const exactAlarms = standingObstacle();
    const open = intent(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    return [...(exactAlarms ? [exactAlarms] : []), { name: 'battery', open }];
  }
  const restricted = (await getStatusAsync()) === BackgroundTaskStatus.Restricted;
  const names = restricted ? (['backgroundRefresh', 'focus'] as const) : (['focus'] as const);
  return names.map((name) => ({ name, open: openAppSettings }));
}
