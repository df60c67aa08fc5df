import { articleRoutes } from '@rare/core/contract/articles';
import { handle, type Module } from '../../module';
import { articleGenes } from './genes.service';

export const genesModule: Module = {
  name: 'genes',
  handlers: [handle(articleRoutes.genes, (ctx, { params }) => articleGenes(ctx, params.id))],
};
