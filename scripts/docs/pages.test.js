// `npm run docs` runs this file with --update, which writes the pages. Without it, a stale page fails.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/shell.js';
import { guidePage } from './guides.js';
import { limitsPage } from './limits.js';

const NOTICE = '<!-- Written by `npm run docs`. Edit the source that scripts/docs reads. -->';
const LOCALES = path.join(ROOT, 'apps/mobile/locales');

test.each([
  ['guide.md', guidePage('en')],
  ['guide.ko.md', guidePage('ko')],
  ['limits.md', limitsPage()],
])('docs/%s is as `npm run docs` writes it', async (name, blocks) => {
  const page = await format([NOTICE, ...blocks].join('\n\n'), { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot(path.join(ROOT, 'docs', name));
});

test.each([
  ['en', /\ben: '(.*?)'/g],
  ['ko', /\bko(?:Given)?: '(.*?)'/g],
])('each label that a guide names in %s is a phrase of the app', (language, phrase) => {
  const source = readdirSync(LOCALES)
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(path.join(LOCALES, name), 'utf8'))
    .join('\n');
  const phrases = new Set(Array.from(source.matchAll(phrase), ([, words]) => words));
  const bold = guidePage(language)
    .join('\n')
    .matchAll(/\*\*(.+?)\*\*/g);
  const labels = Array.from(bold, ([, label]) => label.split(' › ')).flat();
  expect(labels.length).toBeGreaterThan(100);
  expect(labels.filter((label) => !phrases.has(label))).toEqual([]);
});
