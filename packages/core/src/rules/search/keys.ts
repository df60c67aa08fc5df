import {
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
  getChoseong,
} from 'es-hangul';
import { normalized } from '../text/text';

const SYLLABLE = /[가-힣]/g;
/** A keyboard joins ㄹ and ㄱ into ㄺ, which the person meant as two initials. */
const LONE_CONSONANTS = /[ㄱ-ㅎ]+/g;

/** Lower case with no accents, in one Unicode form whichever was typed or pasted. */
export function folded(text: string): string {
  const parted = text.replace(LONE_CONSONANTS, (letters) => disassemble(letters));
  const bare = normalized(parted, 'NFKD').replace(/[\u0300-\u036f\u115f\u1160]/g, '');
  return normalized(bare, 'NFC').toLowerCase();
}

/** A text as search sees it: folded, only its letters and digits, and haem- spelt as hem-. */
export function searchKey(text: string): string {
  return folded(text)
    .replace(/[ao]e/g, 'e')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const initials = new Map<string, string>();

function initialOf(syllable: string): string {
  const initial = initials.get(syllable) ?? searchKey(getChoseong(syllable));
  initials.set(syllable, initial);
  return initial;
}

/** A search key with each syllable as its initial consonant: 파브리 is found by ㅍㅂㄹ. */
export function initialsOf(key: string): string {
  return key.replace(SYLLABLE, initialOf);
}

export function hasSyllable(key: string): boolean {
  return /[가-힣]/.test(key);
}

type Letters = Record<string, string>;

const LIKE_CONSONANTS: Letters = { ㄲ: 'ㅋ', ㄸ: 'ㅌ', ㅃ: 'ㅍ', ㅆ: 'ㅅ', ㅉ: 'ㅈ' };
const LIKE_VOWELS: Letters = {
  ...{ ㅐ: 'ㅔ', ㅒ: 'ㅔ', ㅖ: 'ㅔ', ㅗㅐ: 'ㅔ', ㅗㅣ: 'ㅔ', ㅜㅔ: 'ㅔ' },
  ...{ ㅠ: 'ㅜ', ㅜㅣ: 'ㅜ', ㅡㅣ: 'ㅣ' },
};
/** After ㅅ, ㅈ and ㅊ a glide is hardly heard: 샤 and 사, 쉬 and 시. */
const LIKE_AFTER_HISS: Letters = { ㅑ: 'ㅏ', ㅕ: 'ㅓ', ㅛ: 'ㅗ', ㅜㅣ: 'ㅣ' };

const sounds = new Map<string, string>();

function soundOfSyllable(syllable: string): string {
  const known = sounds.get(syllable);
  if (known) return known;
  const letters = disassembleCompleteCharacter(syllable);
  if (!letters) return syllable;
  const { choseong, jungseong, jongseong } = letters;
  const consonant = LIKE_CONSONANTS[choseong] ?? choseong;
  const afterHiss = 'ㅅㅈㅊ'.includes(consonant) ? LIKE_AFTER_HISS[jungseong] : undefined;
  const vowel = afterHiss ?? LIKE_VOWELS[jungseong] ?? jungseong;
  const sound = combineCharacter(consonant, vowel, jongseong);
  sounds.set(syllable, sound);
  return sound;
}

/** A search key that is equal for the ways of writing one foreign sound: 뒤센, 뒤셴, 뒤쉔, 듀센. */
export function soundOf(key: string): string {
  return key.replace(SYLLABLE, soundOfSyllable);
}
