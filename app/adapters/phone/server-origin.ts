/** Metro inlines the variable at build time. `app.config.ts` has checked it. */
export function readServerOrigin(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built');
  return serverUrl.replace(/\/$/, '');
}
