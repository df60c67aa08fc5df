import { useEffect, useEffectEvent } from 'react';
import { newId } from '../ids';
import type { Form } from './use-form';

/**
 * For a form that creates something under an id kept in its draft. Where a reply was lost and the
 * thing has since been listed, the draft gets another id. Whatever was written over it next would
 * otherwise pass for a retry, and replace the first.
 */
export function useUnspentId(
  form: Pick<Form<{ id: string }>, 'values' | 'set'>,
  listed: (() => { id: string }[]) | undefined,
): void {
  const renew = useEffectEvent(() => {
    if (listed?.().some(({ id }) => id === form.values.id)) form.set({ id: newId() });
  });
  useEffect(() => renew(), []);
}
