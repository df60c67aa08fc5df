import { membershipRoutes } from '@rare/core/contract/memberships';
import { questions as questionsSchema } from '@rare/core/contract/survey-questions';
import { settingsRoutes } from '@rare/core/contract/settings';
import { surveyErrors, surveyRoutes } from '@rare/core/contract/surveys';
import { screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '../../lib/files/share-file';
import { sharePdf } from '../../lib/files/share-pdf';
import { newId } from '../../lib/ids';
import { wordNotification } from '../../lib/notifications/wording';
import { saveRecords } from '../../lib/records/store';
import { answer, navigated, pageOf, press, sentTo, show, signIn, type } from '../../testing/app';
import { answerAssociation, associationOf, HOST, hostFor } from '../../testing/associations';
import AssociationScreen from '../associations/page';
import ConsentsScreen from '../settings/consents';
import AnswerScreen from './answer';
import CopySurveyScreen from './builder/Copy';
import EditSurveyScreen from './builder/Edit';
import { withChanged, withMoved, withoutQuestion, withRestored } from './builder/editing';
import NewSurveyScreen from './builder/New';
import { templatesIn } from './builder/templates';
import MyAnswersScreen from './my-answers';
import ResultsScreen from './results';
import SurveyScreen from './survey';

jest.mock('../../lib/files/share-file');
jest.mock('../../lib/files/share-pdf', () => ({ sharePdf: jest.fn() }));

const surveyId = newId();
const options = [
  { id: 'yes', label: 'Yes' },
  { id: 'no', label: 'No' },
];
const QUESTIONS = questionsSchema.parse([
  { id: 'pain', type: 'single', title: 'Any pain?', options },
  { id: 'level', type: 'scale', title: 'How bad?', showIf: { questionId: 'pain', anyOf: ['yes'] } },
  { id: 'more', type: 'text', title: 'Anything else?', required: false },
]);
const RECIPIENTS = [{ name: 'Ministry', purpose: 'To set policy.' }];
const surveyFor = (role, overrides = {}) => ({
  id: surveyId,
  association: hostFor(role),
  title: 'Daily life',
  purpose: 'To know how members are.',
  recipients: RECIPIENTS,
  termsVersion: 'terms',
  status: 'open',
  round: 1,
  questions: QUESTIONS,
  questionsVersion: 'first',
  version: 1,
  questionCount: 3,
  opensAt: '2027-01-01T00:00:30.000Z',
  closesAt: '2099-01-01T00:00:00.000Z',
  answered: false,
  resultsPublished: false,
  managing: role === 'manager' ? { frozen: true, remindedAt: null } : null,
  ...overrides,
});
const RESPONSE = {
  surveyId,
  round: 2,
  associationName: 'Families',
  purpose: 'To know how members are.',
  recipients: RECIPIENTS,
  agreed: true,
  title: 'Daily life',
  questions: QUESTIONS,
  answers: { pain: 'no' },
  submittedAt: '2027-01-02T00:00:00.000Z',
};

const agree = () => press('I agree to this use of my answers', 'checkbox');

beforeEach(() => signIn());

test('a non-member who taps Answer is offered to join, and returns to the survey', async () => {
  answer(surveyRoutes.get, surveyFor(null, { questions: [] }));
  answerAssociation(null);
  answer(membershipRoutes.join, associationOf('member'));
  show(<SurveyScreen surveyId={surveyId} />);
  await screen.findByText('Who sees what');
  await press('Answer');
  await press('Join the association');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'AnswerSurvey' }]));
});

test('answers outlast a restart and a refusal, and a branch that was left is not sent', async () => {
  answer(surveyRoutes.get, surveyFor('member'));
  const first = show(<AnswerScreen surveyId={surveyId} />);
  await press('Next');
  await screen.findByText('Answer this question to go on');
  await press('Yes', 'radio');
  await press('4', 'radio');
  await screen.findByRole('radio', { name: '4', checked: true });
  first.unmount();

  show(<AnswerScreen surveyId={surveyId} />);
  await screen.findByRole('radio', { name: '4', checked: true });
  await press('Previous');
  await press('No', 'radio');
  await press('Skip');
  await screen.findByText('To set policy.');
  await press('Submit');
  await screen.findByText('Agree to this to submit');
  await agree();
  answer(surveyRoutes.respond, () => Promise.reject(surveyErrors.survey_not_open()));
  await press('Submit');
  await screen.findByText('This survey has not opened yet.');
  const respond = answer(surveyRoutes.respond, RESPONSE);
  await press('Submit');
  await screen.findByText('Thank you. Your answers are in.');
  expect(sentTo(respond).body).toEqual({
    answers: { pain: 'no', more: null },
    agreedTo: 'terms',
    questionsVersion: 'first',
  });
});

