// What people copy from a certificate or a medicine's box says more than a catalogue's entry does.
import { folded } from './keys';

const CODE = /(?<![a-z\d])([a-z]\d\d)(?:\.?(\d{1,3}))?(?![a-z\d])/;

/** A diagnosis code alone, and then each code above it: G40.41, G40.4, G40. */
export function widerCodes(query: string): string[] {
  const [, category, digits = ''] = CODE.exec(folded(query)) ?? [];
  if (!category) return [];
  return Array.from({ length: digits.length + 1 }, (_, cut) =>
    category.concat(digits.slice(0, digits.length - cut)),
  );
}

const KOREAN_KINDS =
  '서방|장용|연질|경질|필름코팅|구강붕해|츄어블|건조|경구|구강|점막|비강|피하|정맥|프리필드';
const KOREAN_FORMS =
  '정제?|캡슐|캅셀|주사[액제]?|주|시럽|현탁액|내복액|흡입[액제]|점안액|용액|액|과립|산|좌[약제]|관장액?|패[치취]|연고|크림|겔|펜|시린지|스프레이|물약|알약|가루약?';
const ENGLISH_FORMS =
  'tab(?:let)?s?|cap(?:sule)?s?|syrup|liquid|solution|suspension|inj(?:ection)?|infusion|granules|powder|suppositor(?:y|ies)|patch|cream|gel|pen|spray|inhaler|drops|oral|nasal|buccal|rectal|[ecsx]r';

/** The form at the end of a Korean product name: 서방정, 시럽. */
export const DOSAGE_FORM = new RegExp(`(?:${KOREAN_KINDS}){0,3}(?:${KOREAN_FORMS})$`);
const FORM_WORD = new RegExp(`^(?:${DOSAGE_FORM.source}|${KOREAN_KINDS}|${ENGLISH_FORMS})$`);
/** A strength or a bracket, and all after it. The digit of 8인자 or 베타-1b is part of a name. */
const DETAILS = /\(.*|(?<=[\p{L}\s])\d[\d.,]*(?!\d|인자).*/u;

/** A medicine's name without its strength, and then without its form: 오르필 시럽 150ml, 오르필. */
export function widerMedicineNames(query: string): string[] {
  const named = folded(query).replace(DETAILS, '').trim();
  const bare = named
    .split(/\s+/)
    .filter((word) => !FORM_WORD.test(word))
    .join(' ');
  return [...new Set([named, bare, bare.replace(DOSAGE_FORM, '')])].filter(
    (name) => name.length > 1,
  );
}
