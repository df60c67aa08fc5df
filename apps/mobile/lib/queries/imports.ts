import { importRoutes, isUnderWay, MAX_UPLOAD_BYTES } from '@rare/core/contract/imports';
import type { ImportKind, ImportReport } from '@rare/core/contract/imports';
import { errors } from '@rare/core/contract/errors';
import { useEffect, useRef, useState } from 'react';
import { call } from '../api/call';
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
  { name, content }: PickedFile,
  dryRun: boolean,
): Promise<ImportReport> {
  if (content.size > MAX_UPLOAD_BYTES) throw errors.too_large();
  const query = { kind, dryRun };
  const report = await call(importRoutes.start, { query, file: content, fileName: name });
  await reload(importRoutes.list);
  return report;
}
