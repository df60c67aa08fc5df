import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dealPacks } from './packs.js';

/** A module as Metro writes it. */
function define(id, imports = [], lazy = []) {
  const calls = lazy.map((_, at) => `r(d[99])(d[${imports.length + at}],d.paths)`);
  const ids = [...imports, ...lazy];
  const map = lazy.length > 0 ? { ...ids, paths: {} } : ids;
  return `__d(function(g,r,i,a,m,e,d){${calls}},${id},${JSON.stringify(map)});\n`;
}

function idsIn(pack) {
  const ids = [];
  runInNewContext(pack, { __d: (_, id) => ids.push(id) });
  return ids;
}

const loadedFor = ({ packs, needs }, target) => needs[target].flatMap((at) => idsIn(packs[at]));

test('a screen loads the shared code that it imports, and not what it imports lazily', () => {
  const shared = define(10, [11], [12]) + define(11) + define(12, [13]) + define(13);
  const dealt = dealPacks(shared, [define(0, [], [1, 2]), define(1, [10]), define(2, [12])]);
  expect(loadedFor(dealt, 1)).toEqual([10, 11]);
  expect(loadedFor(dealt, 2)).toEqual([12, 13]);
  expect(loadedFor(dealt, 12)).toEqual([12, 13]);
});

test('however few packs there are, each screen gets all that it needs, and no module is lost', () => {
  const ids = Array.from({ length: 12 }, (_, id) => id);
  const some = fc.subarray(ids, { maxLength: 2 });
  const graph = fc.array(some, { minLength: 12, maxLength: 12 });
  const holds = (imports, screens, most) => {
    const targets = screens.map((_, at) => 100 + at);
    const chunks = [define(99, [], targets), ...screens.map((own, at) => define(100 + at, own))];
    const dealt = dealPacks(ids.map((id) => define(id, imports[id])).join(''), chunks, most);
    expect(dealt.packs.length).toBeLessThanOrEqual(most);
    expect(dealt.packs.flatMap(idsIn).sort((a, b) => a - b)).toEqual(ids);
    for (const [at, own] of screens.entries()) {
      const needed = new Set(own);
      for (const id of needed) for (const next of imports[id]) needed.add(next);
      expect(loadedFor(dealt, 100 + at)).toEqual(expect.arrayContaining([...needed]));
    }
  };
  const most = fc.integer({ min: 1, max: 4 });
  fc.assert(fc.property(graph, fc.array(some), most, holds), { seed: 9 });
});

test('a lazy import in a form that it does not know fails the build', () => {
  const chunk = '__d(function(g,r,i,a,m,e,d){r.load(d[0])},0,{"0":1,"paths":{"1":"/a.js"}});';
  expect(() => dealPacks('', [chunk])).toThrow(/not what scripts\/lib\/packs.js expects/);
});
