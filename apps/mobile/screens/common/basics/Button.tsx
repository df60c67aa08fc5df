import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { textRoom } from '../../../lib/theme/text-scale';
import { makeStyles, pick, useTheme } from '../../../lib/theme/theme';
import { RADIUS, SPACE, TARGET } from '../../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const TONES = {
  primary: 'onAccent',
  outline: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

interface Props extends Pick<TouchProps, 'label' | 'onPress' | 'disabled' | 'expanded'> {
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  small?: boolean;
}

export function Button({
  label,
  spokenLabel,
  kind = 'primary',
  icon,
  grow,
  small,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Touch
      {...touch}
      label={spokenLabel ?? label}
      style={pick(styles, 'button', { small, grow }, kind)}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size={16} color={colors[tone]} />
          ) : (
            icon && <Icon name={icon} tone={tone} />
          )}
          <Text bold center tone={tone} variant={small ? 'caption' : 'body'}>
            {label}
          </Text>
        </>
      )}
    </Touch>
  );
}

interface IconButtonProps extends Pick<TouchProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  /** Makes it a toggle, which is filled when on. */
  active?: boolean;
  /** A count at its corner. */
  badge?: number;
  /** Without the round ground. */
  bare?: boolean;
}

export function IconButton({ icon, active, badge, bare, ...touch }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      {...touch}
      role={active === undefined ? 'button' : 'switch'}
      checked={active}
      style={pick(styles, 'round', { ground: !bare, primary: active })}
    >
      <Icon name={icon} tone={active ? 'onAccent' : bare ? 'soft' : 'text'} />
      {Boolean(badge) && (
        <View aria-hidden style={styles.badge}>
          <Text variant="small" bold tone="onAccent" allowFontScaling={false}>
            {Number(badge) > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: TARGET, paddingHorizontal: SPACE.md },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(100) },
  primary: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.tile, borderColor: colors.accent },
  danger: { backgroundColor: colors.tile, borderColor: colors.danger },
  plain: { paddingHorizontal: SPACE.xs },
  round: { alignItems: 'center', borderRadius: RADIUS.pill },
  ground: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    padding: 2,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
