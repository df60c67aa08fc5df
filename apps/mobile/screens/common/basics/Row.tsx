import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, pick, useLargeText } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  caption?: string | null;
  icon?: IconName;
  /** A number in place of the icon. The caption says it too. */
  figure?: number;
  /** Marks under the caption, such as pills. */
  marks?: ReactNode;
  /** What the marks say, since a screen reader hears only the label of a row that can be tapped. */
  spokenMarks?: string;
  /** A control at the right, in place of the chevron. It is tapped apart from the row. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?(): unknown;
}

/** Icon, title, caption and chevron. It sits in `Rows`. */
export function Row({
  title,
  caption,
  icon,
  figure,
  marks,
  spokenMarks,
  trailing,
  destructive,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const content = (
    <>
      {(icon || figure !== undefined) && !largeText && (
        <View style={styles.square}>
          {icon ? (
            <Icon name={icon} tone={destructive ? 'danger' : 'accent'} />
          ) : (
            <Text aria-hidden bold variant="figure" tone="accent">
              {figure}
            </Text>
          )}
        </View>
      )}
      <Column gap="none" grow>
        <Text bold tone={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        {Boolean(marks) && <Inline wrap>{marks}</Inline>}
      </Column>
      {onPress && !trailing && !largeText && <Icon name="chevron-right" size={13} tone="soft" />}
    </>
  );
  return (
    <Inline>
      {onPress ? (
        <Touch
          label={[title, caption, spokenMarks].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Touch>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Inline>
  );
}

/** A card of rows, with a line between them. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={pick(styles, { divided: index > 0 })}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  rows: { gap: 0, paddingVertical: SPACE.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
    backgroundColor: colors.hero,
  },
}));
