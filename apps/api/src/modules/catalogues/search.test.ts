import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { diseaseInput, diseaseRoutes } from '@rare/core/contract/diseases';
import { describe, expect, it } from 'vitest';
import { refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';
import { withRelatives } from '../diseases/diseases.service';
import { diseaseFacts, saveDisease } from '../diseases/facts.service';
import { diseaseMatcher } from '../diseases/matcher.service';

const api = await startTestApi();

const names = async (route, q: string, field = 'nameEn') =>
  (await api.guest.call(route, { query: { q } })).items.map((item) => item[field]);

describe('disease search', () => {
  it.each([
    ['파브리', 'Fabry disease'],
    ['ㅍㅂㄹ', 'Fabry disease'],
    ['파브ㄹ', 'Fabry disease'],
    ['페브리병', 'Fabry disease'],
    ['FABRY  disease', 'Fabry disease'],
    ['farby', 'Fabry disease'],
    ['ORPHA:324', 'Fabry disease'],
    ['MONDO:0010526', 'Fabry disease'],
    ['GLA', 'Fabry disease'],
    ['루게릭', 'Amyotrophic lateral sclerosis'],
    ['ㄺㄹ', 'Amyotrophic lateral sclerosis'],
    ['ａｌｓ', 'Amyotrophic lateral sclerosis'],
    ['뒤센', 'Duchenne muscular dystrophy'],
    ['dystrophy, duchenne', 'Duchenne muscular dystrophy'],
    ['망막색소', 'Retinitis pigmentosa'],
    ['헌터 증후군', 'Hunter syndrome'],
    ['marfn syndrome', 'Marfan syndrome'],
    ['sjogren', 'Sjögren disease'],
    ['hemophilia', 'Haemophilia'],
    ['hemophilia a', 'Haemophilia A'],
    ['SMA', 'Spinal muscular atrophy'],
    ['sma 1형', 'Spinal muscular atrophy type 1'],
    ['E75.2', 'Fabry disease'],
    ['e752', 'Fabry disease'],
    ['G40.4', 'Dravet syndrome'],
    ['G40.41', 'Dravet syndrome'],
    ['(G12.21) 산발형', 'Amyotrophic lateral sclerosis'],
    ['K50.9', "Crohn's disease"],
    ['크론병', "Crohn's disease"],
    ['crohn disease', "Crohn's disease"],
    ['뒤셴', 'Duchenne muscular dystrophy'],
    ['듀쉔', 'Duchenne muscular dystrophy'],
    ['뽐뻬', 'Pompe disease'],
    ['래트', 'Rett syndrome'],
    ['', 'Undiagnosed or not listed'],
  ])('puts first for "%s": %s', async (q, name) => {
    expect((await names(diseaseRoutes.search, q))[0]).toBe(name);
  });

  it('case 27: finds 파브리병 pasted as decomposed Hangul', async () => {
    const response = await api.guest
      .http()
      .get('/api/diseases')
      .query({ q: '파브리병'.normalize('NFD') });
    expect(response.body.items[0].nameKo).toBe('파브리병');
  });

  it.each(['%', '___', 'qqqqzzzz', 'ORPHA:3249999', 'Z99.9'])(
    'finds nothing for "%s"',
    async (q) => {
      expect(await names(diseaseRoutes.search, q)).toEqual([]);
    },
  );

  it('pages through the whole catalogue once', async () => {
    const ids = [];
    let cursor;
    do {
      const page = await api.guest.call(diseaseRoutes.search, { query: { cursor, limit: 100 } });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids.length).toBeGreaterThan(300);
    expect(new Set(ids).size).toBe(ids.length);
    expect(
      await refusal(api.guest.call(diseaseRoutes.search, { query: { cursor: '-1' } })),
    ).toMatchObject({ status: 400, fields: { cursor: 'invalid' } });
  });
});

it('finds medicines by brand and ingredient, and hospitals by their everyday names', async () => {
  for (const q of ['에브리스디', 'evrysdi', '리스디플람', 'Risdiplam', 'ㅇㅂㄹㅅㄷ']) {
    expect((await names(catalogueRoutes.medicines, q))[0]).toBe('Evrysdi');
  }
  expect((await names(catalogueRoutes.hospitals, '서울대', 'nameKo'))[0]).toBe('서울대학교병원');
  expect(await names(catalogueRoutes.hospitals, '신촌 세브란스')).toEqual(['Severance Hospital']);
});

it.each([
  ['미다졸람', 'Midazolam'],
  ['디아제팜', 'Diazepam'],
  ['부콜람', 'Buccolam'],
  ['오르필 시럽', 'Orfiril'],
  ['오르필서방정300밀리그램', 'Orfiril'],
  ['코자정 50mg', 'Cozaar'],
  ['에브리스디 건조시럽(리스디플람)', 'Evrysdi'],
  ['캐프라액', 'Keppra'],
  ['Keppra oral solution 100 mg/ml', 'Keppra'],
  ['lamictl tablets', 'Lamictal'],
  ['폴산', 'Folic acid'],
  ['시럽', undefined],
])('puts first for the medicine "%s": %s', async (q, name) => {
  expect((await names(catalogueRoutes.medicines, q))[0]).toBe(name);
});

it('relates a disease to its subtypes at any depth, and no subtype to its siblings', async () => {
  const idOf = async (q) =>
    (await api.guest.call(diseaseRoutes.search, { query: { q } })).items[0].id;
  expect((await withRelatives(api.ctx, [SMA_TYPE_1])).sort()).toEqual([SMA, SMA_TYPE_1].sort());
  const all = await idOf('Thalassaemia');
  const major = await idOf('Thalassaemia major');
  expect(await withRelatives(api.ctx, [all])).toContain(major);
  expect(await withRelatives(api.ctx, [major])).toContain(all);
  expect(await withRelatives(api.ctx, [])).toEqual([]);
});

describe('the matcher', async () => {
  const nameOf = new Map();
  for (const cursor of ['0', '100', '200', '300']) {
    const page = await api.guest.call(diseaseRoutes.search, { query: { cursor, limit: 100 } });
    for (const { id, nameEn } of page.items) nameOf.set(id, nameEn);
  }
  const ask = async (how: 'match' | 'mentions', text: string) =>
    (await diseaseMatcher(api.ctx))[how](text).map((id) => nameOf.get(id));

  it('case 40: links whole names only', async () => {
    expect(await ask('match', 'Muscular Dystrophy, Duchenne')).toEqual([
      'Duchenne muscular dystrophy',
    ]);
    expect(await ask('match', 'Inherited Non-Duchenne Myopathies')).toEqual([]);
    expect(await ask('match', 'Sickle Cell Trait')).toEqual([]);
  });

  it.each([
    ['Anemia, Sickle Cell', 'Sickle cell disease'],
    ['Sickle Cell Disease (SCD)', 'Sickle cell disease'],
    ['ALS (Amyotrophic Lateral Sclerosis)', 'Amyotrophic lateral sclerosis'],
    ['ALS', 'Amyotrophic lateral sclerosis'],
    ['WILSON’S DISEASE', 'Wilson disease'],
    ['Huntingtons Disease', 'Huntington disease'],
    ['Hemophilia B', 'Haemophilia B'],
    ['Mucopolysaccharidosis II', 'Hunter syndrome'],
    ['Spinal Muscular Atrophy (Type I)', 'Spinal muscular atrophy type 1'],
    ['척수성근위축증', 'Spinal muscular atrophy'],
  ])('links "%s"', async (condition, name) => {
    expect(await ask('match', condition)).toEqual([name]);
  });

  it.each(['MS', 'SCD', 'Hemophilia C', 'Fabri disease', 'Cystic Fibrosis (Carrier)', 'Other', ''])(
    'links nothing to "%s"',
    async (condition) => expect(await ask('match', condition)).toEqual([]),
  );

  it.each([
    [
      'Gene therapy in Fabry’s disease and ALS.',
      ['Fabry disease', 'Amyotrophic lateral sclerosis'],
    ],
    ['Risdiplam in type 1 spinal muscular atrophy', ['Spinal muscular atrophy type 1']],
    ['척수성 근위축증과 파브리병환자의 치료', ['Spinal muscular atrophy', 'Fabry disease']],
    ['ALS는 드문 병이다', ['Amyotrophic lateral sclerosis']],
    ['Sickle cell trait in non-Duchenne myopathy, mehr als MS', []],
  ])('finds what "%s" mentions', async (text, found) => {
    expect(await ask('mentions', text)).toEqual(found);
  });

  it('learns an alias at once, for search too', async () => {
    const facts = await diseaseFacts(api.ctx, SMA);
    await saveDisease(
      api.ctx,
      SMA,
      diseaseInput.parse({ ...facts, aliases: [...facts.aliases, 'Later-onset SMA'] }),
    );
    expect(await ask('match', 'SMA, later onset')).toEqual(['Spinal muscular atrophy']);
    expect(await names(diseaseRoutes.search, 'lateronset')).toEqual(['Spinal muscular atrophy']);
  });
});
