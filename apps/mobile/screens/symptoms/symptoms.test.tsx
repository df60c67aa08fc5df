import { regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentRecordsAccount } from '../../lib/account/session';
import { shareFile } from '../../lib/files/share-file';
import { removePerson, setActivePerson } from '../../lib/records/people';
import { listRecords, saveRecords } from '../../lib/records/store';
import { accountKey, readStored } from '../../lib/storage/stored';
import { settingsText } from '../../locales/settings';
import { navigated, pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, addMedicine, addSymptom, addVisit, at } from '../../testing/care-records';
import { setClock } from '../../testing/care-records';
import { answerSync } from '../../testing/sync-server';
import { TodayHero } from '../home/TodayHero';
import { askToSignOut } from '../settings/menu/ask-to-sign-out';
import SymptomFormScreen from './form';
import SymptomHistoryScreen from './history';
import SymptomListScreen from './list';
import PatternScreen from './pattern';
import { QuickSymptoms } from './QuickSymptoms';
import { SymptomsView } from './SymptomsView';
import { Timers } from './Timers';

jest.mock('../../lib/files/share-file', () => ({ shareFile: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('\x89PNG') }));

beforeEach(async () => {
  setClock('2027-06-15', '13:05');
  await signIn();
  setActivePerson(null);
});
afterEach(() => jest.useRealTimers());

const entries = () => listRecords('symptomEntry');

describe('the form', () => {
  test('a known symptom takes three taps from Home', async () => {
    const symptom = await addSymptom('Hand pain', [[at(-1), 4]]);
    show(<QuickSymptoms />);
    await press('Log Hand pain');
    expect(navigated()).toMatchObject([{ name: 'LogSymptom', params: { symptom } }]);

    show(<SymptomFormScreen symptom={symptom} />);
    await screen.findByText('Last time: 4');
    await press('6', 'radio');
    screen.getByText('Moderate: hard to ignore');
    await press('Save');
    await screen.findByText('Hand pain logged');
    expect((await entries())[1]).toMatchObject({
      symptomId: symptom,
      severity: 6,
      occurredAt: at(0, '13:05'),
    });
  });

  test('a bad severity, time or duration is refused beside its field, and stays typed', async () => {
    show(<SymptomFormScreen symptom="fatigue" />);
    await type('Severity', '11');
    await type('Duration in minutes', 'an hour');
    await press('When: Now, 13:05');
    await pickWhen('When: time', '13:06');
    await press('Save');
    await screen.findByText('Severity must be 1–10');
    screen.getByText('This cannot be in the future');
    screen.getByText('Enter only a whole number, such as 3');
    expect(screen.getByLabelText('Severity').props.value).toBe('11');
    expect(await entries()).toEqual([]);
  });

  test('a typed name joins the list once, and brings a hidden symptom back', async () => {
    await add('symptom', { name: 'Hand pain', hidden: true });
    show(<SymptomFormScreen symptom="new" />);
    await type('Symptom name', ' hand pain');
    await type('Severity', '3');
    await press('Add triggers');
    await press('Heat', 'checkbox');
    await type('Another trigger', 'Long walk');
    await press('Save');
    await screen.findByText(/logged$/);
    expect(await listRecords('symptom')).toMatchObject([{ name: 'Hand pain', hidden: false }]);
    expect(await entries()).toMatchObject([
      { symptomName: 'Hand pain', triggers: ['Heat', 'Long walk'] },
    ]);
  });

  test('an edit keeps the time that a faster clock gave, and a deletion can be undone', async () => {
    await addSymptom('Hand pain', [[at(0, '13:50'), 4]]);
    const [{ id }] = await entries();
    show(<SymptomFormScreen entryId={id} />);
    await press('7', 'radio');
    await press('Save');
    await screen.findByText('Saved');
    await press('Delete entry');
    await screen.findByText('Deleted');
    expect(await entries()).toEqual([]);
    await press('Undo');
    expect(await entries()).toMatchObject([{ id, severity: 7, occurredAt: at(0, '13:50') }]);
  });

  test('a draft that outlasts its person is not saved where nobody could see it', async () => {
    const personId = await add('person', { name: 'Child' });
    const first = show(<SymptomFormScreen symptom="fatigue" />);
    await press('Child', 'radio');
    first.unmount();
    await removePerson(personId);

    show(<SymptomFormScreen symptom="fatigue" />);
    await screen.findByText('Your unsaved draft is back.');
    await press('2', 'radio');
    await press('Save');
    await screen.findByText(/logged$/);
    expect(await entries()).toMatchObject([{ personId: null }]);
  });

  test('a draft that became another symptom opens under that one’s shortcut only', async () => {
    const hand = await addSymptom('Hand pain');
    const head = await addSymptom('Headache');
    const abandoned = show(<SymptomFormScreen symptom={hand} />);
    await press('Headache', 'radio');
    await press('7', 'radio');
    abandoned.unmount();

    const again = show(<SymptomFormScreen symptom={hand} />);
    expect(await screen.findByRole('radio', { name: 'Hand pain' })).toBeChecked();
    expect(screen.queryByText('Your unsaved draft is back.')).toBeNull();
    again.unmount();
    show(<SymptomFormScreen symptom={head} />);
    expect(await screen.findByRole('radio', { name: '7' })).toBeChecked();
  });

  test('a form that is opened first is for the person who was last chosen', async () => {
    const personId = await add('person', { name: 'Child' });
    setActivePerson(personId);
    show(<SymptomFormScreen symptom="fatigue" />);
    expect(await screen.findByRole('radio', { name: 'Child' })).toBeChecked();
  });

  test('another person gets a list of their own', async () => {
    const personId = await add('person', { name: 'Child' });
    const mine = await addSymptom('Hand pain');
    show(<SymptomFormScreen symptom={mine} />);
    await press('Child', 'radio');
    await press('2', 'radio');
    await press('Save');
    await screen.findByText('Hand pain logged');
    const [theirs] = await listRecords('symptom', { personId });
    expect(theirs.id).not.toBe(mine);
    expect(await entries()).toMatchObject([{ personId, symptomId: theirs.id }]);
  });
});

