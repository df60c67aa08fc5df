import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { articleRoutes } from '@rare/core/contract/articles';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { openTargets } from '../../services/genes';
import { geneRow, startGeneServer } from '../../testing/gene-server';
import { ALS, FABRY, POMPE, startTestApi } from '../../testing/test-api';

const DAY_MS = 86_400_000;
const crowd = Array.from({ length: 40 }, (_, at) => geneRow(`SOD1P${at}`, 0.7));
const provider = await startGeneServer({
  MONDO_0004976: [...crowd, geneRow('SOD1', 0.6), geneRow('C9orf72', 0.5), geneRow('FUS', 0.4)],
  MONDO_0010526: [geneRow('GLA', 0.9), geneRow('NAGA', 0.2)],
});
const api = await startTestApi({ GENE_API_URL: provider.url });
const editor = await api.editor();
afterAll(provider.stop);
beforeEach(() => void Object.assign(provider, { mode: 'working', requests: [] }));

async function articleOn(diseaseId: string, ...geneSymbols: string[]) {
  const params = { id: randomUUID() };
  const text = { title: 'Genes', body: 'Text', reviewerCredential: 'Geneticist' };
  const body = {
    ...text,
    category: 'gene',
    status: 'published',
    diseaseIds: [diseaseId],
    geneSymbols,
  };
  await editor.call(articleRoutes.save, { params, body });
  await editor.call(articleRoutes.get, { params });
  return async (field = 'data') =>
    (await editor.call(articleRoutes.genes, { params })).items[0][field];
}

it('scores genes beyond the first page, asks once, and sends nothing of the reader', async () => {
  const read = await articleOn(ALS, 'C9ORF72', 'SOD1', 'GLA', 'NOSUCH');
  expect(provider.requests).toEqual([]);
  const [data] = await Promise.all([read(), read(), read()]);
  expect(data.scores.map(({ symbol, score }) => [symbol, score])).toEqual([
    ['SOD1', 0.6],
    ['C9ORF72', 0.5],
    ['GLA', null],
    ['NOSUCH', null],
  ]);
  expect(data.scores.filter(({ known }) => !known)).toMatchObject([{ symbol: 'NOSUCH' }]);
  api.clock.advance(DAY_MS);
  expect(await read()).toEqual(data);
  expect(provider.requests).toEqual([
    { terms: ['C9ORF72', 'SOD1', 'GLA', 'NOSUCH'] },
    { efoId: 'MONDO_0004976', ids: ['ENSG-C9orf72', 'ENSG-SOD1', 'ENSG-GLA'], size: 3 },
  ]);
});

it('has no data for a disease that the provider does not know', async () => {
  expect(await (await articleOn(POMPE, 'GLA'))()).toBeNull();
});

it.each([
  ['errors', 'FUS'],
  ['down', 'NAGA'],
])('has no data while the provider gives %s, and recovers a minute on', async (mode, gene) => {
  const read = await articleOn(FABRY, gene);
  provider.mode = mode;
  expect(await read()).toBeNull();
  provider.mode = 'working';
  expect(await read()).toBeNull();
  api.clock.advance(20_000);
  expect(await read('retryInSeconds')).toBe(40);
  api.clock.advance(40_000);
  expect(await read()).toMatchObject({ stale: false, scores: [{ symbol: gene }] });
});

it('serves an old copy with its date when it cannot be renewed', async () => {
  const read = await articleOn(FABRY, 'GLA');
  const first = await read();
  api.clock.advance(8 * DAY_MS);
  provider.mode = 'down';
  expect(await read()).toEqual({ ...first, stale: true });
});

it('gives up on a provider that never answers', async () => {
  provider.mode = 'silent';
  await expect(openTargets(provider.url, 50).scores('MONDO_0010526', ['GLA'])).rejects.toThrow(
    /timeout/,
  );
});

it.skipIf(!process.env.REAL_DATA_DIR)('reads a recorded answer', async () => {
  const file = `${process.env.REAL_DATA_DIR}/genes/als-MONDO_0004976-top30-2026-11-18.json`;
  const { rows } = JSON.parse(readFileSync(file, 'utf8')).data.disease.associatedTargets;
  const recorded = await startGeneServer({ MONDO_0004976: rows });
  const scores = await openTargets(recorded.url, 60_000).scores('MONDO_0004976', ['C9orf72']);
  recorded.stop();
  expect(scores).toMatchObject([{ symbol: 'C9orf72', score: rows[27].score }]);
});
