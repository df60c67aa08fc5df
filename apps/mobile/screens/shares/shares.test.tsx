import { errors } from '@rare/core/contract/errors';
import { shareRoutes } from '@rare/core/contract/shares';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { at, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { screen } from '@testing-library/react-native';
import { newId } from '../../lib/ids';
import { saveRecords } from '../../lib/records/store';
import { answer, navigated, pageOf, press, show, signIn } from '../../testing/app';
import { setClock } from '../../testing/care-records';
import MySharesScreen from './list';
import NewShareScreen from './new';
import { ShareField } from './ShareField';

beforeEach(() => setClock('2027-06-15', '13:05'));
afterEach(() => jest.useRealTimers());

const ago = (days) => shiftDay(dayOf(new Date()), -days);
const made = ({ body }) => ({ ...body, revokedAt: null, createdAt: new Date().toISOString() });

function entry(symptomName, days, severity, personId = null) {
  const occurredAt = at(`${ago(days)} 12:00`).toISOString();
  const body = { personId, symptomId: newId(), symptomName, severity, occurredAt, note: 'secret' };
  return { kind: 'symptomEntry', id: newId(), body };
}

const shareOf = (id = newId()) =>
  made({
    body: {
      id,
      fromDate: ago(6),
      toDate: ago(0),
      includes: ['adherence'],
      snapshot: { adherence: [{ date: ago(1), taken: 3, skipped: 0, missed: 1 }] },
    },
  });

test('a share sends what its preview shows: one person’s chosen daily figures, once', async () => {
  await signIn();
  const child = newId();
  const regimen = regimenOf(ago(3), { endDate: ago(2), hospitalName: 'Clinic' });
  await saveRecords([
    { kind: 'person', id: child, body: { name: 'Elder' } },
    ...writesOf(logged(regimen, `${ago(3)} 08:00`)),
    ...[entry('Pain', 2, 3), entry('Pain', 2, 7), entry('Pain', 20, 9), entry('Rash', 1, 2)],
    entry('Pain', 1, 10, child),
  ]);
  const create = answer(shareRoutes.create, made).mockRejectedValueOnce(errors.unavailable());
  show(<NewShareScreen />);
  await screen.findByText('Pain on 2 of 30 days');
  await press('7 days', 'radio');
  await screen.findByText('Pain on 1 of 7 days');
  await press('Rash', 'checkbox');
  expect(screen.getByText('Adherence 50%')).toBeOnTheScreen();
  await press('Create share');
  await screen.findByText(/server is busy/);
  await press('Create share');
  await screen.findByText(/Share created/);

  const [first, retry] = create.mock.calls.map(([{ body }]) => body);
  expect(retry).toEqual(first);
  expect(first).toEqual({
    id: first.id,
    fromDate: ago(6),
    toDate: ago(0),
    includes: ['symptoms', 'adherence'],
    snapshot: {
      symptoms: [{ name: 'Pain', days: [{ date: ago(2), count: 2, maxSeverity: 7 }] }],
      adherence: [
        { date: ago(3), taken: 1, skipped: 0, missed: 0 },
        { date: ago(2), taken: 0, skipped: 0, missed: 1 },
      ],
    },
  });
  expect(navigated()).toMatchObject([{ name: 'Compose', params: { shareId: first.id } }]);
});

test('the composer’s field makes no empty share, and attaches an earlier one', async () => {
  await signIn();
  const earlier = shareOf();
  const onChange = jest.fn();
  const create = answer(shareRoutes.create, made);
  answer(shareRoutes.mine, pageOf(earlier));
  answer(shareRoutes.one, earlier);
  const empty = show(<ShareField value={null} onChange={onChange} />);
  await press('Attach a health share');
  await screen.findByText(/Choose a log that has entries/);
  await press('Create and attach');
  await screen.findByText('Check the marked fields.');
  expect(create).not.toHaveBeenCalled();
  await press(/Medication adherence/);
  expect(onChange).toHaveBeenLastCalledWith(earlier.id);
  empty.unmount();

  show(<ShareField value={earlier.id} onChange={onChange} />);
  await screen.findByText('3 taken, 0 skipped, 1 missed');
  await press('Remove health share');
  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('My shares revokes one after asking', async () => {
  await signIn();
  let share = shareOf();
  answer(shareRoutes.mine, () => pageOf(share));
  const revoke = answer(shareRoutes.revoke, () => {
    return (share = { ...share, snapshot: null, revokedAt: share.createdAt });
  });
  show(<MySharesScreen />);
  await screen.findByText('Adherence 75%');
  await press('Revoke');
  await screen.findByText('Revoke this share?');
  expect(revoke).not.toHaveBeenCalled();
  await press('Revoke');
  await screen.findByText('Share withdrawn');
  expect(screen.queryByText('Adherence 75%')).toBeNull();
});
