import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { needsExactAlarms, noteExactAlarms } from './exact-alarms';

/** Something besides the permission that can make a reminder late or silent. */
export interface Obstacle {
  name: 'exactAlarms' | 'battery' | 'focus' | 'backgroundRefresh' | 'openTab' | 'frozenPage';
  /** Leads to its setting. */
  open?(): Promise<unknown>;
}

/** Some makers leave a settings page out, and the app's own page leads to the same switch. */
const openAppSettings = (): Promise<void> => Linking.openSettings();

/** The page answers, as it closes, whether the setting is on. */
function openExactAlarms(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).then(
    ({ resultCode }) => noteExactAlarms(resultCode === ResultCode.Success),
    openAppSettings,
  );
}

const openBattery = (): Promise<unknown> =>
  startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS).catch(openAppSettings);

/** Those that this device can have. The app cannot read any of their settings. */
export function findObstacles(): Obstacle[] {
  if (Platform.OS === 'ios') {
    return [
      { name: 'focus', open: openAppSettings },
      { name: 'backgroundRefresh', open: openAppSettings },
    ];
  }
  const battery: Obstacle = { name: 'battery', open: openBattery };
  return needsExactAlarms() ? [{ name: 'exactAlarms', open: openExactAlarms }, battery] : [battery];
}
