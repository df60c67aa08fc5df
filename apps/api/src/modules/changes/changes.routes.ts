import { changeRoutes } from '@rare/core/contract/changes';
import { DAY_MS } from '@rare/core/rules/local-time';
import { handle, type Module } from '../../module';
import { removeOldWithdrawals, withdrawalsSince } from './changes.service';

export const changesModule: Module = {
  name: 'changes',
  handlers: [
    handle(changeRoutes.withdrawals, (ctx, { viewer, query }) =>
      withdrawalsSince(ctx, viewer, query.since),
    ),
  ],
  chores: [{ name: 'remove-old-withdrawals', everyMs: DAY_MS, run: removeOldWithdrawals }],
};
