import {
  postRoutes,
  type CheerState,
  type Highlights,
  type Post,
  type PostDetail,
  type PostEdit,
  type PostInput,
} from '@rare/core/contract/posts';
import type { RouteInput, RouteReply } from '@rare/core/contract/route';
import type { Change } from '@rare/core/contract/subjects';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { useRoom } from '../realtime/rooms';
import {
  cachedItems,
  cachedReplies,
  refetchReply,
  useApiList,
  useApiQuery,
  type ListResult,
} from './api-query';
import { outdate } from './outdate';

interface Switch<State> {
  /** Puts the wanted state on screen. */
  expect(on: boolean): void;
  /** Sets that state on the server. It must be safe to repeat. */
  send(on: boolean): Promise<State>;
  /** Puts the server's last word on screen. */
  settle(state: State): void;
}

const wanted = new Map<string, boolean>();

/**
 * Flips something at once on screen. One request is in flight for a `key` at a time, and however
 * fast the taps come, the server ends at the last. A failure goes back to what the server confirmed.
 */
async function converge<State>(
  key: string,
  on: boolean,
  before: State,
  { expect, send, settle }: Switch<State>,
): Promise<void> {
  const sending = wanted.has(key);
  wanted.set(key, on);
  expect(on);
  if (sending) return;
  let confirmed = before;
  try {
    for (let sent = !on; sent !== wanted.get(key);) {
      sent = !sent;
      confirmed = await send(sent);
    }
  } finally {
    wanted.delete(key);
    settle(confirmed);
  }
}

export type FeedFilter = RouteInput<typeof postRoutes.feed>['query'];
export type Board = RouteReply<typeof postRoutes.board>;

export function useFeed(query: FeedFilter): ListResult<Post> {
  return useApiList(postRoutes.feed, { query }, { keepPrevious: Boolean(query.q) });
}

/** Whether a search would find anything. */
export function useAnyMatch(query: FeedFilter): boolean {
  const options = { enabled: Boolean(query.q) };
  const { data = [] } = useApiList(postRoutes.feed, { query: { ...query, limit: 1 } }, options);
  return options.enabled && data.length > 0;
}

export function useHighlights(): Highlights | undefined {
  return useApiQuery(postRoutes.highlights, {}).data;
}

export function useUnansweredQuestions(): ListResult<Post> {
  return useApiList(postRoutes.unanswered, { query: {} });
}

export function useFollowedPosts(): ListResult<Post> {
  return useApiList(postRoutes.followed, { query: {} });
}

export function useBoard(diseaseId: string): UseQueryResult<Board> {
  return useApiQuery(postRoutes.board, { query: { diseaseId } });
}

export function useSimilarQuestions(diseaseId: string, q: string): Post[] {
  const enabled = q.length >= 2;
  const options = { enabled, keepPrevious: true, persist: false };
  const { data } = useApiQuery(postRoutes.similar, { query: { diseaseId, q } }, options);
  return (enabled && data?.items) || [];
}

export function useOwnPosts(): ListResult<Post> {
  return useApiList(postRoutes.mine, { query: {} });
}

export function useBookmarkedPosts(): ListResult<Post> {
  return useApiList(postRoutes.bookmarks, { query: {} });
}

export function usePost(id: string): UseQueryResult<PostDetail> {
  return useApiQuery(postRoutes.read, { params: { id } });
}

/** Its room tells of a reply at once, and of the end of the right to read it. */
export function useLivePost(id: string): UseQueryResult<PostDetail> {
  useRoom(`post:${id}`, ['comment:new', 'post:changed'], () => outdate({ subject: 'posts', id }));
  return usePost(id);
}

export function refetchPost({ id }: { id: string }): Promise<PostDetail> {
  return refetchReply(postRoutes.read, { params: { id } });
}

/** A list's copy of a post, for when the server is out of reach. */
export function listedPost(id: string): Post | undefined {
  const lists = [postRoutes.feed, postRoutes.mine, postRoutes.bookmarks, postRoutes.followed];
  return [
    ...lists.flatMap(cachedItems),
    ...cachedReplies(postRoutes.board).flatMap(({ pinned }) => pinned),
    ...cachedReplies(postRoutes.highlights).flatMap(({ unanswered }) => unanswered),
  ].find((post) => post.id === id);
}

function showOnPost(id: string, values: Change['values']): void {
  void outdate({ subject: 'posts', id, values });
}

export function createPost(body: PostInput): Promise<PostDetail> {
  return call(postRoutes.create, { body });
}

export async function editPost(id: string, body: PostEdit): Promise<void> {
  await call(postRoutes.edit, { params: { id }, body });
}

export async function deletePost(id: string): Promise<void> {
  await call(postRoutes.remove, { params: { id } });
}

export async function setFollowingPost(id: string, following: boolean): Promise<void> {
  await call(postRoutes.follow, { params: { id }, body: { following } });
}

export function toggleCheer({ id, cheered, cheerCount }: Post): Promise<void> {
  return converge<CheerState>(
    `cheer:${id}`,
    !cheered,
    { cheered, cheerCount },
    {
      expect: (on) =>
        showOnPost(id, { cheered: on, cheerCount: cheerCount + Number(on) - Number(cheered) }),
      send: (on) => call(postRoutes.cheer, { params: { id }, body: { cheered: on } }),
      settle: (state) => showOnPost(id, state),
    },
  );
}

export async function toggleBookmark({ id, bookmarked: before }: Post): Promise<void> {
  const show = (bookmarked: boolean): void => showOnPost(id, { bookmarked });
  const send = async (bookmarked: boolean): Promise<boolean> => {
    await call(postRoutes.bookmark, { params: { id }, body: { bookmarked } });
    return bookmarked;
  };
  await converge(`bookmark:${id}`, !before, before, { expect: show, send, settle: show });
}
