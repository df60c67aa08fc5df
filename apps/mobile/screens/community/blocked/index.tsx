import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { setBlocked, useBlockedMembers } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { ListScreen } from '../../frames/ListScreen';
import { Text } from '../../common/basics/Text';
import { useNameOf } from '../Byline';
import { MemberRow } from '../safety/MemberRow';

export default function BlockedMembersScreen(): ReactElement {
  const t = useText(moderationText);
  const nameOf = useNameOf();
  const unblock = async (id: string, name: string): Promise<void> => {
    await setBlocked(id, false);
    toast(t('unblocked', { name }));
  };
  return (
    <ListScreen
      title={t('blocked')}
      query={useBlockedMembers()}
      empty={{ icon: 'ban', title: t('nobodyBlocked'), body: t('howToBlock') }}
      renderItem={({ id, nickname }) => (
        <MemberRow
          name={nameOf(nickname)}
          label={t('unblock')}
          onPress={() => unblock(id, nameOf(nickname))}
        />
      )}
    >
      <Text variant="caption">{t('blockingDoes')}</Text>
    </ListScreen>
  );
}
