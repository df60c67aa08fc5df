import { guideRoutes } from '@rare/core/contract/guides';
import { handle, type Module } from '../../module';
import { listIntroductions, moveIntroduction, openIntroduction } from './introductions.service';
import { readIntroduction, saveIntroduction } from './introductions.service';
import { startersFor } from './starters.service';

export const guidesModule: Module = {
  name: 'guides',
  handlers: [
    handle(guideRoutes.starters, (ctx, { query }) => startersFor(ctx, query.diseaseId)),
    handle(guideRoutes.introduction, async (ctx, { params }) => ({
      introduction: await readIntroduction(ctx, params.id),
    })),
    handle(guideRoutes.desk, async (ctx) => ({
      items: await listIntroductions(ctx),
      nextCursor: null,
    })),
    handle(guideRoutes.open, (ctx, { params }) => openIntroduction(ctx, params.id)),
    handle(guideRoutes.save, (ctx, { params, body }) => saveIntroduction(ctx, params.id, body)),
  ],
  moveDisease: moveIntroduction,
};
