// The ways into an association that approves its members: a request, or an invitation.
import * as z from 'zod';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, optionalText, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const MAX_INVITATIONS = 20;

export const joiningErrors = defineErrors({
  invitation_ended: [410, 'This invitation has expired or was revoked.'],
  too_many_invitations: [409, `An association has at most ${MAX_INVITATIONS} invitations.`],
});

export const joinRulesInput = z.object({
  approvesJoins: z.boolean(),
  joinQuestion: optionalText(300),
  version: basedOnVersion,
});

export const joinRules = z.object({
  /** A manager approves each join that has no invitation. */
  approvesJoins: z.boolean(),
  joinQuestion: z.string().nullable(),
  version: z.number(),
});
export type JoinRules = z.infer<typeof joinRules>;

const invitationCode = text(100);

export const joinInput = z.object({
  /** To the joining question, where there is one. */
  answer: optionalText(1000),
  invitation: invitationCode.optional(),
});

/** A request to join, as its asker sees it. It is erased when it is approved. */
export const ownJoinRequest = z.object({
  status: z.enum(['waiting', 'declined']),
  answer: z.string().nullable(),
  /** From the managers, if they declined. */
  reason: z.string().nullable(),
});
export type OwnJoinRequest = z.infer<typeof ownJoinRequest>;

export const joinRequest = z.object({
  id: z.string(),
  nickname: z.string(),
  /** As it was worded when they answered. */
  question: z.string().nullable(),
  /** Null beside a question when it was written for managers who have since been replaced. */
  answer: z.string().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type JoinRequest = z.infer<typeof joinRequest>;

export const joinDecision = z.object({
  approved: z.boolean(),
  reason: optionalText(500),
  version: basedOnVersion,
});

export const newInvitation = z.object({
  id: id.optional(),
  /** Tells managers where it was handed out. */
  name: optionalText(60),
  /** Null: until it is revoked. */
  days: z.int().min(1).max(365).nullable().default(7),
});

export const invitation = z.object({
  id: z.string(),
  name: z.string().nullable(),
  code: z.string(),
  expiresAt: z.string().nullable(),
  joinedCount: z.number(),
});
export type Invitation = z.infer<typeof invitation>;

const onOne = { access: 'member', params: idParams } as const;

export const joiningRoutes = {
  setRules: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/associations/:id/joining',
    summary: 'Choose whether joins are approved, as a manager. Ending that admits all who wait',
    body: joinRulesInput,
    response: joinRules,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: ['associations:id', 'memberships'],
  }),
  waiting: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/associations/:id/join-requests',
    summary: 'Requests to join, oldest first, for managers',
    query: pageQuery,
    response: pageOf(joinRequest),
    shows: ['memberships'],
  }),
  decide: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/join-requests/:id/decision',
    summary: 'Approve or decline a request to join and notify its asker, as a manager',
    body: joinDecision,
    response: done,
    rateLimit: { requests: 600, seconds: 600 },
    outdates: ['memberships', 'my associations'],
  }),
};

export const invitationRoutes = {
  list: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/associations/:id/invitations',
    summary: 'The invitations that still work, newest first, for managers',
    query: pageQuery,
    response: pageOf(invitation),
    shows: ['memberships'],
  }),
  create: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/associations/:id/invitations',
    summary: 'Make an invitation that joins without approval, as a manager',
    body: newInvitation,
    response: invitation,
    status: 201,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: ['memberships'],
  }),
  revoke: defineRoute({
    ...onOne,
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke an invitation, as a manager. Those who joined by it stay',
    response: done,
    outdates: ['memberships'],
  }),
  check: defineRoute({
    method: 'GET',
    path: '/associations/:id/invitation',
    access: 'public',
    summary: 'Whether an invitation still works',
    params: idParams,
    query: z.object({ code: invitationCode }),
    response: z.object({ works: z.boolean() }),
    rateLimit: { requests: 600, seconds: 600 },
    shows: ['memberships'],
  }),
};
