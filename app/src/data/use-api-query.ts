import {
  hashKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';

import { readCacheEntry, writeCacheEntry } from './offline-cache';
import { useServices } from './services';

/** False inside a hidden tab, whose queries then wait until it is shown again. */
export const IsScreenShownContext = createContext(true);

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
>;

export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): readonly unknown[] {
  return [endpoint.path, input];
}

/** Reads an endpoint. One that is marked `isCachedOffline` paints from its last response first. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions<EndpointOutput<E>>,
): UseQueryResult<EndpointOutput<E>> {
  const { api, clock } = useServices();
  const queryKey = getQueryKey(endpoint, input);

  return useQuery({
    queryKey,
    queryFn: () =>
      api.call(endpoint, input).then((data) => {
        if (endpoint.isCachedOffline) writeCacheEntry(hashKey(queryKey), data, clock.now());
        return data;
      }),
    initialData: () => readCacheEntry(hashKey(queryKey))?.data as EndpointOutput<E>,
    initialDataUpdatedAt: () => readCacheEntry(hashKey(queryKey))?.updatedAt,
    subscribed: use(IsScreenShownContext),
    ...options,
  });
}
