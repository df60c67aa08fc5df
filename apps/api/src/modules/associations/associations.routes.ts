import { associationRequestRoutes, associationRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { noticeRoutes } from '@rare/core/contract/notices';
import { handle, type Module } from '../../module';
import { associationRoom } from './access.service';
import * as associations from './associations.service';
import * as memberships from './memberships.service';
import * as notices from './notices.service';
import * as requests from './requests.service';
import { addSampleAssociations } from './samples.service';

export const associationsModule: Module = {
  name: 'associations',
  handlers: [
    handle(associationRoutes.list, (ctx, { viewer, query }) =>
      associations.listAssociations(ctx, viewer, query),
    ),
    handle(associationRoutes.get, (ctx, { viewer, params }) =>
      associations.getAssociation(ctx, viewer, params.id),
    ),
    handle(associationRoutes.edit, (ctx, { viewer, params, body }) =>
      associations.editAssociation(ctx, viewer, params.id, body),
    ),
    handle(associationRoutes.withEditors, (ctx, { viewer, query }) =>
      associations.listWithEditors(ctx, viewer, query),
    ),

    handle(associationRequestRoutes.ask, (ctx, { viewer, body }) =>
      requests.askToRegister(ctx, viewer, body),
    ),
    handle(associationRequestRoutes.mine, (ctx, { viewer, query }) =>
      requests.myRequests(ctx, viewer, query),
    ),
    handle(associationRequestRoutes.withdraw, (ctx, { viewer, params }) =>
      requests.withdrawRequest(ctx, viewer, params.id),
    ),
    handle(associationRequestRoutes.waiting, (ctx, { query }) =>
      requests.waitingRequests(ctx, query),
    ),
    handle(associationRequestRoutes.approve, (ctx, { params, body }) =>
      requests.approveRequest(ctx, params.id, body.version),
    ),
    handle(associationRequestRoutes.decline, (ctx, { params, body }) =>
      requests.declineRequest(ctx, params.id, body),
    ),

    handle(membershipRoutes.join, async (ctx, { viewer, params }) => {
      await memberships.join(ctx, viewer, params.id);
      return associations.getAssociation(ctx, viewer, params.id);
    }),
    handle(membershipRoutes.leave, async (ctx, { viewer, params, query }) => {
      await memberships.leave(ctx, viewer, params.id, query.toEditors);
      return associations.getAssociation(ctx, viewer, params.id);
    }),
    handle(membershipRoutes.list, (ctx, { viewer, params, query }) =>
      memberships.listMembers(ctx, viewer, params.id, query),
    ),
    handle(membershipRoutes.change, (ctx, { viewer, params, body }) =>
      memberships.changeRole(ctx, viewer, params, body.role),
    ),
    handle(membershipRoutes.allowBack, (ctx, { viewer, params }) =>
      memberships.allowBack(ctx, viewer, params),
    ),

    handle(noticeRoutes.list, (ctx, { viewer, params, query }) =>
      notices.listNotices(ctx, viewer, params.id, query),
    ),
    handle(noticeRoutes.get, (ctx, { viewer, params }) =>
      notices.getNotice(ctx, viewer, params.id),
    ),
    handle(noticeRoutes.publish, (ctx, { viewer, params, body }) =>
      notices.publishNotice(ctx, viewer, params.id, body),
    ),
    handle(noticeRoutes.edit, (ctx, { viewer, params, body }) =>
      notices.editNotice(ctx, viewer, params.id, body),
    ),
    handle(noticeRoutes.remove, (ctx, { viewer, params }) =>
      notices.removeNotice(ctx, viewer, params.id),
    ),
    handle(noticeRoutes.support, (ctx, { viewer, params, body }) =>
      notices.setSupport(ctx, viewer, params.id, body.supported),
    ),
    handle(noticeRoutes.withdrawSupport, (ctx, { viewer, params }) =>
      notices.withdrawSupport(ctx, viewer, params.id),
    ),
  ],
  prepare: associations.associationSearch.prepare,
  tasks: [associations.associationSearch, notices.noticeBroadcast],
  rooms: { association: associationRoom },
  addSamples: addSampleAssociations,
  exportAccount: async (ctx, userId) => ({
    memberships: await memberships.exportMemberships(ctx, userId),
    associationRequests: await requests.exportRequests(ctx, userId),
    campaignsSupported: await notices.exportSupports(ctx, userId),
  }),
  async eraseAccount(ctx, userId) {
    await memberships.eraseMemberships(ctx, userId);
    await notices.eraseSupports(ctx, userId);
  },
  moveDisease: associations.moveAssociations,
};
