import { mailRoutes, settingsRoutes } from '@rare/core/contract/settings';
import { sendStream } from '../../middleware/send-stream';
import { handle, type Handler } from '../../module';
import { deleteAccount, exportAccount } from './leaving.service';
import { confirmEmail, mailStatus, sendConfirmation, sendResetMail } from './mail.service';
import { dropCookie, originOf } from './session-cookie';
import { endSession, nameSession } from './sessions.service';
import * as settings from './settings.service';

export const settingsHandlers: Handler[] = [
  handle(settingsRoutes.changeProfile, (ctx, { viewer, body }) =>
    settings.changeProfile(ctx, viewer, body),
  ),
  handle(settingsRoutes.changeEmail, (ctx, { viewer, body, req }) =>
    settings.changeEmail(ctx, viewer, body, originOf(req).address),
  ),
  handle(settingsRoutes.changePassword, (ctx, { viewer, body, req }) =>
    settings.changePassword(ctx, viewer, body, originOf(req).address),
  ),
  handle(settingsRoutes.renewRecoveryCode, (ctx, { viewer, body }) =>
    settings.renewRecoveryCode(ctx, viewer, body.currentPassword),
  ),
  handle(settingsRoutes.devices, (ctx, { viewer, query }) =>
    settings.listDevices(ctx, viewer, query),
  ),
  handle(settingsRoutes.nameDevice, (ctx, { viewer, body }) => nameSession(ctx, viewer, body.name)),
  handle(settingsRoutes.signOutDevice, (ctx, { viewer, params }) =>
    endSession(ctx, viewer.id, params.id),
  ),
  handle(settingsRoutes.consents, (ctx, { viewer, query }) =>
    settings.listConsents(ctx, viewer, query),
  ),
  handle(settingsRoutes.exportAccount, async (ctx, { viewer, res }) => {
    const content = await exportAccount(ctx, viewer);
    await sendStream(res.attachment('account.json'), content);
  }),
  handle(settingsRoutes.deleteAccount, async (ctx, call) => {
    await deleteAccount(ctx, call.viewer, call.body);
    dropCookie(call);
  }),
  handle(mailRoutes.status, (ctx, { viewer }) => mailStatus(ctx, viewer)),
  handle(mailRoutes.sendConfirmation, (ctx, { viewer }) => sendConfirmation(ctx, viewer)),
  handle(mailRoutes.confirm, (ctx, { body }) => confirmEmail(ctx, body.token)),
  handle(mailRoutes.sendReset, (ctx, { body }) => sendResetMail(ctx, body.email)),
];
