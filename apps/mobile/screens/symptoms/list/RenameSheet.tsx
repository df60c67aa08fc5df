import { symptom as symptomBody } from '@rare/core/contract/records/symptoms';
import { symptomNamed, type ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { nameKey } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { symptomText } from '../../../locales/symptoms';
import { NameSheet } from '../../common/forms/NameSheet';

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
  const schema = symptomBody
    .pick({ name: true })
    .refine(({ name }) => isFree(name), { path: ['name'], error: 'symptom_exists' });
  return (
    <NameSheet
      title={t('rename')}
      label={t('name')}
      name={symptom.name}
      schema={schema}
      onSave={onRename}
      onClose={onClose}
    />
  );
}
