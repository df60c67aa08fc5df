import { errors } from '@rare/core/contract/errors';
import { RECORD_KINDS } from '@rare/core/contract/records/kinds';
import { syncErrors, syncRoutes } from '@rare/core/contract/records/sync';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setSession } from '../../lib/account/session';
import { pickFile } from '../../lib/files/pick-file';
import { shareFile } from '../../lib/files/share-file';
import { newId } from '../../lib/ids';
import { queryClient } from '../../lib/queries/client';
import { loadDoses } from '../../lib/records/doses';
import { listRecords, saveRecords } from '../../lib/records/store';
import { startSync, syncNow, useSyncStatus } from '../../lib/sync/service';
import { answer, navigated, press, show, signIn, type } from '../../testing/app';
import { answerSync } from '../../testing/sync-server';
import { TodayHero } from '../home/TodayHero';
import DoctorSummaryScreen from '../summary/doctor';
import EmergencyCardScreen from '../summary/emergency';
import EmergencyFormScreen from '../summary/emergency-form';
import { VisitsView } from '../visits/VisitsView';
import MyDataScreen from './my-data';
import PeopleScreen from './people';
import RefusedRecordsScreen from './refused';
import { openRecord } from './kinds';
import RecordReviewScreen from './review';
import { SyncBanner } from './SyncBanner';

jest.mock('../../lib/files/pick-file', () => ({ pickFile: jest.fn() }));
jest.mock('../../lib/files/share-file', () => ({ shareFile: jest.fn() }));

const everything = async () =>
  (await Promise.all(RECORD_KINDS.map((kind) => listRecords(kind)))).flat();

function history(personId = null) {
  const start = shiftDay(dayOf(new Date()), -3);
  const symptomId = newId();
  const occurredAt = new Date().toISOString();
  const entry = { personId, symptomId, symptomName: '두통', severity: 4, occurredAt, note: '=1+1' };
  const visit = { personId, hospitalName: 'Clinic', at: occurredAt, leadTimes: [], done: true };
  return [
    ...writesOf(logged(regimenOf(start, { personId }), `${start} 08:00`)),
    { kind: 'visit', id: newId(), body: visit },
    { kind: 'symptom', id: symptomId, body: { personId, name: '두통' } },
    { kind: 'symptomEntry', id: newId(), body: entry },
  ];
}

async function exported(name) {
  shareFile.mockClear();
  await press(name);
  await screen.findByText('The file is ready');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.calls[0][2];
}

async function importFile(text) {
  const bytes = Uint8Array.from(Buffer.from(text));
  const content = { size: bytes.length, arrayBuffer: async () => bytes };
  pickFile.mockResolvedValue({ name: 'records.json', content });
  await press('Choose a file');
}

beforeEach(() => useSyncStatus.setState({ failures: 0 }, true));

test('a person is added, renamed, and removed with only their records, after asking', async () => {
  await signIn();
  await saveRecords([{ kind: 'person', id: newId(), body: { name: 'Elder' } }, ...history()]);
  const others = await everything();
  show(<PeopleScreen />);
  const saveAs = async (name) => {
    await type('Name or nickname', name);
    await press('Save');
  };
  await press('Add a person');
  await saveAs(' elder');
  await screen.findByText(/already has this name/);
  await saveAs('Baby');
  await press(/^Baby/);
  await saveAs('Younger');
  await screen.findByText('Younger');

  const { id } = (await listRecords('person')).find(({ name }) => name === 'Younger');
  await act(() => saveRecords(history(id)));
  await press('Remove Younger');
  await screen.findByText('Remove Younger and their records?');
  expect(await everything()).toHaveLength(others.length * 2);
  await press('Remove');
  await screen.findByText('Younger was removed');
  expect(await everything()).toEqual(others);
});

test('someone removed while another phone added their medicine is listed until that goes too', async () => {
  await signIn();
  const id = newId();
  await saveRecords([{ kind: 'person', id, body: { name: 'Elder' } }]);
  await saveRecords([{ kind: 'person', id, body: null }, ...history(id)]);
  show(<PeopleScreen />);
  await press('Remove Removed person');
  await press('Remove');
  await screen.findByText('You keep only your own records');
  expect(await everything()).toEqual([]);
});

