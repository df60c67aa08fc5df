import type { LocalFile } from '../files/pick-file';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  signal?: AbortSignal;
  /** The share that has been sent, from 0 to 1. */
  onProgress(share: number): void;
}

export interface Sent {
  status: number;
  body: string;
}
