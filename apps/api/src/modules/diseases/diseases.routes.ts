import { diseaseRoutes } from '@rare/core/contract/diseases';
import { handle, type Module } from '../../module';
import { addStarterDiseases, searchDiseases } from './diseases.service';

export const diseasesModule: Module = {
  name: 'diseases',
  handlers: [
    handle(diseaseRoutes.search, (ctx, { query }) =>
      searchDiseases(ctx, query.q ?? '', query.limit),
    ),
  ],
  prepare: addStarterDiseases,
};
