// The search index of posts and their answers.
import { hash } from 'node:crypto';
import { indexTerms } from '@rare/core/rules/search/terms';
import { eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import { found } from '../../db/results';
import { defineRebuild } from '../../services/search-rebuild';
import type { CommentRow, PostRow } from './access.service';
import { commentsUnder } from './hosts.service';
import { comments, posts, postTerms } from './posts.tables';

const CHUNK = 50;
const LONGEST_START = 12;

/**
 * A text's position in the index has its post's `seq` in the upper bits, and in the lower 32 the
 * answer's `seq`, or this for the post itself. So a post and its answers lie together.
 */
export const OWN_TEXT = 2 ** 32 - 1;
export const textPositionOf = (postSeq: number, textSeq: number): bigint =>
  (BigInt(postSeq) << 32n) + BigInt(textSeq);

/** One disease's questions or peer posts, or with no disease the shared board's. */
export interface Feed {
  diseaseId: string | null;
  kind: PostRow['kind'];
}

/** 64 bits, as text, since a number cannot hold them. */
export function termKey({ diseaseId, kind }: Feed, term: string): string {
  return hash('sha256', `${diseaseId} ${kind} ${term}`, 'buffer').readBigInt64BE().toString();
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

/** The entries of these answers to a post, or without them of its own text. */
function entriesOf(post: PostRow, answers?: CommentRow[]): SQL | undefined {
  const feeds: Feed[] = post.sharedBoard ? [post, { diseaseId: null, kind: post.kind }] : [post];
  const texts = answers ?? [{ seq: OWN_TEXT, body: `${post.title ?? ''} ${post.body}` }];
  const keys: string[] = [];
  const positions: string[] = [];
  for (const { seq, body } of texts) {
    const position = textPositionOf(post.seq, seq).toString();
    for (const term of listedTerms(body)) {
      keys.push(...feeds.map((feed) => termKey(feed, term)));
      positions.push(...feeds.map(() => position));
    }
  }
  if (keys.length === 0) return undefined;
  return sql`select * from unnest(${sql.param(keys)}::bigint[], ${sql.param(positions)}::bigint[])`;
}

export async function addTerms(ctx: Context, post: PostRow, answers?: CommentRow[]): Promise<void> {
  const entries = post.status !== 'deleted' && entriesOf(post, answers);
  if (entries)
    await ctx.db.execute(sql`insert into ${postTerms} ${entries} on conflict do nothing`);
}

/** Takes the texts as they were indexed. */
export async function removeTerms(
  ctx: Context,
  post: PostRow,
  answers?: CommentRow[],
): Promise<void> {
  const entries = entriesOf(post, answers);
  if (entries) await ctx.db.execute(sql`delete from ${postTerms} where (key, seq) in (${entries})`);
}

const answersTo = (ctx: Context, { id }: PostRow): Promise<CommentRow[]> =>
  ctx.db.select().from(comments).where(commentsUnder('post', id));

/** Follows a change to a locked post. Its answers go along when it changes boards or is deleted. */
export async function reindex(ctx: Context, before: PostRow, after: PostRow): Promise<void> {
  await removeTerms(ctx, before);
  await addTerms(ctx, after);
  const stays = before.diseaseId === after.diseaseId && before.sharedBoard === after.sharedBoard;
  if (stays && after.status !== 'deleted') return;
  const answers = await answersTo(ctx, after);
  await removeTerms(ctx, before, answers);
  await addTerms(ctx, after, answers);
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
    for (const post of moved) await reindex(ctx, { ...post, diseaseId: from }, post);
  }
}

/** Newest first, so that what most people look for is found soonest. */
export const postIndex = defineRebuild<number>('posts-and-answers', async (ctx, position) => {
  // Entries made by other rules could not be removed with their posts.
  if (position === undefined) await ctx.db.execute(sql`truncate ${postTerms}`);
  const newest =
    position ?? found(await ctx.db.select({ seq: max(posts.seq) }).from(posts)).seq ?? 0;
  const seqs = Array.from({ length: CHUNK }, (_, back) => newest - back);
  const chunk = await ctx.db.select().from(posts).where(inArray(posts.seq, seqs)).for('share');
  for (const post of chunk) {
    await addTerms(ctx, post);
    await addTerms(ctx, post, await answersTo(ctx, post));
  }
  return newest > CHUNK ? newest - CHUNK : undefined;
});
