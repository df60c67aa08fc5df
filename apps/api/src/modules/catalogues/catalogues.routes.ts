import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { handle, type Module } from '../../module';
import { listSources } from './sources.service';

/** What the disease, medicine and hospital catalogues share. */
export const cataloguesModule: Module = {
  name: 'catalogues',
  handlers: [handle(catalogueRoutes.sources, listSources)],
};
