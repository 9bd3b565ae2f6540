import { limits } from './limits';
import { integer, opaqueString } from './primitives';
import { optional } from './shape';

/** Set on a paged response when more items follow. Its value is the next request's `cursor`. */
export const NEXT_CURSOR_HEADER = 'next-cursor';

export const pagingFields = {
  limit: optional(integer(1, limits.pageSize)),
  cursor: optional(opaqueString),
};
