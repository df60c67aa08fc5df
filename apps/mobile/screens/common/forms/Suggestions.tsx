import type { ReactElement } from 'react';
import { Inline } from '../basics/layout';
import { Chip, type Option } from './Chips';

interface Props {
  options: Option<string>[];
  onPick(value: string): void;
}

/** Values that one tap puts in the field above. */
export function Suggestions({ options, onPick }: Props): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Inline wrap>
      {options.map((option) => (
        <Chip key={option.value} label={option.label} onPress={() => onPick(option.value)} />
      ))}
    </Inline>
  );
}
