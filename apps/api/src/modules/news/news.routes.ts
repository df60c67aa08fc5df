import { newsRoutes } from '@rare/core/contract/news';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { newsReviewRoutes as review } from '@rare/core/contract/news-review';
import type { Context, Viewer } from '../../context';
import { handle, type Module } from '../../module';
import { exportNews } from './account.service';
import { coverageOf, deskCoverage, setRequested, switchNews } from './coverage.service';
import { afterChange, getDeskSummary, listDeskSummaries, listRevisions } from './desk.service';
import { correct, deleteDraft, publish, retract, saveDraft, unschedule } from './editing.service';
import { leadsImporter } from './leads.importer';
import { dismissLead, leadOfSummary, listLeads, startFromLead } from './leads.service';
import { newsBroadcast, scheduledPublication } from './publishing.service';
import { listBookmarks, markRead, setBookmark } from './marks.service';
import { getNews, listNews } from './reading.service';
import { addStep, listSteps } from './review.service';
import { teamOf } from './team.service';
import { addSampleNews } from './samples.service';
import { moveNews } from './moving.service';
import { newsSearch } from './versions';

/** The handler of a route that changes one summary and replies with it. */
function changing<Body>(
  change: (
    ctx: Context,
    request: Body & { id: string; editorId: string },
  ) => Promise<{ id: string }>,
) {
  return (ctx: Context, input: { body: Body; params: { id: string }; viewer: Viewer }) =>
    afterChange(ctx, () =>
      change(ctx, { ...input.body, id: input.params.id, editorId: input.viewer.id }),
    );
}

export const newsModule: Module = {
  name: 'news',
  handlers: [
    handle(newsRoutes.list, (ctx, { viewer, query }) => listNews(ctx, viewer, query)),
    handle(newsRoutes.get, (ctx, { viewer, params }) => getNews(ctx, viewer, params.id)),
    handle(newsRoutes.markRead, (ctx, { viewer, params, body }) =>
      markRead(ctx, viewer, params.id, body.version),
    ),
    handle(newsRoutes.bookmark, (ctx, { viewer, params, body }) =>
      setBookmark(ctx, viewer, params.id, body.bookmarked),
    ),
    handle(newsRoutes.bookmarks, (ctx, { viewer, query }) => listBookmarks(ctx, viewer, query)),
    handle(newsRoutes.coverage, async (ctx, { viewer, query }) => ({
      items: await coverageOf(ctx, viewer, query.diseaseId),
    })),
    handle(newsRoutes.request, (ctx, { viewer, params, body }) =>
      setRequested(ctx, viewer, params.id, body.requested),
    ),

    handle(desk.list, (ctx, { query }) => listDeskSummaries(ctx, query)),
    handle(desk.get, async (ctx, { params }) => ({
      ...(await getDeskSummary(ctx, params.id)),
      lead: await leadOfSummary(ctx, params.id),
    })),
    handle(desk.saveDraft, changing(saveDraft)),
    handle(desk.publish, changing(publish)),
    handle(desk.unschedule, changing(unschedule)),
    handle(desk.correct, changing(correct)),
    handle(desk.retract, changing(retract)),
    handle(desk.deleteDraft, (ctx, { viewer, params, body }) =>
      deleteDraft(ctx, { ...body, id: params.id, editorId: viewer.id }),
    ),
    handle(desk.revisions, (ctx, { params, query }) => listRevisions(ctx, params.id, query)),
    handle(review.team, (ctx, { viewer }) => teamOf(ctx, viewer.id)),
    handle(review.steps, (ctx, { params, query }) => listSteps(ctx, params.id, query)),
    handle(review.addStep, (ctx, { viewer, params, body }) =>
      addStep(ctx, viewer.id, params.id, body),
    ),
    handle(desk.leads, (ctx, { query }) => listLeads(ctx, query)),
    handle(desk.dismissLead, (ctx, { params, body }) =>
      dismissLead(ctx, params.id, body.dismissed),
    ),
    handle(desk.startFromLead, (ctx, { viewer, params }) =>
      afterChange(ctx, () => startFromLead(ctx, viewer.id, params.id)),
    ),
    handle(desk.coverage, deskCoverage),
    handle(desk.setEnabled, (ctx, { params, body }) =>
      switchNews(ctx, params.id, body.newsEnabled),
    ),
  ],
  prepare: newsSearch.prepare,
  tasks: [newsSearch, scheduledPublication, newsBroadcast],
  importers: [leadsImporter],
  addSamples: addSampleNews,
  exportAccount: exportNews,
  moveDisease: moveNews,
};
