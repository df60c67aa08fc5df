import { DAY_MS } from '@rare/core/rules/local-time';
import { useEffect, type ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { useText } from '../../lib/i18n/text';
import { standingObstacle } from '../../lib/reminders/obstacles';
import { askForReminders, refreshPermission, usePermission } from '../../lib/reminders/permission';
import { thingsToTell, useReminderStatus } from '../../lib/reminders/status';
import { openNotificationSettings } from '../../lib/reminders/system-permission';
import { commonText } from '../../locales/common';
import { remindersBannerText } from '../../locales/reminders-banner';
import { Banner } from '../common/basics/Banner';

const ZONE_BANNER_MS = 2 * DAY_MS;

const hours = (minutes: number): number => Math.round(minutes / 6) / 10;
const retry = async (): Promise<void> =>
  (await import('../../lib/reminders/refresh')).refreshReminders();

function ZoneBanner(): ReactElement | null {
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

/** The first thing that stands between the member and their reminders. */
function ObstacleBanner(): ReactElement | null {
  const t = useText(remindersBannerText);
  const common = useText(commonText);
  const { permission } = usePermission();
  const { wanted, failed } = useReminderStatus();
  const obstacle = thingsToTell.useValue().obstacle && standingObstacle();

  if (permission === 'denied') {
    const action = openNotificationSettings && {
      label: t('turnOn'),
      onPress: openNotificationSettings,
    };
    return <Banner kind="warning" icon="bell-slash" message={t('denied')} action={action} />;
  }
  if (permission === 'unasked' && (wanted || failed)) {
    const action = { label: t('turnOn'), onPress: askForReminders };
    return <Banner kind="warning" icon="bell" message={t('unasked')} action={action} />;
  }
  if (failed) {
    const action = { label: common('retry'), onPress: retry };
    return <Banner kind="danger" message={t('failed')} action={action} />;
  }
  if (!permission || !wanted || !obstacle) return null;
  const acknowledge = async (): Promise<void> => {
    await obstacle.open?.();
    thingsToTell.set({ obstacle: false });
  };
  return (
    <Banner
      kind={obstacle.open ? 'warning' : 'info'}
      icon="bell"
      message={t(permission === 'unsupported' ? permission : obstacle.name)}
      action={{ label: t(obstacle.open ? 'openSetting' : 'gotIt'), onPress: acknowledge }}
    />
  );
}

/** What the member needs to know about their reminders, if anything. For Home and Records. */
export function RemindersBanner(): ReactElement | null {
  const account = useRecordsAccount();
  useEffect(() => void refreshPermission().catch(() => undefined), []);
  if (!account) return null;
  return (
    <>
      <ObstacleBanner />
      <ZoneBanner />
    </>
  );
}
