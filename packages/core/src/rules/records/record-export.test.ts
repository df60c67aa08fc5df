import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkRecord } from '../../contract/records/sync';
import { at, changed, logged, regimenOf, writesOf } from '../../testing/regimens';
import { exportFile, recordSections } from './record-export';
import { exportReader, readExport } from './record-import';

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

  test('any JSON around the records, cut into any chunks, gives the same', () => {
    const awkward = fc.string({ unit: fc.constantFrom(...'"\\,:[]{}가 ') });
    const sizes = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.jsonValue(), awkward, sizes, (other, text, steps) => {
        const all = [...records, { ...records[0], id: `x${text}x` }];
        const whole = bytes(
          JSON.stringify({ other, [text]: [text], ...JSON.parse(file), records: all, text }),
        );
        const reader = exportReader();
        for (let from = 0, turn = 0; from < whole.length; turn++)
          reader.write(whole.subarray(from, (from += steps[turn % steps.length])));
        expect(reader.end()).toEqual(all);
      }),
    );
  });

  test('an account’s export with 300 MB of photos gives its records, unless it is cut short', () => {
    const photo = bytes(`{"jpegBase64":"${'A'.repeat(10 * 2 ** 20)}"},`);
    const readUntil = (ending) => {
      const reader = exportReader();
      reader.write(bytes(`${file.trim().slice(0, -1)},"images":[`));
      for (let count = 0; count < 30; count++) reader.write(photo);
      reader.write(bytes(ending));
      return reader.end();
    };
    expect(readUntil('{}]}')).toEqual(records);
    expect(() => readUntil('{')).toThrow(expect.objectContaining({ code: 'export_incomplete' }));
  });

  test('names the record and field that are damaged', () => {
    const damaged = bytes(file.replace('"date":"2027-01-05"', '"date":"2027-02-30"'));
    const fields = { 'records.3.body.date': 'invalid' };
    expect(() => readExport(damaged)).toThrow(expect.objectContaining({ fields }));
  });
});
