import { membershipRoutes } from '@rare/core/contract/memberships';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { surveyRoutes as routes } from '@rare/core/contract/surveys';
import { DAY_MS } from '@rare/core/rules/local-time';
import { describe, expect, test } from 'vitest';
import { at, scenesOn, yesOrNo } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const scenes = scenesOn(api);
const respond = (member, id, answers = { pain: 'yes' }) =>
  member.call(routes.respond, { ...at(id), body: { answers } });

describe('building', async () => {
  const { id, manager } = await scenes.association();
  const after = (questionId, choice) => ({ showIf: { questionId, anyOf: [choice] } });
  test.each([
    [{ questions: [] }, { questions: 'no_questions' }],
    [{ closesAt: '2027-01-01T00:00:00Z' }, { closesAt: 'closes_before_opening' }],
    [
      { opensAt: '2020-01-01T00:00:00Z', closesAt: '2020-02-01T00:00:00Z' },
      { closesAt: 'closing_passed' },
    ],
    [{ questions: [yesOrNo('a', { options: [] })] }, { 'questions.0.options': 'too_few:2' }],
    [{ questions: [yesOrNo('constructor')] }, { 'questions.0.id': 'invalid' }],
    [{ questions: [yesOrNo('a'), null] }, { 'questions.1': 'required' }],
    [{ questions: [yesOrNo('a', { unit: 'kg' })] }, { 'questions.0.unit': 'invalid' }],
    [
      {
        questions: [
          { id: 'a', type: 'number', title: 'A', fromRecords: { figure: 'symptomDays' } },
        ],
      },
      { 'questions.0.fromRecords.name': 'required' },
    ],
    [{ recipients: [{ name: 'Ministry', purpose: ' ' }] }, { 'recipients.0.purpose': 'required' }],
    [
      { questions: [yesOrNo('a', after('b', 'yes')), yesOrNo('b')] },
      { 'questions.0.showIf': 'show_if_not_earlier' },
    ],
    [
      { questions: [yesOrNo('a'), yesOrNo('b', after('a', 'maybe'))] },
      { 'questions.1.showIf': 'unknown_option' },
    ],
  ])('refuses bad input by field: $1', async (change, fields) => {
    const created = manager.call(routes.create, { ...at(id), body: scenes.surveyInput(change) });
    expect(await refusal(created)).toMatchObject({ status: 400, fields });
  });
});

test('case 36: a question edited after the first response is refused', async () => {
  const association = await scenes.association();
  const { id } = await association.survey();
  const edit = (change) =>
    association.manager.call(routes.edit, { ...at(id), body: scenes.surveyInput(change) });
  const questions = [yesOrNo('pain', { title: 'Any pain?' })];
  await edit({ questions });
  await respond(await association.member(), id);

  expect(await refusal(edit({}))).toMatchObject({ status: 409, code: 'questions_frozen' });
  const closesAt = scenes.inDays(30);
  expect(await edit({ questions, closesAt })).toMatchObject({
    closesAt,
    managing: { frozen: true },
  });
  const removal = association.manager.call(routes.remove, at(id));
  expect((await refusal(removal)).code).toBe('survey_has_responses');
});

test('a scheduled survey opens and closes by the clock, and is announced once', async () => {
  const association = await scenes.association();
  const member = await association.member();
  const late = await association.member();
  const { id, status } = await association.survey({ opensAt: scenes.inDays(1) });
  expect(status).toBe('scheduled');
  const edit = () => {
    const body = scenes.surveyInput({ opensAt: scenes.inDays(2) });
    return association.manager.call(routes.edit, { ...at(id), body });
  };
  await edit();

  api.clock.advance(DAY_MS);
  expect((await refusal(respond(member, id))).code).toBe('survey_not_open');
  expect(await scenes.eventsOf(member)).toEqual([]);
  api.clock.advance(DAY_MS);
  expect(await scenes.eventsOf(member)).toEqual(['surveyOpened']);
  await respond(member, id);
  api.clock.advance(5 * DAY_MS);
  expect((await refusal(respond(late, id))).code).toBe('survey_closed');
  expect((await refusal(edit())).code).toBe('survey_closed');
  expect(await scenes.eventsOf(late)).toEqual(['surveyOpened']);
});

test('a non-member gets 403, a second submit 409, and leaving keeps the response', async () => {
  const association = await scenes.association();
  const { id } = await association.survey();
  const member = await api.member();
  expect(await refusal(respond(member, id))).toMatchObject({ status: 403, code: 'join_required' });
  await member.call(membershipRoutes.join, at(association.id));
  const both = await Promise.allSettled([respond(member, id), respond(member, id)]);
  expect(both.flatMap((one) => one.reason?.status ?? [])).toEqual([409]);

  await member.call(membershipRoutes.leave, { ...at(association.id), query: {} });
  expect((await member.call(routes.myResponse, at(id))).answers).toEqual({ pain: 'yes' });
  expect((await scenes.exportOf('surveys', member)).surveyResponses).toHaveLength(1);
  await association.survey({ closesAt: scenes.inDays(1) });
  const { items } = await member.call(routes.list, { ...at(association.id), query: {} });
  expect(items.map(({ answered }) => answered)).toEqual([true, false]);
});

