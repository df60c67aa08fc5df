import { hasCode, isStale } from '@rare/core/contract/errors';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { useState } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { refetchDeskSummary } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';

type Change = (version: number) => Promise<DeskSummary>;

export interface OpenSummary {
  /** The newest copy that is known, from a query or from the reply to a change. */
  stored: DeskSummary;
  refetch(): Promise<DeskSummary>;
  /** Saves what was written. A draft that a colleague has deleted is made anew. */
  write(version: number, change: Change): Promise<DeskSummary>;
  /** Takes a step on the summary as it is shown. A refusal brings the newer copy. */
  decide(change: Change): Promise<unknown>;
}

export function useSummary(loaded: DeskSummary): OpenSummary {
  const t = useText(newsDeskText);
  // A query tells its screens a moment later, in which typed text would meet the older copy.
  const [known, setKnown] = useState({ loaded, stored: loaded });
  const { stored } = known;
  if (known.loaded !== loaded)
    setKnown({ loaded, stored: loaded.savedAt >= stored.savedAt ? loaded : stored });

  const adopt = (summary: DeskSummary): DeskSummary => {
    setKnown((before) => ({ ...before, stored: summary }));
    return summary;
  };
  const refetch = (): Promise<DeskSummary> => refetchDeskSummary(loaded.id).then(adopt);
  return {
    stored,
    refetch,
    write: (version, change) =>
      change(version).then(adopt, async (error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
        const anew = adopt(await change(0));
        toast(t('broughtBack'));
        return anew;
      }),
    decide: (change) =>
      change(stored.version).then(adopt, async (error: unknown) => {
        if (isStale(error)) await refetch();
        throw error;
      }),
  };
}
