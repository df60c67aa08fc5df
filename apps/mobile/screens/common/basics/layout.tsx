import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../../../lib/theme/tokens';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  align = 'center',
  style,
  ...rest
}: InlineProps): ReactElement {
  const row = {
    flexDirection: 'row',
    alignItems: align,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  } as const;
  return <Column gap={gap} style={[row, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  /** Sits at the right of the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <Column style={{ marginTop: SPACE.sm }}>
      <Inline spread wrap>
        <Text variant="section">{title}</Text>
        {aside}
      </Inline>
      {children}
    </Column>
  );
}
