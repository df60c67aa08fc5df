import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { noticeRoutes } from '@rare/core/contract/notices';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { createAccount, signIn } from '../support/accounts';
import { createAssociation, createMemberOf, openSurvey } from '../support/associations';
import { listenForFaults } from '../support/faults';
import { signUpOnScreen } from '../support/onboarding';
import { button, expect, field, shown, test } from '../support/test';

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const idIn = (page: Page) => /[0-9a-f-]{36}/.exec(page.url())![0];

/** Taps a control, then the same words in the dialog that asks whether it is meant. */
async function confirmed(page: Page, name: string) {
  await button(page, name).click();
  await page.locator('[aria-modal=true]').getByRole('button', { name, exact: true }).click();
}

async function downloaded(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

test('an association’s life, from its request to a decided application', async ({
  page: manager,
  member: founder,
  server,
  device,
}) => {
  test.slow();
  const faults = listenForFaults(manager, server.url);
  const family = await device();
  let id = '';
  let surveyId = '';

  await test.step('register and approve', async () => {
    await manager.goto('/associations');
    await button(manager, /^Register an association/).click();
    await field(manager, 'Name').fill('파브리 가족회');
    await field(manager, 'Description').fill('Families working for earlier diagnosis.');
    await field(manager, 'Note to the editors').fill('I chair it.');
    await button(manager, 'Send request').click();
    await expect(shown(manager, 'Waiting for an editor')).toBeVisible();

    const editor = await device(await createAccount(server, { editor: true }));
    await editor.goto('/console/associations');
    await expect(shown(editor, `Asked by ${founder.nickname}`)).toBeVisible();
    await confirmed(editor, 'Approve');
    await button(manager, /^파브리 가족회, Fabry/).click();
    await expect(button(manager, 'New notice')).toBeVisible();
    id = idIn(manager);
  });

  await test.step('an invitation leads through sign-up to joining', async () => {
    await button(manager, 'Invite').click();
    await expect(manager.getByRole('img', { name: /^QR code/ })).toBeVisible();
    await family.goto(await shown(manager, /\/join$/).innerText());
    await button(family, 'Join the association').click();
    await signUpOnScreen(family, '파브리병');
    await expect(button(family, 'Leave')).toBeVisible();
  });

  await test.step('a campaign gathers support', async () => {
    await button(manager, 'Back').click();
    await button(manager, 'New notice').click();
    await field(manager, 'Title').fill('Treatment at home');
    await field(manager, 'Text').fill('We are asking for home infusion.');
    await manager.getByRole('switch', { name: 'Make it a campaign' }).click();
    await button(manager, 'Publish and notify members').click();
    await button(family, /^Treatment at home/).click();
    await button(family, 'Add my support').click();
    await expect(shown(family, '1 member supports this')).toBeVisible();
  });

  await test.step('build and publish a survey', async () => {
    await manager.goto(`/associations/${id}?view=surveys`);
    await button(manager, 'New survey').click();
    await field(manager, 'Title').fill('Pain');
    await field(manager, 'Purpose').fill('For our request to the ministry.');
    await button(manager, 'Save draft').click();
    await expect(shown(manager, 'Add at least one question')).toBeVisible();
    await button(manager, 'Add a question').click();
    await field(manager, 'Question 1').fill('Any pain this week?');
    await field(manager, 'Option 1').fill('두통');
    await field(manager, 'Option 2').fill('None');
    await button(manager, 'Add a question').click();
    await field(manager, 'Question 2').fill('How bad was it?');
    await choice(manager, 'Scale 1–5').click();
    await button(manager, 'Depends on: Nothing (always shown)').click();
    await choice(manager, /^1\. Any pain/).click();
    await manager.getByRole('checkbox', { name: '두통' }).click();
    await button(manager, 'Save draft').click();
    await confirmed(manager, 'Publish');
    await expect(button(manager, 'Close now')).toBeVisible();
    surveyId = idIn(manager);
  });

  await test.step('answer, with a draft that survives a restart', async () => {
    await family.goto(`/surveys/${surveyId}`);
    await button(family, 'Answer').click();
    await choice(family, '두통').click();
    await choice(family, '4').click();
    await expect(choice(family, '4')).toBeChecked();
    await family.reload();
    await expect(choice(family, '4')).toBeChecked();
    await button(family, 'Next').click();
    await family.getByRole('checkbox', { name: /^I agree/ }).click();
    await button(family, 'Submit').click();
    await expect(shown(family, 'Thank you. Your answers are in.')).toBeVisible();

    const params = { id: surveyId };
    const [pain] = (await founder.call(surveyRoutes.get, { params })).questions;
    const answers = { [pain.id]: pain.options[1].id };
    for (let more = 0; more < 4; more++) {
      const { call } = await createMemberOf(server, id);
      await call(surveyRoutes.respond, { params, body: { answers } });
    }
  });

  await test.step('close, export and publish the results', async () => {
    await confirmed(manager, 'Close now');
    await confirmed(manager, 'Publish results to members');
    await expect(shown(manager, 'Results published')).toBeVisible();
    await button(manager, 'See results').click();
    expect(await downloaded(manager)).toMatch(/^\ufeff.*\r\n1,Any pain this week\?,두통,0,5,0,1,/);

    await family.goto(`/surveys/${surveyId}/results`);
    await expect(shown(family, '4–5 people')).toBeVisible();
    await expect(shown(family, /^It stays hidden/)).toBeVisible();
  });

  await test.step('a programme, an application and its decision', async () => {
    await manager.goto(`/associations/${id}?view=programmes`);
    await button(manager, 'New programme').click();
    await field(manager, 'Title').fill('Travel costs');
    await field(manager, 'Who can apply').fill('Members who travel far.');
    await field(manager, 'What is offered').fill('A train ticket.');
    await field(manager, 'Deadline: date').fill(`${new Date().getFullYear() + 1}-06-30`);
    await field(manager, 'Places').fill('1');
    await button(manager, 'Publish and notify members').click();
    await expect(shown(manager, /23:59$/)).toBeVisible();

    await family.goto(`/programmes/${idIn(manager)}`);
    await button(family, 'Apply').click();
    await field(family, 'Your application').fill('Three hours each way.');
    await button(family, 'Send application').click();
    await expect(shown(family, 'Agree to this to apply')).toBeVisible();
    await family.getByRole('checkbox', { name: /^I agree/ }).click();
    await button(family, 'Send application').click();
    await expect(button(family, 'Withdraw')).toBeVisible();

    await button(manager, /^Review applications/).click();
    await button(manager, /^Accept /).click();
    await field(manager, 'Message to the applicant').fill('We will write to you.');
    await button(manager, 'Send decision').click();
    await expect(shown(manager, '1 accepted · 0 of 1 places left')).toBeVisible();
    expect(await downloaded(manager)).toContain('Accepted,Three hours each way.');

    await family.goto('/my-applications');
    await expect(shown(family, /^Accepted$/)).toBeVisible();
    await button(family, /^Travel costs/).click();
    await expect(shown(family, 'We will write to you.')).toBeVisible();
  });
  expect(faults).toEqual([]);
});

test('leaving on one device takes a members-only notice off another, and out of its cache', async ({
  page,
  server,
}) => {
  const { id, manager } = await createAssociation(server);
  const body = { title: 'Meeting', body: 'At the private address' };
  const notice = await manager.call(noticeRoutes.publish, { params: { id }, body });
  const member = await createMemberOf(server, id);
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await signIn(page, member);
  await page.goto(`/associations/${id}`);
  await expect.poll(stored).toContain(body.title);
  await page.goto(`/notices/${notice.id}`);
  await expect.poll(stored).toContain(body.body);

  await member.call(membershipRoutes.leave, { params: { id }, query: {} });
  await expect(shown(page, 'This is for members of the association.')).toBeVisible();
  await expect.poll(stored).not.toContain(body.body);
  expect(await stored()).not.toContain(body.title);
});

test('a guest who taps Answer signs up, joins and is back at the survey', async ({
  page,
  server,
}) => {
  await page.goto(`/surveys/${await openSurvey(await createAssociation(server))}`);
  await button(page, 'Answer').click();
  await signUpOnScreen(page, '파브리병');
  await button(page, 'Join the association').click();
  await expect(shown(page, 'How well do you sleep?')).toBeVisible();
});
