import { Filter } from 'firebase-admin/firestore';
import { refusal } from '../runtime/refusal.js';
import { accountRef, anyTokenHolder } from './access.js';
import { ignoreUnknownUser, readCredentials } from './credentials.js';

const PAGE_SIZE = 500;

/** The fields that can name a player. Check-ins go first, so their games cause no recounts. */
const PLAYER_FIELDS = {
  checkIns: ['profileId'],
  gameRecords: ['profileId'],
  likes: ['fromProfileId', 'toProfileId'],
  connections: ['fromProfileId', 'toProfileId'],
  inquiries: ['profileId'],
  reports: ['profileId', 'reportedProfileId'],
};

async function deleteMatches(query) {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  } while (page.size === PAGE_SIZE);
}

/** For an account marked `deleting`. The mark goes last, so an interrupted run can be repeated. */
export async function eraseAccount({ db, auth }, uid) {
  await db.recursiveDelete(db.doc(`profiles/${uid}`));
  await db.doc(`avatars/${uid}`).delete();
  for (const [collection, fields] of Object.entries(PLAYER_FIELDS)) {
    const namesPlayer = Filter.or(...fields.map((field) => Filter.where(field, '==', uid)));
    await deleteMatches(db.collection(collection).where(namesPlayer));
  }
  await deleteMatches(db.collectionGroup('blocks').where('blockedProfileId', '==', uid));
  await auth.deleteUser(uid).catch(ignoreUnknownUser);

  // In a transaction, since a run beside this one may already have given the key a new account.
  await db.runTransaction(async (transaction) => {
    for (const { ref } of await readCredentials(db, transaction, uid)) transaction.delete(ref);
    transaction.delete(accountRef(db, uid));
  });
}

export const deleteAccount = {
  admit: anyTokenHolder,
  async run(context) {
    const { db, uid, credentialId } = context;
    await db.runTransaction(async (transaction) => {
      const account = await transaction.get(accountRef(db, uid));
      if (!account.exists) return;
      if (account.get('credentialId') !== credentialId) throw refusal('refused');
      transaction.update(account.ref, { status: 'deleting' });
    });
    await eraseAccount(context, uid);
    return {};
  },
};
