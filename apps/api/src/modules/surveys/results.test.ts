import { surveyRoutes as routes } from '@rare/core/contract/surveys';
import { parse } from 'csv-parse/sync';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { at, scenesOn, yesOrNo } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';
import { surveyAnswers, surveyReleases, surveyResponses } from './surveys.tables';

const api = await startTestApi();
const scenes = scenesOn(api);
const association = await scenes.association();
const { manager } = association;
const people = await Promise.all(Array.from({ length: 15 }, association.member));

const FOLLOW_UP = yesOrNo('night', { showIf: { questionId: 'pain', anyOf: ['yes'] } });
const WISH = { id: 'wish', type: 'text', title: 'Wish' };

async function setUp(input = {}, respondents = people) {
  const { id } = await association.survey(input);
  const waiting = [...respondents];
  const results = () => manager.call(routes.results, at(id));
  const csv = () => manager.call(routes.resultsCsv, { ...at(id), query: {} });
  return {
    id,
    results,
    csv,
    close: () => manager.call(routes.close, at(id)),
    async add(times, answers) {
      for (const member of waiting.splice(0, times)) {
        await member.call(routes.respond, { ...at(id), body: { answers } });
      }
    },
    /** Everything that a manager can ask about the survey. */
    views: async () => ({
      results: await results(),
      csv: await (await csv()).text(),
      survey: await manager.call(routes.get, at(id)),
      list: await manager.call(routes.list, { ...at(association.id), query: {} }),
    }),
  };
}

const counts = ({ counts }) =>
  Object.fromEntries(
    counts.map(({ key, count, atMost }) => [key, count === atMost ? count : `${count}-${atMost}`]),
  );

test('case 35: when responses go from 11 to 12, nothing that the manager sees changes', async () => {
  const survey = await setUp({ questions: [yesOrNo('pain'), FOLLOW_UP] });
  await survey.add(2, { pain: 'no' });
  await survey.add(9, { pain: 'yes', night: 'no' });
  const before = await survey.views();
  expect(before.results.responseCount).toBe(10);
  expect(counts(before.results.questions[0])).toEqual({ yes: 3, no: 2 });

  // The twelfth is also the follow-up question's tenth.
  await survey.add(1, { pain: 'yes', night: 'yes' });
  expect(await survey.views()).toEqual(before);

  await survey.close();
  const { responseCount, questions } = await survey.results();
  expect(responseCount).toBe(12);
  expect(questions.map(counts)).toEqual([
    { yes: '9-10', no: '2-3' },
    { yes: '0-1', no: '6-7' },
  ]);
});

test('open figures do not depend on the held-back responses', async () => {
  const figuresAfter = async (lastFive) => {
    const survey = await setUp({ questions: [yesOrNo('pain'), FOLLOW_UP] });
    await survey.add(7, { pain: 'yes', night: 'no' });
    await survey.add(3, { pain: 'no' });
    await survey.add(5, lastFive);
    return survey.results();
  };
  expect(await figuresAfter({ pain: 'yes', night: 'yes' })).toEqual(
    await figuresAfter({ pain: 'no' }),
  );
});

test('closing releases nothing of a survey or question with fewer than 5 answers', async () => {
  const small = await setUp();
  await small.add(4, { pain: 'yes' });
  await small.close();
  expect(await small.results()).toMatchObject({
    responseCount: 0,
    questions: [{ answerCount: 0, counts: [] }],
  });

  const branched = await setUp({ questions: [yesOrNo('pain'), FOLLOW_UP] });
  await branched.add(4, { pain: 'yes', night: 'yes' });
  await branched.add(2, { pain: 'no' });
  await branched.close();
  expect((await branched.results()).questions.map(counts)).toEqual([{ yes: 4, no: 2 }, {}]);
  expect(await (await branched.csv()).text()).toContain('Too few answers to show');
});

test('a text question shows the words that 5 or more people used, whatever their particles', async () => {
  const survey = await setUp({ questions: [WISH, { ...WISH, id: 'drug' }] });
  for (const [at, wish] of [
    ...['약이 너무 비싸요', '약을 구하기 어려워요', '약은 있지만 통증도 심해요'],
    ...[
      '통증과 피로, 약 부작용',
      '통증이 심해서 약도 안 들어요',
      '통증의 원인, 약 정보',
      '통증 관리',
    ],
  ].entries()) {
    await survey.add(1, { wish, drug: at % 2 ? '세레델가, 탁자이로는' : '세레델가를 탁자이로' });
  }
  await survey.close();
  expect((await survey.results()).questions.map(counts)).toEqual([
    { 약: '6-7', 통증: 5 },
    { 세레델가: '6-7', 탁자이로: '6-7' },
  ]);
});

