import type { ReactElement } from 'react';
import type { Action } from '../../../lib/feedback';
import { textRoom } from '../../../lib/theme/text-scale';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

const LOOKS = {
  info: { tone: 'soft', icon: 'circle-info' },
  warning: { tone: 'warning', icon: 'triangle-exclamation' },
  danger: { tone: 'danger', icon: 'circle-exclamation' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, kind = 'info', icon, action }: Props): ReactElement {
  const styles = useStyles();
  const { tone } = LOOKS[kind];
  return (
    <Inline
      wrap
      gap="xs"
      role={kind === 'danger' ? 'alert' : undefined}
      style={pick(styles, 'banner', kind)}
    >
      <Inline gap="md" style={styles.message}>
        <Icon name={icon ?? LOOKS[kind].icon} tone={tone} />
        <Text variant="caption" tone={tone} grow>
          {message}
        </Text>
      </Inline>
      {action && <Button small kind="plain" {...action} />}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(180), paddingVertical: SPACE.sm },
  info: { backgroundColor: colors.tile },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface },
}));
