import { errors } from '@rare/core/contract/errors';
import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeErrors, programmeRoutes } from '@rare/core/contract/programmes';
import { screen, waitFor } from '@testing-library/react-native';
import { newId } from '../../lib/ids';
import { answer, navigated, pageOf, press, sentTo, show, signIn, type } from '../../testing/app';
import { answerAssociation, HOST, hostFor } from '../../testing/associations';
import AssociationScreen from '../associations/page';
import ApplyScreen from './apply';
import EditProgrammeScreen from './form/Edit';
import NewProgrammeScreen from './form/New';
import MyApplicationsScreen from './mine';
import ProgrammeScreen from './programme';
import ReviewScreen from './review';

const programmeId = newId();
const APPLICATION = {
  id: newId(),
  formText: 'Three hours each way.',
  version: 1,
  contact: null,
  attachments: [],
  attachmentsKeptUntil: null,
  attachmentsErasedAt: null,
  awaitsAgreement: false,
  status: 'submitted',
  message: null,
  createdAt: '2027-01-02T00:00:00.000Z',
  editedAt: null,
};
const programmeFor = (role, myApplication = null) => ({
  id: programmeId,
  association: hostFor(role),
  title: 'Travel costs',
  eligibility: 'Members who travel far.',
  benefit: 'A train ticket.',
  prompt: null,
  documents: [],
  closedCount: 0,
  deadline: '2099-01-01T00:00:00.000Z',
  open: true,
  places: 5,
  acceptedCount: 2,
  applicationCount: role === 'manager' ? 3 : null,
  myApplication,
  version: 1,
  myStatus: myApplication?.status ?? null,
});

beforeEach(() => signIn());
afterEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockRestore());

test('applying needs consent, and a late application keeps what was typed', async () => {
  answer(programmeRoutes.get, programmeFor('member'));
  const apply = answer(applicationRoutes.apply, () =>
    Promise.reject(programmeErrors.deadline_passed()),
  );
  show(<ApplyScreen programmeId={programmeId} />);
  await type('Your application', 'By train.');
  await press('Send application');
  await screen.findByText('Agree to this to apply');
  expect(apply).not.toHaveBeenCalled();
  await press(/^I agree/, 'checkbox');
  await press('Send application');
  await screen.findByText('The deadline has passed.');
  expect(screen.getByDisplayValue('By train.')).toBeTruthy();
});

test('abroad the deadline names its zone, and an application can be withdrawn', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  let mine = APPLICATION;
  answer(programmeRoutes.get, () => programmeFor('member', mine));
  answer(applicationRoutes.withdraw, () => void (mine = null));
  show(<ProgrammeScreen programmeId={programmeId} />);
  await screen.findByText(/\(your time, GMT[+-]\d/);
  await press('Withdraw');
  await screen.findByText('Withdraw your application?');
  await press('Withdraw');
  await press('Apply');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'Apply' }]));
});

test('the association’s page lists a programme with its places', async () => {
  answerAssociation('member');
  answer(programmeRoutes.list, pageOf(programmeFor('member', APPLICATION)));
  show(<AssociationScreen associationId={HOST.id} view="programmes" />);
  await screen.findByText('Submitted');
  await press(/^Travel costs, 3 of 5 places left/);
  expect(navigated()).toMatchObject([{ name: 'Programme', params: { programmeId } }]);
});

test('My applications gives each one’s outcome', async () => {
  const sent = { programmeId, title: 'Travel costs', associationName: HOST.name };
  answer(applicationRoutes.mine, pageOf({ ...APPLICATION, ...sent, status: 'accepted' }));
  show(<MyApplicationsScreen />);
  await screen.findByText('Accepted');
  await press(/^Travel costs/);
  expect(navigated()).toMatchObject([{ name: 'Programme', params: { programmeId } }]);
});

test('a manager’s main action is to review, and they can still apply', async () => {
  answer(programmeRoutes.get, programmeFor('manager'));
  show(<ProgrammeScreen programmeId={programmeId} />);
  await press('Review applications');
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  await press('Apply myself');
  await waitFor(() =>
    expect(navigated()).toMatchObject([{ name: 'ReviewApplications' }, { name: 'Apply' }]),
  );
});

