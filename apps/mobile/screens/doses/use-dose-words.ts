import { dayOf } from '@rare/core/rules/local-time';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useWhose } from '../../lib/records/people';

interface DoseWords {
  /** Whose it is. Nothing for a member who keeps only their own records. */
  who(personId: string | null): string | undefined;
  /** Its time, with its day unless that is today. */
  when(dose: Dose): string;
  /** All that tells it from any other dose, for a screen reader. */
  spoken(dose: Dose): string;
}

export function useDoseWords(): DoseWords {
  const formats = useFormats();
  const who = useWhose();
  const when: DoseWords['when'] = ({ date, time }) =>
    date === dayOf(new Date()) ? time : `${formats.day(date)} ${time}`;
  return { who, when, spoken: (dose) => dotted(who(dose.personId), when(dose), dose.name) };
}
