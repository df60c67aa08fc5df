import * as z from 'zod';
import { instant } from './fields';
import { defineRoute } from './route';

/** A `Change` as devices are told of it. It names no member, and only the end of an id. */
const toldChange = z.object({
  subject: z.string(),
  id: z.string().optional(),
  withdrawn: z.boolean().optional(),
  values: z.record(z.string(), z.union([z.number(), z.boolean()])).optional(),
  /** When it was withdrawn. A device that hears of it twice acts once. */
  at: instant.optional(),
});
export type ToldChange = z.infer<typeof toldChange>;

export const changeRoutes = {
  withdrawals: defineRoute({
    method: 'GET',
    path: '/withdrawals',
    access: 'public',
    summary: 'What a device must erase, of all that was withdrawn since it last asked',
    query: z.object({ since: instant }),
    response: z.object({ changes: z.array(toldChange), nextSince: instant }),
    shows: [],
  }),
};
