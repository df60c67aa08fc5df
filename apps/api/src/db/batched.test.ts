import { expect, test, vi } from 'vitest';
import { batched } from './batched';

const doubled = async (keys: number[]) => new Map(keys.filter(Boolean).map((n) => [n, n * 2]));

test('look-ups of one turn share a read, and each gets its own value', async () => {
  const read = vi.fn(doubled);
  expect(await Promise.all([1, 2, 1, 0].map(batched(read)))).toEqual([2, 4, 2, undefined]);
  expect(read.mock.calls).toEqual([[[1, 2, 0]]]);
});

test('a look-up never takes its value from a read that began before it', async () => {
  let stored = 'signed in';
  let later = Promise.resolve<string | undefined>(undefined);
  const lookUp = batched<string, string>(async ([key]) => {
    const seen = stored;
    if (seen === 'signed in') [stored, later] = ['signed out', lookUp(key)];
    return new Map([[key, seen]]);
  });
  expect(await lookUp('session')).toBe('signed in');
  expect(await later).toBe('signed out');
});

test('a failed read fails only its own look-ups', async () => {
  const lookUp = batched(vi.fn(doubled).mockRejectedValueOnce(new Error('down')));
  await expect(lookUp(1)).rejects.toThrow('down');
  expect(await lookUp(1)).toBe(2);
});
