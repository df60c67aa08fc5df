import type { ReactElement } from 'react';
import type { Form } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { Banner } from './Banner';
import { Button } from './Button';
import { FieldError } from './Field';
import { Column } from './layout';
import { Screen, type ScreenProps } from './Screen';

interface SubmitProps {
  form: Pick<Form<object>, 'problem' | 'submit' | 'restored' | 'reset'>;
  /** "Save" unless given. */
  submitLabel?: string;
  /** Submitting destroys something. */
  danger?: boolean;
  /** Why the form cannot be sent just now. */
  obstacle?: string;
}

/** A form's button, under the reason that its last submit failed. */
export function Submit({ form, submitLabel, danger, obstacle }: SubmitProps): ReactElement {
  const t = useText(commonText);
  return (
    <>
      {obstacle ? (
        <Banner kind="warning" message={obstacle} />
      ) : (
        <FieldError error={form.problem} />
      )}
      <Button
        kind={danger ? 'danger' : 'primary'}
        disabled={Boolean(obstacle)}
        label={submitLabel ?? t('save')}
        onPress={form.submit}
      />
    </>
  );
}

/** Says that a form's values came from a draft, and offers to start over. */
export function DraftNotice({ form }: Pick<SubmitProps, 'form'>): ReactElement | null {
  const t = useText(commonText);
  const action = { label: t('discardDraft'), onPress: form.reset };
  return form.restored ? <Banner message={t('draftRestored')} action={action} /> : null;
}

/** A screen of fields whose button stays in view. */
export function FormScreen({
  form,
  submitLabel,
  danger,
  obstacle,
  footer,
  children,
  ...screen
}: SubmitProps & ScreenProps): ReactElement {
  const actions = (
    <>
      <Submit {...{ form, submitLabel, danger, obstacle }} />
      {footer}
    </>
  );
  return (
    <Screen {...screen} footer={actions}>
      <DraftNotice form={form} />
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
