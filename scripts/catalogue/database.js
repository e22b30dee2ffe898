import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { ImportError } from './errors.js';

// Where `npm run dev` runs Firestore.
const DEV_PROJECT_ID = 'demo-sabacho';
const DEV_EMULATOR_HOST = '127.0.0.1:7402';
const EMULATOR_DEADLINE_MS = 5000;

async function openEmulator(projectId, host) {
  // Asked first, because the SDK would retry a closed port for minutes without a word.
  await fetch(`http://${host}/`, { signal: AbortSignal.timeout(EMULATOR_DEADLINE_MS) }).catch(
    () => {
      throw new ImportError(
        `No Firestore emulator is listening at ${host}. Start it with "npm run dev", or use --dry-run or --project ID.`,
      );
    },
  );
  // An emulator needs no credentials, so the SDK is kept from searching the network for them.
  Object.assign(process.env, { FIRESTORE_EMULATOR_HOST: host, METADATA_SERVER_DETECTION: 'none' });
  return {
    db: getFirestore(initializeApp({ projectId })),
    description: `${projectId} on the emulator at ${host}`,
  };
}

async function openProject(projectId) {
  const credential = applicationDefault();
  await credential.getAccessToken().catch((error) => {
    throw new ImportError(
      `Cannot sign in to ${projectId}. Run "gcloud auth application-default login". ${error.message}`,
    );
  });
  return {
    db: getFirestore(initializeApp({ projectId, credential })),
    description: `the project ${projectId}`,
  };
}

/** As in Firebase's own tools, FIRESTORE_EMULATOR_HOST or a demo- project means an emulator. */
export function openDatabase(projectId = DEV_PROJECT_ID) {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  return host || projectId.startsWith('demo-')
    ? openEmulator(projectId, host || DEV_EMULATOR_HOST)
    : openProject(projectId);
}
