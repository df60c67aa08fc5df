import { shareRoutes, type NewShare, type OwnShare } from '@rare/core/contract/shares';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { useApiList, useApiQuery, type ListResult } from './api-query';

export function useMyShares(): ListResult<OwnShare> {
  return useApiList(shareRoutes.mine, { query: {} });
}

export function useMyShare(id: string): UseQueryResult<OwnShare> {
  return useApiQuery(shareRoutes.one, { params: { id } });
}

export function createShare(body: NewShare): Promise<OwnShare> {
  return call(shareRoutes.create, { body });
}

export async function revokeShare(id: string): Promise<void> {
  await call(shareRoutes.revoke, { params: { id } });
}
