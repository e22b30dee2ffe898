import which from 'which';
import { LOOPBACK } from '../../../dev/server/environment.js';
import { ports } from '../../support/ports.js';

export const APP_ORIGIN = `http://${LOOPBACK}:${ports.app}`;

const executablePath = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error('Chromium is missing. Put `chromium` on PATH, or set CHROMIUM to its path.');

export const LAUNCH_OPTIONS = {
  executablePath,
  // No name resolves: offline, Firestore probes a Google address.
  args: [
    '--disable-background-networking',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
  ],
};
