// Questions that wait for an answer, and replies that wait to be read.
import type { Page, PageQuery } from '@rare/core/contract/page';
import { QUESTION_WAIT_DAYS, type Highlights, type Post } from '@rare/core/contract/posts';
import { DAY_MS } from '@rare/core/rules/local-time';
import { excerpt } from '@rare/core/rules/text/text';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { nicknameOf } from '../accounts/accounts.service';
import { familyOf } from '../diseases/family.service';
import { shownTo } from './access.service';
import { cardColumns, headlineOf, toPage, withDiseases } from './cards.service';
import { pageOfFeeds } from './feed.service';
import { commentsUnder } from './hosts.service';
import { comments, posts, unanswered } from './posts.tables';

const ON_HOME = { questions: 2, replies: 2, amongPosts: 20, replyDays: 14, replyLength: 80 };

/** The newest reply to each of the member's latest posts. */
async function latestReplies(ctx: Context, viewer: Viewer): Promise<Highlights['replies']> {
  const own = ctx.db
    .select({ id: posts.id, title: posts.title, body: posts.body })
    .from(posts)
    .where(and(eq(posts.authorId, viewer.id), eq(posts.status, 'visible')))
    .orderBy(desc(posts.seq))
    .limit(ON_HOME.amongPosts)
    .as('own');
  const rows = await ctx.db
    .selectDistinctOn([comments.postId], {
      post: { id: own.id, title: own.title, body: own.body },
      commentId: comments.id,
      nickname: nicknameOf(comments.authorId),
      body: comments.body,
      createdAt: comments.createdAt,
      seq: comments.seq,
    })
    .from(own)
    .innerJoin(comments, commentsUnder('post', own.id))
    .where(
      and(
        shownTo(viewer.id, comments),
        eq(comments.byAuthor, false),
        gt(comments.createdAt, isoNow(ctx, -ON_HOME.replyDays * DAY_MS)),
      ),
    )
    .orderBy(comments.postId, desc(comments.seq));
  return rows
    .sort((a, b) => b.seq - a.seq)
    .slice(0, ON_HOME.replies)
    .map(({ post, body, ...reply }) => ({
      ...reply,
      postId: post.id,
      headline: headlineOf(post),
      body: excerpt(body, ON_HOME.replyLength),
    }));
}

export async function highlightsFor(ctx: Context, viewer: Viewer): Promise<Highlights> {
  const family = await familyOf(ctx, viewer.diseaseIds);
  const feeds = family.map((diseaseId) => ({ diseaseId, kind: 'question' as const }));
  const { items } = await pageOfFeeds(ctx, viewer, feeds, { sort: 'unanswered', limit: 20 });
  const others = items.filter(({ authorId }) => authorId !== viewer.id);
  return {
    unanswered: others.slice(0, ON_HOME.questions),
    replies: await latestReplies(ctx, viewer),
  };
}

/** Under every disease. The newest come first, so that old ones that stay do not bury them. */
export async function stillUnanswered(
  ctx: Context,
  editor: Viewer,
  query: PageQuery,
): Promise<Page<Post>> {
  const paging = keyset([posts.createdAt, posts.id], query);
  const rows = await paging.rows(
    ctx.db.select(cardColumns(editor.id)).from(posts),
    unanswered,
    shownTo(editor.id, posts),
    lt(posts.createdAt, isoNow(ctx, -QUESTION_WAIT_DAYS * DAY_MS)),
  );
  const page = paging.page(rows, ({ createdAt, id }) => [createdAt, id]);
  return withDiseases(ctx, await toPage(ctx, page));
}
