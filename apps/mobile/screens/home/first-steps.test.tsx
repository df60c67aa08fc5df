import { diseaseRoutes } from '@rare/core/contract/diseases';
import { guideRoutes } from '@rare/core/contract/guides';
import { accountRoutes } from '@rare/core/contract/account';
import { setUpRoutes } from '@rare/core/contract/set-up';
import { screen, waitFor } from '@testing-library/react-native';
import { beginFirstSteps, firstSteps } from '../../lib/account/first-steps';
import { listRecords } from '../../lib/records/store';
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
import { Onboarding } from '../account/flow/Onboarding';
import { Introduction } from '../content/facts/Introduction';
import CheckIntroductionScreen from '../content/introduction-form';
import { SetUpList } from '../settings/console/SetUpList';
import SymptomFormScreen from '../symptoms/form';
import { QuickSymptoms } from '../symptoms/QuickSymptoms';
import { FirstSteps } from './FirstSteps';

const STARTERS = {
  symptoms: [
    { key: 'seizure', en: 'Seizure', ko: '발작', timed: true },
    { key: 'fever', en: 'Fever', ko: '발열' },
  ],
  measurements: [],
};
const DRAFT = {
  disease: FABRY,
  textKo: '소개 글',
  textEn: 'What it is.',
  status: 'draft',
  reviewerCredential: null,
  checkedAt: null,
  modelWritten: true,
  version: 7,
};

it('adds the person whom onboarding names, and sends their name with no profile', async () => {
  const profile = await signIn({ consentAt: null, nickname: null, diseaseIds: [], diseases: [] });
  answer(diseaseRoutes.search, pageOf(FABRY));
  const onboarded = { nickname: 'bluehour', consentAt: profile.createdAt, diseaseIds: [FABRY.id] };
  const onboard = answer(accountRoutes.onboard, { ...profile, ...onboarded });
  show(<Onboarding accountId={profile.id} />);
  await press(/I agree/, 'checkbox');
  await press(/14 or over/, 'checkbox');
  await press('Next');
  await press('Someone I care for', 'radio');
  await type('What do you call them?', ' Jiwoo ');
  await press('Fabry disease', 'checkbox');
  await press('Next');
  await type('Nickname', 'bluehour');
  await press('Get started');
  await waitFor(() => expect(firstSteps.get().open).toBe(true));
  expect(await listRecords('person')).toMatchObject([{ name: 'Jiwoo' }]);
  expect(JSON.stringify(sentTo(onboard).body)).not.toContain('Jiwoo');
});

it('takes each first step away when it is done, and gives the timer to the right person', async () => {
  await signIn();
  answer(guideRoutes.starters, STARTERS);
  await beginFirstSteps('Jiwoo');
  show(
    <>
      <QuickSymptoms />
      <FirstSteps />
    </>,
  );
  await press(/^Put a timer on Home/);
  await waitFor(() => expect(screen.queryByText('Put a timer on Home')).toBeNull());
  const [{ id: personId }] = await listRecords('person');
  expect(await listRecords('symptom')).toMatchObject([{ personId, name: 'Seizure', timed: true }]);
  await press(/^See what help/);
  expect(screen.queryByText('See what help there is')).toBeNull();
  await press('Log Fever');
  expect(navigated()).toMatchObject([{ name: 'DiseaseFacts' }, { params: { symptom: 'fever' } }]);
  await press('Hide');
  expect(firstSteps.get().open).toBe(false);
});

it('gives a timed starter its timer when it is first logged', async () => {
  await signIn();
  answer(guideRoutes.starters, STARTERS);
  show(<SymptomFormScreen />);
  await press('Seizure', 'radio');
  await press(/^5\b|\b5$/, 'radio');
  await press('Save');
  await waitFor(async () =>
    expect(await listRecords('symptom')).toMatchObject([{ name: 'Seizure', timed: true }]),
  );
});

it('lets an editor publish a draft in two taps, and then shows it with its credential', async () => {
  await signIn({ role: 'editor' });
  let stored = { ...DRAFT, lastCredential: 'a geneticist' };
  answer(guideRoutes.open, () => stored);
  answer(guideRoutes.introduction, () => ({
    introduction: stored.status === 'published' ? stored : null,
  }));
  const save = answer(guideRoutes.save, ({ body }) => (stored = { ...stored, ...body }));
  show(
    <>
      <CheckIntroductionScreen diseaseId={FABRY.id} />
      <Introduction disease={FABRY} />
    </>,
  );
  await screen.findByText(/^Model-written draft/);
  await press('Publish');
  expect(save).not.toHaveBeenCalled();
  await press('Use “a geneticist”');
  await press('Publish');
  await screen.findByText(/^Reviewed by a geneticist.*AI model$/);
  expect(sentTo(save).body).toMatchObject({ status: 'published', version: 7 });
});

it('shows an editor only what is left to set up', async () => {
  await signIn({ role: 'editor' });
  const done = { hasTrials: true, hasNews: true };
  answer(setUpRoutes.get, {
    ...done,
    unimported: ['hospitals'],
    uncheckedIntroductions: 2,
    hasBackup: false,
  });
  show(<SetUpList />);
  await press(/^Import the hospital list/);
  await press(/^Check introductions, 2 drafts/);
  expect(navigated()).toMatchObject([
    { params: { kind: 'hospitals' } },
    { name: 'IntroductionDesk' },
  ]);
  expect(screen.getByText('Make a backup')).toBeTruthy();
  expect(screen.queryByText('Switch news on')).toBeNull();
});
