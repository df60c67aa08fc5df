import { DAY_MS, momentOf } from '@rare/core/rules/local-time';
import { useEffect, type ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { exactAlarms } from '../../lib/reminders/exact-alarms';
import { findObstacles } from '../../lib/reminders/obstacles';
import { askForReminders, refreshPermission, usePermission } from '../../lib/reminders/permission';
import { thingsToTell, useReminderStatus } from '../../lib/reminders/status';
import { openNotificationSettings } from '../../lib/reminders/system-permission';
import { commonText } from '../../locales/common';
import { remindersBannerText } from '../../locales/reminders-banner';
import { Banner } from '../common/basics/Banner';
import { BrowserBanner, CalendarBanner } from './BrowserBanners';

const ZONE_BANNER_MS = 2 * DAY_MS;

const hours = (minutes: number): number => Math.round(minutes / 6) / 10;

function ZoneBanner(): ReactElement | null {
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

interface Props {
  /** Leaves out what is only good to know. */
  only?: 'problems';
}

const retry = async (): Promise<void> =>
  (await import('../../lib/reminders/refresh')).refreshReminders();

/** The first thing that stands between the member and their reminders. */
function ObstacleBanner({ only }: Props): ReactElement | null {
  const t = useText(remindersBannerText);
  const common = useText(commonText);
  const { permission } = usePermission();
  const { wanted, failed } = useReminderStatus();
  const { known } = exactAlarms();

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
  if (!permission) return null;
  const openSetting = findObstacles().find(({ name }) => name === 'exactAlarms')?.open;
  if (wanted && openSetting && !known) {
    const action = { label: t('openSetting'), onPress: openSetting };
    return <Banner kind="warning" icon="bell" message={t('exactAlarms')} action={action} />;
  }
  return <BrowserBanner onlyProblems={only === 'problems'} />;
}

/** What the member needs to know about their reminders, if anything. For Home and Records. */
export function RemindersBanner({ only }: Props): ReactElement | null {
  const account = useRecordsAccount();
  useEffect(() => void refreshPermission().catch(() => undefined), []);
  if (!account) return null;
  return (
    <>
      <ObstacleBanner only={only} />
      <CalendarBanner />
      <ZoneBanner />
    </>
  );
}
