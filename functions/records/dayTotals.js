import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { gameSchema } from '../models/game.js';
import { recount } from '../models/totals.js';
import { referencedIds } from '../runtime/trigger.js';

function wellFormed(snapshot) {
  const { success, data } = gameSchema.safeParse(snapshot.data());
  if (!success) logger.warn(`Left the malformed ${snapshot.ref.path} out of its day's totals`);
  return success ? [data] : [];
}

const recountDay = (db, checkInId) =>
  db.runTransaction(async (transaction) => {
    const checkIn = await transaction.get(db.doc(`checkIns/${checkInId}`));
    if (!checkIn.exists) return;
    const games = db.collection('gameRecords').where('checkInId', '==', checkInId);
    const totals = recount((await transaction.get(games)).docs.flatMap(wellFormed));
    if (isEqual(totals, checkIn.get('totals'))) return;
    transaction.update(checkIn.ref, { totals, updatedAt: FieldValue.serverTimestamp() });
  });

export async function updateDayTotals(db, gameChange) {
  for (const checkInId of referencedIds(gameChange, 'checkInId')) await recountDay(db, checkInId);
}
