// The words by which written answers are counted.
import { isCommon, isSyllabic, rootOf, wordsOf } from '../search/words';

const LONGEST_WORD = 40;

/** Worth searching for, but they tell a manager nothing. Model-labelled. */
const FILLERS = new Set(
  `also could had he her his just more no not she so some than their them then there they too very
  which will would 그리고 그래서 그런데 하지만 너무 정말 많이 조금 가장 저희 우리 있어요 없어요 있습니다
  없습니다 있으면 있지만 해요 합니다 때문 같아요 같습니다 좋겠어요 좋겠습니다 저 제 나 내 것 거 게 수 등
  안 못 더 잘 좀 다 또 및 그 이 때 있 없 하 되 같 한 할 하고`.split(/\s+/),
);

/** Nouns that end as a particle does. Model-labelled. */
const WHOLE_NOUNS = [
  '어린이',
  '전문가',
  '전문의',
  '주치의',
  '나들이',
  '지팡이',
  '걸음걸이',
  '소아과',
  '신경과',
];

/**
 * The distinct words of a written answer, in no order that would let its sentences be rebuilt.
 * Korean loses its particles, unless `isName` knows the longer form, as with the medicine 포시가.
 * Other words stay as they were written, since an English stem is no word to show.
 */
export function countedWords(text: string, isName: (word: string) => boolean): string[] {
  const formOf = (word: string): string => {
    const root = isSyllabic(word) ? rootOf(word) : word;
    for (let end = word.length; end > root.length; end--) {
      const longer = word.slice(0, end);
      if (WHOLE_NOUNS.includes(longer) || isName(longer)) return longer;
    }
    return root;
  };
  const tellsSomething = (word: string): boolean => !isCommon(word) && !FILLERS.has(word);
  return [...new Set(wordsOf(text).filter(tellsSomething).map(formOf))]
    .filter((word) => tellsSomething(word) && word.length <= LONGEST_WORD)
    .filter((word) => isSyllabic(word) || (word.length > 1 && /\p{L}/u.test(word)))
    .sort();
}
