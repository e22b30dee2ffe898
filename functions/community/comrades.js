import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import { accountRef, activePlayer, transactWhileActive } from '../accounts/access.js';
import { comradeId } from '../models/connection.js';
import { documentId } from '../models/values.js';
import { toPlain } from '../runtime/documents.js';
import { refusal } from '../runtime/refusal.js';
import { accept, cancel, decline, remove, request } from './comradeSteps.js';

const TIMES = ['createdAt', 'respondedAt', 'recipientDeclinedAt'];

const toStored = (connection) =>
  mapValues(omit(connection, ['id']), (value, name) =>
    TIMES.includes(name) ? new Date(value) : value,
  );

/** Takes the pair's connection through one of comradeSteps.js, and returns the outcome. */
export async function applyStep(step, { db, transaction, uid, otherUid }) {
  const ref = db.doc(`connections/${comradeId(uid, otherUid)}`);
  const before = toPlain(await transaction.get(ref));
  const after = step(before, { uid, otherUid, now: Date.now() });
  if (after !== before) {
    if (after) transaction.set(ref, toStored(after));
    else transaction.delete(ref);
  }
  return after && { ...after, id: ref.id };
}

async function requireAvailable({ db, transaction, uid, otherUid }) {
  const [ownProfile, account, ...blocks] = await transaction.getAll(
    db.doc(`profiles/${uid}`),
    accountRef(db, otherUid),
    db.doc(`profiles/${uid}/blocks/${otherUid}`),
    db.doc(`profiles/${otherUid}/blocks/${uid}`),
  );
  // The other player could neither see nor block someone who skipped Onboarding.
  if (!ownProfile.exists) throw refusal('refused');
  // One refusal for both causes, so that it does not give a block away.
  if (account.get('status') !== 'active' || blocks.some(({ exists }) => exists)) {
    throw refusal('player-unavailable');
  }
}

function takeStep(step, context, otherUid) {
  const { db, uid } = context;
  if (otherUid === uid) throw refusal('self-action');
  return transactWhileActive(context, async (transaction) => {
    const pair = { db, transaction, uid, otherUid };
    // Turning someone away stays possible whatever has become of them.
    if (step === request || step === accept) await requireAvailable(pair);
    return { connection: await applyStep(step, pair) };
  });
}

const callableFor = (step) => ({
  input: { profileId: documentId },
  admit: activePlayer,
  run: (context, { profileId }) => takeStep(step, context, profileId),
});

export const requestComrade = callableFor(request);
export const cancelComradeRequest = callableFor(cancel);
export const removeComrade = callableFor(remove);

export const answerComrade = {
  input: { profileId: documentId, accept: z.boolean() },
  admit: activePlayer,
  run: (context, answer) => takeStep(answer.accept ? accept : decline, context, answer.profileId),
};
