import { imageRoutes } from '@rare/core/contract/images';
import { documentRoutes } from '@rare/core/contract/uploads';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { sendStream } from '../../middleware/send-stream';
import { handle, type Module } from '../../module';
import { releaseUploadsOfMember, removeFiles, sweepUploads } from './removal.service';
import { exportUploads, openUpload, uploadImage, uploadPdf } from './uploads.service';

export const uploadsModule: Module = {
  name: 'uploads',
  handlers: [
    handle(imageRoutes.upload, (ctx, { viewer, file }) => uploadImage(ctx, viewer.id, file.path)),
    handle(imageRoutes.read, async (ctx, { viewer, params, query, res }) => {
      const { content } = await openUpload(ctx, viewer, params.id, query.size);
      await sendStream(res.type('jpeg'), content);
    }),
    handle(documentRoutes.upload, (ctx, { viewer, file, query }) =>
      uploadPdf(ctx, viewer.id, { path: file.path, name: query.name ?? file.name }),
    ),
    handle(documentRoutes.read, async (ctx, { viewer, params, res }) => {
      const { content, pdfName } = await openUpload(ctx, viewer, params.id, 'pdf');
      await sendStream(res.attachment(pdfName ?? undefined), content);
    }),
  ],
  tasks: [removeFiles],
  chores: [{ name: 'sweep-uploads', everyMs: HOUR_MS, run: sweepUploads }],
  exportAccount: exportUploads,
  eraseAccount: releaseUploadsOfMember,
};
