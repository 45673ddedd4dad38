const { transform } = require('jest-expo/ios/jest-preset');

// These packages publish ES modules or uncompiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/',
  '@shopify/flash-list',
  'lucide-react-native',
  'firebase/',
  '@firebase/',
];

function defineProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: testPatterns.map(
      pattern => `<rootDir>/__tests__/${pattern}/**/*.test.{js,jsx}`,
    ),
    testEnvironment: '<rootDir>/__tests__/support/app/environment.js',
    setupFiles: ['<rootDir>/__tests__/support/app/setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineProject('ios', ['src', 'acceptance']),
    defineProject('android', ['src/native']),
  ],
};
