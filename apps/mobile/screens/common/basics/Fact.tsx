import type { ReactElement } from 'react';
import { LinkedText } from './LinkedText';
import { Column } from './layout';
import { Text } from './Text';

/** A value under its name. */
export function Fact({ label, children }: { label: string; children: string }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption" bold>
        {label}
      </Text>
      <LinkedText>{children}</LinkedText>
    </Column>
  );
}
