import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { diseasesByIds, listedDiseaseId } from '../diseases/diseases.service';
import { importFiles } from '../imports/imports.service';
import labels from './fixtures/linking-labels.json';
import { trials } from './trials.tables';

const root = process.env.REAL_DATA_DIR;
const api = root && (await startTestApi());

const files = () =>
  ['csv', 'json'].flatMap((kind) =>
    readdirSync(path.join(root, 'trials', kind), { recursive: true, encoding: 'utf8' })
      .filter((name) => path.extname(name))
      .sort()
      .map((name) => path.join(root, 'trials', kind, name)),
  );

async function importAll(order) {
  await api.ctx.db.delete(trials);
  const report = await importFiles(api.ctx, 'trials', order);
  expect([report.status, report.refusals]).toEqual(['done', []]);
  return api.ctx.db.select().from(trials).orderBy(trials.registryId);
}

/** Each field that a dated file gave, with its date. */
const datedFacts = (row) =>
  Object.fromEntries(
    Object.entries(row.fieldDates).flatMap(([field, date]) =>
      date ? [[field, [date, row[field]]]] : [],
    ),
  );

test.skipIf(!root)(
  'all 1,736 studies import to the same result in either order',
  { timeout: 600_000 },
  async () => {
    const backwards = await importAll(files().reverse());
    const forwards = await importAll(files());
    expect(forwards).toHaveLength(1736);
    expect(forwards.map(datedFacts)).toEqual(backwards.map(datedFacts));
    const placeless = forwards
      .flatMap(({ locations }) => locations)
      .filter(({ country }) => !country);
    expect(placeless.length).toBeLessThan(3);
  },
);

test.skipIf(!root)('linking keeps its precision and recall on the labelled sample', async () => {
  const rows = await api.ctx.db.select().from(trials);
  const tally = { right: 0, linked: 0, labelled: 0 };
  for (const { registryId, diseaseIds } of rows.filter((row) => row.registryId in labels)) {
    const linked = new Set(
      (await diseasesByIds(api.ctx, diseaseIds)).map(({ id, parentId }) => parentId ?? id),
    );
    const labelled = labels[registryId].map(listedDiseaseId);
    tally.right += labelled.filter((id) => linked.has(id)).length;
    tally.linked += linked.size;
    tally.labelled += labelled.length;
  }
  console.info('Disease linking:', tally);
  expect(tally.right / tally.linked).toBeGreaterThanOrEqual(0.99);
  expect(tally.right / tally.labelled).toBeGreaterThanOrEqual(0.95);
});