test('Records shows the active person’s entries, marked until they sync', async () => {
  await addSymptom('Seizure', [[at(0), 9]], await add('person', { name: 'Child' }));
  show(<SymptomsView />);
  await screen.findByText('No symptoms logged yet');
  await addSymptom('Hand pain', [[at(0), 4, { durationMin: 20 }]]);
  await screen.findByText('Severity 4 · Today, 09:00 · 20 min');
  screen.getByText('Pending');
  expect(screen.queryByText('Seizure')).toBeNull();
});

test('the history pages past entries that share a moment, and skips none', async () => {
  const sameMoment = Array.from({ length: 45 }, () => [at(-1), 5]);
  await addSymptom('Hand pain', [[at(0), 1], ...sameMoment, [at(-2), 9]]);
  show(<SymptomHistoryScreen />);
  const listed = () => screen.UNSAFE_root.findAll(({ props }) => props.keyExtractor)[0].props;
  await screen.findByText(/Severity 1 ·/);
  await act(async () => listed().onEndReached());
  await waitFor(() => expect(listed().data).toHaveLength(47));
  expect(new Set(listed().data.map(({ id }) => id)).size).toBe(47);
  expect(listed().data[46].severity).toBe(9);
});

test('renaming, merging, separating and hiding rewrite no entry', async () => {
  await addSymptom('Ache', [[at(-1), 3]]);
  await addSymptom('Pain', [[at(0), 5]]);
  const before = await entries();
  show(<SymptomListScreen />);

  await press('Change Pain');
  await press('Rename');
  await type('Symptom name', 'ACHE');
  await press('Save');
  await screen.findByText(/in the list already/);
  await type('Symptom name', 'Hand pain');
  await press('Save');
  await screen.findByLabelText('Change Hand pain');

  await press('Change Ache');
  await press('Merge into another');
  await press('Hand pain');
  await screen.findByText('Includes Ache');
  await press('Change Hand pain');
  await press('Separate Ache');
  await press('Change Ache');
  await press('Hide');
  await waitFor(async () =>
    expect((await listRecords('symptom')).some(({ hidden }) => hidden)).toBe(true),
  );
  expect(await entries()).toEqual(before);

  show(<QuickSymptoms />);
  await screen.findByLabelText('Log Hand pain');
  expect(screen.queryByLabelText('Log Ache')).toBeNull();
});

