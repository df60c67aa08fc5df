import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBySymptom, listSymptoms, symptomNamed } from './symptom-list';

const item = (id, name, more = {}) => ({
  id,
  name,
  personId: null,
  hidden: false,
  mergedInto: null,
  ...more,
});
const shown = (items) => listSymptoms(items).map(({ name, ids }) => [name, ids]);

test('the same name added on two phones is one symptom', () => {
  const items = [
    item('b', 'hand  PAIN'),
    item('a', 'Hand pain'),
    item('c', '두통'),
    item('d', '두통'.normalize('NFD')),
  ];
  expect(shown(items)).toEqual([
    ['Hand pain', ['a', 'b']],
    ['두통', ['c', 'd']],
  ]);
});

test('a merge is followed to its end, and takes a twin from another phone with it', () => {
  const items = [
    item('a', 'Ache', { mergedInto: 'b' }),
    item('b', 'Sore', { mergedInto: 'c' }),
    item('c', 'Pain'),
    item('d', 'Ache'),
  ];
  expect(shown(items)).toEqual([['Pain', ['c', 'a', 'b', 'd']]]);
  expect(symptomNamed(listSymptoms(items), 'ache').name).toBe('Pain');
});

test('two phones that merge in opposite directions end with one symptom', () => {
  const items = [item('a', 'Sore', { mergedInto: 'b' }), item('b', 'Pain', { mergedInto: 'a' })];
  expect(shown(items)).toEqual([['Pain', ['b', 'a']]]);
});

test('entries go under today’s name, or their own while their item has not arrived', () => {
  const entries = [
    { symptomId: 'late', symptomName: 'Rash' },
    { symptomId: 'a', symptomName: 'Old name' },
    { symptomId: 'a', symptomName: 'Pain' },
  ];
  const groups = groupBySymptom(listSymptoms([item('a', 'Pain')]), entries);
  expect(groups.map(({ name, entries }) => [name, entries.length])).toEqual([
    ['Pain', 2],
    ['Rash', 1],
  ]);
});

test('whatever the merges and their order, each item is in the list exactly once', () => {
  const drawn = fc.tuple(fc.constantFrom(...'abcdA'), fc.option(fc.nat(9).map(String)));
  const property = fc.property(fc.array(drawn, { maxLength: 8 }), (rows) => {
    const items = rows.map(([name, mergedInto], index) =>
      item(String(index), name, { mergedInto }),
    );
    const list = listSymptoms(items);
    expect(list.flatMap(({ ids }) => ids).sort()).toEqual(items.map(({ id }) => id));
    expect(listSymptoms([...items].reverse())).toEqual(list);
  });
  fc.assert(property, { seed: 7 });
});
