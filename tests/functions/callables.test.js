import { FUNCTIONS_REGION } from '@sabacho/functions/models/region.js';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/ports.js';
import { LOOPBACK } from '../../dev/server/environment.js';
import { db } from '../support/admin.js';
import { ports } from '../support/ports.js';
import { connect, connectPlayer, newKey, refusalOf } from './harness.js';

const INVALID = { code: 'invalid-input' };
const REFUSED = { code: 'refused' };

const FOR_ACTIVE_PLAYERS = {
  createTransferCode: {},
  checkIn: { fieldId: 'field', lat: 35, lng: 139 },
  requestComrade: { profileId: 'player' },
  answerComrade: { profileId: 'player', accept: true },
  cancelComradeRequest: { profileId: 'player' },
  removeComrade: { profileId: 'player' },
};

const VALID_INPUTS = {
  ...FOR_ACTIVE_PLAYERS,
  issueToken: { key: newKey() },
  describeKey: { key: newKey() },
  redeemTransferCode: { key: newKey(), code: '0'.repeat(20) },
  deleteAccount: {},
  serverTime: {},
};

const OVERSIZED = 'a'.repeat(1_000_000);
const WRONG_VALUES = [null, '', '../accounts/x', 1e9, [], { length: 1 }, OVERSIZED];

test.each(Object.entries(VALID_INPUTS))(
  '%s refuses missing, mistyped and oversized input',
  async (name, valid) => {
    const phone = await connectPlayer();
    const inputs = [
      ...['text', 7, [], { ...valid, uid: 'another' }, { ...valid, padding: OVERSIZED }],
      ...Object.keys(valid).flatMap((field) => [
        omit(valid, [field]),
        ...WRONG_VALUES.map((value) => ({ ...valid, [field]: value })),
      ]),
    ];
    for (const input of inputs) {
      const shown = JSON.stringify(input).slice(0, 200);
      expect(await refusalOf(phone.call(name, input)), shown).toEqual(INVALID);
    }
  },
);

test.each(Object.entries(FOR_ACTIVE_PLAYERS))('%s needs an active player', async (name, input) => {
  expect(await refusalOf(connect().call(name, input))).toEqual(REFUSED);
  for (const change of [
    { status: 'suspended' },
    { status: 'deleting' },
    { credentialId: 'new' },
    null,
  ]) {
    const phone = await connectPlayer();
    const account = db.doc(`accounts/${phone.uid}`);
    await (change ? account.update(change) : account.delete());
    expect(await refusalOf(phone.call(name, input)), JSON.stringify(change)).toEqual(REFUSED);
  }
});

test('deleteAccount needs a sign-in', async () => {
  expect(await refusalOf(connect().call('deleteAccount'))).toEqual(REFUSED);
});

// Sent by hand, because the SDK would turn these into null.
test.each(['1e999', '-1e999'])('checkIn refuses the non-finite latitude %s', async (lat) => {
  const url = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/checkIn`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"data":{"fieldId":"field","lat":${lat},"lng":139}}`,
  });
  expect((await response.json()).error.details).toEqual(INVALID);
});
