import { act, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { removePerson, setActivePerson } from '../../lib/records/people';
import { getRecord, listRecords, saveRecords } from '../../lib/records/store';
import { addQuestion, editVisit, removeQuestion } from '../../lib/records/visits';
import { askForReminders } from '../../lib/reminders/permission';
import { navigated, pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, addVisit, at, dayFromToday } from '../../testing/care-records';
import { setClock } from '../../testing/care-records';
import VisitScreen from './detail';
import VisitFormScreen from './form';
import { NextVisit } from './NextVisit';
import PastVisitsScreen from './past';
import { VisitsView } from './VisitsView';

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return { randomUUID: () => crypto.randomUUID(), getRandomValues: crypto.randomFillSync };
});
jest.mock('../../lib/reminders/permission', () => ({ askForReminders: jest.fn() }));

beforeEach(async () => {
  setClock('2027-06-15', '09:00');
  await signIn();
  setActivePerson(null);
});
afterEach(() => jest.useRealTimers());

test('case 15: the form says that the 1-day reminder has passed, and the 1-hour one works', async () => {
  show(<VisitFormScreen />);
  await press('Save');
  expect(await screen.findAllByText('This is required')).toHaveLength(2);

  await type('Hospital', 'Sample Hospital');
  await pickWhen('When: date', dayFromToday(0));
  await pickWhen('When: time', '12:00');
  await press('1 hour before', 'checkbox');
  screen.getByText('The time for the 1-day reminder has passed, so it will not be sent.');
  screen.getByText('Reminder: Today, 11:00');

  await press('Save');
  await screen.findByText('Saved');
  expect(await listRecords('visit')).toMatchObject([
    { at: at(0, '12:00'), leadTimes: ['1d', '1h'] },
  ]);
  expect(askForReminders).toHaveBeenCalled();
});

test('a draft that outlasts its person is not saved under them', async () => {
  const personId = await add('person', { name: 'Child' });
  setActivePerson(null);
  const first = show(<VisitFormScreen />);
  await press('Child', 'radio');
  await type('Hospital', 'Sample Hospital');
  first.unmount();
  await removePerson(personId);

  show(<VisitFormScreen />);
  await pickWhen('When: date', dayFromToday(1));
  await pickWhen('When: time', '12:00');
  await press('Save');
  await screen.findByText('Saved');
  expect(await listRecords('visit')).toMatchObject([
    { hospitalName: 'Sample Hospital', personId: null },
  ]);
});

