import { likeId } from '@sabacho/functions/models/connection.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { compact, range, retry } from 'es-toolkit';
import fc from 'fast-check';
import * as logger from 'firebase-functions/logger';
import { describe, expect, test, vi } from 'vitest';
import { updateLikeCount } from '../../functions/community/likeCount.js';
import { updateDayTotals } from '../../functions/records/dayTotals.js';
import { db, newPlayer, unique } from '../support/admin.js';
import { anyGame } from './arbitraries.js';
import { recordChange, storedAt, untriggered } from './harness.js';

vi.mock('firebase-functions/logger');

const win = { result: 'win', kills: 3, deaths: 1 };

/** Writes and deletes on four documents. Each event arrives once or more, some writes later. */
const historyOf = (content) =>
  fc.array(
    fc.record({
      slot: fc.nat(3),
      content: fc.option(content, { freq: 3 }),
      delays: fc.array(fc.nat(10), { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 10 },
  );

/** Plays a history against `react`, and returns the contents that remain. */
async function replay(history, { collection, owner, react }) {
  const prefix = unique('row');
  const slots = [];
  const arrivals = [];
  for (let turn = 0; turn < Math.max(history.length, arrivals.length); turn += 1) {
    if (turn < history.length) {
      const { slot, content, delays } = history[turn];
      slots[slot] = content;
      const ref = untriggered.db.doc(`${collection}/${prefix}${slot}`);
      const change = await recordChange(ref, content && { ...content, ...owner });
      for (const delay of delays) (arrivals[turn + delay] ??= []).push(change);
    }
    for (const change of arrivals[turn] ?? []) await react(untriggered.db, change);
  }
  return compact(slots);
}

describe('day totals', () => {
  const newDay = () => untriggered.db.collection('checkIns').add({ totals: recount([]) });
  const addGame = (data) => recordChange(untriggered.db.collection('gameRecords').doc(), data);

  test('follow an add, an edit and a delete', async () => {
    const profileId = unique('player');
    const day = await db.collection('checkIns').add({ profileId, totals: recount([]) });
    const game = db.collection('gameRecords').doc();
    for (const content of [
      { ...win, equipmentId: 'm4', mode: 'flag' },
      { ...win, kills: 2 },
      null,
    ]) {
      await recordChange(game, content && { ...content, profileId, checkInId: day.id });
      const totals = async () => (await storedAt(day.path)).totals;
      await expect.poll(totals).toEqual(recount(compact([content])));
    }
  });

  test('equal a plain recount however events repeat and reorder', () =>
    fc.assert(
      fc.asyncProperty(historyOf(anyGame), async (history) => {
        const day = await newDay();
        const owner = { checkInId: day.id };
        const games = await replay(history, {
          collection: 'gameRecords',
          owner,
          react: updateDayTotals,
        });
        expect((await day.get()).get('totals')).toEqual(recount(games));
      }),
      { numRuns: 15 },
    ));

  test('move updatedAt only when they change', async () => {
    const day = await newDay();
    const change = await addGame({ ...win, equipmentId: 'constructor', checkInId: day.id });
    await updateDayTotals(untriggered.db, change);
    const { updatedAt } = (await day.get()).data();
    expect(updatedAt.toMillis()).toBeGreaterThanOrEqual(change.after.updateTime.toMillis());
    await updateDayTotals(untriggered.db, change);
    expect((await day.get()).get('updatedAt')).toEqual(updatedAt);
  });

  test('never bring a deleted check-in back', async () => {
    const day = await newDay();
    const change = await addGame({ ...win, checkInId: day.id });
    await day.delete();
    await updateDayTotals(untriggered.db, change);
    expect((await day.get()).exists).toBe(false);
  });

  test('leave out what the console got wrong, without failing', async () => {
    const day = await newDay();
    const faults = [{ kills: '3' }, { result: 'won' }, { checkInId: 'a/b' }, { checkInId: null }];
    for (const fault of [...faults, {}]) {
      await updateDayTotals(untriggered.db, await addGame({ ...win, checkInId: day.id, ...fault }));
    }
    expect((await day.get()).get('totals')).toEqual(recount([win]));
    expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('gameRecords/'));
  });
});

describe('the like count', () => {
  test('is right after 50 simultaneous Likes', async () => {
    const { uid } = await newPlayer();
    const like = (fromProfileId) =>
      db.doc(`likes/${likeId(fromProfileId, uid)}`).set({ fromProfileId, toProfileId: uid });
    await Promise.all(range(50).map(() => like(unique('fan'))));
    await expect.poll(async () => (await storedAt(`profiles/${uid}`)).likeCount).toBe(50);
  });

  test('is right when their 50 events are also handled at once', async () => {
    const profile = await untriggered.db.collection('profiles').add({});
    async function like() {
      const ref = untriggered.db.collection('likes').doc();
      const change = await recordChange(ref, { toProfileId: profile.id });
      // Cloud Functions delivers an event again when contention has made it fail.
      await retry(() => updateLikeCount(untriggered.db, change), 3);
    }
    await Promise.all(range(50).map(like));
    expect((await profile.get()).get('likeCount')).toBe(50);
  });

  test('is right however events repeat and reorder', () =>
    fc.assert(
      fc.asyncProperty(historyOf(fc.constant({ fromProfileId: 'fan' })), async (history) => {
        const profile = await untriggered.db.collection('profiles').add({ likeCount: 0 });
        const owner = { toProfileId: profile.id };
        const likes = await replay(history, { collection: 'likes', owner, react: updateLikeCount });
        expect((await profile.get()).get('likeCount')).toBe(likes.length);
      }),
      { numRuns: 10 },
    ));

  test('never brings a deleted profile back', async () => {
    const profile = untriggered.db.collection('profiles').doc();
    const like = untriggered.db.collection('likes').doc();
    await updateLikeCount(untriggered.db, await recordChange(like, { toProfileId: profile.id }));
    expect((await profile.get()).exists).toBe(false);
  });
});
