import { folded, hasSyllable } from './keys';

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const FILLERS = new Set(['of', 'the', 'type']);
const LONGEST_NAME_IN_WORDS = 8;
/** Korean attaches particles and nouns to a name: 파브리병환자들은. */
const LONGEST_ENDING = 5;
const SHORTEST_KOREAN_MENTION = 3;
/** Next to one of these, a name is about people who do not have the disease. */
const DENIALS = { before: /^non$/i, after: /^(traits?|like)$/i };

function wordsOf(text: string): string[] {
  // Korean lists set a numeral as one character, with no space before it: typeⅢ.
  const spaced = text.replace(/[Ⅰ-Ⅻ]+/g, ' $&');
  return spaced.replace(/['’`´]s\b/gi, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** One spelling for a word's British and American, singular and plural, and Roman forms. */
function plainWord(word: string): string {
  const lower = folded(word);
  if (ROMAN.includes(lower)) return String(ROMAN.indexOf(lower) + 1);
  if (lower.length <= 4) return lower;
  return lower.replace(/[ao]e/g, 'e').replace(/ies$/, 'y').replace(/s$/, '').replace(/our$/, 'or');
}

function keyOfWords(plainWords: string[]): string {
  const joined = plainWords.join('');
  if (hasSyllable(joined)) return joined;
  const kept = plainWords.filter((word) => !FILLERS.has(word));
  return kept.sort().join(' ');
}

/** Equal for two spellings of one whole name, in any word order. */
export function conditionKey(name: string): string {
  return keyOfWords(wordsOf(name).map(plainWord));
}

/** ALS, AxD, aHUS, SMA-1: one short word that has capitals inside. */
export function isAbbreviation(name: string): boolean {
  return /^(?=.+[A-Z])[A-Za-z\d/.-]{2,8}$/.test(name.trim());
}

export interface NamedDisease {
  id: string;
  /** It is in the starter list, or an editor added it. */
  familiar: boolean;
  names: string[];
  aliases: string[];
  /** Unchecked names. An abbreviation among them links nothing. */
  synonyms: string[];
}

export interface DiseaseMatcher {
  /** The diseases that a whole condition name stands for. None for a near miss. */
  match(condition: string): string[];
  /** The diseases that a text names, in the order in which it first does. */
  mentions(text: string): string[];
}

/** Where several diseases claim a name, the most trusted claim wins. */
const TRUST = { familiarName: 4, alias: 3, importedName: 2, synonym: 1 };

interface Claim {
  ids: string[];
  trust: number;
  abbreviation: boolean;
}

function idsOf(claim: Claim | undefined): string[] {
  if (!claim) return [];
  const needsOneOwner = claim.abbreviation || claim.trust === TRUST.synonym;
  return needsOneOwner && claim.ids.length > 1 ? [] : claim.ids;
}

function matchCondition(claims: Map<string, Claim>, condition: string): string[] {
  const whole = claims.get(conditionKey(condition));
  if (whole) return idsOf(whole);
  // A name given twice, as in "Sickle Cell Disease (SCD)" or "DMD - Duchenne Muscular Dystrophy".
  const parts = condition.split(/[()[\]]|\s[-–]\s/).filter((part) => wordsOf(part).length > 0);
  const spelledOut = parts.filter((part) => !isAbbreviation(part));
  const [first = [], ...others] = spelledOut.map((part) => idsOf(claims.get(conditionKey(part))));
  return first.filter((id) => others.every((ids) => ids.includes(id)));
}

function mentionedBy(claims: Map<string, Claim>, words: string[], plain: string[]): string[] {
  const key = keyOfWords(plain);
  if (!hasSyllable(key)) {
    const claim = claims.get(key);
    // In running text a lone word is a disease only if someone has vouched for it.
    const unchecked = claim && words.length === 1 && claim.trust < TRUST.alias;
    const miscased = claim?.abbreviation && !isAbbreviation(words.join(''));
    return unchecked || miscased ? [] : idsOf(claim);
  }
  const longestEnding = Math.min(LONGEST_ENDING, (plain.at(-1) ?? '').length - 1);
  for (let ending = 0; ending <= longestEnding; ending++) {
    const stem = key.slice(0, key.length - ending);
    const claim = stem.length >= SHORTEST_KOREAN_MENTION ? claims.get(stem) : undefined;
    if (claim && (!claim.abbreviation || /^[A-Z]/.test(words.join('')))) return idsOf(claim);
  }
  return [];
}

function findMentions(claims: Map<string, Claim>, text: string): string[] {
  const found = new Set<string>();
  for (const clause of text.split(/[.;!?](?:\s|$)|\n/)) {
    const words = wordsOf(clause);
    const plain = words.map(plainWord);
    for (let from = 0; from < words.length; from++) {
      for (let to = Math.min(words.length, from + LONGEST_NAME_IN_WORDS); to > from; to--) {
        const ids = mentionedBy(claims, words.slice(from, to), plain.slice(from, to));
        if (ids.length === 0) continue;
        const denied =
          DENIALS.before.test(words[from - 1] ?? '') || DENIALS.after.test(words[to] ?? '');
        if (!denied) for (const id of ids) found.add(id);
        from = to - 1;
        break;
      }
    }
  }
  return [...found];
}

/** Takes diseases a few at a time, so that a server can answer requests in between. */
export function matcherBuilder(): { add(disease: NamedDisease): void; finish(): DiseaseMatcher } {
  const claims = new Map<string, Claim>();
  const claim = (id: string, name: string, trust: number): void => {
    const key = conditionKey(name);
    const held = claims.get(key);
    if (key === '' || (held && held.trust > trust)) return;
    if (held?.trust === trust) held.ids = [...new Set([...held.ids, id])];
    else claims.set(key, { ids: [id], trust, abbreviation: isAbbreviation(name) });
  };
  return {
    add({ id, familiar, names, aliases, synonyms }) {
      for (const name of names) claim(id, name, familiar ? TRUST.familiarName : TRUST.importedName);
      for (const name of aliases) claim(id, name, TRUST.alias);
      for (const name of synonyms) if (!isAbbreviation(name)) claim(id, name, TRUST.synonym);
    },
    finish: () => ({
      match: (condition) => matchCondition(claims, condition),
      mentions: (text) => findMentions(claims, text),
    }),
  };
}
