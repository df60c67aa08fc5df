import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { IconButton } from '../basics/Button';
import { Chip, type Option } from './Chips';
import type { IconName } from '../basics/Icon';
import { Column } from '../basics/layout';
import { Row, Rows } from '../basics/Row';
import { Sheet } from '../overlays/Sheet';
import { Toggle } from './Toggle';

type SelectProps<Value> = FieldProps<Value> & {
  label: string;
  options: readonly Option<Value>[];
  /** With no value, the chip shows its label, which is shorter than "Any status". */
  filter?: boolean;
};

/** A chip that shows the current choice and opens the rest: for filters and sort orders. */
export function Select<Value>({
  label,
  options,
  filter,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value)?.label ?? label;
  const choose = (chosen: Value): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        opens
        label={filter && value === undefined ? label : current}
        spokenLabel={`${label}: ${current}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Column gap="none" role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Toggle
                key={String(option.value)}
                kind="radio"
                label={option.label}
                value={option.value === value}
                onChange={() => choose(option.value)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export interface MenuItem {
  title: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): unknown;
}

/** A "more" button with the less common actions on one thing. False items are left out. */
export function Menu({
  label,
  items,
}: {
  label: string;
  items: (MenuItem | false)[];
}): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (item: MenuItem): unknown => {
    setOpen(false);
    return item.onPress();
  };
  return (
    <>
      <IconButton bare icon="ellipsis" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Rows>
            {items.map(
              (item) => item && <Row key={item.title} {...item} onPress={() => choose(item)} />,
            )}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