test('numbers and dates are shown at closing, with a trend, and the CSV has the heading facts', async () => {
  const questions = [
    { id: 'weight', type: 'number', title: 'Weight', unit: 'kg' },
    { id: 'since', type: 'date', title: 'Since' },
  ];
  const roundOf = async (weights, repeats?) => {
    const survey = await setUp({ questions, repeats });
    for (const [at, weight] of weights.entries()) {
      await survey.add(1, { weight, since: `${2010 + at}-03-17` });
    }
    expect((await survey.results()).questions.map(({ spread }) => spread)).toEqual([null, null]);
    await survey.close();
    return survey;
  };
  const first = await roundOf([11.25, 50, 60, '70', 987]);
  const second = await roundOf([11.25, 52, 54, 56, 58, 62, 64, 66, 68, 987], first.id);
  const { results, csv } = await second.views();
  expect(results.questions[0].trend.map(({ spread }) => spread.median)).toEqual([60, 60]);
  expect(results.questions[1].spread.median).toBe('2014-09');
  expect(JSON.stringify(results.questions) + csv).not.toMatch(/11\.25|987|2010-|03-17/);
  const rows = parse(csv, { bom: true });
  expect(rows[1].join()).toBe('1,Weight,Under 55 kg,3,10,30,3,55,60,66,kg');
  const facts = Object.fromEntries(rows.filter(([no]) => !no).map((row) => row.slice(1, 3)));
  expect(facts).toMatchObject({
    Round: '2',
    Purpose: 'To know how members are.',
    'Response rate': '63% of 16 members',
    Dates: expect.stringMatching(/UTC – .*UTC$/),
    Method: expect.stringContaining('self-reported'),
  });
});

test('a follow-up has no trend across rounds in which its parent question changed', async () => {
  const roundOf = async (title, repeats?) => {
    const survey = await setUp({ questions: [yesOrNo('pain', { title }), FOLLOW_UP], repeats });
    await survey.add(5, { pain: 'yes', night: 'no' });
    await survey.add(5, { pain: 'no' });
    await survey.close();
    return survey;
  };
  const first = await roundOf('In pain?');
  await roundOf('Free of pain?', first.id);
  const third = await roundOf('In pain?', first.id);
  expect((await third.results()).questions[1].trend.map(({ round }) => round)).toEqual([1, 3]);
});

test('figures that version 0.1.0 stored are shown under today’s rules', async () => {
  const asStoredThen = async (repeats?) => {
    const survey = await setUp({ questions: [yesOrNo('pain'), FOLLOW_UP, WISH], repeats });
    await survey.add(6, { pain: 'yes', night: 'no', wish: '약이 통증' });
    await survey.close();
    await api.runTasks();
    const all = (key) => ({ answerCount: 6, counts: [{ key, count: 6 }] });
    const tallies = { pain: all('yes'), night: all('no'), wish: all('약이') };
    const { db } = api.ctx;
    const release = db.update(surveyReleases).set({ tallies, views: null, memberCount: null });
    await release.where(eq(surveyReleases.surveyId, survey.id));
    const words = and(eq(surveyAnswers.surveyId, survey.id), eq(surveyAnswers.questionId, 'wish'));
    await db
      .update(surveyAnswers)
      .set({ keys: ['약이'] })
      .where(words);
    return survey;
  };
  const first = await asStoredThen();
  const { questions, memberCount } = await (await asStoredThen(first.id)).results();
  const pain = { yes: '5-6', no: '0-1' };
  expect(questions.map(counts)).toEqual([pain, {}, { 약: '5-6', 통증: '5-6' }]);
  expect(questions[0].trend.map(counts)).toEqual([pain, pain]);
  expect(memberCount).toBeNull();

  const withLeaver = await asStoredThen();
  const firstOne = and(
    eq(surveyResponses.surveyId, withLeaver.id),
    eq(surveyResponses.position, 1),
  );
  await api.ctx.db.update(surveyResponses).set({ userId: null, answers: {} }).where(firstOne);
  expect(counts((await withLeaver.results()).questions[2])).toEqual({ 약이: '5-6' });
});

