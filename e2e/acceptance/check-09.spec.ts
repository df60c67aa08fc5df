import { surveyRoutes } from '@rare/core/contract/surveys';
import { createAssociation, openSurvey } from '../support/associations';
import { button, expect, shown, test } from '../support/test';

test('check 9: a non-member is prompted to join, answers, and a second submit is refused', async ({
  page,
  member,
  server,
  device,
}) => {
  const association = await createAssociation(server);
  const params = { id: await openSurvey(association) };

  await page.goto('/associations');
  await button(page, new RegExp(`^${association.name}`)).click();
  await page.getByRole('tab', { name: 'Surveys' }).click();
  await button(page, /^Daily life/).click();
  await button(page, 'Answer').click();
  await expect(shown(page, 'Managers will not see')).toBeVisible();
  await button(page, 'Join the association').click();
  await page.getByRole('radio', { name: '4' }).click();
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();

  // The same member has got as far on a second device.
  const other = await device(member);
  await other.goto(`/surveys/${params.id}/answer`);
  await other.getByRole('radio', { name: '1' }).click();
  await button(other, 'Next').click();
  await other.getByRole('checkbox', { name: /^I agree/ }).click();

  // Its submit is held on the way, since that device hears of the first one at once.
  const held = [];
  await other.route(/\/responses$/, (route) => void held.push(route));
  await button(other, 'Submit').click();
  await expect.poll(() => held.length).toBe(1);

  await button(page, 'Submit').click();
  await expect(button(page, 'My answers')).toBeVisible();
  await expect(button(page, 'Answer')).toBeHidden();

  const refused = other.waitForResponse(/\/responses$/);
  await held[0].continue();
  expect((await refused).status()).toBe(409);
  await expect(shown(other, 'You have already answered this survey.')).toBeVisible();
  expect((await member.call(surveyRoutes.myResponse, { params })).answers).toEqual({ sleep: 4 });
});
