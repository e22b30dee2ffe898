import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from './App.js';
import { createBackend } from './services/backend.js';
import { commonDevice } from './services/device/common.js';
import { startCrashReporter } from './services/device/crashReporter.js';
import { phoneDevice } from './services/device/phone.js';
import { push } from './services/device/push.js';
import { openFirebase } from './services/firebase.js';
import { createServices } from './services/index.js';
import { createFirestoreMediaStore } from './services/profile/firestoreMediaStore.js';
import { readSettings } from './services/settings.js';

const settings = readSettings();
const crashReporter = startCrashReporter(settings.sentryDsn);
const backend = createBackend(
  openFirebase({ settings: settings.firebase, persistence: phoneDevice.authPersistence }),
);

// Without its key, Google's map crashes an Android build. The screens then show the address alone.
const hasMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapKey;

const services = createServices({
  ...commonDevice,
  ...phoneDevice,
  backend,
  crashReporter,
  mediaStore: createFirestoreMediaStore(backend),
  push,
  supportUrl: settings.supportUrl,
  PinMap: hasMap ? phoneDevice.PinMap : null,
});

registerRootComponent(() => <App services={services} />);
