import { onAuthStateChanged, signOut } from 'firebase/auth';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { memoryDevice } from '../tests/support/memoryDevice.js';
import { dropped, gate } from '../tests/support/signal.js';
import { createServices } from './index.js';

// The emulator always answers, so a Firebase that is slow to name its stored user is played here.
vi.mock('firebase/auth', () => ({ onAuthStateChanged: vi.fn(), signOut: vi.fn() }));

test('on a dead signal the remembered player is in at once, and stays out after signing out', async () => {
  const firebaseStart = gate();
  signOut.mockReturnValue(firebaseStart.opened);
  const device = memoryDevice();
  device.items.set('preferences', JSON.stringify({ signedInUid: 'aki' }));
  const { session, ready } = createServices({
    ...device,
    backend: { auth: {}, status: createStore(() => ({})), call: dropped },
    crashReporter: { capture: vi.fn() },
  });
  await ready;
  expect(session.uid()).toBe('aki');

  const signingOut = session.signOut();
  const [, announce] = onAuthStateChanged.mock.lastCall;
  announce({ uid: 'aki' });
  firebaseStart.open();
  await signingOut;
  expect(session.uid()).toBeNull();
});
