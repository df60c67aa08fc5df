import { randomUUID } from 'node:crypto';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { guideRoutes as routes } from '@rare/core/contract/guides';
import { newsDeskRoutes } from '@rare/core/contract/news-desk';
import { setUpRoutes } from '@rare/core/contract/set-up';
import { trialRoutes } from '@rare/core/contract/trials';
import { expect, it } from 'vitest';
import { FABRY, POMPE, refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';
import { trial } from '../../testing/world/inputs';
import { creditSources } from '../catalogues/sources.service';
import { diseasesByIds, listedDiseaseId, UNDIAGNOSED } from '../diseases/diseases.service';
import { mergeDiseases } from '../diseases/merging.service';
import { noteGoodBackup } from '../system/status.service';
import { shippedGuides } from './guide-file';

const api = await startTestApi();
const editor = await api.editor();
const DRAVET = listedDiseaseId('ORPHA:33069');
const HAEMOPHILIA_B = listedDiseaseId('ORPHA:98879');
const CHECKED = { status: 'published', reviewerCredential: 'A neurologist' };

const starters = (...diseaseId) => api.guest.call(routes.starters, { query: { diseaseId } });
const read = async (id) =>
  (await api.guest.call(routes.introduction, { params: { id } })).introduction;
const open = (id) => editor.call(routes.open, { params: { id } });
const save = (id, body) => editor.call(routes.save, { params: { id }, body });
const edit = async (id, changes) => save(id, { ...(await open(id)), ...changes });

it('ships 100 drafts in both languages, each with starters, for diseases of the catalogue', async () => {
  const ids = [...shippedGuides().keys()];
  expect(await diseasesByIds(api.ctx, ids)).toHaveLength(ids.length);
  const drafted = [...shippedGuides().values()].filter(({ draft }) => draft);
  expect(drafted).toHaveLength(100);
  for (const { draft, symptoms, measurements } of drafted) {
    expect(draft.textKo).toMatch(/요\. .+요\.$/);
    expect(draft.textEn).toMatch(/\. .+\.$/);
    expect(Math.min(symptoms.length, measurements.length)).toBeGreaterThan(0);
  }
});

it('offers starters that fit, from above for a subtype, and in turns for two diseases', async () => {
  const both = await starters(DRAVET, HAEMOPHILIA_B);
  expect(both.symptoms.slice(0, 2)).toEqual([
    { key: 'seizure', en: 'Seizure', ko: '발작', timed: true },
    { key: 'jointBleed', en: 'Joint bleed', ko: '관절 출혈' },
  ]);
  expect(both.measurements).toEqual([
    'Temperature',
    'Factor IX activity',
    'Weight',
    'Valproate level',
  ]);
  expect(await starters(UNDIAGNOSED, randomUUID())).toEqual({ symptoms: [], measurements: [] });
});

it('lists what is left to set up, until each thing is done', async () => {
  const state = () => editor.call(setUpRoutes.get);
  expect(await state()).toEqual({
    unimported: ['diseases', 'medicines', 'hospitals'],
    hasTrials: false,
    uncheckedIntroductions: 1,
    hasNews: false,
    hasBackup: false,
  });
  await creditSources(api.ctx, 'medicines', ['hira']);
  await editor.call(trialRoutes.create, { body: trial('KCT0000001') });
  await edit(FABRY, CHECKED);
  await editor.call(newsDeskRoutes.setEnabled, {
    params: { id: FABRY },
    body: { newsEnabled: true },
  });
  const createdAt = api.ctx.now().toISOString();
  await noteGoodBackup(api.ctx, { createdAt, file: 'backup', accounts: 1, files: 0 });
  expect(await state()).toEqual({
    unimported: ['diseases', 'hospitals'],
    hasTrials: true,
    uncheckedIntroductions: 0,
    hasNews: true,
    hasBackup: true,
  });
});

it('shows an introduction, under its subtypes too, only while it is checked', async () => {
  expect(await open(SMA)).toMatchObject({ status: 'draft', modelWritten: true });
  expect(await read(SMA)).toBeNull();
  expect(await refusal(edit(SMA, { status: 'published' }))).toMatchObject({ status: 400 });
  await edit(SMA, CHECKED);
  expect(await read(SMA_TYPE_1)).toMatchObject({ ...CHECKED, disease: { id: SMA } });
  expect((await open(POMPE)).lastCredential).toBe('A neurologist');
  await edit(SMA, { textKo: '고쳐 쓴 글', textEn: '' });
  expect(await read(SMA)).toMatchObject({ textKo: '고쳐 쓴 글', modelWritten: false });
  await edit(SMA, { status: 'draft' });
  expect(await read(SMA_TYPE_1)).toBeNull();
});

it('takes one of two first saves, and a repeat of it', async () => {
  const draft = await open(POMPE);
  const bodies = ['One', 'Two'].map((textEn) => ({ ...draft, ...CHECKED, textEn }));
  const results = await Promise.allSettled(bodies.map((body) => save(POMPE, body)));
  const won = results.findIndex(({ status }) => status === 'fulfilled');
  expect(results[1 - won].reason).toMatchObject({ code: 'edit_conflict' });
  expect(await save(POMPE, bodies[won])).toEqual(results[won].value);
});

it('keeps a duplicate’s introduction through a merge', async () => {
  const id = randomUUID();
  const body = { nameKo: '', nameEn: 'A duplicate', aliases: [], genes: [], parentId: null };
  await editor.call(diseaseRoutes.save, { params: { id }, body });
  await edit(id, { ...CHECKED, textEn: 'Written by an editor.' });
  await mergeDiseases(api.ctx, id, DRAVET);
  expect((await read(DRAVET)).textEn).toBe('Written by an editor.');
});
