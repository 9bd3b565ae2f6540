import { readFile } from 'node:fs/promises';

import configPlugins from 'expo/config-plugins.js';

import { listAndroidPermissions } from './android-manifests';

/** Each permission that the app needs, with its purpose. */
const EXPECTED_PERMISSIONS = {
  Android: {
    'android.permission.ACCESS_NETWORK_STATE': 'detecting a lost connection',
    'android.permission.CAMERA': 'photographing documents',
    'android.permission.INTERNET': 'API requests',
    'android.permission.POST_NOTIFICATIONS': 'showing pushes',
    'android.permission.VIBRATE': 'vibrating on a push',
    'android.permission.WAKE_LOCK': 'receiving a push while the device sleeps',
  },
  iOS: {
    NSCameraUsageDescription: 'photographing documents',
    NSLocalNetworkUsageDescription: 'the development client, which removes it from a release',
    NSPhotoLibraryUsageDescription: 'picking a photo of a document',
  },
};

async function listIosPermissions(projectDirectory: string): Promise<string[]> {
  const infoPlistPath = configPlugins.IOSConfig.Paths.getInfoPlistPath(projectDirectory);
  return (await readFile(infoPlistPath, 'utf8')).match(/(?<=<key>)\w+UsageDescription/g) ?? [];
}

function comparePermissions(platform: keyof typeof EXPECTED_PERMISSIONS, actual: string[]) {
  const expected = EXPECTED_PERMISSIONS[platform];
  return [
    ...actual
      .filter((name) => !(name in expected))
      .map((name) => `${platform} requests ${name}, which the app does not use`),
    ...Object.entries(expected)
      .filter(([name]) => !actual.includes(name))
      .map(([name, purpose]) => `${platform} lacks ${name}, which is needed for ${purpose}`),
  ];
}

export async function findPermissionProblems(projectDirectory: string): Promise<string[]> {
  return [
    ...comparePermissions('Android', await listAndroidPermissions(projectDirectory)),
    ...comparePermissions('iOS', await listIosPermissions(projectDirectory)),
  ];
}
