import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { RADIUS, SPACE, type Tone } from '../../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps extends ViewProps {
  /** A screen has at most one hero, which answers its question. Tiles sit inside the others. */
  kind?: 'card' | 'hero' | 'tile';
}

export function Card({ kind = 'card', style, ...rest }: CardProps): ReactElement {
  return <View style={[pick(useStyles(), 'surface', kind), style]} {...rest} />;
}

/** A figure with its meaning. Put two or three in a wrapping `Inline`. */
export function Stat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card kind="tile" accessible style={useStyles().stat}>
      <Text variant="figure" bold>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Without the ground, for a mark inside a row. */
  bare?: boolean;
}

/** A short label or state that cannot be tapped. */
export function Pill({ label, tone = 'accent', icon, bare }: PillProps): ReactElement {
  return (
    <View style={pick(useStyles(), 'pill', { pillGround: !bare })}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A share from 0 to 1 as a bar. The words beside it give the figure. */
export function Meter({ share, label }: { share: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { padding: SPACE.lg, gap: SPACE.md, borderWidth: 1, borderColor: colors.hairline },
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card },
  hero: { backgroundColor: colors.hero, borderRadius: RADIUS.hero },
  tile: {
    backgroundColor: colors.tile,
    borderRadius: RADIUS.control,
    borderWidth: 0,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  stat: { flexGrow: 1, minWidth: 76, gap: 0 },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1, maxWidth: '100%' },
  pillGround: {
    backgroundColor: colors.tile,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  track: {
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
