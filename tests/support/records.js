import { HOUR_MS } from '@sabacho/functions/models/time.js';
import { sortBy } from 'es-toolkit';
import { starterRows } from '../../dev/seed/catalogue.js';
import { seedDays } from '../../dev/seed/records.js';
import { db, newPlayer } from './admin.js';

export const starterField = async (name = '東京サバゲパーク') =>
  (await starterRows('fields')).find((field) => field.name === name);

/** A new player who checked in at 東京サバゲパーク some hours ago. */
export async function playerAtField({ hoursAgo = 1, games = [] } = {}) {
  const player = await newPlayer();
  const day = { field: await starterField(), checkedInAt: Date.now() - hoursAgo * HOUR_MS, games };
  const [checkInId] = await seedDays(db, player.uid, [day]);
  return { ...player, checkInId, logPath: `/days/${checkInId}` };
}

export const closeWindow = ({ checkInId }) =>
  db
    .doc(`checkIns/${checkInId}`)
    .update({ checkedInAt: new Date(Date.now() - 13 * HOUR_MS), updatedAt: new Date() });

export async function storedFor({ uid }, collection) {
  const { docs } = await db.collection(collection).where('profileId', '==', uid).get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

/** The kills of each game that the server holds for a player, in play order. */
export async function storedKills(player) {
  const games = await storedFor(player, 'gameRecords');
  return sortBy(games, [({ playedAt, createdAt }) => (playedAt ?? createdAt).valueOf()]).map(
    ({ kills }) => kills,
  );
}
