import { describe, expect, test } from 'vitest';
import { checkRecord } from '../../contract/records/sync';
import { at, changed, logged, regimenOf, writesOf } from '../../testing/regimens';
import { exportFile, recordSections } from './record-export';
import { readExport } from './record-import';

const NOW = at('2027-01-06 09:00');
const stamp = { updatedAt: '2027-01-06T00:00:00.000Z', writeId: crypto.randomUUID() };
const stamped = (writes) => writes.map((write) => checkRecord({ ...write, ...stamp }).value);
const bytes = (text) => new TextEncoder().encode(text);

const regimen = logged(regimenOf('2027-01-03', { name: '라미프릴' }), '2027-01-03 08:00');
const records = stamped(writesOf(logged(regimen, '2027-01-05 08:00', { state: 'skipped' })));
const file = exportFile(recordSections(records, 'member', NOW), NOW);

test('the export lists missed doses, and leaves out those still open', () => {
  const { version, medications, doseLogs } = JSON.parse(file);
  expect(version).toBe(1);
  expect(medications).toMatchObject([
    { userId: 'member', name: '라미프릴', doseText: '5 mg', times: ['08:00'], active: true },
  ]);
  expect(doseLogs.map(({ scheduledAt, state }) => `${scheduledAt} ${state}`)).toEqual([
    '2027-01-03T08:00:00 taken',
    '2027-01-04T08:00:00 missed',
    '2027-01-05T08:00:00 skipped',
  ]);
});

test('a stopped medication keeps its history and misses nothing afterwards', () => {
  const stopped = stamped(writesOf(changed(regimen, '2027-01-04 12:00', { state: 'stopped' })));
  const { medications, doseLogs } = recordSections(stopped, 'member', NOW);
  expect(medications[0].active).toBe(false);
  expect(doseLogs.map(({ state }) => state)).toEqual(['taken', 'missed']);
});

test('an entry goes out under its symptom’s present name, and a deletion not at all', () => {
  const symptomId = crypto.randomUUID();
  const body = { symptomId, symptomName: 'Ache', severity: 3, occurredAt: stamp.updatedAt };
  const all = stamped([
    { kind: 'symptom', id: symptomId, body: { name: 'Hand pain' } },
    { kind: 'symptomEntry', id: 'kept', body },
    { kind: 'symptomEntry', id: 'gone', body: null },
  ]);
  const sections = recordSections(all, 'member', NOW);
  expect(sections.symptomEntries).toMatchObject([{ id: 'kept', symptomName: 'Hand pain' }]);
  expect(sections.records).toEqual(all.slice(0, 2));
});

describe('reading an export', () => {
  test.each([
    ['as written', file],
    ['with a byte-order mark and CRLF', `\ufeff${file.replaceAll('\n', '\r\n')}`],
    ['indented by an editor', JSON.stringify(JSON.parse(file), null, 4)],
    ['with decomposed Hangul', file.normalize('NFD')],
  ])('%s gives every record back', (_, text) => {
    expect(readExport(bytes(text))).toEqual(records);
  });

  test.each([
    ['export_incomplete', bytes(file.slice(0, -40))],
    ['export_incomplete', bytes('')],
    ['export_foreign', bytes('Person,Medicine\r\n')],
    ['export_foreign', bytes('[1, 2]')],
    ['export_not_utf8', Uint8Array.of(0xff, 0xfe, 0x7b, 0x00)],
    ['export_too_new', bytes(file.replace('"version": 1', '"version": 2'))],
    ['export_too_new', bytes(file.replace(/"recordFormat": \d+/, '"recordFormat": 999'))],
  ])('refuses with %s', (code, content) => {
    expect(() => readExport(content)).toThrow(expect.objectContaining({ code }));
  });

  test('names the record and field that are damaged', () => {
    const damaged = bytes(file.replace('"date":"2027-01-05"', '"date":"2027-02-30"'));
    const fields = { 'records.3.body.date': 'invalid' };
    expect(() => readExport(damaged)).toThrow(expect.objectContaining({ fields }));
  });
});
