import { authErrors } from '@rare/core/contract/auth';
import { newsReviewRoutes } from '@rare/core/contract/news-review';
import { mailRoutes, settingsRoutes } from '@rare/core/contract/settings';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '../../lib/account/session';
import { keepDeviceNamed } from '../../lib/account/device-name';
import { thisDevice } from '../../lib/account/this-device';
import { setOnline } from '../../lib/api/connection';
import { shareFile } from '../../lib/files/share-file';
import { setPreferences } from '../../lib/preferences';
import { listRecords, saveRecords } from '../../lib/records/store';
import { answer, navigated, pageOf, press, sentTo, show, signIn, type } from '../../testing/app';
import { answerSync } from '../../testing/sync-server';
import GuideScreen from '../help/guide';
import HelpScreen from '../help/list';
import AboutScreen from './about';
import ConsentsScreen from './consents';
import ConsoleScreen from './console';
import ContactDetailsScreen from './contact';
import DeleteAccountScreen from './delete-account';
import DevicesScreen from './devices';
import SettingsScreen from './menu';
import PasswordScreen from './password';
import ProfileScreen from './profile';

jest.mock('../../lib/files/share-file');

const saveOne = () =>
  saveRecords([{ kind: 'person', id: crypto.randomUUID(), body: { name: '하늘' } }]);
const at = '2027-01-02T03:00:00.000Z';

test('a guest can change the language, and sees no account rows', async () => {
  show(<SettingsScreen />);
  expect(screen.queryByText('Sign out')).toBeNull();
  await press('한국어', 'radio');
  expect(await screen.findByText('설정')).toBeOnTheScreen();
});

test('a guest who is offline reads a guide, in the language of the app', async () => {
  act(() => setOnline(false));
  show(<SettingsScreen />);
  await press('Help');
  screen.unmount();
  show(<HelpScreen />);
  await press('Add a medicine');
  expect(navigated()).toMatchObject([
    { name: 'Help' },
    { name: 'Guide', params: { guideId: 'medicines' } },
  ]);
  screen.unmount();
  show(<GuideScreen guideId="medicines" />);
  expect(screen.getByText('Open Records › Medications and tap Add medication.')).toBeOnTheScreen();
  act(() => setPreferences({ language: 'ko' }));
  expect(screen.getByText('기록 › 복약에서 약 추가를 눌러요.')).toBeOnTheScreen();
});

test('a link to a guide that does not exist shows the list of guides', () => {
  show(<GuideScreen guideId="gone" />);
  expect(screen.getByText('Run a survey')).toBeOnTheScreen();
});

test('signing out warns of unsent records, then clears them', async () => {
  const { id } = await signIn();
  await saveOne();
  show(<SettingsScreen />);
  expect(screen.queryByText('Editor console')).toBeNull();
  await press('Sign out');
  await screen.findByText(/1 record has not reached the server/);
  await press('Sign out and lose them');
  await waitFor(() => expect(navigated()).toMatchObject([{ params: { screen: 'Home' } }]));
  screen.unmount();
  await signIn({ id });
  expect(await listRecords('person')).toEqual([]);
});

test('deletion needs the password and a second yes, and empties the phone', async () => {
  await signIn();
  const remove = answer(settingsRoutes.deleteAccount, ({ body }) => {
    if (body.currentPassword !== 'right')
      throw authErrors.wrong_password({ currentPassword: 'wrong_password' });
  });
  show(<DeleteAccountScreen />);
  const attempt = async (password) => {
    await type('Your password', password);
    await press('Delete account');
    await press('Delete for good');
  };
  await attempt('wrong');
  await screen.findByText('This password is wrong');
  await press(/my posts/, 'checkbox');
  await attempt('right');
  await screen.findByText('Your account was deleted');
  expect(sentTo(remove).body.erasePosts).toBe(true);
  expect(useSession.getState().profile).toBeNull();
});

test.each([
  [[], 1],
  [[{ id: 'b', nickname: 'Dr Kim' }], 0],
])('an editor who leaves with colleagues %j gets %i warning', async (colleagues, warnings) => {
  await signIn({ role: 'editor' });
  answer(newsReviewRoutes.team, { colleagues, credential: '' });
  show(<DeleteAccountScreen />);
  await type('Your password', 'right');
  await press('Delete account');
  await screen.findByText('Delete your account for good?');
  expect(screen.queryAllByText(/^You are the only editor/)).toHaveLength(warnings);
  await press('Cancel');
});