test('questions that were reworded meanwhile are shown before the answers count', async () => {
  const [first] = QUESTIONS;
  answer(surveyRoutes.get, surveyFor('member', { questions: [first] }));
  answer(surveyRoutes.respond, ({ body }) =>
    body.questionsVersion === 'first' ? Promise.reject(surveyErrors.questions_changed()) : RESPONSE,
  );
  show(<AnswerScreen surveyId={surveyId} />);
  await press('Yes', 'radio');
  await agree();
  const questions = [{ ...first, title: 'Free of pain?' }];
  answer(surveyRoutes.get, surveyFor('member', { questions, questionsVersion: 'second' }));
  await press('Submit');
  await screen.findByText(/^The managers have changed the questions/);
  await screen.findByText(/Free of pain\?/);
  await press('Submit');
  await screen.findByText('Thank you. Your answers are in.');
});

test('a member reads their own answers', async () => {
  answer(surveyRoutes.myResponse, RESPONSE);
  show(<MyAnswersScreen surveyId={surveyId} />);
  await screen.findByText('No');
  expect(screen.queryByText('How bad?')).toBeNull();
});

test('what was agreed to is among the consents, and a notification names its round', async () => {
  answer(settingsRoutes.consents, pageOf());
  answer(surveyRoutes.myConsents, pageOf(RESPONSE));
  show(<ConsentsScreen />);
  await press(/^Daily life · Round 2, .*Results go to Families, Ministry$/);
  expect(navigated()).toMatchObject([{ name: 'MyAnswers', params: { surveyId } }]);
  const opened = { event: 'surveyOpened', title: '일상', details: { round: 2 } };
  expect(wordNotification(opened, 'ko').subject).toBe('일상 · 2차');
});

test('figures from records are shown, and sent only where the member takes them', async () => {
  const symptomId = newId();
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  const entry = (days, count) => ({
    kind: 'symptomEntry',
    body: { symptomId, symptomName: 'Fits', severity: 3, occurredAt: daysAgo(days), count },
  });
  const measured = (name, value, unit) => ({
    kind: 'measurement',
    body: { name, value, unit, at: daysAgo(3) },
  });
  await saveRecords(
    [
      { kind: 'symptom', id: symptomId, body: { name: 'Fits' } },
      ...[entry(2, 4), entry(2), entry(9), entry(40)],
      measured('체중', '62.5', 'kg'),
      measured('Ketones', '3', 'mg/dL'),
    ].map(({ body, ...record }) => ({ id: newId(), ...record, body: { personId: null, ...body } })),
  );
  const questions = questionsSchema.parse(
    [
      ['count', 'symptomCount', 'Seizure'],
      ['days', 'symptomDays', 'fits'],
      ['weight', 'measurement', 'Weight', 'kg'],
      ['ketones', 'measurement', 'Ketones', 'mmol/L'],
      ['taken', 'adherence'],
    ].map(([id, figure, name, unit]) => ({
      ...{ id, unit, type: 'number', title: id, required: false },
      fromRecords: { figure, name },
    })),
  );
  answer(surveyRoutes.get, surveyFor('member', { questions }));
  const respond = answer(surveyRoutes.respond, RESPONSE);
  show(<AnswerScreen surveyId={surveyId} />);
  await press('Symptom: Symptom');
  await press('Fits', 'radio');
  await screen.findByText('6 times');
  await press('Use this figure');
  await press('Next');
  await screen.findByText('2 days');
  await press('Skip');
  await screen.findByText('62.5 kg');
  await press('Use this figure');
  await press('Next');
  await screen.findByText(/^The latest is 3 mg\/dL, which is not/);
  await press('Skip');
  await screen.findByText(/^Your records have nothing/);
  await type('Number (%)', '120');
  await press('Next');
  await screen.findByText(/100/);
  await type('Number (%)', '92,5');
  await press('Next');
  await screen.findByText('92.5%');
  await agree();
  await press('Submit');
  await screen.findByText('Thank you. Your answers are in.');
  expect(sentTo(respond).body.answers).toEqual({
    ...{ count: 6, weight: 62.5, taken: '92,5' },
    ...{ days: null, ketones: null },
  });
});

test('the builder refuses no questions, then previews and saves a reordered template', async () => {
  answerAssociation('manager');
  const create = answer(surveyRoutes.create, surveyFor('manager'));
  show(<NewSurveyScreen associationId={HOST.id} />);
  await type('Title', 'Our survey');
  await type('Purpose', 'To know.');
  await press('Save draft');
  await screen.findByText('Add at least one question');
  await press('Access to treatment');
  await press(/^2\. How much of a burden/);
  await press('Move up');
  await press('Text', 'radio');
  await press('Preview');
  await screen.findByText('Question 1 of 4');
  await press('End preview');
  await press('Save draft');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'Survey' }]));
  const { title, questions } = sentTo(create).body;
  expect(title).toBe('Our survey');
  expect(questions[0]).toMatchObject({ id: 'cost', type: 'text', lowLabel: null });
});

