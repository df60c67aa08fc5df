import { Platform } from 'react-native';

// expo-notifications and the task modules, with the habits of their native halves: iOS drops what
// is past its 64 and refuses a past date; Android keeps an acted-on notification on screen, and
// hands tasks the data as a string.

const IOS_LIMIT = 64;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const copy = (value) => JSON.parse(JSON.stringify(value));

const listeners = new Set();
const definedTasks = new Map();

const fresh = () => ({
  permission: 'granted',
  /** What the member will answer when asked. */
  answer: 'granted',
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: new Map(),
  responseTasks: new Set(),
  periodicTasks: new Map(),
  backgroundAllowed: true,
  lastResponse: null,
});

const runTask = (name, data) => definedTasks.get(name)({ data, error: null });

function present(request, date) {
  if (phone.permission === 'granted') phone.shown.set(request.identifier, { date, request });
}

export const phone = {
  ...fresh(),
  handler: null,
  reset: () => Object.assign(phone, fresh()),
  /** The pending requests, soonest first, each with its time as `at`. */
  upcoming: () => [...phone.pending.values()].sort((a, b) => a.at - b.at),
  /** Shows whatever is due by now. */
  deliver() {
    for (const { at, ...request } of phone.upcoming().filter((one) => one.at <= Date.now())) {
      phone.pending.delete(request.identifier);
      present(request, at);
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
    if (tapped || Platform.OS === 'ios') phone.shown.delete(identifier);
    const opensApp = tapped || (button.options?.opensAppToForeground ?? true);
    if (Platform.OS === 'android' && !tapped) {
      const raw = { ...content, dataString: JSON.stringify(data) };
      const request = { ...notification.request, content: raw };
      const payload = { actionIdentifier, notification: { ...notification, request } };
      for (const name of phone.responseTasks) await runTask(name, payload);
    }
    if (opensApp || Platform.OS === 'android') {
      phone.lastResponse = { actionIdentifier, notification };
    }
    for (const listener of listeners) listener({ actionIdentifier, notification });
  },
  async wakeInBackground() {
    for (const name of phone.periodicTasks.keys()) await runTask(name);
  },
};

async function getPermissionsAsync() {
  const { permission } = phone;
  const unasked = permission === 'undetermined';
  return {
    status: unasked && Platform.OS === 'android' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied' || Platform.OS === 'android',
    expires: 'never',
  };
}

export const notifications = {
  DEFAULT_ACTION_IDENTIFIER,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationPriority: { DEFAULT: 'default', HIGH: 'high', MAX: 'max' },
  getPermissionsAsync,
  requestPermissionsAsync: jest.fn(async () => {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return getPermissionsAsync();
  }),
  scheduleNotificationAsync: jest.fn(async ({ identifier, content, trigger }) => {
    if (trigger === undefined) throw new TypeError('Encountered an `undefined` trigger.');
    if (Platform.OS === 'android' && !phone.channels.has(trigger?.channelId)) {
      throw new Error('It would land in the fallback channel.');
    }
    const request = copy({ identifier, content, trigger });
    const at = Number(trigger?.date);
    if (trigger?.type !== 'date') present(request, Date.now());
    else if (at > Date.now()) phone.pending.set(identifier, { ...request, at });
    else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    if (Platform.OS === 'ios') {
      for (const dropped of phone.upcoming().slice(IOS_LIMIT)) {
        phone.pending.delete(dropped.identifier);
      }
    }
    return identifier;
  }),
  // The systems do not give back a date trigger's date in any common form.
  getAllScheduledNotificationsAsync: async () =>
    phone.upcoming().map(({ identifier, content }) => copy({ identifier, content, trigger: {} })),
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  getPresentedNotificationsAsync: async () => copy([...phone.shown.values()]),
  dismissNotificationAsync: async (identifier) => void phone.shown.delete(identifier),
  setNotificationChannelAsync: async (id, channel) => {
    // Once a channel exists, its importance is the member's.
    const importance = phone.channels.get(id)?.importance ?? channel.importance;
    if (Platform.OS === 'android') phone.channels.set(id, { ...channel, id, importance });
  },
  getNotificationChannelsAsync: async () => [...phone.channels.values()],
  setNotificationCategoryAsync: async (id, actions) => {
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
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => (phone.backgroundAllowed ? 2 : 1),
  async registerTaskAsync(name, options) {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    if (phone.backgroundAllowed) phone.periodicTasks.set(name, options);
  },
};

export const intentLauncher = {
  ActivityAction: {
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
};
