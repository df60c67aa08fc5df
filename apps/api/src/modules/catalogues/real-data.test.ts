import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { packageFile } from '../../config/paths';
import { FABRY, startTestApi } from '../../testing/test-api';
import {
  diseaseIdOf,
  diseasesByIds,
  searchDiseases,
  withRelatives,
} from '../diseases/diseases.service';
import { diseaseMatcher } from '../diseases/matcher.service';
import { readDiseaseList } from '../diseases/disease-lists';
import { importFiles } from '../imports/imports.service';
import { searchMedicines } from '../medicines/medicines.service';
import { listIn } from './rows.service';

const { REAL_DATA_DIR } = process.env;
const real = (name: string) => path.join(REAL_DATA_DIR ?? '', 'catalogues', name);
const rowsOf = (file: string) => parse(readFileSync(file), { columns: true });
const starters = (kind: string) => rowsOf(packageFile(`data/${kind}.csv`));
const KDCA_LIST = 'publisher-files/kdca-helpline-rare-disease-list-2024-03-20.xlsx';
/** Too common for Orphanet and for Mondo's rare subset. */
const UNLISTED = ['0005011', '0005101', '0005306', '0005180', '0006823', '0006559', '0008449'].map(
  (digits) => `MONDO:${digits}`,
);
const api = REAL_DATA_DIR ? await startTestApi() : undefined;

describe.skipIf(!REAL_DATA_DIR)('against the publishers’ lists', { timeout: 300_000 }, () => {
  it('has the right codes and genes for each starter disease', async () => {
    const published = rowsOf(real('diseases.csv'));
    const byId = new Map(published.map((row) => [row.id, row]));
    const children = new Map();
    for (const row of published) {
      for (const id of listIn(row.parent_ids)) children.set(id, [...(children.get(id) ?? []), row]);
    }
    const genesOf = (row) => {
      const family = new Set([row]);
      for (const member of family) children.get(member.id)?.forEach((child) => family.add(child));
      return [...family].flatMap((one) =>
        listIn(`${one.genes}|${one.subtype_genes}`.toUpperCase()),
      );
    };
    const kcdCodes = published.flatMap(({ kcd }) => listIn(kcd));
    for await (const { value } of readDiseaseList({ path: real(KDCA_LIST) })) {
      kcdCodes.push(...(value?.codes ?? []).map((code) => code.replace('KCD ', '')));
    }
    for (const starter of starters('diseases').slice(1)) {
      for (const code of listIn(starter.kcd)) expect(kcdCodes).toContain(code);
      if (UNLISTED.includes(starter.id)) continue;
      const row = byId.get(starter.id);
      expect(row, starter.name_en).toBeDefined();
      expect(listIn(row.icd10)).toEqual(expect.arrayContaining(listIn(starter.icd10)));
      // Orphanet lacks a few MONDO ids, which Mondo has under the very same name.
      const namesakes = row.mondo_id
        ? [row]
        : published.filter(({ name_en }) => name_en.toLowerCase() === row.name_en.toLowerCase());
      expect(namesakes.map(({ mondo_id }) => mondo_id)).toContain(starter.mondo_id);
      const genes = listIn(starter.genes.toUpperCase());
      expect(genesOf(row), starter.name_en).toEqual(expect.arrayContaining(genes));
    }
  });

  it('has every tertiary hospital, under its licence number', () => {
    const published = rowsOf(real('hospitals.csv'));
    const ids = starters('hospitals').map(({ id }) => id);
    const tertiary = published.filter((row) => row.hira_2022_kind === '상급종합');
    expect(ids).toEqual(expect.arrayContaining(tertiary.map(({ id }) => id)));
    expect(published.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  });

  it.each([
    ['diseases', KDCA_LIST, 1240],
    ['diseases', 'publisher-files/orphanet-list-of-rare-diseases-2025.xlsx', 250],
    ['diseases', 'publisher-files/orphanet-masterfile-en-2025.xlsx', 58],
    ['diseases', 'diseases.csv', 18_483],
    ['medicines', 'publisher-files/hira-drug-benefit-list-2025-09-01.xlsx', 100],
    ['medicines', 'medicines.csv', 22_793],
    ['hospitals', 'publisher-files/localdata-hospitals-2026-03.cp949.csv', 119],
    ['hospitals', 'hospitals.csv', 4173],
  ])('imports %s from %s as rehearsed, and again without change', async (kind, file, atLeast) => {
    const run = (dryRun: boolean) => importFiles(api.ctx, kind, [real(file)], { dryRun });
    const rehearsal = await run(true);
    const first = await run(false);
    const second = await run(false);
    expect(first.failure).toBeNull();
    const { added, changed, unchanged } = first.counts;
    expect(added + changed + unchanged).toBeGreaterThanOrEqual(atLeast);
    expect(rehearsal.counts).toEqual(first.counts);
    expect(second.counts).toMatchObject({ added: 0, changed: 0 });
  });

  it('then still puts familiar names first, and rolls up no broad group', async () => {
    const search = async (q: string) => (await searchDiseases(api.ctx, { q, limit: 20 })).items;
    const [fabry] = await diseasesByIds(api.ctx, [FABRY]);
    expect(fabry).toMatchObject({ nameKo: '파브리병', parentId: null });
    expect(fabry.codes).toContain('KCD E75.2');
    expect(await search('파브리')).toMatchObject([{ id: FABRY }]);
    expect(
      (await search('dravet syndrome')).filter((row) => /^dravet syndrome$/i.test(row.nameEn)),
    ).toHaveLength(1);
    for (const official of ['중증[뒤쉔] 근디스트로피', '영아척수성 근위축, I형']) {
      expect((await search(official)).map(({ rank }) => rank)).toEqual([expect.any(Number)]);
    }
    const [group] = await search('Rare genetic disease');
    expect(await withRelatives(api.ctx, [group.id])).toEqual([group.id]);
    const [hurler] = await search('ORPHA:93473');
    expect(await withRelatives(api.ctx, [hurler.id])).toContain(diseaseIdOf('579'));
    const matcher = await diseaseMatcher(api.ctx);
    expect(matcher.match('Sickle Cell Disease')).toEqual([diseaseIdOf('232')]);
    expect(matcher.match('Sickle Cell Trait')).not.toContain(diseaseIdOf('232'));
    const { items } = await searchMedicines(api.ctx, { q: '파브라자임', limit: 5 });
    expect(items.map(({ id }) => id).slice(0, 2)).toEqual([
      'STARTER:fabrazyme',
      expect.stringMatching(/^EDI:/),
    ]);
  });

  it.each([
    ['medicines', 'hira-atc-mapping-2024-06-30.cp949.csv'],
    ['medicines', 'mfds-product-list-2025-08.xlsx'],
    ['medicines', 'fda-orphan-approvals-2025.csv'],
    ['hospitals', 'hira-hospitals-2022-03.reexported-utf8.csv'],
    ['diseases', 'ORPHApacket_324.json'],
    ['diseases', 'mondo_exactmatch_orphanet.sssom.tsv'],
    ['diseases', '../medicines.csv'],
    ['hospitals', '../diseases.csv'],
  ])('says which columns it misses in %s from %s', async (kind, file) => {
    const { failure } = await importFiles(api.ctx, kind, [real(`publisher-files/${file}`)]);
    expect(failure?.code).toBe('missing_columns');
  });
});
