import { ASSOCIATION_CHANGED, associationRoutes } from '@rare/core/contract/associations';
import { associationRequestRoutes as requestRoutes } from '@rare/core/contract/associations';
import type { Association, AssociationInput, Host } from '@rare/core/contract/associations';
import type { associationQuery, AssociationRequest } from '@rare/core/contract/associations';
import type { AssociationSummary, requestInput } from '@rare/core/contract/associations';
import { errors } from '@rare/core/contract/errors';
import { noticeRoutes } from '@rare/core/contract/notices';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { surveyRoutes } from '@rare/core/contract/surveys';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { useRoom } from '../realtime/rooms';
import {
  reloadAfter,
  refetchReply,
  reload,
  useApiList,
  useApiQuery,
  type ListResult,
} from './api-query';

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

/** Keeps an association's page and its lists current while a member has them open. */
export function useLiveAssociation(host: Host | undefined): void {
  useRoom(host?.myRole ? `association:${host.id}` : undefined, ASSOCIATION_CHANGED, () =>
    reload(associationRoutes.get, noticeRoutes.list, surveyRoutes.list, programmeRoutes.list),
  );
}

export async function editAssociation(id: string, body: AssociationInput): Promise<void> {
  await call(associationRoutes.edit, { params: { id }, body });
  await reload(associationRoutes.get, associationRoutes.list);
}

export function useAssociationsWithEditors(): ListResult<AssociationSummary> {
  return useApiList(associationRoutes.withEditors, { query: {} });
}

export function useMyRequests(enabled = true): ListResult<AssociationRequest> {
  return useApiList(requestRoutes.mine, { query: { limit: 100 } }, { enabled });
}

export async function refetchRequest({ id }: { id: string }): Promise<AssociationRequest> {
  const { items } = await reloadAfter(call(requestRoutes.mine, { query: { limit: 100 } }), [
    requestRoutes.mine,
  ]);
  const request = items.find((one) => one.id === id);
  if (!request) throw errors.not_found();
  return request;
}

export function useWaitingRequests(): ListResult<AssociationRequest> {
  return useApiList(requestRoutes.waiting, { query: {} });
}

export async function askToRegister(body: z.output<typeof requestInput>): Promise<void> {
  await call(requestRoutes.ask, { body });
  await reload(requestRoutes.mine);
}

export async function withdrawRequest(id: string): Promise<void> {
  await call(requestRoutes.withdraw, { params: { id } });
  await reload(requestRoutes.mine);
}

const DECIDED = [requestRoutes.waiting, requestRoutes.mine, associationRoutes.list];

export function approveRequest({ id, version }: AssociationRequest): Promise<unknown> {
  return reloadAfter(call(requestRoutes.approve, { params: { id }, body: { version } }), DECIDED);
}

export function declineRequest(
  { id, version }: AssociationRequest,
  reason: string,
): Promise<unknown> {
  return reloadAfter(
    call(requestRoutes.decline, { params: { id }, body: { reason, version } }),
    DECIDED,
  );
}
