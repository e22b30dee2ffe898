import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';
import { isUnanswered } from './errors.js';

// Why the server ended a session, by what it says of the phone's key.
const NOTICES = {
  moved: 'account-moved',
  suspended: 'account-suspended',
  deleting: 'account-deleted',
  unknown: 'account-deleted',
};

/** Who is signed in: `store` holds `uid`, and `notice` when the server ended the session. */
export function createSession({ backend, deviceKey, listCache, preferences, crashReporter }) {
  const store = createStore(() => ({ uid: null, notice: null }));
  let checking = null;

  async function become(uid, notice = null) {
    const previous = store.getState().uid;
    store.setState({ uid, notice });
    if (previous && previous !== uid) await listCache.clearPrivate().catch(crashReporter.capture);
    await preferences.set('signedInUid', uid);
  }

  async function end(notice) {
    await become(null, notice);
    await signOut(backend.auth);
  }

  async function endIfRevoked() {
    const { uid } = store.getState();
    if (!uid) return;
    const key = await deviceKey.read();
    const status = key && (await backend.call('describeKey', { key })).status;
    if (uid !== store.getState().uid) return;
    if (status in NOTICES) await end(NOTICES[status]);
    else if (!backend.auth.currentUser) await end('signed-out');
  }

  function checkStanding() {
    checking ??= endIfRevoked()
      .catch((error) => isUnanswered(error) || crashReporter.capture(error))
      .finally(() => (checking = null));
  }

  async function enter(callable, data) {
    const { token } = await backend.call(callable, {
      ...data,
      key: await deviceKey.readOrCreate(),
    });
    const { user } = await backend.request(signInWithCustomToken(backend.auth, token));
    await become(user.uid);
    return user.uid;
  }

  return {
    store,
    uid: () => store.getState().uid,

    start() {
      // Firebase names the stored user only after asking the server, which takes a minute on a
      // dead signal. The remembered uid opens the cached lists and drafts at once.
      store.setState({ uid: preferences.get('signedInUid') ?? null });
      onAuthStateChanged(backend.auth, (user) => (user ? become(user.uid) : checkStanding()));
      backend.status.subscribe((now, before) => now.refusals > before.refusals && checkStanding());
    },

    signIn: () => withDeadline(enter('issueToken')),
    signInWithCode: ({ code, replace = false }) =>
      withDeadline(enter('redeemTransferCode', { code, replace })),
    signOut: () => end(null),
    dismissNotice: () => store.setState({ notice: null }),
  };
}
