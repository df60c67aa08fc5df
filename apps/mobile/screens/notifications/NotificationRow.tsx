import type { NotificationType, ServerNotification } from '@rare/core/contract/notifications';
import type { ReactElement } from 'react';
import { toast } from '../../lib/feedback';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { openPath } from '../../lib/links';
import { wordNotification } from '../../lib/notifications/wording';
import { markNotificationRead } from '../../lib/queries/notifications';
import { dropCopiesOlderThan } from '../../lib/queries/outdate';
import { getRecord } from '../../lib/records/store';
import { markRemindersRead, type PastReminder } from '../../lib/reminders/history';
import { notificationsText } from '../../locales/notifications';
import { Pill } from '../common/basics/Card';
import type { IconName } from '../common/basics/Icon';
import { Row } from '../common/basics/Row';
import { Text } from '../common/basics/Text';

const ICONS: Record<NotificationType | PastReminder['kind'], IconName> = {
  dose: 'pills',
  refill: 'prescription-bottle-medical',
  visit: 'hospital',
  renewal: 'calendar-check',
  trial: 'flask',
  reply: 'comment',
  question: 'circle-question',
  notice: 'bullhorn',
  news: 'newspaper',
};

interface EntryProps {
  type: keyof typeof ICONS;
  headline: string;
  subject: string;
  at: Date;
  read: boolean;
  onPress(): unknown;
}

function Entry({ type, headline, subject, at, read, onPress }: EntryProps): ReactElement {
  const t = useText(notificationsText);
  const ago = useFormats().ago(at);
  const marks = (
    <>
      {!read && <Pill bare icon="circle" label={t('unread')} />}
      <Text variant="caption">{ago}</Text>
    </>
  );
  return (
    <Row
      icon={ICONS[type]}
      title={headline}
      caption={subject}
      marks={marks}
      spokenMarks={read ? ago : `${t('unread')}, ${ago}`}
      onPress={onPress}
    />
  );
}

/** One of the server's notifications, for `Rows`. A tap marks it read and opens its target. */
export function NotificationRow({ item }: { item: ServerNotification }): ReactElement {
  const open = (): void => {
    if (!item.readAt) void markNotificationRead(item.id);
    dropCopiesOlderThan(Date.parse(item.createdAt), item.link);
    openPath(item.link);
  };
  return (
    <Entry
      {...wordNotification(item, useLanguage())}
      type={item.type}
      at={new Date(item.createdAt)}
      read={item.readAt !== null}
      onPress={open}
    />
  );
}

export function ReminderRow({ item }: { item: PastReminder }): ReactElement {
  const t = useText(notificationsText);
  const formats = useFormats();
  const headlines = {
    dose: () => t('pastDose', { when: formats.time(item.when) }),
    visit: () => t('pastVisit', { when: formats.dayAndTime(item.when) }),
    refill: () => t('pastRefill', { when: formats.date(item.when) }),
    renewal: () => t('pastRenewal', { when: formats.fullDate(item.when) }),
  };
  const open = async (): Promise<void> => {
    markRemindersRead(item.id);
    const kind = item.kind === 'dose' || item.kind === 'refill' ? 'medication' : item.kind;
    const records = await Promise.all(item.recordIds.map((id) => getRecord(kind, id)));
    if (records.some(Boolean)) openPath(item.link);
    else toast(t('gone'));
  };
  return (
    <Entry
      type={item.kind}
      headline={headlines[item.kind]()}
      subject={dotted(item.personName, item.subject)}
      at={new Date(item.at)}
      read={item.read}
      onPress={open}
    />
  );
}