test('a deleted account loses its name and text, and moves no figure', async () => {
  const leaver = await association.member();
  const survey = await setUp({ questions: [yesOrNo('pain'), WISH] }, [leaver, ...people]);
  await survey.add(1, { pain: 'yes', wish: 'transport confidential' });
  await survey.add(4, { pain: 'no', wish: 'transport' });
  await survey.add(5, { pain: 'no', wish: 'meetings' });
  const before = await survey.results();

  await scenes.deleteAccount(leaver);
  expect(await survey.results()).toEqual({ ...before, memberCount: before.memberCount - 1 });
  await survey.close();
  expect((await survey.results()).questions.map(counts)).toEqual([
    { yes: '0-1', no: '9-10' },
    { meetings: 5 },
  ]);
  for (const table of [surveyResponses, surveyAnswers]) {
    const rows = await api.ctx.db.select().from(table).where(eq(table.surveyId, survey.id));
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`confidential|${leaver.id}`));
  }
});

test('members see closed results once published, with a trend of published rounds', async () => {
  const questions = [yesOrNo('pain'), yesOrNo('sleep')];
  const first = await setUp({ questions });
  await first.add(5, { pain: 'yes', sleep: 'no' });
  const publish = ({ id }) => manager.call(routes.publishResults, at(id));
  expect((await refusal(publish(first))).code).toBe('survey_not_closed');
  await first.close();
  await api.runTasks();

  const reworded = [questions[0], yesOrNo('sleep', { title: 'Another matter' })];
  const second = await setUp({ repeats: first.id, questions: reworded });
  await second.add(10, { pain: 'no', sleep: 'no' });
  expect((await second.results()).questions[0].trend).toEqual([]);
  await second.close();
  const [pain, sleep] = (await second.results()).questions;
  expect(pain.trend.map((round) => [round.round, counts(round)])).toEqual([
    [1, { yes: '4-5', no: '0-1' }],
    [2, { yes: '0-1', no: '9-10' }],
  ]);
  expect(sleep.trend).toEqual([]);

  const asMember = () => people[0].call(routes.results, at(second.id));
  expect((await refusal(asMember())).code).toBe('results_not_published');
  await publish(second);
  expect((await asMember()).questions[0].trend).toEqual([]);
  await publish(first);
  expect((await asMember()).questions[0].trend).toHaveLength(2);
  expect(await scenes.eventsOf(people[0])).toContain('surveyResults');
});

test('case 37: a question titled =1+1 and an option 두통 export as plain, legible text', async () => {
  const options = [
    { id: 'yes', label: '두통' },
    { id: 'no', label: '@없음, "전혀"' },
  ];
  const survey = await setUp({ questions: [yesOrNo('pain', { title: '=1+1', options })] });
  await survey.add(5, { pain: 'yes' });
  await survey.close();
  const reply = await survey.csv();
  const bytes = Buffer.from(await reply.arrayBuffer());
  expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(
    parse(bytes, { bom: true })
      .slice(1, 3)
      .map((row) => row.slice(0, 7)),
  ).toEqual([
    ['1', "'=1+1", '두통', '4', '5', '80', '5'],
    ['1', "'=1+1", `'@없음, "전혀"`, '0', '5', '0', '1'],
  ]);
});

test('a survey that a fast clock closed for a moment goes on, and still hides each answer', async () => {
  const survey = await setUp({ questions: [yesOrNo('pain')] });
  const closeForAMoment = async () => {
    api.clock.advance(60 * 86_400_000);
    await survey.results();
    api.clock.advance(-60 * 86_400_000);
  };
  const answers = async () => counts((await survey.results()).questions[0]);
  await survey.results();
  await closeForAMoment();
  await survey.add(12, { pain: 'yes' });
  expect(await answers()).toEqual({ yes: '4-5', no: '0-1' });
  await closeForAMoment();
  await survey.add(1, { pain: 'no' });
  await survey.close();
  expect((await survey.results()).responseCount).toBe(13);
  expect(await answers()).toEqual({ yes: '11-12', no: '0-1' });
});
