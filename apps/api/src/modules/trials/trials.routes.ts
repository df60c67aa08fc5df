import { trialRoutes } from '@rare/core/contract/trials';
import { handle, type Module } from '../../module';
import { trialBroadcasts } from './alerts.service';
import { deleteTrial, saveTrial } from './editing.service';
import { trialImporter } from './importing.service';
import {
  linkCondition,
  listLinks,
  listUnlinked,
  unlinkCondition,
  recheckChore,
  recheckTask,
  moveTrials,
} from './linking.service';
import { addSampleTrials } from './samples.service';
import { trialSearch } from './store';
import { exportFollows, getTrial, listCountries, listTrials, setFollowing } from './trials.service';

export const trialsModule: Module = {
  name: 'trials',
  handlers: [
    handle(trialRoutes.list, (ctx, { viewer, query }) => listTrials(ctx, viewer, query)),
    handle(trialRoutes.countries, (ctx) => listCountries(ctx)),
    handle(trialRoutes.get, (ctx, { viewer, params }) => getTrial(ctx, viewer, params.id)),
    handle(trialRoutes.follow, (ctx, { viewer, params, body }) =>
      setFollowing(ctx, viewer, params.id, body.following),
    ),
    handle(trialRoutes.create, (ctx, { viewer, body }) => saveTrial(ctx, viewer, body)),
    handle(trialRoutes.update, (ctx, { viewer, params, body }) =>
      saveTrial(ctx, viewer, body, params.id),
    ),
    handle(trialRoutes.remove, (ctx, { params, body }) =>
      deleteTrial(ctx, params.id, body.version),
    ),
    handle(trialRoutes.links, (ctx, { query }) => listLinks(ctx, query)),
    handle(trialRoutes.unlink, (ctx, { body }) => unlinkCondition(ctx, body.id, body.diseaseId)),
    handle(trialRoutes.unlinked, (ctx, { query }) => listUnlinked(ctx, query)),
    handle(trialRoutes.link, (ctx, { body }) => linkCondition(ctx, body.name, body.diseaseId)),
  ],
  importers: [trialImporter],
  prepare: trialSearch.prepare,
  tasks: [trialSearch, ...trialBroadcasts, recheckTask],
  chores: [recheckChore],
  addSamples: addSampleTrials,
  exportAccount: exportFollows,
  moveDisease: moveTrials,
};
