import { diseaseRoutes } from '@rare/core/contract/diseases';
import { trialRoutes } from '@rare/core/contract/trials';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answer,
  FABRY,
  navigated,
  pageOf,
  press,
  sentTo,
  show,
  signIn,
  type,
} from '../../testing/app';
import UnlinkedConditionsScreen from './conditions';
import TrialDeskScreen from './desk';
import TrialScreen from './detail';
import TrialFormScreen from './form';
import LinkedConditionsScreen from './links';
import TrialsScreen from './list';
import { TrialPicker } from './TrialPicker';

const trial = {
  id: '7c1d7a52-0000-4000-8000-000000000001',
  registryId: 'NCT00000001',
  title: 'A daily tablet',
  summary: null,
  intervention: 'Tablet',
  sponsor: 'A sponsor',
  phase: '3',
  status: 'recruiting',
  countries: ['KR'],
  locations: [{ place: 'A hospital, Seoul', country: 'KR' }],
  enrolment: 1200,
  conditions: ['Fabry Disease'],
  diseaseIds: [FABRY.id],
  diseases: [FABRY],
  link: null,
  updatedAt: '2026-05-01',
  importedAt: '2026-06-01T12:00:00.000Z',
  edited: false,
  following: false,
  version: 1,
};

beforeEach(() => {
  answer(trialRoutes.get, trial);
  answer(
    trialRoutes.countries,
    pageOf({ code: 'KR', nameKo: '대한민국', nameEn: 'South Korea', hasTrials: true }),
  );
});

test('the list starts with the member’s diseases, and sends each filter', async () => {
  await signIn();
  const list = answer(trialRoutes.list, pageOf(trial));
  show(<TrialsScreen />);
  await screen.findByText('Phase 3 · South Korea · A sponsor');
  await press('Country: Any country');
  await press('South Korea', 'radio');
  await waitFor(() => expect(sentTo(list).query).toEqual({ diseaseId: FABRY.id, country: 'KR' }));
});

test('a guest reads a trial, and Follow leads to sign-in', async () => {
  show(<TrialScreen trialId={trial.id} />);
  for (const fact of ['1,200', '1 May 2026', 'A hospital, Seoul', /Source: ClinicalTrials.gov/])
    await screen.findByText(fact);
  await press('Follow');
  expect(navigated()).toMatchObject([{ name: 'SignIn' }]);
});

test('an editor changes a status, and untouched sites are not sent', async () => {
  await signIn({ role: 'editor' });
  const update = answer(trialRoutes.update, trial);
  show(<TrialFormScreen trialId={trial.id} />);
  await press('Completed', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(update).body).toMatchObject({
    status: 'completed',
    countries: ['KR'],
    enrolment: 1200,
  });
  expect(sentTo(update).body).not.toHaveProperty('locations');
});

test('an editor adds a trial with its sites, a line each', async () => {
  await signIn({ role: 'editor' });
  const create = answer(trialRoutes.create, trial);
  show(<TrialFormScreen />);
  await type('Registry id', 'KCT0000001');
  await type('Title', 'A weekly infusion');
  await press(/^Add a country/);
  await press('South Korea', 'radio');
  await type('Sites in South Korea', 'Seoul\n\nBusan');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(create).body.locations).toEqual(
    ['Seoul', 'Busan'].map((place) => ({ place, country: 'KR' })),
  );
});

test('a related trial is picked from a search', async () => {
  answer(trialRoutes.list, ({ query }) => (query.q === 'tablet' ? pageOf(trial) : pageOf()));
  const onChange = jest.fn();
  show(<TrialPicker label="Related trials" value={[]} onChange={onChange} />);
  await press('Add a trial');
  await type('Search trials', 'tablet');
  await press(/^A daily tablet/);
  expect(onChange.mock.calls).toMatchObject([[[{ id: trial.id }]]]);
});

test('the desk opens a trial’s form', async () => {
  answer(trialRoutes.list, pageOf(trial));
  show(<TrialDeskScreen />);
  await press(/A daily tablet/);
  expect(navigated()).toMatchObject([{ name: 'TrialForm', params: { trialId: trial.id } }]);
});

test('an unlinked condition is linked after a question', async () => {
  await signIn({ role: 'editor' });
  answer(trialRoutes.unlinked, pageOf({ id: 'k', name: 'Angiokeratoma', trials: 2 }));
  answer(diseaseRoutes.search, pageOf(FABRY));
  const link = answer(trialRoutes.link, {});
  show(<UnlinkedConditionsScreen />);
  await press('Angiokeratoma, 2 trials');
  await press(/^Fabry disease/);
  await press('Link');
  await screen.findByText('Linked');
  expect(sentTo(link).body).toEqual({ name: 'Angiokeratoma', diseaseId: FABRY.id });
});

test('an alert’s list holds its new trials, marked', async () => {
  const newSince = new Date().toISOString();
  const list = answer(trialRoutes.list, pageOf({ ...trial, newSince }));
  show(<TrialsScreen diseaseId={FABRY.id} newSince={newSince} />);
  await screen.findByRole('button', { name: /^A daily tablet.*, New, Recruiting$/ });
  screen.getByRole('checkbox', { name: 'New', checked: true });
  expect(sentTo(list).query).toEqual({ diseaseId: FABRY.id, newSince });
});

test('a followed trial says so, and an editor’s change has its own date', async () => {
  answer(trialRoutes.get, { ...trial, following: true, editedAt: '2026-07-15T12:00:00.000Z' });
  show(<TrialScreen trialId={trial.id} />);
  for (const text of [
    /^You are following it/,
    '1 May 2026',
    /An editor changed it on 1[56] Jul 2026/,
  ])
    await screen.findByText(text);
});

test('a trial is deleted, and a link removed, each after a question', async () => {
  await signIn({ role: 'editor' });
  const remove = answer(trialRoutes.remove, {});
  const form = show(<TrialFormScreen trialId={trial.id} />);
  await press('Delete');
  await screen.findByText('Delete this trial?');
  expect(remove).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Delete'));
  await waitFor(() => expect(sentTo(remove).body).toEqual({ version: 1 }));
  form.unmount();

  answer(trialRoutes.links, pageOf({ id: 'k', name: 'Headache', disease: FABRY }));
  const unlink = answer(trialRoutes.unlink, {});
  show(<LinkedConditionsScreen />);
  await press('Headache, Fabry disease');
  await press('Unlink');
  await waitFor(() => expect(sentTo(unlink).body).toEqual({ id: 'k', diseaseId: FABRY.id }));
});
