import { dayNote } from '@sabacho/functions/models/checkIn.js';
import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { serverTimestamp, where } from 'firebase/firestore';
import { upsertById } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { WHOLE_LIST_DEADLINE_MS } from '../deadline.js';
import { toTimestamp } from '../documents.js';

// A write can become visible a little after the time that it is stamped with.
const CURSOR_OVERLAP_MS = 5 * SECOND_MS;
const CLOCK_ERROR_MS = 2 * SECOND_MS;

const NO_HISTORY = { cursor: null, checkIns: [] };

function toDay(document, known) {
  const { id, fieldId, fieldName, prefecture, checkedInAt, updatedAt, note } = document;
  const day = { id, fieldId, fieldName, prefecture, checkedInAt, note };
  // The phone's own count stands until the server has recounted after it.
  return known?.countedAt > updatedAt
    ? { ...day, totals: known.totals, countedAt: known.countedAt }
    : { ...day, totals: { ...recount([]), ...document.totals } };
}

function merge(checkIns, documents) {
  const known = new Map(checkIns.map((day) => [day.id, day]));
  const changed = documents.map((document) => toDay(document, known.get(document.id)));
  return upsertById(checkIns, changed).sort((one, other) => other.checkedInAt - one.checkedInAt);
}

/** The player's check-ins with their day totals, newest first. Every statistic derives from these. */
export function createHistory({ backend, session, queryClient, clock }) {
  const cached = (uid) => queryClient.getQueryData(['history', uid]) ?? NO_HISTORY;

  const query = (uid) => ({
    queryKey: ['history', uid],
    async queryFn() {
      const { cursor } = cached(uid);
      const since = cursor
        ? [where('updatedAt', '>', toTimestamp(cursor - CURSOR_OVERLAP_MS))]
        : [];
      const documents = await backend.list('checkIns', [where('profileId', '==', uid), ...since], {
        ms: WHOLE_LIST_DEADLINE_MS,
      });
      return {
        cursor: documents.reduce(
          (latest, { updatedAt = 0 }) => Math.max(latest, updatedAt),
          cursor,
        ),
        checkIns: merge(cached(uid).checkIns, documents),
      };
    },
  });

  const amend = (uid, change) =>
    amendQuery(queryClient, query(uid), (history) => ({
      ...history,
      checkIns: change(history.checkIns),
    }));

  const amendDay = (uid, id, change) =>
    amend(uid, (days) => days.map((day) => (day.id === id ? { ...day, ...change(day) } : day)));

  const countedNow = () => clock.now() + CLOCK_ERROR_MS;

  return {
    query,

    async checkIn(fieldId, { lat, lng }) {
      const uid = session.uid();
      const { checkIn, created, now } = await backend.call('checkIn', { fieldId, lat, lng });
      clock.adjustTo(now);
      // Set outright, so the log opens even when the signal dies before the history has loaded.
      queryClient.setQueryData(query(uid).queryKey, {
        ...cached(uid),
        checkIns: merge(cached(uid).checkIns, [checkIn]),
      });
      return { checkInId: checkIn.id, created };
    },

    countGames: (uid, checkInId, games) =>
      amendDay(uid, checkInId, () => ({ totals: recount(games), countedAt: countedNow() })),

    async saveNote(checkInId, text) {
      const uid = session.uid();
      const note = dayNote.parse(text);
      await backend.update(`checkIns/${checkInId}`, { note, updatedAt: serverTimestamp() });
      // The note moves `updatedAt` too, which must not pass for a recount.
      await amendDay(uid, checkInId, ({ countedAt }) => ({
        note,
        countedAt: countedAt && countedNow(),
      }));
    },
  };
}
