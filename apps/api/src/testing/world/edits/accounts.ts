import { edits, exempt, SETS_A_STATE } from './rows';

export default () => [
  edits('PATCH /me', 'owner', {
    read: '/me',
    body: { nickname: 'First' },
    change: { nickname: 'Second' },
  }),
  ...exempt(
    'A password, code or link is the proof, and no text is replaced.',
    'POST /auth/sign-up',
    'POST /auth/sign-in',
    'POST /auth/refresh',
    'POST /auth/recover',
    'POST /auth/reset',
    'POST /auth/confirm-email',
    'POST /auth/sign-out',
    'POST /me/first-editor',
    'PUT /me/email',
    'PUT /me/password',
    'POST /me/recovery-code',
    'POST /me/deletion',
  ),
  ...exempt(
    'It only sends a message.',
    'POST /auth/reset-mail',
    'POST /me/email/confirmation',
    'POST /notifications/test',
  ),
  ...exempt(
    SETS_A_STATE,
    'PUT /me/onboarding',
    'PUT /me/sessions/current',
    'POST /notifications/:id/read',
    'POST /notifications/read-all',
    'PUT /notifications/settings/:type',
    'PUT /notifications/device',
  ),
];
