import { normalized } from './text';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/;

/** What a page prints around a date: a time and its zone, a label, a weekday, units and endings. */
const TIME = /\d?\d:\d\d.*/;
const FILLER =
  /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|[월화수목금토일](요일)?|년|월호|일자|오전|오후|(기사)?(입력|등록|발행|승인|수정)일?|published|posted|updated|online|on|of|at|st|nd|rd|th|t)$/;

export interface ReadDate {
  /** `2027`, `2027-01` or `2027-01-05`: as much as is sure. */
  date: string;
  /** False where something was left out, such as a range's end or the rest of `01/02/2027`. */
  whole: boolean;
}

function wordsOf(written: string): string[] {
  const text = normalized(written, 'NFKC')
    .toLowerCase()
    .replace(TIME, '')
    .replace(/\b(\d\d) ?년/, '20$1 ')
    .replace(/\b(\d{4})(\d\d)(\d\d)(?!\d)/, '$1 $2 $3');
  return (text.match(/\d+|[a-z]+|[가-힣]+/g) ?? []).filter((word) => !FILLER.test(word));
}

/** Y is a year, M a month's name, n a day or month in digits, and x anything else. */
function kindOf(word: string): string {
  if (/^(19|2[01])\d\d$/.test(word)) return 'Y';
  if (/^\d\d?$/.test(word)) return 'n';
  return MONTH_NAME.test(word) ? 'M' : 'x';
}

/** The month and the day, as far as their order is beyond doubt. */
function monthAndDay(words: string[], shape: string): number[] {
  const [first = 0, second = 0, third = 0] = words.map(Number);
  if (shape.startsWith('Ynn')) return [second, third];
  if (/^Yn(?!x)/.test(shape)) return [second];
  const at = shape.indexOf('M');
  if (at >= 0) {
    const month = MONTHS.findIndex((name) => words[at]?.startsWith(name)) + 1;
    const dayAt = [shape.indexOf('n'), at + 1].find((n) => n <= at + 1 && shape[n] === 'n');
    return dayAt === undefined ? [month] : [month, Number(words[dayAt])];
  }
  if (shape === 'nY') return [first];
  if (shape !== 'nnY') return [];
  if (first > 12 || first === second) return [second, first];
  return second > 12 ? [first, second] : [];
}

/**
 * Reads a date as people and publishers write it: `2027.01.05`, `2027년 1월 5일`, `5 Jan 2027`,
 * `2027/1` and so on. It is the writer's own calendar day, whatever zone follows it.
 */
export function readDate(written: string): ReadDate | undefined {
  const words = wordsOf(written);
  const shape = words.map(kindOf).join('');
  const year = words[shape.indexOf('Y')];
  if (!year) return undefined;
  const [month = 0, day = 0] = monthAndDay(words, shape);
  const parts = [Number(year)];
  if (month >= 1 && month <= 12) {
    parts.push(month);
    const daysInMonth = new Date(Date.UTC(Number(year), month, 0)).getUTCDate();
    if (day >= 1 && day <= daysInMonth) parts.push(day);
  }
  return {
    date: parts.map((part) => String(part).padStart(2, '0')).join('-'),
    whole: parts.length === words.length,
  };
}

/** For what a person typed, where a part that cannot be read must not be dropped unnoticed. */
export function readWholeDate(typed: string): string | undefined {
  const read = readDate(typed);
  return read?.whole ? read.date : undefined;
}
