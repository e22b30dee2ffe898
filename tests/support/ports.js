import { portsFrom } from '../../dev/ports.js';

/** Apart from `npm run dev`'s ports, so tests never touch its data. */
export const ports = portsFrom(process.env.SABACHO_TEST_PORT ?? 7420);
