import type { LogEntry } from '@rare/core/contract/moderation';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useModerationLog } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { go } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import type { IconName } from '../../common/basics/Icon';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { useNameOf } from '../Byline';
import { SuspendSheet } from '../safety/SuspendSheet';

const ICONS: Record<LogEntry['action'], IconName> = {
  hide: 'eye-slash',
  restore: 'eye',
  dismiss: 'check',
  remove: 'trash',
  suspend: 'user-lock',
  lift: 'user-check',
  pin: 'thumbtack',
  unpin: 'thumbtack',
};

function Entry({ entry }: { entry: LogEntry }): ReactElement {
  const t = useText(moderationText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const { action, targetType, days, postId, memberId, note } = entry;
  const [suspending, setSuspending] = useState(false);
  const name = nameOf(entry.member);
  const what = targetType ? t(targetType) : days !== null && t('days', { count: days });
  const actor = action === 'hide' ? t('automatic') : t('by', { name: nameOf(entry.editor) });
  const erased = action === 'remove' && targetType === 'post';
  const suspend = memberId !== null && ['hide', 'remove'].includes(action) && (
    <IconButton
      icon="user-lock"
      label={t('suspendMember', { name })}
      onPress={() => setSuspending(true)}
    />
  );
  return (
    <>
      <Rows>
        <Row
          icon={ICONS[action]}
          title={dotted(t(`did.${action}`), what, name)}
          caption={dotted(actor, formats.dayAndTime(entry.createdAt), note)}
          trailing={suspend}
          onPress={postId && !erased ? () => go('Post', { postId }) : undefined}
        />
      </Rows>
      {suspending && memberId !== null && (
        <SuspendSheet memberId={memberId} name={name} onClose={() => setSuspending(false)} />
      )}
    </>
  );
}

export default function ModerationLogScreen(): ReactElement {
  const t = useText(moderationText);
  return (
    <ListScreen
      wide
      title={t('log')}
      query={useModerationLog()}
      empty={{ icon: 'clock-rotate-left', title: t('logEmpty') }}
      renderItem={(entry) => <Entry key={entry.id} entry={entry} />}
    />
  );
}
