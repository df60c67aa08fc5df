import type { ReactElement } from 'react';
import { Column } from '../common/basics/layout';
import { Screen, type ScreenProps } from './Screen';
import { DraftNotice, Submit, type SubmitProps } from '../common/forms/Submit';

/** A screen of fields whose button stays in view. */
export function FormScreen({
  form,
  submitLabel,
  danger,
  obstacle,
  otherWay,
  footer,
  children,
  ...screen
}: SubmitProps & ScreenProps): ReactElement {
  const actions = (
    <>
      <Submit {...{ form, submitLabel, danger, obstacle, otherWay }} />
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
