import { associationRoutes } from '@rare/core/contract/associations';
import type { AssociationRole } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import type { Membership, Standing } from '@rare/core/contract/memberships';
import { call } from '../api/call';
import { useApiList, type ListResult } from './api-query';

export async function joinAssociation(id: string): Promise<void> {
  await call(membershipRoutes.join, { params: { id } });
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
