import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { currentRecordsAccount } from './account/session';

// The system may start the app with no screen just to run one of these, so they are defined as the
// bundle loads. What they need is loaded when they run.

const PRESS_TASK = 'notification-press';
const TOP_UP_TASK = 'top-up';
/** The least that Android allows. Both systems wait longer when they see fit. */
const TOP_UP_MINUTES = 15;

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A session that could not be read looks like a sign-out, and must not clear the plan unseen. */
const hasRecords = (): boolean => currentRecordsAccount() !== undefined;

/** A dose that another device has recorded must not ring here. */
async function syncAndPlan(): Promise<void> {
  await (await import('./sync/service')).syncNow();
  await (await import('./reminders/refresh')).refreshReminders();
}

defineTask<Notifications.NotificationTaskPayload>(PRESS_TASK, async ({ data }) => {
  if (!data || !('actionIdentifier' in data) || !hasRecords()) return;
  const press = (await import('./reminders/system')).pressOf(data);
  if (!press) return;
  await (await import('./reminders/presses')).handlePress(press);
  // A second caregiver's phone should learn of it before its own follow-up.
  await syncAndPlan();
});

defineTask(TOP_UP_TASK, async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  if (!hasRecords()) return Success;
  await (await import('./reminders/follow-zone')).followPhoneZone();
  // Planning comes first, since a slow network could use up the time that the system allows.
  await (await import('./reminders/refresh')).refreshReminders();
  await syncAndPlan();
  const { fetchArrivals } = await import('./notifications/arrivals');
  const outcome = await fetchArrivals().then(
    () => Success,
    () => Failed,
  );
  await (await import('./photos/queue')).sendPictures();
  return outcome;
});

/** Where the system refuses, reminders are still planned whenever the app is opened. */
export async function registerBackgroundTasks(): Promise<void> {
  await Promise.allSettled([
    BackgroundTask.registerTaskAsync(TOP_UP_TASK, { minimumInterval: TOP_UP_MINUTES }),
    Platform.OS === 'android' && Notifications.registerTaskAsync(PRESS_TASK),
  ]);
}
