import type { Association } from '@rare/core/contract/associations';
import type { DiseaseName } from '@rare/core/contract/diseases';
import type { ReactElement } from 'react';
import { type Descriptions } from '../../lib/forms/options';
import type { Form } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { associationAdminText } from '../../locales/association-admin';
import { DiseasePicker } from '../catalogues/DiseasePicker';
import { TextField } from '../common/forms/TextField';

export interface PageValues {
  name: string;
  diseases: DiseaseName[];
  description: string;
  contact: string;
  website: string;
}

export function pageValues(page: Partial<Pick<Association, keyof PageValues>>): PageValues {
  const { name = '', diseases = [], description = '', contact, website } = page;
  return { name, diseases, description, contact: contact ?? '', website: website ?? '' };
}

export function pageInput({ diseases, ...values }: PageValues): object {
  return { ...values, diseaseIds: diseases.map(({ id }) => id) };
}

export function usePageLabels(): Descriptions<PageValues> {
  const t = useText(associationAdminText);
  return {
    name: t('name'),
    diseases: t('diseases'),
    description: t('description'),
    contact: t('contact'),
    website: t('website'),
  };
}

/** An association's public page, as it is registered and later edited. */
export function PageFields({
  form,
}: {
  form: Pick<Form<PageValues>, 'field' | 'errorAt'>;
}): ReactElement {
  const t = useText(associationAdminText);
  return (
    <>
      <TextField label={t('name')} {...form.field('name')} />
      <DiseasePicker
        label={t('diseases')}
        {...form.field('diseases')}
        error={form.errorAt('diseaseIds')}
      />
      <TextField multiline label={t('description')} {...form.field('description')} />
      <TextField
        optional
        label={t('contact')}
        hint={t('contactHint')}
        autoCapitalize="none"
        {...form.field('contact')}
      />
      <TextField
        optional
        label={t('website')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('website')}
      />
    </>
  );
}
