import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';
import { isUnanswered } from '../services/errors.js';

const RETRY_EVERY_MS = 10 * SECOND_MS;

/** True with no network, and also when there is one but the last request went unanswered. */
export function useIsOffline() {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isReachable = useStore(useServices().backend.status, ({ reachable }) => reachable);
  return !hasNetwork || !isReachable;
}

/** Sends the drafts and repeats the reads that went unanswered. It costs nothing when all is well. */
export function useCatchUp() {
  const { backend, clock, outbox, queryClient } = useServices();
  return useCallback(
    () =>
      Promise.allSettled([
        outbox.send(),
        queryClient.refetchQueries(
          { type: 'active', predicate: ({ state }) => isUnanswered(state.error) },
          { cancelRefetch: false },
        ),
        // After a failed write there may be nothing to repeat, and only an answer ends the banner.
        backend.status.getState().reachable || clock.sync(),
      ]),
    [backend, clock, outbox, queryClient],
  );
}

/** A weak signal comes back without any network event, so this also tries on a timer. */
export function useAutomaticCatchUp() {
  const catchUp = useCatchUp();
  useEffect(() => {
    const attempt = () => onlineManager.isOnline() && focusManager.isFocused() && catchUp();
    const timer = setInterval(attempt, RETRY_EVERY_MS);
    const stops = [onlineManager.subscribe(attempt), focusManager.subscribe(attempt)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [catchUp]);
}
