import { readFileSync } from 'node:fs';
import { createAccount } from '../support/accounts';
import { history } from '../support/care-records';
import { button, expect, field, shown, test } from '../support/test';

test('an export made offline restores another account, and a damaged copy changes nothing', async ({
  page,
  context,
  member,
  server,
  device,
}) => {
  const records = history(member);
  records.symptom('손발 통증', [
    [-2, '09:00', 3],
    [-1, '09:00', 7],
  ]);
  await records.send();
  await page.goto('/my-data');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await context.setOffline(true);
  const download = page.waitForEvent('download');
  await button(page, /^Export my records/).click();
  const file = readFileSync(await (await download).path());
  expect(JSON.parse(file.toString()).symptomEntries).toHaveLength(2);

  const other = await device(await createAccount(server));
  await other.goto('/my-data');
  const choose = async (buffer: Buffer) => {
    const chooser = other.waitForEvent('filechooser');
    await button(other, 'Choose a file').click();
    await (await chooser).setFiles({ name: 'records.json', mimeType: 'application/json', buffer });
  };
  await choose(file.subarray(0, -10));
  await expect(shown(other, /cut short or damaged.*Nothing was changed/)).toBeVisible();
  await choose(file);
  await expect(shown(other, 'Restored: 3. Already here: 0.')).toBeVisible();
  await choose(file);
  await expect(shown(other, 'Restored: 0. Already here: 3.')).toBeVisible();
  await other.goto('/records?view=symptoms');
  await expect(button(other, /^손발 통증/)).toHaveCount(2);
});

test('a change reaches another open device by the socket, and a losing value can be taken back', async ({
  page,
  context,
  member,
  device,
}) => {
  const other = await device(member);
  const saveAllergy = async (on: typeof page, allergy: string) => {
    await button(on, 'Edit emergency card').click();
    await field(on, 'Allergies').fill(allergy);
    await button(on, 'Save').click();
    await expect(shown(on, 'Saved')).toBeVisible();
  };
  for (const one of [page, other]) {
    await one.goto('/emergency');
    await expect(button(one, /^Fill in/)).toBeVisible();
  }
  // Long before the next poll.
  await saveAllergy(page, 'Nuts');
  await expect(shown(other, 'Nuts')).toBeVisible();

  await context.route('**/api/records/**', (route) => route.abort());
  await saveAllergy(page, 'Penicillin');
  await saveAllergy(other, 'Latex');
  await context.unroute('**/api/records/**');
  await page.reload();
  await button(other, 'Compare').click();
  await button(other, 'Use the other one').click();
  await expect(shown(other, 'Nothing to check')).toBeVisible();
  await expect(shown(page, 'Penicillin')).toBeVisible();
  await expect(button(page, 'Compare')).toBeHidden();
});

test('a second tab says where the records are, and takes them over with what is unsent', async ({
  page,
  context,
  member: _,
}) => {
  await context.route('**/api/records/**', (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto('/people');
  await button(page, 'Add a person').click();
  await field(page, 'Name or nickname').fill('Elder');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/records');
  await button(second, 'Use here').first().click();
  await expect(second.getByRole('radio', { name: 'Elder' })).toBeVisible();
  await expect(shown(second, 'open in another tab')).toHaveCount(0);
  await expect(shown(page, 'open in another tab')).toBeVisible();
});

test('outside HTTPS and localhost, the app says why it cannot keep records', async ({
  page,
  member: _,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto('/my-data');
  await expect(shown(page, /only for an https:\/\/ address or localhost/)).toBeVisible();
});
