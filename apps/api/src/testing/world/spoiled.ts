import { randomUUID } from 'node:crypto';
import type { Route } from '@rare/core/contract/route';
import fc from 'fast-check';
import { cursorOf } from '../../db/keyset';
import type { Sent } from './world';

const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\u202e\u200b', 'ㅤ', '\u0301'.repeat(300), '가'.normalize('NFD')],
  ...['👩‍👩‍👧‍👦'.repeat(15), 'İﬃß', '%', '_\\', "'; --", '{"a"}', '(', ':* & !', '__proto__'],
  ...['constructor', 'x'.repeat(3000), '가'.repeat(99), '-1', '1e400', 'NaN', '2147483648'],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z', '2199-12-31T23:59:59-23:59'],
  ...['1900-01-01T00:00:00+23:59', '00000000-0000-0000-0000-000000000000'],
];
const NUMBERS = [0, -1, 0.5, 101, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308];
const SHAPES = [null, true, [], {}, [null], [[]], nested(12), JSON.parse('{"__proto__":{"a":1}}')];
const KEYS = [
  ...[0, -1, 2 ** 31, 2 ** 53 - 1, 0.5, true, null, '\0', '\ud800', '', {}],
  ...['0000-01-01T00:00:00.000Z', '2027-01-06T03:00:00.000Z', '2027-01-06', randomUUID()],
];

const cursor = fc.array(fc.constantFrom(...KEYS), { maxLength: 3 }).map(cursorOf);

function pathsIn(value: unknown, path: string[]): string[][] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function withValue(target, [key, ...rest]: string[], value: unknown) {
  if (key === undefined) return typeof value === 'function' ? value(target) : value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = withValue(target?.[key], rest, value);
  return copy;
}

/** The places in a request that take a value: those that it fills, and those that it could. */
export function placesIn(route: Route, request: Sent): string[][] {
  const declared = (['params', 'query', 'body'] as const).flatMap((part) =>
    Object.keys(route[part]?.shape ?? {}).map((key) => [part, key]),
  );
  const filled = route.body ? pathsIn(request.body, ['body']) : [];
  return [...new Map([...declared, ...filled].map((path) => [path.join(), path])).values()];
}

/** Values to put in one place. `ids` are real ones, of other things than the place expects. */
function valuesFor([part, name]: string[], ids: string[]) {
  const text = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...TEXTS) },
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...ids),
  );
  if (name === 'cursor') return fc.oneof({ weight: 4, arbitrary: cursor }, text);
  if (part === 'params') return text;
  if (part === 'query')
    return fc.oneof({ weight: 4, arbitrary: text }, fc.array(text, { maxLength: 2 }));
  const twice = (old: unknown) => (Array.isArray(old) ? [...old, ...old] : undefined);
  return fc.oneof(
    { weight: 2, arbitrary: text },
    fc.constantFrom(...NUMBERS, '\ud800'),
    fc.constantFrom(...SHAPES, twice),
  );
}

/** A valid request with one place spoiled: first by NUL, and then by `count` seeded values. */
export function spoil(request: Sent, place: string[], ids: string[], seed: number, count: number) {
  const values = ['a\0b', ...fc.sample(valuesFor(place, ids), { seed, numRuns: count })];
  return values.map((value): Sent => withValue(request, place, value));
}