test('an export made with an expired session restores everything, once', async () => {
  setSession({ profile: await signIn(), expired: true });
  await saveRecords(history());
  const original = await everything();
  const first = show(<MyDataScreen />);
  await screen.findByText('6 records are waiting to sync');
  const file = await exported(/^Export my records/);
  first.unmount();
  expect(fetch).not.toHaveBeenCalled();

  await signIn();
  show(<MyDataScreen />);
  await importFile(file.replaceAll('"severity":4', '"severity":40'));
  await screen.findByText(
    /Record \d in the file is damaged, at “body.severity”.*Nothing was changed/,
  );
  expect(await everything()).toEqual([]);

  await importFile(file);
  await screen.findByText('Restored: 6. Already here: 0.');
  expect(await everything()).toEqual(original);
  await importFile(file);
  await screen.findByText('Restored: 0. Already here: 6.');
});

test('an import keeps later edits, and brings deleted records back only when asked', async () => {
  await signIn();
  const writes = history();
  await saveRecords(writes);
  show(<MyDataScreen />);
  const file = await exported(/^Export my records/);
  const [visit, , entry] = writes.slice(-3);
  const edited = { kind: entry.kind, id: entry.id, from: entry.body, to: { severity: 9 } };
  await act(() => saveRecords([edited, { ...visit, body: null }]));

  await importFile(file);
  await screen.findByText(/1 record in the file was deleted later/);
  expect(await listRecords('visit')).toEqual([]);
  await press('Restore these too');
  await screen.findByText('Restored: 1. Already here: 5.');
  expect(await listRecords('visit')).toHaveLength(1);
  expect(await listRecords('symptomEntry')).toMatchObject([{ severity: 9 }]);
});

test('an import asks about a medicine that was entered again meanwhile', async () => {
  await signIn();
  await saveRecords(history());
  const first = show(<MyDataScreen />);
  const file = await exported(/^Export my records/);
  first.unmount();

  await signIn();
  const today = dayOf(new Date());
  await saveRecords(writesOf(regimenOf(today, { doseText: '2 mg' })));
  show(<MyDataScreen />);
  await importFile(file);
  await screen.findByText('Listed twice: Ramipril');
  await press(/^Stop this entry: 5 mg/);
  await waitFor(() => expect(screen.queryByText(/Listed twice/)).toBeNull());
  const tomorrow = shiftDay(today, 1);
  const doses = await loadDoses({ from: tomorrow, to: tomorrow }, new Date());
  expect(doses).toMatchObject([{ doseText: '2 mg' }]);
  expect(await listRecords('dose')).toHaveLength(1);
});

test('a rename follows another device’s, and asks if both changed the name', async () => {
  await signIn();
  const person = { kind: 'person', id: newId() };
  const rename = (from, to) =>
    act(() => saveRecords([{ ...person, from: { name: from }, to: { name: to } }]));
  await saveRecords([{ ...person, body: { name: 'Baby' } }]);
  show(<PeopleScreen />);
  await press(/^Baby/);
  await rename('Baby', 'Younger');
  await screen.findByDisplayValue('Younger');
  await type('Name or nickname', 'Hajun');
  await rename('Younger', 'Jun');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  screen.getByDisplayValue('Hajun');
});

test('the CSV files say whose record it is, and keep text as text', async () => {
  await signIn();
  const id = newId();
  await saveRecords([{ kind: 'person', id, body: { name: 'Elder' } }, ...history(id)]);
  show(<MyDataScreen />);
  expect(await exported('Symptoms (CSV)')).toMatch(
    /^\ufeffPerson,.*\r\nElder,.*,두통,4,,,"'=1\+1"/,
  );
  expect(await exported('Doses (CSV)')).toMatch(
    /Elder,Ramipril,5 mg,\S+ 08:00,taken.*\r\n.*missed/,
  );
  expect(await exported('Medications (CSV)')).toMatch(/Elder,Ramipril,5 mg,Daily,08:00/);
  expect(await exported('Visits (CSV)')).toMatch(/Elder,.*,Clinic,,yes/);
});

