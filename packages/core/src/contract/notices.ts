import * as z from 'zod';
import { host } from './associations';
import { comment, commentInput, threadQuery } from './comments';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';
import { attachment, attachmentInputs } from './uploads';

export const MAX_NOTICE_FILES = 10;

export const noticeErrors = defineErrors({
  not_a_campaign: [409, 'This notice does not collect support.'],
});

const noticeContent = z.object({
  title: text(120),
  body: text(10_000),
  membersOnly: z.boolean().default(true),
  pinned: z.boolean().default(false),
  /** Members can add their support to it. */
  campaign: z.boolean().default(false),
  /** Left out of an edit, they stay as they are. */
  attachments: attachmentInputs(MAX_NOTICE_FILES).unwrap().optional(),
});
export const noticeInput = noticeContent.extend({ version: basedOnVersion });
export const newNotice = noticeContent.extend({ id: id.optional() });

export const noticeSummary = z.object({
  id: z.string(),
  title: z.string(),
  membersOnly: z.boolean(),
  pinned: z.boolean(),
  campaign: z.boolean(),
  supportCount: z.number(),
  publishedAt: z.string(),
});
export type NoticeSummary = z.infer<typeof noticeSummary>;

export const notice = noticeSummary.extend({
  association: host,
  body: z.string(),
  attachments: z.array(attachment),
  editedAt: z.string().nullable(),
  supported: z.boolean(),
  version: z.number(),
});
export type Notice = z.infer<typeof notice>;

export const noticeRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/associations/:id/notices',
    access: 'public',
    summary: 'The notices that the viewer may read, pinned ones first',
    params: idParams,
    query: pageQuery,
    response: pageOf(noticeSummary),
    shows: ['notices'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/notices/:id',
    access: 'public',
    summary: 'A notice',
    params: idParams,
    response: notice,
    shows: ['notices'],
  }),
  host: defineRoute({
    method: 'GET',
    path: '/notices/:id/association',
    access: 'public',
    summary: 'Whose notice this is, also for those who may not read it',
    params: idParams,
    response: host,
    shows: ['notices'],
  }),
  publish: defineRoute({
    method: 'POST',
    path: '/associations/:id/notices',
    access: 'member',
    summary: 'Publish a notice and notify the members, as a manager',
    params: idParams,
    body: newNotice,
    response: notice,
    status: 201,
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: ['notices'],
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/notices/:id',
    access: 'member',
    summary: 'Edit a notice, as a manager',
    params: idParams,
    body: noticeInput,
    response: notice,
    outdates: ['notices'],
    withdraws: ['notices:id'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/notices/:id',
    access: 'member',
    summary: 'Delete a notice and its notifications, as a manager',
    params: idParams,
    response: done,
    outdates: [],
    withdraws: ['notices:id'],
  }),
  support: defineRoute({
    method: 'PUT',
    path: '/notices/:id/support',
    access: 'member',
    summary: 'Add my support to a campaign, or take it back',
    params: idParams,
    body: z.object({ supported: z.boolean() }),
    response: notice,
    outdates: ['notices'],
  }),
  withdrawSupport: defineRoute({
    method: 'DELETE',
    path: '/associations/:id/support',
    access: 'member',
    summary: 'Take back my support for all of an association’s campaigns, also after leaving it',
    params: idParams,
    response: done,
    outdates: ['notices'],
  }),
};

/** Editing, deleting and reporting one go by the community's routes. */
export const noticeCommentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notices/:id/comments',
    access: 'member',
    summary: 'A notice’s comments by thread, for the association’s members',
    params: idParams,
    query: threadQuery,
    response: pageOf(comment),
    shows: ['posts', 'notices'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/notices/:id/comments',
    access: 'member',
    summary: 'Comment on a notice, or reply to a comment, as a member of its association',
    params: idParams,
    body: commentInput,
    response: comment,
    status: 201,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: ['posts:id', 'my posts'],
  }),
};
