import { at, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { recordsDatabase } from '../../lib/records/database';
import { announceChange, listRecords, saveRecords } from '../../lib/records/store';
import { navigated, pickWhen, press, show, signIn } from '../../testing/app';
import { add, setClock } from '../../testing/care-records';
import HomeScreen from '../home';
import AdherenceScreen from './adherence';
import DosesScreen from './day';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));

const seed = (...regimens) => saveRecords(regimens.flatMap(writesOf));
const logs = (expected) =>
  waitFor(async () => expect(await listRecords('dose')).toMatchObject(expected));

beforeEach(() => setClock('2027-04-10', '08:05'));
afterEach(() => jest.useRealTimers());

it('leads a guest from Home to signing in', async () => {
  show(<HomeScreen />);
  await press('Sign up or sign in');
  expect(navigated()).toMatchObject([{ name: 'SignIn' }]);
});

it('marks a logged dose as pending until the server has it', async () => {
  await signIn();
  await seed(regimenOf('2027-04-10'));
  show(<DosesScreen />);
  await screen.findByText('Ramipril');
  expect(screen.queryByText('Pending')).toBeNull();
  await press(/^Taken/);
  await screen.findByText('Pending');
  await recordsDatabase.write((sql) => sql.runAsync('update records set pending = 0', []));
  await act(async () => announceChange({ source: 'sync', kinds: ['dose'] }));
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
});

describe('Home', () => {
  beforeEach(() => signIn());

  it('offers to add the first medication', async () => {
    show(<HomeScreen />);
    await screen.findByText('No medications yet');
    await press('Add medication');
    expect(navigated()).toMatchObject([{ name: 'NewMedication' }]);
  });

  it('marks the due dose, and undoes it', async () => {
    await seed(regimenOf('2027-04-10', { times: ['08:00', '20:00'] }));
    show(<HomeScreen />);
    await press('Taken');
    await screen.findByText('1 of 2 doses taken');
    expect(Haptics.notificationAsync).toHaveBeenCalled();
    await press('Undo');
    await screen.findByText('0 of 2 doses taken');
    await logs([]);
  });

  it('case 5: logs the new day after being resumed the next morning', async () => {
    await seed(logged(regimenOf('2027-04-10'), '2027-04-10 08:00'));
    show(<HomeScreen />);
    await screen.findByText('All taken for today');
    jest.setSystemTime(at('2027-04-11 08:05'));
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('active')));
    await screen.findByText('Sunday, 11 April');
    await press('Skip');
    await logs([{ date: '2027-04-10' }, { date: '2027-04-11', state: 'skipped' }]);
  });

  it('says whose dose it is, and never marks two people’s in one tap', async () => {
    const personId = await add('person', { name: 'Child' });
    const child = (name) => regimenOf('2027-04-10', { name, personId });
    await seed(child('A'), child('B'), regimenOf('2027-04-10', { name: 'C' }));
    show(<HomeScreen />);
    await screen.findByText('Child · 2 medicines');
    await press('Take all 2');
    await screen.findByText('Child · 2 medicines: taken');
    await screen.findByText('Me · C');
    await screen.findByText('2 of 3 doses taken');
    expect(screen.queryByText(/Last 7 days/)).toBeNull();
  });

  it('gives a round one line, and keeps an as-needed medicine in reach', async () => {
    setClock('2027-04-10', '13:00');
    const morning = ['A', 'B', 'C'].map((name) =>
      logged(regimenOf('2027-04-10', { name }), '2027-04-10 08:00'),
    );
    const painkiller = regimenOf('2027-04-10', { name: 'P', rhythm: { type: 'asNeeded' } });
    await seed(...morning, regimenOf('2027-04-10', { name: 'D' }));
    show(<HomeScreen />);
    await screen.findByRole('button', { name: '08:00 · D · Missed · 5 mg' });
    screen.getByRole('button', { name: '08:00 · 3 medicines · Taken' });
    await act(() => seed(painkiller));
    await screen.findByRole('button', { name: 'Take now: P' });
    screen.getByText('Missed');
  });

  it('leads from a guidance card to the medicine that is running out', async () => {
    const regimen = regimenOf('2027-04-10');
    const medicationId = regimen.medication.id;
    await seed(regimen);
    await add('refill', { medicationId, at: at('2027-04-10').toISOString(), units: 1 });
    show(<HomeScreen />);
    await press(/^Ramipril is running out, Runs out: Tomorrow/);
    expect(navigated()).toMatchObject([{ name: 'Medication', params: { medicationId } }]);
  });
});

describe('the dose list', () => {
  beforeEach(() => signIn());

  it('back-dates a missed dose, corrects it to a skip, and clears it', async () => {
    await seed(regimenOf('2027-04-01'));
    show(<DosesScreen date="2027-04-08" />);
    await press(/Ramipril · Missed/);
    await pickWhen('When it was taken: date', '2027-04-11');
    await press('Save');
    await screen.findByText('This cannot be in the future');
    await press('On time');
    await pickWhen('When it was taken: time', '11:15');
    await press('Save');
    await press(/Ramipril · Taken · 5 mg · taken 11:15/);
    await press('Skipped', 'radio');
    await press('Ran out');
    await press('Save');
    await press(/Ramipril · Skipped · 5 mg · Ran out/);
    await press('Remove this record');
    await screen.findByText('Missed');
  });

  it('opens on today for a link with no such date, and moves by week and month', async () => {
    await seed(regimenOf('2027-04-01'), regimenOf('2027-04-01', { name: 'Other' }));
    show(<DosesScreen date="2027-02-30" />);
    await press('Take all 2: 08:00');
    await screen.findByRole('radio', { name: 'Saturday, 10 April, 2 of 2 doses taken' });
    await press('Previous week');
    await press('Show the month', 'switch');
    await press(/^Friday, 30 April/, 'radio');
    expect(navigated().map(({ params }) => params.date)).toEqual(['2027-04-03', '2027-04-30']);
  });

  it('names no figures while it loads, and then shows the day of the next infusion', async () => {
    const rhythm = { type: 'interval', every: 2, unit: 'week', anchor: '2027-04-11' };
    await seed(regimenOf('2027-04-01', { rhythm: { ...rhythm, lateMovesNext: false } }));
    show(<DosesScreen />);
    screen.getByRole('radio', { name: /^Sunday, 11 April$/ });
    await screen.findByRole('radio', { name: 'Sunday, 11 April, 1 dose planned, Ramipril' });
  });

  it('says when an as-needed medicine was last taken, and moves a dose to its real day', async () => {
    await seed(regimenOf('2027-04-01', { rhythm: { type: 'asNeeded' } }));
    show(<DosesScreen />);
    await screen.findByText('Not taken yet');
    await press('Take now: Ramipril');
    await screen.findByText('Last taken: Today, 08:05');
    await press(/Ramipril · Taken/);
    await pickWhen('When it was taken: date', '2027-03-02');
    await press('Save');
    await screen.findByText('Last taken: 2 Mar, 08:05');
    await logs([{ date: '2027-03-02', asNeeded: true }]);
  });

  it('gives adherence by range and by medicine', async () => {
    await seed(logged(regimenOf('2027-04-01'), '2027-04-02 08:00'));
    show(<AdherenceScreen />);
    expect(await screen.findAllByText('1 taken · 0 skipped · 8 missed')).toHaveLength(2);
    await press('7 days', 'tab');
    expect(await screen.findAllByText('0 taken · 0 skipped · 6 missed')).toHaveLength(2);
  });
});
