import { GAME_MODES } from '@sabacho/functions/models/game.js';
import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { randomLcg, randomPoisson } from 'd3-random';
import { chunk, range } from 'es-toolkit';

const BATCH_SIZE = 500;

export async function writeAll(db, documents) {
  for (const some of chunk(documents, BATCH_SIZE)) {
    const batch = db.batch();
    for (const [ref, data] of some) batch.set(ref, data);
    await batch.commit();
  }
}

/** Made-up games that are the same for the same `seed`. `skill` is the mean number of kills. */
export function sampleGames({ seed, count, skill = 1.2, equipmentIds = [] }) {
  const random = randomLcg(Math.sin(seed + 1) ** 2);
  const pick = (values) => values[Math.floor(random() * values.length)];
  const poisson = randomPoisson.source(random);
  return range(count).map(() => {
    const mode = pick(['flag', 'flag', ...GAME_MODES]);
    const result = pick(['win', 'win', 'win', 'win', 'loss', 'loss', 'loss', 'draw']);
    return {
      result,
      mode,
      kills: poisson(skill)(),
      deaths: poisson(result === 'win' ? 0.8 : 1.2)(),
      ...(equipmentIds.length > 0 && { equipmentId: pick(equipmentIds) }),
      ...(mode === 'flag' && result === 'win' && random() < 0.15 && { tookFlag: true }),
    };
  });
}

/** Stores `{ field, checkedInAt, games, note }` days with their totals. Resolves to the check-ins' ids. */
export async function seedDays(db, profileId, days) {
  const refs = days.map(() => db.collection('checkIns').doc());
  const documents = days.flatMap(({ field, checkedInAt, games, note }, day) => {
    const minutesIn = (minutes) => new Date(checkedInAt + minutes * MINUTE_MS);
    const checkIn = {
      profileId,
      fieldId: field.id,
      fieldName: field.name,
      prefecture: field.prefecture,
      lat: field.lat,
      lng: field.lng,
      checkedInAt: minutesIn(0),
      updatedAt: minutesIn(games.length),
      totals: recount(games),
      ...(note && { note }),
    };
    return [
      [refs[day], checkIn],
      ...games.map((game, index) => [
        db.collection('gameRecords').doc(),
        {
          ...game,
          profileId,
          checkInId: refs[day].id,
          createdAt: minutesIn(index),
          updatedAt: minutesIn(index),
        },
      ]),
    ];
  });
  await writeAll(db, documents);
  return refs.map(({ id }) => id);
}
