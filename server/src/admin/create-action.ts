import { ApiError } from '@scheduling/domain/api/errors';
import type { Shape } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

import { openDatabase } from '../db/database';
import { createLogger } from '../logger';
import type { Transaction } from '../operation';
import type { Clock } from '../ports';
import { loadEnvironment, readDatabaseUrl } from '../settings';
import { StartupError } from '../startup-error';

function toFlag(optionName: string): string {
  return `--${optionName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

/** Builds a command's action: validate its options, run it as the system, print its result. */
export function createAction<Options>(
  clock: Clock,
  optionsShape: Shape<Options>,
  runCommand: (transaction: Transaction, options: Options) => Promise<string>,
) {
  return async (rawOptions: unknown): Promise<void> => {
    const options = validate(optionsShape, rawOptions);
    if (!options.isValid) {
      const problems = Object.entries(options.problems);
      throw new StartupError(
        problems.map(([name, problem]) => `${toFlag(name)}: ${problem}`).join('\n'),
      );
    }

    const database = await openDatabase(readDatabaseUrl(loadEnvironment()), createLogger('warn'));
    try {
      const now = clock.now();
      const output = await database.runAsSystem(now, (db) =>
        runCommand({ db, now }, options.value),
      );
      process.stdout.write(`${output}\n`);
    } catch (error) {
      throw error instanceof ApiError ? new StartupError(error.message) : error;
    } finally {
      await database.close();
    }
  };
}
