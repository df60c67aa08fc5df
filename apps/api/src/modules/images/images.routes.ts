import { imageRoutes } from '@rare/core/contract/images';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { sendStream } from '../../middleware/send-stream';
import { handle, type Module } from '../../module';
import { exportImages, openImage, removeFiles, removeImagesOfMember } from './images.service';
import { removeUnusedImages, uploadImage } from './images.service';

export const imagesModule: Module = {
  name: 'images',
  handlers: [
    handle(imageRoutes.upload, (ctx, { viewer, file }) => uploadImage(ctx, viewer, file.path)),
    handle(imageRoutes.read, async (ctx, { viewer, params, query, res }) => {
      const content = await openImage(ctx, viewer, params.id, query.size);
      await sendStream(res.type('jpeg'), content);
    }),
  ],
  tasks: [removeFiles],
  chores: [{ name: 'remove-unused-images', everyMs: HOUR_MS, run: removeUnusedImages }],
  exportAccount: exportImages,
  eraseAccount: removeImagesOfMember,
};
