import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { handle, type Module } from '../../module';
import { hospitalImporter } from './hospitals.importer';
import { addStarterHospitals, searchHospitals } from './hospitals.service';

export const hospitalsModule: Module = {
  name: 'hospitals',
  handlers: [handle(catalogueRoutes.hospitals, (ctx, { query }) => searchHospitals(ctx, query))],
  importers: [hospitalImporter],
  prepare: addStarterHospitals,
};
