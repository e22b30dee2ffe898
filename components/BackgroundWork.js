import { useClockSync } from '../hooks/clock.js';
import { usePushMessages } from '../hooks/connections.js';
import { useAutomaticCatchUp } from '../hooks/connectivity.js';

/** What goes on whichever screen is showing. */
export function BackgroundWork() {
  useAutomaticCatchUp();
  useClockSync();
  usePushMessages();
  return null;
}
