import { format } from 'date-fns/format';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { activitiesText } from '../../locales/activities';

const zoneAt = (moment: Date | string): string => format(new Date(moment), 'O');

const KOREAN_OFFSET_MINUTES = -9 * 60;
const isKoreanTime = (moment: Date | string): boolean =>
  new Date(moment).getTimezoneOffset() === KOREAN_OFFSET_MINUTES;

/** Words a deadline in full. Abroad it names the zone, since most members are on Korean time. */
export function useZonedTime(): {
  full(moment: string): string;
  /** For a field, where the moment may not be complete yet. */
  hint(moment: string | null): string | undefined;
} {
  const t = useText(activitiesText);
  const formats = useFormats();
  return {
    full(moment) {
      const when = `${formats.fullDate(moment)} ${formats.time(moment)}`;
      return isKoreanTime(moment) ? when : t('inZone', { when, zone: zoneAt(moment) });
    },
    hint(moment) {
      const at = moment ?? new Date();
      return isKoreanTime(at) ? undefined : t('zoneHint', { zone: zoneAt(at) });
    },
  };
}
