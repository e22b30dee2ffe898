import { fold } from '@sabacho/functions/models/text.js';
import { expect, test } from 'vitest';
import { seedPlayer } from '../../dev/seed/player.js';
import { storedAt } from '../functions/harness.js';
import { db, newPlayer, unique } from '../support/admin.js';
import { replyLost } from '../support/signal.js';
import { jpegUri, outcomeOf, phoneWithSignal, refreshed, shown, signedInPhone } from './harness.js';

test('onboarding can be repeated after a lost reply, and the later values stand', async () => {
  const player = await seedPlayer(db, { profile: null });
  const { phone, signal, uid } = await phoneWithSignal({ player });
  expect(await refreshed(phone, phone.profiles.ownQuery(uid))).toBeNull();
  signal.next('write', replyLost);
  await outcomeOf(phone.profiles.create({ displayName: 'First', regions: ['13'] }));
  await phone.profiles.create({ displayName: ' たかＡ ', regions: ['27'] });

  const profile = { displayName: 'たかＡ', searchName: 'タカa', regions: ['27'], authUserId: uid };
  expect(shown(phone, phone.profiles.ownQuery(uid))).toMatchObject(profile);
  expect(await storedAt(`profiles/${uid}`)).toMatchObject(profile);
});

test('a Like that arrives mid-edit neither fails the save nor is lost', async () => {
  const [{ phone, uid }, admirer] = [await signedInPhone(), await signedInPhone()];
  const opened = await refreshed(phone, phone.profiles.ownQuery(uid));
  await admirer.phone.connections.setLiked(uid, true);
  await expect.poll(() => storedAt(`profiles/${uid}`)).toMatchObject({ likeCount: 1 });

  const edits = { displayName: '𠮷'.repeat(15), bio: '週末だけ', abilities: { stamina: 4 } };
  await phone.profiles.update({ ...opened, ...edits });
  expect(await storedAt(`profiles/${uid}`)).toMatchObject({ ...edits, likeCount: 1 });
});

test('search finds names by their folded start, whatever follows', async () => {
  const start = unique('さば');
  const names = [start, `${start}Ａ`, `${start}🔫`, `${start}𠮷`];
  for (const displayName of [...names, `x${start}`]) await newPlayer({ displayName });
  const { phone } = await signedInPhone();
  const found = await refreshed(phone, phone.profiles.searchQuery(fold(start)));
  expect(found.map(({ displayName }) => displayName)).toEqual(names);
});

test("opening a profile reads only it, its equipment, its avatar and the viewer's relation", async () => {
  const { phone: theirs, uid: other } = await signedInPhone();
  await theirs.profiles.setAvatar(jpegUri('face'));
  await theirs.equipment.save({ id: 'm4', category: 'gun', name: 'M4' });

  const { phone, signal, uid } = await signedInPhone();
  const { avatarUrl } = await refreshed(phone, phone.profiles.playerQuery(other));
  expect(await refreshed(phone, phone.equipment.playerQuery(other))).toMatchObject([
    { name: 'M4' },
  ]);
  expect(await refreshed(phone, phone.profiles.avatarQuery(avatarUrl))).toBe(jpegUri('face'));
  await refreshed(phone, phone.connections.relationQuery(uid, other));

  expect(signal.requests).toMatchObject(
    [
      `profiles/${other}`,
      `profiles/${other}/equipment`,
      `avatars/${other}`,
      `likes/${uid}_${other}`,
      `connections/teammate_${uid}_${other}`,
      `profiles/${uid}/blocks/${other}`,
      `connections/comrade_${[uid, other].sort().join('_')}`,
    ].map((target) => ({ target, documents: 1 })),
  );
  expect(await refreshed(phone, phone.profiles.playerQuery('deleted'))).toBeNull();
});
