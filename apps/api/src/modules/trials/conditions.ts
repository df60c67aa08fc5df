import { isAbbreviation } from '@rare/core/rules/search/disease-names';

type Match = (wholeName: string) => string[];

/** Words around a name that narrow who is studied, and leave the disease the same. */
const QUALIFIERS = [
  /\s*\([^)]*\)/g,
  /^(severe|moderate|mild|familial|sporadic|pa?ediatric|chronic|classic)\s+/i,
  /\s+(in (children|adults|adolescents|infants)|patients|with(out)? (crisis|inhibitors?))$/i,
  /,?\s+type \d+[a-z]?$/i,
  /^.*\b(in|due to|associated with|(patients|children|adults|subjects) with)\s+/i,
];
const LIST_SEPARATOR = /\s*[,;&:]\s*|\s+(?:and|or)\s+/i;
/** These are about people who do not have the disease. */
const NOT_PATIENTS = /\b(non|traits?|carriers?|without a|other than|except|exclu\w+)\b/i;

/** A form's label that was pasted in with its answer. */
const LABEL =
  /^(\w+ )?(conditions?|diseases?|indications?|diagnosis) (being |to be |under )?(stud\w+|investigat\w+)\s*:|^(conditions?|diseases?|indications?|diagnosis)\s*:/i;
/** Beside a disease's name, these make it another disease, or speak of other people. */
const NOT_THAT_DISEASE =
  /\b(pseudo|like|mimics?|acquired|atypical|secondary|induced|suspected|risk|history|screening|not|no|without|healthy|controls?|relatives?|famil(y|ies)|parents?|caregivers?|genes?)\b/i;
const MAX_NAME_WORDS = 8;

/** A piece of a longer text is too little evidence for an abbreviation. */
function matchPiece(match: Match, piece: string): string[] {
  if (isAbbreviation(piece)) return [];
  const ids = match(piece);
  return ids.length > 0 ? ids : match(piece.replaceAll('-', ''));
}

function matchQualified(match: Match, condition: string): string[] {
  let name = condition;
  for (const qualifier of QUALIFIERS) {
    name = name.replace(qualifier, '');
    const ids = matchPiece(match, name);
    if (ids.length > 0) return ids;
  }
  return [];
}

/** "Duchenne or Becker muscular dystrophy" names two: the first borrows the second's ending. */
function matchList(match: Match, condition: string): string[] {
  const names = condition.split(LIST_SEPARATOR);
  const ending = (names.at(-1) ?? '').replace(/^\S+/, '');
  return names.flatMap((name) => {
    const completed = name.includes(' ') ? [] : matchPiece(match, name + ending);
    return completed.length > 0 ? completed : matchQualified(match, name);
  });
}

/** The longest names that stand inside a longer text. A single word is too little evidence. */
function matchInside(match: Match, condition: string): string[] {
  if (NOT_THAT_DISEASE.test(condition)) return [];
  const words = condition.split(/[\s/]+|-(?=associated|related)/i);
  for (let length = Math.min(words.length - 1, MAX_NAME_WORDS); length >= 2; length--) {
    const starts = Array.from({ length: words.length - length + 1 }, (_, at) => at);
    const ids = starts.flatMap((at) => matchPiece(match, words.slice(at, at + length).join(' ')));
    if (ids.length > 0) return ids;
  }
  return [];
}

/**
 * The diseases of one registry condition. Only a whole name or alias links, but sponsors qualify
 * names and put several in one condition, so those are taken apart first.
 */
export function diseasesOfCondition(match: Match, written: string): string[] {
  const condition = written.replace(LABEL, '').trim();
  const whole = match(condition);
  if (whole.length > 0 || NOT_PATIENTS.test(condition)) return whole;
  for (const matchPart of [matchQualified, matchList, matchInside]) {
    const ids = matchPart(match, condition);
    if (ids.length > 0) return [...new Set(ids)];
  }
  return [];
}
