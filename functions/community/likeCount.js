import { referencedIds } from '../runtime/trigger.js';

const recountLikes = (db, uid) =>
  db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(`profiles/${uid}`));
    if (!profile.exists) return;
    const likes = db.collection('likes').where('toProfileId', '==', uid);
    const likeCount = (await transaction.get(likes.count())).data().count;
    if (likeCount !== (profile.get('likeCount') ?? 0))
      transaction.update(profile.ref, { likeCount });
  });

export async function updateLikeCount(db, likeChange) {
  for (const uid of referencedIds(likeChange, 'toProfileId')) await recountLikes(db, uid);
}
