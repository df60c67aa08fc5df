import { readDate } from '@rare/core/rules/text/dates';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { parseFeed } from 'feedsmith';
import { FileRefused, type ImportRow } from '../../imports/importer';
import { readText } from '../../imports/text.service';
import { toRow, type SourceRecord } from './record';

/** A feed is parsed whole, in one turn of the event loop. Real ones are well under 1 MB. */
const MAX_FEED_BYTES = 10 * 1024 * 1024;
const FEED_END = /<\/(?:\w+:)?(?:rss|feed|RDF)\s*>/;
const ITEM_START = /<(?:item|entry)(?:\s|>|$)/g;
const NOT_MARKUP = /<!\[CDATA\[.*?(?:\]\]>|$)|<!--.*?(?:-->|$)/gs;

type Written = Parameters<typeof toRow>[1];

/** Journals' and PubMed's feeds identify an article in these extensions. */
interface Extensions {
  dc?: { identifiers?: string[]; sources?: string[]; dates?: string[] };
  prism?: { doi?: string; publicationName?: string };
}

function completed({ dc, prism }: Extensions, written: Written): Written {
  const identifier = (scheme: string): string | undefined =>
    dc?.identifiers?.find((id) => id.toLowerCase().startsWith(scheme))?.slice(scheme.length);
  return {
    ...written,
    sourceName: prism?.publicationName ?? dc?.sources?.[0] ?? written.sourceName,
    sourceDate: readDate(written.sourceDate ?? dc?.dates?.[0] ?? '')?.date,
    doi: prism?.doi ?? identifier('doi:'),
    pmid: identifier('pmid:'),
  };
}

function itemsOf(parsed: ReturnType<typeof parseFeed<string>>): Written[] {
  switch (parsed.format) {
    case 'rss':
      return (parsed.feed.items ?? []).map((item) =>
        completed(item, {
          title: item.title,
          sourceName: item.source?.title ?? parsed.feed.title,
          sourceDate: item.pubDate,
          abstract: item.description ?? item.content?.encoded,
          link: item.link ?? (item.guid?.isPermaLink === false ? undefined : item.guid?.value),
          keywords: item.categories?.flatMap(({ name }) => name ?? []),
        }),
      );
    case 'rdf':
      return (parsed.feed.items ?? []).map((item) =>
        completed(item, {
          title: item.title,
          sourceName: parsed.feed.title,
          abstract: item.description,
          link: item.link,
        }),
      );
    case 'atom':
      return (parsed.feed.entries ?? []).map((entry) =>
        completed(entry, {
          title: entry.title?.value,
          sourceName: (entry.source?.title ?? parsed.feed.title)?.value,
          sourceDate: entry.published ?? entry.updated,
          abstract: (entry.summary ?? entry.content)?.value,
          link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
          keywords: entry.categories?.flatMap(({ term }) => term ?? []),
        }),
      );
    default:
      return [];
  }
}

/** The line on which each item starts, which the parser does not report. */
function itemLines(xml: string): number[] {
  return xml
    .replace(NOT_MARKUP, (quoted) => quoted.replace(/[^\n]+/g, ''))
    .split('\n')
    .flatMap((line, index) => (line.match(ITEM_START) ?? []).map(() => index + 1));
}

export async function* readNewsFeed(path: string): AsyncGenerator<ImportRow<SourceRecord>> {
  const { size } = await stat(path);
  if (size > MAX_FEED_BYTES) throw new FileRefused('too_large', { limit: '10 MB' });
  const xml = await text(readText(path));
  if (!FEED_END.test(xml)) throw new FileRefused('cut_short');
  let items: Written[];
  try {
    items = itemsOf(parseFeed(xml));
  } catch {
    throw new FileRefused('damaged', { format: 'RSS/Atom' });
  }
  const lines = itemLines(xml);
  // The parser passes over some broken markup in silence, and loses the items inside it.
  if (lines.length > items.length) throw new FileRefused('damaged', { format: 'RSS/Atom' });
  for (const [index, item] of items.entries()) yield toRow(lines[index] ?? 1, item);
}
