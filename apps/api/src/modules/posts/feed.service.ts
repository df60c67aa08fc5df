import type { Page } from '@rare/core/contract/page';
import {
  postKind,
  SHARED_TOPICS,
  type FeedQuery,
  type Post,
  type PostKind,
} from '@rare/core/contract/posts';
import type { FeedSort } from '@rare/core/contract/posts';
import { sql } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { jsonRows, preparedVariants, unplanned } from '../../db/prepared';
import { familyOf } from '../diseases/family.service';
import { notBlocked } from '../moderation/blocks.service';
import { cardColumns, toPage, withDiseases, type CardRow } from './cards.service';
import { posts } from './posts.tables';
import { searchPosts } from './search.service';
import type { Feed } from './terms.service';

const TOP = { cheers: 2 ** 31 - 1, seq: Number.MAX_SAFE_INTEGER };
/** Rows read for a page. Written into the statement, so that one plan serves every call. */
const READ_SIZES = { usual: 21, largest: 101 };

type Scope = 'disease' | 'topic' | 'shared';

const keyColumns = (sort: FeedSort) =>
  sort === 'cheered' ? [posts.cheerCount, posts.seq] : [posts.seq];

/**
 * Reads one page from the index for each disease (on the shared board, each topic) and kind, and
 * merges them, so the work depends on neither the number of posts nor the depth of the page.
 */
const feedRows = preparedVariants('feed', (sort: FeedSort, scope: Scope, size: number) => {
  const given = sql.placeholder;
  const order = sql.raw(sort === 'cheered' ? 'cheer_count desc, seq desc' : 'seq desc');
  const limit = sql.raw(String(size));
  const conditions = [
    sql`status = 'visible'`,
    scope === 'shared' ? sql`shared_board and topic = feed.part` : sql`disease_id = feed.part`,
    sort === 'unanswered' ? sql`kind = 'question' and answer_count = 0` : sql`kind = feed.kind`,
    scope === 'topic' && sql`topic = ${given('topic')}`,
    sort === 'cheered'
      ? sql`(cheer_count, seq) < (${unplanned('cheers', 'int')}, ${unplanned('seq', 'bigint')})`
      : sql`seq < ${unplanned('seq', 'bigint')}`,
    notBlocked(given('viewerId'), sql`author_id`),
  ].filter((condition) => condition !== false);
  // The planner expects an average disease, and would sort its few posts: slow for a large one. A
  // limit that it cannot see makes it read in index order; the plain one outside keeps JIT off.
  const inIndexOrder = sql`
    select id, cheer_count, seq from posts where ${sql.join(conditions, sql` and `)}
    order by ${order} limit (select ${limit})`;
  const page = sql`
    select head.id
    from unnest(${unplanned('parts', scope === 'shared' ? 'text[]' : 'uuid[]')}, ${unplanned('kinds', 'text[]')})
        feed(part, kind),
      lateral (select * from (${inIndexOrder}) ordered order by ${order} limit ${limit}) head
    order by ${order} limit ${limit}`;
  return jsonRows<CardRow>(
    cardColumns(given('viewerId')),
    sql`from posts where id = any(array(${page})) order by ${order}`,
  );
});

function kindsOf({ kind, sort }: FeedQuery): PostKind[] {
  const kinds = kind ? [kind] : postKind.options;
  return sort === 'unanswered' ? kinds.filter((one) => one === 'question') : kinds;
}

export async function readFeed(
  ctx: Context,
  viewer: Viewer,
  query: FeedQuery,
): Promise<Page<Post>> {
  const boards = query.shared
    ? [null]
    : await familyOf(ctx, query.diseaseId ? [query.diseaseId] : viewer.diseaseIds);
  const feeds = boards.flatMap((diseaseId) => kindsOf(query).map((kind) => ({ diseaseId, kind })));
  const page = await (query.q ? searchPosts : pageOfFeeds)(ctx, viewer, feeds, query);
  return query.shared ? withDiseases(ctx, page) : page;
}

export async function pageOfFeeds(
  ctx: Context,
  viewer: Viewer,
  feeds: Feed[],
  query: Omit<FeedQuery, 'q'>,
): Promise<Page<Post>> {
  const paging = keyset(keyColumns(query.sort), query);
  const size = query.limit < READ_SIZES.usual ? READ_SIZES.usual : READ_SIZES.largest;
  const topics = query.topic ? [query.topic] : SHARED_TOPICS;
  const lists = feeds.flatMap(({ diseaseId, kind }) =>
    (diseaseId ? [diseaseId] : topics).map((part) => ({ part, kind })),
  );
  const ofDisease = query.topic ? 'topic' : 'disease';
  const rows = await feedRows(ctx, [query.sort, query.shared ? 'shared' : ofDisease, size], {
    viewerId: viewer.id,
    parts: lists.map(({ part }) => part),
    kinds: lists.map(({ kind }) => kind),
    topic: query.topic,
    cheers: paging.after?.[0] ?? TOP.cheers,
    seq: paging.after?.at(-1) ?? TOP.seq,
  });
  return toPage(
    ctx,
    paging.page(rows, ({ cheerCount, seq }) =>
      query.sort === 'cheered' ? [cheerCount, seq] : [seq],
    ),
  );
}
