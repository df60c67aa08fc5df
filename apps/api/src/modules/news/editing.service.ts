import { errors } from '@rare/core/contract/errors';
import { newsDraft, publishInput, type NewsDraft } from '@rare/core/contract/news-content';
import type { correctionInput, draftInput } from '@rare/core/contract/news-content';
import type { retractionInput } from '@rare/core/contract/news-content';
import type { NewsNote } from '@rare/core/contract/news';
import { validated } from '@rare/core/contract/validate';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context } from '../../context';
import { enqueue } from '../../services/tasks';
import { requireDiseases } from '../diseases/diseases.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { namesFor } from './names';
import { leads, news } from './news.tables';
import {
  enabledDiseasesOf,
  goLive,
  updateNewsFeeds,
  retitle,
  scheduledPublication,
} from './publishing.service';
import { withLockedSummary, UNPUBLISHED, writeVersion, type Edit, type NewsRow } from './versions';

/** Which summary, who changes it, and what they sent. */
type Request<Body> = { id: string; editorId: string } & Body;
type Versioned = Request<{ version?: number }>;

async function contentOf(ctx: Context, input: NewsDraft): Promise<NewsDraft> {
  const diseaseIds = await requireDiseases(ctx, input.diseaseIds);
  const content = { ...newsDraft.parse(input), diseaseIds, trialIds: [...new Set(input.trialIds)] };
  const { trials } = (await namesFor(ctx, [content]))(content);
  if (trials.length < content.trialIds.length)
    throw errors.invalid_input({ trialIds: 'trial_gone' });
  return content;
}

function noteOf(ctx: Context, { noteKo, noteEn }: z.output<typeof retractionInput>): NewsNote {
  return { at: isoNow(ctx), ko: noteKo, en: noteEn };
}

function says(note: NewsNote | null | undefined, sent: z.output<typeof retractionInput>): boolean {
  return note?.ko === sent.noteKo && note.en === sent.noteEn;
}

/** A scheduled summary keeps its time, and so must stay fit to be published. */
export async function saveDraft(
  ctx: Context,
  request: Request<z.output<typeof draftInput>>,
): Promise<NewsRow> {
  const content = await contentOf(ctx, request);
  const edit: Edit = { ...request, action: 'saved', from: UNPUBLISHED, content };
  return withLockedSummary(ctx, edit, (row) => {
    if (row.status === 'scheduled') validated(publishInput, content);
    return writeVersion(ctx, row, 'saved', edit.editorId, { content });
  });
}

export async function publish(
  ctx: Context,
  { publishAt, ...request }: Request<z.output<typeof publishInput>>,
): Promise<NewsRow> {
  const content = await contentOf(ctx, request);
  const action = publishAt ? 'scheduled' : 'published';
  const edit: Edit = {
    ...request,
    action,
    from: UNPUBLISHED,
    content,
    isIn: (row) => !publishAt || row.publishedAt === publishAt,
  };
  return withLockedSummary(ctx, edit, async (locked) => {
    if (!publishAt) return goLive(ctx, locked, edit.editorId, content);
    if (publishAt <= isoNow(ctx)) throw errors.invalid_input({ publishAt: 'in_past' });
    const changes = { status: 'scheduled', content, publishedAt: publishAt } as const;
    const row = await writeVersion(ctx, locked, action, edit.editorId, changes);
    await enqueue(ctx, scheduledPublication, { id: row.id }, { runAt: publishAt });
    return row;
  });
}

export function unschedule(ctx: Context, request: Versioned): Promise<NewsRow> {
  const edit: Edit = { ...request, action: 'unscheduled', from: ['scheduled'] };
  return withLockedSummary(ctx, edit, (row) =>
    writeVersion(ctx, row, 'unscheduled', edit.editorId, { status: 'draft', publishedAt: null }),
  );
}

export async function correct(
  ctx: Context,
  request: Request<z.output<typeof correctionInput>>,
): Promise<NewsRow> {
  const content = await contentOf(ctx, request);
  const edit: Edit = {
    ...request,
    action: 'corrected',
    from: ['published'],
    content,
    isIn: (row) => says(row.corrections.at(-1), request),
  };
  return withLockedSummary(ctx, edit, async (locked) => {
    const corrections = [...locked.corrections, noteOf(ctx, request)];
    const row = await writeVersion(ctx, locked, 'corrected', edit.editorId, {
      content,
      corrections,
    });
    await retitle(ctx, row);
    await updateNewsFeeds(ctx, row);
    const hidden = (await enabledDiseasesOf(ctx, row)).length === 0;
    if (hidden) await withdrawFromAll(ctx, 'news', [row.id]);
    return row;
  });
}

export function retract(
  ctx: Context,
  request: Request<z.output<typeof retractionInput>>,
): Promise<NewsRow> {
  const edit: Edit = {
    ...request,
    action: 'retracted',
    from: ['published'],
    isIn: (row) => says(row.retraction, request),
  };
  return withLockedSummary(ctx, edit, async (locked) => {
    const changes = { status: 'retracted', retraction: noteOf(ctx, request) } as const;
    const row = await writeVersion(ctx, locked, 'retracted', edit.editorId, changes);
    await updateNewsFeeds(ctx, row);
    await withdrawFromAll(ctx, 'news', [row.id]);
    return row;
  });
}

export async function deleteDraft(ctx: Context, request: Versioned): Promise<void> {
  await withLockedSummary(ctx, { ...request, from: ['draft'] }, async (row) => {
    await ctx.db.update(leads).set({ status: 'new' }).where(eq(leads.newsId, row.id));
    await withdrawFromAll(ctx, 'newsReview', [row.id]);
    await ctx.db.delete(news).where(eq(news.id, row.id));
    return row;
  });
}
