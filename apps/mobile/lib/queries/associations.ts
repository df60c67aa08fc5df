import { associationRoutes } from '@rare/core/contract/associations';
import { associationRequestRoutes as requestRoutes } from '@rare/core/contract/associations';
import type { Association, AssociationInput } from '@rare/core/contract/associations';
import type { associationQuery, AssociationRequest } from '@rare/core/contract/associations';
import type { AssociationSummary, requestInput } from '@rare/core/contract/associations';
import { errors } from '@rare/core/contract/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';
import { outdate } from './outdate';

export function useAssociations(
  query: z.input<typeof associationQuery>,
  enabled = true,
): ListResult<AssociationSummary> {
  return useApiList(associationRoutes.list, { query }, { enabled, keepPrevious: Boolean(query.q) });
}

export function useAssociation(id: string): UseQueryResult<Association> {
  return useApiQuery(associationRoutes.get, { params: { id } });
}

export function refetchAssociation({ id }: { id: string }): Promise<Association> {
  return refetchReply(associationRoutes.get, { params: { id } });
}

export async function editAssociation(id: string, body: AssociationInput): Promise<void> {
  await call(associationRoutes.edit, { params: { id }, body });
}

export function useAssociationsWithEditors(): ListResult<AssociationSummary> {
  return useApiList(associationRoutes.withEditors, { query: {} });
}

export function useMyRequests(enabled = true): ListResult<AssociationRequest> {
  return useApiList(requestRoutes.mine, { query: { limit: 100 } }, { enabled });
}

export async function refetchRequest({ id }: { id: string }): Promise<AssociationRequest> {
  const { items } = await call(requestRoutes.mine, { query: { limit: 100 } });
  await outdate({ subject: 'requests' });
  const request = items.find((one) => one.id === id);
  if (!request) throw errors.not_found();
  return request;
}

export function useWaitingRequests(): ListResult<AssociationRequest> {
  return useApiList(requestRoutes.waiting, { query: {} });
}

export async function askToRegister(body: z.output<typeof requestInput>): Promise<void> {
  await call(requestRoutes.ask, { body });
}

export async function withdrawRequest(id: string): Promise<void> {
  await call(requestRoutes.withdraw, { params: { id } });
}

export function approveRequest({ id, version }: AssociationRequest): Promise<unknown> {
  return call(requestRoutes.approve, { params: { id }, body: { version } });
}

export function declineRequest(
  { id, version }: AssociationRequest,
  reason: string,
): Promise<unknown> {
  return call(requestRoutes.decline, { params: { id }, body: { reason, version } });
}
