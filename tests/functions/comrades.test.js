import {
  comradeId,
  DECLINE_WAIT_MS,
  likeId,
  teammateId,
} from '@sabacho/functions/models/connection.js';
import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { describe, expect, test } from 'vitest';
import { separateBlockedPair } from '../../functions/community/blocks.js';
import { db, unique } from '../support/admin.js';
import { connectPlayer, refusalOf, storedAt, untriggered } from './harness.js';

const UNAVAILABLE = { code: 'player-unavailable' };

function facing(phone, { uid: profileId }) {
  const call = async (name, data) => (await phone.call(name, { profileId, ...data })).connection;
  const block = db.doc(`profiles/${phone.uid}/blocks/${profileId}`);
  return {
    ...phone,
    ask: () => call('requestComrade'),
    answer: (accept) => call('answerComrade', { accept }),
    cancel: () => call('cancelComradeRequest'),
    remove: () => call('removeComrade'),
    readConnection: () => phone.read(`connections/${comradeId(phone.uid, profileId)}`),
    block: () => block.set({ blockedProfileId: profileId }),
    unblock: () => block.delete(),
  };
}

async function newPair() {
  const [one, other] = await Promise.all([connectPlayer(), connectPlayer()]);
  return { aki: facing(one, other), ren: facing(other, one) };
}

test('cancelling withdraws a pending request, but not one that was accepted meanwhile', async () => {
  const { aki, ren } = await newPair();
  await aki.ask();
  expect(await aki.cancel()).toBeNull();
  await aki.ask();
  await ren.answer(true);
  expect(await aki.cancel()).toMatchObject({ status: 'accepted' });
});

test('a request is accepted and later removed, and each step can be repeated', async () => {
  const { aki, ren } = await newPair();
  const pending = await aki.ask();
  expect(pending).toEqual({
    id: comradeId(aki.uid, ren.uid),
    kind: 'comrade',
    status: 'pending',
    fromProfileId: aki.uid,
    toProfileId: ren.uid,
    createdAt: expect.any(Number),
  });
  expect([await aki.ask(), await ren.readConnection()]).toEqual([pending, pending]);

  const accepted = await ren.answer(true);
  expect(accepted).toEqual({ ...pending, status: 'accepted', respondedAt: expect.any(Number) });
  expect([await ren.answer(true), await aki.ask(), await aki.readConnection()]).toEqual(
    Array(3).fill(accepted),
  );

  expect([await ren.remove(), await ren.remove(), await aki.readConnection()]).toEqual([
    null,
    null,
    null,
  ]);
});

test('two who ask at once become comrades', async () => {
  const { aki, ren } = await newPair();
  const answers = await Promise.all([aki.ask(), ren.ask()]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  expect(await aki.readConnection()).toMatchObject({ status: 'accepted' });
});

test('only the recipient of a live request can answer it', async () => {
  const { aki, ren } = await newPair();
  await aki.ask();
  expect(await refusalOf(aki.answer(true))).toEqual({ code: 'gone' });
  expect(await aki.remove()).toBeNull();
  expect(await refusalOf(ren.answer(true))).toEqual({ code: 'gone' });
  expect(await refusalOf(ren.answer(false))).toEqual({ code: 'gone' });
});

test('nobody acts on themselves or asks a missing player', async () => {
  const phone = await connectPlayer();
  const self = facing(phone, phone);
  for (const action of [self.ask, self.answer, self.remove]) {
    expect(await refusalOf(action(true))).toEqual({ code: 'self-action' });
  }
  expect(await refusalOf(facing(phone, { uid: 'nobody' }).ask())).toEqual(UNAVAILABLE);
});

test('a player without a profile cannot ask', async () => {
  const { aki } = await newPair();
  await db.doc(`profiles/${aki.uid}`).delete();
  expect(await refusalOf(aki.ask())).toEqual({ code: 'refused' });
});

test.each(['suspended', 'deleting'])(
  "a %s player's request can only be declined",
  async (status) => {
    const { aki, ren } = await newPair();
    await aki.ask();
    await db.doc(`accounts/${aki.uid}`).update({ status });
    expect(await refusalOf(ren.ask())).toEqual(UNAVAILABLE);
    expect(await refusalOf(ren.answer(true))).toEqual(UNAVAILABLE);
    expect(await ren.answer(false)).toMatchObject({ status: 'declined' });
  },
);

describe('a declined sender', () => {
  async function declinedPair() {
    const pair = await newPair();
    await pair.aki.ask();
    const declined = await pair.ren.answer(false);
    const waiting = { code: 'declined-recently', until: declined.respondedAt + DECLINE_WAIT_MS };
    return { ...pair, declined, waiting };
  }

  test('waits 7 days, and is told until when', async () => {
    const { aki, declined, waiting } = await declinedPair();
    const age = (ms) =>
      db.doc(`connections/${declined.id}`).update({ respondedAt: new Date(Date.now() - ms) });
    expect(await refusalOf(aki.ask())).toEqual(waiting);
    await age(DECLINE_WAIT_MS - MINUTE_MS);
    expect(await refusalOf(aki.ask())).toMatchObject({ code: 'declined-recently' });
    await age(DECLINE_WAIT_MS);
    expect(await aki.ask()).toMatchObject({ status: 'pending' });
  });

  test('still waits after a cancel, or a request that the other withdraws or blocks', async () => {
    const { aki, ren, declined, waiting } = await declinedPair();
    expect([await aki.remove(), await ren.remove(), await ren.answer(false)]).toEqual(
      Array(3).fill(declined),
    );

    await ren.ask();
    await ren.remove();
    expect(await refusalOf(aki.ask())).toEqual(waiting);

    await ren.ask();
    await aki.block();
    await expect.poll(aki.readConnection).toMatchObject({ status: 'declined' });
    await aki.unblock();
    expect(await refusalOf(aki.ask())).toEqual(waiting);
  });
});

describe('a block', () => {
  test('removes what joined the pair, and stops requests both ways', async () => {
    const { aki, ren } = await newPair();
    await aki.ask();
    const paths = [`connections/${(await ren.answer(true)).id}`];
    for (const [from, to] of [
      [aki.uid, ren.uid],
      [ren.uid, aki.uid],
    ]) {
      for (const path of [`likes/${likeId(from, to)}`, `connections/${teammateId(from, to)}`]) {
        await db.doc(path).set({ fromProfileId: from, toProfileId: to });
        paths.push(path);
      }
    }

    await aki.block();
    await expect.poll(() => Promise.all(paths.map(storedAt))).toEqual(paths.map(() => undefined));
    expect(await refusalOf(aki.ask())).toEqual(UNAVAILABLE);
    expect(await refusalOf(ren.ask())).toEqual(UNAVAILABLE);
    await aki.unblock();
    expect(await ren.ask()).toMatchObject({ status: 'pending' });
  });

  test('removes nothing when its event arrives after it was lifted', async () => {
    const params = { uid: unique('aki'), otherUid: unique('ren') };
    const like = untriggered.db.doc(`likes/${likeId(params.uid, params.otherUid)}`);
    await like.set({});
    await separateBlockedPair(untriggered.db, { params });
    expect((await like.get()).exists).toBe(true);
  });
});
