import type { DoseLog } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useThisDevice } from '../../lib/account/this-device';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useWhose } from '../../lib/records/people';
import { doseText } from '../../locales/doses';

interface DoseWords {
  /** Whose it is. Nothing for a member who keeps only their own records. */
  who(personId: string | null): string | undefined;
  /** Its time, with its day unless that is today. */
  when(dose: Dose): string;
  /** All that tells it from any other dose, for a screen reader. */
  spoken(dose: Dose): string;
  /** Which device recorded what, and when: `Mum: Taken · Today, 08:02`. */
  account(log: DoseLog, dose: Dose): string;
}

export function useDoseWords(): DoseWords {
  const t = useText(doseText);
  const formats = useFormats();
  const language = useLanguage();
  const who = useWhose();
  const device = useThisDevice();
  const when: DoseWords['when'] = ({ date, time }) =>
    date === dayOf(new Date()) ? time : `${formats.day(date)} ${time}`;
  const deviceOf = ({ deviceId, deviceName }: DoseLog): string => {
    if (deviceName) return deviceName;
    if (!deviceId) return t('unknownDevice');
    return t(deviceId === device.id ? 'thisDevice' : 'otherDevice');
  };
  return {
    who,
    when,
    spoken: (dose) => dotted(who(dose.personId), when(dose), dose.name),
    account(log, dose) {
      const state = doseText.in(language, isGiven(dose))(log.state);
      return `${deviceOf(log)}: ${dotted(state, formats.dayAndTime(log.at))}`;
    },
  };
}
