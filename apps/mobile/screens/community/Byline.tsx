import type { Writing } from '@rare/core/contract/posts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { makeStyles } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { communityText } from '../../locales/community';
import { go } from '../../navigation/go';
import { Pill } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Touch } from '../common/basics/Touch';

interface Props {
  writing: Writing;
  /** Follows the time. */
  note?: string | false | null;
  /** A control at the right. */
  children?: ReactNode;
}

export function useNameOf(): (nickname: string | null) => string {
  const t = useText(commonText);
  return (nickname) => nickname ?? t('withdrawnMember');
}

export function Initial({ nickname }: { nickname: string | null }): ReactElement {
  return (
    <View aria-hidden style={useStyles().initial}>
      {nickname ? (
        <Text bold tone="accent" allowFontScaling={false}>
          {[...nickname][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" size={14} tone="soft" />
      )}
    </View>
  );
}

export function Byline({ writing, note, children }: Props): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const styles = useStyles();
  const { nickname, authorId, introduced, badge, createdAt, editedAt } = writing;
  const name = useNameOf()(nickname);
  const caption = dotted(formats.ago(createdAt), editedAt && t('edited'), note);
  const who = (
    <>
      <Initial nickname={nickname} />
      <Column gap="none" grow>
        <Inline wrap gap="xs">
          <Text bold tone={introduced ? 'accent' : 'text'}>
            {name}
          </Text>
          {introduced && <Icon name="chevron-right" size={11} tone="accent" />}
          {badge && <Pill label={t(badge)} />}
        </Inline>
        <Text variant="caption">{caption}</Text>
      </Column>
    </>
  );
  return (
    <Inline gap="md">
      {introduced && authorId !== null ? (
        <Touch
          role="link"
          label={dotted(t('introductionOf', { name }), badge && t(badge), caption)}
          onPress={() => go('Member', { memberId: authorId })}
          style={styles.who}
        >
          {who}
        </Touch>
      ) : (
        <View style={styles.who}>{who}</View>
      )}
      {children}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  who: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  initial: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.hero,
  },
}));
