import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { withDeadline } from './deadline.js';
import { AppError, isUnanswered } from './errors.js';
import { accountPreferences } from './preferences.js';

// Why the server ended a session, by what it says of the phone's key.
const NOTICES = {
  moved: 'account-moved',
  suspended: 'account-suspended',
  deleting: 'account-deleted',
  unknown: 'account-deleted',
};

/** Who is signed in: `store` holds `uid`, and `notice` when the server ended the session. */
export function createSession({
  backend,
  deviceKey,
  listCache,
  accountStorage,
  preferences,
  crashReporter,
}) {
  const store = createStore(() => ({ uid: null, notice: null }));
  let checking = null;

  async function become(uid, notice = null) {
    const previous = store.getState().uid;
    store.setState({ uid, notice });
    await Promise.all([
      preferences.set('signedInUid', uid),
      previous && previous !== uid && listCache.clearPrivate().catch(crashReporter.capture),
    ]);
  }

  async function end(notice) {
    await Promise.all([become(null, notice), signOut(backend.auth)]);
  }

  // On a dead signal Firebase is slow to forget its user, and the app may be closed before it has.
  const hasSignedOut = () => preferences.get('signedInUid') === null;

  // The answer can come after another account has signed in, and the key is then that account's.
  async function forgetDeleted(uid, { notice = null, keepsKey = false } = {}) {
    const isLatestAccount = [uid, null].includes(store.getState().uid);
    await Promise.all([
      isLatestAccount && end(notice),
      isLatestAccount && !keepsKey && deviceKey.erase(),
      accountStorage.erase(uid),
      preferences.set(accountPreferences(uid), undefined),
    ]);
  }

  async function endIfRevoked() {
    const { uid } = store.getState();
    if (!uid) return;
    const key = await deviceKey.read();
    const status = key && (await backend.call('describeKey', { key })).status;
    if (uid !== store.getState().uid) return;
    const notice = NOTICES[status];
    // The key of a half-deleted account stays, since signing in with it finishes the deletion.
    if (notice === 'account-deleted')
      await forgetDeleted(uid, { notice, keepsKey: status === 'deleting' });
    else if (notice) await end(notice);
    // Firebase drops its stored user after any server error at start, even a passing one.
    else if (!backend.auth.currentUser) await (key ? enter('issueToken') : end('signed-out'));
  }

  function checkStanding() {
    checking ??= endIfRevoked()
      .catch((error) => isUnanswered(error) || crashReporter.capture(error))
      .finally(() => (checking = null));
    return checking;
  }

  function followFirebase(user) {
    if (!user) checkStanding();
    else if (!hasSignedOut()) become(user.uid);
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
    checkStanding,
    forgetDeleted,

    /** The signed-in uid. Given the one that began a request, it throws if that player has left. */
    requireSignedIn(uid = store.getState().uid) {
      if (!uid || uid !== store.getState().uid) throw new AppError('signed-out');
      return uid;
    },

    start() {
      // Firebase names the stored user only after asking the server, which takes a minute on a
      // dead signal. The remembered uid opens the cached lists and drafts at once.
      store.setState({ uid: preferences.get('signedInUid') ?? null });
      if (hasSignedOut()) signOut(backend.auth).catch(crashReporter.capture);
      onAuthStateChanged(backend.auth, followFirebase);
      backend.status.subscribe((now, before) => now.refusals > before.refusals && checkStanding());
    },

    signIn: () => withDeadline(enter('issueToken')),
    signInWithCode: ({ code, replace = false }) =>
      withDeadline(enter('redeemTransferCode', { code, replace })),
    signOut: () => end(null),
    dismissNotice: () => store.setState({ notice: null }),
  };
}
