import { associationRequestRoutes, associationRoutes } from '@rare/core/contract/associations';
import type { AssociationRole } from '@rare/core/contract/associations';
import { MEMBERSHIP_CHANGED, membershipRoutes } from '@rare/core/contract/memberships';
import type { Membership, Standing } from '@rare/core/contract/memberships';
import { noticeRoutes } from '@rare/core/contract/notices';
import { applicationRoutes, programmeRoutes } from '@rare/core/contract/programmes';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { call, callAs } from '../api/call';
import { onServerEvent } from '../realtime/rooms';
import { accountKey, readStored, writeStored } from '../storage/stored';
import { discard, reload, useApiList, type ListResult } from './api-query';

/** Replies that may hold something for members or managers only. */
const RESTRICTED = [
  noticeRoutes.list,
  noticeRoutes.get,
  surveyRoutes.list,
  surveyRoutes.get,
  surveyRoutes.results,
  programmeRoutes.get,
  membershipRoutes.list,
  applicationRoutes.received,
];
const PAGES = [
  associationRoutes.list,
  associationRoutes.get,
  associationRoutes.withEditors,
  associationRequestRoutes.mine,
];

const afterGain = (): Promise<void> => reload(...PAGES, ...RESTRICTED);

async function afterLoss(): Promise<void> {
  await Promise.all([discard(...RESTRICTED), reload(...PAGES)]);
}

export async function joinAssociation(id: string): Promise<void> {
  await call(membershipRoutes.join, { params: { id } });
  await afterGain();
}

export async function leaveAssociation(id: string, toEditors: boolean): Promise<void> {
  await call(membershipRoutes.leave, { params: { id }, query: { toEditors } });
  await afterLoss();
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
  await (member.mine ? afterLoss() : reload(membershipRoutes.list, ...PAGES));
}

export async function allowBack(id: string, member: Membership): Promise<void> {
  await call(membershipRoutes.allowBack, { params: { id, memberId: member.id } });
  await reload(membershipRoutes.list);
}

type Roles = Record<string, AssociationRole | null>;

async function rolesOf(accountId: string): Promise<Roles> {
  const roles: Roles = {};
  let cursor: string | undefined;
  do {
    const query = { scope: 'joined', limit: 100, cursor } as const;
    const page = await callAs(accountId)(associationRoutes.list, { query });
    for (const { id, myRole } of page.items) roles[id] = myRole;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return roles;
}

/**
 * Drops this device's members-only copies when a membership or a manager's role ends elsewhere.
 * It compares roles at each new connection too, since the event may have come while it was away.
 */
export function watchMemberships(accountId: string): () => void {
  const key = accountKey(accountId, 'association-roles');
  let watching = true;
  const compare = async (): Promise<void> => {
    const now = await rolesOf(accountId);
    if (!watching) return;
    const before = readStored<Roles>(key) ?? {};
    writeStored(key, now);
    const changed = (id: string): boolean => now[id] !== before[id];
    if (Object.keys(before).some((id) => changed(id) && now[id] !== 'manager')) await afterLoss();
    else if (Object.keys(now).some(changed)) await afterGain();
  };
  // A failure means that the connection dropped, and the next one compares again.
  const stop = onServerEvent(MEMBERSHIP_CHANGED, () => compare().catch(() => undefined));
  return () => {
    watching = false;
    stop();
  };
}
