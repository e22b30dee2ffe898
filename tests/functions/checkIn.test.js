import { CHECK_IN_RADIUS_M, ENTRY_WINDOW_MS } from '@sabacho/functions/models/checkIn.js';
import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { db } from '../support/admin.js';
import {
  connect,
  connectPlayer,
  FIELD_POSITION,
  newField,
  refusalOf,
  storedAt,
} from './harness.js';

const METRES_PER_DEGREE = 111_195;

async function atField(position) {
  const [phone, fieldId] = await Promise.all([connectPlayer(), newField(position)]);
  return {
    ...phone,
    fieldId,
    checkIn: ({ metresAway = 0, ...other } = {}) =>
      phone.call('checkIn', {
        fieldId,
        lat: FIELD_POSITION.lat + metresAway / METRES_PER_DEGREE,
        lng: FIELD_POSITION.lng,
        ...other,
      }),
    countCheckIns: async () =>
      (await db.collection('checkIns').where('profileId', '==', phone.uid).get()).size,
  };
}

test("a check-in records the field, the position and the server's time", async () => {
  const player = await atField();
  const before = Date.now();
  const { checkIn, created, now } = await player.checkIn();
  expect(created).toBe(true);
  expect(checkIn).toEqual({
    id: expect.any(String),
    profileId: player.uid,
    fieldId: player.fieldId,
    fieldName: '竹林フィールド',
    prefecture: '12',
    checkedInAt: expect.toSatisfy((time) => before <= time && time <= now),
    updatedAt: checkIn.checkedInAt,
    totals: recount([]),
  });
  expect(await player.read(`checkIns/${checkIn.id}`)).toEqual({ ...checkIn, ...FIELD_POSITION });
});

test('a player must be within 1,000 m, and is told how far they are', async () => {
  const player = await atField();
  for (const distanceM of [5000, CHECK_IN_RADIUS_M + 1]) {
    const refusal = await refusalOf(player.checkIn({ metresAway: distanceM - 0.7 }));
    expect(refusal).toEqual({ code: 'too-far', distanceM });
  }
  expect(await player.countCheckIns()).toBe(0);
  expect(await player.checkIn({ metresAway: CHECK_IN_RADIUS_M })).toMatchObject({ created: true });
});

test.each([
  {},
  { lat: 35.78 },
  { lat: null, lng: null },
  { lat: '35.78', lng: '140.18' },
  { lat: NaN, lng: NaN },
])('a field at %o has no location', async (position) => {
  const player = await atField(position);
  expect(await refusalOf(player.checkIn())).toEqual({ code: 'field-no-location' });
});

test('a missing field, or one that the console left nameless, is not found', async () => {
  const player = await atField({ ...FIELD_POSITION, name: null });
  expect(await refusalOf(player.checkIn())).toEqual({ code: 'field-not-found' });
  expect(await refusalOf(player.checkIn({ fieldId: 'nowhere' }))).toEqual({
    code: 'field-not-found',
  });
});

test('for 12 hours a second attempt opens the first, from any distance', async () => {
  const player = await atField();
  const { id } = (await player.checkIn()).checkIn;
  const age = (ms) =>
    db.doc(`checkIns/${id}`).update({ checkedInAt: new Date(Date.now() - ms), note: 'Muddy' });

  await age(ENTRY_WINDOW_MS - MINUTE_MS);
  expect(await player.checkIn({ metresAway: 50_000 })).toMatchObject({
    created: false,
    checkIn: { id, note: 'Muddy' },
  });

  await age(ENTRY_WINDOW_MS);
  expect(await player.checkIn()).toMatchObject({ created: true });
  expect(await player.countCheckIns()).toBe(2);
  expect(await storedAt(`checkIns/${id}`)).toMatchObject({ note: 'Muddy' });
});

test('the limit is for one player at one field', async () => {
  const [player, other] = [await atField(), await atField()];
  await player.checkIn();
  expect(await player.checkIn({ fieldId: other.fieldId })).toMatchObject({ created: true });
  expect(await other.checkIn({ fieldId: player.fieldId })).toMatchObject({ created: true });
});

test('ten simultaneous calls make one check-in', async () => {
  const player = await atField();
  const answers = await Promise.all(range(10).map(() => player.checkIn()));
  expect(answers.filter(({ created }) => created)).toHaveLength(1);
  expect(uniq(answers.map(({ checkIn }) => checkIn.id))).toHaveLength(1);
  expect(await player.countCheckIns()).toBe(1);
});

test("anyone may ask for the server's time", async () => {
  const before = Date.now();
  const { now } = await connect().call('serverTime');
  expect(now).toBeGreaterThanOrEqual(before);
  expect(now).toBeLessThanOrEqual(Date.now());
});
