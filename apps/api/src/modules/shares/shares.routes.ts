import { shareRoutes } from '@rare/core/contract/shares';
import { handle, type Module } from '../../module';
import { allSharesOf, createShare, getOwnShare, listOwnShares } from './shares.service';
import { revokeShare, withdrawnAmong } from './shares.service';

export const sharesModule: Module = {
  name: 'shares',
  handlers: [
    handle(shareRoutes.create, (ctx, { viewer, body }) => createShare(ctx, viewer.id, body)),
    handle(shareRoutes.mine, (ctx, { viewer, query }) => listOwnShares(ctx, viewer.id, query)),
    handle(shareRoutes.one, (ctx, { viewer, params }) => getOwnShare(ctx, viewer.id, params.id)),
    handle(shareRoutes.revoke, (ctx, { viewer, params }) => revokeShare(ctx, viewer.id, params.id)),
    handle(shareRoutes.withdrawn, async (ctx, { body }) => ({
      ids: await withdrawnAmong(ctx, body.ids),
    })),
  ],
  exportAccount: async (ctx, userId) => ({ healthShares: await allSharesOf(ctx, userId) }),
};
