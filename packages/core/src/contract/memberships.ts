import * as z from 'zod';
import { association, associationRole } from './associations';
import { defineErrors } from './errors';
import { done, id, idParams, queryFlag, searchTerm } from './fields';
import { joinInput } from './joining';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const membershipErrors = defineErrors({
  last_manager: [409, 'Appoint another manager first.'],
  removed_from_association: [403, 'A manager removed this account from the association.'],
});

/** To a member's own devices, when they join, leave, are removed or change role. */
export const MEMBERSHIP_CHANGED = 'membership:changed';

/** A removed member cannot join again until a manager allows it. */
export const standing = z.enum([...associationRole.options, 'removed']);
export type Standing = z.infer<typeof standing>;

/** All that a manager learns of a member. The id is the membership's, not the account's. */
export const membership = z.object({
  id: z.string(),
  nickname: z.string().nullable(),
  role: standing,
  joinedAt: z.string(),
  mine: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

export const memberQuery = pageQuery.extend({ role: standing.default('member'), q: searchTerm });

const memberParams = idParams.extend({ memberId: id });

export const membershipRoutes = {
  join: defineRoute({
    method: 'PUT',
    path: '/associations/:id/membership',
    access: 'member',
    summary: 'Join an association, or ask to where joins are approved',
    params: idParams,
    body: joinInput,
    response: association,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: [
      'associations:id',
      'memberships',
      'my associations',
      'my notices',
      'my surveys',
      'my programmes',
    ],
  }),
  leave: defineRoute({
    method: 'DELETE',
    path: '/associations/:id/membership',
    access: 'member',
    summary: 'Leave, or take back a request to join. A lone manager hands over with `toEditors`',
    params: idParams,
    query: z.object({ toEditors: queryFlag.default(false) }),
    response: association,
    outdates: ['associations:id', 'memberships', 'my associations'],
    withdraws: ['my notices', 'my surveys', 'my programmes', 'my memberships', 'my applications'],
  }),
  list: defineRoute({
    method: 'GET',
    path: '/associations/:id/members',
    access: 'member',
    summary: 'Members’ nicknames, for managers',
    params: idParams,
    query: memberQuery,
    response: pageOf(membership),
    shows: ['memberships'],
  }),
  change: defineRoute({
    method: 'PUT',
    path: '/associations/:id/members/:memberId',
    access: 'member',
    summary: 'Appoint a manager, end that role, or remove a member',
    params: memberParams,
    body: z.object({ role: standing }),
    response: done,
    rateLimit: { requests: 120, seconds: 600 },
    outdates: ['associations:id', 'memberships'],
  }),
  allowBack: defineRoute({
    method: 'DELETE',
    path: '/associations/:id/removals/:memberId',
    access: 'member',
    summary: 'Let a removed member join again',
    params: memberParams,
    response: done,
    outdates: ['associations:id', 'memberships'],
  }),
};
