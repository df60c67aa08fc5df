import { AppState, Platform } from 'react-native';

// expo-notifications, the task modules, the settings pages and the calendar form. Each behaviour
// names the file of the library that it mirrors, or the system rule where it is not the library's.

const IS_IOS = Platform.OS === 'ios';
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const IMPORTANCE = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const copy = (value) => JSON.parse(JSON.stringify(value));

const listeners = new Set();
const definedTasks = new Map();

const fresh = () => ({
  permission: 'granted',
  /** What the member will answer when asked. */
  answer: 'granted',
  /** Android's "Alarms & reminders". */
  exactAlarms: true,
  online: true,
  pending: new Map(),
  shown: new Map(),
  /** Everything that has alerted, in order. */
  rung: [],
  channels: new Map(),
  categories: new Map(),
  responseTasks: new Set(),
  periodicTasks: new Map(),
  lastResponse: null,
});

const runTask = (name, data) => definedTasks.get(name)({ data, error: null });

/**
 * NotificationTriggers.kt and TriggerRecords.swift: a repeating trigger is only a time, and perhaps
 * a weekday from Sunday as 1. It next rings at the first match. Not mirrored: what either system
 * does at a time that a clock change skips.
 */
function nextTime({ type, date, weekday, hour, minute }, after) {
  if (type === 'date') return Number(date) > after ? Number(date) : null;
  const from = new Date(after);
  for (let days = 0; ; days++) {
    const next = new Date(from.getFullYear(), from.getMonth(), from.getDate() + days, hour, minute);
    if (next > after && (type === 'daily' || next.getDay() + 1 === weekday)) return +next;
  }
}

/**
 * ExpoSchedulingDelegate.kt sets an inexact alarm without the permission. Android's
 * AlarmManagerService may delay that by three quarters of the wait, from 10 seconds to an hour.
 * Not mirrored: its quotas for an unused app.
 */
function delayOf(wait) {
  return IS_IOS || phone.exactAlarms || wait < 10_000 ? 0 : Math.min(0.75 * wait, 3_600_000);
}

/** ExpoSchedulingDelegate.kt: one with no next time is removed. */
function arm(request, after) {
  const at = nextTime(request.trigger, after);
  if (at === null) phone.pending.delete(request.identifier);
  else phone.pending.set(request.identifier, { ...request, at: at + delayOf(at - after) });
}

function present(request, at) {
  // BaseNotificationBuilder.kt: a channel that does not exist is replaced by a fallback.
  const channel = phone.channels.get(request.trigger?.channelId) ?? { id: 'fallback' };
  if (phone.permission !== 'granted' || channel.importance === IMPORTANCE.NONE) return;
  // NotificationRecords.swift gives the date in seconds, NotificationSerializer.java in milliseconds.
  phone.shown.set(request.identifier, { date: IS_IOS ? at / 1000 : at, request });
  phone.rung.push({ ...request, at, channel });
}

export const phone = {
  ...fresh(),
  handler: null,
  reset: () => Object.assign(phone, fresh()),
  /** The pending requests, soonest first, each with its next time as `at`. */
  upcoming: () => [...phone.pending.values()].sort((a, b) => a.at - b.at),
  /** Rings whatever has been due by now. No JavaScript runs for that on either system. */
  deliver() {
    for (let [next] = phone.upcoming(); next?.at <= Date.now(); [next] = phone.upcoming()) {
      const { at, ...request } = next;
      present(request, at);
      arm(request, at);
    }
    return [...phone.shown.values()].map(({ request }) => request);
  },
  /** Presses a button of a shown notification, or the notification itself. */
  async press(identifier, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const notification = phone.shown.get(identifier);
    const { data, ...content } = notification.request.content;
    const tapped = actionIdentifier === DEFAULT_ACTION_IDENTIFIER;
    const actions = phone.categories.get(content.categoryIdentifier) ?? [];
    const button = actions.find((action) => action.identifier === actionIdentifier);
    if (!tapped && !button) throw new Error(`It has no ${actionIdentifier} button.`);
    // ExpoNotificationBuilder.kt: auto-cancel covers a tap, and not a button.
    if (tapped || IS_IOS) phone.shown.delete(identifier);
    const opensApp = tapped || (button.options?.opensAppToForeground ?? true);
    // ExpoHandlingDelegate.kt runs the tasks unless the app is in front, and
    // NotificationSerializer.java leaves the data as text.
    if (!IS_IOS && !tapped && AppState.currentState !== 'active') {
      const raw = { ...content, dataString: JSON.stringify(data) };
      const request = { ...notification.request, content: raw };
      const payload = { actionIdentifier, notification: { ...notification, request } };
      for (const name of phone.responseTasks) await runTask(name, payload);
    }
    // NotificationsEmitter.kt and EmitterModule.swift keep the last response.
    if (opensApp || !IS_IOS) phone.lastResponse = { actionIdentifier, notification };
    for (const listener of listeners) listener({ actionIdentifier, notification });
  },
  /** BackgroundTaskScheduler.kt and BackgroundTaskScheduler.swift both require a network. */
  async wakeInBackground() {
    for (const name of phone.online ? phone.periodicTasks.keys() : []) await runTask(name);
  },
};

