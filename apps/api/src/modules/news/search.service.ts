import { indexTerms, lastWordOf, queryTerms } from '@rare/core/rules/post-terms';
import type { NewsDraft } from '@rare/core/contract/news-content';
import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { news, searchVector } from './news.tables';

const MAX_TERMS = 16;
/** With more matches than this, reading summaries in order soon fills a page. */
const FEW = 300;

export function searchTextOf(content: NewsDraft): string {
  const { titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName } = content;
  const parts = [titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName];
  return indexTerms(parts.join(' ')).join(' ');
}

/**
 * The condition that a summary has every word of a search, or a word that begins with it. The
 * planner cannot tell a rare word from a common one, so the index is asked first.
 */
export async function matchesSearch(ctx: Context, q?: string): Promise<SQL | undefined> {
  if (!q) return undefined;
  const terms = queryTerms(q).slice(0, MAX_TERMS);
  if (terms.length === 0) return sql`false`;
  // A half-typed word is also tried as typed, since its stem may begin no word: enzy, enzi.
  const { whole, start } = lastWordOf(q) ?? {};
  const typed = ` | '${start?.slice(0, -1)}':*`;
  const wanted = terms.map((term) => `('${term}':*${term === whole ? typed : ''})`).join(' & ');
  const matches = sql`${searchVector} @@ ${wanted}::tsquery`;
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    with matching as materialized (select id from ${news} where ${matches})
    select id from matching limit ${FEW + 1}`);
  const ids = rows.map(({ id }) => id);
  return ids.length > FEW ? matches : inArray(news.id, ids);
}
