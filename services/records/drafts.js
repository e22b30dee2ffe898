import { gameSchema } from '@sabacho/functions/models/game.js';
import { documentId } from '@sabacho/functions/models/values.js';
import { attempt, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { upsertById, withoutId } from '../../utils/lists.js';
import { createTurns } from '../turns.js';

const PREFIX = 'draft:';

// A stored format: every later release has to open it.
const draftSchema = z.object({
  id: documentId,
  checkInId: documentId,
  order: z.number(),
  // Null when the game is to be deleted.
  game: gameSchema.nullable(),
  // The entry window closed before it was sent.
  missed: z.boolean().optional(),
  // On a deletion that the server has confirmed: when to make sure of it.
  recheckAt: z.number().optional(),
});

/**
 * The signed-in player's unconfirmed games, in the order entered. Each has its own storage key, so
 * damage to one costs no other, and each is stored before it shows in `store`.
 */
export function createDrafts({ accountStorage, crashReporter }) {
  const store = createStore(() => ({ uid: null, drafts: [], unreadable: [] }));
  const inTurn = createTurns();

  async function load(uid) {
    if (store.getState().uid === uid) return;
    // Emptied first, so that a failed read cannot leave the previous account's drafts on show.
    store.setState(store.getInitialState());
    const drafts = [];
    const unreadable = [];
    for (const [name, text] of uid ? await accountStorage.readAll(uid, PREFIX) : []) {
      const [error, draft] = attempt(() => draftSchema.parse(JSON.parse(text)));
      if (error) unreadable.push(name);
      else drafts.push(draft);
    }
    if (unreadable.length > 0) crashReporter.capture(new Error('A stored draft is unreadable'));
    store.setState({ uid, drafts: sortBy(drafts, ['order']), unreadable });
  }

  return {
    store,

    open: (uid) => inTurn(() => load(uid)),

    list: (uid) => inTurn(() => (store.getState().uid === uid ? store.getState().drafts : [])),

    /** `change` gets the draft as it stands and returns its successor, or null to remove it. */
    update: (uid, id, change) =>
      inTurn(async () => {
        await load(uid);
        const { drafts } = store.getState();
        const current = drafts.find((draft) => draft.id === id);
        const next = change(current);
        if (next === current) return;
        if (!next) {
          await accountStorage.remove(uid, PREFIX + id);
          store.setState({ drafts: withoutId(drafts, id) });
          return;
        }
        const order = current?.order ?? (drafts.at(-1)?.order ?? 0) + 1;
        const draft = draftSchema.parse({ ...next, id, order });
        await accountStorage.write(uid, PREFIX + id, JSON.stringify(draft));
        store.setState({ drafts: upsertById(drafts, [draft]) });
      }),

    discardUnreadable: () =>
      inTurn(async () => {
        const { uid, unreadable } = store.getState();
        await Promise.all(unreadable.map((name) => accountStorage.remove(uid, name)));
        store.setState({ unreadable: [] });
      }),
  };
}
