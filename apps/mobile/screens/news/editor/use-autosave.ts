import type { FieldIssues } from '@rare/core/contract/errors';
import { newsDraft, type NewsDraft } from '@rare/core/contract/news-content';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { check } from '@rare/core/contract/validate';
import { useEffect, useState } from 'react';
import { useOnline } from '../../../lib/api/connection';
import { draftKeyOf } from '../../../lib/forms/drafts';
import { changeSummary } from '../../../lib/queries/news-desk';
import { readStored, tryToStore } from '../../../lib/storage/stored';
import type { Versions } from './use-versions';
import { contentOf, type Values } from './values';

const PAUSE_MS = 1000;

/** Unsaved work, with the version that it was based on. */
interface Kept {
  values: Values;
  version: number;
}

const keyOf = (id: string): string => draftKeyOf(`news:${id}`);

function sameContent(content: NewsDraft | undefined, { content: stored }: DeskSummary): boolean {
  return JSON.stringify(content) === JSON.stringify(check(newsDraft, stored).value);
}

/** Work on this summary that never reached the server. */
export function keptWork(summary: DeskSummary): Kept | undefined {
  const kept = readStored<Kept>(keyOf(summary.id));
  const content = kept && check(newsDraft, contentOf(kept.values)).value;
  return summary.status === 'retracted' || sameContent(content, summary) ? undefined : kept;
}

export function keepWork(id: string, work: Kept | undefined): void {
  tryToStore(keyOf(id), work);
}

export interface Autosave {
  state: 'saved' | 'saving' | 'notSaved';
  /** What keeps even a draft from being saved, such as a text that is too long. */
  issues: FieldIssues;
}

/** Saves a draft once typing pauses or its screen closes. Until then the device keeps the work. */
export function useAutosave(values: Values, { stored, theirs, send }: Versions): Autosave {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const { value: content, fields: issues = {} } = check(newsDraft, contentOf(values));
  const unsaved = !sameContent(content, stored);
  const due = unsaved && content && stored.status === 'draft' && !theirs && JSON.stringify(content);
  const { id, version } = stored;

  useEffect(() => {
    keepWork(id, unsaved ? { values, version } : undefined);
  }, [id, version, values, unsaved]);

  const [pending] = useState<{ save?(): void }>({});
  useEffect(() => () => pending.save?.(), [pending]);
  useEffect(() => {
    if (!due) return undefined;
    const draft: NewsDraft = JSON.parse(due);
    const save = (): void => {
      pending.save = undefined;
      send(async (base) =>
        base.status === 'draft'
          ? changeSummary('saveDraft', {
              params: { id },
              body: { ...draft, version: base.version },
            })
          : base,
      ).then(
        (saved) => {
          // The screen may have closed, and what it kept would later pass for unsaved work.
          if (!keptWork(saved)) keepWork(id, undefined);
          setFailed(false);
        },
        () => setFailed(true),
      );
    };
    pending.save = save;
    const timer = setTimeout(save, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      pending.save = undefined;
    };
    // Coming back online tries again.
  }, [due, id, send, pending, online]);

  return { issues, state: !unsaved ? 'saved' : due && !failed ? 'saving' : 'notSaved' };
}
