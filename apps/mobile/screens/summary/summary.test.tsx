import { emergencyCard } from '@rare/core/contract/records/emergency';
import { doseId } from '@rare/core/contract/records/medications';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';
import { setOnline } from '../../lib/api/connection';
import { shareFile } from '../../lib/files/share-file';
import { recordsDatabase } from '../../lib/records/database';
import { saveEmergencyCard } from '../../lib/records/emergency';
import { listRecords, requireRecordsAccount, saveRecords } from '../../lib/records/store';
import { accountKey, writeStored } from '../../lib/storage/stored';
import { savePosition } from '../../lib/sync/ledger';
import { pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, addMedicine, addSymptom, addVisit, at } from '../../testing/care-records';
import { dayFromToday, setClock } from '../../testing/care-records';
import DoctorSummaryScreen from './doctor';
import EmergencyCardScreen from './emergency';
import EmergencyFormScreen from './emergency-form';

jest.mock('../../lib/files/share-file', () => ({ shareFile: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///1.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(37);
    delete() {}
  },
}));

beforeEach(async () => {
  setClock('2027-06-15', '13:00');
  shareFile.mockClear();
  await signIn();
  setOnline(false);
});
afterEach(() => jest.useRealTimers());

async function createPdf() {
  shareFile.mockClear();
  await press('Create PDF');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return printToFileAsync.mock.lastCall[0].html;
}
const wordsOf = (html) => html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');

describe('the summary', () => {
  test('does not print as missed the doses that have yet to reach a new device', async () => {
    const position = { epoch: null, version: 0, behind: true, clockOffset: 0 };
    await recordsDatabase.write((sql) => savePosition(sql, requireRecordsAccount(), position));
    await addMedicine('Ramipril', [[-100, '5 mg']]);
    show(<DoctorSummaryScreen />);
    await press('90 days', 'radio');
    await screen.findByText(/older records are still arriving/);
    expect(screen.getByLabelText('Create PDF')).toBeDisabled();
    await press('30 days', 'radio');
    expect(await createPdf()).toContain('Ramipril');
  });

  test('covers one person since their last visit to that clinic, in either language', async () => {
    const personId = await add('person', { name: 'Child' });
    await addMedicine('Syrup', [[-3, '5 ml']], personId);
    await addSymptom('Seizure', [[at(-1), 9]], personId);
    await addVisit(at(1), { personId, questions: [{ text: 'School?', asked: false }] });

    const medicationId = await addMedicine('Ramipril', [
      [-60, '5 mg'],
      [-2, '10 mg'],
    ]);
    await addMedicine('Long stopped', [
      [-90, '1 mg'],
      [-80, '1 mg', 'stopped'],
    ]);
    const logs = [-3, -2, -1].map((days) => ({
      medicationId,
      date: dayFromToday(days),
      slot: '08:00',
      state: 'taken',
      at: at(days),
    }));
    logs.push({ ...logs[0], date: dayFromToday(0), state: 'skipped', reason: 'Side effects' });
    await saveRecords(logs.map((body) => ({ kind: 'dose', id: doseId(body), body })));
    await addSymptom('Hand pain', [
      [at(-9), 10],
      [at(-2), 4],
      [at(-2, '10:00'), 7],
    ]);
    await addVisit(at(-3), { department: 'Nephrology', done: true });
    // Booked, and never attended.
    await addVisit(at(-2), { department: 'Nephrology' });
    await addVisit(at(-1), { department: 'Dentistry', done: true });
    const questions = [
      { text: 'Lower the dose?', asked: false },
      { text: 'Answered', asked: true },
    ];
    await addVisit(at(0, '12:45'), { department: 'Nephrology', questions });

    show(<DoctorSummaryScreen />);
    await screen.findByText('75%');
    const page = wordsOf(await createPdf());
    expect(shareFile).toHaveBeenCalledWith(
      'health-summary-2027-06-15.pdf',
      'application/pdf',
      Uint8Array.of(37),
    );
    expect(page).toContain('12 Jun 2027 – 15 Jun 2027 (4 days)');
    expect(page).toContain('Lower the dose?');
    expect(page).toContain('Allergies Not filled in');
    expect(page).toMatch(/Ramipril 10 mg · .* Skipped: Side effects \(1\) 3 1 0 75%/);
    expect(page).toMatch(/13 Jun 2027 Ramipril .*5 mg.*10 mg/);
    expect(page).toContain('Hand pain on 1 of 4 days 2 entries · Worst 7, average 5.5');
    expect(page).not.toMatch(/Syrup|Seizure|School|Answered|Long stopped/);

    await press('한국어', 'radio');
    expect(wordsOf(await createPdf())).toContain('2027년 6월 12일 – 2027년 6월 15일 (4일)');
  });

  test('gives units apart, values as they stood then, and notes only when asked', async () => {
    const measure = (days, value, unit, note) =>
      add('measurement', { name: 'lyso-Gb3', at: at(days), value, unit, note });
    await measure(-200, '40', 'nmol/L');
    await measure(-20, '12.0', 'ng/mL');
    await measure(-10, '<0.5', 'ng/mL', 'New laboratory');
    await measure(-1, '7', 'ng/mL');
    show(<DoctorSummaryScreen />);
    await press('Choose dates', 'radio');
    await pickWhen('To', dayFromToday(-5));
    const page = wordsOf(await createPdf());
    expect(page).toContain('lyso-Gb3 &#60;0.5 ng/mL (5 Jun) 12.0 (26 May) &#60;0.5 – 12.0');
    expect(page).toContain('lyso-Gb3 40 nmol/L (27 Nov 2026)');
    expect(page).not.toMatch(/7 ng|New laboratory/);
    await press('Include my notes', 'checkbox');
    expect(await createPdf()).toContain('New laboratory');
  });

  test('moves to the later pages what the first has no room for', async () => {
    const questions = Array.from({ length: 30 }, (_, n) => ({ text: `Q${n}?`, asked: false }));
    await addVisit(at(1), { questions });
    await addSymptom('Seizure', [[at(-1), 9, { durationMin: 5 }]]);
    show(<DoctorSummaryScreen />);
    const [first, later] = (await createPdf()).split('</section>').map(wordsOf);
    expect(first).toMatch(/Q21\? 8 more further on.*Longest episodes/);
    expect(later).toMatch(/Q22\? .* Q29\?/);
  });

  test('keeps everything that a member typed as text', async () => {
    const typed = '<img src=x> & "it"';
    await add('emergencyCard', { fullName: typed, diagnosis: typed, allergies: typed });
    await add('measurement', { name: typed, unit: typed, value: '<1', at: at(-1), note: typed });
    await addMedicine(typed, [[-2, typed]]);
    await addSymptom(typed, [[at(-1), 4, { triggers: [typed] }]]);
    await addVisit(at(1), {
      hospitalName: typed,
      department: typed,
      questions: [{ text: typed, asked: false }],
    });
    show(<DoctorSummaryScreen />);
    const page = await createPdf();
    expect(page).not.toContain('<img');
    expect(page.split('&#60;img src=x&#62; &#38; &#34;it&#34;').length).toBeGreaterThan(10);
  });

  test.each([
    ['2027-06-10', '2027-06-09', 'The end must come after the start'],
    ['2027-06-10', '2027-06-16', 'This cannot be in the future'],
    ['2026-06-14', '2027-06-15', 'A summary covers at most 366 days'],
    ['', '2027-06-15', 'This is required'],
  ])('refuses %s to %s', async (from, to, message) => {
    show(<DoctorSummaryScreen />);
    await press('Choose dates', 'radio');
    await pickWhen('From', from);
    await pickWhen('To', to);
    await press('Create PDF');
    await screen.findByText(message);
    expect(shareFile).not.toHaveBeenCalled();
  });
});

