import { useQuery } from '@tanstack/react-query';
import { useViewer } from '../contexts/ViewerContext.js';

/** Runs a service's `query(uid)` for the signed-in player. For a visitor it stays idle. */
export function useOwnQuery(queryFor, options) {
  const { uid } = useViewer();
  return useQuery({ ...queryFor(uid), ...options, enabled: Boolean(uid) });
}

/** One empty list, so that "nothing yet" does not look like a change on every render. */
export const NONE = Object.freeze([]);
