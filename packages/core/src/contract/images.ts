import * as z from 'zod';
import { defineErrors } from './errors';
import { idParams } from './fields';
import { defineRoute } from './route';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const imageErrors = defineErrors({
  not_an_image: [400, 'The file is not a whole JPEG, PNG, WebP, GIF or AVIF image.'],
  heic_image: [400, 'HEIC is not read here. Save the photo as JPEG.'],
  too_many_pixels: [
    400,
    'The image has more than 120 million pixels, or more than its format can have here.',
  ],
});

export const image = z.object({ id: z.string(), width: z.number(), height: z.number() });
export type Image = z.infer<typeof image>;

export const imageSize = z.enum(['full', 'thumbnail']);
export type ImageSize = z.infer<typeof imageSize>;

export const imageRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/images',
    access: 'member',
    summary: 'Upload an image to attach. It is stored upright, as JPEG, with no metadata',
    upload: { maxBytes: MAX_IMAGE_BYTES },
    response: image,
    status: 201,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: [],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/images/:id',
    access: 'member',
    summary: 'An image, for its uploader and for those who may see what holds it',
    params: idParams,
    query: z.object({ size: imageSize.default('full') }),
    response: 'file',
    shows: [],
  }),
};
