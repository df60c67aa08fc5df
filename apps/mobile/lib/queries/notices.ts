import type { Host } from '@rare/core/contract/associations';
import { noticeRoutes } from '@rare/core/contract/notices';
import type { newNotice, Notice, noticeInput, NoticeSummary } from '@rare/core/contract/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export function useNotices(associationId: string, enabled: boolean): ListResult<NoticeSummary> {
  return useApiList(noticeRoutes.list, { params: { id: associationId }, query: {} }, { enabled });
}

export function useNotice(id: string): UseQueryResult<Notice> {
  return useApiQuery(noticeRoutes.get, { params: { id } });
}

export function useNoticeHost(id: string): UseQueryResult<Host> {
  return useApiQuery(noticeRoutes.host, { params: { id } });
}

export function refetchNotice({ id }: { id: string }): Promise<Notice> {
  return refetchReply(noticeRoutes.get, { params: { id } });
}

export function publishNotice(id: string, body: z.output<typeof newNotice>): Promise<Notice> {
  return call(noticeRoutes.publish, { params: { id }, body });
}

export function editNotice(id: string, body: z.output<typeof noticeInput>): Promise<Notice> {
  return call(noticeRoutes.edit, { params: { id }, body });
}

export function setSupport(id: string, supported: boolean): Promise<Notice> {
  return call(noticeRoutes.support, { params: { id }, body: { supported } });
}

export async function withdrawSupport(associationId: string): Promise<void> {
  await call(noticeRoutes.withdrawSupport, { params: { id: associationId } });
}

export async function removeNotice(id: string): Promise<void> {
  await call(noticeRoutes.remove, { params: { id } });
}
