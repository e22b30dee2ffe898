import {
  BB_WEIGHT_G,
  EQUIPMENT_CATEGORIES,
  EQUIPMENT_ENTRIES_MAX,
  EQUIPMENT_NAME_MAX,
  EQUIPMENT_NOTE_MAX,
  equipmentSchema,
  VELOCITY_MPS,
} from '@sabacho/functions/models/equipment.js';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { expectAgreement, IDS, numbersAround, textsAround } from './boundaries.js';
import { openRules, OWNER_ONLY, PLAYERS } from './harness.js';

const { accessTo, newClient, whoMay } = await openRules();
const player = await newClient();

const valid = { category: 'gun', name: 'M4A1' };
const chrono = { bbWeightG: 0.2, velocityMps: 90 };
const entryOf = (uid, extra, id = 'm4') => [
  `profiles/${uid}/equipment/${id}`,
  { profileId: uid, ...valid, ...extra },
];
const write = (extra) => player.set(...entryOf(player.uid, extra));

test('equipment is written by its owner and read by players', async () => {
  expect(await accessTo(entryOf)).toEqual({ ...OWNER_ONLY, get: PLAYERS });
  expect(await whoMay((client, uid) => client.list(`profiles/${uid}/equipment`))).toEqual(PLAYERS);
});

test.each(
  Object.entries({
    category: [...EQUIPMENT_CATEGORIES, 'tank'],
    name: textsAround(EQUIPMENT_NAME_MAX),
    note: textsAround(EQUIPMENT_NOTE_MAX),
    gunId: IDS,
    order: [0, -1.5, '1', NaN, Infinity],
    main: [true, false, 1],
    retired: [true, false, 'yes'],
    chrono: [
      ...numbersAround(BB_WEIGHT_G, 0.01).map((bbWeightG) => ({ ...chrono, bbWeightG })),
      ...numbersAround(VELOCITY_MPS, 0.1).map((velocityMps) => ({ ...chrono, velocityMps })),
      { bbWeightG: 0.2 },
      null,
    ],
  }),
)('equipment agrees with the form on %s', (field, values) =>
  expectAgreement({ schema: equipmentSchema, valid, write }, field, values),
);

test.each([{ profileId: 'another' }, { paid: true }, { chrono: { ...chrono, joules: 1 } }])(
  'equipment refuses %o',
  async (extra) => {
    expect(await write(extra)).toBe(false);
  },
);

test('a full list of full entries is written in one transaction', async () => {
  const full = { gunId: 'm4', note: 'Tuned', main: false, retired: false, chrono };
  const entries = range(EQUIPMENT_ENTRIES_MAX).map((order) =>
    entryOf(player.uid, { ...full, order }, `entry${order}`),
  );
  expect(await player.setTogether(entries)).toBe(true);
});
