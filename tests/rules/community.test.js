import { comradeId, likeId, teammateId } from '@sabacho/functions/models/connection.js';
import { serverTimestamp, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { NO_WRITES, NOBODY, openRules, OWNER, OWNER_ONLY } from './harness.js';

const { db, accessTo, newClient, store, whoMay } = await openRules();
const [player, other] = await Promise.all([newClient(), newClient()]);

const link = (from, to) => ({ fromProfileId: from, toProfileId: to, createdAt: serverTimestamp() });

const like = (from, to) => [`likes/${likeId(from, to)}`, link(from, to)];
const teammate = (from, to) => [
  `connections/${teammateId(from, to)}`,
  { ...link(from, to), kind: 'teammate', status: 'accepted' },
];
const comrade = (from, to) => [
  `connections/${comradeId(from, to)}`,
  { ...link(from, to), kind: 'comrade', status: 'accepted' },
];
const block = (from, to) => [
  `profiles/${from}/blocks/${to}`,
  { blockedProfileId: to, createdAt: serverTimestamp() },
];

describe.each(Object.entries({ like, teammate, block }))('a %s', (_, between) => {
  test('is written by its sender', async () => {
    expect(await accessTo((uid) => between(uid, other.uid))).toEqual(OWNER_ONLY);
  });

  test('can be looked for and deleted by its sender when it is missing', async () => {
    expect(await whoMay((client, uid) => client.get(between(uid, 'nobody')[0]))).toEqual(OWNER);
    expect(await whoMay((client, uid) => client.delete(between(uid, 'nobody')[0]))).toEqual(OWNER);
  });

  test('cannot point at oneself or at nobody', async () => {
    expect(await player.set(...between(player.uid, player.uid))).toBe(false);
    expect(await player.set(...between(player.uid, 'nobody'))).toBe(false);
  });

  test.each(['suspended', 'deleting'])('to a %s player can only be removed', async (status) => {
    const { uid } = await newClient();
    const [at, data] = between(player.uid, uid);
    await Promise.all([db.doc(`accounts/${uid}`).update({ status }), store(at, data)]);
    expect(await player.delete(at)).toBe(true);
    expect(await player.set(at, data)).toBe(false);
  });

  test('needs its own id, the time of the server and no other key', async () => {
    const [at, data] = between(player.uid, other.uid);
    expect(await player.set(`${at}_again`, data)).toBe(false);
    expect(await player.set(at, { ...data, createdAt: new Date(0) })).toBe(false);
    expect(await player.set(at, { ...data, kind: 'comrade' })).toBe(false);
    expect(await player.set(at, { ...data, status: 'pending' })).toBe(false);
    expect(await player.set(at, { ...data, paid: true })).toBe(false);
  });
});

test.each([
  ['like', OWNER, like],
  ['teammate', NOBODY, teammate],
  ['block', NOBODY, block],
  ['comrade connection', OWNER, comrade],
])('a received %s cannot be changed, and is read by %j', async (_, readers, between) => {
  const access = await accessTo((uid) => between(other.uid, uid));
  expect(access).toEqual({ ...NO_WRITES, get: readers });
});

test.each(Object.entries({ like, teammate }))(
  'a block stops a %s both ways',
  async (_, between) => {
    const blocked = await newClient();
    await store(...block(player.uid, blocked.uid));
    expect(await blocked.set(...between(blocked.uid, player.uid))).toBe(false);
    expect(await player.set(...between(player.uid, blocked.uid))).toBe(false);
  },
);

test('a sent comrade connection is read, but not written, by its sender', async () => {
  expect(await accessTo((uid) => comrade(uid, other.uid))).toEqual({ ...NO_WRITES, get: OWNER });
  expect(await whoMay((client, uid) => client.get(comrade(uid, 'nobody')[0]))).toEqual(OWNER);
});

const sentBy = (uid) => where('fromProfileId', '==', uid);
const sentTo = (uid) => where('toProfileId', '==', uid);
const comrades = where('kind', '==', 'comrade');

test.each([
  ['sent connections', OWNER, (uid) => ['connections', sentBy(uid)]],
  ['received comrade connections', OWNER, (uid) => ['connections', sentTo(uid), comrades]],
  ['received connections of both kinds', NOBODY, (uid) => ['connections', sentTo(uid)]],
  ['all comrade connections', NOBODY, () => ['connections', comrades]],
  ['sent likes', OWNER, (uid) => ['likes', sentBy(uid)]],
  ['received likes', OWNER, (uid) => ['likes', sentTo(uid)]],
  ['all likes', NOBODY, () => ['likes']],
  ['blocks', OWNER, (uid) => [`profiles/${uid}/blocks`]],
])('%s are listed by %j', async (_, readers, listOf) => {
  expect(await whoMay((client, uid) => client.list(...listOf(uid)))).toEqual(readers);
});
