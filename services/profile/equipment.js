import { EQUIPMENT_ENTRIES_MAX, equipmentSchema } from '@sabacho/functions/models/equipment.js';
import { sortBy } from 'es-toolkit';
import { limit, where } from 'firebase/firestore';
import { upsertById, withoutId } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { AppError, isUnanswered } from '../errors.js';
import { listGames } from '../records/dayGames.js';
import { createTurns } from '../turns.js';

const inOrder = (entries) => sortBy(entries, [({ order = 0 }) => order, 'id']);

export function createEquipment({ backend, session, queryClient, drafts }) {
  const path = (uid) => `profiles/${uid}/equipment`;
  const read = async (uid) => inOrder(await backend.list(path(uid)));
  const ownQuery = (uid) => ({ queryKey: ['equipment', uid], queryFn: () => read(uid) });

  // Each change is worked out from the cached entries. So changes take turns, and one that may
  // have landed unconfirmed has the entries read again.
  const inTurn = createTurns();
  const change = (uid, send) =>
    inTurn(async () => {
      session.requireSignedIn(uid);
      const entries = await queryClient.fetchQuery(ownQuery(uid));
      try {
        const changed = await send(entries);
        amendQuery(queryClient, ownQuery(uid), () => inOrder(changed));
      } catch (error) {
        if (isUnanswered(error)) queryClient.invalidateQueries(ownQuery(uid));
        throw error;
      }
    });

  /** `choose` gets the player's entries and returns those to write, which land together. */
  function write(choose) {
    const uid = session.uid();
    return change(uid, async (entries) => {
      const chosen = choose(entries).map(({ id, ...entry }) => ({
        ...equipmentSchema.parse(entry),
        id,
      }));
      await backend.write((transaction) => {
        for (const { id, ...entry } of chosen) {
          transaction.set(backend.ref(`${path(uid)}/${id}`), { ...entry, profileId: uid });
        }
      });
      return upsertById(entries, chosen);
    });
  }

  /** Adds or replaces the entry with `entry.id`. A new main gun relieves the old one. */
  const save = (entry) =>
    write((entries) => {
      const others = withoutId(entries, entry.id);
      if (others.length >= EQUIPMENT_ENTRIES_MAX) {
        throw new AppError('list-full', { max: EQUIPMENT_ENTRIES_MAX });
      }
      const relieved = entry.main ? others.filter(({ main }) => main) : [];
      return [
        { ...entry, order: entry.order ?? (others.at(-1)?.order ?? 0) + 1 },
        ...relieved.map((gun) => ({ ...gun, main: false })),
      ];
    });

  async function hasGames(uid, id) {
    if ((await drafts.list(uid)).some(({ game }) => game?.equipmentId === id)) return true;
    const used = await listGames(backend, uid, where('equipmentId', '==', id), limit(1));
    return used.length > 0;
  }

  return {
    ownQuery,
    playerQuery: (profileId) => ({
      queryKey: ['playerEquipment', profileId],
      queryFn: () => read(profileId),
    }),
    save,

    swap: (id, otherId) =>
      write((entries) => {
        const ids = entries.map(
          (entry) => ({ [id]: otherId, [otherId]: id })[entry.id] ?? entry.id,
        );
        return entries
          .filter((entry) => entry.order !== ids.indexOf(entry.id) + 1)
          .map((entry) => ({ ...entry, order: ids.indexOf(entry.id) + 1 }));
      }),

    /** An entry with games is retired instead, so that those records keep its name. */
    async remove(entry) {
      const uid = session.uid();
      if (await hasGames(uid, entry.id)) {
        session.requireSignedIn(uid);
        await save({ ...entry, retired: true, main: false });
        return 'retired';
      }
      await change(uid, async (entries) => {
        await backend.remove(`${path(uid)}/${entry.id}`);
        return withoutId(entries, entry.id);
      });
      return 'removed';
    },
  };
}
