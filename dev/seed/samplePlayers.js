import { hasPosition } from '@sabacho/functions/models/checkIn.js';
import { DAY_MS, japanDay, MINUTE_MS } from '@sabacho/functions/models/time.js';
import { range } from 'es-toolkit';
import { starterRows } from './catalogue.js';
import { seedPlayer } from './player.js';
import { sampleGames, seedDays, writeAll } from './records.js';

const DAYS_PLAYED = 48;
const DAYS_APART = 15;
const SUMMER_BREAK = '-08-';

async function seedEquipment(db, profileId, entries) {
  const guns = await starterRows('guns');
  await writeAll(
    db,
    Object.entries(entries).map(([id, { model, ...entry }], index) => [
      db.doc(`profiles/${profileId}/equipment/${id}`),
      {
        ...entry,
        profileId,
        order: index + 1,
        ...(model && { gunId: guns.find((gun) => gun.model === model).id }),
      },
    ]),
  );
}

async function twoYearsOfDays() {
  const fields = (await starterRows('fields')).filter(
    (field) => hasPosition(field) && field.precision === 'exact',
  );
  return range(DAYS_PLAYED)
    .map((index) => ({ index, day: japanDay(Date.now() - (3 + index * DAYS_APART) * DAY_MS) }))
    .filter(({ day }) => !day.includes(SUMMER_BREAK))
    .map(({ index, day }) => ({
      field: fields[(index * index + Math.floor(index / 3) + 3) % fields.length],
      checkedInAt: Date.parse(`${day}T08:30+09:00`) + ((index * 7) % 40) * MINUTE_MS,
      games: sampleGames({
        seed: index,
        count: 10 + ((index * 5) % 9),
        skill: 1.8 - index / DAYS_PLAYED,
        equipmentIds: index % 3 === 0 ? ['mp7', 'm4'] : ['m4'],
      }),
      note: index === 0 && 'The left flank is quick from the red start. Bring anti-fog.',
    }));
}

/** A made-up player with two years of records. Without a `login` it gets a new key and uid. */
export async function seedVeteran(db, login) {
  const player = await seedPlayer(db, {
    ...login,
    profile: {
      displayName: 'Kestrel',
      bio: 'Sample player. Weekend games around Chiba, first off the line.',
      regions: ['12', '13'],
      styleTags: ['attacker', 'flanker'],
      abilities: { stamina: 4, shooting: 3, teamwork: 4, strategy: 3 },
    },
  });
  await seedEquipment(db, player.uid, {
    m4: {
      category: 'gun',
      name: 'M4A1',
      model: 'COLT M4A1 CARBINE',
      main: true,
      chrono: { bbWeightG: 0.2, velocityMps: 90 },
    },
    mp7: { category: 'gun', name: 'MP7A1', model: 'MP7A1', note: 'For indoor games' },
    rig: { category: 'gear', name: 'Chest rig' },
    dot: { category: 'optic', name: 'Red dot sight' },
  });
  return { ...player, checkInIds: await seedDays(db, player.uid, await twoYearsOfDays()) };
}

/** A made-up player with a full profile and no records. */
export async function seedSecondPlayer(db, login) {
  const player = await seedPlayer(db, {
    ...login,
    profile: {
      displayName: 'みみずく',
      bio: 'サンプルのプレイヤーです。森林フィールドでじっと待つのが好き。',
      regions: ['27', '29'],
      styleTags: ['sniper', 'ambusher'],
      abilities: { stamina: 2, shooting: 5, teamwork: 3, strategy: 4 },
    },
  });
  await seedEquipment(db, player.uid, {
    vsr: {
      category: 'gun',
      name: 'VSR-10 Gスペック',
      model: 'VSR-10 G-Spec',
      main: true,
      chrono: { bbWeightG: 0.25, velocityMps: 84 },
    },
    hood: { category: 'gear', name: 'ギリーフード' },
    scope: { category: 'optic', name: '3-9×40 スコープ' },
  });
  return player;
}
