import { membershipRoutes } from '@rare/core/contract/memberships';
import { questions as questionsSchema } from '@rare/core/contract/survey-questions';
import { surveyErrors, surveyRoutes } from '@rare/core/contract/surveys';
import { screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '../../lib/files/share-file';
import { newId } from '../../lib/ids';
import { answer, navigated, pageOf, press, sentTo, show, signIn, type } from '../../testing/app';
import { answerAssociation, associationOf, HOST, hostFor } from '../../testing/associations';
import AssociationScreen from '../associations/page';
import AnswerScreen from './answer';
import CopySurveyScreen from './builder/Copy';
import EditSurveyScreen from './builder/Edit';
import { withChanged, withMoved, without, withRestored } from './builder/editing';
import NewSurveyScreen from './builder/New';
import { templatesIn } from './builder/templates';
import MyAnswersScreen from './my-answers';
import ResultsScreen from './results';
import SurveyScreen from './survey';

jest.mock('../../lib/files/share-file');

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
const surveyFor = (role, overrides = {}) => ({
  id: surveyId,
  association: hostFor(role),
  title: 'Daily life',
  purpose: 'To know how members are.',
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
  title: 'Daily life',
  questions: QUESTIONS,
  answers: { pain: 'no' },
  submittedAt: '2027-01-02T00:00:00.000Z',
};

beforeEach(() => signIn());

test('a non-member who taps Answer is offered to join, and returns to the survey', async () => {
  answer(surveyRoutes.get, surveyFor(null, { questions: [] }));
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
  await press('Next');
  await press('4', 'radio');
  await screen.findByRole('radio', { name: '4', checked: true });
  first.unmount();

  show(<AnswerScreen surveyId={surveyId} />);
  await screen.findByRole('radio', { name: '4', checked: true });
  await press('Previous');
  await press('No', 'radio');
  await press('Next');
  await press('Skip');
  answer(surveyRoutes.respond, () => Promise.reject(surveyErrors.survey_not_open()));
  await press('Submit');
  await screen.findByText('This survey has not opened yet.');
  const respond = answer(surveyRoutes.respond, RESPONSE);
  await press('Submit');
  await screen.findByText('Thank you. Your answers are in.');
  expect(sentTo(respond).body).toEqual({
    answers: { pain: 'no', more: null },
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
  await press('Next');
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
  const removed = without(QUESTIONS, 'pain');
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
  const tally = (yes) => ({ answerCount: 10, counts: [{ key: 'yes', count: yes }] });
  const trend = [3, 7].map((yes, at) => ({
    ...tally(yes),
    round: at + 1,
    closesAt: RESPONSE.submittedAt,
  }));
  answer(surveyRoutes.get, surveyFor('manager'));
  answer(surveyRoutes.results, {
    title: 'Daily life',
    closed: false,
    responseCount: 15,
    questions: [
      { question: QUESTIONS[0], ...tally(6), trend },
      { question: QUESTIONS[1], answerCount: 0, counts: [], trend: [] },
    ],
  });
  show(<ResultsScreen surveyId={surveyId} />);
  for (const text of ['6 · 60%', '70%', /blocks of 5/, 'Not enough answers to show yet']) {
    await screen.findByText(text);
  }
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
