import { hasCode } from '@rare/core/contract/errors';
import { useEffect, useEffectEvent } from 'react';
import type { Form } from '../../lib/forms/use-form';

type Draft = Pick<Form<{ id?: string }>, 'set' | 'reset'>;

/** Sends a new post or comment under an id that the draft keeps, so that a retry makes no second. */
export async function sendAs(form: Draft, id: string, send: () => Promise<unknown>): Promise<void> {
  form.set({ id });
  try {
    await send();
  } catch (error) {
    // An earlier try may have arrived and been deleted since, and then its id is spent.
    if (hasCode(error, 'not_found')) form.set({ id: undefined });
    throw error;
  }
}

/**
 * Drops a draft that turns out to have been posted though its reply was lost. Whatever was written
 * over it next would carry its id, and so replace what was posted.
 */
export function useDropIfPosted(form: Draft, isPosted: () => boolean): void {
  const drop = useEffectEvent(() => isPosted() && form.reset());
  useEffect(() => void drop(), []);
}
