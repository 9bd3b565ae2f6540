import { contract } from '@scheduling/domain/api/contract';

import type { TestServer } from './start-test-server';
import { createTestCompany } from './test-company';

const sampleTables = import.meta.glob('../access-samples/*.ts', { eager: true, import: 'default' });

/**
 * A valid input for each operation. A sample is `(company, server, caller) => input`, or has:
 * - `buildInput`: that function;
 * - `getCaller`: `(company, server) => caller`, by default the guard or, if required, the manager;
 * - `isSharedWithColleagues`: true when any guard of the company may send the same input;
 * - `hasNewId`: true when the input's id is made by the client and names no stored record.
 */
export const accessSamples = Object.assign({}, ...Object.values(sampleTables));

/** Creates a company with one shift, and the operation's rightful caller and input within it. */
export async function prepareSample(server: TestServer, operationName: string) {
  const entry = accessSamples[operationName];
  if (!entry) throw new Error(`Add a sample for ${operationName} to server/test/access-samples/`);
  const {
    buildInput,
    getCaller = ({ manager, guard }) =>
      contract[operationName].access === 'manager' ? manager : guard,
    isSharedWithColleagues = false,
    hasNewId = false,
  } = typeof entry === 'function' ? { buildInput: entry } : entry;

  const testCompany = await createTestCompany(server);
  const company = { ...testCompany, shift: await testCompany.addShift() };
  const caller = await getCaller(company, server);
  return {
    company,
    caller,
    input: await buildInput(company, server, caller),
    isSharedWithColleagues,
    hasNewId,
  };
}
