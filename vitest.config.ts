import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['domain/test/**/*.test.ts'],
          setupFiles: ['domain/test/support/seed-properties.ts'],
        },
      },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
          setupFiles: ['domain/test/support/seed-properties.ts'],
          globalSetup: ['server/test/support/template-database.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
