import { omit } from 'es-toolkit';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { activePlayer, anyone, transactWhileActive } from '../accounts/access.js';
import { CATALOGUE_SCHEMAS } from '../models/catalogue.js';
import { distanceBetween, hasPosition, isWindowOpen, isWithinReach } from '../models/checkIn.js';
import { recount } from '../models/totals.js';
import { documentId, latitude, longitude } from '../models/values.js';
import { hashedId, toPlain } from '../runtime/documents.js';
import { refusal } from '../runtime/refusal.js';

const ID_LENGTH = 28;

const fieldLabel = CATALOGUE_SCHEMAS.fields.pick({ name: true, prefecture: true });

async function readReachableField(db, fieldId, position) {
  const field = (await db.doc(`fields/${fieldId}`).get()).data();
  const { success, data: label } = fieldLabel.safeParse(field);
  if (!success) throw refusal('field-not-found');
  if (!hasPosition(field)) throw refusal('field-no-location');
  const distanceM = distanceBetween(position, field);
  // Rounded up, so that a refusal never names a distance that would have been allowed.
  if (!isWithinReach(distanceM)) throw refusal('too-far', { distanceM: Math.ceil(distanceM) });
  return label;
}

async function readLatestAt({ db, uid }, fieldId) {
  const { docs } = await db
    .collection('checkIns')
    .where('profileId', '==', uid)
    .where('fieldId', '==', fieldId)
    .orderBy('checkedInAt', 'desc')
    .limit(1)
    .get();
  return docs[0];
}

/** False when a simultaneous call got there first. */
async function createOnce(context, ref, data) {
  try {
    await transactWhileActive(context, (transaction) => transaction.create(ref, data));
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

const answer = (snapshot, created) => ({
  checkIn: omit(toPlain(snapshot), ['lat', 'lng']),
  created,
  now: Date.now(),
});

export const checkIn = {
  input: { fieldId: documentId, lat: latitude, lng: longitude },
  admit: activePlayer,
  async run(context, { fieldId, ...position }) {
    const { db, uid } = context;
    const latest = await readLatestAt(context, fieldId);
    if (latest && isWindowOpen(toPlain(latest), Date.now())) return answer(latest, false);

    const field = await readReachableField(db, fieldId, position);
    // The id follows from the previous check-in, so simultaneous calls aim at one document and
    // need no lock on the query.
    const ref = db.doc(
      `checkIns/${hashedId(`${uid} ${fieldId} ${latest?.id}`).slice(0, ID_LENGTH)}`,
    );
    const created = await createOnce(context, ref, {
      profileId: uid,
      fieldId,
      fieldName: field.name,
      prefecture: field.prefecture,
      ...position,
      totals: recount([]),
      checkedInAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    return answer(await ref.get(), created);
  },
};

export const serverTime = { admit: anyone, run: () => ({ now: Date.now() }) };