test('the emergency card is written, shown offline with current medicines, and dials', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await add('person', { name: 'Child' });
  await addMedicine('Ramipril', [
    [-9, '5 mg'],
    [-2, '10 mg'],
  ]);
  await addMedicine('Stopped one', [
    [-9, '1 mg'],
    [-2, '1 mg', 'stopped'],
  ]);
  show(<EmergencyFormScreen />);
  await press('Add Fabry disease to the diagnosis');
  await type('Allergies', 'Penicillin');
  await type('Contact phone', 'mum');
  await press('Save');
  await screen.findByText('Enter a phone number');
  await type('Contact phone', '+82 (10) 0000-0000');
  await press('Save');
  await screen.findByText('Saved');
  expect(await listRecords('emergencyCard')).toMatchObject([{ id: 'emergency:me' }]);

  await add('measurement', { name: 'Weight', value: '70', unit: 'kg', at: at(-40) });
  await add('measurement', { name: '몸무게', value: '68.5', unit: 'kg', at: at(-5) });
  show(<EmergencyCardScreen />);
  await screen.findByText('Fabry disease');
  screen.getByText('Weight, measured 10 Jun 2027');
  screen.getByText('68.5 kg');
  screen.getByText('Penicillin');
  screen.getByText('Not filled in');
  screen.getByText(/^10 mg/);
  expect(screen.queryByText('Stopped one')).toBeNull();
  await press('Call +82 (10) 0000-0000');
  expect(openURL).toHaveBeenCalledWith('tel:+821000000000');

  await press('Child', 'radio');
  await screen.findByText('Fill in the card');
  expect(screen.queryByText(/Penicillin|Ramipril|68.5/)).toBeNull();
});

test('a card’s draft from the first release asks before it blanks what was saved since', async () => {
  const { id } = await signIn();
  const empty = emergencyCard.parse({});
  await saveEmergencyCard(empty, { ...empty, allergies: 'Penicillin' });
  const released = { allergies: '', cautions: '', contactPhone: '010-1234-5678' };
  writeStored(accountKey(id, 'draft:emergency:null'), released);
  show(<EmergencyFormScreen />);
  await screen.findByDisplayValue('010-1234-5678');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('Use theirs');
  expect(screen.getByDisplayValue('Penicillin')).toBeTruthy();
});
