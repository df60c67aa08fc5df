import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import {
  postErrors,
  SHARED_TOPICS,
  type PostDetail,
  type PostEdit,
} from '@rare/core/contract/posts';
import type { PostInput, PostKind } from '@rare/core/contract/posts';
import { eq, inArray } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { requireRetry } from '../../db/versions';
import { recheckListeners } from '../../services/rooms';
import { requireDiseases } from '../diseases/diseases.service';
import { requireNotSuspended } from '../moderation/suspensions.service';
import { retitleNotifications, withdrawFromAll } from '../notifications/revising.service';
import { requireOwnShare } from '../shares/shares.service';
import { attach, releaseAttachments } from '../uploads/holders.service';
import {
  emitPostChanged,
  lockPost,
  postPhotos,
  requireVisible,
  type PostRow,
} from './access.service';
import { announceQuestion } from './announcing.service';
import { mayPostUnder } from './boards.service';
import { postVersions, headlineOf, readPost } from './cards.service';
import { posts } from './posts.tables';
import { addTerms, reindex } from './terms.service';

/** A question has a title and a topic; a peer post has no title. */
function textOf(kind: PostKind, input: PostEdit) {
  const { title, body, topic = null, badge = null, shareId = null } = input;
  const { sharedBoard } = input;
  if (sharedBoard && !SHARED_TOPICS.some((shared) => shared === topic))
    throw errors.invalid_input({ sharedBoard: 'not_a_shared_topic' });
  if (kind === 'peer') return { title: null, topic, body, badge, shareId, sharedBoard };
  if (title === null) throw errors.invalid_input({ title: 'required' });
  return { title, topic: topic ?? 'other', body, badge, shareId, sharedBoard };
}

/** The post keeps its own list of them, so that a feed reads one table. */
async function imagesOf(ctx: Context, viewer: Viewer, to: string, input: PostEdit) {
  const files = input.imageIds.map((id, at) => ({
    id,
    description: input.imageDescriptions[at] ?? null,
  }));
  const attached = await attach(ctx, postPhotos, { to, by: viewer.id, files, field: 'imageIds' });
  return attached.map(({ id, width, height, description }) => ({ id, width, height, description }));
}

/** A post with its photos in the form in which they are sent. */
const withPhotos = (post: PostRow) => ({
  ...post,
  photos: post.images.map(({ id, description }) => [id, description]),
});

const sentContent = (kind: PostKind, input: PostEdit) => ({
  ...textOf(kind, input),
  photos: [...new Set(input.imageIds)].map((id) => [
    id,
    input.imageDescriptions[input.imageIds.indexOf(id)] ?? null,
  ]),
});

async function rewrite(ctx: Context, viewer: Viewer, id: string, input: PostEdit): Promise<void> {
  const post = await lockPost(ctx, id, eq(posts.authorId, viewer.id));
  requireVisible(post);
  if (!postVersions.isChange(withPhotos(post), sentContent(post.kind, input), input.version))
    return;
  if (input.shareId && input.shareId !== post.shareId)
    await requireOwnShare(ctx, viewer.id, input.shareId);
  const content = { ...textOf(post.kind, input), images: await imagesOf(ctx, viewer, id, input) };
  const edited = { ...post, ...content };
  await ctx.db
    .update(posts)
    .set({ ...content, editedAt: isoNow(ctx) })
    .where(eq(posts.id, id));
  await reindex(ctx, post, edited);
  // Notifications quote the headline, and what the author took out of it should not live on there.
  if (headlineOf(edited) !== headlineOf(post))
    await retitleNotifications(ctx, 'post', [{ id, title: headlineOf(edited) }]);
  emitPostChanged(ctx, [id]);
}

export async function createPost(
  ctx: Context,
  viewer: Viewer,
  input: PostInput,
): Promise<PostDetail> {
  const { id = randomUUID(), diseaseId, kind, newsId } = input;
  await requireNotSuspended(ctx, viewer.id);
  if (!(await mayPostUnder(ctx, viewer, diseaseId))) {
    await requireDiseases(ctx, [diseaseId], 'diseaseId');
    throw postErrors.not_your_disease({ diseaseId: 'not_your_disease' });
  }
  await ctx.transaction(async () => {
    const row = { id, authorId: viewer.id, diseaseId, kind, newsId, createdAt: isoNow(ctx) };
    const [post] = await ctx.db
      .insert(posts)
      .values({ ...row, ...textOf(kind, input) })
      .onConflictDoNothing()
      .returning();
    if (!post) {
      const stored = await lockPost(ctx, id, eq(posts.authorId, viewer.id));
      return requireRetry(withPhotos(stored), {
        ...sentContent(kind, input),
        diseaseId,
        kind,
        newsId,
      });
    }
    if (input.shareId) await requireOwnShare(ctx, viewer.id, input.shareId);
    await addTerms(ctx, post);
    if (kind === 'question') await announceQuestion(ctx, post);
    if (input.imageIds.length === 0) return;
    const images = await imagesOf(ctx, viewer, id, input);
    await ctx.db.update(posts).set({ images }).where(eq(posts.id, id));
  });
  return readPost(ctx, viewer, id);
}

export async function editPost(
  ctx: Context,
  viewer: Viewer,
  id: string,
  input: PostEdit,
): Promise<PostDetail> {
  await requireNotSuspended(ctx, viewer.id);
  await ctx.transaction(() => rewrite(ctx, viewer, id, input));
  return readPost(ctx, viewer, id);
}

export async function takeOffSharedBoard(ctx: Context, id: string): Promise<void> {
  const post = await lockPost(ctx, id);
  await ctx.db.update(posts).set({ sharedBoard: false }).where(eq(posts.id, id));
  await reindex(ctx, post, { ...post, sharedBoard: false });
}

/** Erases all that these locked posts said and showed, wherever it was copied. */
export async function erasePosts(ctx: Context, locked: PostRow[]): Promise<void> {
  const ids = locked.map(({ id }) => id);
  const nothing = { title: null, body: '', badge: null, images: [], shareId: null, newsId: null };
  await ctx.db
    .update(posts)
    .set({ ...nothing, status: 'deleted', pinnedAt: null })
    .where(inArray(posts.id, ids));
  for (const post of locked) await reindex(ctx, post, { ...post, status: 'deleted' });
  await releaseAttachments(ctx, postPhotos, ids);
  await withdrawFromAll(ctx, 'post', ids);
  await withdrawFromAll(ctx, 'decision', ids);
  emitPostChanged(ctx, ids);
  recheckListeners(
    ctx,
    ids.map((id) => `post:${id}`),
  );
}

export async function deletePost(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  await ctx.transaction(async () =>
    erasePosts(ctx, [await lockPost(ctx, id, eq(posts.authorId, viewer.id))]),
  );
}
