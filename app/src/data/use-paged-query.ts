import { useInfiniteQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { Endpoint, EndpointInput, Page } from '@scheduling/domain/api/endpoint';
import type { Infer, Shape } from '@scheduling/domain/api/shape';

import { useServices } from './services';
import { getQueryKey, IsScreenShownContext } from './use-api-query';

const PAGE_SIZE = 50;

type PagedEndpoint = Endpoint & { isPaged: true; output: Shape<unknown[]> };
type Item<E extends PagedEndpoint> = Infer<E['output']> extends (infer Element)[] ? Element : never;

function joinPages<Element>({ pages }: { pages: Page<Element[]>[] }): Element[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a paged endpoint as one growing list. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true } = {},
) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      api.call(endpoint, { limit: PAGE_SIZE, ...input, cursor }) as Promise<Page<Item<E>[]>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Item<E>>,
    enabled,
    subscribed: use(IsScreenShownContext),
  });
}
