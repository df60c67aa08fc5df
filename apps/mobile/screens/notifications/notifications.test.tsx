import { errors } from '@rare/core/contract/errors';
import {
  NOTIFICATION_EVENTS,
  notificationRoutes as routes,
} from '@rare/core/contract/notifications';
import { at } from '@rare/core/testing/regimens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { newId } from '../../lib/ids';
import { useWantedPath } from '../../lib/links';
import { wordNotification } from '../../lib/notifications/wording';
import { saveRecords } from '../../lib/records/store';
import { refreshReminders } from '../../lib/reminders/refresh';
import { answer, navigated, pageOf, press, show } from '../../testing/app';
import { phone } from '../../testing/phone-notifications';
import { addMedicine, addVisit, closeApp, openApp } from '../../testing/reminders';
import { ringAt, startApp, TODAY } from '../../testing/reminders';
import { TrialAlerts } from '../trials/TrialAlerts';
import NotificationsScreen from './center';
import { mergeByTime } from './center';
import { NotificationBell } from './NotificationBell';
import NotificationSettingsScreen from './settings';

const notification = (event, more = {}) => ({
  id: newId(),
  type: NOTIFICATION_EVENTS[event],
  event,
  targetId: 'target',
  link: '/trials/1',
  title: '파브리병 연구',
  titleEn: 'A Fabry study',
  details: { status: 'completed', count: 3 },
  createdAt: at(`${TODAY} 09:00`).toISOString(),
  readAt: null,
  ...more,
});

/** A server that holds these. */
function serve(items) {
  const unread = () => items.filter(({ readAt }) => !readAt);
  const read = (some) => some.forEach((item) => (item.readAt = item.createdAt));
  answer(routes.list, ({ query }) => pageOf(...(query.unread ? unread() : items)));
  answer(routes.unreadCount, () => ({ count: unread().length }));
  answer(routes.markRead, ({ params }) => read(items.filter(({ id }) => id === params.id)));
  answer(routes.markAllRead, () => read(items));
  return items;
}

/** A dose reminder at 08:00 and a visit's at 10:00 have rung. */
async function morning() {
  await startApp();
  await addMedicine();
  const visitId = await addVisit('2027-04-11 10:00');
  ringAt('10:05');
  await refreshReminders();
  return visitId;
}

test.each(['en', 'ko'])('every event has its words in %s', (language) => {
  for (const event of [...Object.keys(NOTIFICATION_EVENTS), 'fromANewerServer']) {
    const { headline } = wordNotification(notification(event), language);
    expect(headline).not.toMatch(new RegExp(`{{|undefined|^${event}$`));
  }
});

describe('the notification center', () => {
  test('orders by time, and holds old reminders back until their page has loaded', () => {
    const reminders = ['10:00', '08:00'].map((id) => ({ id, at: at(`${TODAY} ${id}`).getTime() }));
    const fromServer = [notification('postReplied', { id: '09:00' })];
    const ids = (more) => mergeByTime(reminders, fromServer, more).map(({ id }) => id);
    expect(ids(false)).toEqual(['10:00', '09:00', '08:00']);
    expect(ids(true)).toEqual(['10:00', '09:00']);
  });

  test('merges reminders with the server’s, opens each, and keeps the bell in step', async () => {
    serve([notification('trialStatusChanged')]);
    await morning();
    show(
      <>
        <NotificationBell />
        <NotificationsScreen />
      </>,
    );
    await press('Notifications, 3 unread');
    expect(navigated()).toMatchObject([{ name: 'Notifications' }]);
    await screen.findByText('A Fabry study');
    screen.getByText('Visit: Tomorrow, 10:00');
    await press(/^A trial you follow is now: Completed/);
    expect(useWantedPath.getState().path).toBe('/trials/1');
    await press(/^Dose due at 08:00, Ramipril 5 mg, New/);
    await waitFor(() => expect(useWantedPath.getState().path).toBe(`/doses?date=${TODAY}`));
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  });

  test('marks all as read, on the device and on the server', async () => {
    const items = serve([notification('postReplied')]);
    await morning();
    show(<NotificationsScreen />);
    await screen.findByText('New reply to your post');
    await press('Mark all read');
    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
    expect(items[0].readAt).not.toBeNull();
  });

  test('shows reminders offline, and says when a record is gone', async () => {
    answer(routes.list, () => Promise.reject(errors.unreachable()));
    await saveRecords([{ kind: 'visit', id: await morning(), body: null }]);
    show(<NotificationsScreen />);
    await press(/^Visit: Tomorrow/);
    await screen.findByText('That record has been deleted.');
    expect(useWantedPath.getState().path).toBeUndefined();
  });

  test('offers the settings when empty', async () => {
    serve([]);
    await startApp();
    show(<NotificationsScreen />);
    expect(await screen.findByText('No notifications yet')).toBeTruthy();
  });
});

test('Home lists the trial alerts of the last 30 days, and a tap opens one', async () => {
  await startApp();
  const [recent] = serve([
    notification('trialAdded'),
    notification('trialAdded', { titleEn: 'An old study', createdAt: '2020-01-01T00:00:00Z' }),
  ]);
  show(<TrialAlerts />);
  await press(/A Fabry study/);
  expect(screen.queryByText(/An old study/)).toBeNull();
  expect(useWantedPath.getState().path).toBe(recent.link);
  await waitFor(() => expect(recent.readAt).not.toBeNull());
});

test('the background task raises each new notification once, naming nothing', async () => {
  const items = serve([]);
  const account = await startApp();
  await closeApp();
  items.push(notification('trialAdded'), notification('postReplied'));
  await phone.wakeInBackground();
  expect(phone.deliver().map(({ content }) => content.title)).toEqual([
    'New reply to your post',
    'New trial for your disease',
  ]);
  expect(JSON.stringify(phone.deliver())).not.toMatch(/Fabry|파브리/);

  await phone.press(items[0].id);
  items.pop();
  await phone.wakeInBackground();
  expect(phone.deliver()).toEqual([]);
  await openApp(account);
  await waitFor(() => expect(items[0].readAt).not.toBeNull());
  expect(useWantedPath.getState().path).toBe('/trials/1');
});

test('each toggle takes effect: the device’s on the plan, the others on the server', async () => {
  const toggles = { trial: true, reply: true, question: true, notice: true, news: true };
  answer(routes.toggles, () => toggles);
  const set = answer(routes.setToggle, ({ params, body }) =>
    Object.assign(toggles, { [params.type]: body.enabled }),
  );
  const sendTest = answer(routes.sendTest, {});
  await startApp();
  await addMedicine();
  await addVisit('2027-04-12 10:00');
  show(<NotificationSettingsScreen />);
  const kindsAfter = async (name) => {
    await press(name, 'switch');
    await act(refreshReminders);
    return [...new Set(phone.upcoming().map(({ identifier }) => identifier.split(':')[0]))];
  };
  expect(await kindsAfter('Follow-ups')).toEqual(['repeat', 'visit']);
  expect(await kindsAfter('Dose reminders')).toEqual(['visit']);
  await kindsAfter('Show names on the lock screen');
  expect(phone.upcoming()[0].content.body).toBe('Sample Hospital');
  expect(await kindsAfter('Visit reminders')).toEqual([]);

  await press('Replies', 'switch');
  await screen.findByRole('switch', { name: 'Replies', checked: false });
  expect(set.mock.lastCall[0]).toMatchObject({
    params: { type: 'reply' },
    body: { enabled: false },
  });
  await press('Send a test update');
  await waitFor(() => expect(sendTest).toHaveBeenCalled());
});
