import * as z from 'zod';
import { isBlank } from '../rules/text/text';
import { basedOnVersion, id, idParams, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

/** Every step but a comment changes where the review stands. */
const reviewAction = z.enum(['requested', 'commented', 'approved', 'returned', 'cancelled']);
export type ReviewAction = z.infer<typeof reviewAction>;

export const reviewStep = z.object({
  id: z.string(),
  action: reviewAction,
  /** Who took the step. Null once their account has gone. */
  editorId: z.string().nullable(),
  editor: z.string().nullable(),
  /** The nickname of whoever was asked. */
  reviewer: z.string().nullable(),
  note: z.string(),
  createdAt: z.string(),
});
export type ReviewStep = z.infer<typeof reviewStep>;

/** Where a review stands, with the step that brought it there. */
export const review = reviewStep.extend({
  /** `changed` was approved and then edited. `unanswered` was published while it waited. */
  state: z.enum(['waiting', 'returned', 'approved', 'changed', 'unanswered']),
});
export type Review = z.infer<typeof review>;

export const reviewInput = z
  .object({
    id: id.optional(),
    action: reviewAction,
    /** The colleague to ask. */
    reviewerId: id.nullish(),
    note: text(2000, 0).default(''),
    /** A decision holds for the version that was read. */
    version: basedOnVersion,
  })
  .superRefine(({ action, reviewerId, note }, context) => {
    const reportMissing = (name: string): void =>
      context.addIssue({ code: 'custom', message: 'required', path: [name] });
    if (action === 'requested' && !reviewerId) reportMissing('reviewerId');
    if ((action === 'commented' || action === 'returned') && isBlank(note)) reportMissing('note');
  });
export type ReviewInput = z.output<typeof reviewInput>;

const team = z.object({
  /** The other editors. */
  colleagues: z.array(z.object({ id: z.string(), nickname: z.string() })),
  /** The reviewer's credential that the caller last typed, or ''. */
  credential: z.string(),
});
export type Team = z.infer<typeof team>;

const onReview = {
  path: '/news-desk/summaries/:id/review',
  access: 'editor',
  params: idParams,
} as const;

export const newsReviewRoutes = {
  team: defineRoute({
    method: 'GET',
    path: '/news-desk/team',
    access: 'editor',
    summary: 'The other editors, and the credential that I last typed',
    response: team,
    shows: ['newsDesk'],
  }),
  steps: defineRoute({
    ...onReview,
    method: 'GET',
    summary: 'A summary’s review requests, comments and decisions, newest first',
    query: pageQuery,
    response: pageOf(reviewStep),
    shows: ['newsDesk'],
  }),
  addStep: defineRoute({
    ...onReview,
    method: 'POST',
    summary: 'Ask a colleague for a review, comment, approve, ask for changes or cancel',
    body: reviewInput,
    response: reviewStep,
    status: 201,
    outdates: ['newsDesk'],
  }),
};
