import type { ReactElement } from 'react';
import { useInstalling } from '../../../lib/home-screen';
import { useText } from '../../../lib/i18n/text';
import { findObstacles, type Obstacle } from '../../../lib/reminders/obstacles';
import { askForReminders, usePermission } from '../../../lib/reminders/permission';
import { openNotificationSettings } from '../../../lib/reminders/system-permission';
import { remindersBannerText } from '../../../locales/reminders-banner';
import { checkRemindersText } from '../../../locales/reminders-check';
import type { IconName } from '../../common/basics/Icon';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { giveDoseTimes, installPhrase } from '../BrowserBanners';

const ICONS: Record<Obstacle['name'], IconName> = {
  exactAlarms: 'clock',
  battery: 'battery-half',
  focus: 'moon',
  backgroundRefresh: 'rotate',
  openTab: 'window-maximize',
  frozenPage: 'pause',
};

/** Each system setting that can stop a reminder, and the way to it. */
export function Obstacles(): ReactElement {
  const t = useText(checkRemindersText);
  const { permission = 'unasked' } = usePermission();
  const blockedInBrowser = permission === 'denied' && !openNotificationSettings;
  return (
    <Section title={t('inTheWay')}>
      <Rows>
        <Row
          icon={permission === 'granted' ? 'circle-check' : 'bell-slash'}
          destructive={permission !== 'granted'}
          title={t('permission')}
          caption={t(blockedInBrowser ? 'deniedInBrowser' : permission)}
          onPress={permission === 'unasked' ? askForReminders : openNotificationSettings}
        />
        {findObstacles().map(({ name, open }) => (
          <Row
            key={name}
            icon={ICONS[name]}
            title={t(name)}
            caption={t(`${name}Body`)}
            onPress={open}
          />
        ))}
      </Rows>
    </Section>
  );
}

/** What makes up for a page that cannot run while it is closed. */
export function BrowserRemedies(): ReactElement {
  const t = useText(checkRemindersText);
  const banner = useText(remindersBannerText);
  const installing = useInstalling();
  return (
    <Section title={t('whenClosed')}>
      <Rows>
        <Row
          icon="calendar"
          title={t('calendar')}
          caption={t('calendarBody')}
          onPress={giveDoseTimes}
        />
        {installing.possible && (
          <Row
            icon="house"
            title={banner('install')}
            caption={banner(installPhrase(installing))}
            onPress={installing.ask}
          />
        )}
      </Rows>
    </Section>
  );
}