test('the account is exported as a file, once this phone’s records have been sent', async () => {
  await signIn();
  await saveOne();
  const { push } = answerSync();
  answer(settingsRoutes.exportAccount, () => ({ pushes: push.mock.calls.length }));
  show(<SettingsScreen />);
  await press('Export everything in my account');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile).toHaveBeenCalledWith('account.json', 'application/json', '{"pushes":1}');
});

test('a profile keeps at least one disease', async () => {
  await signIn();
  show(<ProfileScreen />);
  await press('Remove Fabry disease');
  await press('Save');
  expect(await screen.findByText('Add at least 1')).toBeOnTheScreen();
});

test('a new nickname is saved without the diseases, which were not touched', async () => {
  const profile = await signIn();
  const change = answer(settingsRoutes.changeProfile, ({ body }) => ({ ...profile, ...body }));
  show(<ProfileScreen />);
  await type('Nickname', 'maple');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(change).body).toEqual({ nickname: 'maple', version: 1 });
  expect(useSession.getState().profile.nickname).toBe('maple');
});

test('a phone number is saved, and confirmation is offered where mail works', async () => {
  const profile = await signIn();
  answer(mailRoutes.status, { available: true, confirmed: false });
  answer(settingsRoutes.changeProfile, ({ body }) => ({ ...profile, ...body }));
  show(<ContactDetailsScreen />);
  await screen.findByText('Send a link');
  await type('Phone number', '010 1234 5678');
  await press('Save');
  await waitFor(() => expect(useSession.getState().profile.phone).toBe('010 1234 5678'));
});

test('a new recovery code is shown', async () => {
  await signIn();
  answer(settingsRoutes.renewRecoveryCode, { recoveryCode: 'ABCD-EFGH' });
  show(<PasswordScreen />);
  await type('Your password', 'right');
  await press('Make a new code');
  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
});

test('a device named offline signs logs at once, and tells the server once it can', async () => {
  await signIn();
  answer(settingsRoutes.devices, pageOf());
  const stop = keepDeviceNamed();
  const lost = answer(settingsRoutes.nameDevice, () => Promise.reject(new TypeError('offline')));
  show(<DevicesScreen />);
  await press(/^Name this device/);
  await type('Device name', ' 엄마 ');
  await press('Save');
  await screen.findByRole('button', { name: 'Rename this device, 엄마' });
  expect(thisDevice().name).toBe('엄마');
  await waitFor(() => expect(lost).toHaveBeenCalled());

  const sent = answer(settingsRoutes.nameDevice, {});
  await act(async () => setOnline(false));
  await act(async () => setOnline(true));
  await waitFor(() => expect(sentTo(sent)?.body).toEqual({ name: '엄마' }));
  stop();
});

test('another device can be signed out', async () => {
  await signIn();
  const device = (id, name, current) => ({
    id,
    device: name,
    name: current ? null : 'Grandma',
    current,
    createdAt: at,
    refreshedAt: at,
  });
  answer(settingsRoutes.devices, pageOf(device('a', 'iOS', true), device('b', 'Android', false)));
  const signOut = answer(settingsRoutes.signOutDevice, {});
  show(<DevicesScreen />);
  await press('Sign out Grandma · Android');
  await screen.findByText('Sign out Grandma · Android?');
  expect(signOut).not.toHaveBeenCalled();
  await press('Sign out');
  await screen.findByText('That device is signed out');
  expect(sentTo(signOut).params).toEqual({ id: 'b' });
});

test.each([
  [ConsentsScreen, /Withdraw consent/, 'DeleteAccount'],
  [AboutScreen, 'Data sources', 'Sources'],
  [ConsoleScreen, /^Reports/, 'ReportQueue'],
  [ConsoleScreen, 'Import a file: Medicines', 'Import'],
])('%p: %s leads to %s', async (Screen, row, name) => {
  await signIn();
  answer(settingsRoutes.consents, pageOf({ version: '2027-01', givenAt: at }));
  answer(surveyRoutes.myConsents, pageOf());
  show(<Screen />);
  await press(row);
  expect(navigated()).toMatchObject([{ name }]);
});