/** NotificationPermissionsModule.kt reports "denied" before the first question too. */
async function getPermissionsAsync() {
  const { permission } = phone;
  return {
    status: permission === 'undetermined' && !IS_IOS ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied' || !IS_IOS,
    expires: 'never',
  };
}

async function scheduleNotificationAsync({ identifier, content, trigger }) {
  // scheduleNotificationAsync.ts
  if (trigger === undefined) throw new TypeError('Encountered an `undefined` trigger.');
  const { hour = 0, minute = 0, weekday = 1 } = trigger ?? {};
  if (hour > 23 || minute > 59 || weekday < 1 || weekday > 7) throw new RangeError('Bad trigger');
  const request = copy({ identifier, content, trigger });
  // TriggerRecords.swift turns a date into an interval, which iOS refuses unless it is positive.
  if (IS_IOS && trigger?.date <= Date.now())
    throw new Error('time interval must be greater than 0');
  if (trigger?.type) arm(request, Date.now());
  else present(request, Date.now());
  // The systems' own limits, which the library does not guard. iOS says nothing.
  if (IS_IOS)
    phone
      .upcoming()
      .slice(64)
      .forEach((one) => phone.pending.delete(one.identifier));
  if (phone.pending.size > 500) throw new Error('Maximum limit of concurrent alarms 500 reached');
  return identifier;
}

export const notifications = {
  DEFAULT_ACTION_IDENTIFIER,
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: IMPORTANCE,
  AndroidNotificationPriority: { DEFAULT: 'default', HIGH: 'high', MAX: 'max' },
  getPermissionsAsync,
  requestPermissionsAsync: jest.fn(async () => {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return getPermissionsAsync();
  }),
  scheduleNotificationAsync: jest.fn(scheduleNotificationAsync),
  // NotificationRecords.swift and NotificationTriggers.kt give a trigger back in no common form.
  getAllScheduledNotificationsAsync: async () =>
    phone.upcoming().map(({ identifier, content }) => copy({ identifier, content, trigger: {} })),
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  getPresentedNotificationsAsync: async () => copy([...phone.shown.values()]),
  dismissNotificationAsync: async (identifier) => void phone.shown.delete(identifier),
  // AndroidXNotificationsChannelManager.java. Of a channel that exists, Android changes the name.
  async setNotificationChannelAsync(id, channel) {
    const kept = phone.channels.get(id) ?? { enableVibrate: false, ...channel, id };
    if (!IS_IOS) phone.channels.set(id, { ...kept, name: channel.name });
  },
  // The same file. Android takes a deleted channel's notifications off the screen.
  async deleteNotificationChannelAsync(id) {
    phone.channels.delete(id);
    for (const [identifier, { request }] of phone.shown) {
      if (request.trigger?.channelId === id) phone.shown.delete(identifier);
    }
  },
  getNotificationChannelsAsync: async () => [...phone.channels.values()],
  // setNotificationCategoryAsync.ts rules these characters out.
  async setNotificationCategoryAsync(id, actions) {
    if (/[:-]/.test(id) || actions.length === 0) throw new Error(`Bad category ${id}`);
    phone.categories.set(id, actions);
  },
  setNotificationHandler: (handler) => (phone.handler = handler),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  registerTaskAsync: async (name) => void phone.responseTasks.add(name),
};

export const taskManager = { defineTask: (name, task) => void definedTasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  // BackgroundTask.ts. A real phone never refuses: BackgroundTaskModule.swift does on a simulator.
  async registerTaskAsync(name, options) {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    phone.periodicTasks.set(name, options);
  },
};

const EXACT_ALARM_PAGE = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export const intentLauncher = {
  ActivityAction: {
    REQUEST_SCHEDULE_EXACT_ALARM: EXACT_ALARM_PAGE,
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  },
  ResultCode: { Success: -1, Canceled: 0 },
  // IntentLauncherModule.kt passes the result on. Android's Settings.java defines this page's.
  startActivityAsync: jest.fn(async (action, { data } = {}) => ({
    resultCode: action === EXACT_ALARM_PAGE && data && phone.exactAlarms ? -1 : 0,
  })),
};

let hasCalendarAccess = false;

export const calendar = {
  requestCalendarPermissionsAsync: async () => ({ granted: (hasCalendarAccess = true) }),
  // CalendarModule.swift wants access before iOS 17. CreateEventContract.kt never does.
  createEventInCalendarAsync: jest.fn(async () => {
    const isOldIos = IS_IOS && parseInt(Platform.Version, 10) < 17;
    if (isOldIos && !hasCalendarAccess) throw new Error('Calendar permission is required');
    return { action: IS_IOS ? 'saved' : 'done' };
  }),
};
