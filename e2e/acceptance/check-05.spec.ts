import type { Locator } from '@playwright/test';
import { logSymptom, seoulDay, startToday } from '../support/care-records';
import { button, expect, shown, test } from '../support/test';

/** Reads a chart as a person does: each mark's day of the 30, and its height against the grid. */
function drawnValues(chart: Locator, top: number) {
  return chart.evaluate((element, max) => {
    const paths = [...element.querySelectorAll('path')];
    const grid = paths[0]!.getBBox();
    const marks = paths.at(-1)!;
    const shapes = marks.getAttribute('d')!.split(/(?=M)/);
    return shapes.map((shape) => {
      const one = marks.parentNode!.appendChild(marks.cloneNode() as SVGPathElement);
      one.setAttribute('d', shape);
      const box = one.getBBox();
      one.remove();
      const y = shape.includes('a') ? box.y + box.height / 2 : box.y;
      return [
        Math.floor(((box.x + box.width / 2 - grid.x) / grid.width) * 30) + 1,
        Math.round(((grid.y + grid.height - y) / grid.height) * max),
      ];
    });
  }, top);
}

test('check 5: five entries on three days give the right counts and maximums', async ({
  page,
  member: _,
}) => {
  const entries = [
    [-4, '00:30', 3],
    [-4, '23:30', 7],
    [-2, '12:00', 5],
    [-1, '08:00', 9],
    [-1, '20:00', 2],
  ] as const;
  await startToday(page);
  await page.goto('/records?view=symptoms');
  for (const [days, time, severity] of entries) {
    await logSymptom(page, 'Hand pain', severity, { day: seoulDay(days), time });
  }

  await button(page, /^Pattern/).click();
  await expect(page.getByRole('tab', { name: '30 days' })).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, 'Hand pain on 3 of 30 days')).toBeVisible();
  const line = page.getByRole('img', { name: /^Daily maximum severity/ });
  const bars = page.getByRole('img', { name: /^Entries per day/ });
  expect(await drawnValues(line, 10)).toEqual([
    [26, 7],
    [28, 5],
    [29, 9],
  ]);
  expect(await drawnValues(bars, 2)).toEqual([
    [26, 2],
    [28, 1],
    [29, 2],
  ]);

  await button(page, 'Show as a table').click();
  const rows = page.getByRole('row');
  await expect(rows).toHaveCount(31);
  for (const [back, figures] of [
    ['0', '–'],
    ['2', '9'],
    ['1', '5'],
    ['0', '–'],
    ['2', '7'],
  ].entries()) {
    await expect(rows.nth(back + 1).getByRole('cell')).toHaveText([/./, ...figures]);
  }
});
