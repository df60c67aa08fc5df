import type { PickedImage } from './pick';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  image: PickedImage;
  signal: AbortSignal;
  /** The share that has been sent, from 0 to 1. */
  onProgress(share: number): void;
}

export interface Sent {
  status: number;
  body: string;
}
