import { startEmulators } from '../../dev/server/emulators.js';
import { LOOPBACK } from '../../dev/server/environment.js';
import { ports } from './ports.js';

/** Starts the emulators unless `npm run test:emulators` keeps them running. Returns the teardown. */
export default async function ensureEmulators() {
  const hub = await fetch(`http://${LOOPBACK}:${ports.hub}/emulators`).catch(() => null);
  if (hub?.ok) return () => {};
  return (await startEmulators({ ports })).stop;
}
