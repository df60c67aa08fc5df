// What a survey's results may show. The screen, the CSV, the report and the trend all read this.
import { choicesOf, hasChoices, type Question } from '../../contract/survey-questions';
import type { Tally } from '../../contract/surveys';
import { answeredAlike, groupToCount, type ChosenKeys, type Group, type GivenView } from './groups';
import { tallyOfValues } from './spread';
import { BLOCK, countsOfEach, countsOfOne, countsOfWords, NO_TALLY, type Counted } from './tallies';

export interface Release {
  tallies: Record<string, Tally>;
  views: GivenView[];
}

/** The stored answers, of the responses up to and including the `last` to arrive. */
export interface Answered {
  count(question: Question, last: number): Promise<Counted>;
  chosen(question: Question, last: number): Promise<ChosenKeys>;
}

/** A question, with the last response that its figures cover. */
interface Counting {
  question: Question;
  last: number;
}

/** The only response count that is shown. While a survey is open it moves at every fifth. */
export function responsesShown(responseCount: number, closed: boolean): number {
  if (responseCount < BLOCK) return 0;
  return closed ? responseCount : responseCount - (responseCount % BLOCK);
}

/**
 * How many of the earliest responses the figures may depend on. A block is held back while the
 * survey is open, so that closing it adds at least that many.
 */
export function responsesCounted(responseCount: number, closed: boolean): number {
  return responsesShown(closed ? responseCount : responseCount - BLOCK, closed);
}

/** A question, then the one that leads to it, and so on to one that is put to everyone. */
export function pathTo(question: Question, questions: Question[]): Question[] {
  const parent = questions.find(({ id }) => id === question.showIf?.questionId);
  return parent ? [question, ...pathTo(parent, questions)] : [question];
}

const isChoiceOfOne = ({ type }: Question): boolean => type === 'single' || type === 'scale';
const everyoneChoosesOne = (question: Question): boolean =>
  isChoiceOfOne(question) && question.required && !question.showIf;

/**
 * The questions that have figures while the survey is open. Any other is shown once, at closing,
 * since the change in a median, a word or a number of answers would tell of the people in between.
 * There are none where a follow-up hangs on such a question: nothing shown could then say how far
 * its group is from those of the open views.
 */
export function shownWhileOpen(questions: Question[]): Question[] {
  const roots = questions.flatMap((question) => pathTo(question, questions).slice(1).slice(-1));
  return roots.every(everyoneChoosesOne) ? questions.filter(everyoneChoosesOne) : [];
}

function tallyOf(question: Question, counted: Counted, earlier: Tally = NO_TALLY): Tally {
  const { answerCount } = counted;
  const { type } = question;
  if (answerCount < earlier.answerCount + BLOCK) return earlier;
  if (type === 'number' || type === 'date') return tallyOfValues(counted, type === 'date');
  const tally = { answerCount, spread: null };
  if (type === 'text') return { ...tally, counts: countsOfWords(counted) };
  const keys = choicesOf(question).map(({ id }) => id);
  if (type === 'multiple') return { ...tally, counts: countsOfEach(keys, counted) };
  return { ...tally, counts: countsOfOne(keys, counted, earlier.counts) };
}

/** How many people a tally shows to have chosen, or not chosen, one of these. */
function surely({ counts }: Tally, anyOf: string[], chose: boolean): number {
  const matching = counts.filter(({ key }) => anyOf.includes(key) === chose);
  return matching.reduce((sum, { count }) => sum + count, 0);
}

function viewOf(questions: Question[], size: number, tallies: Release['tallies']): GivenView {
  const mostAsked: GivenView['mostAsked'] = {};
  for (const question of questions) {
    const showIf = pathTo(question, questions).at(-2)?.showIf;
    if (!showIf) continue;
    const root = tallies[showIf.questionId] ?? NO_TALLY;
    mostAsked[question.id] = size - surely(root, showIf.anyOf, false);
  }
  return { size, mostAsked };
}

/** Enough responses to tell most questions apart, so that few are ever read whole. */
const FIRST_LOOK = 300;

/**
 * Whether a question behaves as one that is already shown for other people. Subtracting the two
 * would give the answers of those in between. It goes by the answers, so no wording gets around it.
 */
