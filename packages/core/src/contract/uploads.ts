import * as z from 'zod';
import { defineErrors } from './errors';
import { id, idParams, optionalText, text } from './fields';
import { defineRoute } from './route';

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
const MAX_DESCRIPTION = 300;
const MAX_FILE_NAME = 255;

export const documentErrors = defineErrors({
  not_a_pdf: [400, 'The file is not a whole PDF.'],
});

/** A photo or a PDF, as the thing that holds it lists it. */
export const attachment = z.object({
  id: z.string(),
  /** A PDF's file name. Null for a photo. */
  pdfName: z.string().nullable(),
  bytes: z.number(),
  /** Zero for a PDF. */
  width: z.number(),
  height: z.number(),
  description: z.string().nullable(),
});
export type Attachment = z.infer<typeof attachment>;

const attachmentInput = z.object({ id, description: optionalText(MAX_DESCRIPTION) });
export type AttachmentInput = z.output<typeof attachmentInput>;

/** A body's list of uploads, in the order in which they are shown. */
export function attachmentInputs(most: number): z.ZodDefault<z.ZodArray<typeof attachmentInput>> {
  return z.array(attachmentInput).max(most).default([]);
}

export const documentRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/documents',
    access: 'member',
    summary: 'Upload a PDF to attach. It is known by its content, and stored as it is',
    query: z.object({ name: text(MAX_FILE_NAME).optional() }),
    upload: { maxBytes: MAX_DOCUMENT_BYTES },
    response: attachment,
    status: 201,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: [],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/documents/:id',
    access: 'member',
    summary: 'A PDF as a download, for its uploader and for those who may see what holds it',
    params: idParams,
    response: 'file',
    rateLimit: { requests: 600, seconds: 3600 },
    shows: [],
  }),
};
