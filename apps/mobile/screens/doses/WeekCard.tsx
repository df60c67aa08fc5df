import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACE, TARGET } from '../../lib/theme/tokens';
import { Card } from '../common/basics/Card';

/** Seven targets and the card's border. */
const NEEDED = 7 * TARGET + 2;

/** A card for rows of seven days. On a narrow phone it gives up its padding, then the gutters. */
export function WeekCard({ children }: { children: ReactNode }): ReactElement {
  const spare = (useWindowDimensions().width - NEEDED) / 2 - SPACE.gutter;
  const sides =
    spare >= 0
      ? { paddingHorizontal: Math.min(spare, SPACE.sm) }
      : { paddingHorizontal: SPACE.xs, marginHorizontal: -SPACE.gutter, borderRadius: 0 };
  return <Card style={[{ paddingVertical: SPACE.sm, gap: SPACE.xs }, sides]}>{children}</Card>;
}
