import type { Page } from '@rare/core/contract/page';
import type { FeedQuery, Post } from '@rare/core/contract/posts';
import { queryTerms } from '@rare/core/rules/search/terms';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { cursorOf, keyset } from '../../db/keyset';
import { wantedBy } from '../../services/search';
import { familyOf } from '../diseases/family.service';
import { notBlocked } from '../moderation/blocks.service';
import { cardColumns, toPage } from './cards.service';
import { posts } from './posts.tables';
import { startTerm, termKey, type Feed } from './terms.service';

/** Index probes that one request may spend. Past them it answers with what it has, and a cursor. */
const PROBE_BUDGET = 8000;
const SIMILAR = { terms: 16, shown: 3, candidates: 20, newestPerTerm: 100 };

/** A term's forms, of which a post needs any one. */
type Forms = string[];

/** The rows `(term, key)`: each term's number, with the key of each of its forms in every feed. */
function wantedKeys(feeds: Feed[], terms: Forms[]): SQL {
  const keysOf = (forms: Forms): string[] =>
    forms.flatMap((form) => feeds.map((feed) => termKey(feed, form)));
  const numbers = terms.flatMap((forms, term) => keysOf(forms).map(() => term));
  const keys = terms.flatMap(keysOf);
  return sql`unnest(${sql.param(numbers)}::int[], ${sql.param(keys)}::bigint[]) wanted(term, key)`;
}

async function isInUse(ctx: Context, feeds: Feed[], forms: Forms): Promise<boolean> {
  const { rows } = await ctx.db.execute(sql`select 1 from ${wantedKeys(feeds, [forms])},
    lateral (select from post_terms where key = wanted.key order by seq desc limit 1) used limit 1`);
  return rows.length > 0;
}

const shownTo = (viewer: Viewer): SQL | undefined =>
  and(eq(posts.status, 'visible'), notBlocked(viewer.id, posts.authorId));

function cardsAt(ctx: Context, viewer: Viewer, seqs: number[]) {
  return ctx.db
    .select(cardColumns(viewer.id))
    .from(posts)
    .where(and(sql`${posts.seq} = any(${sql.param(seqs)}::bigint[])`, shownTo(viewer)))
    .orderBy(desc(posts.seq));
}

/**
 * Walks the terms' lists together from the newest post back. Each step asks every term for its
 * newest post up to a bound. If all name the same one it matches; if not, the oldest of them is
 * the next bound. So a rare term sets the pace, and a common one ends the walk after one page.
 */
export async function searchPosts(
  ctx: Context,
  viewer: Viewer,
  feeds: Feed[],
  query: FeedQuery,
): Promise<Page<Post>> {
  const paging = keyset([posts.seq], query);
  const wanted = await wantedBy(query.q ?? '', (word) => isInUse(ctx, feeds, word.terms));
  const terms = wanted.map((word) =>
    word.start ? [...word.terms, startTerm(word.start)] : word.terms,
  );
  if (terms.length === 0 || feeds.length === 0) return { items: [], nextCursor: null };
  const maxSteps = Math.ceil(PROBE_BUDGET / (terms.flat().length * feeds.length));
  const start = Number(paging.after?.[0] ?? Number.MAX_SAFE_INTEGER) - 1;
  const filter = and(
    shownTo(viewer),
    query.topic && eq(posts.topic, query.topic),
    query.sort === 'unanswered' ? eq(posts.answerCount, 0) : undefined,
  );
  const { rows: walked } = await ctx.db.execute<{ bound: number; hit: boolean; last: boolean }>(sql`
    with recursive walk(bound, hit, hits, steps) as (
      select ${start}::bigint, false, 0, 0
      union all
      select step.oldest - step.agreed::int, step.hit, hits + step.hit::int, steps + 1
      from walk, lateral (
        select oldest, agreed, case when agreed
          then coalesce((select true from ${posts} where seq = oldest and ${filter} limit 1), false)
          else false end as hit
        from (
          select min(seq) as oldest, min(seq) = max(seq) as agreed
          from (
            select max((select seq from post_terms where key = wanted.key and seq <= walk.bound
              order by seq desc limit 1)) as seq
            from ${wantedKeys(feeds, terms)} group by term
          ) newest having count(seq) = ${terms.length}
        ) heads offset 0
      ) step
      where hits < ${paging.limit} and steps < ${maxSteps}
    )
    select bound::float8, hit, steps = ${maxSteps} as last
    from walk where hit or steps = ${maxSteps}`);

  // A match moves the bound to just below itself.
  const seqs = walked.filter(({ hit }) => hit).map(({ bound }) => bound + 1);
  const page = await toPage(
    ctx,
    paging.page(await cardsAt(ctx, viewer, seqs), ({ seq }) => [seq]),
  );
  const stoppedAt = walked.find(({ last }) => last);
  if (page.nextCursor || !stoppedAt) return page;
  return { ...page, nextCursor: cursorOf([stoppedAt.bound + 1]) };
}

/** Questions that share the most of a title's terms, where a rare term counts for more. */
export async function similarQuestions(
  ctx: Context,
  viewer: Viewer,
  { diseaseId, q }: { diseaseId: string; q: string },
): Promise<Page<Post>> {
  const terms = queryTerms(q)
    .slice(0, SIMILAR.terms)
    .map((wanted) => wanted.terms);
  const family = await familyOf(ctx, [diseaseId]);
  const feeds = family.map((id): Feed => ({ diseaseId: id, kind: 'question' }));
  const { rows } = await ctx.db.execute<{ seq: number }>(sql`
    select seq::float8 from (
      select seq, count(*) over (partition by term) as uses
      from ${wantedKeys(feeds, terms)}, lateral (select seq from post_terms
        where key = wanted.key order by seq desc limit ${SIMILAR.newestPerTerm}) recent
      group by term, seq
    ) matches
    group by matches.seq having count(*) >= ${terms.length > 2 ? 2 : 1}
    order by sum(1 / ln(4.0 + uses)) desc, matches.seq desc limit ${SIMILAR.candidates}`);
  const ranked = rows.map(({ seq }) => seq);
  const cards = await cardsAt(ctx, viewer, ranked);
  cards.sort((a, b) => ranked.indexOf(a.seq) - ranked.indexOf(b.seq));
  return toPage(ctx, { items: cards.slice(0, SIMILAR.shown), nextCursor: null });
}
