import { createHash } from 'node:crypto';
import { indexTerms, startTerms } from '@rare/core/rules/search/post-terms';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import type { PostRow } from './access.service';
import { posts, postTerms } from './posts.tables';

const MOVE_CHUNK = 100;

/** One disease's questions, or its peer posts: the unit that feeds and the index are read by. */
export type Feed = Pick<PostRow, 'diseaseId' | 'kind'>;
type Indexed = Feed & Pick<PostRow, 'seq' | 'title' | 'body'>;

/** 64 bits, as text, since a number cannot hold them. */
export function termKey({ diseaseId, kind }: Feed, term: string): string {
  const digest = createHash('sha256').update(`${diseaseId} ${kind} ${term}`).digest();
  return digest.readBigInt64BE().toString();
}

function entriesOf(indexed: Indexed[]) {
  const entries = indexed.flatMap((post) => {
    const text = `${post.title ?? ''} ${post.body}`;
    const terms = [...indexTerms(text), ...startTerms(text)];
    return terms.map((term) => ({ key: termKey(post, term), seq: post.seq }));
  });
  const column = (name: 'key' | 'seq') => sql.param(entries.map((entry) => entry[name]));
  return sql`select * from unnest(${column('key')}::bigint[], ${column('seq')}::bigint[])`;
}

export async function addTerms(ctx: Context, post: Indexed): Promise<void> {
  await ctx.db.execute(sql`insert into ${postTerms} ${entriesOf([post])} on conflict do nothing`);
}

/** Takes the posts as they were indexed. A release that changes the terms must rebuild the index. */
export async function removeTerms(ctx: Context, indexed: Indexed[]): Promise<void> {
  await ctx.db.execute(sql`delete from ${postTerms} where (key, seq) in (${entriesOf(indexed)})`);
}

/** Files posts under another disease, whose board keeps its own pins. */
export async function movePosts(ctx: Context, { from, into }: Replacement): Promise<void> {
  const { id, diseaseId } = posts;
  const chunk = ctx.db.select({ id }).from(posts).where(eq(diseaseId, from)).limit(MOVE_CHUNK);
  for (;;) {
    const moved = await ctx.db
      .update(posts)
      .set({ diseaseId: into, pinnedAt: null })
      .where(inArray(id, chunk))
      .returning();
    if (moved.length === 0) return;
    await removeTerms(
      ctx,
      moved.map((post) => ({ ...post, diseaseId: from })),
    );
    await ctx.db.execute(sql`insert into ${postTerms} ${entriesOf(moved)} on conflict do nothing`);
  }
}
