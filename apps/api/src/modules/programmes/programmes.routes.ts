import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { sendStream } from '../../middleware/send-stream';
import { handle, type Module } from '../../module';
import * as applications from './applications.service';
import { applicationFiles, eraseOldDocuments } from './documents.service';
import { handoverBroadcast, tellOfHandover } from './handover.service';
import * as programmes from './programmes.service';
import { applicationsCsv, decide, receivedApplications } from './review.service';
import { addSampleProgrammes } from './samples.service';

export const programmesModule: Module = {
  name: 'programmes',
  handlers: [
    handle(programmeRoutes.list, (ctx, { viewer, params, query }) =>
      programmes.listProgrammes(ctx, viewer, params.id, query),
    ),
    handle(programmeRoutes.get, (ctx, { viewer, params }) =>
      programmes.getProgramme(ctx, viewer, params.id),
    ),
    handle(programmeRoutes.publish, (ctx, { viewer, params, body }) =>
      programmes.publishProgramme(ctx, viewer, params.id, body),
    ),
    handle(programmeRoutes.edit, (ctx, { viewer, params, body }) =>
      programmes.editProgramme(ctx, viewer, params.id, body),
    ),
    handle(programmeRoutes.remove, (ctx, { viewer, params }) =>
      programmes.removeProgramme(ctx, viewer, params.id),
    ),

    handle(applicationRoutes.apply, (ctx, { viewer, params, body }) =>
      applications.apply(ctx, viewer, params.id, body),
    ),
    handle(applicationRoutes.edit, (ctx, { viewer, params, body }) =>
      applications.editApplication(ctx, viewer, params.id, body),
    ),
    handle(applicationRoutes.agree, (ctx, { viewer, params }) =>
      applications.agreeToManagers(ctx, viewer, params.id),
    ),
    handle(applicationRoutes.withdraw, (ctx, { viewer, params }) =>
      applications.withdrawApplication(ctx, viewer, params.id),
    ),
    handle(applicationRoutes.mine, (ctx, { viewer, query }) =>
      applications.myApplications(ctx, viewer, query),
    ),
    handle(applicationRoutes.received, (ctx, { viewer, params, query }) =>
      receivedApplications(ctx, viewer, params.id, query),
    ),
    handle(applicationRoutes.csv, async (ctx, { viewer, params, query, res }) => {
      const chunks = await applicationsCsv(ctx, viewer, params.id, query.language);
      await sendStream(res.attachment('applications.csv'), chunks);
    }),
    handle(applicationRoutes.decide, (ctx, { viewer, params, body }) =>
      decide(ctx, viewer, params.id, body),
    ),
  ],
  tasks: [programmes.programmeBroadcast, handoverBroadcast],
  followHandover: tellOfHandover,
  chores: [eraseOldDocuments],
  holders: [applicationFiles],
  addSamples: addSampleProgrammes,
  exportAccount: async (ctx, userId) => ({
    applications: await applications.exportApplications(ctx, userId),
  }),
  eraseAccount: applications.eraseApplications,
};
