import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext.js';

const ViewerContext = createContext(null);

function stageOf(uid, profile, hasReadFailed) {
  if (!uid) return 'visitor';
  if (profile === null) return 'newcomer';
  // Only the server's word that there is no profile opens Onboarding; being offline never does.
  return profile || hasReadFailed ? 'player' : 'loading';
}

export function ViewerProvider({ children }) {
  const { session, profiles } = useServices();
  const uid = useStore(session.store, (state) => state.uid);
  const { data: profile, errorUpdateCount } = useQuery({
    ...profiles.ownQuery(uid),
    enabled: Boolean(uid),
  });
  const stage = stageOf(uid, profile, errorUpdateCount > 0);
  const viewer = useMemo(() => ({ uid, profile, stage }), [uid, profile, stage]);
  return <ViewerContext value={viewer}>{children}</ViewerContext>;
}

/** Who holds the phone: `{ uid, profile, stage }`. */
export const useViewer = () => useContext(ViewerContext);
