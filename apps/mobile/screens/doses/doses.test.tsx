import { doseId } from '@rare/core/contract/records/medications';
import { at, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { storedDevice } from '../../lib/account/this-device';
import { recordsDatabase } from '../../lib/records/database';
import { logDoses } from '../../lib/records/doses';
import { loadReviews } from '../../lib/records/review';
import { announceChange, listRecords, saveRecords } from '../../lib/records/store';
import { savePosition } from '../../lib/sync/ledger';
import { navigated, pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, setClock } from '../../testing/care-records';
import HomeScreen from '../home';
import { MedicationsView } from '../medications/MedicationsView';
import TimelineScreen from '../timeline';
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

it('calls no dose missed whose log has yet to reach a new device', async () => {
  const { id } = await signIn();
  await seed(regimenOf('2027-01-01'));
  const position = { epoch: null, version: 1, behind: true, clockOffset: 0 };
  await recordsDatabase.write((sql) => savePosition(sql, id, position));
  const day = show(<DosesScreen date="2027-02-01" />);
  await screen.findByText('Your records are on their way');
  day.unmount();
  show(<AdherenceScreen />);
  await screen.findAllByText(/29 missed/);
  await press('90 days', 'tab');
  await screen.findByText('Your records are on their way');
  expect(screen.queryByText(/\d missed/)).toBeNull();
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
    await screen.findByText('Child · A, B: taken');
    await screen.findByText('Me · C');
    await screen.findByText('Child: 2 of 2');
    screen.getByText('Me: 0 of 1');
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
    screen.getByRole('button', { name: '08:00 · A, B, C · Taken · 3 medicines' });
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

describe('which dose it was', () => {
  beforeEach(() => signIn());

  it('asks about a late dose, and leaves the next one due', async () => {
    setClock('2027-04-10', '11:19');
    await seed(regimenOf('2027-04-10', { times: ['08:30', '12:30'] }));
    show(<HomeScreen />);
    await press('Taken');
    await screen.findByText('Which dose was this?');
    await logs([]);
    const choices = screen.getAllByRole('button', { name: /· Ramipril, 5 mg/ });
    expect(choices.map(({ props }) => props.accessibilityLabel)).toEqual([
      '08:30 · Ramipril, 5 mg · due 2 h 49 min ago, not recorded',
      '12:30 · Ramipril, 5 mg · due in 1 h 11 min',
    ]);
    await press(/^08:30 · Ramipril, /);
    await logs([{ slot: '08:30', at: at('2027-04-10 11:19').toISOString() }]);
    await screen.findByText('12:30 · 5 mg · Later');
  });

  it.each([
    ['Taken', /^Yesterday 22:00 · Ramipril, /],
    [/^Yesterday 22:00 · Ramipril · Missed/, 'Taken just now'],
  ])('records last night’s dose at 00:20 in two taps, from %s', async (first, second) => {
    setClock('2027-04-10', '00:20');
    await seed(regimenOf('2027-04-09', { times: ['22:00'] }));
    show(<HomeScreen />);
    await press(first);
    await press(second);
    await logs([{ date: '2027-04-09', state: 'taken' }]);
    await screen.findByRole('button', { name: /^Yesterday 22:00 · Ramipril · Taken/ });
    screen.getByText('0 of 1 dose taken');
  });

  it('asks on Take all too, about a previous dose of weeks ago', async () => {
    const rhythm = { type: 'interval', every: 4, unit: 'week', anchor: '2027-03-13' };
    const infusion = { name: 'A', rhythm: { ...rhythm, lateMovesNext: false } };
    await seed(regimenOf('2027-03-13', infusion), regimenOf('2027-04-10', { name: 'B' }));
    show(<DosesScreen />);
    await press('Take all 2: 08:00');
    await screen.findByText('13 Mar 08:00 · A');
    await press(/^08:00 · A, B/);
    await logs([{ date: '2027-04-10' }, { date: '2027-04-10' }]);
  });

  it('can take an early dose as an extra one', async () => {
    await seed(regimenOf('2027-04-10', { times: ['20:00'] }));
    show(<HomeScreen />);
    await press('Taken');
    await press('It was an extra dose');
    await logs([{ asNeeded: true }]);
    await screen.findByText('0 of 1 dose taken');
  });

  it('adds nothing if the dose was recorded while it asked', async () => {
    const regimen = regimenOf('2027-04-10', { times: ['20:00'] });
    await seed(regimen);
    show(<HomeScreen />);
    await press('Taken');
    await screen.findByText('Which dose was this?');
    const key = { medicationId: regimen.medication.id, date: '2027-04-10', slot: '20:00' };
    await act(() => logDoses([key], 'skipped'));
    await press(/^20:00 · Ramipril, /);
    await screen.findByText(/^That dose was already recorded/);
    await logs([{ state: 'skipped' }]);
  });

  it('questions a typed time that is far from its dose, and each new one again', async () => {
    await seed(regimenOf('2027-04-08'));
    show(<DosesScreen date="2027-04-08" />);
    await press(/Ramipril · Missed/);
    await pickWhen('When it was taken: date', '2026-04-08');
    await press('Save');
    await screen.findByText(/^That is 365 days before this dose/);
    await pickWhen('When it was taken: date', '2027-04-09');
    await press('Save');
    await screen.findByText(/^That is 24 h after this dose/);
    await logs([]);
    await press('Save as the Yesterday 08:00 dose');
    await logs([{ date: '2027-04-09' }]);
  });
});

describe('an as-needed medicine', () => {
  const rescue = (limits) =>
    regimenOf('2027-04-01', { name: 'Midazolam', rhythm: { type: 'asNeeded' }, ...limits });
  beforeEach(() => signIn());

  it('asks before a second dose within minutes, though no limit is set', async () => {
    await seed(rescue());
    show(<HomeScreen />);
    await press('Take now: Midazolam');
    await press('Take now: Midazolam');
    await screen.findByText('A dose is already recorded: Today, 08:05.');
    await press('Cancel');
    await logs([{ asNeeded: true }]);
  });

  it('stays on a full Home with its count, and can be recorded past its limits', async () => {
    const times = ['01:00', '02:00', '03:00', '04:00', '07:00', '08:00'];
    await seed(
      regimenOf('2027-04-10', { times }),
      rescue({ leastGapMinutes: 240, mostIn24Hours: 1 }),
    );
    show(<HomeScreen />);
    await press('Take now: Midazolam');
    await screen.findByText('1 in the last 24 h (limit 1)');
    screen.getByText('Least gap 4 h');
    await press('Take now: Midazolam');
    await screen.findByText(
      /least gap that you entered is 4 h.\sThis would make 2 doses in 24 hours/,
    );
    await press('Record it');
    await screen.findByText(/^2 in the last 24 h/);
    expect(screen.queryByText(/2 medicines/)).toBeNull();
  });
});

describe('a household', () => {
  beforeEach(() => signIn());

  async function markOnTwoDevices() {
    const regimen = regimenOf('2027-04-10');
    storedDevice.set({ name: 'Mum' });
    await seed(regimen);
    show(<HomeScreen />);
    await press('Taken');
    await screen.findByRole('button', { name: '08:00 · Ramipril · Taken · 5 mg · Mum' });
    const [log] = logged(regimen, '2027-04-10 08:00').logs;
    const body = { ...log, deviceId: 'other', deviceName: 'Grandma' };
    await act(() => saveRecords([{ kind: 'dose', id: `${doseId(log)}:other`, body }]));
    await screen.findByText('Recorded on two devices');
  }

  it('says that two devices recorded a dose, and Undo removes only this one’s log', async () => {
    await markOnTwoDevices();
    screen.getByText('Grandma: Taken · Today, 08:00\nMum: Taken · Today, 08:05');
    screen.getByText('1 of 1 dose taken');
    await press('Undo');
    await logs([{ deviceName: 'Grandma' }]);
    await waitFor(() => expect(screen.queryByText('Recorded on two devices')).toBeNull());
  });

  it('says so on the timeline too', async () => {
    await markOnTwoDevices();
    screen.unmount();
    show(<TimelineScreen />);
    await screen.findByText(/Taken · Recorded on two devices/);
  });

  it('keeps both logs, or removes the chosen one', async () => {
    await markOnTwoDevices();
    await press('Keep both');
    expect(screen.queryByText('Recorded on two devices')).toBeNull();
    await press(/^08:00 · Ramipril · Taken/);
    await press(/^Remove this record: Grandma/);
    await logs([{ deviceName: 'Mum' }]);
  });

  it('opens one child’s doses from a link, and everyone’s once that child is gone', async () => {
    const personId = await add('person', { name: 'Child' });
    await seed(regimenOf('2027-04-10', { name: 'A', personId }), regimenOf('2027-04-10'));
    const { unmount } = show(<DosesScreen person={personId} />);
    await screen.findByText('08:00 · Child');
    expect(screen.queryByText('Ramipril')).toBeNull();
    unmount();
    show(<MedicationsView />);
    await press(/^Friday, 9 April/);
    expect(navigated()).toMatchObject([{ params: { person: 'me', date: '2027-04-09' } }]);
    screen.unmount();
    show(<DosesScreen person="gone" />);
    await screen.findByText('08:00 · Child');
    screen.getByText('08:00 · Me');
  });

  it('names every medicine that is next', async () => {
    await seed(...['A', 'B', 'C', 'D'].map((name) => regimenOf('2027-04-11', { name })));
    show(<HomeScreen />);
    await screen.findByText('Next: Tomorrow 08:00 · A, B, C, D');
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
    // A correction of what was seen is no conflict.
    expect(await loadReviews()).toEqual([]);
    await press('Remove this record');
    await screen.findByText('Missed');
  });

  it('opens on today for a link with no such date, and moves by week and month', async () => {
    await seed(regimenOf('2027-04-10'), regimenOf('2027-04-10', { name: 'Other' }));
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
    await screen.findByText(/That is before this medicine’s start date \(1 Apr\)/);
    await press('Save anyway');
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

describe('what was really given', () => {
  const factor = { name: 'Factor VIII', doseText: '2000 IU', unitsPerDose: 2, route: 'infusion' };
  beforeEach(() => signIn());

  it('Home shows a due medicine’s instructions', async () => {
    await seed(regimenOf('2027-04-10', { instructions: '30 min after a meal' }));
    show(<HomeScreen />);
    await screen.findByText('30 min after a meal');
  });

  it('is logged with the last lot offered, listed, and can be taken back', async () => {
    const regimen = logged(regimenOf('2027-04-09', factor), '2027-04-09 08:00');
    Object.assign(regimen.logs[0], { lot: 'A123', site: 'Left arm' });
    await seed(regimen);
    await add('refill', {
      medicationId: regimen.medication.id,
      at: at('2027-04-10').toJSON(),
      units: 9,
    });
    const home = show(<HomeScreen />);
    await press('Record with lot and site');
    await press('Last: A123');
    await press('Right arm');
    await type('Amount really given', 'one small vial');
    await press('Close');
    await screen.findByText('What you typed is not saved.');
    await press('Save');
    await screen.findByText('This is required');
    await type('Amount really given', '3000 IU');
    await press('Save');
    await logs([{}, { doseText: '3000 IU', units: 3, lot: 'A123', site: 'Right arm' }]);
    home.unmount();

    show(<DosesScreen />);
    await press(/3000 IU instead of 2000 IU · Lot A123 · Right arm/);
    await type('Amount really given', '');
    await type('Lot number', '');
    await press('Save');
    await logs([
      {},
      { doseText: '2000 IU', units: 2, planned: null, lot: null, site: 'Right arm' },
    ]);
  });
});
