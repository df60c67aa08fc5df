import { associationRoutes } from '@rare/core/contract/associations';
import type { Association, AssociationRole } from '@rare/core/contract/associations';
import type { joinInput } from '@rare/core/contract/joining';
import { membershipRoutes } from '@rare/core/contract/memberships';
import type { Membership, Standing } from '@rare/core/contract/memberships';
import type * as z from 'zod';
import { call } from '../api/call';
import { useApiList, type ListResult } from './api-query';

/** The reply's `myRole` is null for someone who must now wait for approval. */
export function joinAssociation(id: string, body: z.input<typeof joinInput>): Promise<Association> {
  return call(membershipRoutes.join, { params: { id }, body });
}

export async function leaveAssociation(id: string, toEditors: boolean): Promise<void> {
  await call(membershipRoutes.leave, { params: { id }, query: { toEditors } });
}

export async function currentRoleIn(id: string): Promise<AssociationRole | null> {
  return (await call(associationRoutes.get, { params: { id } })).myRole;
}

export function useMembers(id: string, role: Standing, q: string): ListResult<Membership> {
  const input = { params: { id }, query: { role, q: q || undefined } };
  return useApiList(membershipRoutes.list, input, { persist: false });
}

export async function changeRole(id: string, member: Membership, role: Standing): Promise<void> {
  await call(membershipRoutes.change, { params: { id, memberId: member.id }, body: { role } });
}

export async function allowBack(id: string, member: Membership): Promise<void> {
  await call(membershipRoutes.allowBack, { params: { id, memberId: member.id } });
}
