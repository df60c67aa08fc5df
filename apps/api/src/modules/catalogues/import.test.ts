import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { eq } from 'drizzle-orm';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { FABRY, POMPE, refusal, startTestApi } from '../../testing/test-api';
import { diseaseIdOf, withRelatives } from '../diseases/diseases.service';
import { diseases } from '../diseases/diseases.tables';
import { diseaseMatcher } from '../diseases/matcher.service';
import { addStarterDiseases } from '../diseases/starters.service';
import { importFiles } from '../imports/imports.service';
import { catalogues } from './catalogues.tables';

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
    codes: ['KCD E75.2', 'ICD-10 E75.2'],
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

const KDCA = 'KCD코드,질환명(한글),질환명(영문)\n';
const idOf = async (q: string) => (await search(diseaseRoutes.search, q))[0].id;

it('joins a name with its other name, and puts a form under its disease, in any order', async () => {
  const list = `${KDCA}Q99.1,쇠뜨기 가,Horsetail disease typeⅡ
Q99.1,쇠뜨기 나,Horsetail disease(22q9 deletion syndrome)
Q99.1,쇠뜨기 다,Horsetail disease with rash
Q99.1,쇠뜨기 라,Myopathy in horsetail disease
Q99.1,쇠뜨기병,Horsetail disease
M30.1,폐 다발동맥염,Polyarteritis of old [Churg- Strauss]
D68.0,혈관 결손,Factor Ⅷ deficiency with vascular defect
E76.2,여러 점액,"Mucopolysaccharidosis, types Ⅲ, Ⅳ"
,가나 증후군,Fern-Moss syndrome
,나가 증후군,Moss-Fern syndrome
`;
  expect((await run('diseases', list)).counts).toMatchObject({ added: 8, changed: 2 });
  const horsetail = await facts(await idOf('쇠뜨기병'));
  expect(await idOf('쇠뜨기 나')).toBe(horsetail.id);
  expect(horsetail.subtypes.map(({ nameKo }) => nameKo).sort()).toEqual([
    '쇠뜨기 가',
    '쇠뜨기 다',
    '쇠뜨기 라',
  ]);
  expect(await idOf('폐 다발동맥염')).toBe(await idOf('EGPA'));
  expect((await facts(await idOf('혈관 결손'))).parent).toBeNull();
  expect((await facts(await idOf('여러 점액'))).parent.nameKo).toBe('뮤코다당증');
  expect((await run('diseases', list)).counts).toMatchObject({ unchanged: 10 });
});

it('lists doubtful diseases, and keeps an editor’s decisions through another import', async () => {
  const list = `${KDCA}E75.2,심장 파브리,Cardiac Fabry disease
Q85.1,에필로이아,Epiloia
E74.0,가짜 폼페,False Pompe disease
`;
  await run('diseases', list);
  const editor = await api.editor();
  const [form, twin, stranger] = await Promise.all(
    ['심장 파브리', '에필로이아', '가짜 폼페'].map(idOf),
  );
  const tuberous = await idOf('결절성 경화증');
  const doubts = async () =>
    (await editor.call(diseaseRoutes.doubts, { query: {} })).items
      .filter(({ id }) => [form, twin, stranger].includes(id))
      .map(({ reason, other }) => [reason, other.id]);
  const decide = (id, decision, otherId) =>
    editor.call(diseaseRoutes.decide, { params: { id }, body: { decision, otherId } });
  expect(await doubts()).toEqual([
    ['part', POMPE],
    ['part', FABRY],
    ['code', tuberous],
  ]);
  await decide(stranger, 'subtype', POMPE);
  await decide(stranger, 'undo', POMPE);
  for (let times = 0; times < 2; times++) {
    await decide(form, 'subtype', FABRY);
    await decide(twin, 'merge', tuberous);
    await decide(stranger, 'apart', POMPE);
  }
  expect(await refusal(decide(stranger, 'merge', POMPE))).toMatchObject({
    code: 'disease_decided',
  });
  expect(await refusal(decide(twin, 'merge', POMPE))).toMatchObject({ code: 'disease_decided' });
  expect(await refusal(decide(POMPE, 'merge', FABRY))).toMatchObject({ code: 'starter_disease' });
  expect((await run('diseases', list)).counts).toMatchObject({ unchanged: 3 });
  expect(await doubts()).toEqual([]);
  expect(await idOf('에필로이아')).toBe(tuberous);
  expect([(await facts(form)).parentId, (await facts(stranger)).parentId]).toEqual([FABRY, null]);
});

it('gives an earlier install new starter facts, with no renaming and no duplicate', async () => {
  const { db } = api.ctx;
  for (const name of ['크론병', '파킨슨병'])
    await db.delete(diseases).where(eq(diseases.nameKo, name));
  await run('diseases', 'name_en,name_ko,orpha_code\nCrohn disease,크론 장염,\n');
  const crohn = await idOf('크론 장염');
  await db
    .update(diseases)
    .set({ nameKo: '우리 폼페병', edited: true, codes: [] })
    .where(eq(diseases.id, POMPE));
  const count = await db.$count(diseases);
  for (let upgrades = 0; upgrades < 2; upgrades++) {
    await db.update(catalogues).set({ starterHash: 'earlier' });
    await addStarterDiseases(api.ctx);
    expect(await db.$count(diseases)).toBe(count + 1);
    expect(await search(diseaseRoutes.search, '크론병')).toMatchObject([
      { id: crohn, nameKo: '크론 장염' },
    ]);
    expect((await facts(crohn)).codes).toContain('KCD K50.0');
    expect(await facts(POMPE)).toMatchObject({ nameKo: '우리 폼페병', codes: ['KCD E74.0'] });
  }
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
