import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { handle, type Module } from '../../module';
import { medicineImporter } from './medicines.importer';
import { addStarterMedicines, searchMedicines } from './medicines.service';

export const medicinesModule: Module = {
  name: 'medicines',
  handlers: [handle(catalogueRoutes.medicines, (ctx, { query }) => searchMedicines(ctx, query))],
  importers: [medicineImporter],
  prepare: addStarterMedicines,
};
