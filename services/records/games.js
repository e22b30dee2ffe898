import { documentId, limit, orderBy, serverTimestamp, startAfter } from 'firebase/firestore';
import { upsertById, withoutId } from '../../utils/lists.js';
import { countedGames, listGames, readDayGames } from './dayGames.js';

const EXPORT_PAGE = 1000;

/** Games as the server holds them. Screens change them only through the outbox. */
export function createGames({ backend, session, queryClient, listCache, history }) {
  // When each deleted game was played, so that Undo puts it back in its place.
  const deletedTimes = new Map();

  // The two lists are stored apart, so the app can be killed with only one of them saved.
  function cachedIfCurrent(uid, checkInId) {
    const games = queryClient.getQueryData(query(uid, checkInId).queryKey);
    return games && history.agreesWith(uid, checkInId, games) ? games : undefined;
  }

  const query = (uid, checkInId) => ({
    queryKey: ['games', uid, checkInId],
    async queryFn({ signal }) {
      await queryClient.fetchQuery(history.query(uid));
      const games =
        cachedIfCurrent(uid, checkInId) ?? (await readDayGames(backend, uid, checkInId));
      if (!signal.aborted && !history.agreesWith(uid, checkInId, games)) {
        history.countGames(uid, checkInId, games);
      }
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
          if (!stored.exists()) return;
          deletedTimes.set(id, stored.get('playedAt') ?? stored.get('createdAt'));
          transaction.delete(ref);
          return;
        }
        transaction.set(ref, {
          ...game,
          profileId: uid,
          checkInId,
          playedAt: stored.exists() ? stored.get('playedAt') : deletedTimes.get(id),
          createdAt: stored.get('createdAt') ?? serverTimestamp(),
          updatedAt: serverTimestamp(),
        });
      }),

    /** Shows a sent draft in its day's list and totals without waiting for the server's recount. */
    async showSent(uid, { id, checkInId, game }) {
      const { queryKey } = query(uid, checkInId);
      // Only the server's list shows where a game that Undo brought back belongs.
      const isRestored = game && deletedTimes.has(id);
      const known =
        (!isRestored && cachedIfCurrent(uid, checkInId)) ||
        (await readDayGames(backend, uid, checkInId));
      await queryClient.cancelQueries({ queryKey });
      if (uid !== session.uid()) return;
      const games = game ? upsertById(known, [{ id, ...game }]) : withoutId(known, id);
      queryClient.setQueryData(queryKey, games);
      history.countGames(uid, checkInId, games);
      // The draft goes next. Were the app killed before this is stored, the game would seem lost.
      await listCache.saved();
    },

    /** In pages, so that each request fits its deadline on a slow connection. */
    async readAll() {
      const uid = session.uid();
      const documents = [];
      let page;
      do {
        const after = page ? [startAfter(page.at(-1).id)] : [];
        page = await listGames(backend, uid, orderBy(documentId()), ...after, limit(EXPORT_PAGE));
        documents.push(...page);
      } while (page.length === EXPORT_PAGE);
      session.requireSignedIn(uid);
      return countedGames(documents);
    },
  };
}
