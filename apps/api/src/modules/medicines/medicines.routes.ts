import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { handle, type Module } from '../../module';
import { addStarterMedicines, searchMedicines } from './medicines.service';

export const medicinesModule: Module = {
  name: 'medicines',
  handlers: [handle(catalogueRoutes.medicines, (ctx, { query }) => searchMedicines(ctx, query))],
  prepare: addStarterMedicines,
};
