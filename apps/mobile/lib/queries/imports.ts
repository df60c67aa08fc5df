import { importRoutes, isUnderWay } from '@rare/core/contract/imports';
import type { ImportKind, ImportReport } from '@rare/core/contract/imports';
import { useEffect, useRef, useState } from 'react';
import { uploading } from '../api/upload';
import type { PickedFile } from '../files/pick-file';
import { reload, useApiList, type ListResult } from './api-query';
import { queryClient } from './client';

const POLL_MS = 700;

/** One kind's imports, newest first. It keeps asking while one is under way. */
export function useImports(kind: ImportKind): ListResult<ImportReport> {
  const [polling, setPolling] = useState(false);
  const options = { refetchInterval: polling && POLL_MS };
  const imports = useApiList(importRoutes.list, { query: { kind, limit: 5 } }, options);
  const latest = imports.data?.[0];
  const underWay = latest !== undefined && isUnderWay(latest);
  useEffect(() => setPolling(underWay), [underWay]);

  const endedId = latest && !underWay && !latest.dryRun ? latest.id : undefined;
  const seenId = useRef(endedId);
  useEffect(() => {
    // An import may have changed any catalogue, trial or lead on the screens under this one.
    if (endedId && endedId !== seenId.current) void queryClient.invalidateQueries();
    seenId.current = endedId;
  }, [endedId]);
  return imports;
}

export async function startImport(
  kind: ImportKind,
  file: PickedFile,
  dryRun: boolean,
  onProgress: (share: number) => void,
): Promise<ImportReport> {
  // A phone uploads the picker's copy, whose own name is random.
  const query = { kind, dryRun, name: file.name };
  const report = await uploading({ file, onProgress })(importRoutes.start, {
    query,
    file: file.content,
  });
  await reload(importRoutes.list);
  return report;
}
