import type { LogEntry } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useModerationLog } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { go } from '../../../navigation/go';
import type { IconName } from '../../common/basics/Icon';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { useNameOf } from '../Byline';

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
  const { action, targetType, days, postId, note } = entry;
  const what = targetType ? t(targetType) : days !== null && t('days', { count: days });
  const actor = action === 'hide' ? t('automatic') : t('by', { name: nameOf(entry.editor) });
  const erased = action === 'remove' && targetType === 'post';
  return (
    <Rows>
      <Row
        icon={ICONS[action]}
        title={dotted(t(`did.${action}`), what, nameOf(entry.member))}
        caption={dotted(actor, formats.dayAndTime(entry.createdAt), note)}
        onPress={postId && !erased ? () => go('Post', { postId }) : undefined}
      />
    </Rows>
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
      renderItem={(entry) => <Entry entry={entry} />}
    />
  );
}
