import { expect, test } from 'vitest';
import { text } from '../../contract/fields';
import { check } from '../../contract/validate';
import { nameKey } from './text';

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
