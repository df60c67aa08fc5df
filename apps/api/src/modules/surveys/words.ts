import { splitWords } from '@rare/core/rules/text/text';

const LONGEST_WORD = 40;

/** Words that say nothing of a subject. */
const COMMON = new Set(
  `about also am an and any are as at be been but by can could did do does for from had has have he
  her his how if in is it its just me more my no not of on or our she so some than that the their
  them then there they this to too very was we were what when which who will with would you your
  그리고 그래서 그런데 하지만 너무 정말 많이 조금 가장 제가 저는 저희 우리 것이 것은 것을 있어요 없어요
  있습니다 없습니다 있는 없는 있으면 해요 합니다 하는 하고 때문 같아요 같습니다 좋겠어요 좋겠습니다`.split(
    /\s+/,
  ),
);

/** A particle after a stem of two syllables or more, so that 통증이 and 통증을 are one word. */
const PARTICLE = /(?<=[가-힣]{2})(에서는|에서|에게|으로|까지|부터|[은는이가을를에])$/;
const ENDS_LIKE_A_PARTICLE = new Set(['어린이', '전문가', '나들이', '지팡이', '걸음걸이']);

function withoutParticle(word: string): string {
  return COMMON.has(word) || ENDS_LIKE_A_PARTICLE.has(word) ? word : word.replace(PARTICLE, '');
}

/** The distinct words of a written answer, in no order that would let its sentences be rebuilt. */
export function wordsOf(text: string): string[] {
  return [...new Set(splitWords(text).map(withoutParticle))]
    .filter((word) => word.length <= LONGEST_WORD && !COMMON.has(word))
    .filter((word) => word.length > 1 && /\p{L}/u.test(word))
    .sort();
}
