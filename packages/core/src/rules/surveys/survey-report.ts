// The words of a survey's results, which the screen, the printed report and the CSV share.
import type { Language } from '../../contract/fields';
import { choicesOf, type Question } from '../../contract/survey-questions';
import type { SurveyResults, Tally } from '../../contract/surveys';
import { monthAt, positionOf } from './spread';
import type { Count } from './tallies';

const WORDS = {
  en: {
    symptomCount: 'times',
    symptomDays: 'days',
    adherence: '%',
    month: (year: number, month: number) =>
      `${'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3)} ${year}`,
    firstBand: (edge: string) => `Under ${edge}`,
    band: (from: string, edge: string) => `${from} to under ${edge}`,
    lastBand: (from: string) => `${from} or more`,
    until: (month: string) => `${month} or earlier`,
    since: (month: string) => `${month} or later`,
    association: 'Association',
    round: 'Round',
    roundOf: (round: number) => String(round),
    purpose: 'Purpose',
    recipient: 'Results go to',
    dates: 'Dates',
    stillOpen: '(still open, so the figures are provisional)',
    responses: 'Responses',
    counted: (count: string, closed: boolean) => (closed ? count : `${count} or more`),
    tooFew: 'Fewer than 5',
    rate: 'Response rate',
    rateOf: (percent: number, members: string, closed: boolean) =>
      `${percent}%${closed ? '' : ' or more'} of ${members} members`,
    method: 'Method',
    methodBody:
      'An online survey, open to every member of the association. Each answered once, by choice, for themselves or for someone in their care. Answers are self-reported and not weighted, so they may not hold for all patients. To protect people, figures cover 5 or more answers; where all or all but one answered alike, counts are ranges one apart; a follow-up question may leave out its latest answers or be withheld; and numbers and dates are given by rounded quartiles and bands, without a lowest or highest value. Each round has its own respondents.',
  },
  ko: {
    symptomCount: '회',
    symptomDays: '일',
    adherence: '%',
    month: (year: number, month: number) => `${year}년 ${month}월`,
    firstBand: (edge: string) => `${edge} 미만`,
    band: (from: string, edge: string) => `${from} 이상 ${edge} 미만`,
    lastBand: (from: string) => `${from} 이상`,
    until: (month: string) => `${month}까지`,
    since: (month: string) => `${month}부터`,
    association: '조사 단체',
    round: '회차',
    roundOf: (round: number) => `${round}차`,
    purpose: '조사 목적',
    recipient: '결과 제공',
    dates: '조사 기간',
    stillOpen: '(진행 중, 잠정 집계)',
    responses: '응답 수',
    counted: (count: string, closed: boolean) => `${count}건${closed ? '' : ' 이상'}`,
    tooFew: '5건 미만',
    rate: '응답률',
    rateOf: (percent: number, members: string, closed: boolean) =>
      `회원 ${members}명 중 ${percent}%${closed ? '' : ' 이상'}`,
    method: '조사 방법',
    methodBody:
      '환우회 회원 전체를 대상으로 한 온라인 설문입니다. 회원이 본인 또는 돌보는 가족에 대해 자발적으로 한 번 응답했습니다. 자기 보고 자료이고 가중치를 적용하지 않아 전체 환자를 대표하지 않을 수 있습니다. 응답자 보호를 위해 5건 이상만 집계하고, 전원 또는 한 명을 뺀 전원의 답이 같으면 인원을 범위로 표시합니다. 후속 질문은 나중에 온 응답 일부를 빼거나 공개하지 않을 수 있습니다. 숫자와 날짜는 최솟값과 최댓값 없이 반올림한 사분위수와 구간으로 제시합니다. 응답자는 회차마다 다를 수 있습니다.',
  },
};

const grouped = (value: number): string =>
  value.toLocaleString('en-US', { maximumFractionDigits: 10 });

export function unitOf({ unit, fromRecords }: Question, language: Language): string {
  const figure = fromRecords?.figure ?? 'measurement';
  return figure === 'measurement' ? (unit ?? '') : WORDS[language][figure];
}

/** A number with its unit, or a month. */
export function wordAnswerValue(
  question: Question,
  value: number | string,
  language: Language,
): string {
  if (typeof value === 'string') {
    return WORDS[language].month(Number(value.slice(0, 4)), Number(value.slice(5, 7)));
  }
  const unit = unitOf(question, language);
  const gap = /^$|^[%가-힣]/.test(unit) ? '' : ' ';
  const isOwnUnit = value === 1 && language === 'en' && !question.unit;
  return grouped(value) + gap + (isOwnUnit ? unit.replace(/s$/, '') : unit);
}

/** `5`, or `5–6` where the two ends differ. */
export const wordRange = (least: string, most: string): string =>
  least === most ? least : `${least}–${most}`;

function wordBand(question: Question, edges: (number | string)[], at: number, language: Language) {
  const words = WORDS[language];
  const word = (value: number | string): string => wordAnswerValue(question, value, language);
  const from = edges[at - 1];
  const edge = edges[at];
  if (edge === undefined) {
    return (question.type === 'date' ? words.since : words.lastBand)(word(from ?? ''));
  }
  if (question.type === 'date') {
    const lastMonth = word(monthAt(positionOf(edge) - 1));
    return from === undefined ? words.until(lastMonth) : wordRange(word(from), lastMonth);
  }
  return from === undefined ? words.firstBand(word(edge)) : words.band(word(from), word(edge));
}

/** A tally's counts, each with the words for its option, band or word. */
export function labelledCounts(
  question: Question,
  { counts, spread }: Tally,
  language: Language,
): (Count & { label: string })[] {
  const labels = new Map(choicesOf(question).map(({ id, label }) => [id, label]));
  return counts.map((count, at) => ({
    ...count,
    label: spread
      ? wordBand(question, spread.edges, at, language)
      : (labels.get(count.key) ?? count.key),
  }));
}

/** In percent. Null where the number of members is not known, or too few have responded. */
export function responseRate({ responseCount, memberCount }: SurveyResults): number | null {
  return responseCount && memberCount ? Math.round((100 * responseCount) / memberCount) : null;
}

/** What a reader from outside needs in order to judge the figures. */
export function headingFacts(
  results: SurveyResults,
  language: Language,
  wordMoment: (moment: string) => string,
): [label: string, value: string][] {
  const words = WORDS[language];
  const { closed, responseCount, memberCount } = results;
  const dates = `${wordMoment(results.opensAt)} – ${wordMoment(results.closesAt)}`;
  const rate = responseRate(results);
  return [
    [words.association, results.associationName],
    [words.round, words.roundOf(results.round)],
    [words.purpose, results.purpose],
    ...results.recipients.map(({ name, purpose }): [string, string] => [
      words.recipient,
      `${name}: ${purpose}`,
    ]),
    [words.dates, closed ? dates : `${dates} ${words.stillOpen}`],
    [words.responses, responseCount ? words.counted(grouped(responseCount), closed) : words.tooFew],
    [words.rate, rate === null ? '–' : words.rateOf(rate, grouped(memberCount ?? 0), closed)],
    [words.method, words.methodBody],
  ];
}
