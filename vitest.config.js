import { defineConfig } from 'vitest/config';

// Vitest runs what Node can load as it is. Files named *.phone.test.js need Jest's phone presets.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.js'],
          exclude: ['**/node_modules/**', '.local/**', 'tests/*/**', '**/*.phone.test.js'],
          setupFiles: ['tests/support/seedProperties.js'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'backend',
          include: ['tests/{rules,functions,services}/**/*.test.js'],
          globalSetup: ['tests/support/ensureEmulators.js'],
          setupFiles: ['tests/support/seedProperties.js'],
          // The files share one database, and some of them count a public collection.
          poolOptions: { forks: { singleFork: true } },
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
      {
        test: {
          name: 'load',
          include: ['tests/load/**/*.test.js'],
          globalSetup: ['tests/support/ensureEmulators.js'],
          setupFiles: ['tests/support/seedProperties.js'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});
