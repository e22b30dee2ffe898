import { DAY_NOTE_MAX, dayNote, ENTRY_WINDOW_MS } from '@sabacho/functions/models/checkIn.js';
import { COUNT_MAX, GAME_MODES, GAME_RESULTS, gameSchema } from '@sabacho/functions/models/game.js';
import { HOUR_MS, MINUTE_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { deleteField, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { expectAgreement, IDS, numbersAround, textsAround } from './boundaries.js';
import { NOBODY, openRules, OWNER, PLAYERS } from './harness.js';

const { accessTo, newClient, store, whoMay } = await openRules();

const valid = { result: 'win', kills: 3, deaths: 1 };
const stamped = (change) => ({ updatedAt: serverTimestamp(), ...change });

const dayOf = (uid, ageMs = HOUR_MS) => [
  `checkIns/day${uid}`,
  stamped({ profileId: uid, checkedInAt: new Date(Date.now() - ageMs), totals: recount([]) }),
];
const gameOf = (uid, extra) => [
  `gameRecords/${randomUUID()}`,
  stamped({
    profileId: uid,
    checkInId: `day${uid}`,
    ...valid,
    createdAt: serverTimestamp(),
    ...extra,
  }),
];

/** A player who checked in `ageMs` ago and has one game. */
async function checkedIn(ageMs) {
  const client = await newClient();
  const day = dayOf(client.uid, ageMs);
  const game = gameOf(client.uid);
  await Promise.all([store(...day), store(...game)]);
  return {
    uid: client.uid,
    editDay: (change) => client.update(day[0], stamped(change)),
    addGame: (extra) => client.set(...gameOf(client.uid, extra)),
    editGame: (change) => client.update(game[0], stamped(change)),
    deleteGame: () => client.delete(game[0]),
  };
}

const player = await checkedIn();

describe('a check-in', () => {
  test('is read by its owner, who can neither make nor remove one', async () => {
    expect(await accessTo(dayOf)).toMatchObject({ create: NOBODY, delete: NOBODY, get: OWNER });
  });

  test('takes a note from its owner', async () => {
    const annotate = async (client, uid) => {
      await store(...dayOf(uid));
      return client.update(`checkIns/day${uid}`, stamped({ note: 'Muddy' }));
    };
    expect(await whoMay(annotate)).toEqual(OWNER);
    expect(await player.editDay({ note: deleteField() })).toBe(true);
  });

  test('agrees with the form on the note', () => {
    const form = { schema: z.object({ note: dayNote }), write: player.editDay };
    return expectAgreement(form, 'note', textsAround(DAY_NOTE_MAX));
  });

  test.each([
    { 'totals.kills': 99 },
    { checkedInAt: new Date() },
    { profileId: 'another' },
    { fieldId: 'elsewhere' },
    { updatedAt: new Date(0) },
  ])('refuses %o', async (change) => {
    expect(await player.editDay({ note: 'Muddy', ...change })).toBe(false);
  });
});

describe('a game', () => {
  test('is private to its owner', async () => {
    const edit = async (client, uid) => {
      const [at, game] = gameOf(uid);
      await Promise.all([store(...dayOf(uid)), store(at, game)]);
      return client.update(at, stamped({ kills: 2 }));
    };
    expect(await whoMay(edit)).toEqual(OWNER);
    expect(await accessTo(gameOf)).toMatchObject({ create: OWNER, delete: OWNER, get: OWNER });
  });

  test('can be looked for and deleted when it is missing', async () => {
    expect(await whoMay((client) => client.get('gameRecords/missing'))).toEqual(PLAYERS);
    expect(await whoMay((client) => client.delete('gameRecords/missing'))).toEqual(PLAYERS);
  });

  const counts = [...numbersAround({ min: 0, max: COUNT_MAX }, 1), 1.5];
  test.each(
    Object.entries({
      result: [...GAME_RESULTS, 'surrender'],
      kills: counts,
      deaths: counts,
      mode: [...GAME_MODES, 'tag', null],
      equipmentId: IDS,
      tookFlag: [true, false, 1],
    }),
  )('agrees with the form on %s, when new and when edited', async (field, values) => {
    await expectAgreement({ schema: gameSchema, valid, write: player.addGame }, field, values);
    await expectAgreement({ schema: gameSchema, valid, write: player.editGame }, field, values);
  });

  test.each([
    { profileId: 'another' },
    { checkInId: 'missing' },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
    { playedAt: 'noon' },
    { playedAt: new Date('2999-01-01') },
    { paid: true },
  ])('refuses %o, when new and when edited', async (extra) => {
    expect(await player.addGame(extra)).toBe(false);
    expect(await player.editGame(extra)).toBe(false);
  });

  test("cannot go on another player's check-in", async () => {
    const other = await checkedIn();
    expect(await player.addGame({ checkInId: `day${other.uid}` })).toBe(false);
  });
});

describe('the entry window', () => {
  test('is open in its last minute, and closed from its end', async () => {
    expect(await (await checkedIn(ENTRY_WINDOW_MS - MINUTE_MS)).addGame()).toBe(true);
    expect(await (await checkedIn(ENTRY_WINDOW_MS)).addGame()).toBe(false);
  });

  test("stays closed to a game dated by the phone's clock", async () => {
    const late = await checkedIn(ENTRY_WINDOW_MS + HOUR_MS);
    const backdated = new Date(Date.now() - ENTRY_WINDOW_MS);
    expect(await late.addGame({ createdAt: backdated, updatedAt: backdated })).toBe(false);
    expect(await late.addGame({ playedAt: backdated })).toBe(false);
  });

  test('does not limit editing or deleting', async () => {
    const late = await checkedIn(ENTRY_WINDOW_MS + HOUR_MS);
    expect(await late.editGame({ kills: 2 })).toBe(true);
    expect(await late.deleteGame()).toBe(true);
  });
});

test.each([
  ['checkIns', [where('updatedAt', '>', new Date(0)), orderBy('updatedAt')]],
  ['gameRecords', [where('checkInId', '==', 'day')]],
])('%s are listed only by their owner', async (name, narrowing) => {
  const own = (uid) => where('profileId', '==', uid);
  expect(await whoMay((client, uid) => client.list(name, own(uid)))).toEqual(OWNER);
  expect(await whoMay((client, uid) => client.list(name, own(uid), ...narrowing))).toEqual(OWNER);
  expect(await whoMay((client) => client.list(name, ...narrowing))).toEqual(NOBODY);
});
