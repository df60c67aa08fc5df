import { shareRoutes, type NewShare, type OwnShare } from '@rare/core/contract/shares';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { reload, useApiList, useApiQuery, type ListResult } from './api-query';
import { forgetSnapshots } from './withdrawn-shares';

export function useMyShares(): ListResult<OwnShare> {
  return useApiList(shareRoutes.mine, { query: {} });
}

export function useMyShare(id: string): UseQueryResult<OwnShare> {
  return useApiQuery(shareRoutes.one, { params: { id } });
}

export async function createShare(body: NewShare): Promise<OwnShare> {
  const share = await call(shareRoutes.create, { body });
  void reload(shareRoutes.mine);
  return share;
}

export async function revokeShare(id: string): Promise<void> {
  await call(shareRoutes.revoke, { params: { id } });
  forgetSnapshots([id]);
  await reload(shareRoutes.mine);
}
