import type { FieldIssues } from '@rare/core/contract/errors';
import { newsDraft, type NewsDraft } from '@rare/core/contract/news-content';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { validated, check } from '@rare/core/contract/validate';
import { useEffectEvent, useEffect, useState } from 'react';
import { useOnline } from '../../../lib/api/connection';
import { type Form } from '../../../lib/forms/use-form';
import { changeSummary } from '../../../lib/queries/news-desk';
import type { OpenSummary } from './use-summary';
import { valuesOf, contentOf, type Values } from './values';

const PAUSE_MS = 1000;

function sameContent(content: NewsDraft | undefined, { content: stored }: DeskSummary): boolean {
  return JSON.stringify(content) === JSON.stringify(check(newsDraft, stored).value);
}

export interface Autosave {
  state: 'saved' | 'saving' | 'notSaved';
  /** What keeps even a draft from being saved, such as a text that is too long. */
  issues: FieldIssues;
}

/** Saves a draft once typing pauses or its screen closes. Until then the device keeps the work. */
export function useAutosave(form: Form<Values>, { stored, write }: OpenSummary): Autosave {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const { value: content, fields: issues = {} } = check(newsDraft, contentOf(form.values));
  const unsaved = !sameContent(content, stored);
  const free = stored.status === 'draft' && form.clashes.length === 0;
  const due = unsaved && content && free && JSON.stringify(content);

  const saveIfDue = useEffectEvent(() => {
    if (!due) return;
    const saving = form.save(async (values, base) => {
      const draft = validated(newsDraft, contentOf(values));
      const saved = await write(base, (version) =>
        changeSummary('saveDraft', { params: { id: stored.id }, body: { ...draft, version } }),
      );
      return { stored: valuesOf(saved), version: saved.version };
    });
    saving.then(
      () => setFailed(false),
      () => setFailed(true),
    );
  });
  useEffect(() => () => saveIfDue(), []);
  useEffect(() => {
    const timer = setTimeout(saveIfDue, PAUSE_MS);
    return () => clearTimeout(timer);
    // Coming back online tries again.
  }, [due, online]);

  return { issues, state: !unsaved ? 'saved' : due && !failed ? 'saving' : 'notSaved' };
}
