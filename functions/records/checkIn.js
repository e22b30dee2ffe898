import { omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { activePlayer, anyone, transactWhileActive } from '../accounts/access.js';
import { CATALOGUE_SCHEMAS } from '../models/catalogue.js';
import { distanceBetween, hasPosition, isWindowOpen, isWithinReach } from '../models/checkIn.js';
import { recount } from '../models/totals.js';
import { documentId, latitude, longitude } from '../models/values.js';
import { toPlain } from '../runtime/documents.js';
import { refusal } from '../runtime/refusal.js';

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

export const checkIn = {
  input: { fieldId: documentId, lat: latitude, lng: longitude },
  admit: activePlayer,
  async run(context, { fieldId, ...position }) {
    const { db, uid } = context;
    const checkIns = db.collection('checkIns');
    const latestHere = checkIns
      .where('profileId', '==', uid)
      .where('fieldId', '==', fieldId)
      .orderBy('checkedInAt', 'desc')
      .limit(1);

    const { ref, created } = await transactWhileActive(context, async (transaction) => {
      const [latest] = (await transaction.get(latestHere)).docs;
      if (latest && isWindowOpen(toPlain(latest), Date.now())) {
        return { ref: latest.ref, created: false };
      }
      const field = await readReachableField(db, fieldId, position);
      const fresh = checkIns.doc();
      transaction.create(fresh, {
        profileId: uid,
        fieldId,
        fieldName: field.name,
        prefecture: field.prefecture,
        ...position,
        totals: recount([]),
        checkedInAt: FieldValue.serverTimestamp(),
        updatedAt: FieldValue.serverTimestamp(),
      });
      return { ref: fresh, created: true };
    });
    return { checkIn: omit(toPlain(await ref.get()), ['lat', 'lng']), created, now: Date.now() };
  },
};

export const serverTime = { admit: anyone, run: () => ({ now: Date.now() }) };
