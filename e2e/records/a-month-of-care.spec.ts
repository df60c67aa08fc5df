// Three people keep a month, add its last records by hand, and print it in both languages.
import type { Page } from '@playwright/test';
import { history, seoulDay, startToday } from '../support/care-records';
import { listenForFaults } from '../support/faults';
import { button, expect, field, shown, test } from '../support/test';

const MONTH = Array.from({ length: 29 }, (_, index) => index - 29);
/** A4 within the page's margins, in CSS pixels. */
const PAPER = { width: 688, height: 1031 };

/** Prints the summary, and checks what its first page and the later ones say. */
async function print(page: Page, language: string, first: RegExp[], later: RegExp[]) {
  await page.getByRole('radio', { name: language }).click();
  await button(page, 'Create PDF').click();
  const frame = page.locator('iframe');
  await expect(frame).toHaveAttribute('srcdoc', language === 'English' ? /lang="en"/ : /lang="ko"/);
  const paper = await page.context().newPage();
  await paper.setViewportSize(PAPER);
  await paper.setContent((await frame.getAttribute('srcdoc'))!);
  const words = async (selector) => (await paper.innerText(selector)).replace(/\s+/g, ' ');
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await test.info().attach(`${language}.pdf`, { body: pdf, contentType: 'application/pdf' });
  for (const text of first) expect(await words('section')).toMatch(text);
  for (const text of later) expect(await words('body')).toMatch(text);
  expect((await paper.locator('section').boundingBox())!.height).toBeLessThan(PAPER.height);
  await paper.close();
}

let faults;
test.beforeEach(({ page, server }) => void (faults = listenForFaults(page, server.url)));
test.afterEach(() => expect(faults).toEqual([]));

test('the parent of a child with Dravet syndrome', async ({ page, member }) => {
  const personId = crypto.randomUUID();
  const past = history(member, personId);
  past.add('person', { name: '하늘' }, personId);
  past.add('emergencyCard', { personId, diagnosis: '드라베 증후군' });
  past.medicine(
    'Valproate',
    [
      [-29, '150 mg'],
      [-12, '200 mg'],
    ],
    MONTH,
  );
  past.medicine('Clobazam', [[-29, '5 mg']], MONTH.slice(2));
  past.medicine('Stiripentol', [[-29, '250 mg']], MONTH);
  const rescue = past.asNeeded('Midazolam', '5 mg', { route: 'other' });
  const [long] = past.symptom(
    'Seizure',
    [
      [
        -9,
        '03:10',
        9,
        { durationMin: 6, durationSec: 370, triggers: ['Fever'], note: 'Blue lips' },
      ],
      [-20, '19:30', 5, { durationMin: 1, durationSec: 30 }],
      [-4, '07:15', 4, { durationMin: 1, durationSec: 20, count: 6 }],
      [-40, '21:00', 6],
    ],
    { timed: true },
  );
  rescue(-9, '03:15', { entryId: long });
  past.measured('Ketones', 'mmol/L', [
    [-25, '<0.5'],
    [-15, '2.1'],
    [-5, '3.4'],
  ]);
  past.visit(0, { questions: [{ text: 'Is the new dose too sedating?', asked: false }] });
  await past.send();
  await startToday(page);

  await page.goto('/records');
  await expect(shown(page, 'Valproate')).toBeVisible();
  await page.goto('/measurements/new');
  await button(page, 'Weight').click();
  await field(page, 'Value').fill('14,2');
  await expect(field(page, 'Unit')).toHaveValue('kg');
  await button(page, 'Save').click();
  await expect(shown(page, 'Measurement saved')).toBeVisible();
  await page.goto('/emergency');
  await expect(shown(page, '14.2 kg')).toBeVisible();

  await page.goto('/timeline');
  await field(page, 'Search notes').fill('lips');
  await expect(button(page, /^Seizure, 03:10 · Severity 9 · 6\smin\s10\ss/)).toBeVisible();
  await expect(button(page, /^Weight/)).toBeHidden();

  await page.goto('/summary');
  await page.getByRole('checkbox', { name: 'Include my notes' }).click();
  await print(
    page,
    'English',
    [
      /Allergies Not filled in/,
      /Seizure 3 8 1 9\/10 6 min 10 s 1/,
      /Fever Midazolam 5 mg/,
      /14\.2 kg/,
    ],
    [/Seizure ×6 20 s/, /03:15 Midazolam 5 mg Seizure/, /Blue lips/],
  );
  await print(
    page,
    '한국어',
    [/알레르기 적지 않음/, /6분 10초/, /체중 14\.2 kg/],
    [/응급·필요시 투약 내역/],
  );
});

