import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  type SelectionNode,
  type SelectQueryBuilder,
  sql,
} from 'kysely';

import type { Db } from './transaction-driver';

/** `typeMarker` is never set at runtime. */
type JsonText<Value> = string & { readonly typeMarker?: Value };

/** JSON text that PostgreSQL built. It is sent as it is, without parsing it in Node. */
export class SerializedJson<Value> {
  constructor(readonly text: JsonText<Value>) {}
}

function getColumnName({ selection }: SelectionNode): string {
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias)) return selection.alias.name;
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column)) {
    return selection.column.column.name;
  }
  throw new Error('selectJsonArray needs a `query` that names its columns, without selectAll()');
}

export function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Aggregates the rows of `query`, in order, into one JSON array. Read it with `toSerializedJson`. */
export function selectJsonArray<Database, Table extends keyof Database, Row>(
  db: Db,
  query: SelectQueryBuilder<Database, Table, Row>,
) {
  const { selections = [] } = query.toOperationNode();
  // Raw, because CamelCasePlugin would convert identifiers back to snake case.
  const keys = selections.map((selection) => sql.raw(`"${toCamelCase(getColumnName(selection))}"`));
  return db.selectNoFrom(
    sql<JsonText<Row[]>>`(select coalesce(json_agg(json_row)::text, '[]')
      from ${query} as json_row (${sql.join(keys)}))`.as('json'),
  );
}

export function toSerializedJson<Value>([row]: { json: JsonText<Value> }[]): SerializedJson<Value> {
  if (!row) throw new Error('toSerializedJson expected the one row of selectJsonArray');
  return new SerializedJson(row.json);
}
