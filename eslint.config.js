const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PHONE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-local-authentication',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-pdf',
  'react-native-permissions',
];

// Each zone reads: files in `target` may not import from `from`.
const IMPORT_ZONES = [
  {
    target: ['./src', './functions', './scripts', './App.jsx', './index.js'],
    from: ['./dev', './__tests__'],
  },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  {
    target: ['./src/screens', './src/components'],
    from: ['./src/lib', './src/native'],
  },
  { target: './src/components', from: './src/screens' },
  {
    target: ['./src/hooks', './src/contexts'],
    from: ['./src/screens', './src/native'],
  },
  { target: './src/lib', from: './src', except: ['./lib', './config.js'] },
  {
    target: './functions/domain',
    from: './functions',
    except: ['./domain', './node_modules'],
  },
  {
    target: ['./functions/extraction', './functions/redaction'],
    from: './functions',
    except: ['./domain', './extraction', './redaction', './node_modules'],
  },
  {
    target: './functions/storage',
    from: './functions',
    except: ['./domain', './platform', './storage', './node_modules'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.local', 'screenshots']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'App.jsx'],
    ignores: ['src/native/**'],
    rules: { 'no-restricted-imports': ['error', ...PHONE_ONLY_MODULES] },
  },
  {
    files: ['functions/{domain,extraction,redaction}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase*'] }] },
  },
  {
    files: ['src/**', 'functions/**', 'App.jsx', 'index.js'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{functions,dev,scripts,__tests__}/**', '*.config.{js,mjs}'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.vitest } },
  },
]);
