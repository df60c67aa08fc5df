import * as z from 'zod';
import { basedOnVersion, done, id, idParams, language, optionalText, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';
import { attachment, attachmentInputs } from './uploads';

export const MAX_DOCUMENTS = 10;
export const MAX_FILES_PER_DOCUMENT = 5;
/** When an application's files are erased. The deadline counts only while it is undecided. */
export const DOCUMENT_DAYS = { afterDecision: 90, afterDeadline: 365 };

const documentName = text(80);

const neededDocument = z.object({ name: documentName, required: z.boolean().default(true) });
export type NeededDocument = z.output<typeof neededDocument>;

export const neededDocuments = z
  .array(neededDocument)
  .max(MAX_DOCUMENTS)
  .check(({ value, issues }) => {
    const at = value.findIndex(({ name }, place) =>
      value.slice(0, place).some((earlier) => earlier.name === name),
    );
    if (at < 0) return;
    issues.push({ code: 'custom', message: 'document_repeated', path: [at, 'name'], input: value });
  });

const sentFile = attachmentInputs(0)
  .unwrap()
  .element.extend({
    /** The name under which the programme asked for it. Null for any other file. */
    document: documentName.nullable().default(null),
  });
export type SentFile = z.output<typeof sentFile>;

export function missingDocuments(
  needed: NeededDocument[],
  files: Pick<SentFile, 'document'>[],
): string[] {
  return needed
    .filter(({ name, required }) => required && !files.some(({ document }) => document === name))
    .map(({ name }) => name);
}

const applicationContent = z.object({
  formText: text(2000),
  contact: optionalText(200),
  /** Left out of an edit, they stay as they are. */
  attachments: z
    .array(sentFile)
    .max((MAX_DOCUMENTS + 1) * MAX_FILES_PER_DOCUMENT)
    .optional(),
  /** To passing all this and the nickname to the association's managers. */
  consent: z.literal(true, 'agree_to_apply'),
});
export const applicationInput = applicationContent.extend({ version: basedOnVersion });
export const newApplication = applicationContent.extend({ id: id.optional() });

/** `incomplete`: the managers have asked for more. */
export const applicationStatus = z.enum(['submitted', 'incomplete', 'accepted', 'declined']);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const decisionInput = z
  .object({
    status: applicationStatus.exclude(['submitted']),
    message: optionalText(1000),
    version: basedOnVersion,
  })
  .refine(({ status, message }) => status !== 'incomplete' || message !== null, {
    path: ['message'],
    error: 'required',
  });

export const application = z.object({
  id: z.string(),
  formText: z.string(),
  contact: z.string().nullable(),
  attachments: z.array(attachment.extend({ document: z.string().nullable() })),
  attachmentsKeptUntil: z.string().nullable(),
  attachmentsErasedAt: z.string().nullable(),
  /** The editors have appointed a manager since, and it is closed until the applicant agrees. */
  awaitsAgreement: z.boolean(),
  status: applicationStatus,
  /** From the managers, with their decision. */
  message: z.string().nullable(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  version: z.number(),
});
export type Application = z.infer<typeof application>;

export const isDecided = ({ status }: Pick<Application, 'status'>): boolean =>
  status === 'accepted' || status === 'declined';

/**
 * What an applicant can do, given whether the deadline is still ahead. One who was declined cannot
 * start afresh by withdrawing. After the deadline, nobody has to leave documents with managers who
 * have not decided, or an application with managers whom they have not agreed to.
 */
export function applicantMay(
  { status, attachments, awaitsAgreement }: Application,
  open: boolean,
): { edit: boolean; withdraw: boolean } {
  const asked = status === 'incomplete';
  const documentsWait = status === 'submitted' && attachments.length > 0;
  return {
    edit: asked || (open && status === 'submitted'),
    withdraw: open ? status !== 'declined' : asked || documentsWait || awaitsAgreement,
  };
}

export const receivedApplication = application.extend({ nickname: z.string().nullable() });
export type ReceivedApplication = z.infer<typeof receivedApplication>;

export const sentApplication = application.extend({
  programmeId: z.string(),
  title: z.string(),
  associationName: z.string(),
});
export type SentApplication = z.infer<typeof sentApplication>;

export const applicationQuery = pageQuery.extend({ status: applicationStatus.optional() });

const onOne = { access: 'member', params: idParams } as const;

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
    summary: 'Edit my undecided application before the deadline, or when asked for more',
    body: applicationInput,
    response: application,
    // The journal keeps each wording for restores.
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: [],
    withdraws: ['applications:id'],
  }),
  agree: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/applications/:id/agreement',
    summary: 'Open my application to the managers whom the editors have appointed since',
    response: application,
    outdates: ['programmes', 'applications'],
  }),
  withdraw: defineRoute({
    ...onOne,
    method: 'DELETE',
    path: '/applications/:id',
    summary: 'Withdraw and erase my application, with its documents',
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
    summary:
      'Accept, decline, ask for more or correct the message, as a manager. The applicant is told',
    body: decisionInput,
    response: application,
    rateLimit: { requests: 600, seconds: 600 },
    outdates: ['programmes', 'applications'],
  }),
};
