import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { createAccount, signIn } from '../support/accounts';
import { createAssociation } from '../support/associations';
import { listenForFaults } from '../support/faults';
import { button, expect, field, shown, test } from '../support/test';

const PDF = {
  name: '진단서.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

async function attach(page: Page, control: Locator, file: typeof PDF) {
  const chooser = page.waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles(file);
}

async function downloaded(page: Page, name: RegExp) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('an approved membership, a notice with a file and a comment, and a programme with documents', async ({
  page: manager,
  server,
  device,
}) => {
  test.slow();
  const { id, name, manager: chair } = await createAssociation(server);
  const faults = listenForFaults(manager, server.url);
  const asker = await createAccount(server);
  const family = await device(asker);
  const associationPage = `/associations/${id}`;
  await signIn(manager, chair);

  await test.step('a members-only link leads to a request, which a manager approves', async () => {
    await manager.goto(associationPage);
    await button(manager, 'Joining').click();
    await manager.getByRole('radio', { name: /^A manager approves/ }).click();
    await field(manager, 'Joining question').fill('Who is the patient?');
    await button(manager, 'Save').click();
    await button(manager, 'New notice').click();
    await field(manager, 'Title').fill('Spring meeting');
    await field(manager, 'Text').fill('The agenda is attached.');
    await attach(manager, button(manager, 'Add a PDF'), { ...PDF, name: 'Agenda.pdf' });
    await expect(button(manager, 'Publish and notify members')).toBeEnabled();
    await expect(button(manager, 'Remove Agenda.pdf')).toBeVisible();
    await button(manager, 'Publish and notify members').click();
    await expect(manager).toHaveURL(/\/notices\/[0-9a-f-]{36}$/);

    await family.goto(manager.url());
    await expect(family.getByRole('heading', { name })).toBeVisible();
    await button(family, 'Ask to join').click();
    await field(family, 'Who is the patient?').fill('My son.');
    await button(family, 'Send request').click();
    await expect(shown(family, 'Waiting for approval')).toBeVisible();

    await manager.goto(associationPage);
    await expect(button(manager, '1 person is waiting to join')).toBeVisible();
    await button(manager, '1 person is waiting to join').click();
    await expect(shown(manager, 'My son.')).toBeVisible();
    await button(manager, `Approve ${asker.nickname}`).click();
    expect(await downloaded(family, /^Agenda\.pdf/)).toBe(PDF.buffer.toString());
    await button(family, 'Write a comment').click();
    await family.getByRole('textbox').last().fill('We will come.');
    await button(family, 'Send').click();
    await expect(button(family, 'Write a comment')).toBeVisible();
    await expect(shown(family, 'We will come.')).toBeVisible();
  });

  await test.step('an invitation skips the wait', async () => {
    await button(manager, 'Invite').click();
    await button(manager, 'New invitation').click();
    await button(manager, 'Make the invitation').click();
    const link = await shown(manager, /\/join\?invitation=/).innerText();
    const friend = await device(await createAccount(server));
    await friend.goto(link);
    await button(friend, 'Join the association').click();
    await expect(button(friend, 'Leave')).toBeVisible();
  });

  await test.step('documents are listed, attached, asked for again and read', async () => {
    await manager.goto(`${associationPage}?view=programmes`);
    await button(manager, 'New programme').click();
    await field(manager, 'Title').fill('Medical costs');
    await field(manager, 'Who can apply').fill('Any member.');
    await field(manager, 'What is offered').fill('Part of a bill.');
    await field(manager, 'Deadline: date').fill(`${new Date().getFullYear() + 1}-06-30`);
    await button(manager, 'Add a document').click();
    await field(manager, 'Document 1').fill('Certificate');
    await button(manager, 'Publish and notify members').click();
    await button(manager, /^Review applications/).click();

    await family.goto(manager.url().replace(/\/applications$/, ''));
    await button(family, 'Apply').click();
    await field(family, 'Your application').fill('Two stays this year.');
    await family.getByRole('checkbox', { name: /^I agree/ }).click();
    await button(family, 'Send application').click();
    await expect(shown(family, 'Attach this document')).toBeVisible();
    await attach(family, family.getByRole('button', { name: 'Add a PDF' }).first(), PDF);
    await expect(shown(family, PDF.name)).toBeVisible();
    await button(family, 'Send application').click();

    await button(manager, `Ask ${asker.nickname} for more`).click();
    await field(manager, 'What they should add or correct').fill('A receipt, please.');
    await button(manager, 'Send request').click();
    await expect(button(family, 'Add what was asked for')).toBeVisible();
    await button(family, 'Add what was asked for').click();
    const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } });
    const receipt = {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer: await photo.jpeg().toBuffer(),
    };
    await attach(family, family.getByRole('button', { name: 'Add photos' }).last(), receipt);
    await expect(family.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
    await button(family, 'Send it again').click();

    await button(manager, '2 attached files').click();
    await expect(manager.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
    expect(await downloaded(manager, /^진단서\.pdf/)).toBe(PDF.buffer.toString());
    await button(manager, '2 attached files').click();
    const keptPhotos = () =>
      manager.evaluate(async (cache) => (await (await caches.open(cache)).keys()).length, 'photos');
    await expect.poll(keptPhotos).toBe(0);
    await button(manager, `Accept ${asker.nickname}`).click();
    await field(manager, 'Message to the applicant').fill('Paid in Mai.');
    await button(manager, 'Send decision').click();
    await button(manager, `Edit message to ${asker.nickname}`).click();
    await field(manager, 'Message to the applicant').fill('Paid in May.');
    await button(manager, 'Send correction').click();
    await expect(shown(family, 'Paid in May.')).toBeVisible();
  });
  expect(faults).toEqual([]);
});