function repeatCheck(answered: Answered, hadOpenFigures: (question: Question) => boolean) {
  const firstLooks = new Map<Question, ChosenKeys>();
  const firstLook = async ({ question, last }: Counting): Promise<ChosenKeys> => {
    const chosen =
      firstLooks.get(question) ?? (await answered.chosen(question, Math.min(last, FIRST_LOOK)));
    firstLooks.set(question, chosen);
    return chosen;
  };
  return async (own: Counting, others: Counting[]): Promise<boolean> => {
    if (!hasChoices(own.question.type)) return false;
    for (const other of others.filter(({ question }) => hasChoices(question.type))) {
      if (!answeredAlike(await firstLook(own), await firstLook(other))) continue;
      const here = await answered.chosen(own.question, own.last);
      const there = await answered.chosen(other.question, other.last);
      const both = [...here.keys()].filter((person) => there.has(person)).length;
      const samePeople =
        both === here.size && both === there.size && !hadOpenFigures(other.question);
      if (both > 0 && !samePeople && answeredAlike(here, there)) return true;
    }
    return false;
  };
}

/** Never more than the parent's counts show, or a follow-up's total would make those exact. */
async function askedAfter(
  { question, last }: Counting,
  tally: Tally,
  anyOf: string[],
  answered: Answered,
): Promise<Group> {
  const most = isChoiceOfOne(question) ? surely(tally, anyOf, true) : tally.answerCount - 1;
  return [...(await answered.chosen(question, last))]
    .filter(([, keys]) => keys.some((key) => anyOf.includes(key)))
    .map(([person]) => person)
    .slice(0, most);
}

/** Whether the show-ifs alone say that `other` was put to the same people, more, or none of them. */
function isRelated(question: Question, other: Question, questions: Question[]): boolean {
  const path = pathTo(question, questions);
  const parent = path[1];
  if (path.includes(other)) return true;
  if (!parent || parent.id !== other.showIf?.questionId) return false;
  const own = new Set(question.showIf?.anyOf);
  const theirs = new Set(other.showIf.anyOf);
  const shared = [...own].filter((key) => theirs.has(key)).length;
  return shared === 0 ? isChoiceOfOne(parent) : shared === own.size && shared === theirs.size;
}

async function closingTallies(
  questions: Question[],
  everyone: number,
  answered: Answered,
  earlier: Release,
): Promise<Release['tallies']> {
  const tallies = { ...earlier.tallies };
  const shown: Counting[] = [];
  const groups = new Map<Question, Group>();
  const repeats = repeatCheck(answered, ({ id }) => Boolean(earlier.tallies[id]?.answerCount));

  async function groupOf(question: Question, showIf: NonNullable<Question['showIf']>) {
    const parent = shown.find((one) => one.question.id === showIf.questionId);
    if (!parent) return [];
    const tally = tallies[showIf.questionId] ?? NO_TALLY;
    const asked = await askedAfter(parent, tally, showIf.anyOf, answered);
    const views = earlier.views.map(({ size, mostAsked }) => ({
      size,
      mostAsked: mostAsked[question.id] ?? size,
    }));
    const groupsThat = (areRelated: boolean): Group[] =>
      [...groups]
        .filter(([other]) => isRelated(question, other, questions) === areRelated)
        .map(([, group]) => group);
    return groupToCount(asked, {
      everyone,
      views,
      related: groupsThat(true),
      unrelated: groupsThat(false),
    });
  }

  const plain = questions.filter(everyoneChoosesOne);
  for (const question of new Set([...plain, ...questions])) {
    const group = question.showIf && (await groupOf(question, question.showIf));
    const last = group ? group.at(-1) : everyone;
    if (!last) continue;
    const path = pathTo(question, questions);
    const others = shown.filter((other) => !path.includes(other.question));
    if (!plain.includes(question) && (await repeats({ question, last }, others))) continue;
    const tally = tallyOf(question, await answered.count(question, last), tallies[question.id]);
    if (tally.answerCount === 0) continue;
    tallies[question.id] = tally;
    shown.push({ question, last });
    if (group) groups.set(question, group);
  }
  return tallies;
}

/** The figures that may follow `earlier`, now that the survey has this many responses. */
export async function nextRelease(
  questions: Question[],
  { responseCount, closed }: { responseCount: number; closed: boolean },
  answered: Answered,
  earlier: Release,
): Promise<Release> {
  const size = responsesCounted(responseCount, closed);
  const { views } = earlier;
  if (size === 0) return earlier;
  if (closed) return { views, tallies: await closingTallies(questions, size, answered, earlier) };
  const tallies = { ...earlier.tallies };
  const due = shownWhileOpen(questions);
  for (const question of due) {
    const counted = await answered.count(question, size);
    tallies[question.id] = tallyOf(question, counted, tallies[question.id]);
  }
  const mattersLater = due.length > 0 && questions.some(({ showIf }) => showIf);
  return { tallies, views: mattersLater ? [...views, viewOf(questions, size, tallies)] : views };
}
