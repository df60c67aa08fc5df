import * as z from 'zod';
import { application, applicationStatus, neededDocuments } from './applications';
import { host } from './associations';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, instant, optionalText, text } from './fields';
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
  /** Left out of an edit, they stay as they are. */
  documents: neededDocuments.optional(),
  deadline: instant,
  places: z.int().min(1).max(1_000_000).nullable().default(null),
});
export const programmeInput = programmeContent.extend({ version: basedOnVersion });
export const newProgramme = programmeContent.extend({ id: id.optional() });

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
  documents: z.array(z.object({ name: z.string(), required: z.boolean() })),
  myApplication: application.nullable(),
  /** For managers. */
  applicationCount: z.number().nullable(),
  /** Those among them that await their applicant's agreement, and cannot be read. */
  closedCount: z.number(),
  version: z.number(),
});
export type Programme = z.infer<typeof programme>;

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
