import * as z from 'zod';
import { basedOnVersion, done, id, idParams, text } from './fields';
import { pageOf, pageQuery } from './page';
import { badge, writing } from './posts';
import { defineRoute } from './route';
import { attachment, attachmentInputs } from './uploads';

export const MAX_COMMENT_LENGTH = 5000;
export const MAX_COMMENT_PHOTOS = 4;

/** What comments can be written under. */
const hostName = z.enum(['post', 'notice']);
export type HostName = z.infer<typeof hostName>;

export const comment = writing.extend({
  host: hostName.default('post'),
  /** The id of the post or notice. */
  postId: z.string(),
  attachments: z.array(attachment).default([]),
  /** The comment that starts this one's thread. Threads are one level deep. */
  parentId: z.string().nullable(),
  /** Written by the post's author. */
  byAuthor: z.boolean(),
  version: z.number(),
});
export type Comment = z.infer<typeof comment>;

export const ownComment = comment.extend({
  /** Null when the post is deleted or hidden. */
  postTitle: z.string().nullable(),
  accepted: z.boolean(),
});
export type OwnComment = z.infer<typeof ownComment>;

export const commentEdit = z.object({
  body: text(MAX_COMMENT_LENGTH),
  /** Left out, the photos stay as they are. */
  attachments: attachmentInputs(MAX_COMMENT_PHOTOS).unwrap().optional(),
  version: basedOnVersion,
});
export type CommentEdit = z.output<typeof commentEdit>;

export const commentInput = commentEdit.omit({ version: true }).extend({
  /** Chosen by the sender, so that a retry makes no second comment. */
  id: id.optional(),
  /** The comment that this one replies to. */
  parentId: id.nullish(),
  badge: badge.nullish(),
  attachments: attachmentInputs(MAX_COMMENT_PHOTOS),
});
export type CommentInput = z.output<typeof commentInput>;

export const threadQuery = pageQuery.extend({
  /** Starts at this comment, under the first of its thread. */
  from: id.optional(),
});
export type ThreadQuery = z.output<typeof threadQuery>;

export const commentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/posts/:id/comments',
    access: 'member',
    summary: "A post's comments by thread: the accepted answer first, then the oldest",
    params: idParams,
    query: threadQuery,
    response: pageOf(comment),
    shows: ['posts'],
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/comments',
    access: 'member',
    summary: "The member's own answers and comments",
    query: pageQuery,
    response: pageOf(ownComment),
    shows: ['posts'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/posts/:id/comments',
    access: 'member',
    summary: 'Answer a post, or reply to a comment',
    params: idParams,
    body: commentInput,
    response: comment,
    status: 201,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: ['posts:id', 'my posts'],
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/comments/:id',
    access: 'member',
    summary: "Edit one's own comment",
    params: idParams,
    body: commentEdit,
    response: comment,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: [],
    withdraws: ['posts:id'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/comments/:id',
    access: 'member',
    summary: "Delete one's own comment",
    params: idParams,
    response: done,
    outdates: ['posts'],
    withdraws: ['posts:id'],
  }),
  accept: defineRoute({
    method: 'PUT',
    path: '/posts/:id/accepted-answer',
    access: 'member',
    summary: "Accept an answer to one's own question, or with null take that back",
    params: idParams,
    body: z.object({ commentId: id.nullable() }),
    response: done,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: ['posts:id'],
  }),
};
