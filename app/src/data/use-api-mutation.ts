import { type QueryClient, useMutation, type UseMutationOptions } from '@tanstack/react-query';

import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';

import { hasErrorCode } from './request-error';
import { useServices } from './services';
import { useIsMounted } from './use-is-mounted';

export type MutationOptions<E extends Endpoint> = Pick<
  UseMutationOptions<EndpointOutput<E>, Error, EndpointInput<E>>,
  'onSuccess' | 'onError'
> & {
  /** Runs in place of the reload after a successful write. */
  updateCache?: (queryClient: QueryClient, output: EndpointOutput<E>) => unknown;
};

const reloadQueries = (queryClient: QueryClient) => queryClient.invalidateQueries();

/**
 * Writes through an endpoint, then reloads whatever is on screen, so no feature has to list what
 * its write invalidates. A conflict reloads too: it means that the screen was out of date.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError, updateCache = reloadQueries }: MutationOptions<E> = {},
) {
  const { api, queryClient } = useServices();
  const isMounted = useIsMounted();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    // It usually navigates, which would close another screen once the user has left this one.
    onSuccess: (...result) => isMounted() && onSuccess?.(...result),
    onError,
    async onSettled(output, error) {
      if (!error) await updateCache(queryClient, output as EndpointOutput<E>);
      else if (!hasErrorCode(error, 'unreachable')) await reloadQueries(queryClient);
    },
  });
}