describe('Pattern', () => {
  test('says the finding, compares, answers a tap, and has a table', async () => {
    const evenings = [
      [at(0, '00:30'), 3],
      [at(-1, '19:00'), 7],
      [at(-1, '21:00'), 5],
    ];
    const symptom = await addSymptom('Hand pain', [...evenings, [at(-40), 9]]);
    await add('symptom', { name: 'Ache' });
    const twin = await addSymptom('Sore hands', [[at(-2, '20:00'), 2]]);
    await saveRecords([
      { kind: 'symptom', id: twin, from: { mergedInto: null }, to: { mergedInto: symptom } },
    ]);
    const child = await add('person', { name: 'Child' });
    await addSymptom('Hand pain', [[at(-5), 10]], child);
    await addMedicine('Child’s syrup', [[-1, '5 ml']], child);
    await addMedicine('Ramipril', [
      [-60, '5 mg'],
      [-1, '10 mg'],
    ]);
    await addVisit(at(-1));
    show(<PatternScreen />);

    await screen.findByText('Hand pain on 3 of 30 days');
    screen.getByText('Evening');
    screen.getByText('Logged on 2 more days.');
    screen.getByText('Worst (was 9)');

    const chart = screen.getByLabelText('Daily maximum severity, 17 May to 15 Jun');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 336 } } });
    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 315 } });
    screen.getByText(/^14 Jun · Severity 7 · Ramipril[^·]*10 mg · Visit: Sample Hospital$/);

    await press('Show as a table');
    screen.getByLabelText('14 Jun, Entries 2, Worst 7');
    screen.getByLabelText('12 Jun, Entries 0, Worst –');

    await press('90 days', 'tab');
    await screen.findByText('Hand pain on 4 of 90 days');
    await press('Child', 'radio');
    await screen.findByText('Hand pain on 1 of 90 days');
  });

  test('shows clusters, durations and sites, and 12 months with their years', async () => {
    await addSymptom('Bleed', [
      [at(0), 3, { count: 3, durationMin: 1, durationSec: 30, sites: ['Left knee'] }],
      [at(-300), 8, { durationMin: 10, sites: ['Left knee', 'Right ankle'] }],
    ]);
    show(<PatternScreen />);
    await screen.findByText('Longest duration (s)');
    await press('12 months', 'tab');
    await screen.findByLabelText('Episodes per month, July 2026 to June 2027');
    screen.getByText('5 min 15 s');
    screen.getByText('Right ankle');
    await press('Show as a table');
    screen.getByLabelText('Jun 2027, Episodes 3, Worst 3, Longest 30 s');
    screen.getByLabelText('Aug 2026, Episodes 1, Worst 8, Longest 10 min');
  });

  test('is shared as an image file', async () => {
    await addSymptom('Hand pain', [[at(0), 3]]);
    show(<PatternScreen />);
    await screen.findByText('Hand pain on 1 of 30 days');
    await press('Share as an image');
    expect(shareFile).toHaveBeenCalledWith(
      'pattern-2027-06-15.png',
      'image/png',
      Uint8Array.of(137, 80, 78, 71),
    );
  });

  test('with nothing logged, leads to the form', async () => {
    show(<PatternScreen />);
    await press('Log a symptom');
    expect(navigated()).toMatchObject([{ name: 'LogSymptom' }]);
  });
});

test('a symptom can be deleted only while it has no entries', async () => {
  await addSymptom('Seizure', [[at(-1), 3]]);
  await addSymptom('Siezure');
  show(<SymptomListScreen />);
  await press('Change Seizure');
  expect(screen.queryByText('Delete')).toBeNull();
  await press('Timer on Home');
  await screen.findByText('Timed');
  await press('Change Siezure');
  await press('Delete');
  await screen.findByText('Deleted');
  expect(await listRecords('symptom')).toMatchObject([{ name: 'Seizure', timed: true }]);
});