test('a manager who accepts past the last place is told what to do', async () => {
  answer(programmeRoutes.get, programmeFor('manager'));
  answer(applicationRoutes.received, pageOf({ ...APPLICATION, nickname: 'maple' }));
  const decide = answer(applicationRoutes.decide, () =>
    Promise.reject(programmeErrors.no_places_left()),
  );
  show(<ReviewScreen programmeId={programmeId} />);
  await press('Accept maple');
  await type('Message to the applicant', 'Welcome.');
  await press('Send decision');
  await screen.findByText(/^Every place is taken\. Add places/);
  expect(sentTo(decide).body).toEqual({ status: 'accepted', message: 'Welcome.', version: 1 });
});

test('an application that changed after it was read is shown again before it is accepted', async () => {
  answer(programmeRoutes.get, programmeFor('manager'));
  const read = { ...APPLICATION, nickname: 'maple' };
  answer(applicationRoutes.received, pageOf(read));
  const decide = answer(applicationRoutes.decide, ({ body }) =>
    body.version === 2 ? read : Promise.reject(errors.edit_conflict()),
  );
  show(<ReviewScreen programmeId={programmeId} />);
  await press('Accept maple');
  await type('Message to the applicant', 'Welcome.');
  answer(applicationRoutes.received, pageOf({ ...read, formText: 'Next door.', version: 2 }));
  await press('Send decision');
  await screen.findByText(/^This has changed since you opened it/);
  await screen.findByText('Next door.');
  await press('Accept maple');
  await press('Send decision');
  await waitFor(() =>
    expect(sentTo(decide).body).toEqual({ status: 'accepted', message: 'Welcome.', version: 2 }),
  );
});

test('a new programme needs its text and deadline, and an edit can lift the limit', async () => {
  answerAssociation('manager');
  show(<NewProgrammeScreen associationId={HOST.id} />);
  await type('Title', 'Travel costs');
  await press('Publish and notify members');
  expect(await screen.findAllByText('This is required')).toHaveLength(3);

  const programme = programmeFor('manager');
  answer(programmeRoutes.get, programme);
  const edit = answer(programmeRoutes.edit, programme);
  show(<EditProgrammeScreen programmeId={programmeId} />);
  await type('Places', '');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toMatchObject({ places: null, deadline: programme.deadline });
});

test('an applicant agrees to a new manager, past the deadline too', async () => {
  let mine = { ...APPLICATION, awaitsAgreement: true };
  answer(programmeRoutes.get, () => ({ ...programmeFor('member', mine), open: false }));
  answer(applicationRoutes.agree, () => (mine = APPLICATION));
  show(<ProgrammeScreen programmeId={programmeId} />);
  await screen.findByRole('button', { name: 'Withdraw' });
  await press('Let the new managers read it');
  await screen.findByText('The managers can now read it');
  expect(screen.queryByText(/^The editors have appointed/)).toBeNull();
});

test('a missing document is marked by name, and a file keeps the name that it was asked under', async () => {
  const file = { id: newId(), pdfName: 'a.pdf', bytes: 9, width: 0, height: 0, description: null };
  const mine = {
    ...APPLICATION,
    status: 'incomplete',
    message: 'A receipt.',
    attachments: [{ ...file, document: 'Earlier name' }],
  };
  const documents = [
    { name: 'Receipt', required: true },
    { name: 'Card', required: false },
  ];
  answer(programmeRoutes.get, { ...programmeFor('member', mine), documents, open: false });
  const edit = answer(applicationRoutes.edit, () =>
    Promise.reject(errors.invalid_input({ documents: 'document_missing' })),
  );
  show(<ApplyScreen programmeId={programmeId} />);
  await press('Send it again');
  await screen.findByText('Attach this document');
  expect(screen.queryByText('The deadline has passed.')).toBeNull();
  expect(sentTo(edit).body.attachments).toMatchObject([{ id: file.id, document: 'Earlier name' }]);
});
