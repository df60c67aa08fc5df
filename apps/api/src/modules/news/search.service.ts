import { indexTerms, lastWordOf, queryTerms } from '@rare/core/rules/search/post-terms';
import type { NewsDraft } from '@rare/core/contract/news-content';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { throughIndex } from '../../db/text-search';
import { news, searchVector } from './news.tables';

const MAX_TERMS = 16;

export function searchTextOf(content: NewsDraft): string {
  const { titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName } = content;
  const parts = [titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName];
  return indexTerms(parts.join(' ')).join(' ');
}

/** The condition that a summary has every word of a search, or a word that begins with it. */
export async function matchesSearch(ctx: Context, q?: string): Promise<SQL | undefined> {
  if (!q) return undefined;
  const terms = queryTerms(q).slice(0, MAX_TERMS);
  if (terms.length === 0) return sql`false`;
  // A half-typed word is also tried as typed, since its stem may begin no word: enzy, enzi.
  const { whole, start } = lastWordOf(q) ?? {};
  const typed = start?.slice(0, -1) ?? '';
  const formsOf = (term: string): string =>
    term === whole && !typed.startsWith(term) ? `('${term}':* | '${typed}':*)` : `'${term}':*`;
  const wanted = terms.map(formsOf).join(' & ');
  return throughIndex(ctx, news.id, sql`${searchVector} @@ ${wanted}::tsquery`);
}
