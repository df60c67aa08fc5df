import { format } from 'date-fns/format';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { activitiesText } from '../../locales/activities';

const zoneAt = (moment: Date | string): string => format(new Date(moment), 'O');

/** Words a deadline in full and with its zone, since members and managers may be far apart. */
export function useZonedTime(): {
  full(moment: string): string;
  /** For a field, where the moment may not be complete yet. */
  hint(moment: string | null): string;
} {
  const t = useText(activitiesText);
  const formats = useFormats();
  return {
    full(moment) {
      const when = `${formats.fullDate(moment)} ${formats.time(moment)}`;
      return t('inZone', { when, zone: zoneAt(moment) });
    },
    hint: (moment) => t('zoneHint', { zone: zoneAt(moment ?? new Date()) }),
  };
}
