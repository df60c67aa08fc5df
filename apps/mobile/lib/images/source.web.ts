import { imageRoutes, type ImageSize } from '@rare/core/contract/images';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '../api/call';
import type { LoadedImage } from './source-types';

/** An `<img>` cannot send the bearer token, so the image is fetched and shown from memory. */
export function useImageSource(id: string, size: ImageSize): LoadedImage {
  const { data: blob, isError } = useQuery({
    queryKey: [imageRoutes.read.path, id, size],
    queryFn: async () => (await call(imageRoutes.read, { params: { id }, query: { size } })).blob(),
    staleTime: Infinity,
    gcTime: 10 * MINUTE_MS,
  });
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!blob) return undefined;
    const address = URL.createObjectURL(blob);
    setUri(address);
    return () => URL.revokeObjectURL(address);
  }, [blob]);
  return { source: uri ? { uri } : undefined, failed: isError };
}
