import type { HostName } from '@rare/core/contract/comments';
import type { Badge, ContentStatus, PostImage, PostKind } from '@rare/core/contract/posts';
import type { PostTopic } from '@rare/core/contract/posts';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { namesUser, ofUser } from '../accounts/accounts.tables';
import { diseases } from '../diseases/diseases.tables';

/** A deleted post or comment keeps its row with no text, so replies and retries still find it. */
const writing = () => ({
  id: uuid().primaryKey(),
  /** The order of writing. */
  seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  authorId: namesUser(),
  badge: text().$type<Badge>(),
  body: text().notNull(),
  status: text().$type<ContentStatus>().notNull().default('visible'),
  createdAt: instant().notNull(),
  editedAt: instant(),
});

const visible = sql`status = 'visible'`;
export const unanswered = sql`status = 'visible' and kind = 'question' and answer_count = 0`;
const shared = sql`${visible} and shared_board`;

export const posts = pgTable(
  'posts',
  {
    ...writing(),
    diseaseId: uuid()
      .notNull()
      .references(() => diseases.id),
    kind: text().$type<PostKind>().notNull(),
    topic: text().$type<PostTopic>(),
    title: text(),
    images: jsonb().$type<PostImage[]>().notNull().default([]),
    shareId: uuid(),
    newsId: uuid(),
    cheerCount: integer().notNull().default(0),
    /** Visible comments, and those of them that are not the author's own. */
    commentCount: integer().notNull().default(0),
    answerCount: integer().notNull().default(0),
    acceptedCommentId: uuid(),
    pinnedAt: instant(),
    /** Its author chose to show it to every disease. */
    sharedBoard: boolean().notNull().default(false),
    /** For a question that members hear of in a digest, when that is sent. */
    digestAt: instant(),
  },
  ({ diseaseId, kind, topic, cheerCount, seq, ...table }) => [
    index('posts_newest').on(diseaseId, kind, seq).where(visible),
    index('posts_newest_by_topic').on(diseaseId, kind, topic, seq).where(visible),
    index('posts_cheered').on(diseaseId, kind, cheerCount, seq).where(visible),
    index('posts_cheered_by_topic').on(diseaseId, kind, topic, cheerCount, seq).where(visible),
    index('posts_unanswered').on(diseaseId, seq).where(unanswered),
    index('posts_unanswered_by_topic').on(diseaseId, topic, seq).where(unanswered),
    index('posts_unanswered_by_age').on(table.createdAt, table.id).where(unanswered),
    index('posts_shared_newest').on(kind, topic, seq).where(shared),
    index('posts_shared_cheered').on(kind, topic, cheerCount, seq).where(shared),
    index('posts_shared_unanswered')
      .on(topic, seq)
      .where(sql`${unanswered} and shared_board`),
    index('posts_by_digest')
      .on(table.digestAt, diseaseId)
      .where(sql`digest_at is not null`),
    index('posts_pinned')
      .on(diseaseId)
      .where(sql`pinned_at is not null`),
    index('posts_by_author').on(table.authorId, seq),
    // A hash index has no order, so the planner can never take it for a feed's.
    index('posts_by_seq').using('hash', seq),
    check('posts_counts', sql`cheer_count >= 0 and comment_count >= 0 and answer_count >= 0`),
  ],
);

const ofPost = () =>
  uuid()
    .notNull()
    .references(() => posts.id);

export const comments = pgTable(
  'comments',
  {
    ...writing(),
    /** The kind of thing that it is under, and that thing's id. */
    host: text().$type<HostName>().notNull().default('post'),
    postId: uuid().notNull(),
    parentId: uuid(),
    /** The `seq` of the thread's first comment; negative for the accepted answer's, to sort first. */
    thread: bigint({ mode: 'number' }).notNull(),
    byAuthor: boolean().notNull(),
  },
  (table) => [
    index('comments_by_thread').on(table.postId, table.thread, table.seq),
    index('comments_by_seq').using('hash', table.seq),
    index('comments_by_author').on(table.authorId, table.seq),
  ],
);

const mark = () => ({
  userId: ofUser(),
  postId: ofPost(),
  createdAt: instant().notNull(),
});

export const cheers = pgTable('cheers', mark(), (table) => [
  primaryKey({ columns: [table.userId, table.postId] }),
]);

export const bookmarks = pgTable('bookmarks', mark(), (table) => [
  primaryKey({ columns: [table.userId, table.postId] }),
  index('bookmarks_by_time').on(table.userId, table.createdAt, table.postId),
]);

export const postFollows = pgTable('post_follows', mark(), (table) => [
  primaryKey({ columns: [table.postId, table.userId] }),
  index('post_follows_by_time').on(table.userId, table.createdAt, table.postId),
]);

export const introductions = pgTable(
  'introductions',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: ofUser(),
    body: text().notNull().default(''),
    shown: boolean().notNull().default(false),
    status: text().$type<ContentStatus>().notNull().default('visible'),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  (table) => [unique('introductions_one_each').on(table.authorId)],
);

/** The search index: for a hash of board, kind and term, the positions of the texts that have it. */
export const postTerms = pgTable(
  'post_terms',
  {
    key: bigint({ mode: 'number' }).notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.seq] })],
);
