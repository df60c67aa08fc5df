import type { Page } from '@rare/core/contract/page';
import type { FeedQuery, Post } from '@rare/core/contract/posts';
import { passageFinder } from '@rare/core/rules/search/passages';
import { queryTerms, type Wanted } from '@rare/core/rules/search/terms';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { cursorOf, keyset } from '../../db/keyset';
import { wantedBy } from '../../services/search';
import { familyOf } from '../diseases/family.service';
import { shownTo } from './access.service';
import { cardColumns, toPage, toPosts } from './cards.service';
import { comments, posts } from './posts.tables';
import { OWN_TEXT, textPositionOf, startTerm, termKey, type Feed } from './terms.service';

/** Index probes that one request may spend. Past them it answers with what it has, and a cursor. */
const PROBE_BUDGET = 8000;
const LAST_POST = 2 ** 31 - 1;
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

function cardsAt(ctx: Context, viewer: Viewer, seqs: number[]) {
  return ctx.db
    .select(cardColumns(viewer.id))
    .from(posts)
    .where(and(sql`${posts.seq} = any(${sql.param(seqs)}::bigint[])`, shownTo(viewer.id, posts)))
    .orderBy(desc(posts.seq));
}

type Stop = Record<'postSeq' | 'textSeq', number>;

/** The posts that were hit, each with the passage of its own text or of the answer that matched. */
async function withPassages(ctx: Context, viewer: Viewer, hits: Stop[], wanted: Wanted[]) {
  const answerSeqs = hits.map(({ textSeq }) => textSeq).filter((seq) => seq !== OWN_TEXT);
  const answers =
    answerSeqs.length === 0
      ? []
      : await ctx.db
          .select({ id: comments.id, postId: comments.postId, body: comments.body })
          .from(comments)
          .where(sql`${comments.seq} = any(${sql.param(answerSeqs)}::bigint[])`);
  const seqs = hits.map(({ postSeq }) => postSeq);
  const passageOf = passageFinder(wanted);
  return (await toPosts(ctx, await cardsAt(ctx, viewer, seqs))).map((post): Post => {
    const answer = answers.find(({ postId }) => postId === post.id);
    const title = post.title === null || answer ? null : passageOf(post.title);
    const passage = passageOf((answer ?? post).body);
    return Object.assign(post, { match: { commentId: answer?.id ?? null, title, passage } });
  });
}

/**
 * Walks the terms' lists together from the newest post back. Each step asks every term for its
 * last text up to a bound. If all name the same one it matches, and the rest of that post's texts
 * are passed over; if not, the oldest of them is the next bound. So a rare term sets the pace, and
 * a common one ends the walk after one page.
 */
export async function searchPosts(
  ctx: Context,
  viewer: Viewer,
  feeds: Feed[],
  query: FeedQuery,
): Promise<Page<Post>> {
  const paging = keyset([posts.seq, comments.seq], query);
  const wanted = await wantedBy(query.q ?? '', (word) => isInUse(ctx, feeds, word.terms));
  const terms = wanted.map((word) =>
    word.start ? [...word.terms, startTerm(word.start)] : word.terms,
  );
  if (terms.length === 0 || feeds.length === 0) return { items: [], nextCursor: null };
  const maxSteps = Math.ceil(PROBE_BUDGET / (terms.flat().length * feeds.length));
  const [postSeq = LAST_POST, textSeq = OWN_TEXT] = (paging.after ?? []).map(Number);
  const start = BigInt.asIntN(64, textPositionOf(postSeq, textSeq)).toString();
  const ownText = sql.raw(String(OWN_TEXT));
  const filter = and(
    sql`${posts.seq} = oldest >> 32`,
    shownTo(viewer.id, posts),
    query.topic && eq(posts.topic, query.topic),
    query.sort === 'unanswered' ? eq(posts.answerCount, 0) : undefined,
  );
  const { rows: walked } = await ctx.db.execute<Stop & { kind: 'hit' | 'end' }>(sql`
    with recursive walk(bound, found, hits, steps) as (
      select ${start}::bigint, null::bigint, 0, 0
      union all
      select case when hit or agreed and not post_shown then (oldest >> 32 << 32) - 1
          else oldest - agreed::int end,
        case when hit then oldest end, hits + hit::int, steps + 1
      from walk, lateral (
        select *, case when not post_shown then false when oldest & ${ownText} = ${ownText} then true
          else coalesce((select true from ${comments} where ${comments.seq} = oldest & ${ownText}
            and ${shownTo(viewer.id, comments)} limit 1), false) end as hit
        from (
          select oldest, agreed, case when agreed
            then coalesce((select true from ${posts} where ${filter} limit 1), false)
            else false end as post_shown
          from (
            select min(seq) as oldest, min(seq) = max(seq) as agreed
            from (
              select max((select seq from post_terms where key = wanted.key and seq <= walk.bound
                order by seq desc limit 1)) as seq
              from ${wantedKeys(feeds, terms)} group by term
            ) newest having count(seq) = ${terms.length}
          ) heads offset 0
        ) judged offset 0
      ) step
      where hits < ${paging.limit} and steps < ${maxSteps}
    )
    select kind, (at >> 32)::float8 as "postSeq", (at & ${ownText})::float8 as "textSeq"
    from walk, lateral (values ('hit', found), ('end', case when steps = ${maxSteps} then bound end))
      stops(kind, at)
    where at is not null order by steps`);

  const hits = walked.filter(({ kind }) => kind === 'hit');
  const page = paging.page(hits, (hit) => [hit.postSeq - 1, OWN_TEXT]);
  const end = walked.find(({ kind }) => kind === 'end');
  return {
    items: await withPassages(ctx, viewer, page.items, wanted),
    nextCursor: page.nextCursor ?? (end ? cursorOf([end.postSeq, end.textSeq]) : null),
  };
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
    select (seq >> 32)::float8 as seq from (
      select seq, count(*) over (partition by term) as uses
      from ${wantedKeys(feeds, terms)}, lateral (select seq from post_terms
        where key = wanted.key order by seq desc limit ${SIMILAR.newestPerTerm}) recent
      where seq & ${OWN_TEXT}::bigint = ${OWN_TEXT}::bigint
      group by term, seq
    ) matches
    group by matches.seq having count(*) >= ${terms.length > 2 ? 2 : 1}
    order by sum(1 / ln(4.0 + uses)) desc, matches.seq desc limit ${SIMILAR.candidates}`);
  const ranked = rows.map(({ seq }) => seq);
  const cards = await cardsAt(ctx, viewer, ranked);
  cards.sort((a, b) => ranked.indexOf(a.seq) - ranked.indexOf(b.seq));
  return toPage(ctx, { items: cards.slice(0, SIMILAR.shown), nextCursor: null });
}
