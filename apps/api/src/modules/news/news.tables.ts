import type { NewsNote, SourceRegion } from '@rare/core/contract/news';
import type { NewsDraft } from '@rare/core/contract/news-content';
import type { LeadStatus, NewsRevision, NewsStatus } from '@rare/core/contract/news-desk';
import type { ReviewAction } from '@rare/core/contract/news-review';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { searchIndex, searchText } from '../../db/search-column';
import { namesUser, ofUser, users } from '../accounts/accounts.tables';
import { diseases } from '../diseases/diseases.tables';

const CASCADE = { onDelete: 'cascade' } as const;

const diseaseId = () =>
  uuid()
    .notNull()
    .references(() => diseases.id, CASCADE);
const newsId = () =>
  uuid()
    .notNull()
    .references(() => news.id, CASCADE);

/** A published summary for all diseases. It has no rows in the feed, and its own index instead. */
export const LIVE_FOR_ALL = sql`status = 'published' and content ->> 'allDiseases' = 'true'`;

export const news = pgTable(
  'news',
  {
    id: uuid().primaryKey(),
    status: text().$type<NewsStatus>().notNull(),
    version: integer().notNull(),
    content: jsonb().$type<NewsDraft>().notNull(),
    searchText: searchText(),
    publishedAt: instant(),
    corrections: jsonb().$type<NewsNote[]>().notNull().default([]),
    retraction: jsonb().$type<NewsNote>(),
    editorId: namesUser(),
    savedAt: instant().notNull(),
  },
  (table) => [
    index('news_by_status').on(table.status, table.savedAt, table.id),
    index('news_by_publication').on(table.status, table.publishedAt, table.id),
    index('news_for_all').on(table.publishedAt, table.id).where(LIVE_FOR_ALL),
    searchIndex('news_by_term'),
    index('news_by_editor').on(table.editorId),
  ],
);

/** One row for each disease of each published summary: what readers' lists are read from. */
export const newsFeed = pgTable(
  'news_feed',
  {
    newsId: newsId(),
    diseaseId: diseaseId(),
    sourceRegion: text().$type<SourceRegion>().notNull(),
    publishedAt: instant().notNull(),
  },
  ({ newsId, diseaseId, sourceRegion, publishedAt }) => [
    primaryKey({ columns: [newsId, diseaseId] }),
    index('news_feed_by_disease').on(diseaseId, publishedAt, newsId),
    index('news_feed_by_region').on(diseaseId, sourceRegion, publishedAt, newsId),
  ],
);

export const newsRevisions = pgTable(
  'news_revisions',
  {
    newsId: newsId(),
    version: integer().notNull(),
    action: text().$type<NewsRevision['action']>().notNull(),
    content: jsonb().$type<NewsDraft>().notNull(),
    editorId: namesUser(),
    savedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.newsId, table.version] }),
    index('news_revisions_by_editor').on(table.editorId),
  ],
);

export const reviewSteps = pgTable(
  'news_review_steps',
  {
    id: uuid().primaryKey(),
    newsId: newsId(),
    /** Its place among the summary's steps. */
    position: integer().notNull(),
    action: text().$type<ReviewAction>().notNull(),
    editorId: namesUser(),
    askedEditorId: namesUser(),
    note: text().notNull(),
    /** What was approved. Revisions of one sitting are folded together, so none can stand for it. */
    content: jsonb().$type<NewsDraft>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('news_review_steps_in_order').on(table.newsId, table.position),
    index('news_review_steps_by_editor').on(table.editorId),
    index('news_review_steps_by_asked').on(table.askedEditorId),
  ],
);

/** The reviewer's credential that each editor last typed, which their next summary starts with. */
export const credentials = pgTable('news_credentials', {
  editorId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  credential: text().notNull(),
});

export const newsReads = pgTable(
  'news_reads',
  { userId: ofUser(), newsId: newsId(), version: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.newsId] }),
    index('news_reads_by_summary').on(table.newsId),
  ],
);

export const newsBookmarks = pgTable(
  'news_bookmarks',
  { userId: ofUser(), newsId: newsId(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.newsId] }),
    index('news_bookmarks_by_user').on(table.userId, table.createdAt, table.newsId),
    index('news_bookmarks_by_summary').on(table.newsId),
  ],
);

export const newsRequests = pgTable(
  'news_requests',
  { userId: ofUser(), diseaseId: diseaseId(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.diseaseId] })],
);

export const leads = pgTable(
  'news_leads',
  {
    id: uuid().primaryKey(),
    status: text().$type<LeadStatus>().notNull().default('new'),
    title: text().notNull(),
    sourceName: text(),
    sourceDate: text(),
    link: text(),
    doi: text(),
    pmid: text(),
    abstract: text(),
    diseaseIds: uuid().array().notNull(),
    newsId: uuid().references(() => news.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('news_leads_by_status').on(table.status, table.createdAt, table.id),
    index('news_leads_by_summary').on(table.newsId),
  ],
);

/** Every DOI, PMID and link that a lead has been seen under, hashed to a fixed length. */
export const leadKeys = pgTable('news_lead_keys', {
  key: text().primaryKey(),
  leadId: uuid()
    .notNull()
    .references(() => leads.id, CASCADE),
});
