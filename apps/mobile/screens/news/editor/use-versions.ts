import { hasCode } from '@rare/core/contract/errors';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { useCallback, useRef, useState } from 'react';
import { loadDeskSummary } from '../../../lib/queries/news-desk';
import { oneAtATime } from '../../../lib/turns';

export interface Versions {
  /** The server's copy that the form is based on. */
  stored: DeskSummary;
  /** Someone else's newer copy. Nothing can be saved until the editor has chosen. */
  theirs?: DeskSummary;
  /** Sends one change after those before it, against the version that they left. */
  send(change: (base: DeskSummary) => Promise<DeskSummary>): Promise<DeskSummary>;
  /** Makes a copy the one that further changes are based on. */
  adopt(summary: DeskSummary): void;
}

/** `baseVersion` is older than `opened` when work kept on the device predates another's edit. */
export function useVersions(opened: DeskSummary, baseVersion: number): Versions {
  const [stored, setStored] = useState({ ...opened, version: baseVersion });
  const [theirs, setTheirs] = useState(baseVersion === opened.version ? undefined : opened);
  const latest = useRef(stored);
  const [inTurn] = useState(oneAtATime);

  const adopt = useCallback((summary: DeskSummary): void => {
    latest.current = summary;
    setStored(summary);
    setTheirs(undefined);
  }, []);

  const send = useCallback<Versions['send']>(
    (change) =>
      inTurn(async () => {
        try {
          adopt(await change(latest.current));
          return latest.current;
        } catch (error) {
          if (hasCode(error, 'news_conflict')) setTheirs(await loadDeskSummary(latest.current.id));
          throw error;
        }
      }),
    [adopt, inTurn],
  );

  return { stored, theirs, send, adopt };
}
