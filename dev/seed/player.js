import { fold } from '@sabacho/functions/models/text.js';
import { createHash, randomBytes } from 'node:crypto';

const randomHex = (bytes) => randomBytes(bytes).toString('hex');

/** Stores an account as its first sign-in would, with a profile unless `profile` is null. */
export async function seedPlayer(db, { key = randomHex(32), uid = randomHex(14), profile }) {
  const credentialId = randomHex(16);
  const keyHash = createHash('sha256').update(key, 'hex').digest('hex');
  const batch = db.batch();
  batch.set(db.doc(`credentials/${keyHash}`), { kind: 'device', uid });
  batch.set(db.doc(`accounts/${uid}`), { status: 'active', credentialId });
  if (profile) {
    batch.set(db.doc(`profiles/${uid}`), {
      authUserId: uid,
      searchName: fold(profile.displayName),
      styleTags: [],
      abilities: {},
      createdAt: new Date(),
      ...profile,
    });
  }
  await batch.commit();
  return { ...profile, key, uid, credentialId };
}
