import * as z from 'zod';
import { normalized } from '../rules/text/text';
import { defineErrors } from './errors';
import { done, id, isOversize, language, optionalText } from './fields';
import { defineRoute } from './route';

/** With this header set to `cookie`, the refresh token travels in an HttpOnly cookie only. */
export const SESSION_HEADER = 'X-Session';

export const authErrors = defineErrors({
  email_taken: [409, 'Another account has this address and this same password.'],
  wrong_credentials: [401, 'The e-mail address or password is wrong.'],
  wrong_password: [403, 'The password is wrong.'],
  wrong_recovery_code: [401, 'The e-mail address or recovery code is wrong.'],
  link_expired: [410, 'This link was already used or has expired.'],
  session_ended: [401, 'The session has ended. Sign in again.'],
  account_deleted: [401, 'This account was deleted.'],
});

const MAX_PASSWORD = 200;

const password = z
  .string()
  .overwrite((value) => (isOversize(value, MAX_PASSWORD) ? value : normalized(value, 'NFC')));

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('email'));
export const typedPassword = password.min(1).max(MAX_PASSWORD);
export const newPassword = password.min(10).max(MAX_PASSWORD);
export const phoneNumber = optionalText(30).refine(
  (value) => value === null || /^\+?[\d\s().-]{7,}$/.test(value),
  'phone',
);
export const linkToken = z.string().regex(/^[\w-]{20,100}$/);

export const signUpInput = z.object({
  email,
  password: newPassword,
  phone: phoneNumber.optional(),
  locale: language.default('ko'),
});
export const signInInput = z.object({ email, password: typedPassword });
export const recoverInput = z.object({
  email,
  recoveryCode: z.string().min(1).max(60),
  password: newPassword,
});

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokens>;
const tokensWithCode = tokens.extend({ recoveryCode: z.string() });

const refreshInput = z.object({
  refreshToken: z.string().max(200).optional(),
  /** Whose token the caller expects. A browser's cookie may have been replaced in another tab. */
  accountId: id.optional(),
});
// Guests are counted by address, and a room of 200 on one network must get in.
const guessing = { requests: 60, seconds: 600 };

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account. The recovery code is shown only here',
    body: signUpInput,
    response: tokensWithCode,
    status: 201,
    rateLimit: { requests: 500, seconds: 3600 },
    outdates: [],
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Start a session',
    body: signInInput,
    response: tokens,
    rateLimit: { requests: 600, seconds: 600 },
    outdates: [],
  }),
  refresh: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens',
    body: refreshInput,
    response: tokens,
    outdates: [],
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'End this session',
    response: done,
    outdates: ['my account'],
  }),
  recover: defineRoute({
    method: 'POST',
    path: '/auth/recover',
    access: 'public',
    summary: 'Set a new password with the recovery code, and get a new code',
    body: recoverInput,
    response: tokensWithCode,
    rateLimit: guessing,
    outdates: [],
  }),
  reset: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Set a new password with a reset link, and get a new recovery code',
    body: z.object({ token: linkToken, password: newPassword }),
    response: tokensWithCode,
    rateLimit: guessing,
    outdates: [],
  }),
};
