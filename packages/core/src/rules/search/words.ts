// The one word splitter for running text: posts, news, trials and associations.
import { stem } from 'porter2';
import { normalized } from '../text/text';

const SYLLABIC = '가-힣\u3040-\u30ff\u4e00-\u9fff';
const STARTS_SYLLABIC = new RegExp(`^[${SYLLABIC}]`);
const WORD = new RegExp(`[${SYLLABIC}]+|(?:(?![${SYLLABIC}])[\\p{L}\\p{N}])+`, 'gu');
const LONGEST_WORD = 40;

const PARTICLE =
  '(?:(?:에서|에게|한테|으로|부터|까지|처럼|보다|[에로과와])[은는도만]?|이랑|이나|[은는도만이가을를의랑])';
const PARTICLE_AFTER_LATIN = new RegExp(`(?<=[a-z\\d])${PARTICLE}(?![가-힣])`, 'g');
const SYLLABLE_AND_PARTICLE = new RegExp(`^.${PARTICLE}$`);
/** Particles and the endings of 하다 and 이다, after a stem of two syllables or more. */
const ENDING = new RegExp(
  `^(.{2,}?)(?:${PARTICLE}|인가요|인데|이에요|입니다|합니다|하나요|할까요|해요|하[고는면기]|[한할])$`,
);

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Nouns whose second syllable only looks like a particle: 아이 is not 아 and 이. Model-labelled. */
const WHOLE_NOUNS =
  setOf(`아이 나이 사이 차이 길이 높이 깊이 놀이 종이 변이 전이 식이 특이 많이 같이
  식도 기도 요도 담도 정도 온도 습도 속도 농도 빈도 강도 밀도 각도 용도 제도 시도 의도 지도 태도 별도
  치과 안과 내과 외과 결과 효과 경과 사과 초과 통과 피로 진로 경로 요로 위로 근로 바로 서로 따로 주로
  비만 분만 미만 불만 휴가 추가 증가 평가 국가 약가 수가 허가 자가 동의 주의 문의 회의 강의 상의 거의 가을 마을 사랑`);

const COMMON_WORDS = setOf(`a an the and or but if of to in on at for with from by as is am are was
  were be been do does did has have had i me my we our you your it its this that s t m how what when
  who why can any anyone about 어떻게 어떤 혹시 있나요 있을까요 계신가요 하나요 되나요 궁금해요 궁금합니다`);

/** A text's words in order, without case or accents. */
export function wordsOf(text: string): string[] {
  const bare = normalized(text, 'NFKD').replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '');
  const plain = normalized(bare, 'NFC').toLowerCase().replace(PARTICLE_AFTER_LATIN, ' ');
  return (plain.match(WORD) ?? []).map((word) =>
    word.length > LONGEST_WORD && !isSyllabic(word)
      ? [...word].slice(0, LONGEST_WORD).join('')
      : word,
  );
}

/** It is in Hangul, kana or Chinese characters, where spaces do not mark every word. */
export const isSyllabic = (word: string): boolean => STARTS_SYLLABIC.test(word);

/** It says nothing of a subject. */
export const isCommon = (word: string): boolean => COMMON_WORDS.has(word);

/** What a word's forms share: 약 for 약이 and 약을, pain for pains and painful. */
export function rootOf(word: string): string {
  // The stemmer would take ALS and MPS for plurals.
  if (!isSyllabic(word)) return /^..s$/.test(word) ? word : stem(word);
  const isOneSyllable = SYLLABLE_AND_PARTICLE.test(word) && !WHOLE_NOUNS.has(word.slice(0, 2));
  return isOneSyllable ? word.charAt(0) : word.replace(ENDING, '$1');
}
