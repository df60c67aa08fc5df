import { introductionRoutes as routes, type Introduction } from '@rare/core/contract/introductions';
import type { IntroductionInput, OwnIntroduction } from '@rare/core/contract/introductions';
import type { Post } from '@rare/core/contract/posts';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

/** A member can close their page at any time, so no device keeps it. */
const NOT_KEPT = { persist: false };

export function useIntroduction(id: string): UseQueryResult<Introduction> {
  return useApiQuery(routes.read, { params: { id } }, NOT_KEPT);
}

export function usePostsOf(id: string): ListResult<Post> {
  return useApiList(routes.posts, { params: { id }, query: {} }, NOT_KEPT);
}

export function useOwnIntroduction(): UseQueryResult<OwnIntroduction> {
  return useApiQuery(routes.own, {});
}

export function refetchOwnIntroduction(): Promise<OwnIntroduction> {
  return refetchReply(routes.own, {});
}

export async function saveIntroduction(body: IntroductionInput): Promise<void> {
  await call(routes.save, { body });
}
