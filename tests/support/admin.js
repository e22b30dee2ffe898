import { randomBytes } from 'node:crypto';
import { seedPlayer } from '../../dev/seed/player.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { ports } from './ports.js';

export const { db, auth } = openEmulatedAdmin(ports);

/** Tests share one database, so each makes its own players and ids. */
export const unique = (prefix) => `${prefix}${randomBytes(4).toString('hex')}`;

export const newPlayer = (profile = {}) =>
  seedPlayer(db, { profile: { displayName: unique('Player '), regions: ['13'], ...profile } });
