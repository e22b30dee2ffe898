import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { accountPreferences } from './preferences.js';

const DELETION_DEADLINE_MS = 2 * MINUTE_MS;

export function createAccount({
  backend,
  session,
  deviceKey,
  accountStorage,
  preferences,
  queryClient,
}) {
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
      const { queryKey } = query(session.uid());
      const { code } = await backend.call('createTransferCode');
      queryClient.setQueryData(queryKey, { hasTransferCode: true });
      return code;
    },

    /** For a phone whose account has moved away: only the player's say-so gives it a new one. */
    async startOver() {
      await deviceKey.erase();
      return session.signIn();
    },

    async delete() {
      const uid = session.uid();
      await backend.call('deleteAccount', {}, { ms: DELETION_DEADLINE_MS });
      await session.signOut();
      await Promise.all([
        deviceKey.erase(),
        accountStorage.erase(uid),
        preferences.set(accountPreferences(uid), undefined),
      ]);
    },
  };
}
