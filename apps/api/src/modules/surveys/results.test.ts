import { surveyRoutes as routes } from '@rare/core/contract/surveys';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { at, scenesOn, yesOrNo } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';
import { surveyAnswers, surveyResponses } from './surveys.tables';
import { wordsOf } from './words';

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

const counts = ({ counts }) => Object.fromEntries(counts.map(({ key, count }) => [key, count]));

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
    { yes: 10, no: 2 },
    { yes: 1, no: 9 },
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

test('a text question shows only the words that 5 or more people used', async () => {
  const survey = await setUp({ questions: [WISH] });
  await survey.add(4, { wish: 'Transport, transport and the secret 통증이' });
  await survey.add(1, { wish: 'the TRANSPORT 통증을' });
  await survey.close();
  const [wish] = (await survey.results()).questions;
  expect([wish.answerCount, counts(wish)]).toEqual([5, { transport: 5, 통증: 5 }]);
  expect(wordsOf('어린이 병원에서 010-1234-5678')).toEqual(['병원', '어린이']);
});

test('a deleted account loses its name and text, and moves no figure', async () => {
  const leaver = await association.member();
  const survey = await setUp({ questions: [yesOrNo('pain'), WISH] }, [leaver, ...people]);
  await survey.add(1, { pain: 'yes', wish: 'transport confidential' });
  await survey.add(4, { pain: 'no', wish: 'transport' });
  await survey.add(5, { pain: 'no', wish: 'meetings' });
  const before = await survey.views();

  await scenes.deleteAccount(leaver);
  expect(await survey.views()).toEqual(before);
  await survey.close();
  expect((await survey.results()).questions.map(counts)).toEqual([
    { yes: 1, no: 9 },
    { transport: 5, meetings: 5 },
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
    [1, { yes: 5, no: 0 }],
    [2, { yes: 0, no: 10 }],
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
  expect(parse(bytes, { bom: true }).slice(1)).toEqual([
    ['1', "'=1+1", '두통', '5', '5', '100'],
    ['1', "'=1+1", `'@없음, "전혀"`, '0', '5', '0'],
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
  expect(await answers()).toEqual({ yes: 5, no: 0 });
  await closeForAMoment();
  await survey.add(1, { pain: 'no' });
  await survey.close();
  expect((await survey.results()).responseCount).toBe(13);
  expect(await answers()).toEqual({ yes: 12, no: 0 });
});
