import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Page } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';
import { uuid } from '@scheduling/domain/api/primitives';
import { object, type Shape } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

export interface PageOrder<Row> {
  /** The table whose `id` breaks ties. */
  table: string;
  /** A column of `table` that the query selects under the same name. */
  sortKey: keyof Row & string;
  /** Checks the sort value inside a cursor, which a client could have altered. */
  sortShape: Shape;
  direction?: 'asc' | 'desc';
}

export interface PageRequest {
  limit?: number;
  cursor?: string;
}

const UUID_LENGTH = 36;

function encodeCursor(id: string, sortValue: unknown): string {
  return Buffer.from(id + String(sortValue)).toString('base64url');
}

function decodeCursor(cursor: string, sortShape: Shape) {
  const decoded = Buffer.from(cursor, 'base64url').toString();
  const position = { id: decoded.slice(0, UUID_LENGTH), sortValue: decoded.slice(UUID_LENGTH) };
  if (validate(object({ id: uuid, sortValue: sortShape }), position).isValid) return position;
  throw new ApiError('invalid_input', { fields: { cursor: 'Use a cursor from an earlier page' } });
}

/** Keyset pagination: a deep page costs the same as the first, and inserts do not shift pages. */
export async function selectPage<
  Database,
  Table extends keyof Database,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Database, Table, Row>,
  { table, sortKey, sortShape, direction = 'asc' }: PageOrder<NoInfer<Row>>,
  { limit = limits.pageSize, cursor }: PageRequest,
): Promise<Page<Row[]>> {
  const sortColumn = sql.ref(`${table}.${sortKey}`);
  const idColumn = sql.ref(`${table}.id`);
  let pageQuery = query.orderBy(sortColumn, direction).orderBy(idColumn, direction);
  if (cursor !== undefined) {
    const { id, sortValue } = decodeCursor(cursor, sortShape);
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sortColumn}, ${idColumn}) ${operator} (${sortValue}, ${id})`,
    );
  }

  const rows = (await pageQuery.limit(limit + 1).execute()) as Row[];
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor(lastItem.id, lastItem[sortKey]) : null };
}
