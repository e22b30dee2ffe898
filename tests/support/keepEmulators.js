import { startEmulators } from '../../dev/server/emulators.js';
import { ports } from './ports.js';

const { stop } = await startEmulators({ ports });
process.on('SIGINT', stop).on('SIGTERM', stop);
console.log(`The test emulators are running (process ${process.pid}). Ctrl-C stops them.`);
