import { useIsFocused } from '@react-navigation/native';
import { likeCountAfter } from '@sabacho/functions/models/connection.js';
import { SECOND_MS } from '@sabacho/functions/models/time.js';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useViewer } from '../contexts/ViewerContext.js';
import { showToast, useAction } from './feedback.js';
import { useOwnQuery } from './queries.js';

const POLL_EVERY_MS = 10 * SECOND_MS;

/** There is no push, and two players who swap cards are watching for each other's answer. */
export const useAnswerPolling = () => useIsFocused() && POLL_EVERY_MS;

export const useConnections = () => useOwnQuery(useServices().connections.query);

export const useRequestCount = (options) =>
  useOwnQuery(useServices().connections.requestCountQuery, options).data ?? 0;

export function useRelation(profileId) {
  const { connections } = useServices();
  const polling = useAnswerPolling();
  return useOwnQuery((uid) => connections.relationQuery(uid, profileId), {
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.comrade?.status === 'pending' && polling,
  });
}

/** A Like that answers at once, and goes back to what the server holds if it fails. */
export function useLike(profile, relation) {
  const { connections } = useServices();
  const [wanted, setWanted] = useState(null);
  const sending = useAction((liked) => connections.setLiked(profile.id, liked), {
    // Quick taps go out one after another, so the last one stands.
    scope: { id: `like:${profile.id}` },
  });
  const liked = wanted ?? relation.liked;

  function toggle() {
    setWanted(!liked);
    sending.mutate(!liked, { onSettled: () => setWanted(null) });
  }

  return { liked, count: likeCountAfter(profile, relation.liked, liked), toggle };
}

export function usePushMessages() {
  const { push, connections, crashReporter } = useServices();
  const { uid } = useViewer();
  useEffect(() => {
    if (!uid) return undefined;
    push.register().catch(crashReporter.capture);
    return push.onMessage(({ body }) => {
      showToast(body);
      connections.refresh();
    });
  }, [uid, push, connections, crashReporter]);
}
