import { serverType } from '@rare/core/contract/notifications';
import { FOLLOW_UP_MINUTES } from '@rare/core/rules/reminders/reminders';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import {
  sendServerTest,
  setNotificationToggle,
  useNotificationToggles,
} from '../../../lib/queries/notifications';
import { refreshReminders } from '../../../lib/reminders/refresh';
import { reminderSettings, type ReminderSettings } from '../../../lib/reminders/settings';
import { notificationsText } from '../../../locales/notifications';
import { checkRemindersText } from '../../../locales/reminders-check';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { Toggle } from '../../common/forms/Toggle';
import { RemindersBanner } from '../../reminders/RemindersBanner';

function ServerToggles(): ReactElement {
  const t = useText(notificationsText);
  const sendTest = async (): Promise<void> => {
    await sendServerTest();
    toast(t('testSent'));
  };
  return (
    <Section title={t('onAccount')}>
      <Loaded query={useNotificationToggles()}>
        {(toggles) => (
          <Rows>
            {serverType.options.map((type) => (
              <Toggle
                key={type}
                label={t(type)}
                value={toggles[type]}
                onChange={(enabled) => setNotificationToggle(type, enabled)}
              />
            ))}
          </Rows>
        )}
      </Loaded>
      <Text variant="caption">{t(Platform.OS === 'web' ? 'latenessWeb' : 'lateness')}</Text>
      <Button kind="outline" label={t('sendTest')} onPress={sendTest} />
    </Section>
  );
}

export default function NotificationSettingsScreen(): ReactElement {
  const t = useText(notificationsText);
  const checkTitle = useText(checkRemindersText)('title');
  const settings = reminderSettings.useValue();
  const member = useMember();
  const toggle = (name: keyof ReminderSettings, caption?: string): ReactElement => (
    <Toggle
      label={t(name)}
      caption={caption}
      value={settings[name]}
      onChange={(value) => {
        reminderSettings.set({ [name]: value });
        void refreshReminders();
      }}
    />
  );
  return (
    <Screen title={t('settings')}>
      <RemindersBanner />
      <Section title={t('onDevice')}>
        <Rows>
          {toggle('doses', t('dosesCaption'))}
          {settings.doses &&
            toggle('followUps', t('followUpsCaption', { count: FOLLOW_UP_MINUTES }))}
          {toggle('visits')}
          {toggle('renewals')}
          {toggle('showNames', t('showNamesCaption'))}
        </Rows>
        <Rows>
          <Row
            icon="list-check"
            title={checkTitle}
            caption={t('checkCaption')}
            onPress={() => go('CheckReminders')}
          />
        </Rows>
      </Section>
      {member && <ServerToggles />}
    </Screen>
  );
}