describe('episodes', () => {
  const pass = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);
  const doses = () => listRecords('dose');
  async function addRescue(more) {
    const rhythm = { type: 'asNeeded' };
    const regimen = regimenOf('2027-06-01', { name: 'Midazolam', route: 'other', rhythm, ...more });
    await saveRecords(writesOf(regimen));
  }

  test('a first seizure is timed and treated in four taps, and the next needs no severity', async () => {
    const personId = await add('person', { name: 'Child' });
    await add('symptom', { personId, name: 'Seizure', timed: true });
    await addRescue({ personId, leastGapMinutes: 360 });
    await addRescue({ name: 'Not the child’s' });
    show(
      <>
        <Timers />
        <QuickSymptoms />
      </>,
    );
    await press('Start timer: Child · Seizure');
    pass(20);
    await press('Treated with Midazolam 5 mg');
    expect(screen.queryByText(/Not the child’s/)).toBeNull();
    pass(10);
    await press('Stop');
    pass(60);
    await press('7', 'radio');
    await screen.findByText('Today: Seizure ×1');
    const [entry] = await entries();
    expect(entry).toMatchObject({
      personId,
      severity: 7,
      durationSec: 30,
      occurredAt: at(0, '13:05'),
    });
    expect(await doses()).toMatchObject([
      { entryId: entry.id, at: at(0, '13:05').replace(':00.', ':20.') },
    ]);

    await press('Start timer: Child · Seizure');
    await press('Treated with Midazolam 5 mg');
    await screen.findByText(/The least gap that you entered is 6 h/);
    await press('Cancel');
    pass(130);
    await press('Stop and save');
    await screen.findByText('Today: Seizure ×2');
    expect((await entries())[1]).toMatchObject({ severity: 7, durationMin: 2, durationSec: 130 });
    expect(await doses()).toHaveLength(1);

    await press('Undo');
    await screen.findByLabelText('Stop and save');
    expect(await entries()).toHaveLength(1);
  });

  test('a timer is on the phone’s disk, and a dose that was taken from its own tile can be linked', async () => {
    await add('symptom', { name: 'Seizure', timed: true });
    await addRescue();
    show(
      <>
        <Timers />
        <TodayHero />
      </>,
    );
    await press('Start timer: Seizure');
    const { timers } = readStored(accountKey(currentRecordsAccount(), 'symptom-timers'));
    expect(timers).toMatchObject([{ startedAt: Date.now() }]);
    await press('Take now: Midazolam');
    await press('Link the dose already recorded: Midazolam · 13:05');
    await screen.findByText('Dose linked');
    await press('Discard the timer');
    expect(await doses()).toMatchObject([{ entryId: timers[0].id }]);
    expect(await entries()).toEqual([]);

    await press('Start timer: Seizure');
    await press('Link the dose already recorded: Midazolam · 13:05');
    await waitFor(async () => expect((await doses())[0].entryId).not.toBe(timers[0].id));
  });

  test('signing out warns of an episode that is being timed', async () => {
    answerSync();
    await add('symptom', { name: 'Seizure', timed: true });
    show(<Timers />);
    await press('Start timer: Seizure');
    await act(async () => void askToSignOut(currentRecordsAccount(), settingsText.in('en')));
    await screen.findByText('The timed episode of Seizure is not saved yet, and would be lost.');
    await press('Cancel');
  });

  test('the form saves an entry and its dose together, or neither if a limit says no', async () => {
    await addRescue({ mostIn24Hours: 1 });
    const fill = async () => {
      const form = show(<SymptomFormScreen symptom="pain" />);
      await press('4', 'radio');
      await type('Duration in seconds', '90');
      await press('How many times');
      await type('How many times', '3');
      await press('Treated with…');
      await press('Midazolam 5 mg', 'radio');
      await press('Save');
      return form;
    };
    const first = await fill();
    await screen.findByText('Pain logged · Midazolam: taken');
    const [entry] = await entries();
    expect(entry).toMatchObject({ durationMin: 2, durationSec: 90, count: 3 });
    expect(await doses()).toMatchObject([{ entryId: entry.id, at: entry.occurredAt }]);
    first.unmount();

    const second = await fill();
    await screen.findByText(/This would make 2 doses in 24 hours/);
    await press('Cancel');
    expect([...(await entries()), ...(await doses())]).toHaveLength(2);
    second.unmount();

    show(<SymptomFormScreen entryId={entry.id} />);
    await screen.findByText('Today, 13:05 · 5 mg');
    expect(screen.getByLabelText('Duration in minutes').props.value).toBe('1');
    expect(screen.getByLabelText('Duration in seconds').props.value).toBe('30');
  });
});
