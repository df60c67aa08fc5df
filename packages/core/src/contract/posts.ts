import * as z from 'zod';
import { diseaseName } from './diseases';
import { defineErrors } from './errors';
import {
  basedOnVersion,
  done,
  id,
  idParams,
  optionalText,
  queryFlag,
  searchTerm,
  text,
} from './fields';
import { image } from './images';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';
import { shareView } from './shares';

export const POST_LIMITS = {
  title: 150,
  body: 5000,
  images: 4,
  description: 300,
  pinned: 5,
};

/** A question with no answer after this long is offered to related diseases, and to editors. */
export const QUESTION_WAIT_DAYS = 3;

/** The topics of the board that all diseases share. */
export const SHARED_TOPICS = ['welfare', 'career'] as const;

export const postErrors = defineErrors({
  not_your_disease: [403, 'Members post under their own diseases.'],
  own_post: [403, 'Authors cannot cheer their own post.'],
  under_review: [409, 'This is hidden until an editor has looked at it.'],
  thread_closed: [403, 'A comment cannot be edited in a thread that its author cannot open.'],
  too_many_pinned: [409, 'This disease has as many pinned posts as it may.'],
});

export const postKind = z.enum(['question', 'peer']);
export const postTopic = z.enum(['treatment', 'career', 'welfare', 'other']);
export const feedSort = z.enum(['newest', 'cheered', 'unanswered']);
export const badge = z.enum(['patient', 'caregiver']);
export const contentStatus = z.enum(['visible', 'hidden', 'deleted']);
export type PostKind = z.infer<typeof postKind>;
export type PostTopic = z.infer<typeof postTopic>;
export type FeedSort = z.infer<typeof feedSort>;
export type Badge = z.infer<typeof badge>;
export type ContentStatus = z.infer<typeof contentStatus>;

/** What posts and comments both carry. The author is null once withdrawn, or if withheld. */
export const writing = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  nickname: z.string().nullable(),
  /** The author has chosen to show an introduction and their posts. */
  introduced: z.boolean().default(false),
  badge: badge.nullable(),
  /** Empty when deleted, or hidden from this reader. */
  body: z.string(),
  status: contentStatus,
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
export type Writing = z.infer<typeof writing>;

export const postImage = image.extend({ description: z.string().nullable() });
export type PostImage = z.infer<typeof postImage>;

const passage = z.array(z.object({ text: z.string(), matches: z.boolean() }));

export const post = writing.extend({
  diseaseId: z.string(),
  /** In lists that span diseases. */
  disease: diseaseName.optional(),
  sharedBoard: z.boolean().default(false),
  kind: postKind,
  topic: postTopic.nullable(),
  title: z.string().nullable(),
  imageIds: z.array(z.string()),
  images: z.array(postImage),
  shareId: z.string().nullable(),
  share: shareView.nullable(),
  newsId: z.string().nullable(),
  cheerCount: z.number(),
  /** These three leave out what is hidden or blocked. Answers are the comments of others. */
  commentCount: z.number(),
  answerCount: z.number(),
  acceptedCommentId: z.string().nullable(),
  pinned: z.boolean(),
  cheered: z.boolean(),
  bookmarked: z.boolean(),
  /** In search results: the words that matched, in the post or in one of its answers. */
  match: z
    .object({ commentId: z.string().nullable(), title: passage.nullable(), passage })
    .optional(),
});
export type Post = z.infer<typeof post>;

export const postDetail = post.extend({
  disease: diseaseName,
  following: z.boolean(),
  version: z.number(),
});
export type PostDetail = z.infer<typeof postDetail>;

const postContent = z.object({
  topic: postTopic.nullish(),
  title: optionalText(POST_LIMITS.title),
  body: text(POST_LIMITS.body),
  badge: badge.nullish(),
  imageIds: z.array(id).max(POST_LIMITS.images).default([]),
  /** In the order of `imageIds`. */
  imageDescriptions: z
    .array(optionalText(POST_LIMITS.description))
    .max(POST_LIMITS.images)
    .default([]),
  shareId: id.nullish(),
  /** Also shows a welfare or career post on the board that all diseases share. */
  sharedBoard: z.boolean().default(false),
});
export const postEdit = postContent.extend({ version: basedOnVersion });
export type PostEdit = z.output<typeof postEdit>;

