import type { ReactElement } from 'react';
import type { Action } from '../../../lib/feedback';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Banner } from '../basics/Banner';
import { Button } from '../basics/Button';
import { EditConflict } from './EditConflict';
import { FieldError } from './Field';
import { Inline } from '../basics/layout';

export interface SubmitProps {
  form: Pick<Form<object>, 'problem' | 'submit' | 'restored' | 'reset' | 'clashes'>;
  /** "Save" unless given. */
  submitLabel?: string;
  /** Submitting destroys something. */
  danger?: boolean;
  /** Why the form cannot be sent just now. */
  obstacle?: string;
  /** A second way to submit, which shares the button's row. */
  otherWay?: Action;
}

/** A form's button, under the reason that its last submit failed. A conflict takes its place. */
export function Submit({
  form,
  submitLabel,
  danger,
  obstacle,
  otherWay,
}: SubmitProps): ReactElement {
  const t = useText(commonText);
  if (form.clashes.length > 0) return <EditConflict clashes={form.clashes} />;
  const button = (
    <Button
      grow={Boolean(otherWay)}
      kind={danger ? 'danger' : 'primary'}
      disabled={Boolean(obstacle)}
      label={submitLabel ?? t('save')}
      onPress={form.submit}
    />
  );
  return (
    <>
      {obstacle ? (
        <Banner kind="warning" message={obstacle} />
      ) : (
        <FieldError error={form.problem} />
      )}
      {otherWay ? (
        <Inline wrap>
          <Button grow kind="outline" {...otherWay} />
          {button}
        </Inline>
      ) : (
        button
      )}
    </>
  );
}

/** Says that a form's values came from a draft, and offers to start over. */
export function DraftNotice({ form }: Pick<SubmitProps, 'form'>): ReactElement | null {
  const t = useText(commonText);
  const action = { label: t('discardDraft'), onPress: form.reset };
  return form.restored ? <Banner message={t('draftRestored')} action={action} /> : null;
}
