import {
  ENTRY_WINDOW_MS,
  isWindowOpen,
  windowClosesAt,
} from '@sabacho/functions/models/checkIn.js';
import { HOUR_MS, japanDay } from '@sabacho/functions/models/time.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { gameRows } from '../utils/gameRows.js';
import { gamesCsv } from '../utils/gamesCsv.js';
import { breakdown } from '../utils/progress.js';
import { useNow } from './clock.js';
import { useAction } from './feedback.js';
import { NONE, useOwnQuery } from './queries.js';

const selectCheckIns = ({ checkIns }) => checkIns;

/** The player's check-ins, newest first. */
export const useHistory = () =>
  useOwnQuery(useServices().history.query, { select: selectCheckIns });

/** A query for one check-in, whose data is null when the player has no such day. */
export const useDay = (checkInId) =>
  useOwnQuery(useServices().history.query, {
    select: ({ checkIns }) => checkIns.find(({ id }) => id === checkInId) ?? null,
  });

export function useEntryWindow(checkIn) {
  const closesAt = checkIn ? windowClosesAt(checkIn) : 0;
  const now = useNow(closesAt);
  const isOpen = Boolean(checkIn) && isWindowOpen(checkIn, now);
  const msLeft = Math.min(closesAt - now, ENTRY_WINDOW_MS);
  return { isOpen, msLeft, isClosingSoon: isOpen && msLeft <= HOUR_MS };
}

export function useDrafts(checkInId) {
  const { uid } = useViewer();
  const select = (state) =>
    state.uid === uid ? state.drafts.filter((draft) => draft.checkInId === checkInId) : NONE;
  // Shallow, so that one day's draft does not redraw every other day's row.
  return useStore(useServices().drafts.store, useShallow(select));
}

export function useDayGames(checkInId) {
  const { games } = useServices();
  const query = useOwnQuery((uid) => games.query(uid, checkInId), { staleTime: 0 });
  const drafts = useDrafts(checkInId);
  const rows = useMemo(() => gameRows(query.data ?? NONE, drafts), [query.data, drafts]);
  return { query, rows };
}

export const useSendingState = () => useStore(useServices().outbox.store);

export function useGamesExport() {
  const { t, format } = useWording();
  const { uid } = useViewer();
  const services = useServices();
  const { queryClient, share, clock } = services;
  return useAction(async () => {
    const [games, { checkIns }, equipment] = await Promise.all([
      services.games.readAll(),
      queryClient.fetchQuery(services.history.query(uid)),
      queryClient.fetchQuery(services.equipment.ownQuery(uid)),
    ]);
    await share.csv(
      `sabacho-${japanDay(clock.now())}`,
      gamesCsv({ checkIns, games, equipment, t, format }),
    );
  });
}

/** The player's own tally with each gun, by equipment id. */
export function useGunRecords() {
  const checkIns = useHistory().data ?? NONE;
  return useMemo(() => new Map(breakdown(checkIns, 'gun').map((row) => [row.id, row])), [checkIns]);
}
