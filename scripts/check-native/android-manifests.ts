import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { APP_DIRECTORY } from '../build/run-expo';

interface GradleProject {
  sourceDir: string;
}

interface ExpoModules {
  modules: { projects?: GradleProject[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: GradleProject | null } }>;
}

// Some libraries keep a second manifest for Android Gradle plugin 8.
const MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/main/AndroidManifestNew.xml'];

function runAutolinking(command: string): unknown {
  const commandArguments = ['expo-modules-autolinking', command, '--platform=android', '--json'];
  return JSON.parse(
    execFileSync('npx', commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' }),
  );
}

function listAutolinkedProjects(): GradleProject[] {
  const { modules } = runAutolinking('resolve') as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeModules;
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
}

/** The permissions of a release, once the autolinked libraries' manifests are merged in. */
export async function listAndroidPermissions(projectDirectory: string): Promise<string[]> {
  const appProject = { sourceDir: path.join(projectDirectory, 'android/app') };
  const manifests = await Promise.all(
    [appProject, ...listAutolinkedProjects()]
      .flatMap(({ sourceDir }) => MANIFEST_PATHS.map((file) => path.join(sourceDir, file)))
      .filter((file) => existsSync(file))
      .map((file) => configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file)),
  );
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);

  const permissions = new Set(entries.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions];
}
