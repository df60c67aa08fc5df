import { history, seoulDay, startToday } from '../support/care-records';
import { listenForFaults } from '../support/faults';
import { untilOfflineCopy } from '../support/offline-copy';
import { download } from '../support/download';
import { button, expect, field, shown, test } from '../support/test';

test('a known symptom is logged from Home in three taps, with no scrolling', async ({
  page,
  member,
}) => {
  const past = history(member);
  for (const name of ['Fatigue', 'Dizziness', 'Hand pain']) past.symptom(name, [[-1, '09:00', 4]]);
  past.medicine('Sample tablet', [[-3, '5 mg']]);
  await past.send();
  await startToday(page, '08:00');
  await page.setViewportSize({ width: 375, height: 667 });
  await page.goto('/');
  const six = page.getByRole('radio', { name: '6', exact: true });
  for (const target of [button(page, 'Log Hand pain'), six, button(page, 'Save')]) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
  }
  await expect(shown(page, 'Hand pain logged')).toBeVisible();
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('tab', { name: 'Symptoms' }).click();
  await expect(button(page, /^Hand pain, Severity 6/)).toBeVisible();
});

test('merged symptoms share a Pattern, which answers a tap and downloads', async ({
  page,
  member,
  server,
}) => {
  const faults = listenForFaults(page, server.url);
  const past = history(member);
  past.symptom('Ache', [[-29, '09:00', 8]]);
  past.symptom('Pain', [[-2, '09:00', 3]]);
  past.medicine('Sample tablet', [
    [-60, '5 mg'],
    [-29, '10 mg'],
  ]);
  await past.send();
  await startToday(page);
  await page.goto('/records?view=symptoms');
  await button(page, /^Symptom list/).click();
  await button(page, 'Change Ache').click();
  await button(page, 'Merge into another').click();
  await button(page, 'Pain').click();
  await expect(shown(page, 'Includes Ache')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Pattern/).click();
  await expect(shown(page, 'Pain on 2 of 30 days')).toBeVisible();
  await page.getByRole('img', { name: /^Daily maximum/ }).click({ position: { x: 33, y: 60 } });
  await expect(shown(page, 'Severity 8 · Sample tablet: 5 mg → 10 mg')).toBeVisible();

  const image = await download(page, 'Share as an image');
  expect(image.name).toMatch(/^pattern-.*\.png$/);
  expect(image.content.subarray(1, 4).toString()).toBe('PNG');
  expect(faults).toEqual([]);
});

test('a visit is added, prepared for, put in the calendar, done and followed up', async ({
  page,
  member: _,
  server,
}) => {
  const faults = listenForFaults(page, server.url);
  const today = seoulDay();
  const later = seoulDay(28);
  await startToday(page, '09:00');
  await page.goto('/records?view=visits');
  await button(page, 'Add visit').click();
  await field(page, 'Hospital').fill('Sample Hospital');
  await field(page, 'Department').fill('Nephrology');
  await field(page, 'When: date').fill(today);
  await field(page, 'When: time').fill('12:00');
  await page.getByRole('checkbox', { name: '1 hour before' }).click();
  await expect(shown(page, 'The time for the 1-day reminder has passed')).toBeVisible();
  await expect(shown(page, 'Reminder: Today, 11:00')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /^Today, 12:00/).click();
  for (const question of ['Is the rash related?', 'When is the next scan?']) {
    await field(page, 'New question').fill(question);
    await field(page, 'New question').press('Enter');
    await expect(page.getByRole('checkbox', { name: question })).toBeVisible();
    await expect(field(page, 'New question')).toHaveValue('');
  }
  const { content } = await download(page, /^Add to calendar/);
  expect(String(content)).toContain(`DTSTART:${today.replaceAll('-', '')}T030000Z`);

  await expect(button(page, 'Mark done')).toBeHidden();
  await page.clock.fastForward('04:00:00');
  await page.getByRole('checkbox', { name: 'Is the rash related?' }).click();
  await button(page, 'Mark done').click();
  await button(page, 'Add notes').click();
  await field(page, 'Notes on this visit').fill('Same dose for now');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Same dose for now')).toBeVisible();

  await button(page, /^Book the next one/).click();
  await field(page, 'When: date').fill(later);
  await button(page, 'Save').click();
  await expect(shown(page, 'Same dose for now')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Sample Hospital · Nephrology · 1 question to ask')).toBeVisible();
  await expect(shown(page, 'Sample Hospital · Nephrology · Done')).toBeVisible();
  expect(faults).toEqual([]);
});

test('the summary prints on one page, in both languages, with typed markup as text', async ({
  page,
  member,
  server,
  context,
}) => {
  const faults = listenForFaults(page, server.url);
  const past = history(member);
  past.medicine(
    'Sample tablet',
    [
      [-40, '5 mg'],
      [-5, '10 mg'],
    ],
    [-3, -2, -1],
  );
  past.symptom('손발 통증', [[-2, '09:00', 6]]);
  past.visit(3, { questions: [{ text: '<b>Why?</b>', asked: false }] });
  await past.send();
  await page.goto('/summary');
  await expect(button(page, /^Questions to ask, .*Sample Hospital/)).toBeVisible();

  const printed = page.frameLocator('iframe');
  for (const [language, title] of [
    ['English', 'Health summary'],
    ['한국어', '건강 기록 요약'],
  ]) {
    await page.getByRole('radio', { name: language }).click();
    await button(page, 'Create PDF').click();
    await expect(printed.locator('h1')).toHaveText(title!);
    await expect(printed.locator('li')).toHaveText('<b>Why?</b>');
    await expect(printed.locator('svg .marks').first()).toHaveCSS('fill', 'rgb(39, 97, 90)');
    await expect(printed.locator('body')).toContainText('5 mg → 10 mg');

    const paper = await context.newPage();
    await paper.setContent((await page.locator('iframe').getAttribute('srcdoc'))!);
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    await paper.close();
  }
  expect(faults).toEqual([]);
});

test.describe('after one visit to the app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the emergency card opens offline', async ({ page, member, context }) => {
    const past = history(member);
    past.medicine('Sample tablet', [[-3, '5 mg']]);
    await past.send();
    await page.goto('/emergency');
    await expect(shown(page, 'Sample tablet')).toBeVisible();
    await untilOfflineCopy(page);
    await context.setOffline(true);

    await button(page, 'Fill in the card').click();
    await button(page, 'Add Fabry disease to the diagnosis').click();
    await field(page, 'Allergies').fill('Penicillin');
    await field(page, 'Contact phone').fill('010-0000-0000');
    await button(page, 'Save').click();
    await expect(button(page, 'Call 010-0000-0000')).toBeVisible();

    await page.goto('/emergency');
    for (const text of ['Fabry disease', 'Penicillin', 'Sample tablet', '5 mg · Daily · 08:00']) {
      await expect(shown(page, text)).toBeVisible();
    }
  });
});
