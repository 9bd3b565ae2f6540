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
  updateCache?: (queryClient: QueryClient, output: EndpointOutput<E>) => void;
};

/**
 * Writes through an endpoint, then reloads whatever is on screen, so no feature has to list what
 * its write invalidates. A conflict reloads too: it means that the screen was out of date.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError, updateCache }: MutationOptions<E> = {},
) {
  const { api, queryClient } = useServices();
  const isMounted = useIsMounted();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    onSuccess(output, ...details) {
      updateCache?.(queryClient, output);
      // It usually navigates, which would close another screen once the user has left this one.
      return isMounted() && onSuccess?.(output, ...details);
    },
    onError,
    async onSettled(_output, error) {
      if (updateCache && !error) return;
      if (hasErrorCode(error, 'unreachable')) return;
      const pathPrefix = error ? '' : (endpoint.affectedPathPrefix ?? '');
      await queryClient.invalidateQueries({
        predicate: ({ queryKey: [path] }) => String(path).startsWith(pathPrefix),
      });
    },
  });
}
