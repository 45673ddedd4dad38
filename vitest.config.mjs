import { defineConfig } from 'vitest/config';

const FIREBASE_FREE_MODULES =
  /(?<!__tests__)\/functions\/(domain|extraction|redaction|reports\/pdf)\//;

// Server code runs under Vitest as native ES modules, as it does when deployed.
// App code needs the React Native presets: see jest.config.js.
export default defineConfig({
  test: {
    include: ['__tests__/{browser,dev,functions,rules}/**/*.test.js'],
    globals: true,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    slowTestThreshold: 10_000,
    // One process runs the files in turn, and loads these modules once.
    poolOptions: { forks: { singleFork: true } },
    server: { deps: { external: [FIREBASE_FREE_MODULES] } },
  },
});
