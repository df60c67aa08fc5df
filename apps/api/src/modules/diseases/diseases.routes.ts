import { diseaseRoutes } from '@rare/core/contract/diseases';
import { handle, type Module } from '../../module';
import { diseaseImporter } from './diseases.importer';
import { searchDiseases } from './diseases.service';
import { decideDoubt, listDoubts } from './doubts.service';
import { diseaseFacts, saveDisease } from './facts.service';
import { addStarterDiseases } from './starters.service';

export const diseasesModule: Module = {
  name: 'diseases',
  handlers: [
    handle(diseaseRoutes.search, (ctx, { query }) => searchDiseases(ctx, query)),
    handle(diseaseRoutes.facts, (ctx, { params }) => diseaseFacts(ctx, params.id)),
    handle(diseaseRoutes.save, (ctx, { params, body }) => saveDisease(ctx, params.id, body)),
    handle(diseaseRoutes.doubts, (ctx, { query }) => listDoubts(ctx, query)),
    handle(diseaseRoutes.decide, (ctx, { params, body }) => decideDoubt(ctx, params.id, body)),
  ],
  importers: [diseaseImporter],
  prepare: addStarterDiseases,
};
