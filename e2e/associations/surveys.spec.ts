import type { Page } from '@playwright/test';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { createAssociation, createMemberOf } from '../support/associations';
import { history } from '../support/care-records';
import { listenForFaults } from '../support/faults';
import { button, expect, field, shown, test } from '../support/test';

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

/** Taps a control, then the same words in the dialog that asks whether it is meant. */
async function confirmed(page: Page, name: string) {
  await button(page, name).click();
  await page.locator('[aria-modal=true]').getByRole('button', { name, exact: true }).click();
}

test('a survey over two rounds, from a member’s records to a printed report', async ({
  server,
  device,
  context,
}) => {
  test.slow();
  const association = await createAssociation(server);
  const [parent, ...others] = await Promise.all(
    Array.from({ length: 7 }, () => createMemberOf(server, association.id)),
  );
  const past = history(parent);
  past.symptom('발작', [
    [-2, '09:00', 6, { count: 5 }],
    [-9, '21:00', 4],
    [-45, '21:00', 4],
  ]);
  await past.send();
  const manager = await device(association.manager);
  const family = await device(parent);
  const faults = [manager, family].map((page) => listenForFaults(page, server.url));

  /** Publishes the draft, has it answered and closes it. */
  async function runRound(notified: RegExp, seizures: number[]) {
    await button(manager, 'Save draft').click();
    await confirmed(manager, 'Publish');
    await expect(button(manager, 'Close now')).toBeVisible();
    const params = { id: /[0-9a-f-]{36}/.exec(manager.url())![0] };

    await family.goto('/notifications');
    await button(family, notified).click();
    await button(family, 'Answer').click();
    await choice(family, 'Yes').click();
    await expect(shown(family, '6 times')).toBeVisible();
    await button(family, 'Use this figure').click();
    await button(family, 'Next').click();
    await expect(shown(family, 'To review the cost of care.')).toBeVisible();
    await family.getByRole('checkbox', { name: /^I agree/ }).click();
    await button(family, 'Submit').click();
    await expect(shown(family, 'Thank you. Your answers are in.')).toBeVisible();

    const { questions, termsVersion } = await parent.call(surveyRoutes.get, { params });
    const [treated, count] = questions;
    for (const [at, { call }] of others.entries()) {
      const answers = { [treated.id]: treated.options[at % 2].id, [count.id]: seizures[at] };
      await call(surveyRoutes.respond, { params, body: { answers, agreedTo: termsVersion } });
    }
    await confirmed(manager, 'Close now');
  }

  await manager.goto(`/associations/${association.id}?view=surveys`);
  await button(manager, 'New survey').click();
  await field(manager, 'Title').fill('Seizures');
  await field(manager, 'Purpose').fill('To follow seizures over the years.');
  await button(manager, 'Add a question').click();
  await field(manager, 'Question 1').fill('On treatment?');
  await field(manager, 'Option 1').fill('Yes');
  await field(manager, 'Option 2').fill('No');
  await button(manager, 'Add a question').click();
  await field(manager, 'Question 2').fill('Seizures in 30 days');
  await choice(manager, 'Number').click();
  await button(manager, /^Offer from records:/).click();
  await choice(manager, /^A symptom’s count/).click();
  await field(manager, 'Symptom').fill('발작');
  await button(manager, 'Add a recipient').click();
  await field(manager, 'Recipient 1').fill('Ministry of Health');
  await field(manager, 'Why recipient 1 gets them').fill('To review the cost of care.');
  await runRound(/Seizures/, [1, 4, 9, 12, 16, 987]);

  await button(manager, /^Repeat as a new round/).click();
  await runRound(/Seizures · Round 2/, [0, 2, 3, 5, 8, 987]);

  await button(manager, 'See results').click();
  await expect(shown(manager, '88% of 8 members')).toBeVisible();
  await expect(shown(manager, 'Median 5 times')).toBeVisible();
  await button(manager, 'Print report').click();
  const report = manager.frameLocator('iframe').locator('body');
  await expect(report).toContainText(
    /Seizures · Round 2.*Ministry of Health.*88% of 8 members.*Method.*Round 1.*9 times.*Round 2.*5 times/s,
  );
  await expect(report).not.toContainText('987');
  const paper = await context.newPage();
  await paper.setContent((await manager.locator('iframe').getAttribute('srcdoc'))!);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length).toBeLessThanOrEqual(2);

  await family.goto('/settings/consents');
  await expect(button(family, /^Seizures.*Ministry of Health$/)).toHaveCount(2);
  expect(faults.flat()).toEqual([]);
});
