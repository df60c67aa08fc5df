import { importRoutes } from '@rare/core/contract/imports';
import type { ImportKind, ImportReport } from '@rare/core/contract/imports';
import { uploading } from '../api/upload';
import type { PickedFile } from '../files/pick-file';
import { useApiList, type ListResult } from './api-query';

/** One kind's imports, newest first. */
export function useImports(kind: ImportKind): ListResult<ImportReport> {
  return useApiList(importRoutes.list, { query: { kind, limit: 5 } });
}

export function startImport(
  kind: ImportKind,
  file: PickedFile,
  dryRun: boolean,
  onProgress: (share: number) => void,
): Promise<ImportReport> {
  // A phone uploads the picker's copy, whose own name is random.
  const query = { kind, dryRun, name: file.name };
  return uploading({ file, onProgress })(importRoutes.start, {
    query,
    file: file.content,
  });
}
