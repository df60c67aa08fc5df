import { importKind } from '@rare/core/contract/imports';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { importFiles } from '../modules/imports/imports.service';
import { saveFile } from '../testing/imports';
import { startTestApi } from '../testing/test-api';
import { saveState } from '../testing/world/database-state';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = 10 * Number(process.env.FUZZ_RUNS ?? 3);

const { ctx } = await startTestApi();
const restore = await saveState(ctx);

const STUDY = JSON.stringify({
  protocolSection: {
    identificationModule: { nctId: 'NCT00000001', briefTitle: '§A study§' },
    statusModule: {
      overallStatus: '§RECRUITING§',
      lastUpdatePostDateStruct: { date: '§2026-01-02§' },
    },
    conditionsModule: { conditions: ['§Fabry disease§'] },
    contactsLocationsModule: { locations: [{ city: '§Seoul§', country: '§South Korea§' }] },
  },
});
const zipped = (text: string) => zipSync({ 'a.json': Buffer.from(text) }, { mtime: '2027-01-01' });

/** A good file of each format. Its values stand between section signs. */
const FORMATS = [
  [
    'diseases',
    'CSV',
    'name_en,orpha_code,synonyms_en,genes,parent_ids\n§New disease§,§999999§,§ND§,§GLA§,§§\n',
  ],
  ['medicines', 'CSV', 'id,ingredient_en,name_ko,aliases\n§M1§,§water§,§물약§,§aqua§\n'],
  ['hospitals', 'CSV', 'id,name,address\n§H1§,§시험병원§,§서울특별시 종로구§\n'],
  [
    'trials',
    'CSV',
    'NCT Number,Study Title,Conditions,Enrollment,Last Update Posted\n§NCT00000001§,§A study§,§Fabry§,§40§,§2026-01-02§\n',
  ],
  ['trials', 'JSON', STUDY],
  ['trials', 'zip', STUDY, zipped],
  [
    'news',
    'RIS',
    'TY  - JOUR\nTI  - §Fabry§\nDA  - §2026/01/02§\nDO  - §10.1000/a§\nUR  - §https://a.example§\nER  - \n',
  ],
  [
    'news',
    'PubMed',
    'PMID- §1§\nDP  - §2026 Jan§\nTI  - §Fabry§\nAB  - §Words§\nSO  - A journal\n',
  ],
  [
    'news',
    'RSS',
    '<rss version="2.0"><channel><title>§A§</title><item><title>§Fabry§</title><link>§https://a.example§</link><pubDate>§2 Jan 2026§</pubDate></item></channel></rss>',
  ],
] as const;

const oddValue = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\\u0000b',
    '\\ud800',
    '&#0;',
    '&#xD800;',
    '\u202e',
    '"',
    '<',
    '\n',
  ),
  fc.constantFrom('-1', '1e400', '99999999999', '0000-00-00', '9999-12-31', '2026-02-30'),
  fc.constantFrom('__proto__', 'constructor', '|'.repeat(3000), '\u0301'.repeat(3000)),
  fc
    .string({ minLength: 3000, maxLength: 3900, unit: 'grapheme-ascii' })
    .map((text) => text.replace(/\W/g, 'ß')),
  fc.string({ unit: 'binary' }),
);
/** A byte overwritten, or the file cut off there. */
const damage = fc.option(fc.tuple(fc.nat(), fc.option(fc.nat(255), { freq: 3 })), { freq: 2 });

test('every importer has a format here', () => {
  expect([...new Set(FORMATS.map(([kind]) => kind))].sort()).toEqual(
    [...importKind.options].sort(),
  );
});

test.for(FORMATS)(
  'spoiled %s files in %s are imported or refused whole',
  { timeout: 600_000 },
  async ([kind, , template, pack = Buffer.from]) => {
    const load = async (content) => {
      const report = await importFiles(ctx, kind, [saveFile(ctx, 'upload', Buffer.from(content))]);
      return { ...report, changed: await restore() };
    };
    const parts = template.split('§');
    expect((await load(pack(parts.join('')))).counts.added).toBe(1);

    const place = fc.nat((parts.length - 3) / 2).map((at) => at * 2 + 1);
    const property = fc.asyncProperty(place, oddValue, damage, async (at, value, harm) => {
      let content = Buffer.from(pack(parts.with(at, value).join('')));
      if (harm?.[1] === null) content = content.subarray(0, harm[0] % content.length);
      else if (harm) content[harm[0] % content.length] = harm[1];
      const { failure, changed } = await load(content);
      expect(failure?.code).not.toBe('internal');
      if (failure) expect(changed).toEqual(['imports']);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  },
);
