import { randomUUID } from 'node:crypto';
import { diseaseRoutes as routes } from '@rare/core/contract/diseases';
import { expect, it } from 'vitest';
import { FABRY, POMPE, refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';
import { catalogues } from '../catalogues/catalogues.tables';
import { searchDiseases, UNDIAGNOSED } from './diseases.service';
import { diseaseMatcher } from './matcher.service';
import { addStarterDiseases } from './starters.service';

const api = await startTestApi();
const editor = await api.editor();
const BLANK = { nameKo: '', nameEn: '', aliases: [], genes: [], parentId: null };

const facts = (id: string) => api.guest.call(routes.facts, { params: { id } });
const save = (id: string, body: object, who = editor) =>
  who.call(routes.save, { params: { id }, body: { ...BLANK, ...body } });
const edit = async (id: string, changes: object) => save(id, { ...(await facts(id)), ...changes });

it('gives a guest the facts of any disease', async () => {
  const sma = await facts(SMA);
  expect(sma).toMatchObject({ orphaCode: '70', efoId: 'MONDO_0019079', genes: ['SMN1'] });
  expect(sma.subtypes.map(({ nameKo }) => nameKo.at(-2))).toEqual(['1', '2', '3', '4']);
  expect((await facts(SMA_TYPE_1)).parent.id).toBe(SMA);
  expect((await facts(UNDIAGNOSED)).nameKo).toBe('미진단 또는 목록에 없음');
  expect(await refusal(facts(randomUUID()))).toMatchObject({ status: 404 });
});

it('lets an editor add a disease, which another process finds at once', async () => {
  // A second context holds an index and a matcher of its own, as a second process does.
  const other = { ...api.ctx };
  const search = async () => (await searchDiseases(other, { q: '솔방울증', limit: 5 })).items;
  expect([await search(), (await diseaseMatcher(other)).match('솔방울증')]).toEqual([[], []]);
  const id = randomUUID();
  const body = {
    nameKo: '예시병',
    aliases: ['솔방울증'],
    orphaCode: 'ORPHA:9',
    efoId: 'mondo:0000009',
  };
  await save(id, body);
  expect(await save(id, body)).toMatchObject({ orphaCode: '9', efoId: 'MONDO_0000009' });
  expect(await search()).toMatchObject([{ id }]);
  expect((await diseaseMatcher(other)).match('솔방울증')).toEqual([id]);
});

it('refuses members, namesakes, taken codes and loops', async () => {
  const fields = async (call) => (await refusal(call)).fields;
  const id = randomUUID();
  expect((await refusal(save(id, { nameEn: 'X' }, await api.member()))).status).toBe(403);
  expect(await fields(save(id, {}))).toEqual({ nameKo: 'required' });
  expect(await fields(save(id, { nameKo: '파브리 병' }))).toEqual({ nameKo: 'disease_exists' });
  expect(await fields(save(id, { nameEn: 'X', orphaCode: '324' }))).toEqual({
    orphaCode: 'disease_exists',
  });
  expect(await fields(save(id, { nameEn: 'X', parentId: id }))).toEqual({
    parentId: 'unknown_disease',
  });
  expect(await fields(edit(SMA, { parentId: SMA_TYPE_1 }))).toEqual({ parentId: 'own_subtype' });
});

it('loads an unchanged starter list as nothing, and a new one without undoing an edit', async () => {
  await edit(FABRY, { nameKo: '파브리 질환', aliases: [] });
  const before = await api.ctx.db.select().from(catalogues);
  await addStarterDiseases(api.ctx);
  expect(await api.ctx.db.select().from(catalogues)).toEqual(before);

  await api.ctx.db.execute(`update diseases set name_ko = 'old' where id = '${POMPE}'`);
  await api.ctx.db.update(catalogues).set({ starterHash: 'an earlier release' });
  await addStarterDiseases(api.ctx);
  expect(await facts(FABRY)).toMatchObject({ nameKo: '파브리 질환', aliases: [] });
  expect(await facts(POMPE)).toMatchObject({
    nameKo: 'old',
    aliases: expect.arrayContaining(['폼페병']),
  });
});