test('an episode and the dose that treated it are whole in the JSON and the CSV files', async () => {
  await signIn();
  const entryId = newId();
  const start = regimenOf('2020-01-01', {
    route: 'infusion',
    instructions: 'Slowly',
    endDate: '2020-01-01',
  });
  const regimen = logged(start, '2020-01-01 08:00');
  const given = { lot: 'K44', site: 'Left arm', note: 'Stung', entryId };
  Object.assign(regimen.logs[0], given, { doseText: '2 mg', planned: { doseText: '5 mg' } });
  const episode = { durationMin: 1, durationSec: 30, count: 3, sites: ['Knee', 'Ankle'] };
  const body = {
    symptomId: newId(),
    symptomName: 'Bleed',
    severity: 4,
    occurredAt: regimen.logs[0].at,
  };
  await saveRecords([
    ...writesOf(regimen),
    { kind: 'symptomEntry', id: entryId, body: { ...body, ...episode } },
  ]);
  show(<MyDataScreen />);
  expect(await exported('Symptoms (CSV)')).toContain(
    'Bleed,4,1,,,30,3,"Knee, Ankle",Ramipril 2 mg',
  );
  expect(await exported('Doses (CSV)')).toMatch(
    /Ramipril,2 mg,.*,5 mg,K44,Left arm,Stung,Bleed 2020-01-01 08:00/,
  );
  expect(await exported('Medications (CSV)')).toContain('Infusion,Slowly');
  expect(JSON.parse(await exported('Export my records (JSON)'))).toMatchObject({
    medications: [{ route: 'infusion', instructions: 'Slowly' }],
    doseLogs: [{ ...given, doseText: '2 mg', plannedDoseText: '5 mg' }],
    symptomEntries: [episode],
  });
});

test('Sync now sends what is waiting', async () => {
  await signIn();
  await saveRecords(history());
  answerSync();
  show(<MyDataScreen />);
  await press('Sync now');
  await screen.findByText('Everything is synced');
});

test('the banner leads to a refused record, its reason and its form, and goes once it is sent', async () => {
  await signIn();
  const writes = history();
  await saveRecords(writes);
  const refused = { status: 'refused', fields: { 'body.occurredAt': 'in_future' } };
  answerSync(({ kind }) => (kind === 'symptomEntry' ? refused : { status: 'stored' }));
  await syncNow();
  show([<SyncBanner key="banner" />, <RefusedRecordsScreen key="list" />]);
  await press('Review');
  await screen.findByText('This cannot be in the future');
  await press(/^두통/);
  expect(navigated()).toMatchObject([
    { name: 'RefusedRecords' },
    { name: 'SymptomEntry', params: { entryId: writes.at(-1).id } },
  ]);
  answerSync();
  await press('Send again');
  await screen.findByText('Nothing needs correcting');
  expect(screen.queryByText(/could not be synced/)).toBeNull();
});

test('a refused record opens the screen that corrects it', async () => {
  await signIn();
  const writes = history();
  const first = (kind) => writes.find((write) => write.kind === kind);
  const medicationId = first('medication').id;
  for (const kind of ['medication', 'schedule', 'dose', 'visit', 'symptom'])
    openRecord(first(kind));
  expect(navigated()).toMatchObject([
    { name: 'EditMedication', params: { medicationId } },
    { name: 'EditMedication', params: { medicationId } },
    { name: 'Doses', params: { date: first('dose').body.date } },
    { name: 'EditVisit', params: { visitId: first('visit').id } },
    { name: 'SymptomList' },
  ]);
});

