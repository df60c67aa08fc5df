import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { trialRoutes } from '@rare/core/contract/trials';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import {
  ALS,
  DUCHENNE,
  FABRY,
  POMPE,
  refusal,
  SMA,
  SMA_TYPE_1,
  startTestApi,
} from '../../testing/test-api';
import { diseaseIdOf } from '../diseases/diseases.service';
import { importFiles } from '../imports/imports.service';

const api = await startTestApi();
const editor = await api.editor();
const folder = mkdtempSync(path.join(tmpdir(), 'rare-trials-'));
afterAll(() => rmSync(folder, { recursive: true }));

let serial = 0;
const newId = () => `NCT${String(++serial).padStart(8, '0')}`;

function study(
  nctId,
  { date = '2026-05-01', status = 'RECRUITING', conditions = ['Headache'], ...rest } = {},
) {
  return {
    protocolSection: {
      identificationModule: { nctId, briefTitle: rest.title ?? `Study ${nctId}` },
      statusModule: { overallStatus: status, lastUpdatePostDateStruct: { date } },
      conditionsModule: { conditions },
      sponsorCollaboratorsModule: { leadSponsor: { name: rest.sponsor } },
      designModule: { phases: rest.phases },
      contactsLocationsModule: { locations: rest.locations },
    },
  };
}

async function load(content, options) {
  const file = path.join(folder, String(++serial));
  const isFile = typeof content === 'string' || content instanceof Uint8Array;
  writeFileSync(file, isFile ? content : JSON.stringify(content));
  const report = await importFiles(api.ctx, 'trials', [file], options);
  await api.runTasks();
  return report;
}

const list = async (query, who = api.guest) => (await who.call(trialRoutes.list, { query })).items;
const get = async (q) =>
  api.guest.call(trialRoutes.get, { params: { id: (await list({ q }))[0].id } });
const alerts = async (member) => (await member.call(notificationRoutes.list, { query: {} })).items;

async function follower(registryId) {
  const member = await api.member({ diseaseIds: [POMPE] });
  await member.call(trialRoutes.follow, {
    params: { id: (await get(registryId)).id },
    body: { following: true },
  });
  return member;
}

