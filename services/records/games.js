import { gameSchema } from '@sabacho/functions/models/game.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { isEqual, pick, sortBy } from 'es-toolkit';
import { documentId, limit, orderBy, serverTimestamp, startAfter, where } from 'firebase/firestore';
import { upsertById, withoutId } from '../../utils/lists.js';

const ENTERED_FIELDS = Object.keys(gameSchema.shape);
const EXPORT_PAGE = 1000;

const inPlayOrder = (documents) => sortBy(documents, ['createdAt']);

/** Games as the server holds them. Screens change them only through the outbox. */
export function createGames({ backend, session, queryClient, history }) {
  const list = (uid, ...constraints) =>
    backend.list('gameRecords', [where('profileId', '==', uid), ...constraints]);

  async function readDay(uid, checkInId) {
    const documents = await list(uid, where('checkInId', '==', checkInId));
    return inPlayOrder(documents).map((document) => pick(document, ['id', ...ENTERED_FIELDS]));
  }

  const query = (uid, checkInId) => ({
    queryKey: ['games', uid, checkInId],
    async queryFn({ queryKey, signal }) {
      const { checkIns } = await queryClient.fetchQuery(history.query(uid));
      const known = queryClient.getQueryData(queryKey);
      const totals = checkIns.find(({ id }) => id === checkInId)?.totals;
      if (known && isEqual(recount(known), totals)) return known;

      const games = await readDay(uid, checkInId);
      if (!signal.aborted && !isEqual(recount(games), totals))
        await history.countGames(uid, checkInId, games);
      return games;
    },
  });

  return {
    query,

    /** A day that has just begun needs no read, so it can be logged if the signal goes at once. */
    beginDay: (checkInId) => queryClient.setQueryData(query(session.uid(), checkInId).queryKey, []),

    /** Makes the server's copy match a draft. Sending the same draft twice changes nothing. */
    send: (uid, { id, checkInId, game }) =>
      backend.write(async (transaction) => {
        const ref = backend.ref(`gameRecords/${id}`);
        const stored = await transaction.get(ref);
        if (!game) {
          if (stored.exists()) transaction.delete(ref);
          return;
        }
        transaction.set(ref, {
          ...game,
          profileId: uid,
          checkInId,
          createdAt: stored.get('createdAt') ?? serverTimestamp(),
          updatedAt: serverTimestamp(),
        });
      }),

    /** Shows a sent draft in its day's list and totals without waiting for the server's recount. */
    async showSent(uid, { id, checkInId, game }) {
      const { queryKey } = query(uid, checkInId);
      const known = queryClient.getQueryData(queryKey) ?? (await readDay(uid, checkInId));
      await queryClient.cancelQueries({ queryKey });
      if (uid !== session.uid()) return;
      const games = game ? upsertById(known, [{ id, ...game }]) : withoutId(known, id);
      queryClient.setQueryData(queryKey, games);
      await history.countGames(uid, checkInId, games);
    },

    /** In pages, so that each request fits its deadline on a slow connection. */
    async readAll() {
      const uid = session.uid();
      const documents = [];
      let page;
      do {
        const after = page ? [startAfter(page.at(-1).id)] : [];
        page = await list(uid, orderBy(documentId()), ...after, limit(EXPORT_PAGE));
        documents.push(...page);
      } while (page.length === EXPORT_PAGE);
      return inPlayOrder(documents);
    },
  };
}
