import { invitationRoutes, joiningRoutes } from '@rare/core/contract/joining';
import type { Invitation, joinDecision, JoinRequest } from '@rare/core/contract/joining';
import type { joinRulesInput, newInvitation } from '@rare/core/contract/joining';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../api/call';
import { useApiList, useApiQuery, type ListResult } from './api-query';

/** Neither other people's answers nor invitation codes are kept on a device. */
const UNKEPT = { persist: false };

export function setJoinRules(id: string, body: z.output<typeof joinRulesInput>): Promise<unknown> {
  return call(joiningRoutes.setRules, { params: { id }, body });
}

export function useJoinRequests(id: string): ListResult<JoinRequest> {
  return useApiList(joiningRoutes.waiting, { params: { id }, query: {} }, UNKEPT);
}

export function decideOnJoin(
  { id, version }: JoinRequest,
  decision: z.input<typeof joinDecision>,
): Promise<unknown> {
  return call(joiningRoutes.decide, { params: { id }, body: { ...decision, version } });
}

export function useInvitations(id: string): ListResult<Invitation> {
  return useApiList(invitationRoutes.list, { params: { id }, query: {} }, UNKEPT);
}

export function createInvitation(
  id: string,
  body: z.output<typeof newInvitation>,
): Promise<Invitation> {
  return call(invitationRoutes.create, { params: { id }, body });
}

export function revokeInvitation(id: string): Promise<unknown> {
  return call(invitationRoutes.revoke, { params: { id } });
}

export function useInvitationCheck(id: string, code = ''): UseQueryResult<{ works: boolean }> {
  const input = { params: { id }, query: { code } };
  return useApiQuery(invitationRoutes.check, input, { ...UNKEPT, enabled: code !== '' });
}
