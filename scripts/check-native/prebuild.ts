import { cp } from 'node:fs/promises';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from '../build/run-expo';

export const RELEASE_ENVIRONMENT = { EXPO_PUBLIC_SERVER_URL: 'https://shifts.example.com' };

/** Works on a copy of the app config, because `expo prebuild` rewrites package.json. */
export async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env: RELEASE_ENVIRONMENT });
}
