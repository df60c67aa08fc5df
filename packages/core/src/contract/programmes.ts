import * as z from 'zod';
import { host } from './associations';
import { defineErrors } from './errors';
import {
  basedOnVersion,
  done,
  id,
  idParams,
  instant,
  language,
  optionalText,
  text,
} from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const programmeErrors = defineErrors({
  deadline_passed: [409, 'The deadline has passed.'],
  already_applied: [409, 'This member has already applied.'],
  application_decided: [409, 'This application has already been decided.'],
  no_places_left: [409, 'Every place is taken.'],
  programme_has_applications: [409, 'A programme with applications cannot be deleted.'],
});

const programmeContent = z.object({
  title: text(120),
  eligibility: text(3000),
  benefit: text(3000),
  /** What applicants are asked to write. */
  prompt: optionalText(500),
  deadline: instant,
  places: z.int().min(1).max(1_000_000).nullable().default(null),
});
export const programmeInput = programmeContent.extend({ version: basedOnVersion });
export const newProgramme = programmeContent.extend({ id: id.optional() });

const applicationContent = z.object({
  formText: text(2000),
  contact: optionalText(200),
  /** To passing the nickname, the text and the contact to the association's managers. */
  consent: z.literal(true, 'agree_to_apply'),
});
export const applicationInput = applicationContent.extend({ version: basedOnVersion });
export const newApplication = applicationContent.extend({ id: id.optional() });

export const applicationStatus = z.enum(['submitted', 'accepted', 'declined']);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const decisionInput = z.object({
  status: applicationStatus.exclude(['submitted']),
  message: optionalText(1000),
  version: basedOnVersion,
});

export const application = z.object({
  id: z.string(),
  formText: z.string(),
  contact: z.string().nullable(),
  status: applicationStatus,
  /** From the managers, with their decision. */
  message: z.string().nullable(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  version: z.number(),
});
export type Application = z.infer<typeof application>;

export const receivedApplication = application.extend({ nickname: z.string().nullable() });
export type ReceivedApplication = z.infer<typeof receivedApplication>;

export const sentApplication = application.extend({
  programmeId: z.string(),
  title: z.string(),
  associationName: z.string(),
});
export type SentApplication = z.infer<typeof sentApplication>;

export const programmeSummary = z.object({
  id: z.string(),
  title: z.string(),
  deadline: z.string(),
  /** The deadline is still ahead, by the server's clock. */
  open: z.boolean(),
  places: z.number().nullable(),
  acceptedCount: z.number(),
  myStatus: applicationStatus.nullable(),
});
export type ProgrammeSummary = z.infer<typeof programmeSummary>;

export const programme = programmeSummary.extend({
  association: host,
  eligibility: z.string(),
  benefit: z.string(),
  prompt: z.string().nullable(),
  myApplication: application.nullable(),
  /** For managers. */
  applicationCount: z.number().nullable(),
  version: z.number(),
});
export type Programme = z.infer<typeof programme>;

export const applicationQuery = pageQuery.extend({ status: applicationStatus.optional() });

const onOne = { access: 'member', params: idParams } as const;

export const programmeRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/associations/:id/programmes',
    access: 'public',
    summary: 'An association’s support programmes, latest deadline first',
    params: idParams,
    query: pageQuery,
    response: pageOf(programmeSummary),
    shows: ['programmes'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/programmes/:id',
    access: 'public',
    summary: 'A programme, with my application to it',
    params: idParams,
    response: programme,
    shows: ['programmes', 'applications'],
  }),
  publish: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/associations/:id/programmes',
    summary: 'Publish a programme and notify the members, as a manager',
    body: newProgramme,
    response: programme,
    status: 201,
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: ['programmes'],
  }),
  edit: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/programmes/:id',
    summary: 'Edit a programme, as a manager. A past deadline ends applications',
    body: programmeInput,
    response: programme,
    outdates: ['programmes'],
    withdraws: ['programmes:id'],
  }),
  remove: defineRoute({
    ...onOne,
    method: 'DELETE',
    path: '/programmes/:id',
    summary: 'Delete a programme that has no application, as a manager',
    response: done,
    outdates: ['applications'],
    withdraws: ['programmes:id'],
  }),
};

export const applicationRoutes = {
  apply: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/programmes/:id/applications',
    summary: 'Apply, once, before the deadline',
    body: newApplication,
    response: application,
    status: 201,
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: ['programmes', 'applications'],
  }),
  edit: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/applications/:id',
    summary: 'Edit my undecided application before the deadline',
    body: applicationInput,
    response: application,
    outdates: [],
    withdraws: ['applications:id'],
  }),
  withdraw: defineRoute({
    ...onOne,
    method: 'DELETE',
    path: '/applications/:id',
    summary: 'Withdraw and erase my application before the deadline',
    response: done,
    outdates: ['programmes'],
    withdraws: ['applications:id'],
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/applications',
    access: 'member',
    summary: 'My applications, newest first',
    query: pageQuery,
    response: pageOf(sentApplication),
    shows: ['applications', 'programmes'],
  }),
  received: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/programmes/:id/applications',
    summary: 'A programme’s applications in order of arrival, for managers',
    query: applicationQuery,
    response: pageOf(receivedApplication),
    shows: ['applications'],
  }),
  csv: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/programmes/:id/applications.csv',
    summary: 'The same as CSV, for managers',
    query: z.object({ language: language.default('en') }),
    response: 'file',
    rateLimit: { requests: 60, seconds: 3600 },
    shows: [],
  }),
  decide: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/applications/:id/decision',
    summary: 'Accept or decline an application and notify the applicant, as a manager',
    body: decisionInput,
    response: application,
    rateLimit: { requests: 600, seconds: 600 },
    outdates: ['programmes', 'applications'],
  }),
};
