import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { watchLifecycle } from './lifecycle.js';
import { photos } from './photos.js';

// A phone without a vibration motor rejects, and nothing depends on the buzz.
const quietly = (promise) => void promise.catch(() => {});

quietly(SplashScreen.preventAutoHideAsync());

/** The parts of the platform that both entries use as they are. */
export const commonDevice = {
  appVersion: Constants.expoConfig?.version,
  storage: AsyncStorage,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  copyText: setStringAsync,
  hideSplash: SplashScreen.hide,
  useLocales,
  watchLifecycle,
  photos,
  links: {
    to: (path) => Linking.createURL(path),
    openInBrowser: (url) => Linking.openURL(url),
    onArrival(listener) {
      const subscription = Linking.addEventListener('url', listener);
      return () => subscription.remove();
    },
  },
  haptics: {
    tick: () => quietly(Haptics.selectionAsync()),
    success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  },
};
