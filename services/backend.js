import { mapValues } from 'es-toolkit';
import {
  collection,
  deleteField,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  query,
  queryEqual,
  refEqual,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createStore } from 'zustand/vanilla';
import { DEADLINE_MS, withDeadline } from './deadline.js';
import { toPlain } from './documents.js';
import { AppError, isUnanswered, toAppError } from './errors.js';

const isSameTarget = (one, other) => refEqual(one, other) || queryEqual(one, other);

// From a write, this code means that another write came first. From a read, it means a missing index.
function throwAsContention(error) {
  throw error.code === 'failed-precondition' ? new AppError('busy', {}, error) : error;
}

/**
 * Every request to Firebase goes through here, so each one has a deadline, fails with an AppError
 * and is never answered from the SDK's cache or left in its queue.
 */
export function createBackend({ auth, db, functions }) {
  const status = createStore(() => ({ reachable: true, refusals: 0 }));
  const readsUnderWay = new Set();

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

  async function streamed(target, fetchFrom, ms) {
    // The SDK gives a repeated read the answer of the one under way, which may predate a write.
    const earlier = [...readsUnderWay].filter((read) => isSameTarget(read.target, target));
    const fetched = Promise.allSettled(earlier.map(({ answer }) => answer)).then(() =>
      fetchFrom(target),
    );
    const read = { target, answer: request(fetched, ms) };
    readsUnderWay.add(read);
    try {
      return await read.answer.finally(() => readsUnderWay.delete(read));
    } catch (error) {
      // Reads share a stream that backs off for up to a minute once it breaks. Restarting it lets
      // the next read go out as soon as the signal is back, but would fail any still under way.
      if (isUnanswered(error) && readsUnderWay.size === 0)
        await Promise.all([disableNetwork(db), enableNetwork(db)]);
      throw error;
    }
  }

  /** A single-attempt transaction: unlike `setDoc`, it fails at once offline and queues nothing. */
  function write(change) {
    const startedAt = performance.now();
    async function attempt(transaction) {
      const result = await change(transaction);
      // The player has been told that this failed, so it must not commit when a slow read returns.
      if (performance.now() - startedAt >= DEADLINE_MS) throw new AppError('timeout');
      return result;
    }
    return request(runTransaction(db, attempt, { maxAttempts: 1 }).catch(throwAsContention));
  }

  return {
    auth,
    status,
    request,

    ref: (path) => doc(db, path),

    newId: () => doc(collection(db, 'ids')).id,

    /** The document at `path`, or null. */
    async read(path) {
      const snapshot = await streamed(doc(db, path), getDocFromServer);
      return snapshot.exists() ? toPlain(snapshot) : null;
    },

    async list(path, constraints = [], { ms } = {}) {
      const asked = query(collection(db, path), ...constraints);
      return (await streamed(asked, getDocsFromServer, ms)).docs.map(toPlain);
    },

    write,

    /** Changes the given fields of a document, and removes those given as undefined. */
    update: (path, fields) =>
      write((transaction) => {
        transaction.update(
          doc(db, path),
          mapValues(fields, (value) => value ?? deleteField()),
        );
      }),

    /** Stamps `createdAt`. A document that is already there, from a lost reply, is left alone. */
    createOnce: (path, fields) =>
      write(async (transaction) => {
        if ((await transaction.get(doc(db, path))).exists()) return;
        transaction.set(doc(db, path), { ...fields, createdAt: serverTimestamp() });
      }),

    remove: (path) => write((transaction) => void transaction.delete(doc(db, path))),

    async call(name, data = {}, { ms = DEADLINE_MS } = {}) {
      return (await request(httpsCallable(functions, name, { timeout: ms })(data), ms)).data;
    },
  };
}
