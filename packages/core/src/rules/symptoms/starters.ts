// The symptoms that are offered before a person has a list of their own.
import type { StarterSymptom } from '../../contract/guides';
import { nameKey } from '../text/text';
import { symptomNamed, type ListedSymptom } from './symptom-list';

/** For a disease that has none of its own. */
export const GENERAL_STARTERS: StarterSymptom[] = [
  { key: 'pain', en: 'Pain', ko: '통증' },
  { key: 'fatigue', en: 'Fatigue', ko: '피로' },
  { key: 'dizziness', en: 'Dizziness', ko: '어지럼' },
];

const FULL_LIST = 4;

/** Whether the list has it in either language, hidden or merged ones included. */
export function isListed(list: ListedSymptom[], { en, ko }: StarterSymptom): boolean {
  return [en, ko].some((name) => symptomNamed(list, name));
}

/** A disease's starters fill a short list up, so logging one does not take the others away. */
export function startersToOffer(
  list: ListedSymptom[],
  starters: StarterSymptom[],
): StarterSymptom[] {
  if (list.length + starters.length === 0) return GENERAL_STARTERS;
  const room = Math.max(0, FULL_LIST - list.length);
  return starters.filter((starter) => !isListed(list, starter)).slice(0, room);
}

/** The person's own choice for a symptom on their list, or else its starter's. */
export function isTimed(list: ListedSymptom[], starters: StarterSymptom[], name: string): boolean {
  const starter = starters.find(({ en, ko }) => [en, ko].map(nameKey).includes(nameKey(name)));
  return (symptomNamed(list, name) ?? starter)?.timed ?? false;
}
