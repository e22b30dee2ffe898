import { browserLocalPersistence } from 'firebase/auth';
import { keepCoveredScreensLaidOut } from './coveredScreens.js';
import { DrawnMap } from './DrawnMap.js';
import { FramedPage } from './FramedPage.js';
import { keyStore } from './keyStore.js';
import { browserLocation } from './location.js';
import { share } from './share.js';

keepCoveredScreensLaidOut();

/** What a browser has in place of services/device/phone.js. */
export const browserDevice = {
  authPersistence: browserLocalPersistence,
  keyStore,
  location: browserLocation,
  share,
  PinMap: DrawnMap,
  WebPage: FramedPage,
};
