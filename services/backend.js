import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createStore } from 'zustand/vanilla';
import { DEADLINE_MS, withDeadline } from './deadline.js';
import { toPlain } from './documents.js';
import { isUnanswered, toAppError } from './errors.js';

/**
 * Every request to Firebase goes through here, so each one has a deadline, fails with an AppError
 * and is never answered from the SDK's cache or left in its queue.
 */
export function createBackend({ auth, db, functions }) {
  const status = createStore(() => ({ reachable: true, refusals: 0 }));

  async function request(promise, ms) {
    try {
      const answer = await withDeadline(promise, { ms });
      status.setState({ reachable: true });
      return answer;
    } catch (cause) {
      const error = toAppError(cause);
      status.setState(({ refusals }) => ({
        reachable: !isUnanswered(error),
        refusals: refusals + Number(error.code === 'refused'),
      }));
      throw error;
    }
  }

  async function streamed(promise, ms) {
    try {
      return await request(promise, ms);
    } catch (error) {
      // Reads share a stream that backs off for up to a minute once it breaks. Restarting it lets
      // the next read go out as soon as the signal is back.
      if (isUnanswered(error)) await Promise.all([disableNetwork(db), enableNetwork(db)]);
      throw error;
    }
  }

  return {
    auth,
    status,
    request,

    ref: (path) => doc(db, path),

    newId: () => doc(collection(db, 'ids')).id,

    /** The document at `path`, or null. */
    async read(path) {
      const snapshot = await streamed(getDocFromServer(doc(db, path)));
      return snapshot.exists() ? toPlain(snapshot) : null;
    },

    async list(path, constraints = [], { ms } = {}) {
      const asked = query(collection(db, path), ...constraints);
      return (await streamed(getDocsFromServer(asked), ms)).docs.map(toPlain);
    },

    /** A single-attempt transaction: unlike `setDoc`, it fails at once offline and queues nothing. */
    write: (change) =>
      request(runTransaction(db, async (transaction) => change(transaction), { maxAttempts: 1 })),

    async call(name, data = {}, { ms = DEADLINE_MS } = {}) {
      return (await request(httpsCallable(functions, name, { timeout: ms })(data), ms)).data;
    },
  };
}
