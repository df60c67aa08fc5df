import { disassemble, getChoseong } from 'es-hangul';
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