test('a visit shows the last notes of its clinic, and the next is booked whole weeks on', async () => {
  await addVisit(at(-30), { notes: 'Repeat bloods' });
  await addVisit(at(-2), { department: 'Dentistry', notes: 'One filling' });
  const visitId = await addVisit(at(1));
  show(<VisitScreen visitId={visitId} />);
  await screen.findByText('Repeat bloods');
  expect(screen.queryByText('One filling')).toBeNull();

  show(<VisitFormScreen after={visitId} />);
  await press('4 weeks', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  expect((await listRecords('visit')).pop()).toMatchObject({ at: at(29) });
});

test('a done visit that is moved ahead keeps its questions and is reminded again', async () => {
  const questions = [{ text: 'Is the rash related?', asked: false }];
  const visitId = await addVisit(at(-1), { done: true, questions, notes: 'Cancelled' });
  show(<VisitFormScreen visitId={visitId} />);
  await screen.findByText(/saved as a past visit/);
  await pickWhen('When: date', dayFromToday(7));
  await press('Save');
  await screen.findByText('Saved');
  expect(await getRecord('visit', visitId)).toMatchObject({
    at: at(7),
    done: false,
    questions,
    notes: 'Cancelled',
  });
});

test('booking the next one keeps the place and carries the unanswered questions', async () => {
  const questions = [
    { text: 'Answered', asked: true },
    { text: 'Still open', asked: false },
  ];
  const after = await addVisit(at(-1, '10:30'), {
    department: 'Nephrology',
    questions,
    notes: 'Fine',
  });
  show(<VisitFormScreen after={after} />);
  await screen.findByText('Carry over 1 unanswered question');
  await pickWhen('When: date', dayFromToday(28));
  await press('Save');
  await screen.findByText('Saved');
  expect((await listRecords('visit'))[1]).toMatchObject({
    at: at(28, '10:30'),
    department: 'Nephrology',
    questions: [questions[1]],
    notes: null,
  });
});

test('only a visit whose time has passed offers Mark done, which can be undone', async () => {
  const passed = await addVisit(at(0, '08:30'));
  await addVisit(at(1, '10:00'));
  show(<VisitsView />);
  await screen.findByText('Tomorrow, 10:00');
  await press('Mark done');
  await screen.findByText('Sample Hospital · Done');
  await press('Undo');
  await screen.findByText('Mark done');
  expect((await getRecord('visit', passed)).done).toBe(false);
});

test('Home says whose visit is next, and the lists keep people apart', async () => {
  const personId = await add('person', { name: 'Child' });
  const questions = [{ text: 'Why?', asked: false }];
  const visitId = await addVisit(at(1, '10:00'), { personId, questions });
  await addVisit(at(9));
  await addVisit(at(-20), { hospitalName: 'Mine' });
  await addVisit(at(-21), { hospitalName: 'Theirs', personId });
  show(<NextVisit />);
  await press('Visit: Tomorrow, 10:00, Child · Sample Hospital · 1 question to ask');
  expect(navigated()).toMatchObject([{ name: 'Visit', params: { visitId } }]);

  show(<PastVisitsScreen />);
  await screen.findByText('Mine');
  expect(screen.queryByText('Theirs')).toBeNull();
});

test('questions are added, ticked and removed, and notes are kept', async () => {
  const visitId = await addVisit(at(1));
  const stored = () => getRecord('visit', visitId);
  show(<VisitScreen visitId={visitId} />);
  for (const text of ['First', 'Second']) {
    await type('New question', text);
    await press('Add question');
    await screen.findByRole('checkbox', { name: text });
  }
  expect(screen.getByLabelText('New question').props.value).toBe('');
  await type('New question', 'First');
  await press('Add question');
  await screen.findByText('This is in the list already');

  await press('Second', 'checkbox');
  await press('Remove “First”');
  await press('Undo');
  await press('Add notes');
  await type('Notes on this visit', 'Blood test in May');
  await press('Save');
  await screen.findByText('Blood test in May');
  expect((await stored()).questions).toMatchObject([
    { text: 'First', asked: false },
    { text: 'Second', asked: true },
  ]);

  await press('Delete visit');
  await screen.findByText('This is no longer available.');
  await press('Undo');
  expect((await stored()).notes).toBe('Blood test in May');
});

test('Undo does not double a question that was written again', async () => {
  const visitId = await addVisit(at(1), { questions: [{ text: 'Why?', asked: false }] });
  const stored = () => getRecord('visit', visitId);
  const undo = await removeQuestion(await stored(), '00');
  await addQuestion(await stored(), 'Why?');
  await undo();
  expect((await stored()).questions).toHaveLength(1);
});

test('a visit that has passed keeps its summary, and shows the next one once it is booked', async () => {
  const visitId = await addVisit(at(0, '08:30'));
  const book = async () => {
    show(<VisitFormScreen after={visitId} />);
    await type('Hospital', 'Another Hospital');
    await press('4 weeks', 'radio');
    await press('Save');
  };
  await book();
  await screen.findByText('Saved');
  show(<VisitScreen visitId={visitId} />);
  await screen.findByText('Next visit: 13 Jul, 08:30');
  screen.getByText('Summary for my doctor');
  expect(screen.queryByText('Book the next one')).toBeNull();

  await book();
  await screen.findByText('This visit is in the list already');
  screen.getByText(/^The next visit is booked already/);
  expect(await listRecords('visit')).toHaveLength(2);
});

test('two changes made at once both count', async () => {
  const id = await addVisit(at(-1));
  const seen = await getRecord('visit', id);
  await Promise.all([editVisit(seen, { done: true }), editVisit(seen, { notes: 'Kept' })]);
  expect(await getRecord('visit', id)).toMatchObject({ done: true, notes: 'Kept' });
});

test('Add to calendar opens the phone’s form for the visit', async () => {
  const visitId = await addVisit('2027-07-01T10:00:00+09:00', { hospitalName: '예시병원' });
  show(<VisitScreen visitId={visitId} />);
  await press(/^Add to calendar/);
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  expect(createEventInCalendarAsync.mock.lastCall[0].title).toContain('예시병원');
});

test('a form keeps what was typed when another device deletes its visit', async () => {
  const id = await addVisit(at(3));
  show(<VisitFormScreen visitId={id} />);
  await type(/^Department/, 'Nephrology');
  await act(() => saveRecords([{ kind: 'visit', id, body: null }]));
  await press('Save');
  await screen.findByText('This is no longer available.');
  expect(screen.getByDisplayValue('Nephrology')).toBeTruthy();
});

test('a form that is open while another device’s change arrives saves only what was typed', async () => {
  const visitId = await addVisit(at(3));
  const seen = await getRecord('visit', visitId);
  show(<VisitFormScreen visitId={visitId} />);
  await type(/^Department/, 'Nephrology');
  await act(() => editVisit(seen, { at: at(5), notes: 'Bring the scan' }));
  await press('Save');
  await screen.findByText('Saved');
  const saved = { department: 'Nephrology', at: at(5), notes: 'Bring the scan' };
  expect(await getRecord('visit', visitId)).toMatchObject(saved);
});
