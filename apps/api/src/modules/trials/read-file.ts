import yauzl from 'yauzl';
import { FileRefused, type ImportFile, type ImportRow } from '../imports/importer';
import { defineLayout, readTable } from '../imports/table.service';
import { readHead, readText } from '../imports/text.service';
import { unzipped } from '../imports/zip.service';
import { splitLocation } from './countries';
import { readJsonStudies } from './read-json';
import { readStudy, type Study } from './study';

const GIGABYTE = 1024 ** 3;
/** The whole registry unpacks to about 15 GB, and its JSON packs less than 20 times. */
const MAX_UNPACKED_GB = 50;
const MAX_PACKING_RATIO = 200;
const EXPECTED = { expected: 'JSON, ZIP (JSON), CSV, XLSX' };

/** macOS adds a hidden twin of each file to a zip. */
const isStudyFile = (name: string): boolean => /(^|\/)[^./][^/]*\.json$/i.test(name);

/** Streams the studies of every JSON file in a zip, at any folder depth. */
async function* readZipStudies(path: string): AsyncGenerator<ImportRow<Study>> {
  let unpacked = 0;
  let number = 0;
  try {
    const zip = await yauzl.openPromise(path);
    for await (const entry of zip.eachEntry()) {
      if (!isStudyFile(entry.fileName)) continue;
      // yauzl stops an entry that unpacks past its stated size, so the stated size can be trusted.
      unpacked += entry.uncompressedSize;
      const limit = Math.min(MAX_UNPACKED_GB * GIGABYTE, zip.fileSize * MAX_PACKING_RATIO);
      if (unpacked > limit)
        throw new FileRefused('too_large', { limit: `${Math.ceil(limit / 1024 ** 2)} MB` });
      for await (const row of readJsonStudies(unzipped(zip, entry), number)) {
        number++;
        yield row;
      }
    }
    if (unpacked === 0) throw new FileRefused('wrong_format', EXPECTED);
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('damaged', { format: 'ZIP' });
  }
}

const itemsOf = (cell = ''): string[] => cell.split('|').filter((item) => item.trim() !== '');

/** The person downloading chooses the columns, so only the id is sure to be there. */
const CSV = defineLayout({
  required: ['NCT Number'],
  optional: [
    'Study Title',
    'Study Status',
    'Brief Summary',
    'Conditions',
    'Interventions',
    'Sponsor',
    'Phases',
    'Enrollment',
    'Study Type',
    'Last Update Posted',
    'Locations',
  ],
  read: (cells, line) =>
    readStudy(
      {
        id: cells['NCT Number'],
        title: cells['Study Title'],
        summary: cells['Brief Summary'],
        status: cells['Study Status'],
        updated: cells['Last Update Posted'],
        sponsor: cells.Sponsor,
        studyType: cells['Study Type'],
        phases: itemsOf(cells.Phases),
        enrolment: cells.Enrollment,
        conditions: itemsOf(cells.Conditions),
        interventions: itemsOf(cells.Interventions).map((item) => item.replace(/^[A-Z_]+: /i, '')),
        locations: itemsOf(cells.Locations).map(splitLocation),
      },
      line,
    ),
});

async function formatOf(path: string): Promise<'zip' | 'json' | 'table'> {
  const head = (await readHead(path, 4096)).toString('latin1');
  // A workbook is a zip too, and names its own parts at the start.
  if (head.startsWith('PK')) return /\[Content_Types]|_rels\/|xl\//.test(head) ? 'table' : 'zip';
  for await (const text of readText(path))
    return /^\s*(\{|\[\s*[{\]])/.test(text) ? 'json' : 'table';
  throw new FileRefused('empty_file');
}

/** Streams the studies of any ClinicalTrials.gov download. */
export async function* readStudies({ path }: ImportFile): AsyncGenerator<ImportRow<Study>> {
  const format = await formatOf(path);
  if (format === 'zip') yield* readZipStudies(path);
  else if (format === 'json') yield* readJsonStudies(readText(path));
  else yield* readTable(path, [CSV]);
}
