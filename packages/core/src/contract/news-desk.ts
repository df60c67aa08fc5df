import * as z from 'zod';
import { disease, diseaseName } from './diseases';
import { done, idParams, searchTerm } from './fields';
import { newsNote, newsSummary } from './news';
import { correctionInput, draftInput, newsDraft, publishInput } from './news-content';
import { retractionInput, versioned } from './news-content';
import { review } from './news-review';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

const newsStatus = z.enum(['draft', 'scheduled', 'published', 'retracted']);
export type NewsStatus = z.infer<typeof newsStatus>;

/** A state, or the drafts and scheduled summaries that wait for a review. */
export const deskFilter = z.enum(['draft', 'in_review', 'scheduled', 'published', 'retracted']);
export type DeskFilter = z.infer<typeof deskFilter>;

export const leadStatus = z.enum(['new', 'started', 'dismissed']);
export type LeadStatus = z.infer<typeof leadStatus>;

/** A record from a source file. Only editors see one: its abstract is the publisher's. */
const lead = z.object({
  id: z.string(),
  status: leadStatus,
  title: z.string(),
  sourceName: z.string().nullable(),
  sourceDate: z.string().nullable(),
  link: z.string().nullable(),
  abstract: z.string().nullable(),
  diseases: z.array(diseaseName),
  newsId: z.string().nullable(),
});
export type Lead = z.infer<typeof lead>;

/** A summary's content at one version, with the names behind its ids. */
const edition = z.object({
  version: z.number(),
  content: newsDraft,
  diseases: z.array(disease),
  trials: newsSummary.shape.trials,
  /** The nickname of whoever saved it. */
  editor: z.string().nullable(),
  savedAt: z.string(),
});
export type NewsEdition = z.infer<typeof edition>;

const deskSummary = edition.extend({
  id: z.string(),
  status: newsStatus,
  /** When it was published, or is to be. */
  publishedAt: z.string().nullable(),
  corrections: z.array(newsNote),
  retraction: newsNote.nullable(),
  review: review.nullable(),
  /** How many members have opened it, and how many keep it bookmarked. */
  reads: z.number(),
  bookmarks: z.number(),
});
export type DeskSummary = z.infer<typeof deskSummary>;

const revision = edition.extend({
  id: z.string(),
  action: z.enum(['saved', 'scheduled', 'unscheduled', 'published', 'corrected', 'retracted']),
});
export type NewsRevision = z.infer<typeof revision>;

const deskCoverage = z.object({
  /** Longest without news first. */
  enabled: z.array(z.object({ disease: diseaseName, lastPublishedAt: z.string().nullable() })),
  /** The most requested of the diseases that get no news. */
  requested: z.array(z.object({ disease: diseaseName, requests: z.number() })),
});
export type DeskCoverage = z.infer<typeof deskCoverage>;

const onOne = { access: 'editor', params: idParams } as const;
const change = { ...onOne, method: 'POST', response: deskSummary } as const;

export const newsDeskRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/news-desk/summaries',
    access: 'editor',
    summary: 'The summaries in one state, the latest changed first',
    query: pageQuery.extend({ status: deskFilter, q: searchTerm }),
    response: pageOf(deskSummary),
    shows: ['newsDesk'],
  }),
  get: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/news-desk/summaries/:id',
    summary: 'One summary in any state, with the lead that it was started from',
    response: deskSummary.extend({ lead: lead.nullable() }),
    shows: ['newsDesk'],
  }),
  saveDraft: defineRoute({
    ...change,
    method: 'PUT',
    path: '/news-desk/summaries/:id',
    summary: 'Create or save a draft, or save a fix to a scheduled summary',
    body: draftInput,
    outdates: ['newsDesk'],
  }),
  publish: defineRoute({
    ...change,
    path: '/news-desk/summaries/:id/publish',
    summary: 'Publish a summary now, or at `publishAt`',
    body: publishInput,
    outdates: ['newsDesk', 'news'],
  }),
  unschedule: defineRoute({
    ...change,
    path: '/news-desk/summaries/:id/unschedule',
    summary: 'Turn a scheduled summary back into a draft',
    body: versioned,
    outdates: ['newsDesk'],
  }),
  correct: defineRoute({
    ...change,
    path: '/news-desk/summaries/:id/correct',
    summary: 'Change a published summary, with a note for its readers',
    body: correctionInput,
    outdates: ['newsDesk', 'news'],
    withdraws: ['news:id'],
  }),
  retract: defineRoute({
    ...change,
    path: '/news-desk/summaries/:id/retract',
    summary: 'Withdraw a published summary for good, with a note for its readers',
    body: retractionInput,
    outdates: ['newsDesk'],
    withdraws: ['news:id'],
  }),
  deleteDraft: defineRoute({
    ...onOne,
    method: 'DELETE',
    path: '/news-desk/summaries/:id',
    summary: 'Delete a draft. Its lead returns to the inbox',
    body: versioned,
    response: done,
    outdates: ['newsDesk'],
  }),
  revisions: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/news-desk/summaries/:id/revisions',
    summary: 'The earlier versions of a summary, newest first',
    query: pageQuery,
    response: pageOf(revision),
    shows: ['newsDesk'],
  }),
  leads: defineRoute({
    method: 'GET',
    path: '/news-desk/leads',
    access: 'editor',
    summary: 'The inbox of imported sources, the latest imported first',
    query: pageQuery.extend({ status: leadStatus.default('new') }),
    response: pageOf(lead),
    shows: ['newsDesk'],
  }),
  dismissLead: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/news-desk/leads/:id/dismissed',
    summary: 'Dismiss a lead, or return it to the inbox',
    body: z.object({ dismissed: z.boolean() }),
    response: done,
    outdates: ['newsDesk'],
  }),
  startFromLead: defineRoute({
    ...change,
    path: '/news-desk/leads/:id/summary',
    summary: 'Start a draft from a lead, or get the one already started',
    outdates: ['newsDesk'],
  }),
  coverage: defineRoute({
    method: 'GET',
    path: '/news-desk/diseases',
    access: 'editor',
    summary: 'The diseases with news, and those that members have asked for',
    response: deskCoverage,
    shows: ['newsDesk'],
  }),
  setEnabled: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/news-desk/diseases/:id',
    summary: 'Switch news on or off for a disease',
    body: z.object({ newsEnabled: z.boolean() }),
    response: done,
    outdates: ['newsDesk', 'news', 'catalogues'],
  }),
};
