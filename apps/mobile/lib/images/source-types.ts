import type { ImageSource } from 'expo-image';

export interface LoadedImage {
  source?: ImageSource;
  failed: boolean;
  onError?(): void;
}
