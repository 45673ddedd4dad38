import { readConfig } from '../../src/config';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
    EXPO_PUBLIC_SENTRY_DSN: 'dsn',
  });
});

test('reads the settings from the environment', () => {
  expect(readConfig()).toEqual({
    firebaseOptions: {
      apiKey: 'api-key',
      appId: 'app-id',
      projectId: 'project-id',
    },
    sentryDsn: 'dsn',
  });
});

test('names a missing setting', () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';

  expect(readConfig).toThrow(
    'Missing configuration: EXPO_PUBLIC_FIREBASE_PROJECT_ID.',
  );
});
