import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '__tests__/**/*.emulator.test.js';
const FIREBASE_FREE_MODULES =
  /(?<!__tests__)\/functions\/(domain|extraction|redaction|reports\/pdf)\//;

// Server code runs under Vitest as native ES modules, as it does when deployed.
// App code needs the React Native presets: see jest.config.js.
export default defineConfig({
  test: {
    globals: true,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['__tests__/{functions,dev}/**/*.test.js'],
          exclude: [EMULATOR_TESTS],
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS, '__tests__/rules/**/*.test.js'],
          // One process runs the files in turn, and loads these modules once.
          poolOptions: { forks: { singleFork: true } },
          server: { deps: { external: [FIREBASE_FREE_MODULES] } },
        },
      },
      {
        extends: true,
        test: { name: 'browser', include: ['__tests__/browser/**/*.test.js'] },
      },
    ],
  },
});
