import { createHash } from 'node:crypto';
import { indexTerms } from '@rare/core/rules/search/terms';
import { eq, inArray, max, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import { found } from '../../db/results';
import { defineRebuild } from '../../services/search-rebuild';
import type { PostRow } from './access.service';
import { posts, postTerms } from './posts.tables';

const CHUNK = 50;
const LONGEST_START = 12;

/** One disease's questions, or its peer posts: the unit that feeds and the index are read by. */
export type Feed = Pick<PostRow, 'diseaseId' | 'kind'>;
type Indexed = Feed & Pick<PostRow, 'seq' | 'title' | 'body'>;

/** 64 bits, as text, since a number cannot hold them. */
export function termKey({ diseaseId, kind }: Feed, term: string): string {
  const digest = createHash('sha256').update(`${diseaseId} ${kind} ${term}`).digest();
  return digest.readBigInt64BE().toString();
}

export const startTerm = (letters: string): string => `${letters.slice(0, LONGEST_START)}*`;

/** Keys are hashes, which cannot be read by prefix. So each start of a word has a list of its own. */
export function listedTerms(text: string): string[] {
  const { terms, words } = indexTerms(text);
  const listed = new Set(terms);
  for (const word of words) {
    for (let length = 2; length <= word.length; length++)
      listed.add(startTerm(word.slice(0, length)));
  }
  return [...listed];
}

function entriesOf(indexed: Indexed[]) {
  const entries = indexed.flatMap((post) =>
    listedTerms(`${post.title ?? ''} ${post.body}`).map((term) => ({
      key: termKey(post, term),
      seq: post.seq,
    })),
  );
  const column = (name: 'key' | 'seq') => sql.param(entries.map((entry) => entry[name]));
  return sql`select * from unnest(${column('key')}::bigint[], ${column('seq')}::bigint[])`;
}

export async function addTerms(ctx: Context, ...indexed: Indexed[]): Promise<void> {
  await ctx.db.execute(sql`insert into ${postTerms} ${entriesOf(indexed)} on conflict do nothing`);
}

/** Takes the posts as they were indexed. */
export async function removeTerms(ctx: Context, indexed: Indexed[]): Promise<void> {
  await ctx.db.execute(sql`delete from ${postTerms} where (key, seq) in (${entriesOf(indexed)})`);
}

/** Files posts under another disease, whose board keeps its own pins. */
export async function movePosts(ctx: Context, { from, into }: Replacement): Promise<void> {
  const { id, diseaseId } = posts;
  const chunk = ctx.db.select({ id }).from(posts).where(eq(diseaseId, from)).limit(CHUNK);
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
    await addTerms(ctx, ...moved);
  }
}

/** Newest first, so that what most people look for is found soonest. */
export const postIndex = defineRebuild<number>('posts', async (ctx, position) => {
  // Entries made by other rules could not be removed with their posts.
  if (position === undefined) await ctx.db.execute(sql`truncate ${postTerms}`);
  const newest =
    position ?? found(await ctx.db.select({ seq: max(posts.seq) }).from(posts)).seq ?? 0;
  const seqs = Array.from({ length: CHUNK }, (_, back) => newest - back);
  const chunk = await ctx.db.select().from(posts).where(inArray(posts.seq, seqs)).for('share');
  await addTerms(ctx, ...chunk);
  return newest > CHUNK ? newest - CHUNK : undefined;
});
