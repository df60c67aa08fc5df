// Measurements, renewals and the timeline.
import { guideRoutes } from '@rare/core/contract/guides';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addMeasurements,
  editMeasurement,
  latestMeasurement,
} from '../../lib/records/measurements';
import { removePerson, setActivePerson } from '../../lib/records/people';
import { getRecord, listRecords, saveRecords } from '../../lib/records/store';
import { loadRecordSections } from '../../lib/records/transfer';
import { answer, navigated, pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, addMedicine, addSymptom, addVisit, at } from '../../testing/care-records';
import { dayFromToday, setClock } from '../../testing/care-records';
import { csvOf } from '../records/my-data/tables';
import RenewalFormScreen from '../renewals/form';
import { RenewalsRow } from '../renewals/RenewalsRow';
import TimelineScreen from '../timeline';
import MeasurementChartScreen from './chart';
import MeasurementFormScreen from './form';

jest.mock('../../lib/reminders/permission', () => ({ askForReminders: jest.fn() }));

beforeEach(async () => {
  setClock('2027-06-15', '13:00');
  await signIn();
  answer(guideRoutes.starters, { symptoms: [], measurements: ['eGFR'] });
  setActivePerson(null);
});
afterEach(() => jest.useRealTimers());

const measure = (name, value, unit, days, more = {}) =>
  add('measurement', { name, value, unit, at: at(days), ...more });

test('a test day is saved whole or not at all, with each error beside its field', async () => {
  show(<MeasurementFormScreen />);
  await press('eGFR');
  await type('Value', '78');
  await press('Add another result');
  await type('Measurement 2', 'lyso-gb3');
  expect(screen.getByLabelText('Unit 2').props.value).toBe('');
  await press('nmol/L');
  await type('Value 2', 'low');
  await press('Add another result');
  await pickWhen('When: date', dayFromToday(1));
  await press('Save');
  await screen.findByText(/^Enter a value such as/);
  screen.getByText('This cannot be in the future');
  expect(await listRecords('measurement')).toEqual([]);

  await type('Value 2', '< 0,5');
  await pickWhen('When: date', dayFromToday(-1));
  await press('Save');
  await screen.findByText('2 measurements saved');
  expect(await latestMeasurement(null, 'Lyso-Gb3')).toMatchObject({
    value: '<0.5',
    unit: 'nmol/L',
    at: at(-1, '13:00'),
  });
  expect(await latestMeasurement(null, 'eGFR')).toMatchObject({ unit: 'mL/min/1.73m²' });
});

test('a repeated save adds nothing', async () => {
  const results = ['A', 'B'].map((name) => ({ name, value: '1' }));
  const id = '0b6f3b4e-1c53-4a0e-9d55-0a4c1f6f2aff';
  for (let tries = 0; tries < 2; tries++)
    await addMeasurements(id, { personId: null, at: at(0), note: null, results });
  expect(await listRecords('measurement')).toHaveLength(2);
});

test('an edit keeps the unit when the name is corrected, and another device’s note', async () => {
  const id = await measure('Feritin', '30', 'ng/mL', -1);
  const seen = await getRecord('measurement', id);
  show(<MeasurementFormScreen measurementId={id} />);
  await type('Measurement', 'Ferritin');
  await act(() => editMeasurement(seen, { note: 'Fasting' }));
  await press('Save');
  await screen.findByText('Saved');
  expect(await getRecord('measurement', id)).toMatchObject({
    name: 'Ferritin',
    unit: 'ng/mL',
    note: 'Fasting',
  });
});