describe('importing', () => {
  test.each([
    ['an array', (one) => [one]],
    ['an API page', (one) => ({ studies: [one], nextPageToken: 'x' })],
    ['a single study', (one) => one],
  ])('%s is read, and a repeat changes nothing', async (_name, wrap) => {
    const content = wrap(study(newId()));
    expect((await load(content, { dryRun: true })).counts.added).toBe(1);
    expect((await load(content)).counts.added).toBe(1);
    expect((await load(content)).counts).toEqual({
      added: 0,
      changed: 0,
      unchanged: 1,
      refused: 0,
    });
  });

  test('a CSV as a spreadsheet saves it', async () => {
    const id = newId();
    await load(
      `My trials\r\n\r\nnct number;STUDY STATUS;Phases;Enrollment;Last Update Posted;Locations\r\n` +
        `${id};Active, not recruiting;Phase 2|Phase 1;1,200;September 20, 2018;"A, Seoul, Korea, Republic of|B, Izmir, Turkey (Türkiye)"\r\n`,
    );
    expect(await get(id)).toMatchObject({
      status: 'active_not_recruiting',
      phase: '1/2',
      enrolment: 1200,
      updatedAt: '2018-09-20',
      countries: ['KR', 'TR'],
      locations: [{ place: 'A, Seoul', country: 'KR' }, { country: 'TR' }],
    });
  });

  test('an ambiguous date refuses its row and names the cell', async () => {
    const { refusals } = await load(`NCT Number,Last Update Posted\n${newId()},03/10/2025\n`);
    expect(refusals).toMatchObject([
      { code: 'unclear_date', line: 2, details: { value: '03/10/2025' } },
    ]);
  });

  test('a zip without JSON says which files are read', async () => {
    const report = await load(zipSync({ 'studies.csv': strToU8(`NCT Number\n${newId()}\n`) }));
    expect(report.failure.code).toBe('wrong_format');
  });

  test('a file that is cut short changes nothing', async () => {
    const id = newId();
    const report = await load(JSON.stringify([study(id), study(newId())]).slice(0, -30));
    expect(report.failure.code).toBe('damaged');
    expect(await list({ q: id })).toEqual([]);
  });

  test('case 38: a followed trial becomes suspended', async () => {
    const id = newId();
    await load(study(id));
    const member = await follower(id);
    await load(study(id, { status: 'SUSPENDED', date: '2026-06-01' }));
    expect((await get(id)).status).toBe('suspended');
    expect(await alerts(member)).toMatchObject([
      { event: 'trialStatusChanged', details: { status: 'suspended' } },
    ]);
  });

  test('a renamed trial is renamed in its notifications', async () => {
    const id = newId();
    await load(study(id));
    const member = await follower(id);
    await load(study(id, { status: 'SUSPENDED', date: '2026-06-01' }));
    await load(study(id, { status: 'SUSPENDED', date: '2026-07-01', title: 'A new name' }));
    expect(await alerts(member)).toMatchObject([{ title: 'A new name' }]);
  });

  test('case 39: an older, thinner or undated file rolls nothing back and blanks nothing', async () => {
    const id = newId();
    await load(study(id, { status: 'COMPLETED', sponsor: 'A sponsor' }));
    const member = await follower(id);
    await load(study(id, { date: '2025-01-01', sponsor: 'An earlier one', phases: ['PHASE3'] }));
    await load(`NCT Number,Study Status,Sponsor\n${id},RECRUITING,\n`);
    await load(study(id, { date: '2026-07-01', status: 'COMPLETED' }));
    expect(await get(id)).toMatchObject({ status: 'completed', sponsor: 'A sponsor', phase: '3' });
    expect(await alerts(member)).toEqual([]);
  });

  test.each([
    ['Muscular Dystrophy, Duchenne', [DUCHENNE]],
    ['Inherited Non-Duchenne Myopathies', []],
    ['Sickle Cell Trait', []],
    ['Carrier of Duchenne Muscular Dystrophy', []],
    ['Pain in Pompe Disease', [POMPE]],
    ['Pompe or Gaucher Disease', [POMPE, diseaseIdOf('355')].sort()],
    ['Cardiac Arrest (ALS)', []],
    ['Condition being studied: Pompe Disease', [POMPE]],
    ['Condition Being Studied: Muscular Dystrophy, Duchenne', [DUCHENNE]],
    ['Pompe Disease: Breathing at Night', [POMPE]],
    ['Ambulant Duchenne Muscular Dystrophy-Associated Cardiomyopathy', [DUCHENNE]],
    ['Exclusion: Pompe Disease', []],
    ['Family History of Pompe Disease', []],
    ['Cardiac Arrest: ALS', []],
  ])('case 40: %s', async (condition, diseaseIds) => {
    const id = newId();
    await load(study(id, { conditions: [condition] }));
    expect((await get(id)).diseaseIds).toEqual(diseaseIds);
  });

  test('a bulk import gives one alert for each of a member’s diseases, subtypes included', async () => {
    const broad = await api.member({ diseaseIds: [SMA] });
    const narrow = await api.member({ diseaseIds: [SMA_TYPE_1] });
    const names = ['', ' Type 1', ' Type 2'].map((type) => `Spinal Muscular Atrophy${type}`);
    await load(names.map((name) => study(newId(), { conditions: [name] })));
    expect(await alerts(broad)).toMatchObject([{ event: 'trialsAdded', details: { count: 3 } }]);
    expect(await alerts(narrow)).toMatchObject([{ details: { count: 2 } }]);
  });

  test('studies that have ended are not new, and an alert opens just those that it counts', async () => {
    const conditions = ['Pompe Disease'];
    await load(study(newId(), { conditions }));
    api.clock.advance(1000);
    const member = await api.member({ diseaseIds: [POMPE] });
    const ended = ['COMPLETED', 'TERMINATED', 'WITHDRAWN', 'UNKNOWN'];
    await load(study(newId(), { conditions, status: 'COMPLETED' }));
    expect(await alerts(member)).toEqual([]);
    const statuses = [...ended, 'RECRUITING', 'NOT_YET_RECRUITING'];
    await load(statuses.map((status) => study(newId(), { conditions, status })));

    const [{ link, details }] = await alerts(member);
    const opened = await list(Object.fromEntries(new URLSearchParams(link.split('?')[1])));
    expect([details.count, opened.length]).toEqual([2, 2]);
    expect(await list({ diseaseId: POMPE, status: 'terminated' })).toMatchObject([
      { newSince: null },
    ]);
  });

  test('a wrong link is listed, changed and removed, and its trials follow', async () => {
    const id = newId();
    const name = 'Odd Tiredness';
    const links = async () => (await editor.call(trialRoutes.links, { query: { q: 'odd' } })).items;
    await load(study(id, { conditions: [name, 'Pompe Disease'] }));
    for (const diseaseId of [DUCHENNE, ALS])
      await editor.call(trialRoutes.link, { body: { name, diseaseId } });
    expect((await get(id)).diseaseIds).toEqual([ALS, POMPE].sort());

    const [link] = await links();
    await editor.call(trialRoutes.unlink, { body: { id: link.id, diseaseId: DUCHENNE } });
    expect(await links()).toMatchObject([{ name, disease: { id: ALS } }]);
    await editor.call(trialRoutes.unlink, { body: { id: link.id, diseaseId: ALS } });
    expect(await links()).toEqual([]);
    expect((await get(id)).diseaseIds).toEqual([POMPE]);
    const unlinked = await editor.call(trialRoutes.unlinked, { query: { q: 'odd' } });
    expect(unlinked.items).toMatchObject([{ name }]);
  });

  test('an editor’s link holds for stored trials and later ones', async () => {
    const first = newId();
    const second = newId();
    const name = 'Motor Trouble of a Sort';
    const unlinked = async () =>
      (await editor.call(trialRoutes.unlinked, { query: { q: 'trouble' } })).items;
    await load(study(first, { conditions: [name] }));
    expect(await unlinked()).toMatchObject([{ name, trials: 1 }]);
    await editor.call(trialRoutes.link, { body: { name, diseaseId: ALS } });
    await load(study(second, { conditions: [name.toUpperCase()] }));
    expect([(await get(first)).diseaseIds, (await get(second)).diseaseIds]).toEqual([[ALS], [ALS]]);
    expect(await unlinked()).toEqual([]);
  });
});

