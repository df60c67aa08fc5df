import { imageRoutes } from '@rare/core/contract/images';
import { useEffect, useEffectEvent, useState } from 'react';
import { uploading } from '../api/upload';
import type { LocalFile } from '../files/pick-file';
import { newId } from '../ids';

/** A photo on its way to the server, or one that did not get there. */
export interface Upload {
  key: string;
  image: LocalFile;
  progress: number;
  error?: unknown;
}

export interface Uploads {
  unfinished: Upload[];
  add(images: LocalFile[]): void;
  retry(upload: Upload): void;
  cancel(upload: Upload): void;
}

/** Uploads one photo after another, so that they arrive in the order in which they were chosen. */
export function useUploads(onUploaded: (imageId: string) => void): Uploads {
  const [unfinished, setUnfinished] = useState<Upload[]>([]);
  const arrived = useEffectEvent(onUploaded);
  const update = (key: string, change: Partial<Upload>): void =>
    setUnfinished((all) => all.map((one) => (one.key === key ? { ...one, ...change } : one)));
  const drop = (key: string): void => setUnfinished((all) => all.filter((one) => one.key !== key));

  const { key, image } = unfinished.find(({ error }) => !error) ?? {};
  useEffect(() => {
    if (!key || !image) return undefined;
    const stop = new AbortController();
    const { signal } = stop;
    const onProgress = (progress: number): void => update(key, { progress });
    uploading({ file: image, signal, onProgress })(imageRoutes.upload, {
      file: image.content,
    }).then(
      ({ id }) => {
        if (signal.aborted) return;
        arrived(id);
        drop(key);
      },
      (error: unknown) => signal.aborted || update(key, { error }),
    );
    return () => stop.abort();
  }, [key, image]);

  const add = (images: LocalFile[]): void => {
    const added = images.map((picked) => ({ key: newId(), image: picked, progress: 0 }));
    setUnfinished((all) => [...all, ...added]);
  };
  return {
    unfinished,
    add,
    retry(upload) {
      drop(upload.key);
      add([upload.image]);
    },
    cancel: (upload) => drop(upload.key),
  };
}
