import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions';
import { onCall } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from './models/region.js';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 20 });

export const serverTime = onCall(() => ({ now: Date.now() }));
