import { regimenOf } from '@rare/core/testing/regimens';
import { history, seoulDay, startToday } from '../support/care-records';
import { download } from '../support/download';
import { seedRegimens } from '../support/medications';
import { button, expect, field, shown, test } from '../support/test';

const AS_NEEDED = { rhythm: { type: 'asNeeded' } };

test('a parent times a seizure and its rescue dose in three taps, across a restart', async ({
  page,
  member,
  context,
}) => {
  const past = history(member);
  const personId = past.add('person', { name: 'Hajun' });
  const symptomId = past.add('symptom', { personId, name: 'Seizure', timed: true });
  const occurredAt = `${seoulDay(-1)}T09:00:00+09:00`;
  past.add('symptomEntry', {
    personId,
    symptomId,
    symptomName: 'Seizure',
    severity: 6,
    occurredAt,
  });
  await past.send();
  await seedRegimens(member, [
    regimenOf(seoulDay(-9), { ...AS_NEEDED, personId, name: 'Midazolam', route: 'other' }),
  ]);
  await startToday(page, '00:00');
  await page.setViewportSize({ width: 375, height: 667 });
  await page.goto('/');
  const tap = async (name: string) => {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await button(page, name).click();
  };

  await tap('Start timer: Hajun · Seizure');
  await page.clock.fastForward('05:00');
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(/^5.min/);
  await tap('Treated with Midazolam 5 mg');
  await context.setOffline(true);
  await tap('Stop and save');
  await expect(shown(page, 'Today: Seizure ×1')).toBeVisible();
  await expect(page.getByRole('radio', { name: '6', exact: true })).toBeChecked();

  await context.setOffline(false);
  await page.goto('/my-data');
  const { content } = await download(page, 'Symptoms (CSV)');
  expect(String(content)).toMatch(/Hajun,[^,]+,Seizure,6,5,,,3\d\d,1,,Midazolam 5 mg/);
});

test('a knee bleed is logged with its infusion and lot, which reach another device', async ({
  page,
  member,
  device,
}) => {
  const factor = { ...AS_NEEDED, name: 'Factor VIII', doseText: '2000 IU', route: 'infusion' };
  await seedRegimens(member, [regimenOf(seoulDay(-9), factor)]);
  await page.goto('/');
  await button(page, 'Log a new symptom').click();
  await field(page, 'Symptom name').fill('Bleed');
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await button(page, 'Body sites').click();
  await page.getByRole('checkbox', { name: 'Left knee' }).click();
  await button(page, 'Treated with…').click();
  await page.getByRole('radio', { name: 'Factor VIII 2000 IU' }).click();
  await field(page, 'Amount really given').fill('1500 IU');
  await field(page, 'Lot number').fill('K4471');
  await button(page, 'Right arm').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Bleed logged · Factor VIII: taken')).toBeVisible();

  const other = await device(member);
  await other.goto('/records?view=symptoms');
  await button(other, /^Bleed, Severity 5 .* Left knee/).click();
  await expect(shown(other, '1500 IU instead of 2000 IU · Lot K4471 · Right arm')).toBeVisible();
});
