import { profileSchema } from '@sabacho/functions/models/profile.js';
import { fold } from '@sabacho/functions/models/text.js';
import { serverTimestamp } from 'firebase/firestore';
import { toPlain } from '../documents.js';

export function createProfiles({ backend, session, queryClient }) {
  /** The signed-in player's profile: null until Onboarding has saved one. */
  const ownQuery = (uid) => ({
    queryKey: ['profile', uid],
    queryFn: () => backend.read(`profiles/${uid}`),
  });

  return {
    ownQuery,

    /** Safe to repeat: a profile that arrived while its reply was lost takes the new values. */
    async create(values) {
      const uid = session.uid();
      const { displayName, regions, ...defaults } = profileSchema.parse(values);
      const entered = { displayName, regions, searchName: fold(displayName) };
      const ref = backend.ref(`profiles/${uid}`);
      const profile = await backend.write(async (transaction) => {
        const existing = await transaction.get(ref);
        if (existing.exists()) {
          transaction.update(ref, entered);
          return { ...toPlain(existing), ...entered };
        }
        const fresh = { ...defaults, ...entered, authUserId: uid };
        transaction.set(ref, { ...fresh, createdAt: serverTimestamp() });
        return { ...fresh, id: uid };
      });
      queryClient.setQueryData(ownQuery(uid).queryKey, profile);
    },
  };
}
