import { distance } from 'fastest-levenshtein';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchBuilder } from './search';

const word = (minLength: number) =>
  fc.string({ unit: fc.constantFrom(...'bcd가나다'), minLength, maxLength: 9 });
const catalogue = fc.array(word(1), { minLength: 1, maxLength: 30 });

function searchOver(names: string[]) {
  const builder = searchBuilder();
  for (const [at, name] of names.entries()) {
    builder.add({
      id: String(at),
      rank: at % 2 ? at : null,
      names: [name],
      aliases: [],
      codes: [],
    });
  }
  const search = builder.finish();
  return (query: string, count = 100) => search(query, count).map((id) => names[Number(id)]);
}

it('finds just the names that a scan finds, an exact one first, in one order at any length', () => {
  const property = fc.property(catalogue, fc.nat(), fc.nat(), fc.nat(8), (names, n, from, more) => {
    const name = names[n % names.length];
    const query = name.slice(from % name.length).slice(0, more + 1);
    // From five Latin letters, a familiar name that is one typo away may be offered too.
    fc.pre(!/^[a-z]{5,}$/.test(query));
    const search = searchOver(names);
    const found = search(query);
    expect([...found].sort()).toEqual(names.filter((other) => other.includes(query)).sort());
    expect(found[0] === query).toBe(names.includes(query));
    expect(search(query, 3)).toEqual(found.slice(0, 3));
  });
  fc.assert(property, { seed: 27, numRuns: 200 });
});

it('finds a name through any one inserted, dropped or wrong character', () => {
  const edit = fc.constantFrom(['z', 0], ['', 1], ['z', 1]);
  const property = fc.property(word(6), fc.nat(), edit, (name, n, [put, cut]) => {
    const at = n % name.length;
    const typed = name.slice(0, at) + put + name.slice(at + cut);
    expect(distance(typed, name)).toBe(1);
    expect(searchOver([name, 'other'])(typed)).toEqual([name]);
  });
  fc.assert(property, { seed: 27, numRuns: 200 });
});

it('sees a typo in a familiar name although other words run together to spell it', () => {
  const search = searchOver(['Hajdu-Cheney syndrome', 'Duchenne dystrophy']);
  expect(search('duchene')).toEqual(['Duchenne dystrophy', 'Hajdu-Cheney syndrome']);
  expect(search('cheney')).toEqual(['Hajdu-Cheney syndrome']);
});