test('the banner tells of an outdated app, and of an expired session', async () => {
  const profile = await signIn();
  answer(syncRoutes.pull, () => Promise.reject(syncErrors.app_outdated()));
  show(<SyncBanner />);
  await act(syncNow);
  await screen.findByText(/Update the app to sync again/);
  act(() => setSession({ profile, expired: true }));
  await press('Sign in');
  expect(navigated()).toMatchObject([{ name: 'SignIn' }]);
});

test('a new device ends its first sync only once the screen holds what arrived', async () => {
  const { id } = await signIn();
  const stamp = { updatedAt: new Date().toISOString(), writeId: newId() };
  const items = history().map((write) => ({ ...write, ...stamp }));
  let reply;
  const position = { epoch: newId(), version: 1, serverTime: stamp.updatedAt, nextCursor: null };
  const pull = answer(syncRoutes.pull, () => new Promise((resolve) => (reply = resolve)));
  const stop = startSync(id);
  show(<TodayHero />);
  await waitFor(() => expect(pull).toHaveBeenCalled());
  const held = [];
  const leave = useSyncStatus.subscribe(() =>
    held.push(JSON.stringify(queryClient.getQueriesData({ queryKey: ['records'] }))),
  );
  stop();
  await act(async () => reply({ items, ...position }));
  await screen.findByText(/doses? taken/);
  await waitFor(() => expect(held[0]).toContain('Ramipril'));
  leave();
});

test('a new device does not say that there are no medications before it has asked', async () => {
  const { id } = await signIn();
  let fail;
  const pull = answer(syncRoutes.pull, () => new Promise((_, reject) => (fail = reject)));
  const stop = startSync(id);
  show(
    <>
      <SyncBanner />
      <TodayHero />
    </>,
  );
  await waitFor(() => expect(pull).toHaveBeenCalled());
  await act(() => listRecords('medication'));
  expect(screen.queryByText('No medications yet')).toBeNull();
  stop();
  await act(async () => fail(errors.unavailable()));
  await screen.findByText(/^Records from your other devices have not arrived/);
  screen.getByText('Your records are on their way');
  expect(screen.queryByText('No medications yet')).toBeNull();
  answerSync();
  await press('Retry');
  await screen.findByText('No medications yet');
  await waitFor(() => expect(screen.queryByText(/have not arrived/)).toBeNull());
});

test('a new device offers no empty card, summary or export before its first sync', async () => {
  await signIn();
  useSyncStatus.setState({ isNewDevice: true, failures: 1 });
  for (const Shown of [EmergencyCardScreen, EmergencyFormScreen, DoctorSummaryScreen, VisitsView]) {
    const shown = show(<Shown />);
    await screen.findAllByText('Your records are on their way');
    expect(screen.queryByText(/^No |Fill in/)).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Save|Create)/ })).toBeNull();
    shown.unmount();
  }
  shareFile.mockClear();
  show(<MyDataScreen />);
  await press(/^Export my records/);
  await screen.findByText(/^Your records are still on their way/);
  expect(shareFile).not.toHaveBeenCalled();
});

test('a losing value is shown and taken back with one tap, and so is a removed person', async () => {
  await signIn();
  const personId = newId();
  const card = (allergies) => ({
    kind: 'emergencyCard',
    id: 'emergency:me',
    from: { allergies: null },
    to: { allergies },
  });
  await saveRecords([{ kind: 'person', id: personId, body: { name: 'Elder' } }]);
  await saveRecords([{ kind: 'person', id: personId, body: null }, ...history(personId).slice(-2)]);
  await saveRecords([card('Penicillin')]);
  await saveRecords([card('Latex')]);
  show([<SyncBanner key="banner" />, <RecordReviewScreen key="list" />]);
  await screen.findByText('Penicillin');
  await screen.findByText(/^Some records were changed in two places/);
  await press('Use the other one');
  await press('Keep');
  await screen.findByText('Nothing to check');
  expect(await listRecords('emergencyCard')).toMatchObject([{ allergies: 'Penicillin' }]);
  expect(await listRecords('person')).toMatchObject([{ id: personId }]);
  await waitFor(() => expect(screen.queryByText(/changed in two places/)).toBeNull());
});
