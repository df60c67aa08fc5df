import { importRoutes } from '@rare/core/contract/imports';
import { handle, type Module } from '../../module';
import { getImport, importUpload, listImports } from './imports.service';

export const importsModule: Module = {
  name: 'imports',
  handlers: [
    handle(importRoutes.start, (ctx, { file, query }) => importUpload(ctx, file, query)),
    handle(importRoutes.get, (ctx, { params }) => getImport(ctx, params.id)),
    handle(importRoutes.list, (ctx, { query }) => listImports(ctx, query)),
  ],
};
