import { EQUIPMENT_ENTRIES_MAX, equipmentSchema } from '@sabacho/functions/models/equipment.js';
import { sortBy } from 'es-toolkit';
import { limit, where } from 'firebase/firestore';
import { upsertById, withoutId } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { AppError } from '../errors.js';

const inOrder = (entries) => sortBy(entries, [({ order = 0 }) => order, 'id']);

export function createEquipment({ backend, session, queryClient, drafts }) {
  const path = (uid) => `profiles/${uid}/equipment`;
  const read = async (uid) => inOrder(await backend.list(path(uid)));
  const ownQuery = (uid) => ({ queryKey: ['equipment', uid], queryFn: () => read(uid) });

  /** `choose` gets the player's entries and returns those to write, which land together. */
  async function write(choose) {
    const uid = session.uid();
    const changed = choose(await queryClient.ensureQueryData(ownQuery(uid))).map((entry) => ({
      ...equipmentSchema.parse(entry),
      id: entry.id,
    }));
    await backend.write((transaction) => {
      for (const { id, ...entry } of changed) {
        transaction.set(backend.ref(`${path(uid)}/${id}`), { ...entry, profileId: uid });
      }
    });
    await amendQuery(queryClient, ownQuery(uid), (entries) =>
      inOrder(upsertById(entries, changed)),
    );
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
    const used = await backend.list('gameRecords', [
      where('profileId', '==', uid),
      where('equipmentId', '==', id),
      limit(1),
    ]);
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

    /** A gun with games is retired instead, so that those records keep its name. */
    async remove(entry) {
      const uid = session.uid();
      if (entry.category === 'gun' && (await hasGames(uid, entry.id))) {
        await save({ ...entry, retired: true, main: false });
        return 'retired';
      }
      await backend.remove(`${path(uid)}/${entry.id}`);
      await amendQuery(queryClient, ownQuery(uid), (entries) => withoutId(entries, entry.id));
      return 'removed';
    },
  };
}
