import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../services/firebase.js';
import { PROJECT_ID } from './ports.js';

export function openEmulatedFirebase({ host, ports, persistence, name }) {
  // The SDK logs going offline as an error, and Expo would cover the app's own banner with it.
  setLogLevel('silent');
  const settings = { projectId: PROJECT_ID, apiKey: 'emulator' };
  const firebase = openFirebase({ settings, persistence, name });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
