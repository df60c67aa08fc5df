import { commentRoutes, type Comment, type CommentInput } from '@rare/core/contract/comments';
import type { CommentEdit, OwnComment } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import type { Route } from '@rare/core/contract/route';
import { call } from '../api/call';
import { cachedItems, useApiList, type ListResult } from './api-query';
import { outdate } from './outdate';

const PAGE_SIZE = 50;

/** The two routes that each host of comments has. */
export interface ThreadRoutes {
  list: Route & Pick<typeof commentRoutes.list, 'params' | 'query' | 'response'>;
  create: Route & Pick<typeof commentRoutes.create, 'params' | 'body' | 'response'>;
}

/** A thread from its start, or from the comment that is sought if that lies beyond what is loaded. */
export function useComments(
  { list }: ThreadRoutes,
  id: string,
  soughtId?: string,
): { comments: ListResult<Comment>; startsMidway: boolean } {
  const whole = useApiList(list, { params: { id }, query: { limit: PAGE_SIZE } });
  const startsMidway =
    soughtId !== undefined && whole.hasNextPage && !whole.data?.some((one) => one.id === soughtId);
  const rest = useApiList(
    list,
    { params: { id }, query: { limit: PAGE_SIZE, from: soughtId ?? id } },
    { enabled: startsMidway, persist: false },
  );
  return { comments: startsMidway ? rest : whole, startsMidway };
}

/** A comment of the open thread, as it is now. */
export async function refetchComment({ list }: ThreadRoutes, { id }: Comment): Promise<Comment> {
  await outdate({ subject: 'posts', id });
  const comment = cachedItems(list).find((one) => one.id === id);
  if (!comment) throw errors.not_found();
  return comment;
}

export function useOwnComments(): ListResult<OwnComment> {
  return useApiList(commentRoutes.mine, { query: {} });
}

export async function createComment(
  { create }: ThreadRoutes,
  id: string,
  body: CommentInput,
): Promise<void> {
  await call(create, { params: { id }, body });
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
