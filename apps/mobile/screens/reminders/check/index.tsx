import { dayOf } from '@rare/core/rules/local-time';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { comingReminderSubject } from '../../../lib/reminders/history';
import type { Ring } from '../../../lib/reminders/message';
import { askForReminders, refreshPermission } from '../../../lib/reminders/permission';
import { sendTestReminder } from '../../../lib/reminders/raise';
import { useScheduled } from '../../../lib/reminders/scheduled';
import { reminderSettings } from '../../../lib/reminders/settings';
import { useReminderStatus } from '../../../lib/reminders/status';
import { SPACE } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { checkRemindersText } from '../../../locales/reminders-check';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { RemindersBanner } from '../RemindersBanner';
import { BrowserRemedies, Obstacles } from './Obstacles';

const DAYS_AT_FIRST = 3;

const isFollowUp = ({ id }: Ring): boolean => id.startsWith('followUp:');
const dayOfMessage = ({ at }: Ring): string => dayOf(new Date(at));

function Summary({ messages }: { messages: Ring[] }): ReactElement {
  const t = useText(checkRemindersText);
  const formats = useFormats();
  const { runsOutAt } = useReminderStatus();
  const followUps = messages.filter(isFollowUp).length;
  const reminders = messages.filter((message) => !isFollowUp(message) && message.id !== 'lastCall');
  const last = reminders[reminders.length - 1];
  const end = last && new Date(runsOutAt ?? last.at);
  const repeats = reminders.some(({ repeat }) => repeat);
  const phrases = repeats ? (['someUntil', 'forEver'] as const) : (['until', 'complete'] as const);
  const sendTest = async (): Promise<void> => {
    await askForReminders();
    if ((await refreshPermission()) === 'denied') return toast(t('testBlocked'));
    toast(t('testSent', { count: await sendTestReminder() }));
  };
  return (
    <Card kind="hero">
      <Column gap="xs">
        <Text variant="section">
          {last ? t('scheduled', { count: reminders.length }) : t('none')}
        </Text>
        <Text>
          {end
            ? t(phrases[runsOutAt ? 0 : 1], {
                day: formats.date(end),
                time: formats.time(end),
              })
            : t('noneBody')}
        </Text>
        {followUps > 0 && <Text variant="caption">{t('followUps', { count: followUps })}</Text>}
      </Column>
      <Button icon="bell" label={t('sendTest')} onPress={sendTest} />
    </Card>
  );
}

function ByDay({ messages }: { messages: Ring[] }): ReactElement | null {
  const t = useText(checkRemindersText);
  const common = useText(commonText);
  const formats = useFormats();
  const [all, setAll] = useState(false);
  const days = [...new Set(messages.map(dayOfMessage))];
  if (days.length === 0) return null;
  const row = ({ reminderId: id, at, title, body }: Ring): ReactElement => (
    <Inline key={id} accessible gap="md" align="flex-start" style={{ paddingVertical: SPACE.md }}>
      <Text bold tone="accent" style={{ flexShrink: 0, minWidth: 48 }}>
        {formats.time(new Date(at))}
      </Text>
      <Column gap="none" grow>
        <Text>{title}</Text>
        <Text variant="caption">{comingReminderSubject(id) ?? body}</Text>
      </Column>
    </Inline>
  );
  return (
    <Section title={t('comingUp')}>
      {(all ? days : days.slice(0, DAYS_AT_FIRST)).map((day) => (
        <Column key={day} gap="sm" role="group" aria-label={formats.day(day)}>
          <Text variant="caption" bold>
            {formats.day(day)}
          </Text>
          <Rows>{messages.filter((message) => dayOfMessage(message) === day).map(row)}</Rows>
        </Column>
      ))}
      {!all && days.length > DAYS_AT_FIRST && (
        <Button kind="plain" label={common('showMore')} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}

export default function CheckRemindersScreen(): ReactElement {
  const t = useText(checkRemindersText);
  const scheduled = useScheduled();
  const { doses, visits } = reminderSettings.useValue();
  const { failed } = useReminderStatus();
  return (
    <Screen title={t('title')}>
      {failed && <RemindersBanner />}
      {!(doses && visits) && (
        <Banner
          kind="warning"
          icon="bell-slash"
          message={t('turnedOff')}
          action={{ label: t('change'), onPress: () => go('NotificationSettings') }}
        />
      )}
      <Loaded query={scheduled}>{(messages) => <Summary messages={messages} />}</Loaded>
      {Platform.OS === 'web' && <BrowserRemedies />}
      <Obstacles />
      <ByDay messages={scheduled.data?.filter((message) => !isFollowUp(message)) ?? []} />
    </Screen>
  );
}
