import { createAccount } from '../support/accounts';
import { history } from '../support/care-records';
import { button, expect, field, shown, test } from '../support/test';

test('check 8: a 30-day health share is a read-only chart for others until it is revoked', async ({
  page,
  member,
  server,
  device,
}) => {
  const records = history(member);
  const privately = { note: 'a private note' };
  records.symptom('Hand tingling', [
    [-3, '09:00', 3],
    [-2, '09:00', 7, privately],
    [-1, '09:00', 5],
  ]);
  await records.send();
  await page.goto('/community/write?kind=peer');
  await field(page, 'Your post').fill('A calmer month.');
  await button(page, 'Attach a health share').click();
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(shown(page, 'Hand tingling on 3 of 30 days')).toBeVisible();
  await button(page, 'Create and attach').click();
  await expect(button(page, 'Remove health share')).toBeVisible();
  await button(page, 'Post').click();
  await page.waitForURL(/\/posts\//);
  const post = page.url();

  const reader = await device(await createAccount(server));
  const stored = () => reader.evaluate(() => JSON.stringify({ ...localStorage }));
  await reader.goto(post);
  await expect(shown(reader, 'Hand tingling on 3 of 30 days')).toBeVisible();
  await expect(reader.getByRole('img', { name: /^Daily maximum severity/ })).toBeVisible();
  await expect(shown(reader, 'Read-only copy')).toBeVisible();
  await expect(button(reader, 'Revoke')).toHaveCount(0);
  await expect.poll(stored).toContain('Hand tingling');
  expect(await stored()).not.toContain('a private note');

  await page.goto('/shares');
  await button(page, 'Revoke').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(shown(page, 'Share withdrawn')).toBeVisible();

  // The reader's copy goes at their next contact, without their opening the post.
  await reader.goto('/');
  await expect.poll(stored).not.toContain('Hand tingling');
  await reader.goto(post);
  await expect(shown(reader, 'Share withdrawn')).toBeVisible();
  await expect(shown(reader, 'A calmer month.')).toBeVisible();
});
