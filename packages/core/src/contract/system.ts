import * as z from 'zod';
import { defineRoute } from './route';

export const systemRoutes = {
  health: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server and its database answer',
    response: z.object({ status: z.literal('ok'), time: z.string() }),
  }),
  openApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI 3.1 document',
    response: z.looseObject({ openapi: z.string() }),
  }),
};