describe('editing and finding', () => {
  const input = {
    registryId: 'kct0001',
    title: 'Zebrafinol tablets',
    diseaseIds: [FABRY],
    phase: '2/3',
    status: 'recruiting',
    countries: ['KR'],
    enrolment: null,
  };

  test('a new trial alerts its disease’s members, and the four filters and search find it', async () => {
    const member = await api.member();
    const { id } = await editor.call(trialRoutes.create, { body: input });
    await api.runTasks();
    expect(await alerts(member)).toMatchObject([{ event: 'trialAdded', link: `/trials/${id}` }]);
    const filters = { diseaseId: FABRY, phase: '3', status: 'recruiting', country: 'kr' };
    for (const query of [filters, { q: 'zebra TAB' }, { q: '파브리병' }])
      expect(await list(query)).toMatchObject([{ id }]);
    for (const other of [
      { phase: '1' },
      { status: 'completed' },
      { country: 'US' },
      { following: true },
    ]) {
      expect(await list({ ...filters, ...other }, member)).toEqual([]);
    }
    expect((await refusal(editor.call(trialRoutes.create, { body: input }))).fields).toEqual({
      registryId: 'registry_id_taken',
    });
  });

  test('an editor’s change outlasts older files, which still update the other fields', async () => {
    const id = newId();
    await load(study(id));
    const stored = await get(id);
    await editor.call(trialRoutes.update, {
      params: { id: stored.id },
      body: { ...stored, status: 'completed', diseaseIds: [ALS] },
    });
    await load(study(id, { date: '2026-09-01', title: 'A better title' }));
    expect(await get(id)).toMatchObject({
      status: 'completed',
      title: 'A better title',
      diseaseIds: [ALS],
      updatedAt: '2026-09-01',
      editedAt: api.ctx.now().toISOString(),
    });
  });

  test('a mistaken trial is deleted with its alerts, unless it has changed', async () => {
    const member = await api.member();
    const body = { ...input, registryId: 'MISTAKE' };
    const { id, version } = await editor.call(trialRoutes.create, { body });
    await api.runTasks();
    const remove = (version) =>
      editor.call(trialRoutes.remove, { params: { id }, body: { version } });
    expect((await refusal(remove(version + 1))).status).toBe(409);
    expect(await alerts(member)).toHaveLength(1);
    await remove(version);
    await remove(version);
    expect(await alerts(member)).toEqual([]);
    expect(await list({ q: 'mistake' })).toEqual([]);
  });

  test('paging reaches every trial once', async () => {
    const seen = [];
    for (let cursor = undefined; cursor !== null;) {
      const page = await api.guest.call(trialRoutes.list, { query: { limit: 3, cursor } });
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(await list({ limit: 100 }));
  });
});
