import { commentRoutes, type Comment, type CommentInput } from '@rare/core/contract/comments';
import type { CommentEdit, OwnComment } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import { postRoutes } from '@rare/core/contract/posts';
import { call } from '../api/call';
import { useRoom } from '../realtime/rooms';
import { cachedItems, reload, useApiList, type ListResult } from './api-query';
import { reloadFeeds } from './posts';

const PAGE_SIZE = 50;

const reloadThread = (): Promise<void> => reload(commentRoutes.list, postRoutes.read);

/** A post's comments. They, and the post, follow what others do to it while it is open. */
export function useLiveComments(postId: string): ListResult<Comment> {
  useRoom(`post:${postId}`, 'comment:new', reloadThread);
  // A new connection is announced to both listeners, and one reload will do.
  useRoom(`post:${postId}`, 'post:changed', (change) => change && reloadThread());
  return useApiList(commentRoutes.list, { params: { id: postId }, query: { limit: PAGE_SIZE } });
}

/** A comment of the open thread, as it is now. */
export async function refetchComment({ id }: Comment): Promise<Comment> {
  await reload(commentRoutes.list);
  const comment = cachedItems(commentRoutes.list).find((one) => one.id === id);
  if (!comment) throw errors.not_found();
  return comment;
}

export function useOwnComments(): ListResult<OwnComment> {
  return useApiList(commentRoutes.mine, { query: {} });
}

async function afterWrite(write: Promise<unknown>): Promise<void> {
  await write;
  void Promise.all([reloadThread(), reloadFeeds(), reload(commentRoutes.mine)]);
}

export function createComment(postId: string, body: CommentInput): Promise<void> {
  return afterWrite(call(commentRoutes.create, { params: { id: postId }, body }));
}

export function editComment(id: string, body: CommentEdit): Promise<void> {
  return afterWrite(call(commentRoutes.edit, { params: { id }, body }));
}

export function deleteComment(id: string): Promise<void> {
  return afterWrite(call(commentRoutes.remove, { params: { id } }));
}

export function acceptAnswer(postId: string, commentId: string | null): Promise<void> {
  return afterWrite(call(commentRoutes.accept, { params: { id: postId }, body: { commentId } }));
}
