import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { openEmulatedFirebase } from '../../dev/emulatedFirebase.js';
import { LOOPBACK } from '../../dev/server/environment.js';
import { createBackend } from '../../services/backend.js';
import { createServices } from '../../services/index.js';
import { memoryDevice } from './memoryDevice.js';
import { ports } from './ports.js';
import { REQUESTS } from './signal.js';

/**
 * The app's own services in Node, on the test emulators, signed in as `player` when given.
 * Passing a closed phone's `device` restarts it. `wrapBackend` lets a test count or break
 * requests, and `platform(backend)` adds the device parts that it needs.
 */
export async function openPhone({
  player,
  device = memoryDevice(player?.key),
  wrapBackend = (backend) => backend,
  platform = () => ({}),
} = {}) {
  const firebase = openEmulatedFirebase({
    host: LOOPBACK,
    ports,
    persistence: inMemoryPersistence,
    name: randomUUID(),
  });
  const backend = wrapBackend(createBackend(firebase));
  if (player) await restoreAuth(firebase, await device.keyStore.read());

  const crashes = [];

  async function launch() {
    let isKilled = false;
    const whileRunning = (part, methods) => stoppable(() => isKilled, part, methods);
    const services = createServices({
      backend: whileRunning(backend, REQUESTS),
      storage: whileRunning(device.storage),
      keyStore: whileRunning(device.keyStore),
      randomBytes,
      crashReporter: { capture: (error) => void crashes.push(error) },
      ...platform(backend),
    });
    await services.ready;
    await setImmediate();

    return {
      ...services,
      device,
      crashes,

      async close() {
        if (!isKilled) await services.listCache.saved();
        services.queryClient.clear();
        await deleteApp(firebase.app);
      },

      /** Kills the app, with no time to save anything, and resolves to the one that starts next. */
      relaunch() {
        isKilled = true;
        return launch();
      },
    };
  }
  return launch();
}

/** `part`, whose `methods` do nothing and never answer once `isStopped()`. */
function stoppable(isStopped, part, methods = Object.keys(part)) {
  const guarded = { ...part };
  for (const name of methods) {
    guarded[name] = (...values) => (isStopped() ? new Promise(() => {}) : part[name](...values));
  }
  return guarded;
}

// A real phone starts with Firebase's stored user; in Node that user is kept only in memory.
async function restoreAuth(firebase, key) {
  const { token } = await createBackend(firebase).call('issueToken', { key }, { ms: 60_000 });
  await signInWithCustomToken(firebase.auth, token);
}
