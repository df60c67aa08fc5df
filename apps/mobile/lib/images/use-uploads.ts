import { imageRoutes } from '@rare/core/contract/images';
import { documentRoutes } from '@rare/core/contract/uploads';
import { useEffect, useEffectEvent, useState } from 'react';
import { attachmentsText } from '../../locales/attachments';
import { uploading } from '../api/upload';
import type { LocalFile } from '../files/pick-file';
import { useText } from '../i18n/text';
import { newId } from '../ids';

/** An uploaded file as a form and its draft hold it. `attachmentInputs` reads a list of them. */
export interface DraftFile {
  id: string;
  description: string;
  pdfName?: string;
}

export function draftsOf(
  stored: { id: string; description: string | null; pdfName?: string | null }[],
): DraftFile[] {
  return stored.map(({ id, description, pdfName }) => ({
    id,
    description: description ?? '',
    ...(pdfName && { pdfName }),
  }));
}

export interface ChosenFile extends LocalFile {
  pdfName?: string;
}

/** A file on its way to the server, or one that did not get there. */
export interface Upload {
  key: string;
  file: ChosenFile;
  progress: number;
  error?: unknown;
}

export interface Uploads {
  files: DraftFile[];
  setFiles(files: DraftFile[]): void;
  unfinished: Upload[];
  /** Why the form cannot be sent yet. */
  obstacle?: string;
  add(files: ChosenFile[]): void;
  retry(upload: Upload): void;
  cancel(upload: Upload): void;
}

async function send(
  file: ChosenFile,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<DraftFile> {
  const call = uploading({ file, signal, onProgress });
  const { content, pdfName: name } = file;
  if (name === undefined)
    return { id: (await call(imageRoutes.upload, { file: content })).id, description: '' };
  const { id, pdfName } = await call(documentRoutes.upload, { file: content, query: { name } });
  return { id, description: '', pdfName: pdfName ?? name };
}

/** Uploads into a form's list one file after another, so that they keep the order chosen. */
export function useUploads(files: DraftFile[], setFiles: (files: DraftFile[]) => void): Uploads {
  const t = useText(attachmentsText);
  const [unfinished, setUnfinished] = useState<Upload[]>([]);
  const arrived = useEffectEvent((uploaded: DraftFile) => setFiles([...files, uploaded]));
  const update = (key: string, change: Partial<Upload>): void =>
    setUnfinished((all) => all.map((one) => (one.key === key ? { ...one, ...change } : one)));
  const drop = (key: string): void => setUnfinished((all) => all.filter((one) => one.key !== key));

  const { key, file } = unfinished.find(({ error }) => !error) ?? {};
  useEffect(() => {
    if (!key || !file) return undefined;
    const stop = new AbortController();
    const { signal } = stop;
    send(file, signal, (progress) => update(key, { progress })).then(
      (uploaded) => {
        if (signal.aborted) return;
        arrived(uploaded);
        drop(key);
      },
      (error: unknown) => signal.aborted || update(key, { error }),
    );
    return () => stop.abort();
  }, [key, file]);

  const add = (chosen: ChosenFile[]): void => {
    const added = chosen.map((picked) => ({ key: newId(), file: picked, progress: 0 }));
    setUnfinished((all) => [...all, ...added]);
  };
  const holdingUp = unfinished.find(({ error }) => error) ?? unfinished[0];
  const state = holdingUp?.error ? 'failed' : 'waiting';
  return {
    files,
    setFiles,
    unfinished,
    obstacle: holdingUp && t(`${state}.${holdingUp.file.pdfName ? 'pdf' : 'photo'}`),
    add,
    retry(upload) {
      drop(upload.key);
      add([upload.file]);
    },
    cancel: (upload) => drop(upload.key),
  };
}
