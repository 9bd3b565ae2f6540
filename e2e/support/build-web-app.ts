import path from 'node:path';

import { findChromium } from '@scheduling/dev/browser/launch-chromium';
import { runEntryPoint } from '@scheduling/server/src/startup-error';

import { buildWebApp } from '../../scripts/build/web-app';

/** Exports the production web app once. Set E2E_WEB_DIRECTORY to reuse an export. */
export default function buildWebAppForTests() {
  return runEntryPoint(async () => {
    findChromium();
    if (process.env.E2E_WEB_DIRECTORY) return;
    process.env.E2E_WEB_DIRECTORY = path.resolve('.data/e2e-web');
    await buildWebApp(process.env.E2E_WEB_DIRECTORY);
  });
}
