import { webLink } from '@rare/core/contract/fields';
import { MAX_SOURCE_NAME } from '@rare/core/contract/news-content';
import { excerpt, isBlank, tidyText } from '@rare/core/rules/text/text';
import { refuseRow, type ImportRow } from '../../imports/importer';

const MAX_TITLE = 1000;
const MAX_ABSTRACT = 10_000;
const DOI = /\b10\.\d{4,9}\/\S{1,300}/;
const DOI_LINK = /^https?:\/\/(?:dx\.|www\.)?doi\.org\/([^?#]+)/i;
const PUBMED_LINK = /^https?:\/\/(?:pubmed\.|www\.)ncbi\.nlm\.nih\.gov\/(?:pubmed\/)?(\d{1,9})\b/i;

/** One record of a source file, whatever its format. */
export interface SourceRecord {
  title: string;
  sourceName: string | null;
  sourceDate: string | null;
  abstract: string | null;
  doi: string | null;
  pmid: string | null;
  /** The record's own web address. */
  link: string | null;
  keywords: string[];
}

type AsWritten = { [Name in Exclude<keyof SourceRecord, 'keywords'>]?: string } & {
  keywords?: string[];
};

/** Markup is left as it is: it is only ever shown as text. */
function plain(written: string | undefined, max: number): string | null {
  const text = tidyText((written ?? '').replace(/[\p{Cc}\p{Cs}]/gu, ' '));
  return isBlank(text) ? null : excerpt(text, max - 1);
}

function doiIn(written: string | undefined): string | null {
  const unescaped = plain(written, 2000)?.replace(/%2f/gi, '/');
  return DOI.exec(unescaped ?? '')?.[0].toLowerCase() ?? null;
}

/** Cleans what a reader found. Only a title is required, and a link must be http(s). */
export function toRow(line: number, written: AsWritten): ImportRow<SourceRecord> {
  const title = plain(written.title, MAX_TITLE);
  if (!title) return refuseRow(line, 'missing_value', { field: 'title' });
  const address = webLink.safeParse(written.link).data ?? '';
  const link = URL.canParse(address) ? address : null;
  const pmid = /^\d{1,9}$/.exec(written.pmid?.trim() ?? '')?.[0];
  const value = {
    title,
    link,
    sourceName: plain(written.sourceName, MAX_SOURCE_NAME),
    sourceDate: written.sourceDate ?? null,
    abstract: plain(written.abstract, MAX_ABSTRACT),
    doi: doiIn(written.doi) ?? doiIn(DOI_LINK.exec(link ?? '')?.[1]),
    pmid: pmid ?? PUBMED_LINK.exec(link ?? '')?.[1] ?? null,
    keywords: written.keywords ?? [],
  };
  return { value };
}