test('every answer is checked against its question', async () => {
  const association = await scenes.association();
  const member = await association.member();
  const { id } = await association.survey({
    questions: [
      yesOrNo('pain'),
      yesOrNo('where', { type: 'multiple', showIf: { questionId: 'pain', anyOf: ['yes'] } }),
      { id: 'sleep', type: 'scale', title: 'Sleep', required: false },
      { id: 'more', type: 'text', title: 'More', required: false },
      { id: 'since', type: 'date', title: 'Since', required: false },
      {
        id: 'taken',
        type: 'number',
        title: 'Taken',
        required: false,
        fromRecords: { figure: 'adherence' },
      },
    ],
  });
  for (const [answers, question, issue] of [
    [{}, 'pain', 'answer_required'],
    [{ pain: 'maybe' }, 'pain', 'unknown_option'],
    [{ pain: ['yes', 'no'] }, 'pain', 'invalid'],
    [{ pain: 'yes' }, 'where', 'answer_required'],
    [{ pain: 'no', where: ['yes'] }, 'where', 'not_asked'],
    [{ pain: 'no', other: 'x' }, 'other', 'not_asked'],
    [{ pain: 'no', sleep: 6 }, 'sleep', 'unknown_option'],
    [{ pain: 'no', sleep: 2.5 }, 'sleep', 'unknown_option'],
    [{ pain: 'no', since: '2027-02-30' }, 'since', 'invalid'],
    [{ pain: 'no', taken: 101 }, 'taken', 'too_large:100'],
    [{ pain: 'no', taken: 'most' }, 'taken', 'not_a_number'],
    [{ pain: 'no', more: '가'.repeat(2001) }, 'more', 'too_long:2000'],
    [{ pain: 'no', more: 'a\u0000' }, 'more', 'unstorable_text'],
  ]) {
    const { fields } = await refusal(respond(member, id, answers));
    expect(fields).toMatchObject({ [`answers.${question}`]: issue });
  }
  const kept = await respond(member, id, { pain: 'yes', where: ['no', 'no'], more: ' ', taken: 0 });
  expect(kept.answers).toEqual({ pain: 'yes', where: ['no'], taken: 0 });
});

test('a reminder reaches those who have not answered, once a day, and names nobody', async () => {
  const association = await scenes.association();
  const { id } = await association.survey();
  await api.runTasks();
  const answered = await association.member();
  const silent = await association.member();
  await respond(answered, id);
  const remind = () => association.manager.http().post(`/api/surveys/${id}/reminders`);
  expect((await remind()).body).toEqual({});
  expect((await remind()).body.error.code).toBe('reminded_recently');
  expect(await scenes.eventsOf(silent)).toEqual(['surveyReminder']);
  expect(await scenes.eventsOf(answered)).toEqual([]);
});

test('answers to questions that have been reworded since are refused', async () => {
  const association = await scenes.association();
  const member = await association.member();
  const { id, opensAt } = await association.survey();
  const versionNow = async () => (await member.call(routes.get, at(id))).questionsVersion;
  const edit = (change) =>
    association.manager.call(routes.edit, {
      ...at(id),
      body: scenes.surveyInput({ opensAt, ...change }),
    });
  const answerTo = (questionsVersion) =>
    member.call(routes.respond, {
      ...at(id),
      body: { answers: { pain: 'yes' }, questionsVersion },
    });

  const stale = await versionNow();
  const questions = [yesOrNo('pain', { title: 'Are you free of pain?' })];
  await edit({ questions });
  expect((await refusal(answerTo(stale))).code).toBe('questions_changed');
  const current = await versionNow();
  await edit({ questions, title: 'Another title' });
  expect((await answerTo(current)).answers).toEqual({ pain: 'yes' });
});

test('a member agrees to the recipients as they stand, and finds that among their consents', async () => {
  const association = await scenes.association();
  const member = await association.member();
  const earlier = await association.survey();
  await respond(member, earlier.id);
  const recipients = [{ name: 'Ministry', purpose: 'To set policy.' }];
  const { id, opensAt, termsVersion: stale } = await association.survey({ repeats: earlier.id });
  const edit = (change) =>
    association.manager.call(routes.edit, {
      ...at(id),
      body: scenes.surveyInput({ opensAt, ...change }),
    });
  const agree = (agreedTo) =>
    member.call(routes.respond, { ...at(id), body: { answers: { pain: 'yes' }, agreedTo } });

  const { termsVersion } = await edit({ recipients });
  expect((await refusal(agree(undefined))).fields).toEqual({ agreedTo: 'agree_to_terms' });
  expect((await refusal(agree(stale))).code).toBe('terms_changed');
  await api.runTasks();
  await agree(termsVersion);
  for (const change of [{ recipients: [] }, { purpose: 'To sell.' }]) {
    expect((await refusal(edit(change))).code).toBe('terms_frozen');
  }
  expect(await edit({ title: 'Renamed' })).toMatchObject({ recipients });

  const consentsOf = async (who) => (await who.call(routes.myConsents, { query: {} })).items;
  expect(await consentsOf(member)).toMatchObject([{ surveyId: id, round: 2, recipients }]);
  expect(await consentsOf(association.manager)).toEqual([]);
  const { surveyResponses } = await scenes.exportOf('surveys', member);
  expect(surveyResponses).toContainEqual(expect.objectContaining({ agreed: true, recipients }));
  const { items } = await member.call(notificationRoutes.list, { query: {} });
  expect(items).toMatchObject([{ event: 'surveyOpened', details: { round: 2 } }]);
});
