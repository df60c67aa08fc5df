import { inSeoul } from '../support/medications';
import { watchNotifications } from '../support/notifications';
import { button, expect, field, shown, test } from '../support/test';

test('check 6: a visit tomorrow at 10:00 with a 1-day lead is reminded of today at 10:00', async ({
  page,
  member: _,
}) => {
  const notifications = await watchNotifications(page);
  await page.clock.install({ time: inSeoul('2027-03-01 09:00') });
  await page.goto('/visits/new');
  await field(page, 'Hospital').fill('Sample Hospital');
  await field(page, 'When: date').fill('2027-03-02');
  await field(page, 'When: time').fill('10:00');
  await expect(page.getByRole('checkbox', { name: '1 day before' })).toBeChecked();
  await button(page, 'Save').click();

  await button(page, 'Settings').click();
  await button(page, /^Check my reminders/).click();
  await expect(shown(page, '1 reminder scheduled')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Today' })).toContainText(
    '10:00Visit on Tuesday, 2 March at 10:00',
  );

  await page.clock.pauseAt(inSeoul('2027-03-01 09:59'));
  expect(await notifications.texts()).toEqual([]);
  await page.clock.runFor('01:00');
  expect(await notifications.texts()).toEqual([
    'Visit on Tuesday, 2 March at 10:00: Open the app for details.',
  ]);
  await page.clock.resume();
  await notifications.clickLatest();
  await expect(page).toHaveURL(/\/visits\/[\da-f-]{36}$/);
  await expect(shown(page, 'Sample Hospital').first()).toBeVisible();
});
