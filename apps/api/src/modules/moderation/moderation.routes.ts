import { moderationRoutes as routes } from '@rare/core/contract/moderation';
import { handle, type Module } from '../../module';
import { blockedMembers, setBlocked } from './blocks.service';
import { undoBurst } from './bursts.service';
import { readModerationLog } from './log.service';
import { readQueue } from './queue.service';
import { decide, eraseSafety, exportSafety, report } from './reports.service';
import { liftSuspension, suspend, suspendedMembers, suspensionOf } from './suspensions.service';

export const moderationModule: Module = {
  name: 'moderation',
  handlers: [
    handle(routes.report, (ctx, { viewer, body }) => report(ctx, viewer, body)),
    handle(routes.blocked, (ctx, { viewer, query }) => blockedMembers(ctx, viewer, query)),
    handle(routes.block, (ctx, { viewer, params, body }) =>
      setBlocked(ctx, viewer, params.id, body.blocked),
    ),
    handle(routes.standing, async (ctx, { viewer }) => ({
      suspension: await suspensionOf(ctx, viewer.id),
    })),
    handle(routes.queue, (ctx, { query }) => readQueue(ctx, query)),
    handle(routes.decide, (ctx, { viewer, body }) => decide(ctx, viewer, body)),
    handle(routes.undoBurst, (ctx, { viewer, body }) => undoBurst(ctx, viewer, body)),
    handle(routes.suspended, (ctx, { query }) => suspendedMembers(ctx, query)),
    handle(routes.suspensionOf, async (ctx, { params }) => ({
      suspension: await suspensionOf(ctx, params.id),
    })),
    handle(routes.suspend, (ctx, { viewer, params, body }) =>
      suspend(ctx, viewer, params.id, body),
    ),
    handle(routes.lift, (ctx, { viewer, params }) => liftSuspension(ctx, viewer, params.id)),
    handle(routes.log, (ctx, { query }) => readModerationLog(ctx, query)),
  ],
  exportAccount: exportSafety,
  eraseAccount: eraseSafety,
};
