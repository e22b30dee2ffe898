import {
  comradeId,
  likeCountAfter,
  likeId,
  teammateId,
} from '@sabacho/functions/models/connection.js';
import { sortBy } from 'es-toolkit';
import { where } from 'firebase/firestore';
import { amendQuery } from '../amendQuery.js';

/** Comrades, teammates and blocks: the player's lists, and how they stand with one other player. */
export function createConnections({ backend, session, queryClient, profiles }) {
  const listReceived = (uid, ...constraints) =>
    backend.list('connections', [
      where('toProfileId', '==', uid),
      where('kind', '==', 'comrade'),
      ...constraints,
    ]);

  /** For the badge, which is always on screen and should not cost a read for every comrade. */
  const requestCountQuery = (uid) => ({
    queryKey: ['connections', uid, 'requestCount'],
    queryFn: async () => (await listReceived(uid, where('status', '==', 'pending'))).length,
  });

  const refresh = () => queryClient.invalidateQueries({ queryKey: ['connections'] });

  /** Lists of profile ids, newest first. */
  const query = (uid) => ({
    queryKey: ['connections', uid],
    async queryFn() {
      const [sent, received, blocks] = await Promise.all([
        backend.list('connections', [where('fromProfileId', '==', uid)]),
        listReceived(uid),
        backend.list(`profiles/${uid}/blocks`),
      ]);
      const blocked = blocks.map(({ id }) => id);
      const others = (links, kind, status) =>
        sortBy(links, [({ createdAt }) => -createdAt])
          .filter((link) => link.kind === kind && link.status === status)
          .map((link) => (link.fromProfileId === uid ? link.toProfileId : link.fromProfileId))
          .filter((id) => !blocked.includes(id));
      return {
        comrades: others([...sent, ...received], 'comrade', 'accepted'),
        incoming: others(received, 'comrade', 'pending'),
        outgoing: others(sent, 'comrade', 'pending'),
        teammates: others(sent, 'teammate', 'accepted'),
        blocked,
      };
    },
  });

  const likePath = (uid, profileId) => `likes/${likeId(uid, profileId)}`;
  const teammatePath = (uid, profileId) => `connections/${teammateId(uid, profileId)}`;
  const blockPath = (uid, profileId) => `profiles/${uid}/blocks/${profileId}`;

  const relationQuery = (uid, profileId) => ({
    queryKey: ['relation', uid, profileId],
    async queryFn() {
      const [like, teammate, block, comrade] = await Promise.all([
        backend.read(likePath(uid, profileId)),
        backend.read(teammatePath(uid, profileId)),
        backend.read(blockPath(uid, profileId)),
        backend.read(`connections/${comradeId(uid, profileId)}`),
      ]);
      return {
        liked: Boolean(like),
        teammate: Boolean(teammate),
        blocked: Boolean(block),
        comrade,
      };
    },
  });

  const amendRelation = (uid, profileId, changed) =>
    amendQuery(queryClient, relationQuery(uid, profileId), (relation) => ({
      ...relation,
      ...changed,
    }));

  /** `write(uid)` resolves to the parts of the relation that it changed. */
  async function relate(profileId, write) {
    const uid = session.uid();
    try {
      amendRelation(uid, profileId, await write(uid));
    } catch (error) {
      // A refusal usually means that the other player has changed something meanwhile.
      queryClient.invalidateQueries(relationQuery(uid, profileId));
      refresh();
      throw error;
    }
    await refresh();
  }

  const setPresence = (path, isPresent, fields) =>
    isPresent ? backend.createOnce(path, fields) : backend.remove(path);

  const askServer = (callable, profileId, data) =>
    relate(profileId, async () => ({
      comrade: (await backend.call(callable, { profileId, ...data })).connection,
    }));

  return {
    query,
    requestCountQuery,
    relationQuery,
    refresh,

    requestComrade: (profileId) => askServer('requestComrade', profileId),
    cancelRequest: (profileId) => askServer('cancelComradeRequest', profileId),
    answerComrade: (profileId, accept) => askServer('answerComrade', profileId, { accept }),
    removeComrade: (profileId) => askServer('removeComrade', profileId),

    async setLiked(profileId, liked) {
      const uid = session.uid();
      const wasLiked =
        queryClient.getQueryData(relationQuery(uid, profileId).queryKey)?.liked ?? false;
      await setPresence(likePath(uid, profileId), liked, {
        fromProfileId: uid,
        toProfileId: profileId,
      });
      // The server's count follows a moment later, so reading it now would show the old one.
      const counted = (player) =>
        player && {
          ...player,
          likeCount: likeCountAfter(player, wasLiked, liked),
        };
      amendRelation(uid, profileId, { liked });
      amendQuery(queryClient, profiles.playerQuery(profileId), counted);
    },

    setTeammate: (profileId, teammate) =>
      relate(profileId, async (uid) => {
        await setPresence(teammatePath(uid, profileId), teammate, {
          fromProfileId: uid,
          toProfileId: profileId,
          kind: 'teammate',
          status: 'accepted',
        });
        return { teammate };
      }),

    setBlocked: (profileId, blocked) =>
      relate(profileId, async (uid) => {
        await setPresence(blockPath(uid, profileId), blocked, { blockedProfileId: profileId });
        // The server cuts every tie between the two.
        return blocked ? { blocked, liked: false, teammate: false, comrade: null } : { blocked };
      }),
  };
}
