const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/app';

// These packages publish Flow source, which needs Babel.
const FLOW_PACKAGES = [
  'react-native/',
  '@react-native/',
  '@react-native-community/datetimepicker/',
  'react-native-blob-util/',
  'react-native-pdf/',
].join('|');

// These packages publish ES modules or uncompiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'firebase/',
  '@firebase/',
].join('|');

function getEsbuildOptions(platform) {
  return {
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    // As under Babel, a field that only declares a type must not reset the inherited value.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  };
}

function defineProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: testPatterns.map(
      pattern => `<rootDir>/__tests__/${pattern}/**/*.test.{js,jsx}`,
    ),
    testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
    setupFiles: [`${SUPPORT_DIRECTORY}/setup.js`],
    // esbuild is much faster than the preset's Babel transform, which takes every other file.
    transform: {
      [`/node_modules/(?!${FLOW_PACKAGES}).+\\.(mjs|[jt]sx?)$`]: [
        `${SUPPORT_DIRECTORY}/esbuild-transformer.js`,
        getEsbuildOptions(platform),
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  // Acceptance files that run in parallel contend for the Firestore emulator's transaction locks.
  maxWorkers: 1,
  testTimeout: 120_000,
  projects: [
    defineProject('ios', ['src', 'acceptance']),
    defineProject('android', ['src/native']),
  ],
};