test('a chart holds one person and one unit, under every spelling of the name', async () => {
  const personId = await add('person', { name: 'Child' });
  await measure('Weight', '14', 'kg', -1, { personId });
  await measure('체중', '71', 'KG', -800);
  await measure('Weight', '150', 'lb', -20);
  const id = await measure('Weight', '68', 'kg', -2);
  await addMedicine('Ramipril', [[-100, '5 mg']]);
  show(<MeasurementChartScreen measurementId={id} />);
  await screen.findByText('Last time: 71 KG, 6 Apr 2025');
  screen.getByText('▼ Medicine changed');
  expect(screen.queryByText(/^(150|14)\b/)).toBeNull();
  await press('lb', 'radio');
  await screen.findAllByText('150 lb');
  expect(screen.queryByText('68 kg')).toBeNull();
});

test('a renewal is added and renewed, and Records names it while it is near', async () => {
  show(<RenewalFormScreen />);
  await press(/^산정특례/);
  screen.getByText(/lasts five years/);
  await pickWhen('End date', '2027-08-14');
  screen.getByText('3 months before: 14 May 2027 · already passed');
  screen.getByText('30 days before: 15 Jul 2027');
  await press('Save');
  await screen.findByText('Saved');
  const [{ id }] = await listRecords('renewal');

  show(
    <>
      <RenewalsRow />
      <RenewalFormScreen renewalId={id} />
    </>,
  );
  await screen.findByText(/60 days left/);
  await pickWhen('End date', '2032-08-14');
  await press('Save');
  await waitFor(() => expect(screen.queryByText(/days left/)).toBeNull());
  expect(await listRecords('renewal')).toMatchObject([{ endDate: '2032-08-14' }]);
});

test('both are exported, and go with their person', async () => {
  const personId = await add('person', { name: 'Child' });
  await measure('Z-score', '-2.1', null, -1, { personId, note: '=1+1' });
  await add('renewal', { personId, name: '산정특례', endDate: '2030-01-01' });
  const sections = await loadRecordSections(new Date());
  expect(csvOf('measurements', sections, 'en')).toContain(
    `Child,2027-06-14 09:00,Z-score,-2.1,,,"'=1+1"`,
  );
  expect(csvOf('renewals', sections, 'ko')).toContain('Child,산정특례,2030-01-01');
  await removePerson(personId);
  expect(await loadRecordSections(new Date())).toMatchObject({ measurements: [], renewals: [] });
});

test('the timeline keeps people apart, filters, and searches years back', async () => {
  const personId = await add('person', { name: 'Child' });
  await addSymptom('Seizure', [[at(-1), 9, { note: '열이 났어요' }]], personId);
  await addSymptom('Hand pain', [
    [at(-900), 4, { note: '목욕 뒤에 열이 났어요'.normalize('NFD') }],
  ]);
  const medicationId = await addMedicine('Ramipril', [[-1, '5 mg']]);
  await addMedicine('Aspirin', [[-1, '100 mg']]);
  const log = { medicationId, date: dayFromToday(-1), slot: '08:00', state: 'taken', at: at(-1) };
  await act(() =>
    saveRecords([{ kind: 'dose', id: 'dose', body: { ...log, note: 'With juice' } }]),
  );
  const measurementId = await measure('Weight', '68', 'kg', 0);
  await addVisit(at(-1));
  setActivePerson(null);
  show(<TimelineScreen />);
  await screen.findByText('0 of 2 doses taken');
  screen.getByText(/^Missed: .*Aspirin/);
  screen.getByText(/Not marked done/);

  await press('Measurements', 'radio');
  await waitFor(() => expect(screen.queryByText(/doses taken/)).toBeNull());
  await press(/^Weight 68 kg/);
  expect(navigated()).toMatchObject([{ name: 'EditMeasurement', params: { measurementId } }]);

  await type('Search notes', '열이 목욕');
  await press('Show everything');
  await type('Search notes', 'JUICE');
  await screen.findByText(/With juice/);
  await waitFor(() => expect(screen.queryByText('Weight 68 kg')).toBeNull());
  await type('Search notes', '열이');
  await waitFor(() => expect(screen.queryByText(/With juice/)).toBeNull());
  await screen.findByText('Hand pain');
  expect(screen.queryByText('Seizure')).toBeNull();
});
