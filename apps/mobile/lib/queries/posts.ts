import { commentRoutes } from '@rare/core/contract/comments';
import { postRoutes, type CheerState, type Post, type PostDetail } from '@rare/core/contract/posts';
import type { PostEdit, PostInput } from '@rare/core/contract/posts';
import type { RouteInput, RouteReply } from '@rare/core/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import {
  refetchReply,
  patchItems,
  patchReplies,
  reload,
  useApiList,
  useApiQuery,
} from './api-query';
import type { ListResult } from './api-query';
import { dropPosts, POST_LISTS } from './cached-posts';
import { converge } from './converge';

export type FeedFilter = RouteInput<typeof postRoutes.feed>['query'];
export type Board = RouteReply<typeof postRoutes.board>;

/** Every reply that can hold what a member wrote. */
export const WRITING_ROUTES = [
  ...POST_LISTS,
  postRoutes.board,
  postRoutes.read,
  commentRoutes.list,
  commentRoutes.mine,
];

export function useFeed(query: FeedFilter): ListResult<Post> {
  return useApiList(postRoutes.feed, { query }, { keepPrevious: Boolean(query.q) });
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

export function useBookmarks(): ListResult<Post> {
  return useApiList(postRoutes.bookmarks, { query: {} });
}

export function usePost(id: string): UseQueryResult<PostDetail> {
  return useApiQuery(postRoutes.read, { params: { id } });
}

export function refetchPost({ id }: { id: string }): Promise<PostDetail> {
  return refetchReply(postRoutes.read, { params: { id } });
}

export function reloadFeeds(): Promise<void> {
  return reload(...POST_LISTS, postRoutes.board);
}

function patchPost(id: string, change: (post: Post) => Partial<Post>): void {
  const patch = <One extends Post>(post: One): One =>
    post.id === id ? { ...post, ...change(post) } : post;
  for (const route of POST_LISTS) patchItems(route, patch);
  patchReplies(postRoutes.read, patch);
}

export async function createPost(body: PostInput): Promise<PostDetail> {
  const post = await call(postRoutes.create, { body });
  void reloadFeeds();
  return post;
}

export async function editPost(id: string, body: PostEdit): Promise<void> {
  const edited = await call(postRoutes.edit, { params: { id }, body });
  patchPost(id, () => edited);
  void reloadFeeds();
}

export async function deletePost(id: string): Promise<void> {
  await call(postRoutes.remove, { params: { id } });
  await dropPosts([id]);
  void reload(postRoutes.read, commentRoutes.mine);
}

export function toggleCheer({ id, cheered, cheerCount }: Post): Promise<void> {
  return converge<CheerState>(
    `cheer:${id}`,
    !cheered,
    { cheered, cheerCount },
    {
      expect: (on) =>
        patchPost(id, (post) => ({
          cheered: on,
          cheerCount: post.cheerCount + Number(on) - Number(post.cheered),
        })),
      send: (on) => call(postRoutes.cheer, { params: { id }, body: { cheered: on } }),
      settle: (state) => patchPost(id, () => state),
    },
  );
}

export async function toggleBookmark({ id, bookmarked: before }: Post): Promise<void> {
  const show = (bookmarked: boolean): void => patchPost(id, () => ({ bookmarked }));
  const send = async (bookmarked: boolean): Promise<boolean> => {
    await call(postRoutes.bookmark, { params: { id }, body: { bookmarked } });
    void reload(postRoutes.bookmarks);
    return bookmarked;
  };
  await converge(`bookmark:${id}`, !before, before, { expect: show, send, settle: show });
}
