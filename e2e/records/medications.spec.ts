import { randomUUID } from 'node:crypto';
import { regimenOf } from '@rare/core/testing/regimens';
import { listenForFaults } from '../support/faults';
import { fillMedication, inSeoul, seedRegimens } from '../support/medications';
import { button, expect, field, shown, test } from '../support/test';

async function openAt(page, when, path = '/') {
  await page.clock.install({ time: inSeoul(when) });
  await page.goto(path);
}

test('a guest is welcomed without the records database being fetched', async ({ page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.goto('/');
  await button(page, 'Sign up or sign in').click();
  await expect(page).toHaveURL(/sign-in/);
  expect(fetched.filter((url) => /sqlite|\.wasm|worker-/i.test(url))).toEqual([]);
});

test('a medicine is added, marked, undone and seen on a second device', async ({
  page,
  member,
  server,
  device,
}) => {
  const faults = listenForFaults(page, server.url);
  await openAt(page, '2027-04-10 12:00');
  await expect(shown(page, 'No medications yet')).toBeVisible();
  await fillMedication(page, 'Carbamazepine', '200 mg', ['08:00', '13:00']);
  await field(page, 'End date').fill('2027-04-09');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end must come after the start')).toBeVisible();
  await button(page, 'Clear End date').click();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Taken' }).click();
  await expect(page.getByRole('radio', { name: 'Taken' })).toBeChecked();
  await button(page, 'Done').click();

  await expect(shown(page, '1 of 2 doses taken')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(button(page, /13:00 · Carbamazepine · Skipped/)).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Taken').click();
  await expect(shown(page, 'All taken for today')).toBeVisible();

  const tablet = await device(member);
  await openAt(tablet, '2027-04-10 16:00');
  await expect(shown(tablet, '2 of 2 doses taken')).toBeVisible();
  expect(faults).toEqual([]);
});

test('case 4: the 23:30 dose is still on Home at 00:20, and counts for its own day', async ({
  page,
  member,
}) => {
  await seedRegimens(member, [regimenOf('2027-02-03 09:00', { times: ['23:30'] })]);
  await openAt(page, '2027-02-04 00:20');
  await expect(shown(page, 'Yesterday 23:30 · 5 mg · Due now')).toBeVisible();
  await button(page, 'Taken').click();
  await expect(shown(page, /^23:30 · 5 mg · Later/)).toBeVisible();
  await page.goto('/doses?date=2027-02-03');
  await expect(button(page, /Ramipril · Taken · 5 mg · taken 4 Feb 00:2/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /4 February, 0 of 1 dose/ })).toBeVisible();
});

test('case 5: resumed the next morning, Home shows and logs the new day', async ({
  page,
  member,
}) => {
  await seedRegimens(member, [regimenOf('2027-02-03 07:00')]);
  await openAt(page, '2027-02-03 08:05');
  await button(page, 'Taken').click();
  await expect(shown(page, 'All taken for today')).toBeVisible();

  await page.clock.setSystemTime(inSeoul('2027-02-04 08:05'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'Thursday, 4 February')).toBeVisible();
  await button(page, 'Taken').click();
  await expect(shown(page, '1 of 1 dose taken')).toBeVisible();
  await page.goto('/adherence');
  await expect(shown(page, '2 taken · 0 skipped · 0 missed').first()).toBeVisible();
});

test('cases 6 and 7: a change and a stop leave the history as it was', async ({ page, member }) => {
  await seedRegimens(member, [regimenOf('2027-04-09 07:00')]);
  await openAt(page, '2027-04-10 08:10');
  await button(page, 'Taken').click();
  await button(page, /^08:00 · Ramipril, /).click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await button(page, /^Ramipril 5 mg/).click();
  await button(page, 'Edit').click();
  await field(page, 'Dose').fill('10 mg');
  await field(page, 'Time 1').fill('09:00');
  await expect(shown(page, 'No more doses today.')).toBeVisible();
  await expect(shown(page, 'Next dose: Tomorrow, 09:00 · 10 mg')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '5 mg → 10 mg')).toBeVisible();

  await button(page, /^Stop taking/).click();
  await expect(shown(page, 'Stopped 10 Apr')).toBeVisible();
  await expect(shown(page, '1 taken · 0 skipped · 1 missed')).toBeVisible();
  await page.goto('/doses');
  await expect(button(page, /· Ramipril ·/)).toHaveAccessibleName(
    /^08:00 · Ramipril · Taken · 5 mg/,
  );
  await page.goto('/medications/past');
  await expect(button(page, /^Ramipril 10 mg, Stopped 10 Apr/)).toBeVisible();
});

