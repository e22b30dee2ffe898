/** The release's settings. Expo inlines each `process.env.EXPO_PUBLIC_…` that is spelt out in full. */
export function readSettings() {
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
  };
  const missing = Object.keys(values).filter((name) => !values[name]);
  if (missing.length > 0) {
    throw new Error(
      `Sabacho cannot start without ${missing.join(', ')}. Copy .env.example to .env, fill it in and build again.`,
    );
  }
  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    sentryDsn: values.EXPO_PUBLIC_SENTRY_DSN,
    supportUrl: values.EXPO_PUBLIC_SUPPORT_URL,
  };
}
