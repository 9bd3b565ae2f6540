import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../build/run-expo';

import { RELEASE_ENVIRONMENT } from './prebuild';

// Source maps name each module by its path from the repository root.
const ENTRY_BY_PLATFORM = {
  ios: '/app/index.ts',
  android: '/app/index.ts',
  web: '/app/index.web.ts',
};
const FORBIDDEN_MODULE = /^\/(dev|server|e2e|(app|domain)\/test)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function listBundledModules(bundleDirectory: string): Promise<string[]> {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  return sourceMaps.flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

/** Exports the production bundles, and reports each module in them that must not be released. */
export async function findBundleProblems(outputDirectory: string): Promise<string[]> {
  const options = ['--platform', 'all', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  await runExpo(['export', ...options], { env: RELEASE_ENVIRONMENT });

  const problems = [];
  for (const [platform, entry] of Object.entries(ENTRY_BY_PLATFORM)) {
    const modules = await listBundledModules(
      path.join(outputDirectory, '_expo/static/js', platform),
    );
    // If the path format changed, FORBIDDEN_MODULE would match nothing and the check would pass.
    if (!modules.includes(entry)) problems.push(`The ${platform} source maps do not list ${entry}`);
    for (const name of modules.filter((candidate) => FORBIDDEN_MODULE.test(candidate)))
      problems.push(`The ${platform} bundle contains ${name}`);
  }
  return problems;
}
