import { associationRequestRoutes, associationRoutes } from '@rare/core/contract/associations';
import { invitationRoutes, joiningRoutes } from '@rare/core/contract/joining';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { noticeCommentRoutes, noticeRoutes } from '@rare/core/contract/notices';
import { handle, type Module } from '../../module';
import { createComment } from '../posts/comments.service';
import { commentsOf } from '../posts/threads.service';
import { associationRoom } from './access.service';
import * as associations from './associations.service';
import * as invitations from './invitations.service';
import * as joining from './joining.service';
import * as memberships from './memberships.service';
import { noticeHost } from './notice-comments.service';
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

    handle(membershipRoutes.join, async (ctx, { viewer, params, body }) => {
      await joining.join(ctx, viewer, params.id, body);
      return associations.getAssociation(ctx, viewer, params.id);
    }),
    handle(membershipRoutes.leave, async (ctx, { viewer, params, query }) => {
      await ctx.transaction(async () => {
        await memberships.leave(ctx, viewer, params.id, query.toEditors);
        await joining.forgetRequest(ctx, viewer, params.id);
      });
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

    handle(joiningRoutes.setRules, (ctx, { viewer, params, body }) =>
      joining.setJoinRules(ctx, viewer, params.id, body),
    ),
    handle(joiningRoutes.waiting, (ctx, { viewer, params, query }) =>
      joining.waitingToJoin(ctx, viewer, params.id, query),
    ),
    handle(joiningRoutes.decide, (ctx, { viewer, params, body }) =>
      joining.decideOnJoin(ctx, viewer, params.id, body),
    ),

    handle(invitationRoutes.list, (ctx, { viewer, params, query }) =>
      invitations.listInvitations(ctx, viewer, params.id, query),
    ),
    handle(invitationRoutes.create, (ctx, { viewer, params, body }) =>
      invitations.createInvitation(ctx, viewer, params.id, body),
    ),
    handle(invitationRoutes.revoke, (ctx, { viewer, params }) =>
      invitations.revokeInvitation(ctx, viewer, params.id),
    ),
    handle(invitationRoutes.check, async (ctx, { params, query }) => ({
      works: await invitations.invitationWorks(ctx, params.id, query.code),
    })),

    handle(noticeRoutes.host, (ctx, { viewer, params }) =>
      notices.associationOfNotice(ctx, viewer, params.id),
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

    handle(noticeCommentRoutes.list, (ctx, { viewer, params, query }) =>
      commentsOf(ctx, viewer, noticeHost, params.id, query),
    ),
    handle(noticeCommentRoutes.create, (ctx, { viewer, params, body }) =>
      createComment(ctx, viewer, noticeHost, params.id, body),
    ),
  ],
  prepare: associations.associationSearch.prepare,
  tasks: [associations.associationSearch, notices.noticeBroadcast],
  rooms: { association: associationRoom },
  commentHosts: [noticeHost],
  holders: [notices.noticeFiles],
  addSamples: addSampleAssociations,
  exportAccount: async (ctx, userId) => ({
    memberships: await memberships.exportMemberships(ctx, userId),
    joinRequests: await joining.exportJoinRequests(ctx, userId),
    associationRequests: await requests.exportRequests(ctx, userId),
    campaignsSupported: await notices.exportSupports(ctx, userId),
  }),
  async eraseAccount(ctx, userId) {
    await memberships.eraseMemberships(ctx, userId);
    await joining.eraseJoinRequests(ctx, userId);
    await requests.eraseRequests(ctx, userId);
    await notices.eraseSupports(ctx, userId);
  },
  moveDisease: associations.moveAssociations,
};
