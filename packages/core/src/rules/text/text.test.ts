import { expect, onTestFinished, test, vi } from 'vitest';
import { newPassword, typedPassword } from '../../contract/auth';
import { text } from '../../contract/fields';
import { check } from '../../contract/validate';
import { searchKey } from '../search/keys';
import { indexTerms } from '../search/terms';
import { findPersonalNumber } from './personal-numbers';
import { nameKey, normalized } from './text';

const issueOf = (value: string) => check(text(5000), value).fields?.body;

test('case 28: an emoji is one character', () => {
  const full = '가'.repeat(4999) + '👨‍👩‍👧';
  expect([issueOf(full), issueOf(`${full}가`)]).toEqual([undefined, 'too_long:5000']);
});

test.each(['\u3164\u3164', ' \n', '\u200b', '\u2800'])('case 29: %j is empty', (value) => {
  expect(issueOf(value)).toBe('required');
});

test.each(['a\u0000b', 'half \ud83d'])('%j cannot be stored', (value) => {
  expect(issueOf(value)).toBe('unstorable_text');
});

test('names that look the same share a key', () => {
  expect(nameKey('Ｂlue\u200b Hour')).toBe(nameKey('bluehour'));
});

test.each([
  ['a typed password', (value) => check(typedPassword, value)],
  ['a new password', (value) => check(newPassword, value)],
  ['a text', (value) => check(text(20_000), value)],
  ...[nameKey, searchKey, indexTerms, findPersonalNumber].map((use) => [use.name, use]),
])('%s never has a pile of marks sorted whole', (_, use) => {
  const sort = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => sort.mockRestore());
  for (const marks of ['\u0301\u0316', '\u0f73\u05b0', '\uff9e\u0334', '\u{1d165}\u{1d167}'])
    use(`a${[...marks].map((mark) => mark.repeat(6000)).join('')}`);
  const longest = sort.mock.contexts.reduce((most, piece) => Math.max(most, piece.length), 0);
  expect(longest).toBeLessThan(100);
});

test('long texts in real scripts are normalised as the standard has it', () => {
  const long = 'Việt 파브리 ｶﾞ क़्षि שָׁלוֹם '.normalize('NFD').repeat(100);
  for (const form of ['NFC', 'NFKC', 'NFKD'])
    expect(normalized(long, form)).toBe(long.normalize(form));
});
