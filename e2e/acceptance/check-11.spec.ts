import { untilOfflineCopy } from '../support/offline-copy';
import { button, expect, shown, test } from '../support/test';

test.use({ serviceWorkers: 'allow' });

test('check 11: a symptom logged offline is pending, then syncs and reaches a second device', async ({
  page,
  context,
  member,
  device,
}) => {
  await page.goto('/');
  await expect(shown(page, 'No medications yet')).toBeVisible();
  await untilOfflineCopy(page);

  await context.setOffline(true);
  await button(page, 'Log Fatigue').click();
  await page.getByRole('radio', { name: '6', exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fatigue logged')).toBeVisible();

  // The app is opened afresh, still offline.
  await page.goto('/records?view=symptoms');
  await expect(button(page, /^Fatigue/)).toContainText('Pending');

  await context.setOffline(false);
  await expect(button(page, /^Fatigue/)).not.toContainText('Pending');

  const tablet = await device(member);
  await tablet.goto('/records?view=symptoms');
  await expect(button(tablet, /^Fatigue/)).toContainText('6');
  await expect(shown(tablet, 'Pending')).toHaveCount(0);
});
