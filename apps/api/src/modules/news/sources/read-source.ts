import { stripVTControlCharacters } from 'node:util';
import { FileRefused, type ImportFile, type ImportRow } from '../../imports/importer';
import { readText } from '../../imports/text.service';
import { readPubMed, readRis } from './citations';
import { readNewsFeed } from './feeds';
import type { SourceRecord } from './record';

const FORMATS = [
  { mark: /^\s*(?=<)[^]*?<(?:\w+:)?(?:rss|feed|RDF)[\s>]/, read: readNewsFeed },
  { mark: /^PMID- /m, read: readPubMed },
  { mark: /^[ \t]*TY\s{1,2}-/m, read: readRis },
];

async function openingOf(path: string): Promise<string> {
  for await (const text of readText(path)) return stripVTControlCharacters(text);
  return '';
}

/** Reads a PubMed, RIS, RSS or Atom file. Its content says which, whatever it is named. */
export async function* readSource({ path }: ImportFile): AsyncGenerator<ImportRow<SourceRecord>> {
  const opening = await openingOf(path);
  const format = FORMATS.find(({ mark }) => mark.test(opening));
  if (!format) {
    throw new FileRefused('wrong_format', { expected: 'PubMed (.nbib), RIS, RSS, Atom' });
  }
  yield* format.read(path);
}
