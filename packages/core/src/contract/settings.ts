import * as z from 'zod';
import { chosenDiseases, nickname, profile } from './account';
import { email, linkToken, newPassword, phoneNumber, typedPassword } from './auth';
import { defineErrors } from './errors';
import { basedOnVersion, done, idParams, language, optionalText } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const profileChange = z.object({
  nickname: nickname.optional(),
  diseaseIds: chosenDiseases.optional(),
  phone: phoneNumber.optional(),
  locale: language.optional(),
  version: basedOnVersion,
});
export const passwordProof = z.object({ currentPassword: typedPassword });
export const emailChange = passwordProof.extend({ email });
export const passwordChange = passwordProof.extend({ password: newPassword });
export const deletionInput = passwordProof.extend({ erasePosts: z.boolean().default(false) });

export const device = z.object({
  id: z.string(),
  /** The operating system's name, or empty. */
  device: z.string(),
  /** What the member calls it. */
  name: z.string().nullable(),
  current: z.boolean(),
  createdAt: z.string(),
  refreshedAt: z.string(),
});
export type Device = z.infer<typeof device>;

export const deviceNaming = z.object({ name: optionalText(40) });

export const consent = z.object({ version: z.string(), givenAt: z.string() });
export type Consent = z.infer<typeof consent>;

const guessing = { requests: 10, seconds: 600 };
export const mailing = { requests: 5, seconds: 3600 };
/** For guests, who are counted by address and may be 200 on one network. */
const oneRoom = { requests: 500, seconds: 3600 };

export const settingsRoutes = {
  changeProfile: defineRoute({
    method: 'PATCH',
    path: '/me',
    access: 'member',
    summary: 'Change the nickname, diseases, phone number or language',
    body: profileChange,
    response: profile,
    rateLimit: { requests: 60, seconds: 600 },
    outdates: ['my account', 'my associations', 'my news', 'my trials', 'posts', 'memberships'],
  }),
  changeEmail: defineRoute({
    method: 'PUT',
    path: '/me/email',
    access: 'account',
    summary: 'Change the e-mail address',
    body: emailChange,
    response: profile,
    rateLimit: guessing,
    outdates: ['my account'],
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/me/password',
    access: 'account',
    summary: 'Change the password, and sign out everywhere else',
    body: passwordChange,
    response: done,
    rateLimit: guessing,
    outdates: ['my account'],
  }),
  renewRecoveryCode: defineRoute({
    method: 'POST',
    path: '/me/recovery-code',
    access: 'account',
    summary: 'Replace the recovery code',
    body: passwordProof,
    response: z.object({ recoveryCode: z.string() }),
    rateLimit: guessing,
    outdates: ['my account'],
  }),
  devices: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    access: 'account',
    summary: 'The signed-in devices',
    query: pageQuery,
    response: pageOf(device),
    shows: ['account'],
  }),
  nameDevice: defineRoute({
    method: 'PUT',
    path: '/me/sessions/current',
    access: 'account',
    summary: 'Name the calling device, or take its name away',
    body: deviceNaming,
    response: done,
    outdates: ['my account'],
  }),
  signOutDevice: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    access: 'account',
    summary: 'Sign one device out',
    params: idParams,
    response: done,
    outdates: ['my account'],
  }),
  consents: defineRoute({
    method: 'GET',
    path: '/me/consents',
    access: 'account',
    summary: 'The versions of the health-data consent that were given, and when',
    query: pageQuery,
    response: pageOf(consent),
    shows: ['account'],
  }),
  exportAccount: defineRoute({
    method: 'GET',
    path: '/me/export',
    access: 'account',
    summary: 'Everything that the account holds, as one JSON file',
    response: 'file',
    rateLimit: { requests: 10, seconds: 3600 },
    shows: [],
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    access: 'account',
    summary: 'Delete the account at once',
    body: deletionInput,
    response: done,
    rateLimit: guessing,
    outdates: ['associations', 'memberships', 'programmes', 'applications', 'requests'],
    withdraws: ['posts'],
  }),
};

export const mailErrors = defineErrors({
  mail_not_set_up: [404, 'This server has no mail settings.'],
  mail_unavailable: [503, 'The mail server did not take the mail.'],
});

export const mailRoutes = {
  status: defineRoute({
    method: 'GET',
    path: '/auth/mail',
    access: 'public',
    summary: 'Whether this server sends mail, and whether the caller’s address is confirmed',
    response: z.object({ available: z.boolean(), confirmed: z.boolean() }),
    shows: ['account'],
  }),
  sendConfirmation: defineRoute({
    method: 'POST',
    path: '/me/email/confirmation',
    access: 'account',
    summary: 'Mail a link that confirms the address',
    response: done,
    rateLimit: mailing,
    outdates: [],
  }),
  confirm: defineRoute({
    method: 'POST',
    path: '/auth/confirm-email',
    access: 'public',
    summary: 'Confirm an address with its link',
    body: z.object({ token: linkToken }),
    response: done,
    rateLimit: oneRoom,
    outdates: ['my account'],
  }),
  sendReset: defineRoute({
    method: 'POST',
    path: '/auth/reset-mail',
    access: 'public',
    summary: 'Mail a reset link to a confirmed address. The reply is the same for any address',
    body: z.object({ email }),
    response: done,
    status: 202,
    rateLimit: oneRoom,
    outdates: [],
  }),
};
