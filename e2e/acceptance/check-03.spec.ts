import { fillMedication, inSeoul } from '../support/medications';
import { button, expect, shown, test } from '../support/test';

test('check 3: an 08:00 dose with no action is missed at 10:01, and adherence drops', async ({
  page,
  member: _,
}) => {
  await page.clock.install({ time: inSeoul('2027-03-01 07:50') });
  await page.goto('/');
  await fillMedication(page, 'Ramipril', '5 mg');
  await button(page, 'Save').click();
  await button(page, 'Taken').click();
  await expect(shown(page, 'Last 7 days 100%')).toBeVisible();

  await page.clock.setSystemTime(inSeoul('2027-03-02 09:50'));
  await page.reload();
  await expect(shown(page, '08:00 · 5 mg · Due now')).toBeVisible();
  await expect(shown(page, 'Last 7 days 100%')).toBeVisible();

  await page.clock.fastForward('11:00');
  await expect(button(page, '08:00 · Ramipril · Missed · 5 mg')).toBeVisible();
  await expect(shown(page, 'Last 7 days 50%')).toBeVisible();

  await page.getByRole('tab', { name: 'Records' }).click();
  await button(page, 'Adherence 50%').click();
  await expect(shown(page, '1 taken · 0 skipped · 1 missed').first()).toBeVisible();
});
