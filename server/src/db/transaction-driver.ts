import {
  CamelCasePlugin,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';

import type { DB } from './schema';

/** A query builder bound to one open transaction. */
export type Db = Kysely<DB>;

const MAX_PREPARED_STATEMENTS = 1_000;
const statementNames = new Map<string, string>();

function getStatementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

function rejectUnsupported(): never {
  throw new Error('Db supports neither nested transactions nor streaming');
}

const resolveNothing = () => Promise.resolve();
const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/**
 * Kysely's own driver neither prepares statements nor lets queries share a round trip. This one
 * does both: queries that are started together are pipelined on `client`.
 */
export function bindDb(client: pg.ClientBase): { db: Db; unbind: () => void } {
  let isBound = true;

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      // By now the client may be running another caller's transaction.
      if (!isBound) throw new Error('A query was started after its transaction had ended');
      const name = getStatementName(sql);
      const { rows, rowCount } = await client.query({ name, text: sql, values: [...parameters] });
      return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    },
    streamQuery: rejectUnsupported,
  };

  const driver: Driver = {
    init: resolveNothing,
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: resolveNothing,
    destroy: resolveNothing,
    beginTransaction: rejectUnsupported,
    commitTransaction: rejectUnsupported,
    rollbackTransaction: rejectUnsupported,
  };

  const db = new Kysely<DB>({
    plugins,
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (kysely) => new PostgresIntrospector(kysely),
    },
  });

  return {
    db,
    unbind: () => {
      isBound = false;
    },
  };
}
