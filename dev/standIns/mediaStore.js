import { createFirestoreMediaStore } from '../../services/profile/firestoreMediaStore.js';
import { controls } from '../controls.js';
import { createMemoryMediaStore } from './memoryMediaStore.js';

export const MEDIA_STORES = {
  firestore: { label: 'Firestore' },
  memory: { label: 'Fake' },
  slow: { label: 'Fake, slow', delayMs: 3000 },
  hanging: { label: 'Fake, hangs', delayMs: 60_000, fails: true },
  failing: { label: 'Fake, fails', fails: true },
};

/** The production store or the fake, as the dev panel chooses. */
export function createPanelMediaStore(backend) {
  const choice = () => controls.getState().mediaStore;
  const real = createFirestoreMediaStore(backend);
  const fake = createMemoryMediaStore(() => MEDIA_STORES[choice()]);
  const chosen = () => (choice() === 'firestore' ? real : fake);
  return {
    upload: (uri, path) => chosen().upload(uri, path),
    remove: (path) => chosen().remove(path),
    read: async (url) => (await fake.read(url)) ?? real.read(url),
  };
}
