import type { Writing } from '@rare/core/contract/posts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { makeStyles } from '../../lib/theme/theme';
import { RADIUS } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { communityText } from '../../locales/community';
import { Pill } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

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

export function Byline({ writing, note, children }: Props): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const nameOf = useNameOf();
  const { nickname, badge, createdAt, editedAt } = writing;
  return (
    <Inline gap="md">
      <View aria-hidden style={useStyles().initial}>
        {nickname ? (
          <Text bold tone="accent" allowFontScaling={false}>
            {[...nickname][0]?.toUpperCase()}
          </Text>
        ) : (
          <Icon name="user" size={14} tone="soft" />
        )}
      </View>
      <Column gap="none" grow>
        <Inline wrap gap="xs">
          <Text bold>{nameOf(nickname)}</Text>
          {badge && <Pill label={t(badge)} />}
        </Inline>
        <Text variant="caption">
          {dotted(formats.ago(createdAt), editedAt && t('edited'), note)}
        </Text>
      </Column>
      {children}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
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
