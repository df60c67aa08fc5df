import type { FieldIssues } from '@rare/core/contract/errors';
import { newsDraft, publishInput, type NewsDraft } from '@rare/core/contract/news-content';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { validated, check } from '@rare/core/contract/validate';
import { useEffectEvent, useEffect, useState } from 'react';
import { useOnline } from '../../../lib/api/connection';
import { type Form } from '../../../lib/forms/use-form';
import { changeSummary } from '../../../lib/queries/news-desk';
import type { OpenSummary } from './use-summary';
import { valuesOf, contentOf, type Values } from './values';

const PAUSE_MS = 1000;

function sameContent(content: NewsDraft | undefined, stored: DeskSummary): boolean {
  // Through the form's values, which leave out a related trial that has been deleted.
  const shown = check(newsDraft, contentOf(valuesOf(stored))).value;
  return JSON.stringify(content) === JSON.stringify(shown);
}

export interface Autosave {
  state: 'saved' | 'saving' | 'notSaved';
  /** What keeps it from being saved: a text that is too long, or a gap in a scheduled summary. */
  issues: FieldIssues;
}

/**
 * Saves a draft or a scheduled summary once typing pauses or its screen closes. Until then the
 * device keeps the work.
 */
export function useAutosave(form: Form<Values>, { stored, write }: OpenSummary): Autosave {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const written = contentOf(form.values);
  const { value: content, fields } = check(newsDraft, written);
  const scheduled = stored.status === 'scheduled';
  const issues = scheduled ? check(publishInput, written).fields : fields;
  const unsaved = !sameContent(content, stored);
  const free = (scheduled || stored.status === 'draft') && form.clashes.length === 0;
  const due = unsaved && !issues && free && JSON.stringify(content);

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

  return {
    issues: issues ?? {},
    state: !unsaved ? 'saved' : due && !failed ? 'saving' : 'notSaved',
  };
}
