import {
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';

import type { DB } from './schema';
import type { Db } from './transaction-driver';

/** Unlike `in (…)`, this is one prepared statement for any number of values, none included. */
export function anyOf<Value>(values: readonly Value[]): Expression<Value> {
  return sql<Value>`any(${values})`;
}

/**
 * Matches a company's rows, or those of them whose `column` is among `ids`. No index serves `is not
 * distinct from`. That keeps the planner off the company's index, which it prefers while its
 * statistics still show a newly planned period as empty.
 */
export function matchesCompanyRows(
  companyId: string,
  column: string,
  ids: readonly string[] | undefined,
): Expression<SqlBool> {
  return ids
    ? sql<SqlBool>`company_id is not distinct from ${companyId} and ${sql.ref(column)} = ${anyOf(ids)}`
    : sql<SqlBool>`company_id = ${companyId}`;
}

/** Matches `search` as literal text anywhere in `columns`, ignoring case and accents. */
export function containsText(columns: string[], search: string): Expression<SqlBool> {
  const columnText = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql<SqlBool>`strpos(lower(unaccent(${columnText})),
    lower(unaccent(${search}::text collate "und-x-icu"))) > 0`;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Inserts any number of rows with one parameter; a VALUES list is limited to 65,535. Every row must
 * have the keys of the first.
 */
export async function insertRows<Table extends keyof DB>(
  db: Db,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = sql.join(Object.keys(firstRow).map((key) => sql.ref(key)));
  await sql`insert into ${sql.table(table)} (${columns})
    select ${columns} from ${toRecordSet(table, rows)}`.execute(db);
}

/** Updates any number of rows, found by `id`, in one statement. */
export async function updateRows<Table extends keyof DB>(
  db: Db,
  table: Table,
  rows: (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const assignments = Object.keys(firstRow)
    .filter((key) => key !== 'id')
    .map((key) => sql`${sql.ref(key)} = ${sql.ref(`source.${key}`)}`);
  await sql`update ${sql.table(table)} as target set ${sql.join(assignments)}
    from ${toRecordSet(table, rows)} as source where target.id = source.id`.execute(db);
}

function toRecordSet(table: keyof DB, rows: Record<string, unknown>[]) {
  const columnNames = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(columnNames.map(([key, column]) => [column, row[key]])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Inlines an enum value. Under row-level security, a parameter would rule out a partial index. */
export function matchesEnum(column: string, value: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = ${sql.lit(value)}`;
}

export async function countRows<Database, Table extends keyof Database>(
  query: SelectQueryBuilder<Database, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)::integer`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
