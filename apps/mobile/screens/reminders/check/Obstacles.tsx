import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { findObstacles, type Obstacle } from '../../../lib/reminders/obstacles';
import { askForReminders, usePermission } from '../../../lib/reminders/permission';
import { openNotificationSettings } from '../../../lib/reminders/system-permission';
import { checkRemindersText } from '../../../locales/reminders-check';
import type { IconName } from '../../common/basics/Icon';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';

const ICONS: Record<Obstacle['name'], IconName> = {
  exactAlarms: 'clock',
  battery: 'battery-half',
  focus: 'moon',
  backgroundRefresh: 'rotate',
  openTab: 'window-maximize',
};

/** Each system setting that can stop a reminder, and the way to it. */
export function Obstacles(): ReactElement {
  const t = useText(checkRemindersText);
  const { permission = 'unasked' } = usePermission();
  const obstacles = useQuery({ queryKey: ['reminder-obstacles'], queryFn: findObstacles });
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
        {obstacles.data?.map(({ name, open }) => (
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
