import { clashOf } from '@rare/core/rules/medications/clashes';
import { timesOf } from '@rare/core/rules/medications/regimen';
import { at, changed, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { draftKeyOf } from '../../lib/forms/drafts';
import { setPreferences } from '../../lib/preferences';
import { planStep, setMedicationState } from '../../lib/records/medications';
import { setActivePerson } from '../../lib/records/people';
import { loadCurrentRegimens } from '../../lib/records/regimens';
import { listRecords, saveRecords } from '../../lib/records/store';
import { keyValue } from '../../lib/storage/key-value';
import { tryToStore } from '../../lib/storage/stored';
import { navigated, pickWhen, press, show, signIn, type } from '../../testing/app';
import { add, setClock } from '../../testing/care-records';
import { GuidanceCards } from '../home/GuidanceCards';
import { TodayHero } from '../home/TodayHero';
import RecordsScreen from '../records';
import PastMedicationsScreen from './archive';
import MedicationScreen from './detail';
import EditMedicationScreen from './edit';
import { blankValues } from './form/values';
import NewMedicationScreen from './new';
import { ScheduleClashes } from './ScheduleClash';

async function seed(regimen) {
  await saveRecords(writesOf(regimen));
  return regimen.medication.id;
}

const scheduleNow = async () => (await loadCurrentRegimens(new Date()))[0].schedules.at(-1);
const arrives = (regimen) => act(() => saveRecords(writesOf(regimen).slice(-1)));

beforeEach(async () => {
  setClock('2027-04-10', '12:00');
  await signIn();
});
afterEach(() => jest.useRealTimers());

it('opens on the child for a parent with no records, and moves a medicine to another', async () => {
  const personId = await add('person', { name: 'Elder' });
  const younger = await add('person', { name: 'Younger' });
  const medicationId = await seed(regimenOf('2027-04-01', { personId }));
  show(<RecordsScreen />);
  await screen.findByText('Ramipril 5 mg');

  show(<EditMedicationScreen medicationId={medicationId} />);
  await press('Younger', 'radio');
  await screen.findByText(/move to this person too/);
  await press('Save');
  await screen.findByText('Saved');
  expect(await listRecords('medication')).toMatchObject([{ personId: younger }]);
  show(<RecordsScreen />);
  await screen.findByRole('radio', { name: 'Younger', checked: true });
});

describe('adding', () => {
  beforeEach(async () => {
    show(<NewMedicationScreen />);
    await type('Medicine', 'Ramipril');
    await type('Dose', '5 mg');
  });

  it('says what is wrong beside each field, and saves nothing', async () => {
    await type('Dose', ' ');
    await press('Add a time');
    await pickWhen('Time 2', '08:00');
    await press('Save');
    await screen.findByText('This is required');
    await screen.findByText('Each time can be used once');
    await type('Dose', '5 mg');
    await pickWhen('End date', '2027-04-09');
    await screen.findByText('The end must come after the start');
    expect(screen.getByDisplayValue('Ramipril')).toBeTruthy();
    expect(await listRecords('medication')).toEqual([]);
  });

  it('is saved even if the device is too full to remember whose it was', async () => {
    await pickWhen('Time 1', '21:00');
    const { set } = keyValue;
    const full = jest.spyOn(keyValue, 'set').mockImplementation((key, value) => {
      if (key.endsWith('active-person')) throw new Error('full');
      set(key, value);
    });
    await press('Save');
    await screen.findByText('Saved').finally(() => full.mockRestore());
    expect(await listRecords('medication')).toHaveLength(1);
  });

  it('case 14: asks about today’s earlier dose only, however long it has been taken', async () => {
    await press('Add a time');
    await pickWhen('Start date', '2019-03-01');
    await press('Save');
    await press('Taken', 'radio');
    await screen.findByRole('radio', { name: 'Taken', checked: true });
    expect(await listRecords('dose')).toMatchObject([
      { date: '2027-04-10', slot: '08:00', at: at('2027-04-10 08:00').toISOString() },
    ]);
  });

  it('saves an as-needed medicine’s limits, and shows them on its page', async () => {
    await press('How often: Every day');
    await press('As needed', 'radio');
    await type(/^Least gap/, '11/2');
    await type(/^Most doses in 24 hours/, '3');
    await press('Save');
    await screen.findByText(/Leave a space before the fraction/);
    await type(/^Least gap/, '1 1/2');
    await press('Save');
    await screen.findByText('Saved');
    const [saved] = await listRecords('medication');
    expect(saved).toMatchObject({ leastGapMinutes: 90, mostIn24Hours: 3 });
    show(<MedicationScreen medicationId={saved.id} />);
    await screen.findByText('At least 1.5 h apart · At most 3 doses in 24 hours');
  });

  it('saves an infusion every two weeks, with its stock', async () => {
    await press('How often: Every day');
    await press('Every few days, weeks or months', 'radio');
    await pickWhen('Next dose on', '2027-04-15');
    await press('A late dose moves the next', 'checkbox');
    await press('Track stock', 'checkbox');
    await press('Save');
    await screen.findByText('This is required');
    await type('In stock now', '6');
    await type('Used per dose', '2');
    await press('Save');
    await screen.findByText('Saved');
    const rhythm = {
      type: 'interval',
      every: 2,
      unit: 'week',
      anchor: '2027-04-15',
      lateMovesNext: true,
    };
    expect(await listRecords('schedule')).toMatchObject([{ rhythm, unitsPerDose: 2 }]);
    expect(await listRecords('refill')).toMatchObject([{ units: 6 }]);
  });
});

describe('a draft', () => {
  /** As the first release kept it: every value, and none of the later fields. */
  function keepEarlierDraft(name, typed) {
    const later = { leastGapHours: undefined, mostIn24Hours: undefined, mustNotMiss: undefined };
    tryToStore(draftKeyOf(name), { ...blankValues(null, '2027-04-01'), ...later, ...typed });
  }

  it('stays under the child that it was begun for, whichever release kept it', async () => {
    const elder = await add('person', { name: 'Elder' });
    const younger = await add('person', { name: 'Younger' });
    keepEarlierDraft('medication', { personId: elder, doseText: '7 mg' });
    const doseUnder = async (personId) => {
      await act(async () => setActivePerson(personId));
      show(<NewMedicationScreen />);
      return (await screen.findByLabelText('Dose')).props.value;
    };
    expect(await doseUnder(younger)).toBe('');
    await type('Dose', '3 mg');
    expect(await doseUnder(elder)).toBe('7 mg');
    expect(await doseUnder(younger)).toBe('3 mg');
  });

  it('of an edit from the first release still opens', async () => {
    const regimen = regimenOf('2027-04-01');
    const id = await seed(regimen);
    keepEarlierDraft(`medication:${id}:${regimen.schedules[0].changedAt}:0`, {
      medicine: { name: 'Ramipril', catalogueId: null },
      amounts: [{ doseText: '', unitsPerDose: '1' }],
      doseText: '7 mg',
    });
    show(<EditMedicationScreen medicationId={id} />);
    await screen.findByDisplayValue('7 mg');
  });
});

describe('editing', () => {
  it('case 8: shows what is left of today, and adds one version', async () => {
    const id = await seed(regimenOf('2027-04-01', { times: ['16:00'] }));
    show(<EditMedicationScreen medicationId={id} />);
    await screen.findByText('16:00 · 5 mg');
    await pickWhen('Time 1', '17:50');
    await screen.findByText('17:50 · 5 mg');
    expect(screen.queryByText('16:00 · 5 mg')).toBeNull();
    await press('Save');
    await screen.findByText('Saved');
    expect((await listRecords('scheduleChange')).map(({ changed }) => changed)).toEqual([
      { slots: { added: [], edited: [{ slot: '16:00', time: '17:50' }], removed: [] } },
    ]);
  });

  it.each(['open form', 'old draft'])(
    'does not undo a change that arrives under an %s',
    async (where) => {
      const regimen = regimenOf('2027-04-01');
      const form = <EditMedicationScreen medicationId={await seed(regimen)} />;
      show(form);
      await pickWhen('Time 1', '09:00');
      if (where === 'old draft') screen.unmount();
      await arrives(changed(regimen, '2027-04-10 11:00', { doseText: '2.5 mg' }));
      if (where === 'old draft') show(form);
      await screen.findByDisplayValue('2.5 mg');
      await press('Save');
      await screen.findByText('Saved');
      expect(await scheduleNow()).toMatchObject({ doseText: '2.5 mg', slots: [{ time: '09:00' }] });
    },
  );

  it('keeps a step that was planned just before Pause', async () => {
    const id = await seed(regimenOf('2027-04-01'));
    const step = { fromDate: '2027-04-20', doseText: '2 mg', unitsPerDose: null, times: null };
    await Promise.all([planStep(id, step), setMedicationState(id, 'paused')]);
    expect(await scheduleNow()).toMatchObject({ state: 'paused', steps: [{ doseText: '2 mg' }] });
    expect(clashOf((await loadCurrentRegimens(new Date()))[0])).toEqual([]);
  });

  it('shows two changes that did not see each other, with their result, until confirmed', async () => {
    const regimen = regimenOf('2027-04-01');
    await seed(changed(regimen, '2027-04-10 10:00', { doseText: '2 mg' }));
    show(<ScheduleClashes />);
    await arrives(changed(regimen, '2027-04-10 11:00', { times: ['09:00'] }));
    await screen.findByText('Dose: 2 mg');
    await screen.findByText('Time moved to 09:00');
    await screen.findByText('2 mg · Daily · 09:00');
    await press('This is right: Ramipril');
    await waitFor(() => expect(screen.queryByText('Dose: 2 mg')).toBeNull());
    await press('Undo');
    await screen.findByText('Dose: 2 mg');
  });

  it('moves the next infusion as soon as “A late dose moves the next” is ticked', async () => {
    const rhythm = {
      type: 'interval',
      every: 2,
      unit: 'week',
      anchor: '2027-04-05',
      lateMovesNext: false,
    };
    const late = logged(regimenOf('2027-04-01', { rhythm }), '2027-04-05 08:00', {
      when: '2027-04-08 10:00',
    });
    show(<EditMedicationScreen medicationId={await seed(late)} />);
    await screen.findByText(/Next dose: .*19 Apr/);
    await press('A late dose moves the next', 'checkbox');
    await screen.findByText(/Next dose: .*22 Apr/);
    await press('Save');
    await screen.findByText('Saved');
    expect((await scheduleNow()).rhythm).toEqual({ ...rhythm, lateMovesNext: true });
  });

  it('renames a monthly injection without touching its schedule', async () => {
    const rhythm = {
      type: 'interval',
      every: 1,
      unit: 'month',
      anchor: '2027-01-31',
      lateMovesNext: false,
    };
    const id = await seed(regimenOf('2027-01-01', { rhythm }));
    show(<EditMedicationScreen medicationId={id} />);
    await type('Medicine', 'Renamed');
    await press('Save');
    await screen.findByText('Saved');
    expect(await listRecords('medication')).toMatchObject([{ name: 'Renamed' }]);
    expect(await listRecords('scheduleChange')).toEqual([]);
  });
});

describe('a dose that differs by time', () => {
  it('is entered on request, and stays with its time when another is removed', async () => {
    setClock('2027-04-10', '07:00');
    show(<NewMedicationScreen />);
    await type('Medicine', 'Hydrocortisone');
    await type('Dose', '10 mg');
    expect(screen.queryByText('The dose differs by time')).toBeNull();
    await press('Add a time');
    await press('Add a time');
    await press('The dose differs by time', 'checkbox');
    await type('Dose at 13:00', '5 mg');
    await press('Remove time 2');
    await press('Track stock', 'checkbox');
    await type('In stock now', '30');
    await type('Used at 13:00', 'half');
    await press('Save');
    await screen.findByText(/Check/);
    await type('Used at 13:00', '0.5');
    await press('Save');
    await screen.findByText('Saved');
    expect((await listRecords('schedule'))[0].slots).toEqual([
      { slot: '08:00', time: '08:00' },
      { slot: '13:00', time: '13:00', amount: { doseText: '5 mg', unitsPerDose: 0.5 } },
    ]);
  });

  it('is shown, counted in stock and carried into a planned change', async () => {
    const amount = { doseText: '2.5 mg', unitsPerDose: 1 };
    const slots = [
      { slot: '08:00', time: '08:00' },
      { slot: '20:00', time: '20:00', amount },
    ];
    const id = await seed(changed(regimenOf('2027-04-09'), '2027-04-09 07:00', { slots }));
    show(<MedicationScreen medicationId={id} />);
    await screen.findByText('5 mg (08:00), 2.5 mg (20:00) · Daily');
    await press(/^Track stock/);
    await type('In stock now', '15');
    await type('Used at 20:00', '0.5');
    await press('Save');
    await screen.findByText('10');
    await press(/^Plan a dose change/);
    await type('New dose', '4 mg');
    await type('Used per dose', '0,8');
    await type('Dose at 20:00', '1 mg');
    await press('Save');
    await screen.findByText('4 mg (08:00), 1 mg (20:00)');
  });
});

it('refuses a new dose that every time would ignore', async () => {
  const slots = ['08:00', '20:00'].map((time, at) => ({
    slot: time,
    time,
    amount: { doseText: `${at + 1} mg` },
  }));
  show(<MedicationScreen medicationId={await seed(regimenOf('2027-04-09', { slots }))} />);
  await press(/^Plan a dose change/);
  await type('New dose', '4 mg');
  await press('Save');
  await screen.findByText(/Every time below has its own dose/);
  await type('New dose', '');
  await type('Dose at 08:00', '4 mg');
  await press('Save');
  await screen.findByText('4 mg (08:00), 2 mg (20:00)');
});

it('asks what a planned step uses when stock is first counted, and can undo stopping', async () => {
  const steps = [{ fromDate: '2027-04-13', doseText: '6 tablets' }];
  show(<MedicationScreen medicationId={await seed(regimenOf('2027-04-09', { steps }))} />);
  await press(/^Track stock/);
  await type('In stock now', '80');
  await type('Used per dose', '8');
  await press('Save');
  await screen.findByText('This is required');
  await type('Used per dose from 13 Apr (6 tablets)', '6');
  await press('Save');
  await screen.findByText('12');
  await press('Refill or recount');
  await press('Stop tracking stock');
  await screen.findByText('Track stock');
  await press('Undo');
  await screen.findByText('80');
});

it('warns on Home when little is left of an as-needed medicine', async () => {
  const medicationId = await seed(regimenOf('2027-04-09', { rhythm: { type: 'asNeeded' } }));
  await add('refill', { medicationId, at: at('2027-04-09').toISOString(), units: 2 });
  show(<GuidanceCards />);
  await screen.findByText('2 left · Record a refill');
});

describe('one medication', () => {
  let id;
  beforeEach(async () => {
    id = await seed(logged(regimenOf('2027-04-09'), '2027-04-10 08:00'));
    show(<MedicationScreen medicationId={id} />);
    await screen.findByText('1 taken · 0 skipped · 1 missed');
  });

  it('pauses, and Undo leaves no trace of it', async () => {
    await press('Pause');
    await screen.findByRole('button', { name: 'Resume' });
    await press('Undo');
    await screen.findByText('In use');
    expect(await listRecords('scheduleChange')).toEqual([]);
  });

  it('case 7: stops today with its adherence kept, and starts again', async () => {
    await press(/^Stop taking/);
    await screen.findByText('Stopped 10 Apr');
    await screen.findByText('1 taken · 0 skipped · 1 missed');
    await press('Start again');
    await screen.findByText('Tomorrow, 08:00 · 5 mg');
  });

  it('plans a step ahead, but not for today', async () => {
    await press(/^Plan a dose change/);
    await type('New dose', '2.5 mg');
    await pickWhen('First day of the new dose', '2027-04-10');
    await press('Save');
    await screen.findByText(/Choose tomorrow or later/);
    await pickWhen('First day of the new dose', '2027-04-11');
    await press('Save');
    await screen.findByText('Tomorrow, 08:00 · 2.5 mg');
    await press('2.5 mg, From 11 Apr');
    await type('New dose', '2 mg');
    await press('Save');
    await screen.findByText('Tomorrow, 08:00 · 2 mg');
    await press('Remove the change on 11 Apr');
    await screen.findByText('Tomorrow, 08:00 · 5 mg');
  });

  it('counts stock and adds a refill to it', async () => {
    await press(/^Track stock/);
    await type('In stock now', '3');
    await press('Save');
    await screen.findByText('It is time to get more.');
    await press('Refill or recount');
    await type('Refill to add', '30');
    await press('Save');
    // As many days as tablets, since today's is taken.
    await waitFor(() => expect(screen.getAllByText('33')).toHaveLength(2));
    await screen.findByText('Refill reminder: 7 May');
  });

  it('is deleted with its history, after a question', async () => {
    await press('Delete medication');
    await press('Delete');
    await screen.findByText('Deleted');
    const left = await Promise.all(
      ['medication', 'schedule', 'scheduleChange', 'dose'].map((kind) => listRecords(kind)),
    );
    expect(left.flat()).toEqual([]);
  });
});

describe('the lists', () => {
  it('shows one person’s medications, marked as pending', async () => {
    const personId = await add('person', { name: 'Child' });
    await seed(logged(regimenOf('2027-04-09'), '2027-04-10 08:00'));
    await seed(regimenOf('2027-04-09', { name: 'Risdiplam', personId }));
    show(<RecordsScreen />);
    await screen.findByText('Adherence 50%');
    expect(screen.getByText('Pending')).toBeTruthy();
    expect(screen.queryByText(/Risdiplam/)).toBeNull();
    await press('Child', 'radio');
    await screen.findByText('Adherence 0%');
    await press('Risdiplam 5 mg, Daily · 08:00');
    await press('Visits', 'tab');
    expect(navigated()).toMatchObject([{ name: 'Medication' }, { params: { view: 'visits' } }]);
  });

  it('keeps stopped and finished ones apart, in Korean too', async () => {
    setPreferences({ language: 'ko' });
    await seed(changed(regimenOf('2027-04-01'), '2027-04-05', { state: 'stopped' }));
    await seed(regimenOf('2027-04-01', { name: 'Course', endDate: '2027-04-07' }));
    await seed(regimenOf('2027-04-01', { name: 'Current' }));
    show(<PastMedicationsScreen />);
    await screen.findByText('4월 5일 중단 · 매일');
    await screen.findByText('4월 7일 종료 · 매일');
    expect(screen.queryByText(/Current/)).toBeNull();
  });
});

describe('one prescription', () => {
  const NAMES = ['Clobazam', 'Valproate', 'Stiripentol', 'Carnitine'];

  it('takes 13 taps for four medicines, from Add medication to the last question', async () => {
    let taps = 1;
    const tap = (...control) => (taps++, press(...control));
    const fill = async (label, text) => {
      await type(label, text);
      if (!screen.getByLabelText(label).props.autoFocus) taps++;
    };
    show(<NewMedicationScreen />);
    for (const [index, name] of NAMES.entries()) {
      if (index > 0) await tap('Add another medicine');
      await fill(index > 0 ? `Medicine ${index + 1}` : 'Medicine', name);
      await fill(index > 0 ? `Dose of medicine ${index + 1}` : 'Dose', `${index + 1} mg`);
    }
    await tap('3 meals', 'radio');
    await fill('Prescribing hospital', 'Sample Hospital');
    await tap('Save');
    await screen.findByText(`08:00 · ${NAMES.join(', ')}`);
    await tap('Done');
    expect(taps).toBe(13);
    const saved = await loadCurrentRegimens(new Date());
    expect(
      saved.map(({ medication, schedules: [plan] }) => [
        medication.name,
        plan.doseText,
        medication.hospitalName,
        timesOf(plan).join(),
      ]),
    ).toEqual(
      NAMES.map((name, at) => [
        name,
        `${at + 1} mg`,
        'Sample Hospital',
        '08:00,13:00,19:00',
      ]).sort(),
    );
  });

  it('saves all or none, and gives each medicine only its own times, instructions and stock', async () => {
    show(<NewMedicationScreen />);
    await type('Medicine', 'Clobazam');
    await type('Dose', '5 mg');
    await press('Injection or instructions');
    await press('30 min after a meal');
    await press('Track stock', 'checkbox');
    await type('In stock now', '30');
    await press('Add another medicine');
    await type('Medicine 2', 'Melatonin');
    await press('Add another medicine');
    await press('3 meals', 'radio');
    await press('Not every medicine at every time');
    fireEvent.press(within(screen.getByLabelText('Melatonin')).getByLabelText('13:00'));
    await press('Remove time 1');
    await press('Save');
    await screen.findByText('This is required');
    expect(await listRecords('medication')).toEqual([]);

    await type('Dose of medicine 2', '2 mg');
    await press('Save');
    await screen.findByText('Saved');
    const saved = await loadCurrentRegimens(new Date());
    expect(
      saved.map(({ medication, schedules }) => [medication.instructions, timesOf(schedules[0])]),
    ).toEqual([
      ['30 min after a meal', ['13:00', '19:00']],
      [undefined, ['19:00']],
    ]);
    expect(await listRecords('refill')).toMatchObject([{ medicationId: saved[0].medication.id }]);
  });
});

it.each([
  ['page', MedicationScreen],
  ['form', EditMedicationScreen],
  ['row', RecordsScreen],
  ['tile on Home', TodayHero],
])('an infusion’s %s says 투여 and never 복용', async (_part, Part) => {
  const rhythm = { type: 'cycle', daysOn: 20, daysOff: 5, anchor: '2027-04-01' };
  const medicationId = await seed(
    regimenOf('2027-04-01', { route: 'infusion', rhythm, times: ['08:00', '12:00'] }),
  );
  act(() => setPreferences({ language: 'ko' }));
  show(<Part medicationId={medicationId} />);
  await screen.findAllByText(/투여/);
  expect(
    [...screen.queryAllByText(/복용/), ...screen.queryAllByLabelText(/복용/)].map(
      ({ props }) => props.children,
    ),
  ).toEqual([]);
});
