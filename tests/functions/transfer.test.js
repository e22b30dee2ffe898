import { describe, expect, test } from 'vitest';
import { auth, db } from '../support/admin.js';
import { connect, connectPlayer, refusalOf, storedAt } from './harness.js';

const INVALID = { code: 'transfer-code-invalid' };

async function playerWithCode() {
  const phone = await connectPlayer();
  return { ...phone, ...(await phone.call('createTransferCode')) };
}

const hasCode = async (uid) => (await storedAt(`accounts/${uid}`)).hasTransferCode;

test('a code moves the account, and the old phone is told so', async () => {
  const old = await playerWithCode();
  expect(old.code).toMatch(/^\w{4}(-\w{4}){4}$/);
  expect(await hasCode(old.uid)).toBe(true);

  const fresh = connect();
  expect(await fresh.redeem(` ${old.code.toLowerCase().replaceAll('-', 'ー')}　`)).toBe(old.uid);
  expect(await fresh.read(`profiles/${old.uid}`)).toMatchObject({ authUserId: old.uid });
  expect(await fresh.signIn()).toBe(old.uid);
  expect(await hasCode(old.uid)).toBe(false);

  await expect(old.read(`profiles/${old.uid}`)).rejects.toMatchObject({ code: 'refused' });
  expect(await old.keyStatus()).toBe('moved');
  expect(await refusalOf(old.signIn())).toEqual({ code: 'account-moved' });
  expect(await refusalOf(old.call('deleteAccount'))).toEqual({ code: 'refused' });
  expect(await fresh.keyStatus()).toBe('active');
});

test("redeeming revokes the old phone's refresh token", async () => {
  const { uid, code } = await playerWithCode();
  const validSince = async () => Date.parse((await auth.getUser(uid)).tokensValidAfterTime) || 0;
  const before = await validSince();
  // Firebase Auth keeps this time in whole seconds.
  await expect.poll(Date.now).toBeGreaterThan(before + 1000);
  await connect().redeem(code);
  expect(await validSince()).toBeGreaterThan(before);
});

test('a code works once, though its redeemer may retry', async () => {
  const { uid, code } = await playerWithCode();
  const fresh = connect();
  await fresh.redeem(code);
  expect(await fresh.redeem(code)).toBe(uid);
  expect(await refusalOf(connect().redeem(code))).toEqual(INVALID);
});

test('of two phones that redeem at once, one wins', async () => {
  const { code } = await playerWithCode();
  const outcomes = await Promise.all(
    [connect(), connect()].map((phone) => refusalOf(phone.redeem(code))),
  );
  expect(outcomes).toEqual(expect.arrayContaining(['answered', INVALID]));
});

test('a new code voids the old one', async () => {
  const phone = await playerWithCode();
  const { code } = await phone.call('createTransferCode');
  const fresh = connect();
  expect(await refusalOf(fresh.redeem(phone.code))).toEqual(INVALID);
  expect(await fresh.keyStatus()).toBe('unknown');
  expect(await fresh.redeem(code)).toBe(phone.uid);
});

test('a moved key takes the account back, and a used code cannot undo that', async () => {
  const first = await playerWithCode();
  const second = connect();
  await second.redeem(first.code);
  const { code } = await second.call('createTransferCode');

  expect(await first.redeem(code)).toBe(first.uid);
  expect(await second.keyStatus()).toBe('moved');
  expect(await refusalOf(second.redeem(first.code))).toEqual(INVALID);
});

test('a code entered on its own phone just signs in', async () => {
  const phone = await playerWithCode();
  expect(await phone.redeem(phone.code)).toBe(phone.uid);
  expect(await phone.keyStatus()).toBe('active');
});

test.each([
  ['suspended', { code: 'account-suspended' }],
  ['deleting', INVALID],
])('a %s account does not move', async (status, refusal) => {
  const { uid, code } = await playerWithCode();
  await db.doc(`accounts/${uid}`).update({ status });
  expect(await refusalOf(connect().redeem(code))).toEqual(refusal);
});

describe('a phone that has another account', () => {
  test('is warned, and nothing changes', async () => {
    const [wanted, phone] = await Promise.all([playerWithCode(), connectPlayer()]);
    expect(await refusalOf(phone.redeem(wanted.code, false))).toEqual({ code: 'key-has-account' });
    expect(await phone.signIn()).toBe(phone.uid);
    expect(await wanted.keyStatus()).toBe('active');
    expect(await hasCode(wanted.uid)).toBe(true);
  });

  test('keeps it when the code is wrong', async () => {
    const phone = await connectPlayer();
    expect(await refusalOf(phone.redeem('0'.repeat(20), true))).toEqual(INVALID);
    expect(await phone.signIn()).toBe(phone.uid);
  });

  test('deletes it on replacing, when no code could bring it back', async () => {
    const [wanted, phone] = await Promise.all([playerWithCode(), connectPlayer()]);
    expect(await phone.redeem(wanted.code, true)).toBe(wanted.uid);
    expect(await storedAt(`accounts/${phone.uid}`)).toBeUndefined();
    expect(await storedAt(`profiles/${phone.uid}`)).toBeUndefined();
    expect(await phone.signIn()).toBe(wanted.uid);
  });

  test('leaves it recoverable by its own code', async () => {
    const wanted = await playerWithCode();
    const phone = await playerWithCode();
    await phone.redeem(wanted.code, true);
    expect(await connect().redeem(phone.code)).toBe(phone.uid);
    expect(await storedAt(`profiles/${phone.uid}`)).toBeDefined();
    expect(await phone.signIn()).toBe(wanted.uid);
  });
});
