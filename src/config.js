/**
 * Returns the production settings, and throws with the names of any that are missing.
 * Expo inlines a variable only where its full name is written, so each is spelled out.
 */
export function readConfig() {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
  const missingNames = Object.keys(settings).filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing configuration: ${missingNames.join(', ')}. See .env.example.`,
    );
  }
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
  };
}
