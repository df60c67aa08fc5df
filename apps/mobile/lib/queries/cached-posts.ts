import { postRoutes, type Post } from '@rare/core/contract/posts';
import { sweepPhotos } from '../images/use-photo';
import { cachedItems, cachedReplies, patchItems, patchReplies } from './api-query';
import { queryClient } from './client';

export const POST_LISTS = [postRoutes.feed, postRoutes.mine, postRoutes.bookmarks];

/** Every copy of a post that the device holds. Those of lists are cut short. */
export function cachedPosts(): Post[] {
  return [
    ...cachedReplies(postRoutes.read),
    ...POST_LISTS.flatMap(cachedItems),
    ...cachedReplies(postRoutes.board).flatMap(({ pinned }) => pinned),
  ];
}

/** Takes posts that are gone off the device, and with them every photo that no post shows. */
export async function dropPosts(ids: string[]): Promise<void> {
  const stays = ({ id }: Post): boolean => !ids.includes(id);
  const photosOf = (posts: Post[]): string[] => posts.flatMap(({ imageIds }) => imageIds);
  const held = cachedPosts();
  if (ids.length > 0) {
    for (const route of POST_LISTS) patchItems(route, (post) => (stays(post) ? post : null));
    patchReplies(postRoutes.board, (board) => ({ ...board, pinned: board.pinned.filter(stays) }));
    // A post that is open learns its own fate, which may be "This post was deleted".
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey: [path, , input] }) =>
        String(path).startsWith(postRoutes.read.path) &&
        ids.includes((input as { params: { id: string } }).params.id),
    });
  }
  await sweepPhotos(photosOf(held.filter(stays)), photosOf(held.filter((post) => !stays(post))));
}
