import { button, expect, field, shown, test } from '../support/test';

test('check 4: severity 11 is blocked with "Severity must be 1–10"', async ({
  page,
  member: _,
}) => {
  await page.goto('/records?view=symptoms');
  await button(page, 'Log a symptom').click();
  await field(page, 'Symptom name').fill('Hand pain');
  await field(page, 'Severity').fill('11');
  await button(page, 'Save').click();

  await expect(shown(page, 'Severity must be 1–10')).toBeVisible();
  await expect(field(page, 'Severity')).toHaveValue('11');
  await expect(field(page, 'Symptom name')).toHaveValue('Hand pain');

  await field(page, 'Severity').fill('10');
  await expect(shown(page, 'Severity must be 1–10')).toBeHidden();
  await button(page, 'Save').click();
  await expect(shown(page, /^Severity \d+ ·/)).toHaveText([/^Severity 10 ·/]);
});
