import { dayNote } from '@sabacho/functions/models/checkIn.js';
import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { isEqual } from 'es-toolkit';
import { serverTimestamp, where } from 'firebase/firestore';
import { upsertById } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { WHOLE_LIST_DEADLINE_MS } from '../deadline.js';
import { toTimestamp } from '../documents.js';
import { readDayGames } from './dayGames.js';

// A write can become visible a little after the time that it is stamped with.
const CURSOR_OVERLAP_MS = 5 * SECOND_MS;

const NO_HISTORY = { cursor: null, checkIns: [] };

function toDay({ id, fieldId, fieldName, prefecture, checkedInAt, note, totals }) {
  const day = { id, fieldId, fieldName, prefecture, checkedInAt, note };
  return { ...day, totals: { ...recount([]), ...totals } };
}

const merge = (days, newer) =>
  upsertById(days, newer).sort((one, other) => other.checkedInAt - one.checkedInAt);

/**
 * The player's check-ins with their day totals, newest first. Every statistic derives from these.
 * A day is `countedHere` until the server's recount agrees with the phone's.
 */
export function createHistory({ backend, session, queryClient, clock }) {
  const cached = (uid) => queryClient.getQueryData(['history', uid]) ?? NO_HISTORY;

  // Where the counts differ, the server's recount may be on its way or the phone may have missed a
  // game. No time stamp tells which, so the games themselves do.
  async function settle(uid, day, ownTotals) {
    if (!ownTotals || isEqual(ownTotals, day.totals)) return day;
    const totals = recount(await readDayGames(backend, uid, day.id));
    return isEqual(totals, day.totals) ? day : { ...day, totals, countedHere: true };
  }

  async function refresh(uid) {
    const { cursor, checkIns } = cached(uid);
    const since = cursor ? [where('updatedAt', '>', toTimestamp(cursor - CURSOR_OVERLAP_MS))] : [];
    const documents = await backend.list('checkIns', [where('profileId', '==', uid), ...since], {
      ms: WHOLE_LIST_DEADLINE_MS,
    });
    const ownTotals = new Map(
      checkIns.filter(({ countedHere }) => countedHere).map(({ id, totals }) => [id, totals]),
    );
    const changed = await Promise.all(
      documents.map((document) => settle(uid, toDay(document), ownTotals.get(document.id))),
    );
    return {
      cursor: documents.reduce((latest, { updatedAt = 0 }) => Math.max(latest, updatedAt), cursor),
      checkIns: merge(cached(uid).checkIns, changed),
    };
  }

  const query = (uid) => ({ queryKey: ['history', uid], queryFn: () => refresh(uid) });

  const amend = (uid, change) =>
    amendQuery(queryClient, query(uid), (history) => ({
      ...history,
      checkIns: change(history.checkIns),
    }));

  const amendDay = (uid, id, fields) =>
    amend(uid, (days) => days.map((day) => (day.id === id ? { ...day, ...fields } : day)));

  return {
    query,

    async checkIn(fieldId, { lat, lng }) {
      const uid = session.uid();
      const { checkIn, created, now } = await backend.call('checkIn', { fieldId, lat, lng });
      session.requireSignedIn(uid);
      clock.adjustTo(now);

      // The log has to open even when the signal dies before the history has loaded.
      const isUnread = cached(uid) === NO_HISTORY;
      if (isUnread) queryClient.setQueryData(query(uid).queryKey, NO_HISTORY);
      amend(uid, (days) => merge([toDay(checkIn)], days));
      if (isUnread) queryClient.invalidateQueries(query(uid), { cancelRefetch: false });
      return { checkInId: checkIn.id, created };
    },

    /** True when `games` add up to the totals that the day shows. */
    agreesWith: (uid, checkInId, games) =>
      isEqual(recount(games), cached(uid).checkIns.find(({ id }) => id === checkInId)?.totals),

    countGames: (uid, checkInId, games) =>
      amendDay(uid, checkInId, { totals: recount(games), countedHere: true }),

    async saveNote(checkInId, text) {
      const uid = session.uid();
      const note = dayNote.parse(text);
      await backend.update(`checkIns/${checkInId}`, { note, updatedAt: serverTimestamp() });
      amendDay(uid, checkInId, { note });
    },
  };
}
