import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { FABRY, startTestApi } from '../../testing/test-api';
import { diseaseIdOf, withRelatives } from '../diseases/diseases.service';
import { diseaseMatcher } from '../diseases/matcher.service';
import { importFiles } from '../imports/imports.service';

const api = await startTestApi();

function run(kind, content: string | Buffer, dryRun = false) {
  const file = path.join(api.ctx.config.DATA_DIR, 'list.csv');
  writeFileSync(file, content);
  return importFiles(api.ctx, kind, [file], { dryRun });
}

const search = async (route, q: string) => (await api.guest.call(route, { query: { q } })).items;
const facts = (id: string) => api.guest.call(diseaseRoutes.facts, { params: { id } });
const credited = async () =>
  (await api.guest.call(catalogueRoutes.sources)).items.map(({ publisher }) => publisher);

const DISEASES = `id,level,name_en,name_ko,synonyms_en,orpha_code,icd10,parent_ids
ORPHA:900003,subtype,Quillwort disease type 1,,,900003,,ORPHA:900001|ORPHA:900002
ORPHA:900001,group,Rare fern disorder,,,900001,,
ORPHA:900002,disorder,Quillwort disease,물부추병,QWD|Isoetosis,900002,,ORPHA:900001
ORPHA:324,disorder,Official Fabry name,공식 파브리명,,324,E75.2,ORPHA:900001
,,,,,,X00,
,,Bad code,,,12x,,
`;

it('adds to a disease without renaming it, and rolls up subtypes but no group', async () => {
  const counts = { added: 3, changed: 1, unchanged: 0, refused: 2 };
  expect((await run('diseases', DISEASES, true)).counts).toEqual(counts);
  expect([await search(diseaseRoutes.search, 'quillwort'), await credited()]).toEqual([[], []]);
  expect(await run('diseases', DISEASES)).toMatchObject({
    counts,
    refusals: [
      { code: 'missing_value', line: 6 },
      { code: 'invalid_value', line: 7 },
    ],
  });
  expect(await facts(FABRY)).toMatchObject({
    nameKo: '파브리병',
    nameEn: 'Fabry disease',
    synonyms: ['공식 파브리명', 'Official Fabry name'],
    codes: ['ICD-10 E75.2'],
    parent: null,
  });
  const [group, disorder, subtype] = ['900001', '900002', '900003'].map(diseaseIdOf);
  expect((await withRelatives(api.ctx, [subtype])).sort()).toEqual([disorder, subtype].sort());
  expect(await withRelatives(api.ctx, [group])).toEqual([group]);
  expect(await search(diseaseRoutes.search, 'QWD')).toMatchObject([{ id: disorder }]);
  const { match } = await diseaseMatcher(api.ctx);
  expect([match('Isoetosis'), match('QWD')]).toEqual([[disorder], []]);
  expect((await run('diseases', DISEASES)).counts).toMatchObject({ unchanged: 4 });
  expect(await credited()).toEqual(['orphanet']);
});

it('joins KDCA’s rows by whole name, before or after Orphanet’s', async () => {
  const kdca = `희귀질환목록,,
KCD코드,질환명(한글),질환명(영문)
E75.2,파브리(-앤더슨)병,Fabry’s(-Anderson) disease
Q99.9,고사리증후군,"Bracken syndrome, unspecified"
,솔이끼병,Haircap disease
`;
  const orphanet = `ORPHAcode,Label,Type of label
ORPHA:900010,Moss disease,Synonym
ORPHA:900010,Haircap disease,Main name
ORPHA:900011,Only a synonym,Synonym
`;
  expect((await run('diseases', iconv.encode(kdca, 'cp949'))).counts).toMatchObject({
    added: 2,
    changed: 1,
  });
  expect((await facts(FABRY)).codes).toContain('KCD E75.2');
  expect((await run('diseases', orphanet)).counts).toMatchObject({
    added: 0,
    changed: 1,
    refused: 1,
  });
  expect(await search(diseaseRoutes.search, 'ORPHA:900010')).toMatchObject([
    { nameKo: '솔이끼병' },
  ]);
  expect((await run('diseases', kdca)).counts).toMatchObject({ unchanged: 3 });
});

it('reads the benefit list’s headings, and lets a thinner file blank nothing', async () => {
  const list = `주성분코드,제품코드,제품명,업체명,상한금액
100001ATB,examplamine  5mg,,,
100001ATB,51234567,예시정(예시아민)_(5mg/1정),예시제약,100
100001ATB,5.12E+07,둘째정,예시제약,100
`;
  expect((await run('medicines', list)).counts).toMatchObject({ added: 1, refused: 1 });
  await run('medicines', 'id,name_en,ingredient_en\nEDI:051234567,Exampla,\n');
  expect(await search(catalogueRoutes.medicines, 'examplamine')).toEqual([
    {
      id: 'EDI:051234567',
      nameKo: '예시정(예시아민)',
      nameEn: 'Exampla',
      ingredientKo: '',
      ingredientEn: 'examplamine 5mg',
      pack: '5mg/1정',
      maker: '예시제약',
    },
  ]);
});

it('leaves out closed hospitals and second listings, and drops one that closes later', async () => {
  const register = (status: string) => `관리번호,영업상태명,사업장명,도로명주소
A1,${status},예시병원,서울특별시 종로구 예시로 1
A2,폐업,예시옛병원,서울특별시 중구 예시로 2
`;
  const twin = 'A3,영업/정상,예시 병원,서울특별시 종로구 예시로 1-0\n';
  expect(await run('hospitals', register('영업/정상') + twin)).toMatchObject({
    counts: { added: 1, unchanged: 1, refused: 1 },
    refusals: [{ code: 'closed', line: 3 }],
  });
  expect(await search(catalogueRoutes.hospitals, '예시')).toMatchObject([{ id: 'A1' }]);
  expect((await run('hospitals', register('폐업'))).counts).toMatchObject({ changed: 1 });
  expect(await search(catalogueRoutes.hospitals, '예시')).toEqual([]);
});

it('finds an imported hospital by its short name, and by its town', async () => {
  await run(
    'hospitals',
    `id,name,address
B1,제주대학교병원,제주특별자치도 제주시 예시로 1
B2,한양대학교구리병원,경기도 구리시 예시로 2
B3,이화여자대학교의과대학부속서울병원,서울특별시 강서구 예시로 3
B4,창원경상국립대학교병원,경상남도 창원시 예시로 4
B5,우리병원,경기도 수원시 예시로 5
B6,우리병원,부산광역시 사상구 예시로 6
`,
  );
  const typed = [
    '제주대병원',
    '한양대 구리',
    '이대서울병원',
    '창원경상대병원',
    '수원 우리병원',
    '부산 우리병원',
  ];
  for (const [at, q] of typed.entries()) {
    expect(await search(catalogueRoutes.hospitals, q), q).toMatchObject([{ id: `B${at + 1}` }]);
  }
});

it('lists a faulty row however many closed hospitals come before it', async () => {
  const closed = Array.from({ length: 600 }, (_, n) => `C${n},폐업,예시옛병원\n`).join('');
  const report = await run(
    'hospitals',
    `관리번호,영업상태명,사업장명\n${closed}1.99664E+17,정상,예시\n`,
  );
  expect(report.counts.refused).toBe(601);
  expect(report.refusals).toHaveLength(100);
  expect(report.refusals.at(-1)).toMatchObject({ code: 'rounded_number', line: 602 });
});

it('names the columns that a file of another kind lacks', async () => {
  expect((await run('medicines', DISEASES)).failure).toMatchObject({
    code: 'missing_columns',
    details: { columns: 'ingredient_en' },
  });
});
