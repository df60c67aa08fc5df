// KDCA words its names as the KCD does, with other names in brackets and a row for each form.

/**
 * What is added to a name without changing its meaning: `[Anderson]`, `(-Dimitri)`, `unspecified`,
 * `NOS`. Brackets that name a gene or a type do change it.
 */
const QUALIFIERS =
  /\[[^\]]*\]|\([A-Z\d]+\)$|\((?![^)]*(?:related|type|\d))[^)]*\)|\bunspecified\b|\bNOS\b/g;
const BRACKETS = /\[([^\]]*)\]|\(([^)]*)\)/g;
const NAMES_A_DISEASE = /\b(?:syndrome|disease)$/i;
/** One surname can stand for several diseases, as Becker does. Two stand for one. */
const TWO_SURNAMES = /^\p{Lu}\p{Ll}+-\s?\p{Lu}\p{Ll}+$/u;
/** Where a name goes on to say which form of the disease it is. */
const FORM_BEGINS =
  /,|\(?\b(?:types?(?![a-z])|(?:with|without|of|due\sto)\b)|\s(?:\d|[Ⅰ-Ⅻ]|[IVX]+\b)/g;
/** `type 1, type 2` and `types III, IV` are a form of neither. */
const SEVERAL_TYPES = /\btypes\b|\btype\b(?=.*,\s*type\b)/;
const LONGEST_NAME_IN_WORDS = 8;

export const withoutQualifiers = (name: string): string => name.replace(QUALIFIERS, ' ');

/** The other names of the same disease that `X (other name)` or `X [Churg-Strauss]` gives. */
export function namesInBrackets(name: string): string[] {
  return [...name.matchAll(BRACKETS)].flatMap((match) => {
    const inside = (match[1] ?? match[2] ?? '').trim();
    if (TWO_SURNAMES.test(inside)) return [`${inside} syndrome`, `${inside} disease`];
    const isLast = name.trimEnd().endsWith(match[0]);
    if (!isLast || !/\s/.test(inside)) return [];
    return NAMES_A_DISEASE.test(inside) ? [inside, name.slice(0, match.index)] : [inside];
  });
}

/** The X of `X type I`, `X with…`, `X of lung` or `Myopathy in X`, longest first. */
export function broaderNames(name: string): string[] {
  const end = SEVERAL_TYPES.exec(name)?.index ?? name.length;
  const heads = [...name.matchAll(FORM_BEGINS)]
    .filter(({ index }) => index <= end)
    .map(({ index }) => name.slice(0, index));
  const tails = /\bin\s(.+)/.exec(name)?.slice(1) ?? [];
  return [...heads.reverse(), ...tails].flatMap((part) => [part, withoutQualifiers(part)]);
}

/** Each run of words within a name, longest first. */
export function partsOf(name: string): string[] {
  const words = name.split(/[\s,/;()[\]]+/).filter(Boolean);
  const parts: string[] = [];
  for (let length = Math.min(words.length - 1, LONGEST_NAME_IN_WORDS); length > 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      parts.push(words.slice(from, from + length).join(' '));
    }
  }
  return parts;
}

/** Goldberg-Shprintzen and Shprintzen-Goldberg syndrome are two diseases. */
export function swapsSurnames(one: string, other: string): boolean {
  const [, first, second] = /(\p{Lu}\p{Ll}+)-(\p{Lu}\p{Ll}+)/u.exec(one) ?? [];
  return first !== second && other.includes(`${second}-${first}`);
}
