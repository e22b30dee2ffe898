import { recount } from '@sabacho/functions/models/totals.js';
import { expect, test } from 'vitest';
import { FIELD_POSITION, newField } from '../functions/harness.js';
import { db } from '../support/admin.js';
import { storedFor } from '../support/records.js';
import { delivered, dropped } from '../support/signal.js';
import { enter, logRows, phoneAtField, refreshed, restart, shown, win } from './harness.js';

const ownHistory = (phone) => phone.history.query(phone.session.uid());
const killsByDay = ({ checkIns }) => checkIns.map(({ totals }) => totals.kills);
const refreshedKills = async (phone) => killsByDay(await refreshed(phone, ownHistory(phone)));

const serverCounts = (player, kills) =>
  expect.poll(async () => (await storedFor(player, 'checkIns'))[0].totals.kills).toBe(kills);

test("the phone's totals stand until the server's recount includes the write", async () => {
  const { phone, signal, player, checkInId } = await phoneAtField();
  await enter(phone, checkInId, win(1));
  const id = await enter(phone, checkInId, win(2));
  await phone.history.saveNote(checkInId, ' 雨 ');
  expect(killsByDay(shown(phone, ownHistory(phone)))).toEqual([3]);

  const restarted = await restart(phone);
  const lagging = (day) => ({ ...day, totals: recount([win(1)]) });
  signal.next('list', async (send) => (await send()).map(lagging));
  expect(await refreshedKills(restarted)).toEqual([3]);

  await db.doc(`gameRecords/${id}`).update({ kills: 7 });
  await serverCounts(player, 8);
  expect(await refreshedKills(restarted)).toEqual([8]);
  expect(shown(restarted, ownHistory(restarted)).checkIns[0].note).toBe('雨');
  const requests = await signal.requestsDuring(() => refreshedKills(restarted));
  expect(requests.map(({ target }) => target)).toEqual(['checkIns']);
});

test('a phone killed before it saved its lists comes back to the true totals', async () => {
  const { phone, player, uid, checkInId } = await phoneAtField();
  await phone.listCache.saved();
  const savedEarlier = new Map(phone.device.items);
  await enter(phone, checkInId, win(1));
  savedEarlier.forEach((text, name) => phone.device.items.set(name, text));

  const restarted = await phone.relaunch();
  await enter(restarted, checkInId, win(2));
  await serverCounts(player, 3);
  expect(await refreshedKills(restarted)).toEqual([3]);
  expect(await refreshed(restarted, restarted.games.query(uid, checkInId))).toHaveLength(2);
});

test.each([
  ['a sent game', (phone, checkInId) => enter(phone, checkInId, win(3)), [3]],
  ['a check-in', async (phone) => phone.history.checkIn(await newField(), FIELD_POSITION), [0, 0]],
])('a refresh racing %s loses neither', async (_name, write, kills) => {
  const { phone, signal, checkInId } = await phoneAtField();
  await db.doc(`checkIns/${checkInId}`).update({ note: 'news', updatedAt: new Date() });
  const held = signal.holdReply('list');
  const refresh = refreshed(phone, ownHistory(phone));
  const release = await held;
  await write(phone, checkInId);
  release();
  await refresh;

  const history = shown(phone, ownHistory(phone));
  expect(killsByDay(history)).toEqual(kills);
  expect(history.checkIns.at(-1).note).toBe('news');
});

test('a check-in opens before the history has loaded, and does not pass for all of it', async () => {
  const { phone } = await phoneAtField();
  phone.queryClient.clear();
  const fieldId = await newField();
  const { checkInId } = await phone.history.checkIn(fieldId, FIELD_POSITION);
  expect(shown(phone, ownHistory(phone)).checkIns).toMatchObject([{ id: checkInId, fieldId }]);
  expect((await phone.queryClient.fetchQuery(ownHistory(phone))).checkIns).toHaveLength(2);

  await enter(phone, checkInId, win(4));
  expect(await phone.history.checkIn(fieldId, FIELD_POSITION)).toEqual({
    checkInId,
    created: false,
  });
  expect(killsByDay(shown(phone, ownHistory(phone)))).toEqual([4, 0]);
});

test('a Match Log reads offline, and online costs no game reads while its totals agree', async () => {
  const { phone, signal, uid, checkInId } = await phoneAtField({ games: [win(1), win(2)] });
  signal.fate = dropped;
  const restarted = await restart(phone);
  expect(logRows(restarted, checkInId)).toHaveLength(2);

  signal.fate = delivered;
  const open = () => refreshed(restarted, restarted.games.query(uid, checkInId));
  expect(await signal.requestsDuring(open)).toMatchObject([{ target: 'checkIns', documents: 1 }]);
});

test('a malformed game is left out of the log, totals and export, as on the server', async () => {
  const { phone, player, uid, checkInId } = await phoneAtField({ games: [win(2)] });
  const [{ id, ...game }] = await storedFor(player, 'gameRecords');
  await db.collection('gameRecords').add({ ...game, kills: 'three' });
  phone.queryClient.clear();

  expect(await refreshed(phone, phone.games.query(uid, checkInId))).toEqual([{ id, ...win(2) }]);
  expect(killsByDay(shown(phone, ownHistory(phone)))).toEqual([2]);
  expect(await phone.games.readAll()).toMatchObject([{ id, checkInId }]);
});