test('an adult with Fabry disease', async ({ page, member, context }) => {
  const past = history(member);
  past.medicine('Migalastat', [[-400, '123 mg']], MONTH);
  past.symptom(
    'Hand pain',
    MONTH.filter((day) => day % 3 === 0).map((day) => [day, '20:00', 3 - (day % 4)]),
  );
  past.measured('lyso-Gb3', 'ng/mL', [
    [-700, '52.1'],
    [-420, '55.0'],
    [-200, '18.4'],
  ]);
  past.measured('Blood pressure', 'mmHg', [
    [-21, '138/88'],
    [-14, '131/84'],
    [-7, '126/80'],
  ]);
  await past.send();
  await startToday(page);

  await page.goto('/records');
  await expect(shown(page, 'Migalastat')).toBeVisible();
  await button(page, 'Renewals').click();
  await button(page, 'Add a renewal').click();
  await button(page, /^산정특례/).click();
  await field(page, 'End date').fill(seoulDay(60));
  await expect(shown(page, /^3 months before: .* already passed/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^산정특례.*60 days left/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Measurements').click();
  await button(page, 'Add a measurement').click();
  await field(page, 'Measurement').fill('eGFR');
  await context.setOffline(true);
  await field(page, 'Value').fill('78');
  await button(page, 'Add another result').click();
  await button(page, 'Add a reference range or note').click();
  await field(page, 'Measurement 2').fill('Lyso Gb3');
  await field(page, 'Value 2').fill('< 0.5');
  await field(page, 'Reference range 2').fill('<1.8');
  await field(page, 'When: date').fill(seoulDay(-1));
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending')).toHaveCount(2);
  await context.setOffline(false);
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await button(page, /^lyso-Gb3, <0.5 ng\/mL/).click();
  await page.getByRole('img', { name: /^lyso-Gb3/ }).click({ position: { x: 30, y: 60 } });
  await expect(shown(page, /\d{4} · 09:00 · 52\.1 ng\/mL/)).toBeVisible();
  await expect(shown(page, /▼ Medicine changed · ○/)).toBeVisible();

  await page.goto('/summary');
  await print(
    page,
    'English',
    [/lyso-Gb3 <0\.5 ng\/mL .* 18\.4 .* <1\.8/, /eGFR 78 mL/],
    [/138\/88/],
  );
  await print(page, '한국어', [/혈압 126\/80 mmHg/], [/수치 추이/]);
});

test('someone with haemophilia', async ({ page, member }) => {
  const past = history(member);
  const factor = past.asNeeded('Factor VIII', '2000 IU', { route: 'infusion' });
  const bleeds = past.symptom('Bleed', [
    [-22, '18:00', 6, { sites: ['Left knee'], triggers: ['Football'] }],
    [-11, '08:30', 7, { sites: ['Left knee'], note: 'A private note' }],
    [-3, '21:00', 4, { sites: ['Right ankle'] }],
  ]);
  for (const [place, days] of [-22, -11, -3].entries())
    factor(days, '21:30', { entryId: bleeds[place], lot: `LOT-${place}`, site: 'Left arm' });
  past.measured('Factor VIII activity', '%', [[-28, '<1']]);
  past.visit(-28);
  past.visit(-6, { done: false });
  const visitId = past.visit(0);
  await past.send();
  await startToday(page);

  await page.goto('/timeline');
  await page.getByRole('radio', { name: 'Doses' }).click();
  await expect(button(page, /^Factor VIII 2000 IU, .*LOT-/)).toHaveCount(3);
  await expect(button(page, /^Bleed/)).toHaveCount(0);

  // It is noon, and the visit was booked for ten.
  await page.goto(`/visits/${visitId}`);
  await button(page, /^Summary for my doctor/).click();
  await print(
    page,
    'English',
    [/\(29 days\)/, /Bleed Left knee \(2\), Right ankle \(1\) 3 3 7\/10 3/, /<1 %/],
    [/Bleed · Right ankle LOT-2 Left arm/, /^(?!.*A private note)/],
  );
  await print(page, '한국어', [/응급 투약/, /제8인자 활성도 <1 %/], [/제조번호/]);
});
