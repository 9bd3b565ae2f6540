import { execFileSync } from 'node:child_process';

import { dropDatabase, ensureDatabase } from '@scheduling/dev/server/local-postgres';
import { migrate } from '@scheduling/server/src/db/migrate';
import { createLogger } from '@scheduling/server/src/logger';
import { runEntryPoint } from '@scheduling/server/src/startup-error';

// Writes Kysely's table types from a freshly migrated database. `--verify` only compares them.

await runEntryPoint(async () => {
  const databaseName = `scheduling_types_${process.pid}`;
  const url = await ensureDatabase(databaseName);
  try {
    await migrate(url, createLogger('warn'));
    execFileSync(
      'kysely-codegen',
      [
        `--url=${url}`,
        '--dialect=postgres',
        '--camel-case',
        '--include-pattern=public.*',
        '--type-mapping={"timestamptz":"string","date":"string"}',
        '--out-file=server/src/db/schema.generated.ts',
        '--log-level=error',
        ...process.argv.slice(2),
      ],
      { stdio: 'inherit' },
    );
  } finally {
    await dropDatabase(databaseName);
  }
});
