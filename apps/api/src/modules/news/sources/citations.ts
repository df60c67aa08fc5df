import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { readDate } from '@rare/core/rules/text/dates';
import { FileRefused, type ImportRow } from '../../imports/importer';
import { limitRecords, readText } from '../../imports/text.service';
import { toRow, type SourceRecord } from './record';

// PubMed's format and RIS are both lines of `TAG - value`. Citation.js reads only RIS, only whole,
// and reports neither line numbers nor a file that is cut short.

const MAX_RECORD_CHARACTERS = 5_000_000;
const MAX_LINE_MB = 8;
const PUBMED_TAG = /^(?=.{4}-)([A-Z]{2,4}) *-(?: (.*)|$)/s;
const RIS_TAG = /^\s*([A-Z][A-Z0-9])\s{1,2}[-–—](?:\s(.*)|$)/s;

interface Tagged {
  line: number;
  all(tag: string): string[];
  /** The first value of the first of these tags that has one. */
  first(...tags: string[]): string | undefined;
}

function tagged(line: number, values: Map<string, string[]>): Tagged {
  const all = (tag: string): string[] => values.get(tag) ?? [];
  return { line, all, first: (...tags) => tags.flatMap(all).find(Boolean) };
}

/** A record runs from one `opener` tag to the next. An untagged line continues the last value. */
async function* readTagged(path: string, tagLine: RegExp, opener: string): AsyncGenerator<Tagged> {
  const { stream: input, next } = limitRecords(readText(path), MAX_LINE_MB);
  let record: { line: number; values: Map<string, string[]>; size: number } | undefined;
  let latest: string[] = [];
  let line = 0;
  try {
    for await (const written of createInterface({ input, crlfDelay: Infinity })) {
      next();
      line++;
      // Text that was copied from a terminal has colour codes, which would hide a tag.
      const text = stripVTControlCharacters(written);
      const [, tag, value = ''] = tagLine.exec(text) ?? [];
      if (tag === opener) {
        if (record) yield tagged(record.line, record.values);
        record = { line, values: new Map(), size: 0 };
      }
      if (!record) continue;
      record.size += text.length;
      if (record.size > MAX_RECORD_CHARACTERS) {
        throw new FileRefused('too_large', { limit: '5 MB' }, record.line);
      }
      if (tag) {
        latest = record.values.get(tag) ?? [];
        record.values.set(tag, latest);
        latest.push(value.trim());
      } else if (text.trim()) {
        latest.push(`${latest.pop()} ${text.trim()}`);
      }
    }
  } finally {
    input.destroy();
  }
  if (record) yield tagged(record.line, record.values);
}

export async function* readPubMed(path: string): AsyncGenerator<ImportRow<SourceRecord>> {
  let citesSources = false;
  let lastUnfinished: number | undefined;
  for await (const { line, first, all } of readTagged(path, PUBMED_TAG, 'PMID')) {
    // The format has no end mark, but an article's record ends with its citation, `SO`.
    lastUnfinished = citesSources && !first('SO', 'BTI') ? line : undefined;
    citesSources ||= first('SO') !== undefined;
    const doi = [...all('LID'), ...all('AID')].find((id) => id.endsWith('[doi]'));
    yield toRow(line, {
      title: first('TI', 'BTI', 'TT'),
      sourceName: first('JT', 'TA', 'BTI'),
      sourceDate: readDate(first('DP', 'DEP') ?? '')?.date,
      abstract: first('AB', 'OAB'),
      doi,
      pmid: first('PMID'),
      keywords: [...all('MH'), ...all('OT')],
    });
  }
  if (lastUnfinished) throw new FileRefused('cut_short', undefined, lastUnfinished);
}

/** `DA` may hold the whole date, or only the month and day that go with the year's tag. */
function risDate({ first }: Tagged): string | undefined {
  const year = readDate(first('PY', 'Y1') ?? '')?.date;
  const written = first('DA') ?? '';
  const full = (readDate(written) ?? readDate(`${year?.slice(0, 4)} ${written}`))?.date;
  return !year || full?.startsWith(year) ? full : year;
}

/** Embase puts the PMID in `C5`. `AN` is one only in records that come from MEDLINE. */
function risPmid({ first, all }: Tagged): string | undefined {
  const [database = ''] = all('DB');
  if (/embase/i.test(database)) return first('C5');
  if (/scopus/i.test(database)) return first('C2');
  return /medline|pubmed|nlm/i.test(`${database} ${first('DP')}`) ? first('AN') : undefined;
}

export async function* readRis(path: string): AsyncGenerator<ImportRow<SourceRecord>> {
  let unfinished: number | undefined;
  for await (const record of readTagged(path, RIS_TAG, 'TY')) {
    const { line, first, all } = record;
    if (unfinished) throw new FileRefused('damaged', { format: 'RIS' }, unfinished);
    // A second end mark means that the next record has lost its first line.
    if (all('ER').length > 1) throw new FileRefused('damaged', { format: 'RIS' }, line);
    if (all('ER').length === 0) unfinished = line;
    const addresses = [...all('UR'), ...all('L2')].flatMap((value) => value.split(/;?\s+/));
    yield toRow(line, {
      title: first('TI', 'T1', 'CT', 'BT'),
      sourceName: first('JF', 'T2', 'JO', 'JA', 'J2', 'PB'),
      sourceDate: risDate(record),
      abstract: first('AB', 'N2'),
      doi: first('DO'),
      pmid: risPmid(record),
      link: addresses.find((address) => /^https?:/i.test(address)),
      keywords: all('KW'),
    });
  }
  if (unfinished) throw new FileRefused('cut_short', undefined, unfinished);
}
