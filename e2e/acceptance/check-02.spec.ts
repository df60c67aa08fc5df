import { fillMedication, inSeoul } from '../support/medications';
import { watchNotifications } from '../support/notifications';
import { button, expect, shown, test } from '../support/test';

test('check 2: a medicine at 08:00 and 20:00 is reminded of, and the reminder opens today’s doses', async ({
  page,
  member: _,
}) => {
  const notifications = await watchNotifications(page);
  await page.clock.install({ time: inSeoul('2027-03-01 07:00') });
  await page.goto('/');
  await expect(shown(page, 'No medications yet')).toBeVisible();
  await fillMedication(page, 'Ramipril', '5 mg', ['08:00', '20:00']);
  await button(page, 'Save').click();
  await expect(shown(page, '0 of 2 doses taken')).toBeVisible();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(shown(page, 'reminders arrive only while this tab is open')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, /^Check my reminders/).click();
  await expect(shown(page, '14 reminders scheduled')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Today' }).getByText(/^Time for/)).toHaveText([
    'Time for the 08:00 dose',
    'Time for the 20:00 dose',
  ]);

  await page.clock.pauseAt(inSeoul('2027-03-01 07:59'));
  expect(await notifications.texts()).toEqual([]);
  await page.clock.runFor('01:00');
  expect(await notifications.texts()).toEqual([
    'Time for the 08:00 dose: 1 medicine. Open the app to see it.',
  ]);
  await page.clock.resume();

  await notifications.clickLatest();
  await expect(page).toHaveURL('/doses?date=2027-03-01');
  await expect(page.getByRole('heading', { name: 'Today', level: 2 })).toBeVisible();
  await expect(shown(page, 'Ramipril').first()).toBeVisible();
});