test('a question is written from nothing, with options added and removed', async () => {
  answerAssociation('manager');
  const create = answer(surveyRoutes.create, surveyFor('manager'));
  show(<NewSurveyScreen associationId={HOST.id} />);
  await type('Title', 'Our survey');
  await type('Purpose', 'To know.');
  await press('Add a question');
  await type('Question 1', 'How do you travel?');
  await press('Add an option');
  for (const [at, label] of ['Bus', 'Car', 'Train'].entries())
    await type(`Option ${at + 1}`, label);
  await press('Remove option 2');
  await press('Save draft');
  await waitFor(() => expect(create).toHaveBeenCalled());
  expect(sentTo(create).body.questions).toMatchObject([
    { options: [{ label: 'Bus' }, { label: 'Train' }] },
  ]);
});

test('a manager finds a survey on the association’s page, and closes it after a question', async () => {
  answerAssociation('manager');
  answer(surveyRoutes.list, pageOf(surveyFor('manager')));
  show(<AssociationScreen associationId={HOST.id} view="surveys" />);
  await press(/^Daily life, 3 questions/);
  expect(navigated()).toMatchObject([{ name: 'Survey', params: { surveyId } }]);

  let status = 'open';
  answer(surveyRoutes.get, () => surveyFor('manager', { status }));
  answer(surveyRoutes.close, () => surveyFor('manager', { status: (status = 'closed') }));
  show(<SurveyScreen surveyId={surveyId} />);
  await press(/^Close now/);
  await screen.findByText(/^Closing is final/);
  await press('Close now');
  await screen.findByText('Repeat as a new round');
});

test.each(['en', 'ko'])('each template is a valid survey in %s', (language) => {
  for (const { questions } of templatesIn(language)) {
    expect(questionsSchema.parse(questions)).toEqual(questions);
  }
});

test('a show-if follows the question that it depends on', () => {
  expect(withMoved(QUESTIONS, 1, -1)).toBeUndefined();
  const fewer = withChanged(QUESTIONS, { ...QUESTIONS[0], options: options.slice(1) });
  expect(fewer[1].showIf.anyOf).toEqual([]);
  const removed = withoutQuestion(QUESTIONS, 'pain');
  expect(removed[0].showIf).toBeNull();
  expect(withRestored(removed, QUESTIONS, 'pain')).toEqual(QUESTIONS);
});

test('an answered survey keeps its questions when edited, and passes them to a new round', async () => {
  const survey = surveyFor('manager');
  answer(surveyRoutes.get, survey);
  const edit = answer(surveyRoutes.edit, survey);
  const create = answer(surveyRoutes.create, survey);
  show(<EditSurveyScreen surveyId={surveyId} />);
  await screen.findByText(/questions can no longer change/);
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toMatchObject({ questions: QUESTIONS, opensAt: survey.opensAt });

  show(<CopySurveyScreen surveyId={surveyId} as="round" />);
  await press('Save draft');
  await waitFor(() =>
    expect(sentTo(create).body).toMatchObject({ repeats: surveyId, questions: QUESTIONS }),
  );
});

test('results explain their rule, show a trend, and export with the byte order mark', async () => {
  const tally = (yes) => ({
    answerCount: 10,
    counts: [
      { key: 'yes', count: yes, atMost: yes + 1 },
      { key: 'no', count: 9 - yes, atMost: 10 - yes },
    ],
    spread: null,
  });
  const trend = [3, 7].map((yes, at) => ({
    ...tally(yes),
    round: at + 1,
    closesAt: RESPONSE.submittedAt,
  }));
  answer(surveyRoutes.get, surveyFor('manager'));
  answer(surveyRoutes.results, {
    ...surveyFor('manager'),
    title: '<b>Daily life</b>',
    associationName: 'Families',
    memberCount: 60,
    closed: false,
    responseCount: 15,
    questions: [
      { question: QUESTIONS[0], ...tally(6), trend },
      { question: QUESTIONS[1], answerCount: 0, counts: [], spread: null, trend: [] },
    ],
  });
  show(<ResultsScreen surveyId={surveyId} />);
  for (const text of [
    'At least 25% of 60 members',
    'Most chosen: Yes',
    '6–7 people',
    '70–80%',
    /blocks of 5/,
    'Shown once the survey closes',
  ]) {
    await screen.findByText(text);
  }
  await press('Report as PDF');
  const [, report] = sharePdf.mock.lastCall;
  expect(report).toMatch(/Ministry: To set policy.*provisional.*60–70%.*30–40%/s);
  expect(report).not.toContain('<b>Daily');
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x31]);
  await screen.findByText('Export CSV');
  global.fetch.mockResolvedValueOnce({
    ok: true,
    status: 200,
    arrayBuffer: async () => bytes.buffer,
  });
  await press('Export CSV');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith('survey-results.csv', 'text/csv', bytes),
  );
});

test('the draft of a duplicate does not open under a new round', async () => {
  answer(surveyRoutes.get, surveyFor('manager', { status: 'closed' }));
  const copy = show(<CopySurveyScreen surveyId={surveyId} />);
  await type('Title', 'A copy');
  copy.unmount();
  const round = show(<CopySurveyScreen surveyId={surveyId} as="round" />);
  await screen.findByDisplayValue('Daily life');
  round.unmount();
  show(<CopySurveyScreen surveyId={surveyId} />);
  await screen.findByDisplayValue('A copy');
});
