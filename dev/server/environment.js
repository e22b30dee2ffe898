import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const LOOPBACK = '127.0.0.1';

/** Keeps Expo and Google's libraries from looking for anything beyond this computer. */
export const LOCAL_ONLY_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
