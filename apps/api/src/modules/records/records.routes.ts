import { syncRoutes } from '@rare/core/contract/records/sync';
import { handle, type Module } from '../../module';
import { exportRecords } from './export.service';
import { pushRecords } from './push.service';
import { currentRecords, pullRecords, requireFormat } from './records.service';
import { addSampleRecords } from './samples.service';

export const recordsModule: Module = {
  name: 'records',
  handlers: [
    handle(syncRoutes.push, (ctx, { viewer, body }) => {
      requireFormat(body.format);
      return pushRecords(ctx, viewer.id, body.records);
    }),
    handle(syncRoutes.pull, (ctx, { viewer, query }) => {
      requireFormat(query.format);
      return pullRecords(ctx, viewer.id, query);
    }),
    handle(syncRoutes.current, (ctx, { viewer, query }) => {
      requireFormat(query.format);
      return currentRecords(ctx, viewer.id, query);
    }),
  ],
  addSamples: addSampleRecords,
  exportAccount: exportRecords,
};
