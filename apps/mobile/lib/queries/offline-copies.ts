import type { Profile } from '@rare/core/contract/account';
import { articleRoutes } from '@rare/core/contract/articles';
import { associationRoutes } from '@rare/core/contract/associations';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { guideRoutes } from '@rare/core/contract/guides';
import { noticeRoutes } from '@rare/core/contract/notices';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postKind, postRoutes } from '@rare/core/contract/posts';
import { trialRoutes } from '@rare/core/contract/trials';
import { currentMember } from '../account/session';
import { keepList, keepReply } from './api-query';

/** So many of a tab's first items are kept whole. */
const OPENED = 5;

// Each input is the one that its tab opens with, or the tab would not find the copy.
const TABS: ((member: Profile) => Promise<unknown>)[] = [
  async ({ diseaseIds }) => {
    for (const diseaseId of diseaseIds.slice(0, OPENED)) {
      await Promise.all([
        keepReply(postRoutes.board, { query: { diseaseId } }),
        ...postKind.options.map((kind) =>
          keepList(postRoutes.feed, { query: { diseaseId, kind, sort: 'newest' } }),
        ),
      ]);
    }
  },
  async ({ diseaseIds }) => {
    const articles = await keepList(articleRoutes.list, { query: { diseaseId: diseaseIds } });
    for (const { id } of articles.slice(0, OPENED))
      await keepReply(articleRoutes.get, { params: { id } });
    for (const id of diseaseIds.slice(0, OPENED)) {
      await keepReply(diseaseRoutes.facts, { params: { id } });
      await keepReply(guideRoutes.introduction, { params: { id } });
    }
  },
  async () => {
    const listOf = (scope: 'joined' | 'related' | 'other') =>
      keepList(associationRoutes.list, { query: { scope } });
    const [joined] = await Promise.all([listOf('joined'), listOf('related'), listOf('other')]);
    for (const { id } of joined.slice(0, OPENED)) {
      await keepReply(associationRoutes.get, { params: { id } });
      await keepList(noticeRoutes.list, { params: { id }, query: {} });
    }
  },
  async ({ diseaseIds }) => {
    const trials = await keepList(trialRoutes.list, { query: { diseaseId: diseaseIds } });
    await keepReply(trialRoutes.countries, {});
    for (const { id } of trials.slice(0, OPENED))
      await keepReply(trialRoutes.get, { params: { id } });
  },
  () => keepList(notificationRoutes.list, { query: {} }),
];

/** Fetches each tab's first page for offline reading. */
export async function keepTabsOffline(accountId: string): Promise<void> {
  for (const keepTab of TABS) {
    const member = currentMember();
    if (member?.id === accountId) await keepTab(member);
  }
}
