import { accountErrors, accountRoutes } from '@rare/core/contract/account';
import { authErrors, authRoutes } from '@rare/core/contract/auth';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { mailRoutes } from '@rare/core/contract/settings';
import { screen, waitFor } from '@testing-library/react-native';
import { memberOf, useSession } from '../../lib/account/session';
import { keyValue } from '../../lib/storage/key-value';
import { ensureMember, navigator } from '../../navigation/go';
import {
  answer,
  FABRY,
  navigated,
  pageOf,
  press,
  profileOf,
  sentTo,
  show,
  signIn,
  type,
} from '../../testing/app';
import ConfirmEmailScreen from './confirm-email';
import FirstEditorScreen from './first-editor';
import AccountFlow from './flow';
import { RecoveryCodeBanner } from './RecoveryCodeBanner';
import { RecoveryCodeStep } from './RecoveryCodeStep';
import ResetScreen from './reset';
import SignInScreen from './sign-in';

const tokens = { accessToken: 'a', refreshToken: 'r' };
const withCode = { ...tokens, recoveryCode: 'ABCD-EFGH' };
const token = 'x'.repeat(43);
const member = () => memberOf(useSession.getState());

test('sign-up leads through the code, consent, diseases and a free nickname', async () => {
  const profile = profileOf();
  answer(authRoutes.signUp, withCode);
  answer(accountRoutes.me, { ...profile, consentAt: null, nickname: null });
  answer(diseaseRoutes.search, pageOf(FABRY));
  const onboard = answer(accountRoutes.onboard, ({ body }) => {
    if (body.nickname === 'taken')
      throw accountErrors.nickname_taken({ nickname: 'nickname_taken' });
    return profile;
  });
  show(<AccountFlow />);
  await press('Sign up', 'tab');
  await type('E-mail', 'me@test.example');
  await type('Password', 'paper and sage');
  await press('Create account');
  await screen.findByText('ABCD-EFGH');
  await waitFor(() => expect(useSession.getState().profile?.id).toBe(profile.id));
  await press('I have kept it');
  await press('Next');
  expect(await screen.findAllByText('An account needs this')).toHaveLength(2);
  await press(/I agree/, 'checkbox');
  await press(/14 or over/, 'checkbox');
  await press('Next');
  await press('Fabry disease', 'checkbox');
  await press('Next');
  await type('Nickname', 'taken');
  await press('Get started');
  await screen.findByText('Another member has this nickname');
  await type('Nickname', 'bluehour');
  await press('Get started');
  await waitFor(() => expect(member()).toEqual(profile));
  expect(sentTo(onboard).body).toEqual({
    consent: true,
    diseaseIds: [FABRY.id],
    nickname: 'bluehour',
  });
});

test('a code that was left unkept is asked for until one is kept, and is never stored', async () => {
  const { id } = await signIn();
  const step = <RecoveryCodeStep accountId={id} code="ABCD-EFGH" onLeave={jest.fn()} />;
  show(step).unmount();
  expect(
    keyValue
      .keys()
      .map((key) => keyValue.get(key))
      .join(),
  ).not.toContain('ABCD');
  show(<RecoveryCodeBanner />);
  await press('Get a new code');
  expect(navigated()).toMatchObject([{ name: 'Password', params: { only: 'code' } }]);
  show(
    <>
      {step}
      <RecoveryCodeBanner />
    </>,
  );
  await press('I have kept it');
  expect(screen.queryByText('Get a new code')).toBeNull();
});

test('a full device still shows the recovery code', async () => {
  const { id } = await signIn();
  const full = jest.spyOn(keyValue, 'set').mockImplementation(() => {
    throw new Error('full');
  });
  show(<RecoveryCodeStep accountId={id} code="ABCD-EFGH" onLeave={jest.fn()} />);
  full.mockRestore();
  expect(screen.getByText('ABCD-EFGH')).toBeOnTheScreen();
});

test('a guest’s action goes on after signing in', async () => {
  answer(accountRoutes.me, profileOf());
  answer(authRoutes.signIn, ({ body }) => {
    if (body.password !== 'right') throw authErrors.wrong_credentials();
    return tokens;
  });
  const allowed = ensureMember();
  show(<SignInScreen />);
  await type('E-mail', 'me@test.example');
  await type('Password', 'wrong');
  await press('Sign in');
  await screen.findByText('The e-mail address or password is wrong.');
  await type('Password', 'right');
  await press('Sign in');
  await waitFor(() => expect(navigator.goBack).toHaveBeenCalled());
  screen.unmount();
  expect(await allowed).toBe(true);
});

test('recovery shows the new code before the account opens', async () => {
  answer(authRoutes.recover, withCode);
  answer(accountRoutes.me, profileOf());
  show(<AccountFlow />);
  await type('E-mail', 'me@test.example');
  await press('Forgot your password?');
  await type('Recovery code', 'old-code');
  await type('New password', 'paper and sage');
  await press('Set password');
  await screen.findByText('ABCD-EFGH');
  expect(member()).toBeNull();
  await press('I have kept it');
  await waitFor(() => expect(member()).not.toBeNull());
});

test('a used reset link says so', async () => {
  answer(authRoutes.reset, () => Promise.reject(authErrors.link_expired()));
  show(<ResetScreen token={token} />);
  await type('New password', 'paper and sage');
  await press('Set password');
  expect(await screen.findByText('This link was already used or has expired.')).toBeOnTheScreen();
});

test('the first-editor link opens the console', async () => {
  answer(accountRoutes.claimEditor, { ...(await signIn()), role: 'editor' });
  show(<FirstEditorScreen token={token} />);
  await press('Become an editor');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'Console' }]));
  expect(member().role).toBe('editor');
});

test('an address is confirmed by a tap, not by opening its link', async () => {
  const confirm = answer(mailRoutes.confirm, {});
  show(<ConfirmEmailScreen token={token} />);
  expect(confirm).not.toHaveBeenCalled();
  await press('Confirm');
  expect(await screen.findByText('Your address is confirmed')).toBeOnTheScreen();
});
