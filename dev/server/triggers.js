import { LOOPBACK } from './environment.js';

/** Runs `seed` with triggers off. The emulator would take minutes to run one for every document. */
export async function withoutTriggers(ports, seed) {
  const tellHub = (action) =>
    fetch(`http://${LOOPBACK}:${ports.hub}/functions/${action}BackgroundTriggers`, {
      method: 'PUT',
    });
  await tellHub('disable');
  try {
    return await seed();
  } finally {
    await tellHub('enable');
  }
}
