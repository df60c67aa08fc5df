import { systemRoutes } from '@rare/core/contract/system';
import { handle, type Module } from '../../module';
import { openApiDocument } from './openapi.service';
import { checkHealth } from './system.service';

export const systemModule: Module = {
  name: 'system',
  handlers: [
    handle(systemRoutes.health, (ctx) => checkHealth(ctx)),
    handle(systemRoutes.openApi, (ctx) => openApiDocument(ctx)),
  ],
};