test('an infusion recorded three days late moves the next one', async ({ page, member }) => {
  const rhythm = {
    type: 'interval',
    every: 2,
    unit: 'week',
    anchor: '2027-05-03',
    lateMovesNext: true,
  };
  await seedRegimens(member, [regimenOf('2027-05-01 09:00', { name: 'Agalsidase beta', rhythm })]);
  await openAt(page, '2027-05-06 15:00');
  await expect(shown(page, /Next: 17 May 08:00/)).toBeVisible();
  await button(page, /^Agalsidase beta is not recorded/).click();
  await button(page, /Agalsidase beta · Missed/).click();
  await button(page, 'Just now').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(shown(page, /Next: 20 May 08:00/)).toBeVisible();
});

test('with 72 doses for two people, a symptom is still logged without scrolling', async ({
  page,
  member,
}) => {
  const child = { kind: 'person', id: randomUUID(), body: { name: 'Child' } };
  const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
  const regimens = Array.from({ length: 12 }, (_, index) =>
    regimenOf('2027-06-01 05:00', {
      name: `A medicine with a very long name, prolonged-release tablets ${index}`,
      personId: index < 7 ? child.id : null,
      times: index < 7 ? times : times.map((time) => time.replace(':00', ':30')),
    }),
  );
  await seedRegimens(member, regimens, [child]);
  await openAt(page, '2027-06-01 09:05');
  await expect(shown(page, 'Child · 7 medicines')).toBeVisible();
  await expect(button(page, /new symptom/i)).toBeInViewport({ ratio: 1 });
  await button(page, 'Take all 7').click();
  await button(page, /^09:00 · A medicine/).click();
  await expect(shown(page, 'Child: 7 of 42')).toBeVisible();
  await expect(shown(page, 'Me · 5 medicines')).toBeVisible();
});

test('a double tap on one child’s Skip marks nothing else, and quick separate taps all count', async ({
  page,
  member,
}) => {
  const children = ['Ari', 'Bo'].map((name) => ({
    kind: 'person',
    id: randomUUID(),
    body: { name },
  }));
  const of = (child, name) => regimenOf('2027-06-01 05:00', { name, personId: child.id });
  const [ari, bo] = children;
  await seedRegimens(member, [of(ari, 'A'), of(bo, 'B'), of(bo, 'C')], children);
  await openAt(page, '2027-06-01 08:05', '/doses');
  const skip = await button(page, 'Skip: Ari · 08:00 · A').boundingBox();
  const x = skip.x + skip.width - 30;
  const y = skip.y + skip.height - 4;
  // Time stands still between the taps, since a slow machine could put a second there.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.mouse.click(x, y);
  await expect(button(page, /A · Skipped/)).toBeVisible();
  const takeAll = await button(page, /^Take all 2/).boundingBox();
  expect([x > takeAll.x, y > takeAll.y, y < takeAll.y + takeAll.height]).not.toContain(false);
  await page.mouse.click(x, y);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });

  await button(page, 'Skip: Bo · 08:00 · C').click();
  await button(page, 'Taken: Bo · 08:00 · B').click();
  await expect(button(page, /C · Skipped/)).toBeVisible();
  await expect(button(page, /B · Taken/)).toBeVisible();
});

test('two devices that each record a dose offline keep both logs, and both say so', async ({
  page,
  member,
  device,
}) => {
  await seedRegimens(member, [regimenOf('2027-06-01 05:00')]);
  const phones = [page, await device(member)];
  for (const phone of phones) {
    await openAt(phone, '2027-06-01 08:05');
    await expect(button(phone, 'Taken')).toBeVisible();
    await phone.route('**/api/records/**', (route) => route.abort());
  }
  for (const phone of phones) {
    await button(phone, 'Taken').click();
    await expect(shown(phone, '1 of 1 dose taken')).toBeVisible();
  }
  for (const phone of phones) await phone.unroute('**/api/records/**');
  for (const phone of phones) {
    await phone.reload();
    await expect(shown(phone, '1 of 1 dose taken')).toBeVisible();
  }
  await expect(shown(phones[1], 'Recorded on two devices')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Recorded on two devices')).toBeVisible();
  await expect(shown(page, /Another device: Taken/)).toBeVisible();
});
