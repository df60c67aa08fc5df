// A list of a member's posts gives away their diseases, so nobody has a page until they choose to.
import type { Introduction, IntroductionInput } from '@rare/core/contract/introductions';
import type { OwnIntroduction } from '@rare/core/contract/introductions';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { postErrors, type Post } from '@rare/core/contract/posts';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { notBlocked } from '../moderation/blocks.service';
import type { Reportable } from '../moderation/reportable.service';
import { requireNotSuspended } from '../moderation/suspensions.service';
import { postsBy, withDiseases } from './cards.service';
import { introductions, posts } from './posts.tables';

const versions = versionsOver('body', 'shown');
const NONE = { body: '', shown: false, status: 'visible' };

async function select(ctx: Context, where: SQL | undefined) {
  const rows = await ctx.db
    .select({ ...getTableColumns(introductions), nickname: nicknameOf(introductions.authorId) })
    .from(introductions)
    .where(where);
  return rows.map((row) => ({ ...versions.stamp(row), badge: null, introduced: false }));
}

/** Devices drop their copies of the page, and learn which nicknames lead to one. */
function withdrawCopies(ctx: Context, id: string): Promise<void> {
  return outdate(ctx, { subject: 'posts', id, withdrawn: true }, { subject: 'posts' });
}

export async function ownIntroduction(ctx: Context, userId: string): Promise<OwnIntroduction> {
  const [own = versions.stamp(NONE)] = await select(ctx, eq(introductions.authorId, userId));
  const { body, shown, version } = own;
  return { body, shown, version, underReview: own.status === 'hidden' };
}

export async function saveIntroduction(
  ctx: Context,
  viewer: Viewer,
  { version, ...input }: IntroductionInput,
): Promise<OwnIntroduction> {
  const sent = { body: input.body ?? '', shown: input.shown };
  const own = eq(introductions.authorId, viewer.id);
  await ctx.transaction(async () => {
    const blank = { authorId: viewer.id, createdAt: isoNow(ctx) };
    await ctx.db.insert(introductions).values(blank).onConflictDoNothing();
    const stored = found(await ctx.db.select().from(introductions).where(own).for('update'));
    if (!versions.isChange(stored, sent, version)) return;
    // Turning it off is always allowed.
    const reworded = sent.body !== stored.body;
    if (reworded || sent.shown) {
      await requireNotSuspended(ctx, viewer.id);
      if (stored.status === 'hidden') throw postErrors.under_review();
    }
    await ctx.db
      .update(introductions)
      .set({
        ...sent,
        status: stored.status === 'hidden' ? 'hidden' : 'visible',
        editedAt: reworded ? isoNow(ctx) : stored.editedAt,
      })
      .where(own);
    await withdrawCopies(ctx, stored.id);
  });
  return ownIntroduction(ctx, viewer.id);
}

const shownTo = (viewer: Viewer): SQL =>
  sql`${introductions.shown} and ${notBlocked(viewer.id, introductions.authorId)}`;

export async function readIntroduction(
  ctx: Context,
  viewer: Viewer,
  memberId: string,
): Promise<Introduction> {
  const visible = eq(introductions.status, 'visible');
  const matching = and(eq(introductions.authorId, memberId), visible, shownTo(viewer));
  return found(await select(ctx, matching));
}

export async function postsOfMember(
  ctx: Context,
  viewer: Viewer,
  memberId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readIntroduction(ctx, viewer, memberId);
  const visible = eq(posts.status, 'visible');
  return withDiseases(ctx, await postsBy(ctx, viewer, memberId, visible, query));
}

export const reportableIntroduction: Reportable = {
  async hold(ctx, id, reporter) {
    const it = eq(introductions.id, id);
    const matching = and(it, reporter && shownTo(reporter));
    await ctx.db.select().from(introductions).where(matching).for('update');
    const own = found(await select(ctx, matching));
    return {
      ...own,
      wording: { title: null, body: own.body, imageIds: [], shareId: null },
      postId: null,
      place: { link: '/community/introduction', title: own.nickname ?? '' },
      async setStatus(status) {
        const erased = status === 'deleted' && { body: '', shown: false };
        await ctx.db
          .update(introductions)
          .set({ status, ...erased })
          .where(it);
        await withdrawCopies(ctx, id);
      },
    };
  },
  async forReview(ctx, ids) {
    const rows = await select(ctx, inArray(introductions.id, ids));
    const bare = { postId: null, title: null, parentBody: null, images: [], shareId: null };
    return rows.map((row) => ({ ...row, ...bare, targetType: 'introduction' }));
  },
};
