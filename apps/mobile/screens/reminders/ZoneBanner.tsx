import { DAY_MS, momentOf } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { thingsToTell } from '../../lib/reminders/status';
import { remindersBannerText } from '../../locales/reminders-banner';
import { Banner } from '../common/basics/Banner';

const ZONE_BANNER_MS = 2 * DAY_MS;

const hours = (minutes: number): number => Math.round(minutes / 6) / 10;

export function ZoneBanner(): ReactElement | null {
  const t = useText(remindersBannerText);
  const formats = useFormats();
  const { zone } = thingsToTell.useValue();
  if (!zone || Date.now() - zone.at > ZONE_BANNER_MS) return null;
  const gaps = zone.gaps.map(({ name, date, time, gapMinutes, usualMinutes }) => {
    const values = { name, gap: hours(gapMinutes), usual: hours(usualMinutes) };
    return date && gapMinutes > usualMinutes
      ? t('longGap', { ...values, when: formats.dayAndTime(momentOf(date, time)) })
      : t('shortGap', { ...values, time });
  });
  return (
    <Banner
      kind={gaps.length > 0 ? 'warning' : 'info'}
      icon="earth-asia"
      message={[t('zone'), ...gaps, ...(gaps.length > 0 ? [t('askPharmacist')] : [])].join('\n')}
      action={{ label: t('gotIt'), onPress: () => thingsToTell.set({ zone: null }) }}
    />
  );
}
