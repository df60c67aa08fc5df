import { regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { App } from './App';
import { openPath } from './lib/links';
import { queryClient } from './lib/queries/client';
import { listRecords, saveRecords } from './lib/records/store';
import { navigator } from './navigation/go';
import { SCREENS } from './navigation/screens';
import { TABS } from './navigation/tabs';
import { FABRY, press, signIn, strayText } from './testing/app';
import { answerAssociation, HOST } from './testing/associations';
import { addSymptom, addVisit, at, dayFromToday } from './testing/care-records';
import { phone } from './testing/phone-notifications';
import { answerSync } from './testing/sync-server';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `rarecommunity:/${path}` }));
jest.mock('./lib/realtime/service', () => ({ startRealtime: () => () => undefined }));

const LINKS = Object.entries({ ...TABS, ...SCREENS }).map(([name, { path }]) => [name, path]);
const SLOW_MS = 600_000;

async function boot() {
  for (const name of ['dispatch', 'goBack', 'canGoBack']) navigator[name].mockRestore();
  render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
}

async function open(link, name) {
  await act(async () => navigator.resetRoot({ routes: [{ name: 'Tabs' }] }));
  await act(async () => openPath(link));
  await waitFor(() => {
    expect(navigator.getCurrentRoute().name).toBe(name);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });
}

async function seedIds() {
  const regimen = regimenOf(dayFromToday(-3), { times: ['08:00', '20:00'] });
  await saveRecords(writesOf(regimen));
  await addSymptom('Hand pain', [[at(-1), 4]]);
  return {
    medicationId: regimen.medication.id,
    visitId: await addVisit(at(3)),
    entryId: (await listRecords('symptomEntry'))[0].id,
    associationId: HOST.id,
    diseaseId: FABRY.id,
    kind: 'trials',
  };
}

test(
  'the app starts, plans its reminders, and opens every screen by its link',
  async () => {
    await signIn({ role: 'editor' });
    const ids = await seedIds();
    answerSync();
    answerAssociation('manager');
    await boot();
    await waitFor(() => expect(phone.upcoming().length).toBeGreaterThan(0));

    const faults = [];
    // A member has no use for the sign-in screen, which closes itself.
    for (const [name, path] of LINKS.filter(([one]) => one !== 'SignIn')) {
      const link = `/${path}`.replace(/:(\w+)/g, (_, key) => ids[key] ?? HOST.id);
      await open(link, name).catch((error) => faults.push(`${name}: ${error.message}`));
      if (screen.queryByText('This part could not be shown')) faults.push(`${name} crashed`);
      faults.push(...strayText().map((text) => `${name} has stray text: ${text}`));
    }
    expect(faults).toEqual([]);
  },
  SLOW_MS,
);

test('a tapped reminder and a link from outside both open their screens', async () => {
  const hear = jest.spyOn(Linking, 'addEventListener');
  await signIn();
  const date = dayFromToday(2);
  await saveRecords(writesOf(regimenOf(dayFromToday(0), { startDate: date, endDate: date })));
  phone.reset();
  await boot();
  await waitFor(() => expect(phone.upcoming()).not.toEqual([]));
  const [request] = phone.upcoming();
  phone.shown.set(request.identifier, { request });
  await act(() => phone.press(request.identifier));
  await waitFor(() =>
    expect(navigator.getCurrentRoute()).toMatchObject({ name: 'Doses', params: { date } }),
  );
  await screen.findByText('Ramipril');

  const [, onAddress] = hear.mock.lastCall;
  await act(async () => onAddress({ url: 'rarecommunity://emergency' }));
  await waitFor(() => expect(navigator.getCurrentRoute().name).toBe('EmergencyCard'));
});

test('the phone’s Back goes one step back in a flow, and only then leaves it', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(async () => handlers.some((handler) => handler()));
  await boot();
  await open('/sign-in', 'SignIn');
  await press(/^Forgot/);
  await screen.findByText('Set a new password');
  expect(navigator.getCurrentOptions().gestureEnabled).toBe(false);

  await pressBack();
  await screen.findByRole('button', { name: /^Forgot/ });
  expect(navigator.getCurrentOptions().gestureEnabled).toBe(true);
  await pressBack();
  expect(navigator.getCurrentRoute().name).toBe('Home');
});