export const postInput = postContent
  .extend({
    /** Chosen by the sender, so that a retry makes no second post. */
    id: id.optional(),
    diseaseId: id,
    kind: postKind,
    newsId: id.nullish(),
  })
  .refine(({ kind, title }) => kind !== 'question' || title !== null, {
    path: ['title'],
    error: 'required',
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
export type PostInput = z.output<typeof postInput>;

const feedQuery = pageQuery.extend({
  /** Without it, the member's own diseases. */
  diseaseId: id.optional(),
  /** The shared board, in place of a disease. */
  shared: queryFlag.optional(),
  kind: postKind.optional(),
  topic: postTopic.optional(),
  sort: feedSort.default('newest'),
  q: searchTerm,
});
export type FeedQuery = z.output<typeof feedQuery>;

const cheerState = post.pick({ cheered: true, cheerCount: true });
export type CheerState = z.infer<typeof cheerState>;

export const MAX_CHECKED_POSTS = 200;
const postIds = z.object({ ids: z.array(id).max(MAX_CHECKED_POSTS) });

const highlights = z.object({
  unanswered: z.array(post),
  replies: z.array(
    z.object({
      postId: z.string(),
      headline: z.string(),
      commentId: z.string(),
      nickname: z.string().nullable(),
      body: z.string(),
      createdAt: z.string(),
    }),
  ),
});
export type Highlights = z.infer<typeof highlights>;

const ofDisease = z.object({ diseaseId: id });

export const postRoutes = {
  feed: defineRoute({
    method: 'GET',
    path: '/posts',
    access: 'member',
    summary:
      'The feed of a disease and its subtypes. With `q`, the posts that match or have an answer that does',
    query: feedQuery,
    response: pageOf(post),
    shows: ['posts'],
  }),
  board: defineRoute({
    method: 'GET',
    path: '/posts/board',
    access: 'member',
    summary: "A disease's pinned posts and related diseases, and whether the member may post there",
    query: ofDisease,
    response: z.object({
      disease: diseaseName,
      mayPost: z.boolean(),
      pinned: z.array(post),
      related: z.array(diseaseName),
    }),
    shows: ['posts'],
  }),
  gone: defineRoute({
    method: 'POST',
    path: '/posts/gone',
    access: 'member',
    summary: 'Which of the posts that a device has cached its member may no longer read',
    body: postIds,
    response: postIds,
    outdates: [],
  }),
  similar: defineRoute({
    method: 'GET',
    path: '/posts/similar',
    access: 'member',
    summary: 'Questions like the one that is being written',
    query: ofDisease.extend({ q: text(POST_LIMITS.title) }),
    response: pageOf(post),
    shows: ['posts'],
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/posts',
    access: 'member',
    summary: "The member's own posts",
    query: pageQuery,
    response: pageOf(post),
    shows: ['posts'],
  }),
  bookmarks: defineRoute({
    method: 'GET',
    path: '/me/bookmarks',
    access: 'member',
    summary: 'Bookmarked posts, the last saved first',
    query: pageQuery,
    response: pageOf(post),
    shows: ['posts', 'bookmarks'],
  }),
  followed: defineRoute({
    method: 'GET',
    path: '/me/followed-posts',
    access: 'member',
    summary: 'The posts that the member follows',
    query: pageQuery,
    response: pageOf(post),
    shows: ['posts', 'bookmarks'],
  }),
  highlights: defineRoute({
    method: 'GET',
    path: '/me/community',
    access: 'member',
    summary:
      "For Home: unanswered questions under the member's diseases, and replies to their posts",
    response: highlights,
    shows: ['posts'],
  }),
  unanswered: defineRoute({
    method: 'GET',
    path: '/moderation/unanswered',
    access: 'editor',
    summary: `Questions of every disease with no answer after ${QUESTION_WAIT_DAYS} days`,
    query: pageQuery,
    response: pageOf(post),
    shows: ['posts'],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/posts/:id',
    access: 'member',
    summary: 'One post',
    params: idParams,
    response: postDetail,
    shows: ['posts'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/posts',
    access: 'member',
    summary: 'Ask a question or write a peer post',
    body: postInput,
    response: postDetail,
    status: 201,
    rateLimit: { requests: 10, seconds: 600 },
    outdates: ['posts'],
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/posts/:id',
    access: 'member',
    summary: "Replace what one's own post says and shows",
    params: idParams,
    body: postEdit,
    response: postDetail,
    rateLimit: { requests: 30, seconds: 600 },
    outdates: [],
    withdraws: ['posts:id'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/posts/:id',
    access: 'member',
    summary: "Delete one's own post",
    params: idParams,
    response: done,
    outdates: [],
    withdraws: ['posts:id'],
  }),
  cheer: defineRoute({
    method: 'POST',
    path: '/posts/:id/cheer',
    access: 'member',
    summary: 'Toggle a cheer, or set it with `cheered`',
    params: idParams,
    body: z.object({ cheered: z.boolean().optional() }),
    response: cheerState,
    outdates: [],
  }),
  follow: defineRoute({
    method: 'PUT',
    path: '/posts/:id/follow',
    access: 'member',
    summary: "Be told of a post's answers and of the accepted one, or no longer",
    params: idParams,
    body: z.object({ following: z.boolean() }),
    response: done,
    outdates: ['my posts:id', 'my bookmarks'],
  }),
  bookmark: defineRoute({
    method: 'PUT',
    path: '/posts/:id/bookmark',
    access: 'member',
    summary: 'Set or clear a bookmark',
    params: idParams,
    body: z.object({ bookmarked: z.boolean() }),
    response: done,
    outdates: ['my posts:id', 'my bookmarks'],
  }),
};
