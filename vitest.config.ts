import { defineConfig } from 'vitest/config';

// expo-server-sdk reads its address on import, so this test needs a process of its own.
const EXPO_NOTIFIER_TEST = 'server/test/notifications/expo-notifier.test.ts';

// Loading the server's modules again for each file would take longer than most files' tests.
const sharedOptions = { isolate: false, setupFiles: ['domain/test/support/seed-properties.ts'] };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'domain',
          include: ['domain/test/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'server',
          include: ['server/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
          exclude: [EXPO_NOTIFIER_TEST],
          globalSetup: ['server/test/support/template-database.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
      { test: { name: 'expo-notifier', include: [EXPO_NOTIFIER_TEST], testTimeout: 30_000 } },
    ],
  },
});
