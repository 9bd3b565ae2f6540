/** Metro inlines the variable when it bundles, which can be long after `app.config.ts` checked it. */
export function readServerOrigin(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built');
  if (!__DEV__ && !serverUrl.startsWith('https://'))
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release, got "${serverUrl}"`,
    );
  return serverUrl.replace(/\/$/, '');
}
