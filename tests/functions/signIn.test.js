import { HOUR_MS } from '@sabacho/functions/models/time.js';
import { uniq } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { HOURLY_LIMITS, spendAttempt } from '../../functions/accounts/rateLimit.js';
import { db, newPlayer, unique } from '../support/admin.js';
import { connect, connectPlayer, refusalOf, storedAt, untriggered } from './harness.js';

test('a key is given one account, and returns to it', async () => {
  const phone = connect();
  expect(await phone.keyStatus()).toBe('unknown');
  expect(await phone.keyStatus()).toBe('unknown');

  const uids = await Promise.all([phone.signIn(), connect(phone.key).signIn()]);
  expect(uniq([...uids, await phone.signIn()])).toEqual([expect.stringMatching(/^[^_]+$/)]);
  expect(await phone.keyStatus()).toBe('active');
  expect(await phone.read(`accounts/${uids[0]}`)).toMatchObject({ status: 'active' });
  expect(await connect().signIn()).not.toBe(uids[0]);
});

test('the key itself is not stored', async () => {
  const phone = connect();
  const uid = await phone.signIn();
  const { docs } = await db.collection('credentials').where('uid', '==', uid).get();
  expect(docs).toHaveLength(1);
  const stored = [docs[0].id, docs[0].data(), await storedAt(`accounts/${uid}`)];
  expect(JSON.stringify(stored)).not.toContain(phone.key);
});

test('a seeded player signs in like any other', async () => {
  const { key, uid } = await newPlayer();
  expect(await connect(key).signIn()).toBe(uid);
});

test.each(['suspended', 'Suspnded'])('the status %s locks a player out', async (status) => {
  const phone = await connectPlayer();
  await db.doc(`accounts/${phone.uid}`).update({ status });
  expect(await refusalOf(phone.signIn())).toEqual({ code: 'account-suspended' });
  expect(await phone.keyStatus()).toBe('suspended');
});

test('signing in finishes an interrupted deletion and starts afresh', async () => {
  const phone = await connectPlayer();
  await db.doc(`accounts/${phone.uid}`).update({ status: 'deleting' });
  expect(await phone.keyStatus()).toBe('deleting');

  expect(await phone.signIn()).not.toBe(phone.uid);
  expect(await storedAt(`profiles/${phone.uid}`)).toBeUndefined();
  expect(await storedAt(`accounts/${phone.uid}`)).toBeUndefined();
});

describe('rate limits', () => {
  async function setEveryCounter(database, attempts) {
    const { docs } = await database.collection('rateLimits').get();
    await Promise.all(docs.map(({ ref }) => ref.update({ attempts })));
    onTestFinished(() => Promise.all(docs.map(({ ref }) => ref.delete())));
  }

  // Retried, since the counters start again when the hour changes.
  test('stop new accounts and guessing, but not a returning player', { retry: 1 }, async () => {
    const returning = connect();
    const guess = () => refusalOf(connect().redeem('0000-0000-0000-0000-0000'));
    await Promise.all([returning.signIn(), guess()]);
    await setEveryCounter(db, Math.max(...Object.values(HOURLY_LIMITS)));

    const newcomer = connect();
    expect(await refusalOf(newcomer.signIn())).toEqual({ code: 'rate-limited' });
    expect(await newcomer.keyStatus()).toBe('unknown');
    expect(await guess()).toEqual({ code: 'rate-limited' });
    expect(await refusalOf(returning.signIn())).toBe('answered');
  });

  test('count each network, action and hour apart', async () => {
    const now = Date.now();
    const prefix = `2001:db8:${unique('').replace(/.{4}/, '$&:')}`;
    const attempt = (address, action = 'createAccount', time = now) =>
      refusalOf(spendAttempt({ ...untriggered, address }, action, time));
    await attempt(`${prefix}::1`);
    await setEveryCounter(untriggered.db, HOURLY_LIMITS.createAccount - 1);

    expect(await attempt(`${prefix}::1`)).toBe('answered');
    expect(await attempt(`${prefix}:5:6:7:8`)).toEqual({ code: 'rate-limited' });
    expect(await attempt('192.0.2.1')).toBe('answered');
    expect(await attempt(`${prefix}::1`, 'redeemCode')).toBe('answered');
    expect(await attempt(`${prefix}::1`, 'createAccount', now + HOUR_MS)).toBe('answered');
  });
});
