import { FUNCTIONS_REGION } from '@sabacho/functions/models/region.js';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function openFirebase({ settings, persistence, name }) {
  const app = initializeApp(settings, name);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
