import { DAY_MS } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { thingsToTell } from '../../lib/reminders/status';
import { remindersBannerText } from '../../locales/reminders-banner';
import { Banner } from '../common/basics/Banner';

const ZONE_BANNER_MS = 2 * DAY_MS;

const hours = (minutes: number): number => Math.round(minutes / 6) / 10;

export function ZoneBanner(): ReactElement | null {
  const t = useText(remindersBannerText);
  const { zone } = thingsToTell.useValue();
  if (!zone || Date.now() - zone.at > ZONE_BANNER_MS) return null;
  const gaps = zone.gaps.map(({ name, time, gapMinutes, usualMinutes }) =>
    t('shortGap', { name, time, gap: hours(gapMinutes), usual: hours(usualMinutes) }),
  );
  return (
    <Banner
      kind={gaps.length > 0 ? 'warning' : 'info'}
      icon="earth-asia"
      message={[t('zone'), ...gaps, ...(gaps.length > 0 ? [t('askPharmacist')] : [])].join('\n')}
      action={{ label: t('gotIt'), onPress: () => thingsToTell.set({ zone: null }) }}
    />
  );
}
