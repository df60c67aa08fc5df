import { associationRoutes } from '@rare/core/contract/associations';
import { noticeRoutes } from '@rare/core/contract/notices';
import type { newNotice, Notice, noticeInput, NoticeSummary } from '@rare/core/contract/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import {
  refetchReply,
  patchReplies,
  reload,
  useApiList,
  useApiQuery,
  type ListResult,
} from './api-query';

export function useNotices(associationId: string, enabled: boolean): ListResult<NoticeSummary> {
  return useApiList(noticeRoutes.list, { params: { id: associationId }, query: {} }, { enabled });
}

export function useNotice(id: string): UseQueryResult<Notice> {
  return useApiQuery(noticeRoutes.get, { params: { id } });
}

export function refetchNotice({ id }: { id: string }): Promise<Notice> {
  return refetchReply(noticeRoutes.get, { params: { id } });
}

async function keep(notice: Notice): Promise<Notice> {
  patchReplies(noticeRoutes.get, (cached) => (cached.id === notice.id ? notice : cached));
  await reload(noticeRoutes.list);
  return notice;
}

export async function publishNotice(id: string, body: z.output<typeof newNotice>): Promise<Notice> {
  return keep(await call(noticeRoutes.publish, { params: { id }, body }));
}

export async function editNotice(id: string, body: z.output<typeof noticeInput>): Promise<Notice> {
  return keep(await call(noticeRoutes.edit, { params: { id }, body }));
}

export async function setSupport(id: string, supported: boolean): Promise<Notice> {
  return keep(await call(noticeRoutes.support, { params: { id }, body: { supported } }));
}

export async function withdrawSupport(associationId: string): Promise<void> {
  await call(noticeRoutes.withdrawSupport, { params: { id: associationId } });
  await reload(associationRoutes.get, noticeRoutes.list, noticeRoutes.get);
}

export async function removeNotice(id: string): Promise<void> {
  await call(noticeRoutes.remove, { params: { id } });
  await reload(noticeRoutes.list);
}
