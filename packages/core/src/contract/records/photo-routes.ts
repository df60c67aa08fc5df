import * as z from 'zod';
import { done, id, idParams } from '../fields';
import { imageSize, MAX_IMAGE_BYTES } from '../images';
import { defineRoute } from '../route';

export const MAX_PHOTOS_ASKED = 500;

export const photoRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/records/photos/:id',
    access: 'member',
    summary: 'Upload the picture of a photo record that has been pushed. The first one stands',
    outdates: [],
    params: idParams,
    upload: { maxBytes: MAX_IMAGE_BYTES },
    response: done,
    rateLimit: { requests: 600, seconds: 3600 },
  }),
  read: defineRoute({
    method: 'GET',
    path: '/records/photos/:id',
    access: 'member',
    summary: 'The picture of one of your own photo records',
    shows: [],
    params: idParams,
    query: z.object({ size: imageSize.default('full') }),
    response: 'file',
    rateLimit: { requests: 6000, seconds: 3600 },
  }),
  missing: defineRoute({
    method: 'POST',
    path: '/records/photos/missing',
    access: 'member',
    summary: 'Which of these photo records have no picture here',
    outdates: [],
    body: z.object({ ids: z.array(id).max(MAX_PHOTOS_ASKED) }),
    response: z.object({ ids: z.array(z.string()) }),
  }),
};
