import { comradeId, likeId, teammateId } from '@sabacho/functions/models/connection.js';
import { chunk, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { seedPlayer } from '../../dev/seed/player.js';
import { openEmulatedAdmin } from '../../dev/server/admin.js';
import { deleteAccount } from '../../functions/accounts/deletion.js';
import { auth, db, newPlayer, unique } from '../support/admin.js';
import { ports } from '../support/ports.js';
import { connect, connectPlayer, refusalOf, storedAt } from './harness.js';

const SUBCOLLECTIONS = ['equipment', 'savedArticles', 'settings', 'blocks'];

const gameOf = (uid) => ({ profileId: uid, checkInId: uid, result: 'win', kills: 1, deaths: 0 });

/** One of everything that `uid` can leave behind, each aimed at `otherUid` where it has a target. */
function tracesOf(uid, otherUid) {
  const link = { fromProfileId: uid, toProfileId: otherUid };
  return Object.entries({
    [`profiles/${uid}/equipment/m4`]: { profileId: uid },
    [`profiles/${uid}/savedArticles/article`]: { title: 'Saved' },
    [`profiles/${uid}/settings/newsWords`]: { mute: [], follow: [] },
    [`avatars/${uid}`]: { jpeg: Buffer.from('jpeg') },
    [`checkIns/${uid}`]: { profileId: uid },
    [`gameRecords/${unique('game')}`]: gameOf(uid),
    [`inquiries/${unique('inquiry')}`]: { profileId: uid },
    [`reports/${unique('report')}`]: { profileId: uid, reportedProfileId: otherUid },
    [`likes/${likeId(uid, otherUid)}`]: link,
    [`connections/${teammateId(uid, otherUid)}`]: link,
    [`connections/${comradeId(uid, otherUid)}`]: link,
  });
}

async function storeAll(database, entries) {
  for (const page of chunk(entries, 500)) {
    const batch = database.batch();
    for (const [path, data] of page) batch.set(database.doc(path), data);
    await batch.commit();
  }
}

async function pathsNaming(database, uid) {
  const names = [...(await database.listCollections()).map(({ id }) => id), ...SUBCOLLECTIONS];
  const lists = await Promise.all(names.map((name) => database.collectionGroup(name).get()));
  return lists
    .flatMap(({ docs }) => docs)
    .filter((row) => JSON.stringify([row.ref.path, row.data()]).includes(uid))
    .map(({ ref }) => ref.path);
}

test("deletion leaves no trace of the player, and everything else of other players'", async () => {
  const [old, friend, foe] = await Promise.all([connectPlayer(), newPlayer(), newPlayer()]);
  const { uid } = old;
  const phone = connect();
  await phone.redeem((await old.call('createTransferCode')).code);
  const { code } = await phone.call('createTransferCode');
  await storeAll(db, [
    ...tracesOf(uid, friend.uid),
    ...tracesOf(friend.uid, uid),
    [`profiles/${uid}/blocks/${foe.uid}`, { blockedProfileId: foe.uid }],
    [`profiles/${foe.uid}/blocks/${uid}`, { blockedProfileId: uid }],
  ]);
  const friendsLikes = async () => (await storedAt(`profiles/${friend.uid}`)).likeCount;
  await expect.poll(friendsLikes).toBe(1);
  const doomed = await pathsNaming(db, uid);
  const kept = (await pathsNaming(db, friend.uid)).filter((path) => !doomed.includes(path));

  await phone.call('deleteAccount');

  await expect.poll(friendsLikes).toBe(0);
  expect(await pathsNaming(db, uid)).toEqual([]);
  expect(await pathsNaming(db, friend.uid)).toEqual(kept);
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await phone.keyStatus()).toBe('unknown');
  expect(await refusalOf(connect().redeem(code))).toEqual({ code: 'transfer-code-invalid' });
});

test.each(['active', 'suspended', 'deleting'])(
  'an account that is %s can be deleted, and again after a lost reply',
  async (status) => {
    const phone = await connectPlayer();
    await db.doc(`accounts/${phone.uid}`).update({ status });
    await phone.call('deleteAccount');
    expect(await storedAt(`accounts/${phone.uid}`)).toBeUndefined();
    expect(await refusalOf(phone.call('deleteAccount'))).toBe('answered');
  },
);

test('a late repeat spares the account that the key has since been given', async () => {
  const phone = await connectPlayer();
  await phone.call('deleteAccount');
  const nextUid = await connect(phone.key).signIn();
  await phone.call('deleteAccount');
  expect(await connect(phone.key).signIn()).toBe(nextUid);
});

test('deleting 10,000 games is finished by a second run after an interruption', async () => {
  const project = openEmulatedAdmin(ports, unique('demo-veteran-'));
  const { uid, credentialId } = await seedPlayer(project.db, { profile: { displayName: 'Aki' } });
  await storeAll(
    project.db,
    range(10_000).map((index) => [`gameRecords/game${index}`, gameOf(uid)]),
  );
  const run = () => deleteAccount.run({ ...project, uid, credentialId });

  const openBatch = project.db.batch.bind(project.db);
  const batches = vi.spyOn(project.db, 'batch').mockImplementation(() => {
    if (batches.mock.calls.length > 10) throw new Error('Interrupted');
    return openBatch();
  });
  await expect(run()).rejects.toThrow('Interrupted');
  const { count } = (await project.db.collection('gameRecords').count().get()).data();
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThan(10_000);
  expect((await project.db.doc(`accounts/${uid}`).get()).get('status')).toBe('deleting');

  batches.mockRestore();
  await run();
  expect(await pathsNaming(project.db, uid)).toEqual([]);
});
