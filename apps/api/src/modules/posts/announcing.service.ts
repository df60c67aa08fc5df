// Brings a question to those who might answer it. Asking only queues this work.
import { QUESTION_WAIT_DAYS } from '@rare/core/contract/posts';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, count, desc, eq, lt } from 'drizzle-orm';
import { NIL } from 'uuid';
import { isoNow, type Context } from '../../context';
import { enqueue, type Task } from '../../services/tasks';
import { membersWhoChose, membersWithDiseases } from '../accounts/accounts.service';
import { whoChoseAmong } from '../accounts/accounts.service';
import { familyOf } from '../diseases/family.service';
import { lockCurrentDisease } from '../diseases/merging.service';
import { blockedWith } from '../moderation/blocks.service';
import { defineBroadcast } from '../notifications/broadcast.service';
import { notify } from '../notifications/notify.service';
import type { PostRow } from './access.service';
import { relatedTo } from './boards.service';
import { headlineOf } from './cards.service';
import { posts } from './posts.tables';

/** A disease is busy while this many questions were asked in the last 24 hours. */
const BUSY = 3;
const DIGEST_CHUNK = 500;

const isVisible = eq(posts.status, 'visible');
const aboutPost = (id: string) => ({ targetId: id, link: `/posts/${id}` });

/** Midnight UTC, which is 09:00 in Korea. */
const nextDigestAt = (ctx: Context): string =>
  new Date((Math.floor(ctx.now().getTime() / DAY_MS) + 1) * DAY_MS).toISOString();

async function visibleQuestion(ctx: Context, id: string): Promise<PostRow | undefined> {
  const matching = and(eq(posts.id, id), isVisible);
  return (await ctx.db.select().from(posts).where(matching).for('share'))[0];
}

/** An asker, and those who cannot see what they ask. */
async function sparedOf(ctx: Context, authorId: string | null): Promise<string[]> {
  return authorId === null ? [] : [authorId, ...(await blockedWith(ctx, authorId))];
}

const toMembers = defineBroadcast('announce-question', async (ctx, next) => {
  const post = await visibleQuestion(ctx, next.targetId);
  if (!post) return undefined;
  return {
    title: headlineOf(post),
    userIds: await membersWithDiseases(ctx, [post.diseaseId], next.afterId, next.limit),
    except: await sparedOf(ctx, post.authorId),
  };
});

const toRelated = defineBroadcast('offer-question', async (ctx, next) => {
  const post = await visibleQuestion(ctx, next.targetId);
  if (!post || post.answerCount > 0) return undefined;
  const related = await familyOf(ctx, await relatedTo(ctx, post.diseaseId));
  const userIds = await membersWhoChose(ctx, related, next.afterId, next.limit);
  const toldBefore = await whoChoseAmong(ctx, userIds, await familyOf(ctx, [post.diseaseId]));
  const except = [...toldBefore, ...(await sparedOf(ctx, post.authorId))];
  return { title: headlineOf(post), userIds, except };
});

const offerLater: Task<{ postId: string }> = {
  name: 'offer-question-later',
  run: (ctx, { postId }) =>
    toRelated.notify(ctx, { event: 'questionOffered', ...aboutPost(postId) }),
};

/** Each member is told how many of the day's questions they can open, their own left out. */
const sendDigest: Task<{ diseaseId: string; digestAt: string; afterId: string }> = {
  name: 'send-question-digest',
  async run(ctx, progress) {
    const disease = await lockCurrentDisease(ctx, progress.diseaseId);
    if (!disease) return undefined;
    const askers = await ctx.db
      .select({ authorId: posts.authorId, asked: count() })
      .from(posts)
      .where(and(eq(posts.diseaseId, disease.id), eq(posts.digestAt, progress.digestAt), isVisible))
      .groupBy(posts.authorId);
    const all = askers.reduce((sum, { asked }) => sum + asked, 0);
    const unseen = new Map<string, number>();
    for (const { authorId, asked } of askers) {
      for (const id of new Set(await sparedOf(ctx, authorId)))
        unseen.set(id, (unseen.get(id) ?? 0) + asked);
    }
    const userIds = await membersWithDiseases(ctx, [disease.id], progress.afterId, DIGEST_CHUNK);
    const countFor = (id: string): number => all - (unseen.get(id) ?? 0);
    for (const seen of new Set(userIds.map(countFor).filter((some) => some > 0))) {
      const readers = userIds.filter((id) => countFor(id) === seen);
      await notify(ctx, readers, {
        event: 'questionDigest',
        targetId: disease.id,
        link: `/community?diseaseId=${disease.id}&kind=question`,
        title: disease.nameKo || disease.nameEn,
        titleEn: disease.nameEn,
        details: { count: seen },
      });
    }
    return userIds.length < DIGEST_CHUNK ? undefined : { ...progress, afterId: userIds.at(-1) };
  },
};

export const announcingTasks = [toMembers, toRelated, offerLater, sendDigest];

export async function announceQuestion(ctx: Context, post: PostRow): Promise<void> {
  const { id, diseaseId } = post;
  const runAt = isoNow(ctx, QUESTION_WAIT_DAYS * DAY_MS);
  await enqueue(ctx, offerLater, { postId: id }, { runAt });
  const inFeed = and(eq(posts.diseaseId, diseaseId), eq(posts.kind, 'question'), isVisible);
  const earlier = await ctx.db
    .select({ createdAt: posts.createdAt })
    .from(posts)
    .where(and(inFeed, lt(posts.seq, post.seq)))
    .orderBy(desc(posts.seq))
    .limit(BUSY);
  const sinceYesterday = earlier.filter(({ createdAt }) => createdAt > isoNow(ctx, -DAY_MS));
  if (sinceYesterday.length < BUSY)
    return toMembers.notify(ctx, { event: 'questionAsked', ...aboutPost(id) });

  const digestAt = nextDigestAt(ctx);
  await ctx.db.update(posts).set({ digestAt }).where(eq(posts.id, id));
  const once = { key: `${diseaseId} ${digestAt}`, runAt: digestAt };
  await enqueue(ctx, sendDigest, { diseaseId, digestAt, afterId: NIL }, once);
}
