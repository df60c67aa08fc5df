import { photoRoutes } from '@rare/core/contract/records/photo-routes';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { sendStream } from '../../middleware/send-stream';
import { handle, type Module } from '../../module';
import { exportRecords } from './export.service';
import { missingPictures, openPicture, recordPhotos, savePicture } from './photos.service';
import { pushRecords } from './push.service';
import { currentRecords, pullRecords, requireFormat } from './records.service';
import { addSamplePhoto } from './sample-photo.service';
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
    handle(photoRoutes.upload, (ctx, { viewer, params, file }) =>
      savePicture(ctx, viewer.id, params.id, file.path),
    ),
    handle(photoRoutes.read, async (ctx, { viewer, params, query, res }) => {
      const content = await openPicture(ctx, viewer, params.id, query.size);
      await sendStream(res.type('jpeg'), content);
    }),
    handle(photoRoutes.missing, async (ctx, { viewer, body }) => ({
      ids: await missingPictures(ctx, viewer.id, body.ids),
    })),
  ],
  holders: [recordPhotos],
  async addSamples(ctx, cast) {
    await addSampleRecords(ctx, cast);
    await addSamplePhoto(ctx, cast.member.id);
  },
  exportAccount: exportRecords,
};
