import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { findBundleProblems } from './check-native/bundles';
import { findPermissionProblems } from './check-native/permissions';
import { generateNativeProjects } from './check-native/prebuild';

// Inside the repository, so that Node resolves the config plugins from the root node_modules.
const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../.data');

function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${checkName}: ${problems.length === 0 ? 'passed' : 'failed'}`);
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

await mkdir(DATA_DIRECTORY, { recursive: true });
const temporaryDirectory = await mkdtemp(path.join(DATA_DIRECTORY, 'check-native-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  await generateNativeProjects(projectDirectory);
  reportProblems('Permissions', await findPermissionProblems(projectDirectory));
  reportProblems('Bundles', await findBundleProblems(path.join(temporaryDirectory, 'export')));
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
