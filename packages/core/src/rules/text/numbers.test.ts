import { expect, it } from 'vitest';
import * as z from 'zod';
import { check } from '../../contract/validate';
import { readNumber } from './numbers';

const read = (text, kind) => {
  const { value, fields } = check(z.object({ n: z.number().nullable() }), {
    n: readNumber(text, kind),
  });
  return fields ? fields.n : value.n;
};

it.each([
  [0.5, ['0.5', '.5', '0,5', ',5', '1/2', '1 / 2', '½', '１／２', '０．５']],
  [1.5, ['1,5', '1,50', '1 1/2', '1½', '1 ½', '1-1/2', '1과 1/2', '3/2']],
  [0.125, ['0,125', '⅛']],
  [1000, ['1000', '1,000', '1 000', ' 1000 ']],
  [1234567.5, ['1,234,567.5']],
  [-2, ['-2', '−2']],
  [null, ['', '  ']],
  ['ambiguous_separator', ['1,500', '1.000']],
  ['ambiguous_fraction', ['11/2']],
  ['not_a_number', ['5 mg', '1/0', '1-2', '1 2', '1e3', '0x10', '1.2.3', '1,2,3', '-', '1/2/3']],
])('reads %s', (expected, texts) => {
  expect(texts.map((text) => read(text))).toEqual(texts.map(() => expected));
});

it('says so where only a whole number will do', () => {
  const texts = ['1,500', '7.0', '1/2', 'ten', '1.500'];
  const expected = [1500, 7, 'not_whole', 'not_whole', 'ambiguous_separator'];
  expect(texts.map((text) => read(text, 'whole'))).toEqual(expected);
});
