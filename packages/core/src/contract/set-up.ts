import * as z from 'zod';
import { catalogueKind } from './catalogues';
import { defineRoute } from './route';

export const setUp = z.object({
  /** The catalogues that still hold only their starter list. */
  unimported: z.array(catalogueKind),
  hasTrials: z.boolean(),
  /** Drafts for diseases that members have chosen. */
  uncheckedIntroductions: z.number(),
  hasNews: z.boolean(),
  hasBackup: z.boolean(),
});
export type SetUp = z.infer<typeof setUp>;

export const setUpRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/editor/set-up',
    access: 'editor',
    summary: 'What is left to set up on this install',
    response: setUp,
    shows: ['catalogues', 'trials', 'guides', 'news', 'newsDesk'],
  }),
};
