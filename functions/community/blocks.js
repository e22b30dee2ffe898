import { likeId, teammateId } from '../models/connection.js';
import { applyStep } from './comrades.js';
import { sever } from './comradeSteps.js';

export const separateBlockedPair = (db, { params: { uid, otherUid } }) =>
  db.runTransaction(async (transaction) => {
    // A late event must not undo what the two have done since the block was lifted.
    const block = await transaction.get(db.doc(`profiles/${uid}/blocks/${otherUid}`));
    if (!block.exists) return;

    await applyStep(sever, { db, transaction, uid, otherUid });
    for (const [from, to] of [
      [uid, otherUid],
      [otherUid, uid],
    ]) {
      transaction.delete(db.doc(`likes/${likeId(from, to)}`));
      transaction.delete(db.doc(`connections/${teammateId(from, to)}`));
    }
  });
