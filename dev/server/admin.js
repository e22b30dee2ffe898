import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '../ports.js';
import { LOCAL_ONLY_ENV, LOOPBACK } from './environment.js';

/** The Admin SDK on the local emulators. Triggers run only for the default project. */
export function openEmulatedAdmin(ports, projectId = PROJECT_ID) {
  Object.assign(process.env, LOCAL_ONLY_ENV, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
  const app = initializeApp({ projectId }, randomUUID());
  return { db: getFirestore(app), auth: getAuth(app) };
}
