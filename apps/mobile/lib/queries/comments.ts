import { commentRoutes, type Comment, type CommentInput } from '@rare/core/contract/comments';
import type { CommentEdit, OwnComment } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import { call } from '../api/call';
import { useRoom } from '../realtime/rooms';
import { cachedItems, useApiList, type ListResult } from './api-query';
import { outdate } from './outdate';

const PAGE_SIZE = 50;

/** A post's comments. Its room tells of a reply at once, and of the end of the right to read it. */
export function useComments(postId: string): ListResult<Comment> {
  useRoom(`post:${postId}`, ['comment:new', 'post:changed'], () =>
    outdate({ subject: 'posts', id: postId }),
  );
  return useApiList(commentRoutes.list, { params: { id: postId }, query: { limit: PAGE_SIZE } });
}

/** A comment of the open thread, as it is now. */
export async function refetchComment({ id }: Comment): Promise<Comment> {
  await outdate({ subject: 'posts', id });
  const comment = cachedItems(commentRoutes.list).find((one) => one.id === id);
  if (!comment) throw errors.not_found();
  return comment;
}

export function useOwnComments(): ListResult<OwnComment> {
  return useApiList(commentRoutes.mine, { query: {} });
}

export async function createComment(postId: string, body: CommentInput): Promise<void> {
  await call(commentRoutes.create, { params: { id: postId }, body });
}

export async function editComment(id: string, body: CommentEdit): Promise<void> {
  await call(commentRoutes.edit, { params: { id }, body });
}

export async function deleteComment(id: string): Promise<void> {
  await call(commentRoutes.remove, { params: { id } });
}

export async function acceptAnswer(postId: string, commentId: string | null): Promise<void> {
  await call(commentRoutes.accept, { params: { id: postId }, body: { commentId } });
}
