import { pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { storedAt } from '../functions/harness.js';
import { storedFor } from '../support/records.js';
import { dropped, replyLost } from '../support/signal.js';
import { outcomeOf, refreshed, shown, signedInPhone } from './harness.js';

async function member() {
  const { phone, signal, uid } = await signedInPhone();
  const { connections } = phone;
  return {
    ...connections,
    phone,
    signal,
    uid,
    lists: async () =>
      pickBy(await refreshed(phone, connections.query(uid)), (ids) => ids.length > 0),
    badge: () => refreshed(phone, connections.requestCountQuery(uid)),
    relationTo: (other) => refreshed(phone, connections.relationQuery(uid, other.uid)),
  };
}

const pair = async () => [await member(), await member()];

test('a comrade request is listed on both sides until it is accepted, and can be ended', async () => {
  const [aki, ben] = await pair();
  await aki.requestComrade(ben.uid);
  expect(await aki.lists()).toEqual({ outgoing: [ben.uid] });
  expect(await ben.lists()).toEqual({ incoming: [aki.uid] });
  expect([await aki.badge(), await ben.badge()]).toEqual([0, 1]);

  await ben.answerComrade(aki.uid, true);
  expect(await aki.lists()).toEqual({ comrades: [ben.uid] });
  expect(await ben.lists()).toEqual({ comrades: [aki.uid] });

  await ben.removeComrade(aki.uid);
  expect(await aki.lists()).toEqual({});
});

test('a declined sender is told until when to wait', async () => {
  const [aki, ben] = await pair();
  await aki.requestComrade(ben.uid);
  await ben.answerComrade(aki.uid, false);
  expect(await aki.lists()).toEqual({});
  await expect(aki.requestComrade(ben.uid)).rejects.toMatchObject({
    code: 'declined-recently',
    params: { until: expect.any(Number) },
  });
});

test('a teammate is one-way, and a block cuts the tie and refuses Likes until lifted', async () => {
  const [aki, ben] = await pair();
  await aki.setTeammate(ben.uid, true);
  expect([await aki.lists(), await ben.lists()]).toEqual([{ teammates: [ben.uid] }, {}]);

  await aki.setBlocked(ben.uid, true);
  expect(await aki.lists()).toEqual({ blocked: [ben.uid] });
  expect(await outcomeOf(ben.setLiked(aki.uid, true))).toBe('refused');
  await expect.poll(() => aki.relationTo(ben)).toMatchObject({ blocked: true, teammate: false });

  await aki.setBlocked(ben.uid, false);
  expect(await outcomeOf(ben.setLiked(aki.uid, true))).toBe('done');
});

test('a Like counts once, however its requests fare, and comes off again', async () => {
  const [aki, ben] = await pair();
  const profile = aki.phone.profiles.playerQuery(ben.uid);
  await Promise.all([refreshed(aki.phone, profile), aki.relationTo(ben)]);
  for (const fate of [dropped, replyLost]) {
    aki.signal.next('createOnce', fate);
    await outcomeOf(aki.setLiked(ben.uid, true));
    expect(shown(aki.phone, aki.relationQuery(aki.uid, ben.uid)).liked).toBe(false);
  }
  for (const liked of [true, false]) {
    await aki.setLiked(ben.uid, liked);
    const count = { likeCount: Number(liked) };
    expect(shown(aki.phone, profile)).toMatchObject(count);
    await expect.poll(() => storedAt(`profiles/${ben.uid}`)).toMatchObject(count);
  }
});

test('an inquiry sent again after a lost reply arrives once, and a corrected one arrives too', async () => {
  const { phone, signal, player } = await signedInPhone();
  const send = (notes = '') => phone.operatorInbox.sendInquiry({ fieldName: '竹林', notes });
  signal.next('createOnce', replyLost);
  expect([await outcomeOf(send()), await outcomeOf(send())]).toEqual(['timeout', 'done']);
  expect(await storedFor(player, 'inquiries')).toMatchObject([{ notes: '', status: 'open' }]);
  await send('Behind the shrine');
  expect(await storedFor(player, 'inquiries')).toHaveLength(2);
});
