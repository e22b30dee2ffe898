import { MINUTE_MS } from '@sabacho/functions/models/time.js';

const DELETION_DEADLINE_MS = 2 * MINUTE_MS;

export function createAccount({ backend, session, deviceKey, queryClient }) {
  const query = (uid) => ({
    queryKey: ['account', uid],
    async queryFn() {
      const { hasTransferCode = false } = await backend.read(`accounts/${uid}`);
      return { hasTransferCode };
    },
  });

  return {
    query,

    async createTransferCode() {
      const uid = session.uid();
      const { code } = await backend.call('createTransferCode');
      session.requireSignedIn(uid);
      queryClient.setQueryData(query(uid).queryKey, { hasTransferCode: true });
      return code;
    },

    /** For a phone whose account has moved away: only the player's say-so gives it a new one. */
    async startOver() {
      await deviceKey.erase();
      return session.signIn();
    },

    async delete() {
      const uid = session.uid();
      try {
        await backend.call('deleteAccount', {}, { ms: DELETION_DEADLINE_MS });
      } catch (error) {
        // Perhaps only the reply was lost.
        await session.checkStanding();
        if (session.uid() === uid) throw error;
        return;
      }
      await session.forgetDeleted(uid);
    },
  };
}
