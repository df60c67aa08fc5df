import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { questions as questionsSchema } from '../../contract/survey-questions';
import { tallyOfValues } from './spread';
import { nextRelease, responsesCounted } from './survey-release';
import { labelledCounts } from './survey-report';
import { countedWords } from './survey-words';
import { countsOfOne } from './tallies';

const RUNS = 40;

const options = ['a', 'b', 'c'].map((id) => ({ id, label: id }));
const choice = (id, more = {}) => ({ id, type: 'single', title: id, options, ...more });
const after = (questionId, ...anyOf) => ({ showIf: { questionId, anyOf } });
const peopleBy = (keys) =>
  keys.reduce((map, key) => map.set(key, (map.get(key) ?? 0) + 1), new Map());

/** Responses hold each answer as its keys. `counted` hears of every group that gets figures. */
function answersIn(responses, counted = (_question, _last) => {}) {
  const upTo = ({ id }, last) =>
    new Map(responses.slice(0, last).flatMap((one, at) => (one[id] ? [[at + 1, one[id]]] : [])));
  return {
    chosen: async (question, last) => upTo(question, last),
    async count(question, last) {
      const answers = [...upTo(question, last).values()];
      if (answers.length >= 5) counted(question, last);
      return { answerCount: answers.length, people: peopleBy(answers.flat()) };
    },
  };
}

/** Every figure that a manager gets who looks after these numbers of responses, and at closing. */
async function everythingSeen(questions, responses, looks = [], counted = undefined) {
  const answered = answersIn(responses, counted);
  const states = [
    ...looks
      .filter((at) => at <= responses.length)
      .map((at) => ({ responseCount: at, closed: false })),
    { responseCount: responses.length, closed: true },
  ];
  const seen = [];
  let release = { tallies: {}, views: [] };
  for (const state of states) {
    release = await nextRelease(questions, state, answered, release);
    seen.push(release.tallies);
  }
  return seen;
}

const times = (count, response) => Array.from({ length: count }, () => response);
const ranges = ({ counts }) => counts.map(({ count, atMost }) => [count, atMost]);

test('an open survey counts whole blocks and holds one back', () => {
  const counted = [0, 4, 5, 9, 10, 14, 15].map((count) => responsesCounted(count, false));
  expect(counted).toEqual([0, 0, 0, 0, 5, 5, 10]);
  expect([4, 5, 12].map((count) => responsesCounted(count, true))).toEqual([0, 5, 12]);
});

test('all and all but one read the same, and any other split is exact', async () => {
  const questions = questionsSchema.parse([choice('q')]);
  const closing = async (...keys) =>
    (
      await everythingSeen(
        questions,
        keys.map((key) => ({ q: [key] })),
      )
    )[0].q;
  expect(await closing(...'aaaaaa')).toEqual(await closing(...'aaaaac'));
  expect(ranges(await closing(...'aaaaaa'))).toEqual([
    [5, 6],
    [0, 1],
    [0, 1],
  ]);
  expect(ranges(await closing(...'aaaabc'))).toEqual([
    [4, 4],
    [1, 1],
    [1, 1],
  ]);
});

test('a follow-up leaves out its latest answers rather than differ from everyone by one', async () => {
  const questions = questionsSchema.parse([
    choice('who'),
    choice('all'),
    choice('patients', after('who', 'a')),
    choice('carers', after('who', 'b')),
  ]);
  const patient = (at) => ({ who: ['a'], all: ['abc'[at % 3]], patients: ['ab'[at % 2]] });
  const patients = (count) => Array.from({ length: count }, (_, at) => patient(at));
  const carer = { who: ['b'], all: ['a'], carers: ['b'] };
  const [one] = await everythingSeen(questions, [carer, ...patients(29)]);
  expect([one.all.answerCount, one.patients.answerCount, one.carers]).toEqual([30, 25, undefined]);

  const paraphrased = patients(29).map((response) => ({ ...response, patients: response.all }));
  expect((await everythingSeen(questions, [carer, ...paraphrased]))[0].patients).toBeUndefined();

  // Everyone less the two groups would be the one person who is in neither.
  const carers = patients(14).map(({ all }, at) => ({ who: ['b'], all, carers: ['ab'[at % 2]] }));
  const [two] = await everythingSeen(questions, [
    { who: ['c'], all: ['a'] },
    ...patients(15),
    ...carers,
  ]);
  expect([two.patients.answerCount, two.carers.answerCount]).toEqual([15, 10]);
});

