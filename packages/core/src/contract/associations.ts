import * as z from 'zod';
import { chosenDiseases } from './account';
import { diseaseName } from './diseases';
import { defineErrors } from './errors';
import {
  basedOnVersion,
  done,
  id,
  idParams,
  optionalText,
  searchTerm,
  text,
  webLink,
} from './fields';
import { joinRules, ownJoinRequest } from './joining';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const associationErrors = defineErrors({
  association_name_taken: [409, 'Another association has this name.'],
  request_decided: [409, 'This request has already been decided.'],
  join_required: [403, 'Only members of the association may do this.'],
  managers_only: [403, 'Only managers of the association may do this.'],
});

/** To the room `association:<id>`, which only its members hear. */
export const ASSOCIATION_CHANGED = 'association:changed';

export const associationInput = z.object({
  name: text(80, 2),
  diseaseIds: chosenDiseases,
  description: text(3000),
  contact: optionalText(200),
  website: optionalText(2000).pipe(webLink.nullable()),
  version: basedOnVersion,
});
export type AssociationInput = z.output<typeof associationInput>;

export const associationRole = z.enum(['member', 'manager']);
export type AssociationRole = z.infer<typeof associationRole>;

/** The association that a notice, survey or programme belongs to, and the viewer's place in it. */
export const host = z.object({
  id: z.string(),
  name: z.string(),
  myRole: associationRole.nullable(),
});
export type Host = z.infer<typeof host>;

export const associationSummary = host.extend({
  diseases: z.array(diseaseName),
  memberCount: z.number(),
});
export type AssociationSummary = z.infer<typeof associationSummary>;

const pageText = {
  description: z.string(),
  contact: z.string().nullable(),
  website: z.string().nullable(),
};

export const association = associationSummary.extend({
  ...pageText,
  /** Members at the end of each recent month (`YYYY-MM`, UTC), oldest first. */
  growth: z.array(z.object({ month: z.string(), memberCount: z.number(), change: z.number() })),
  /** It has no manager, so the editors look after it. */
  withEditors: z.boolean(),
  /** How many of its campaigns have the viewer's support, which outlasts a membership. */
  campaignsSupported: z.number(),
  joining: joinRules,
  /** A manager removed the viewer, who cannot join again until one allows it. */
  removed: z.boolean(),
  myRequest: ownJoinRequest.nullable(),
  /** Requests to join that wait for the viewer, if they are a manager. */
  waitingCount: z.number(),
  version: z.number(),
});
export type Association = z.infer<typeof association>;

export const associationQuery = pageQuery.extend({
  q: searchTerm,
  /** `joined`, `related` (to the viewer's diseases) and `other` divide `all` between them. */
  scope: z.enum(['all', 'joined', 'related', 'other']).default('all'),
  diseaseId: id.optional(),
});

export const requestInput = associationInput.extend({
  /** Makes a retry safe. A declined request is asked again, and with its `version` a waiting one is corrected. */
  id: id.optional(),
  /** For editors only: the asker's part in the association, and how to check it. */
  note: text(1000),
});

export const associationRequest = z.object({
  id: z.string(),
  name: z.string(),
  diseases: z.array(diseaseName),
  ...pageText,
  note: z.string(),
  nickname: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'declined']),
  reason: z.string().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type AssociationRequest = z.infer<typeof associationRequest>;

export const declineInput = z.object({ reason: text(1000), version: basedOnVersion });

export const associationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/associations',
    access: 'public',
    summary: 'List or search associations by name, description or disease',
    query: associationQuery,
    response: pageOf(associationSummary),
    shows: ['associations'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/associations/:id',
    access: 'public',
    summary: 'An association’s page',
    params: idParams,
    response: association,
    shows: ['associations', 'notices'],
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/associations/:id',
    access: 'member',
    summary: 'Edit an association’s page, as its manager',
    params: idParams,
    body: associationInput,
    response: association,
    outdates: ['associations', 'notices:id', 'surveys:id', 'programmes:id'],
  }),
  withEditors: defineRoute({
    method: 'GET',
    path: '/associations/with-editors',
    access: 'editor',
    summary: 'Associations that have no manager',
    query: pageQuery,
    response: pageOf(associationSummary),
    shows: ['associations', 'memberships'],
  }),
};

export const associationRequestRoutes = {
  ask: defineRoute({
    method: 'POST',
    path: '/association-requests',
    access: 'member',
    summary: 'Ask to register an association',
    body: requestInput,
    response: associationRequest,
    status: 201,
    rateLimit: { requests: 20, seconds: 86_400 },
    outdates: ['requests'],
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/association-requests',
    access: 'member',
    summary: 'My requests that are waiting or were declined',
    query: pageQuery,
    response: pageOf(associationRequest),
    shows: ['requests'],
  }),
  withdraw: defineRoute({
    method: 'DELETE',
    path: '/association-requests/:id',
    access: 'member',
    summary: 'Withdraw my request',
    params: idParams,
    response: done,
    outdates: [],
    withdraws: ['requests:id'],
  }),
  waiting: defineRoute({
    method: 'GET',
    path: '/association-requests',
    access: 'editor',
    summary: 'Requests that wait for a decision, oldest first',
    query: pageQuery,
    response: pageOf(associationRequest),
    shows: ['requests'],
  }),
  approve: defineRoute({
    method: 'POST',
    path: '/association-requests/:id/approve',
    access: 'editor',
    summary: 'Register the association under the request’s id, with the asker as its manager',
    params: idParams,
    body: z.object({ version: basedOnVersion }),
    response: done,
    outdates: ['requests:id', 'associations'],
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/association-requests/:id/decline',
    access: 'editor',
    summary: 'Decline a request, with a reason',
    params: idParams,
    body: declineInput,
    response: done,
    outdates: ['requests:id'],
  }),
};
