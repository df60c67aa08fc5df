import type { TargetType } from '@rare/core/contract/moderation';
import type { Writing } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { setBlocked } from '../../../lib/queries/moderation';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { moderationText } from '../../../locales/moderation';
import { askAndDelete } from '../../frames/endings';
import { Menu, type MenuItem } from '../../common/forms/Select';
import { useNameOf } from '../Byline';
import { RemoveSheet } from '../safety/RemoveSheet';
import { ReportSheet } from '../safety/ReportSheet';
import { SuspendSheet } from '../safety/SuspendSheet';

interface Props {
  targetType: TargetType;
  writing: Writing & { version: number };
  onEdit(): void;
  onDelete?(): Promise<void>;
  onBlocked?(): void;
  /** What only this kind of writing offers. */
  extra?: (MenuItem | false)[];
}

/** What its author, another member or an editor can do with a post, comment or introduction. */
export function Options(props: Props): ReactElement {
  const { targetType, writing, onEdit, onDelete, onBlocked, extra = [] } = props;
  const t = useText(communityText);
  const safety = useText(moderationText);
  const common = useText(commonText);
  const member = useMember();
  const name = useNameOf()(writing.nickname);
  const [sheet, setSheet] = useState<'report' | 'remove' | 'suspend'>();
  const { authorId } = writing;
  const own = authorId === member?.id;
  const moderates = !own && member?.role === 'editor';
  const sheetProps = {
    target: { targetType, targetId: writing.id },
    onClose: () => setSheet(undefined),
  };

  const warning = {
    title: t(targetType === 'post' ? 'delete.post' : 'delete.comment'),
    body: t('deleteBody'),
  };
  const block = async (id: string): Promise<void> => {
    await setBlocked(id, true);
    onBlocked?.();
    toastWithUndo(safety('blockedOne', { name }), () => setBlocked(id, false));
  };
  const items: (MenuItem | false)[] = [
    ...extra,
    own && writing.status === 'visible' && { title: common('edit'), icon: 'pen', onPress: onEdit },
    own &&
      onDelete !== undefined && {
        title: common('delete'),
        icon: 'trash',
        destructive: true,
        onPress: () => askAndDelete(warning, onDelete),
      },
    !own && { title: safety('report'), icon: 'flag', onPress: () => setSheet('report') },
    !own &&
      authorId !== null && {
        title: safety('block', { name }),
        icon: 'ban',
        onPress: () => block(authorId),
      },
    moderates && {
      title: safety('removeAsEditor'),
      icon: 'trash',
      destructive: true,
      onPress: () => setSheet('remove'),
    },
    moderates &&
      authorId !== null && {
        title: safety('suspend'),
        icon: 'user-lock',
        destructive: true,
        onPress: () => setSheet('suspend'),
      },
  ];
  return (
    <>
      <Menu label={t(`${targetType}Actions`)} items={items} />
      {sheet === 'report' && <ReportSheet {...sheetProps} />}
      {sheet === 'remove' && (
        <RemoveSheet
          {...sheetProps}
          authorId={authorId}
          name={name}
          target={{ ...sheetProps.target, version: writing.version }}
        />
      )}
      {sheet === 'suspend' && authorId && (
        <SuspendSheet memberId={authorId} name={name} onClose={sheetProps.onClose} />
      )}
    </>
  );
}