describe('a manager who knows who answered and when, and looks at any time', () => {
  const VALUES = {
    single: [['a'], ['b'], ['c']],
    scale: [['1'], ['2'], ['5']],
    multiple: [['a'], ['b'], ['a', 'b'], ['b', 'c'], ['c'], ['a', 'c'], ['a', 'b', 'c']],
    text: [['a'], ['b'], ['a', 'b'], []],
    number: [['0'], ['3'], ['62.5'], ['1000']],
    date: [['2020-01'], ['2020-02'], ['1999-12']],
  };
  const TYPES = Object.keys(VALUES);

  const surveys = fc
    .array(
      fc.record({
        type: fc.constantFrom('single', ...TYPES),
        required: fc.constantFrom(true, true, false),
        parent: fc.option(fc.nat(), { freq: 3 }),
        wide: fc.boolean(),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map((drafts) => {
      const questions = [];
      for (const [at, { type, required, parent, wide }] of drafts.entries()) {
        const parents = questions.filter((one) => one.options.length > 0);
        const from = parent === null ? undefined : parents[parent % parents.length];
        const listed = type === 'single' || type === 'multiple' ? options : [];
        const showIf = from && after(from.id, ...(wide ? 'ab' : 'a'));
        questions.push(choice(`q${at}`, { type, required, options: listed, ...showIf }));
      }
      return questionsSchema.parse(questions);
    });

  /** Long runs of one answer, which are what gives people away. */
  const picks = fc
    .array(fc.tuple(fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 6), fc.constantFrom(1, 1, 4, 5, 9)), {
      minLength: 22,
      maxLength: 22,
    })
    .map((runs) => runs.flatMap(([pick, length]) => times(length, pick)).slice(0, 22));
  const scenes = fc.record({
    questions: surveys,
    picked: fc.array(picks, { minLength: 4, maxLength: 4 }),
    people: fc.integer({ min: 5, max: 22 }),
    looks: fc.subarray([10, 15, 20]),
  });

  const valuesOf = ({ type, required }) => (required ? VALUES[type] : [...VALUES[type], undefined]);
  const isAsked = ({ showIf }, response) =>
    !showIf || response[showIf.questionId]?.some((key) => showIf.anyOf.includes(key));

  /** `picks` holds what each person would answer to each question, if they were asked it. */
  function responsesOf(questions, picks) {
    return picks.map((own) => {
      const response = {};
      for (const [at, question] of questions.entries()) {
        const values = valuesOf(question);
        if (isAsked(question, response)) response[question.id] = values[own[at] % values.length];
      }
      return response;
    });
  }

  const picksOf = ({ picked, people }) =>
    Array.from({ length: people }, (_, person) => picked.map((list) => list[person]));

  /** One person's answers redrawn, or some of them exchanged with another's. */
  function changed(picks, random, person) {
    const other = random(picks.length);
    const which = random(2) ? 0b1111 : 1 + random(0b1111);
    const mixed = (own, from) => own.map((pick, at) => ((which >> at) & 1 ? from[at] : pick));
    if (random(3) === 0)
      return picks.with(
        person,
        mixed(
          picks[person],
          picks[0].map(() => random(8)),
        ),
      );
    return picks
      .with(person, mixed(picks[person], picks[other]))
      .with(other, mixed(picks[other], picks[person]));
  }

  /**
   * What is true of a person in every set of responses that gives the same figures. It walks from
   * the true set to others that look the same, and strikes out each claim that fails in one.
   */
  async function certainties(
    questions,
    picks,
    looks,
    worldOf,
    ids = questions.map(({ id }) => id),
  ) {
    const see = async (world) => JSON.stringify(await everythingSeen(questions, world, looks));
    const truth = worldOf(picks);
    const seen = await see(truth);
    let claims = truth.flatMap((response, person) =>
      ids.flatMap((id) => (response[id] ?? []).map((key) => ({ person, id, key }))),
    );
    let seed = 1;
    const random = (below) => (seed = (seed * 48271) % 0x7fffffff) % below;
    for (let step = 0; step < 30_000 && claims.length > 0; step++) {
      let next = changed(picks, random, claims[random(claims.length)].person);
      while (random(2)) next = changed(next, random, random(picks.length));
      const world = worldOf(next);
      if ((await see(world)) !== seen) continue;
      picks = next;
      // Someone who is no longer asked a question is no evidence about their answer to it.
      const stillAsked = ({ person, id }) => id in world[person];
      claims = claims.filter(
        (one) => !stillAsked(one) || world[one.person][one.id]?.includes(one.key),
      );
    }
    return claims;
  }

  test('cannot be sure of any choice, word, number or date of any person', async () => {
    const property = fc.asyncProperty(scenes, async ({ questions, looks, ...scene }) => {
      const worldOf = (picks) => responsesOf(questions, picks);
      expect(await certainties(questions, picksOf(scene), looks, worldOf)).toEqual([]);
    });
    await fc.assert(property, { seed: 13, numRuns: RUNS, endOnFailure: true });
  });

  test('cannot be sure by putting a question again to a group whose members are known', async () => {
    const questions = questionsSchema.parse([
      choice('who'),
      choice('all'),
      choice('again', after('who', 'a')),
    ]);
    const property = fc.asyncProperty(scenes, async ({ looks, ...scene }) => {
      const [roles] = scene.picked;
      const worldOf = (picks) =>
        picks.map(([, pick], person) => {
          const all = VALUES.single[pick % 3];
          return roles[person] === 0 ? { who: ['a'], all, again: all } : { who: ['b'], all };
        });
      expect(await certainties(questions, picksOf(scene), looks, worldOf, ['all'])).toEqual([]);
    });
    await fc.assert(property, { seed: 12, numRuns: RUNS, endOnFailure: true });
  });

  test('finds that the people asked behind any two figures differ by nobody, or by 5', async () => {
    const property = fc.asyncProperty(scenes, async ({ questions, looks, ...scene }) => {
      const responses = responsesOf(questions, picksOf(scene));
      const groups = [];
      await everythingSeen(questions, responses, looks, (question, last) =>
        groups.push(responses.slice(0, last).filter((one) => isAsked(question, one))),
      );
      const outside = (one, other) => one.filter((person) => !other.includes(person)).length;
      const gaps = groups.flatMap((a) => groups.map((b) => outside(a, b) + outside(b, a)));
      expect(gaps.filter((gap) => gap > 0 && gap < 5)).toEqual([]);
    });
    await fc.assert(property, { seed: 35, numRuns: RUNS * 10 });
  });
});

describe('numbers and dates', () => {
  const tallyOf = (values, isDate = false) =>
    tallyOfValues({ answerCount: values.length, people: peopleBy(values.map(String)) }, isDate);
  const bandsOf = (question, tally) =>
    labelledCounts({ options: [], ...question }, tally, 'en').map(({ label, count }) => [
      label,
      count,
    ]);

  test('give quartiles and bands with open ends', () => {
    const weights = tallyOf([41.2, 50, 55.55, 58, 62.37, 64, 71, 80, 140]);
    expect(weights.spread).toMatchObject({ lowerQuartile: 56, median: 62, upperQuartile: 71 });
    expect(bandsOf({ type: 'number', unit: 'kg' }, weights)).toEqual([
      ['Under 60 kg', 4],
      ['60 kg to under 65 kg', 2],
      ['65 kg to under 70 kg', 0],
      ['70 kg or more', 3],
    ]);
    expect(tallyOf([0.1, 0.2, 0.3, 0.4, 0.5]).spread.edges).toEqual([0.25, 0.3, 0.35, 0.4]);
    expect(tallyOf([0, 0, 0, 0, 9])).toMatchObject({ counts: [], spread: { median: 0 } });

    const dates = tallyOf(['2001-05', '2018-03', '2019-12', '2021-07', '2026-01'], true);
    expect(dates.spread.median).toBe('2019-12');
    expect(bandsOf({ type: 'date' }, dates)).toEqual([
      ['Dec 2018 or earlier', 2],
      ['Jan 2019–Dec 2019', 1],
      ['Jan 2020–Dec 2020', 0],
      ['Jan 2021 or later', 2],
    ]);
  });

  test('read the same however low the lowest is, and however high the highest', () => {
    const value = fc.oneof(
      fc.nat(9),
      fc.integer().map((whole) => whole / 1000),
    );
    const property = fc.property(fc.array(value, { minLength: 5 }), (values) => {
      const sorted = values.toSorted((a, b) => a - b);
      expect(tallyOf(sorted.with(0, -1e12).with(-1, 1e12))).toEqual(tallyOf(values));
      expect(tallyOf(values).counts.length).toBeLessThanOrEqual(6);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

test('written answers lose particles, fillers and numbers, and names stay whole', () => {
  const words = (text) => countedWords(text, (word) => word === '탁자이로');
  expect(words('어린이 병원에서 010-1234-5678')).toEqual(['병원', '어린이']);
  expect(words('탁자이로는 좀 비싸고 스핀라자를 못 맞아요')).toEqual([
    '맞아요',
    '비싸고',
    '스핀라자',
    '탁자이로',
  ]);
  expect(words('The Fabrazyme을, and therapies')).toEqual(['fabrazyme', 'therapies']);
});

test('counts stay true when a restore has lost answers that were shown', () => {
  const earlier = ['a', 'b'].map((key) => ({ key, count: 5, atMost: 5 }));
  const people = new Map(Object.entries({ a: 12, b: 3 }));
  expect(countsOfOne(['a', 'b'], { answerCount: 15, people }, earlier)).toEqual([
    { key: 'a', count: 11, atMost: 12 },
    { key: 'b', count: 3, atMost: 4 },
  ]);
});
