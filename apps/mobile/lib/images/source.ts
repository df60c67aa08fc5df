import { urlOf } from '@rare/core/contract/client';
import { imageRoutes, type ImageSize } from '@rare/core/contract/images';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRecordsAccount } from '../account/session';
import { API_ORIGIN } from '../api/address';
import { accessToken } from '../api/tokens';
import type { LoadedImage } from './source-types';

/** The image view fetches it with the bearer token. It cannot say why it failed, so the token is renewed once. */
export function useImageSource(id: string, size: ImageSize): LoadedImage {
  const accountId = useRecordsAccount() ?? '';
  const [failures, setFailures] = useState<(string | undefined)[]>([]);
  const refused = failures.length === 1 ? failures[0] : undefined;
  const { data: token, isError } = useQuery({
    queryKey: ['image-token', id, size, refused],
    queryFn: () => accessToken(accountId, refused),
    gcTime: 0,
  });
  const uri = API_ORIGIN + urlOf(imageRoutes.read, { params: { id }, query: { size } });
  const headers = { Authorization: `Bearer ${token}` };
  return {
    source: token ? { uri, headers, cacheKey: `${accountId}:${id}:${size}` } : undefined,
    failed: isError || failures.length > 1,
    onError: () => setFailures([...failures, token]),
  };
}
