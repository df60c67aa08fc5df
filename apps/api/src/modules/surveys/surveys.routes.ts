import { surveyRoutes } from '@rare/core/contract/surveys';
import { handle, type Module } from '../../module';
import * as managing from './managing.service';
import {
  eraseResponses,
  exportResponses,
  myConsents,
  myResponse,
  respond,
} from './responses.service';
import { resultsCsv } from './csv.service';
import { resultsOf } from './results.service';
import { addSampleSurveys } from './samples.service';
import { followSchedule, toAllMembers, toThoseYetToAnswer } from './schedule.service';
import { getSurvey, listSurveys } from './surveys.service';

export const surveysModule: Module = {
  name: 'surveys',
  handlers: [
    handle(surveyRoutes.list, (ctx, { viewer, params, query }) =>
      listSurveys(ctx, viewer, params.id, query),
    ),
    handle(surveyRoutes.get, (ctx, { viewer, params }) => getSurvey(ctx, viewer, params.id)),
    handle(surveyRoutes.create, (ctx, { viewer, params, body }) =>
      managing.createSurvey(ctx, viewer, params.id, body),
    ),
    handle(surveyRoutes.edit, (ctx, { viewer, params, body }) =>
      managing.editSurvey(ctx, viewer, params.id, body),
    ),
    handle(surveyRoutes.remove, (ctx, { viewer, params }) =>
      managing.removeSurvey(ctx, viewer, params.id),
    ),
    handle(surveyRoutes.publish, (ctx, { viewer, params, body }) =>
      managing.publishSurvey(ctx, viewer, params.id, body.version),
    ),
    handle(surveyRoutes.close, (ctx, { viewer, params }) =>
      managing.closeSurvey(ctx, viewer, params.id),
    ),
    handle(surveyRoutes.remind, (ctx, { viewer, params }) =>
      managing.remindMembers(ctx, viewer, params.id),
    ),
    handle(surveyRoutes.publishResults, (ctx, { viewer, params }) =>
      managing.publishResults(ctx, viewer, params.id),
    ),
    handle(surveyRoutes.respond, (ctx, { viewer, params, body }) =>
      respond(ctx, viewer, params.id, body),
    ),
    handle(surveyRoutes.myResponse, (ctx, { viewer, params }) =>
      myResponse(ctx, viewer, params.id),
    ),
    handle(surveyRoutes.myConsents, (ctx, { viewer, query }) => myConsents(ctx, viewer, query)),
    handle(surveyRoutes.results, (ctx, { viewer, params }) => resultsOf(ctx, viewer, params.id)),
    handle(surveyRoutes.resultsCsv, async (ctx, { viewer, params, query, res }) => {
      const csv = await resultsCsv(ctx, viewer, params.id, query.language);
      res.attachment('survey-results.csv').send(csv);
    }),
  ],
  tasks: [followSchedule, toAllMembers, toThoseYetToAnswer],
  addSamples: addSampleSurveys,
  exportAccount: async (ctx, userId) => ({ surveyResponses: await exportResponses(ctx, userId) }),
  eraseAccount: eraseResponses,
};
