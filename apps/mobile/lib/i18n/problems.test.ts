import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { errors } from '@rare/core/contract/errors';
import { systemRoutes } from '@rare/core/contract/system';
import { callAuth } from '../api/tokens';
import { usePreferences } from '../preferences';
import { loadCodeWords, wordError } from './problems';
import { defineText, wordCode } from './text';

const ROOT = path.join(__dirname, '../../../..');
const FOLDERS = ['packages/core/src', 'apps/api/src', 'apps/mobile/lib', 'apps/mobile/screens'];
const source = FOLDERS.flatMap((folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing/.test(file))
    .map((file) => readFileSync(path.join(ROOT, folder, file), 'utf8')),
).join('\n');
const captured = (pattern, text = source) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeEach(() => usePreferences.setState({ language: 'en' }));

test('a refusal arrives with its words, though no screen of its feature has loaded', async () => {
  expect(wordCode('error.join_required')).toBeUndefined();
  const body = JSON.stringify({ error: { code: 'join_required', message: '' } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status: 403 }));
  expect(await callAuth(systemRoutes.health).catch(wordError)).toMatch(/members|Join/i);
});

test.each(['en', 'ko'])('every code in the source has words in %s', async (language) => {
  usePreferences.setState({ language });
  await loadCodeWords();
  const tables = captured(/defineErrors\(\{([^]*?)\}\);/g).join('\n');
  const refusals = captured(/(\w+): \[/g, tables);
  expect(refusals).toEqual(expect.arrayContaining(['join_required', 'records_elsewhere']));
  expect(refusals.filter((code) => !wordCode(`error.${code}`))).toEqual([]);

  const issues = [
    /invalid_input\(\{[^']*?: ['`]([a-z_]+)['`:]/g,
    /\b(?:error|'custom', message): ['`]([a-z_]+)['`:]/g,
    /\.(?:refine|regex)\(.*, '([a-z_]+)'\)/g,
  ].flatMap((pattern) => captured(pattern));
  expect(issues).toEqual(expect.arrayContaining(['comment_gone', 'repeated_time', 'source_date']));
  expect(issues.filter((code) => !wordCode(`issue.${code}`) && !refusals.includes(code))).toEqual(
    [],
  );
});

test('away from a form, a field’s issue is given as the cause', async () => {
  await loadCodeWords();
  expect(wordError(errors.invalid_input({ closesAt: 'closing_passed' }))).toBe(
    'The closing time has passed. Set a later one',
  );
});

test('plurals are right without Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  const text = defineText('plurals', {
    days: { en: '{{count}} days', enOne: 'a day', ko: '{{count}}일' },
  });
  const inEach = (language) => [0, 1, 1.5, 2].map((count) => text.in(language)('days', { count }));
  expect(inEach('en')).toEqual(['0 days', 'a day', '1.5 days', '2 days']);
  expect(inEach('ko')).toEqual(['0일', '1일', '1.5일', '2일']);
});
