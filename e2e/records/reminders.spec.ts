import { devices } from '@playwright/test';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { regimenOf } from '@rare/core/testing/regimens';
import { download } from '../support/download';
import { listenForFaults } from '../support/faults';
import { inSeoul, seedRegimens } from '../support/medications';
import { watchNotifications } from '../support/notifications';
import { untilOfflineCopy } from '../support/offline-copy';
import { button, expect, shown, test } from '../support/test';

const OPEN_TAB = 'reminders arrive only while this tab is open';

async function openAtSeven(page, member, options = {}) {
  await seedRegimens(member, [regimenOf('2027-03-01', { times: ['08:00', '20:00'] })]);
  const notifications = await watchNotifications(page, { permission: 'granted', ...options });
  await page.clock.install({ time: inSeoul('2027-03-01 07:00') });
  await page.goto('/');
  return notifications;
}

/** Records says what a browser can do once there is a reminder. */
async function untilPlanned(page) {
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(shown(page, OPEN_TAB).last()).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
}

const moveClock = async (page, time) => {
  await page.clock.pauseAt(inSeoul(`2027-03-01 ${time}`));
  await page.clock.resume();
};

test('a synced medicine rings, is followed up once, and is cleared by Taken', async ({
  page,
  member,
  server,
}) => {
  const faults = listenForFaults(page, server.url);
  const notifications = await openAtSeven(page, member);
  await untilPlanned(page);
  await moveClock(page, '08:01');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await moveClock(page, '08:31');
  await expect
    .poll(notifications.texts)
    .toEqual([
      expect.stringContaining('Time for the 08:00 dose'),
      expect.stringContaining('The 08:00 dose is not recorded on this device'),
    ]);
  await button(page, 'Taken').click();
  await expect.poll(notifications.texts).toEqual([]);
  await button(page, 'Notifications').click();
  await expect(shown(page, 'Dose due at 08:00')).toBeVisible();
  expect(faults).toEqual([]);
});

test('with the permission denied, Home and Records say so, and logging still works', async ({
  page,
  member,
}) => {
  const denied = shown(page, 'Reminders are off — enable notifications in settings.');
  const notifications = await openAtSeven(page, member, { permission: 'denied' });
  await expect(denied).toBeVisible();
  await expect(shown(page, 'Ramipril').first()).toBeVisible();
  await moveClock(page, '08:01');
  await button(page, 'Taken').click();
  await expect(shown(page, '1 of 2 doses taken')).toBeVisible();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByRole('heading', { name: 'Records', level: 1 })).toBeVisible();
  await expect(denied).toBeVisible();
  expect(await notifications.texts()).toEqual([]);
});

test.describe('travelling', () => {
  // Playwright's own zone cannot change while a page is open.
  test.use({ timezoneId: '' });

  test('case 3: in London, reminders follow local time and the member is told', async ({
    page,
    member,
    context,
  }) => {
    const browser = await context.newCDPSession(page);
    const flyTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Asia/Seoul');
    const notifications = await openAtSeven(page, member);
    await untilPlanned(page);
    await moveClock(page, '08:01');
    await button(page, 'Taken').click();
    await expect.poll(notifications.texts).toEqual([]);

    await flyTo('Europe/London');
    await page.clock.fastForward('02:00');
    await expect(shown(page, 'Your time zone changed')).toBeVisible();
    // Past 08:00 in London, which was taken, and 20:00 in Seoul.
    await page.clock.pauseAt(new Date('2027-03-01T08:01:00Z'));
    await page.clock.pauseAt(new Date('2027-03-01T11:01:00Z'));
    expect(await notifications.texts()).toEqual([]);
    await page.clock.pauseAt(new Date('2027-03-01T20:00:00Z'));
    await expect.poll(notifications.texts).toEqual([expect.stringContaining('20:00 dose')]);
  });
});

test('a notification arrives live, after a dropped socket too, and stays offline', async ({
  page,
  member,
  context,
}) => {
  const sockets = [];
  await page.routeWebSocket(/\/api\/socket/, (socket) => {
    socket.connectToServer();
    sockets.push(socket);
  });
  const send = () => member.call(notificationRoutes.sendTest, { body: { language: 'en' } });
  await page.goto('/');
  await expect.poll(() => sockets.length).toBe(1);
  await send();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  await sockets[0].close();
  await send();
  await button(page, 'Notifications, 2 unread').click();
  await expect(shown(page, 'Test notification')).toHaveCount(2);
  await button(page, 'Mark all read').click();
  await expect.poll(() => member.call(notificationRoutes.unreadCount)).toEqual({ count: 0 });

  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, 'Notifications').click();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(shown(page, 'Test notification')).toHaveCount(2);
});

test.describe('in a phone’s browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the service worker shows the reminder, and passes its click on', async ({
    page,
    member,
    context,
  }) => {
    const notifications = await openAtSeven(page, member, { refuseConstructor: true });
    await untilPlanned(page);
    await untilOfflineCopy(page);
    await moveClock(page, '08:01');
    await expect.poll(notifications.texts).toEqual([expect.stringContaining('08:00 dose')]);

    const data = await page.evaluate(() => window.raised[0].data);
    await context.serviceWorkers()[0].evaluate((data) => {
      const click = {
        notification: { data, close() {} },
        waitUntil: (work) => work.catch(() => {}),
      };
      self.dispatchEvent(Object.assign(new Event('notificationclick'), click));
    }, data);
    await expect(page).toHaveURL('/doses?date=2027-03-01');
  });
});

test.describe('on an Android phone', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('it says that the page freezes, and offers the calendar and the Home Screen', async ({
    page,
    member,
  }) => {
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.kept = true)));
    await openAtSeven(page, member);
    await expect(shown(page, 'A phone pauses this page')).toBeVisible();
    await expect.poll(() => page.evaluate(() => window.kept)).toBe(true);
    await button(page, 'See how').click();
    const { content } = await download(page, /^Put dose times in my calendar/);
    expect(String(content).match(/^DTSTART.*/gm)).toEqual([
      'DTSTART:20270301T080000',
      'DTSTART:20270301T200000',
    ]);

    await seedRegimens(member, [regimenOf('2027-03-01', { times: ['12:00'] })]);
    await page.goto('/records');
    await expect(shown(page, /Add to Home screen|Add this app/)).toBeVisible();
    await expect(shown(page, 'Your calendar no longer has the right dose times')).toBeVisible();
    await download(page, 'Get the new times');
    await expect(shown(page, 'Your calendar no longer')).toBeHidden();
  });
});

test('Chromium finds the web app installable', async ({ playwright, server, launchOptions }) => {
  // Playwright's usual contexts are private, and nothing can be installed from one.
  const browser = await playwright.chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await browser.newPage();
    await page.goto(server.url);
    const session = await browser.newCDPSession(page);
    const { url, errors } = await session.send('Page.getAppManifest');
    expect([url, errors]).toEqual([`${server.url}/manifest.webmanifest`, []]);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    expect((await page.request.get(`${server.url}/icons/touch.png`)).ok()).toBe(true);
  } finally {
    await browser.close();
  }
});
