import * as z from 'zod';
import { basedOnVersion, idParams, optionalText } from './fields';
import { pageOf, pageQuery } from './page';
import { post, writing } from './posts';
import { defineRoute } from './route';

export const MAX_INTRODUCTION_LENGTH = 300;

export const introductionInput = z.object({
  body: optionalText(MAX_INTRODUCTION_LENGTH),
  /** Whether other members can open it, and the list of posts under it, from the nickname. */
  shown: z.boolean(),
  version: basedOnVersion,
});
export type IntroductionInput = z.output<typeof introductionInput>;

const ownIntroduction = z.object({
  body: z.string(),
  shown: z.boolean(),
  underReview: z.boolean(),
  version: z.number(),
});
export type OwnIntroduction = z.infer<typeof ownIntroduction>;

const introduction = writing.extend({ version: z.number() });
export type Introduction = z.infer<typeof introduction>;

export const introductionRoutes = {
  own: defineRoute({
    method: 'GET',
    path: '/me/introduction',
    access: 'member',
    summary: "The member's own introduction, shown or not",
    response: ownIntroduction,
    shows: ['posts'],
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/me/introduction',
    access: 'member',
    summary: "Write one's introduction, and choose whether others see it with one's posts",
    body: introductionInput,
    response: ownIntroduction,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: ['my posts'],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/members/:id',
    access: 'member',
    summary: 'The introduction of a member who chose to show it',
    params: idParams,
    response: introduction,
    shows: ['posts'],
  }),
  posts: defineRoute({
    method: 'GET',
    path: '/members/:id/posts',
    access: 'member',
    summary: 'The posts of a member who chose to show them',
    params: idParams,
    query: pageQuery,
    response: pageOf(post),
    shows: ['posts'],
  }),
};
