import { diseaseRoutes } from '@rare/core/contract/diseases';
import { handle, type Module } from '../../module';
import { diseaseImporter } from './diseases.importer';
import { searchDiseases } from './diseases.service';
import { addStarterDiseases } from './starters.service';

export const diseasesModule: Module = {
  name: 'diseases',
  handlers: [handle(diseaseRoutes.search, (ctx, { query }) => searchDiseases(ctx, query))],
  importers: [diseaseImporter],
  prepare: addStarterDiseases,
};
