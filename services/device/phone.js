import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { keyStore } from './keyStore.js';
import { location } from './location.js';
import { PinMap } from './PinMap.js';
import { share } from './share.js';
import { WebPage } from './WebPage.js';

/** The parts of the platform that need a phone. */
export const phoneDevice = {
  authPersistence: getReactNativePersistence(AsyncStorage),
  keyStore,
  location,
  share,
  PinMap,
  WebPage,
};
