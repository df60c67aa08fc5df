import { createHash } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';
import { MAX_NEWS_DISEASES } from '@rare/core/contract/news-content';
import { nameKey } from '@rare/core/rules/text/text';
import { eq, inArray, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import { isoNow, type Context } from '../../context';
import { putRows } from '../catalogues/rows.service';
import { diseaseMatcher } from '../diseases/matcher.service';
import {
  FileRefused,
  type Importer,
  type ImportFile,
  type ImportRow,
  type Outcome,
} from '../imports/importer';
import { readText } from '../imports/text.service';
import type { LeadRow } from './leads.service';
import { leadKeys, leads } from './news.tables';
import { readPubMed, readRis } from './sources/citations';
import { readNewsFeed } from './sources/feeds';
import type { SourceRecord } from './sources/record';

const TRACKING = /^(utm_|fbclid$|gclid$)/;
const FILLED_LATER = ['sourceName', 'sourceDate', 'link', 'doi', 'pmid', 'abstract'] as const;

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
async function* readSource({ path }: ImportFile): AsyncGenerator<ImportRow<SourceRecord>> {
  const opening = await openingOf(path);
  const format = FORMATS.find(({ mark }) => mark.test(opening));
  if (!format) {
    throw new FileRefused('wrong_format', { expected: 'PubMed (.nbib), RIS, RSS, Atom' });
  }
  yield* format.read(path);
}

type Suggest = (record: SourceRecord) => string[];

/** Equal for addresses that differ only in scheme, `www.`, a last slash or tracking. */
function sameLink(link: string): string {
  const { host, pathname, searchParams, hash } = new URL(link);
  const query = [...searchParams].filter(([name]) => !TRACKING.test(name)).sort();
  return [host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), query, hash].join(' ');
}

function keysOf({ doi, pmid, link, title, sourceDate }: SourceRecord): string[] {
  const ids = [doi && `doi ${doi}`, pmid && `pmid ${pmid}`, link && `link ${sameLink(link)}`];
  const keys = ids.filter((id) => id !== null);
  if (keys.length === 0) keys.push(`title ${nameKey(title)} ${sourceDate}`);
  return keys.map((key) => createHash('sha256').update(key).digest('base64url'));
}

/** An export's own address usually leads to a library's sign-in page, so a public one wins. */
function publicLink({ doi, pmid, link }: SourceRecord): string | null {
  if (doi) return `https://doi.org/${doi.replace(/[#?<>"]/g, encodeURIComponent)}`;
  return pmid ? `https://pubmed.ncbi.nlm.nih.gov/${pmid}/` : link;
}

/** Two articles may share a link, such as their journal's page. Their own ids tell them apart. */
function mayBeSame(lead: LeadRow, record: SourceRecord): boolean {
  const id = (['doi', 'pmid'] as const).find((name) => lead[name] && record[name]);
  return !id || lead[id] === record[id];
}

/** Gives a lead what it lacks, and never replaces what it has. True if it gained anything. */
function fillIn(lead: LeadRow, found: LeadRow): boolean {
  const gained = FILLED_LATER.filter((name) => lead[name] === null && found[name] !== null);
  for (const name of gained) lead[name] = found[name];
  const suggested = lead.diseaseIds.length === 0 && found.diseaseIds.length > 0;
  if (suggested) lead.diseaseIds = found.diseaseIds;
  return suggested || gained.length > 0;
}

async function leadsByKey(ctx: Context, keys: string[]): Promise<Map<string, LeadRow>> {
  const rows = await ctx.db
    .select({ key: leadKeys.key, lead: leads })
    .from(leadKeys)
    .innerJoin(leads, eq(leads.id, leadKeys.leadId))
    .where(inArray(leadKeys.key, keys));
  const byId = new Map(rows.map(({ lead }) => [lead.id, lead]));
  return new Map(rows.map(({ key, lead }) => [key, byId.get(lead.id) ?? lead]));
}

async function apply(ctx: Context, suggest: Suggest, records: SourceRecord[]): Promise<Outcome> {
  const known = await leadsByKey(ctx, records.flatMap(keysOf));
  const counts = { added: 0, changed: 0, unchanged: 0 };
  const written = new Set<LeadRow>();
  const newKeys: Record<string, string> = {};
  for (const record of records) {
    const { keywords, ...facts } = record;
    const found: LeadRow = {
      ...facts,
      id: timeOrderedId(),
      status: 'new',
      link: publicLink(record),
      diseaseIds: suggest(record).slice(0, MAX_NEWS_DISEASES),
      newsId: null,
      createdAt: isoNow(ctx),
    };
    const keys = keysOf(record);
    const same = keys.map((key) => known.get(key)).find((lead) => lead && mayBeSame(lead, record));
    const lead = same ?? found;
    const result = !same ? 'added' : fillIn(same, found) ? 'changed' : 'unchanged';
    counts[result]++;
    if (result !== 'unchanged') written.add(lead);
    for (const key of keys) if (!known.has(key)) newKeys[key] = lead.id;
  }
  // An editor may be dismissing a lead or starting its summary at this moment.
  await putRows(ctx, leads, [...written], ['status', 'newsId']);
  await ctx.db.execute(sql`
    insert into ${leadKeys} (key, lead_id)
    select key, value::uuid from jsonb_each_text(${JSON.stringify(newKeys)}::text::jsonb)`);
  return counts;
}

export const leadsImporter: Importer<SourceRecord> = {
  kind: 'news',
  chunkSize: 200,
  read: readSource,
  keysOf,
  async start(ctx) {
    const matcher = await diseaseMatcher(ctx);
    // An abstract names many diseases in passing, so it counts only when nothing else names one.
    const suggest: Suggest = ({ title, keywords, abstract }) => {
      const named = matcher.mentions(title);
      if (named.length > 0) return named;
      const indexed = keywords.flatMap((keyword) =>
        matcher.match(keyword.replace(/^\*|\/.*/g, '')),
      );
      return [...new Set(indexed.length > 0 ? indexed : matcher.mentions(abstract ?? ''))];
    };
    return { apply: (records) => apply(ctx, suggest, records) };
  },
};
