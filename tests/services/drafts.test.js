import { describe, expect, test, vi } from 'vitest';
import { RECHECK_AFTER_MS } from '../../services/records/outbox.js';
import { db, newPlayer } from '../support/admin.js';
import { closeWindow, storedKills } from '../support/records.js';
import { delivered, dropped, replyLost } from '../support/signal.js';
import { enter, logRows, outcomeOf, phoneAtField, shown, switchAccount, win } from './harness.js';

const listed = (phone, checkInId) =>
  logRows(phone, checkInId).map(({ game, state }) => `${game.kills} ${state}`);

const sendingError = (phone) => phone.outbox.store.getState().error?.code;

/** A phone on which games with these kills met `fate`, which is still in force. */
async function withDrafts(fate, ...kills) {
  const opened = await phoneAtField();
  opened.signal.fate = fate;
  const ids = [];
  for (const count of kills) ids.push(await enter(opened.phone, opened.checkInId, win(count)));
  return { ...opened, ids };
}

function reconnect(phone, signal) {
  signal.fate = delivered;
  return phone.outbox.send();
}

describe('drafts', () => {
  test('are listed as unsent, can be edited, outlast a restart and go out in order', async () => {
    const { phone, signal, player, checkInId, ids } = await withDrafts(dropped, 1, 2, 3);
    expect(sendingError(phone)).toBe('offline');
    await phone.outbox.edit(checkInId, ids[0], win(9));

    const restarted = await phone.relaunch();
    expect(listed(restarted, checkInId)).toEqual(['9 unsent', '2 unsent', '3 unsent']);
    await reconnect(restarted, signal);
    expect(listed(restarted, checkInId)).toEqual(['9 saved', '2 saved', '3 saved']);
    expect(await storedKills(player)).toEqual([9, 2, 3]);
  });

  test('outlast a sign-out and belong to one account', async () => {
    const { phone, signal, player, checkInId, ids } = await withDrafts(dropped, 4);
    await phone.session.signOut();
    expect(await outcomeOf(phone.outbox.remove(checkInId, ids[0]))).toBe('signed-out');
    signal.fate = delivered;

    await switchAccount(phone, await newPlayer());
    await phone.outbox.send();
    expect(phone.drafts.store.getState().drafts).toEqual([]);
    expect(await storedKills(player)).toEqual([]);

    await switchAccount(phone, player);
    await expect.poll(() => storedKills(player)).toEqual([4]);
  });

  test('an edit made while the game is on its way goes out next', async () => {
    const { phone, signal, player, checkInId } = await phoneAtField();
    const held = signal.holdReply('write');
    const id = await phone.outbox.add(checkInId, win(1));
    const release = await held;
    await phone.outbox.edit(checkInId, id, win(2));
    release();
    await phone.outbox.send();
    expect(await storedKills(player)).toEqual([2]);
  });

  test('an undone game that arrives after its deletion is deleted again', async () => {
    const { phone, signal, player, uid, checkInId, ids } = await withDrafts(dropped, 1);
    await phone.outbox.remove(checkInId, ids[0]);
    await reconnect(phone, signal);
    await phone.games.send(uid, { id: ids[0], checkInId, game: win(1) });

    phone.clock.adjustTo(Date.now() + RECHECK_AFTER_MS);
    await phone.outbox.send();
    expect(await storedKills(player)).toEqual([]);
    expect(await phone.drafts.list(uid)).toEqual([]);
  });
});

describe('the entry window', () => {
  test('a draft that misses it stays readable, outside the totals, until discarded', async () => {
    const { phone, signal, player, uid, checkInId, ids } = await withDrafts(dropped, 5);
    await closeWindow(player);
    await reconnect(phone, signal);
    expect(shown(phone, phone.history.query(uid)).checkIns[0].totals.games).toBe(0);

    const restarted = await phone.relaunch();
    expect(listed(restarted, checkInId)).toEqual(['5 missed']);
    await restarted.outbox.remove(checkInId, ids[0]);
    await restarted.outbox.send();
    expect(listed(restarted, checkInId)).toEqual([]);
    expect(await storedKills(player)).toEqual([]);
  });

  test.each([
    ['is recognised as saved', () => {}, [5]],
    ['follows a later edit', (outbox, day, id) => outbox.edit(day, id, win(6)), [6]],
    ['follows a later undo or discard', (outbox, day, id) => outbox.remove(day, id), []],
  ])('after it, a game whose reply was lost %s', async (_name, change, kills) => {
    const { phone, signal, player, checkInId, ids } = await withDrafts(replyLost, 5);
    signal.fate = dropped;
    await closeWindow(player);
    await change(phone.outbox, checkInId, ids[0]);
    await reconnect(phone, signal);
    expect(await storedKills(player)).toEqual(kills);
    expect(listed(phone, checkInId)).toEqual(kills.map((count) => `${count} saved`));
  });

  test('is not blamed for a suspension', async () => {
    const { phone, signal, player, uid, ids } = await withDrafts(dropped, 5);
    await closeWindow(player);
    await db.doc(`accounts/${uid}`).update({ status: 'suspended' });
    await reconnect(phone, signal);
    await expect.poll(phone.session.uid).toBeNull();
    const stored = JSON.parse(phone.device.items.get(`account:${uid}:draft:${ids[0]}`));
    expect(stored).not.toHaveProperty('missed');
  });

  test('is not blamed for a removed check-in, whose draft holds up no other day', async () => {
    const { phone, player, checkInId } = await phoneAtField();
    await enter(phone, 'removed-day', win(1));
    await enter(phone, checkInId, win(2));
    expect(listed(phone, 'removed-day')).toEqual(['1 unsent']);
    expect(sendingError(phone)).toBe('refused');
    expect(await storedKills(player)).toEqual([2]);
  });
});

describe('storage', () => {
  test('when full, gives a draft the room of the cached lists, and then says so', async () => {
    const { phone, checkInId } = await withDrafts(dropped);
    const { items, storage } = phone.device;
    await phone.listCache.saved();
    let capacity = items.size;
    vi.spyOn(storage, 'setItem').mockImplementation(async (name, text) => {
      if (items.size >= capacity) throw new Error('database or disk is full');
      items.set(name, text);
    });

    await enter(phone, checkInId, win(1));
    expect([...items.keys()].filter((name) => name.startsWith('cache:'))).toEqual([]);
    capacity = items.size;
    expect(await outcomeOf(enter(phone, checkInId, win(2)))).toBe('storage-full');
    expect(listed(await phone.relaunch(), checkInId)).toEqual(['1 unsent']);
  });

  test.each(['{"id":', 'null', '{"game":{"kills":100}}'])(
    'a draft damaged into %s costs no other',
    async (text) => {
      const { phone, signal, player, uid, ids } = await withDrafts(dropped, 1, 2, 3);
      const name = `account:${uid}:draft:${ids[1]}`;
      phone.device.items.set(name, text);
      const restarted = await phone.relaunch();
      await reconnect(restarted, signal);
      expect(await storedKills(player)).toEqual([1, 3]);
      expect(restarted.drafts.store.getState().unreadable).toHaveLength(1);
      await restarted.drafts.discardUnreadable();
      expect(phone.device.items.has(name)).toBe(false);
    },
  );

  test('drafts that could not be read at the start are read at the next send', async () => {
    const { phone, signal, player } = await withDrafts(dropped, 7);
    vi.spyOn(phone.device.storage, 'multiGet').mockRejectedValueOnce(new Error('locked'));
    await reconnect(await phone.relaunch(), signal);
    expect(await storedKills(player)).toEqual([7]);
  });
});
