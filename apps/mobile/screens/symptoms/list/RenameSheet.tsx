import { symptom as symptomBody } from '@rare/core/contract/records/symptoms';
import { symptomNamed, type ListedSymptom } from '@rare/core/rules/symptom-list';
import { nameKey } from '@rare/core/rules/text';
import type { ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { symptomText } from '../../../locales/symptoms';
import { Submit } from '../../common/FormScreen';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

interface Props {
  symptom: ListedSymptom;
  list: ListedSymptom[];
  onRename(name: string): Promise<void>;
  onClose(): void;
}

export function RenameSheet({ symptom, list, onRename, onClose }: Props): ReactElement {
  const t = useText(symptomText);
  const isFree = (name: string): boolean =>
    nameKey(name) === nameKey(symptom.name) || !symptomNamed(list, name);
  const form = useForm({
    schema: symptomBody
      .pick({ name: true })
      .refine(({ name }) => isFree(name), { path: ['name'], error: 'symptom_exists' }),
    initialValues: { name: symptom.name },
    onSubmit: ({ name }) => onRename(name).then(onClose),
  });
  return (
    <Sheet title={t('rename')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('name')}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Submit form={form} />
    </Sheet>
  );
}
