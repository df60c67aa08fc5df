import { trialRoutes } from '@rare/core/contract/trials';
import { createAccount, findDisease } from '../support/accounts';
import { button, expect, shown, test } from '../support/test';

test('check 10: a followed trial’s new status reaches the notification center', async ({
  page,
  member,
  server,
  device,
}) => {
  const editor = await createAccount(server, { editor: true });
  const pompe = await findDisease(server, 'Pompe disease');
  const title = 'A daily tablet';
  await editor.call(trialRoutes.create, {
    body: {
      registryId: 'T-1',
      title,
      diseaseIds: [pompe.id],
      phase: '3',
      status: 'recruiting',
      countries: ['KR'],
      enrolment: 40,
    },
  });

  await page.goto('/trials');
  await button(page, 'Show all trials').click();
  await shown(page, title).click();
  await button(page, 'Follow').click();
  await expect(button(page, 'Stop following')).toBeVisible();
  expect((await member.call(trialRoutes.list, { query: { following: true } })).items).toHaveLength(
    1,
  );

  const desk = await device(editor);
  await desk.goto('/console/trials');
  await shown(desk, title).click();
  await desk.getByRole('radio', { name: 'Completed' }).click();
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Saved')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Notifications/).click();
  await button(page, /Completed.*A daily tablet/).click();
  await expect(page).toHaveURL(/\/trials\/[\da-f-]{36}$/);
  await expect(shown(page, /^Completed$/)).toBeVisible();
});
