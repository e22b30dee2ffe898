import { gameSchema } from '@sabacho/functions/models/game.js';
import { sortBy } from 'es-toolkit';
import { where } from 'firebase/firestore';

export const listGames = (backend, uid, ...constraints) =>
  backend.list('gameRecords', [where('profileId', '==', uid), ...constraints]);

/** In play order, and without the malformed games that the server's recount leaves out too. */
export const countedGames = (documents) =>
  sortBy(documents, [({ playedAt, createdAt }) => playedAt ?? createdAt]).filter(
    (document) => gameSchema.safeParse(document).success,
  );

export async function readDayGames(backend, uid, checkInId) {
  const documents = await listGames(backend, uid, where('checkInId', '==', checkInId));
  return countedGames(documents).map(({ id, ...game }) => ({ id, ...gameSchema.parse(game) }));
}
