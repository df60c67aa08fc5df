import * as z from 'zod';
import { diseaseName } from './diseases';
import { defineErrors } from './errors';
import {
  basedOnVersion,
  done,
  id,
  idParams,
  instant,
  optionalText,
  queryFlag,
  queryList,
  searchTerm,
  text,
  webLink,
} from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const trialStatus = z.enum([
  'recruiting',
  'not_yet_recruiting',
  'enrolling_by_invitation',
  'active_not_recruiting',
  'completed',
  'suspended',
  'terminated',
  'withdrawn',
  'expanded_access',
  'expanded_access_paused',
  'expanded_access_ended',
  'approved',
  'unknown',
]);
export type TrialStatus = z.infer<typeof trialStatus>;

export const trialPhase = z.enum(['early_1', '1', '1/2', '2', '2/3', '3', '4', 'n/a']);
export type TrialPhase = z.infer<typeof trialPhase>;

/** ISO 3166-1 alpha-2. */
const countryCode = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

const location = z.object({ place: z.string(), country: z.string().nullable() });
export type TrialLocation = z.infer<typeof location>;

export const trialSummary = z.object({
  id: z.string(),
  registryId: z.string(),
  title: z.string(),
  sponsor: z.string().nullable(),
  /** Null when no file has given it. */
  phase: trialPhase.nullable(),
  status: trialStatus,
  countries: z.array(z.string()),
  diseaseIds: z.array(z.string()),
  /** The registry's day of last update. For an editor's own record, the moment of its last change. */
  updatedAt: z.string().nullable(),
  /** When it was added here. Null for an imported study that has ended, which is news to nobody. */
  newSince: z.string().nullable().default(null),
});
export type TrialSummary = z.infer<typeof trialSummary>;

export const trial = trialSummary.extend({
  summary: z.string().nullable(),
  intervention: z.string().nullable(),
  enrolment: z.number().nullable(),
  conditions: z.array(z.string()),
  locations: z.array(location),
  diseases: z.array(diseaseName),
  link: z.string().nullable(),
  /** When a ClinicalTrials.gov file last changed it. Null for an editor's own record. */
  importedAt: z.string().nullable(),
  edited: z.boolean(),
  /** The latest of an editor's changes that still stand. */
  editedAt: z.string().nullable().default(null),
  following: z.boolean(),
  version: z.number(),
});
export type Trial = z.infer<typeof trial>;

export const trialInput = z.object({
  registryId: text(60),
  title: text(600),
  diseaseIds: z.array(id).max(100),
  summary: optionalText(10_000),
  intervention: optionalText(10_000),
  sponsor: optionalText(300),
  phase: trialPhase.nullable(),
  status: trialStatus,
  countries: z.array(countryCode).max(250),
  /** Left out, the stored ones stay. */
  locations: z
    .array(z.object({ place: text(600), country: countryCode.nullable() }))
    .max(5000)
    .optional(),
  enrolment: z.int().min(0).max(100_000_000).nullable(),
  link: webLink.nullable().optional(),
});
export type TrialInput = z.output<typeof trialInput>;

export const trialFilter = z.object({
  diseaseId: queryList(id, 20).optional(),
  status: trialStatus.optional(),
  /** A phase also finds the combined phases that hold it. */
  phase: trialPhase.optional(),
  country: countryCode.optional(),
  following: queryFlag.optional(),
  newSince: instant.optional(),
  q: searchTerm,
});

export const country = z.object({
  code: z.string(),
  nameKo: z.string(),
  nameEn: z.string(),
  hasTrials: z.boolean(),
});
export type Country = z.infer<typeof country>;

export const unlinkedCondition = z.object({ id: z.string(), name: z.string(), trials: z.number() });
export type UnlinkedCondition = z.infer<typeof unlinkedCondition>;

const conditionLink = z.object({ id: z.string(), name: z.string(), disease: diseaseName });
export type ConditionLink = z.infer<typeof conditionLink>;

export const trialErrors = defineErrors({
  registry_id_taken: [409, 'Another trial has this registry id.'],
});

const maxBodyBytes = 2_000_000;

export const trialRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/trials',
    access: 'public',
    summary: 'Search and filter trials, last updated first',
    query: pageQuery.extend(trialFilter.shape),
    response: pageOf(trialSummary),
    shows: ['trials'],
  }),
  countries: defineRoute({
    method: 'GET',
    path: '/trials/countries',
    access: 'public',
    summary: 'Every country’s code and names, and whether it has trials',
    response: pageOf(country),
    shows: ['trials'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/trials/:id',
    access: 'public',
    summary: 'One trial',
    params: idParams,
    response: trial,
    shows: ['trials'],
  }),
  follow: defineRoute({
    method: 'PUT',
    path: '/trials/:id/follow',
    access: 'member',
    summary: 'Follow a trial, or stop',
    params: idParams,
    body: z.object({ following: z.boolean() }),
    response: done,
    outdates: ['my trials'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/trials',
    access: 'editor',
    summary: 'Add a trial, and alert the members with its diseases',
    body: trialInput.extend({ id: id.optional() }),
    maxBodyBytes,
    response: trial,
    status: 201,
    outdates: ['trials'],
  }),
  update: defineRoute({
    method: 'PUT',
    path: '/trials/:id',
    access: 'editor',
    summary: 'Change a trial. A new status alerts its followers',
    params: idParams,
    body: trialInput.extend({ version: basedOnVersion }),
    maxBodyBytes,
    response: trial,
    outdates: ['trials'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/trials/:id',
    access: 'editor',
    summary: 'Delete a trial, with its follows and alerts',
    params: idParams,
    body: z.object({ version: basedOnVersion }),
    response: done,
    outdates: ['trials'],
    withdraws: ['trials:id', 'news:id'],
  }),
  unlinked: defineRoute({
    method: 'GET',
    path: '/trial-conditions',
    access: 'editor',
    summary: 'The conditions that name no known disease, commonest first. Search to see the rest',
    query: pageQuery.pick({ limit: true }).extend({ q: searchTerm }),
    response: pageOf(unlinkedCondition),
    shows: ['trials'],
  }),
  link: defineRoute({
    method: 'POST',
    path: '/trial-conditions',
    access: 'editor',
    summary: 'Link a condition to a disease, for today’s trials and later imports',
    body: z.object({ name: text(300), diseaseId: id }),
    response: done,
    outdates: ['trials'],
  }),
  links: defineRoute({
    method: 'GET',
    path: '/trial-conditions/links',
    access: 'editor',
    summary: 'The conditions that editors have linked',
    query: pageQuery.extend({ q: searchTerm }),
    response: pageOf(conditionLink),
    shows: ['trials'],
  }),
  unlink: defineRoute({
    method: 'DELETE',
    path: '/trial-conditions/links',
    access: 'editor',
    summary: 'Remove a link, and its disease from the trials that had it only through that',
    body: z.object({ id: text(600), diseaseId: id }),
    response: done,
    outdates: ['trials'],
  }),
};
