import type { TestProject } from 'vitest/node';

import { dropDatabase, ensureDatabase } from '@scheduling/dev/server/local-postgres';

import { migrate } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { runEntryPoint } from '../../src/startup-error';

/** Migrates one database for the whole run. Each test file clones it. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `scheduling_test_${process.pid}`;
  await runEntryPoint(async () =>
    migrate(await ensureDatabase(templateName), createLogger('warn')),
  );
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
