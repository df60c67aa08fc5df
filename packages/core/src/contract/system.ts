import * as z from 'zod';
import { defineErrors } from './errors';
import { defineRoute } from './route';

export const spaceErrors = defineErrors({
  server_full: [503, 'The server’s disk is nearly full. Reading, signing in and deleting work.'],
  account_full: [413, 'The account holds all the photos and posts that it may. Delete some.'],
  association_full: [413, 'The association holds all the notices and surveys that it may.'],
});

export const systemRoutes = {
  health: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server and its database answer, and can save',
    response: z.object({ status: z.literal('ok'), time: z.string() }),
    shows: [],
  }),
  openApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI 3.1 document',
    response: z.looseObject({ openapi: z.string() }),
    shows: [],
  }),
};
