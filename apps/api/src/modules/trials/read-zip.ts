import yauzl from 'yauzl';
import { FileRefused, type ImportRow } from '../imports/importer';
import { unzipped } from '../imports/zip.service';
import { readJsonStudies } from './read-json';
import type { Study } from './study';

const GIGABYTE = 1024 ** 3;
/** The whole registry unpacks to about 15 GB, and its JSON packs less than 20 times. */
const MAX_UNPACKED_GB = 50;
const MAX_PACKING_RATIO = 200;
const EXPECTED = { expected: 'JSON, ZIP (JSON), CSV, XLSX' };

/** macOS adds a hidden twin of each file to a zip. */
const isStudyFile = (name: string): boolean => /(^|\/)[^./][^/]*\.json$/i.test(name);

/** Streams the studies of every JSON file in a zip, at any folder depth. */
export async function* readZipStudies(path: string): AsyncGenerator<ImportRow<Study>> {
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
