import { systemRoutes } from '@rare/core/contract/system';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { removeKilledUploads } from '../../middleware/upload-folders';
import { handle, type Module } from '../../module';
import { openApiDocument } from './openapi.service';
import { checkHealth } from './status.service';

export const systemModule: Module = {
  name: 'system',
  handlers: [
    handle(systemRoutes.health, (ctx) => checkHealth(ctx)),
    handle(systemRoutes.openApi, (ctx) => openApiDocument(ctx)),
  ],
  prepare: removeKilledUploads,
  // For a process that is killed and not started again, while others on its machine go on.
  chores: [{ name: 'remove-killed-uploads', everyMs: HOUR_MS, run: removeKilledUploads }],
};
