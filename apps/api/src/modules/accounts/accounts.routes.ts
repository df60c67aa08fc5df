import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { handle, type Module } from '../../module';
import { onboard, profileOf, moveMembers } from './accounts.service';
import { recover, resetPassword, signIn, signUp } from './auth.service';
import { claimEditor } from './editors.service';
import { removeExpiredLinks } from './links.service';
import { cookieToken, dropCookie, handOver, originOf } from './session-cookie';
import { endIdleSessions, endSession, refreshSession } from './sessions.service';
import { settingsHandlers } from './settings.routes';

export const accountsModule: Module = {
  name: 'accounts',
  handlers: [
    handle(authRoutes.signUp, async (ctx, call) =>
      handOver(call, await signUp(ctx, call.body, originOf(call.req))),
    ),
    handle(authRoutes.signIn, async (ctx, call) =>
      handOver(call, await signIn(ctx, call.body, originOf(call.req))),
    ),
    handle(authRoutes.recover, async (ctx, call) =>
      handOver(call, await recover(ctx, call.body, originOf(call.req))),
    ),
    handle(authRoutes.reset, async (ctx, call) =>
      handOver(call, await resetPassword(ctx, call.body, originOf(call.req))),
    ),
    handle(authRoutes.refresh, async (ctx, call) => {
      const { refreshToken = cookieToken(call.req), accountId } = call.body;
      return handOver(call, await refreshSession(ctx, refreshToken, accountId));
    }),
    handle(authRoutes.signOut, async (ctx, call) => {
      await endSession(ctx, call.viewer.id, call.viewer.sessionId);
      dropCookie(call);
    }),
    handle(accountRoutes.me, (ctx, { viewer }) => profileOf(ctx, viewer.id)),
    handle(accountRoutes.onboard, (ctx, { viewer, body }) => onboard(ctx, viewer.id, body)),
    handle(accountRoutes.claimEditor, (ctx, { viewer, body }) =>
      claimEditor(ctx, viewer, body.token),
    ),
    ...settingsHandlers,
  ],
  chores: [
    { name: 'end-idle-sessions', everyMs: HOUR_MS, run: endIdleSessions },
    { name: 'remove-expired-links', everyMs: HOUR_MS, run: removeExpiredLinks },
  ],
  moveDisease: moveMembers,
};
