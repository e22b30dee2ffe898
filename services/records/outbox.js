import { isWindowOpen } from '@sabacho/functions/models/checkIn.js';
import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { createStore } from 'zustand/vanilla';
import { toAppError } from '../errors.js';

// A request that timed out can still arrive, and bring back a game that has since been deleted.
// So each deletion is sent a second time, once no such request can be on its way.
export const RECHECK_AFTER_MS = 5 * MINUTE_MS;

/** The one way to add, edit or delete a game: store a draft, then send the drafts in order. */
export function createOutbox({ backend, session, drafts, games, clock, crashReporter }) {
  const store = createStore(() => ({ sending: false, error: null }));
  let latestRun = Promise.resolve();
  let isRunWaiting = false;

  const isDue = ({ missed, recheckAt = 0 }) => !missed && recheckAt <= clock.now();

  // The rules refuse for other reasons too, such as an account that has moved.
  async function hasMissedWindow({ id, game, checkInId }, error) {
    if (!game || error.code !== 'refused') return false;
    const [checkIn, stored, now] = await Promise.all([
      backend.read(`checkIns/${checkInId}`),
      backend.read(`gameRecords/${id}`),
      clock.sync(),
    ]);
    return Boolean(checkIn) && !stored && !isWindowOpen(checkIn, now);
  }

  /** Resolves to what is left of the draft afterwards. */
  async function deliver(uid, draft) {
    try {
      await games.send(uid, draft);
    } catch (error) {
      if (await hasMissedWindow(draft, error)) return { ...draft, missed: true };
      throw error;
    }
    await games.showSent(uid, draft);
    if (draft.game || draft.recheckAt) return null;
    return { ...draft, recheckAt: clock.now() + RECHECK_AFTER_MS };
  }

  async function sendDue(uid) {
    // A refusal may never lift, so it holds back only its own day, whose order it would upset.
    const refusals = new Map();
    const isNext = (draft) => isDue(draft) && !refusals.has(draft.checkInId);
    await drafts.open(uid);
    let draft;
    while ((draft = (await drafts.list(uid)).find(isNext))) {
      store.setState({ sending: true });
      const sent = draft;
      const remainder = await deliver(uid, sent).catch((error) => {
        if (error.code !== 'refused') throw error;
        refusals.set(sent.checkInId, error);
        return sent;
      });
      if (uid !== session.uid()) return;
      // A draft that the player changed meanwhile stays, and goes out next.
      await drafts.update(uid, sent.id, (current) => (current === sent ? remainder : current));
    }
    const [refusal] = refusals.values();
    if (refusal) throw refusal;
  }

  /** Never rejects: the reason that sending stopped is in `store`. */
  function send() {
    if (isRunWaiting) return latestRun;
    isRunWaiting = true;
    latestRun = latestRun.then(async () => {
      isRunWaiting = false;
      const uid = session.uid();
      const error = await sendDue(uid).then(() => null, toAppError);
      if (error?.code === 'unexpected') crashReporter.capture(error.cause);
      store.setState({ sending: false, error: uid === session.uid() ? error : null });
    });
    return latestRun;
  }

  async function put(checkInId, id, game) {
    await drafts.update(session.requireSignedIn(), id, (current) => ({
      checkInId,
      game,
      missed: game ? current?.missed : undefined,
    }));
    send();
    return id;
  }

  session.store.subscribe(({ uid }, before) => {
    if (uid === before.uid) return;
    store.setState({ error: null });
    drafts.open(uid).then(send, crashReporter.capture);
  });

  return {
    store,
    send,
    add: (checkInId, game) => put(checkInId, backend.newId(), game),
    edit: put,
    remove: (checkInId, id) => put(checkInId, id, null),
  };
}
