import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';

import type { Db } from './transaction-driver';

/** Refers to the field `name` of the values that each execution passes. */
export type GetParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => Expression<Values[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

/**
 * Builds and compiles a query once, on its first execution. Only the most frequent requests need
 * this; the SQL text cannot depend on the values.
 */
export function precompileQuery<Values, Row>(
  buildQuery: (db: Db, getParameter: GetParameter<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    compiledQuery ??= buildQuery(db, (name) => sql`${new Placeholder(name)}`).compile();
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
