import type { ReactElement } from 'react';
import type * as z from 'zod';
import { useForm } from '../../../lib/forms/use-form';
import { Submit } from './Submit';
import { Sheet } from '../overlays/Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  /** The name as it is stored now, which the field follows until it is typed in. */
  name: string;
  schema: z.ZodType<{ name: string }>;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one name, and closes once it is saved. */
export function NameSheet({ title, label, name, schema, onSave, onClose }: Props): ReactElement {
  const form = useForm({
    schema,
    stored: { name },
    describe: { name: label },
    onSubmit: (input) => onSave(input.name).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField autoFocus label={label} onSubmitEditing={form.submit} {...form.field('name')} />
      <Submit form={form} />
    </Sheet>
  );
}
