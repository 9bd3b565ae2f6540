import type { Page } from '@scheduling/domain/api/endpoint';
import { assertNoProblem } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';

import type { PageRequest } from './paging';

/** Pages a list that is computed in full for each request. Its cursor is an index. */
export function pageArray<Item>(
  items: Item[],
  { limit = limits.pageSize, cursor = '0' }: PageRequest,
): Page<Item[]> {
  if (!/^\d+$/.test(cursor)) assertNoProblem('cursor', 'Use a cursor from an earlier page');
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
