import LinkifyIt from 'linkify-it';

export interface TextPart {
  text: string;
  isLink?: boolean;
}

// A bare "notes.md" or "10.mg" is no address, so only http:// or https:// begins one.
const finder = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/**
 * Korean is written against an address with no space, before it and as a particle after it. Marks
 * that hide or reorder letters end an address too, so that it leads where it seems to.
 */
const EDGE =
  /(?<=[가-힣])(?=https?:\/\/)|(?<=[a-z)\]][.,!?]?)(?<!www\.)(?=[가-힣ㄱ-ㅣ])|(?=[…“”‘’「」。\u200b-\u200f\u202a-\u202e\u2066-\u2069])/i;
/** After a digit only a whole particle is one, since an address may go on with 1형 or 2027년. */
const PARTICLE_AFTER_DIGIT =
  /(?<=\d)(?=(?:[은는이가을를에로도와과의]|에서|으로|입니다)[는도]?[.,!?]?(?:\s|$))/;
const EDGES = new RegExp(`${EDGE.source}|${PARTICLE_AFTER_DIGIT.source}`, 'i');

/** Splits a text at its web addresses. The parts join up to the same text. */
export function findLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  let offset = 0;
  for (const piece of text.split(EDGES)) {
    for (const { index, lastIndex, raw } of finder.match(piece) ?? []) {
      parts.push({ text: text.slice(done, offset + index) }, { text: raw, isLink: true });
      done = offset + lastIndex;
    }
    offset += piece.length;
  }
  return [...parts, { text: text.slice(done) }];
}
