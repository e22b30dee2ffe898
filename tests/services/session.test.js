import { describe, expect, test, vi } from 'vitest';
import { accountPreferences } from '../../services/preferences.js';
import { db } from '../support/admin.js';
import { delivered, dropped, replyLost } from '../support/signal.js';
import {
  enter,
  outcomeAfter,
  outcomeOf,
  phoneAtField,
  phoneWithSignal,
  refreshed,
  shown,
  win,
} from './harness.js';

/** A player with a cached day, a preference and a draft that waits for the next send. */
async function phoneInUse() {
  const opened = await phoneAtField();
  const { phone, signal, uid, checkInId } = opened;
  signal.fate = dropped;
  await enter(phone, checkInId, win(1));
  await phone.preferences.set(accountPreferences(uid), { mode: 'flag' });
  await phone.listCache.saved();
  signal.fate = delivered;
  return opened;
}

const itemsNaming = ({ device }, uid) =>
  [...device.items].filter((item) => item.join().includes(uid)).map(([name]) => name);

async function noticeAfterNextRequest({ phone, uid }) {
  await outcomeOf(refreshed(phone, phone.history.query(uid)));
  await expect.poll(phone.session.uid).toBeNull();
  await phone.session.checkStanding();
  return phone.session.store.getState().notice;
}

describe('sign-in', () => {
  test('keeps one account through a lost reply and a sign-out', async () => {
    const { phone, signal } = await phoneWithSignal();
    signal.next('call', replyLost);
    expect(await outcomeOf(phone.session.signIn())).toBe('timeout');
    const key = await phone.device.keyStore.read();
    expect(key).toMatch(/^[0-9a-f]{64}$/);

    const uid = await phone.session.signIn();
    expect(await refreshed(phone, phone.profiles.ownQuery(uid))).toBeNull();
    await phone.session.signOut();
    const restarted = await phone.relaunch();
    expect(restarted.session.uid()).toBeNull();
    expect(await restarted.session.signIn()).toBe(uid);
    expect(await phone.device.keyStore.read()).toBe(key);
  });

  test('gives up after 15 seconds', async () => {
    const { phone, signal } = await phoneWithSignal();
    signal.fate = () => new Promise(() => {});
    expect(await outcomeAfter(14_999, phone.session.signIn)).toBe('waiting');
    expect(await outcomeAfter(15_000, phone.session.signIn)).toBe('timeout');
  });

  test('sends no key that the phone could not store', async () => {
    const { phone, signal } = await phoneWithSignal();
    vi.spyOn(phone.device.keyStore, 'write').mockRejectedValue(new Error('locked'));
    expect(await outcomeOf(phone.session.signIn())).toBe('key-store-failed');
    expect(signal.requests).toEqual([]);
  });
});

describe('a session that the server ends', () => {
  test('moved: the old phone is told, and gets a new account only when asked', async () => {
    const old = await phoneInUse();
    const { phone } = await phoneWithSignal();
    const code = await old.phone.account.createTransferCode();
    expect(await phone.session.signInWithCode({ code })).toBe(old.uid);
    expect((await refreshed(phone, phone.history.query(old.uid))).checkIns).toHaveLength(1);

    expect(await noticeAfterNextRequest(old)).toBe('account-moved');
    expect(shown(old.phone, old.phone.history.query(old.uid))).toBeUndefined();
    expect(await outcomeOf(old.phone.session.signIn())).toBe('account-moved');
    expect(await old.phone.account.startOver()).not.toBe(old.uid);
  });

  test.each([
    ['suspended', 'account-suspended', ['preferences', expect.stringContaining(':draft:')]],
    ['deleting', 'account-deleted', []],
  ])(
    '%s: the player is told, and the key stays for the next sign-in',
    async (status, notice, kept) => {
      const opened = await phoneInUse();
      await db.doc(`accounts/${opened.uid}`).update({ status });
      expect(await noticeAfterNextRequest(opened)).toBe(notice);
      expect(itemsNaming(opened.phone, opened.uid)).toEqual(kept);
      expect(await opened.phone.device.keyStore.read()).toBe(opened.player.key);
    },
  );
});

describe('deletion', () => {
  async function expectNothingLeft({ phone, uid }) {
    expect(phone.session.uid()).toBeNull();
    expect(await phone.device.keyStore.read()).toBeNull();
    expect(itemsNaming(phone, uid)).toEqual([]);
  }

  test.each([
    ['answered', delivered],
    ['whose reply is lost', replyLost],
  ])('%s leaves no key, draft or list', async (_name, fate) => {
    const opened = await phoneInUse();
    opened.signal.next('call', fate);
    await opened.phone.account.delete();
    await expectNothingLeft(opened);
  });

  test('that lands as the signal dies is finished on the phone when it returns', async () => {
    const opened = await phoneInUse();
    opened.signal.next('call', replyLost);
    opened.signal.next('call', dropped);
    expect(await outcomeOf(opened.phone.account.delete())).toBe('timeout');
    expect(await noticeAfterNextRequest(opened)).toBe('account-deleted');
    await expectNothingLeft(opened);
  });

  test('that never arrives changes nothing', async () => {
    const { phone, signal, player, uid } = await phoneInUse();
    const before = itemsNaming(phone, uid);
    signal.next('call', dropped);
    expect(await outcomeOf(phone.account.delete())).toBe('offline');
    expect(itemsNaming(phone, uid)).toEqual(before);
    expect(await phone.device.keyStore.read()).toBe(player.key);
  });

  test('answered late spares the account that has signed in since', async () => {
    const { phone, signal, player } = await phoneInUse();
    const held = signal.holdReply('call');
    const deletion = phone.account.delete();
    const release = await held;
    await phone.session.signOut();
    const uid = await phone.session.signIn();
    release();
    await deletion;
    expect(phone.session.uid()).toBe(uid);
    expect(await phone.device.keyStore.read()).toBe(player.key);
  });
});
