import { EQUIPMENT_ENTRIES_MAX } from '@sabacho/functions/models/equipment.js';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { writeAll } from '../../dev/seed/records.js';
import { db } from '../support/admin.js';
import { delivered, dropped, replyLost } from '../support/signal.js';
import { enter, outcomeOf, phoneAtField, refreshed, shown, signedInPhone, win } from './harness.js';

const gun = (id, more) => ({ id, category: 'gun', name: id.toUpperCase(), ...more });

/** The entries in order, with their marks, once checked to be the same on the phone and the server. */
async function entries(phone) {
  const query = phone.equipment.ownQuery(phone.session.uid());
  const label = (entry) =>
    [entry.id, ...['main', 'retired'].filter((mark) => entry[mark])].join(' ');
  const onPhone = shown(phone, query).map(label);
  expect((await refreshed(phone, query)).map(label)).toEqual(onPhone);
  return onPhone;
}

test('there is one main gun, also after quick taps and a lost reply', async () => {
  const { phone, signal } = await signedInPhone();
  const makeMain = (id) => phone.equipment.save(gun(id, { main: true }));
  await Promise.all([makeMain('m4'), makeMain('ak')]);
  expect(await entries(phone)).toEqual(['m4', 'ak main']);

  signal.next('write', replyLost);
  expect(await outcomeOf(makeMain('vsr'))).toBe('timeout');
  await makeMain('mp5');
  expect(await entries(phone)).toEqual(['m4', 'ak', 'vsr', 'mp5 main']);
});

test('entries can be reordered, and Undo puts a removed one back in its place', async () => {
  const { phone, uid } = await signedInPhone();
  for (const id of ['c', 'b', 'a']) await phone.equipment.save(gun(id));
  await Promise.all([phone.equipment.swap('a', 'b'), phone.equipment.swap('a', 'c')]);
  expect(await entries(phone)).toEqual(['a', 'c', 'b']);

  const middle = shown(phone, phone.equipment.ownQuery(uid))[1];
  expect(await phone.equipment.remove(middle)).toBe('removed');
  expect(await entries(phone)).toEqual(['a', 'b']);
  await phone.equipment.save(middle);
  expect(await entries(phone)).toEqual(['a', 'c', 'b']);
});

test('a gun with games, sent or not, is retired, even once filed as something else', async () => {
  const games = [{ ...win(1), equipmentId: 'm4' }];
  const { phone, signal, checkInId } = await phoneAtField({ games });
  signal.fate = dropped;
  await enter(phone, checkInId, { ...win(2), equipmentId: 'ak' });
  signal.fate = delivered;
  for (const entry of [gun('m4', { main: true }), gun('ak', { category: 'other' })]) {
    await phone.equipment.save(entry);
    expect(await phone.equipment.remove(entry)).toBe('retired');
  }
  expect(await entries(phone)).toEqual(['m4 retired', 'ak retired']);
});

test('a full list refuses another entry, and can still be edited and reordered', async () => {
  const { phone, uid } = await signedInPhone();
  const collection = db.collection(`profiles/${uid}/equipment`);
  const pouch = { profileId: uid, category: 'gear', name: 'Pouch' };
  await writeAll(
    db,
    range(1, EQUIPMENT_ENTRIES_MAX).map((n) => [collection.doc(`pouch-${n}`), pouch]),
  );

  await phone.equipment.save(gun('m4'));
  expect(await outcomeOf(phone.equipment.save(gun('ak')))).toBe('list-full');
  await phone.equipment.save(gun('m4', { main: true }));
  await phone.equipment.swap('m4', 'pouch-1');
  const listed = await entries(phone);
  expect(listed).toHaveLength(EQUIPMENT_ENTRIES_MAX);
  expect([listed[0], listed.at(-1)]).toEqual(['m4 main', 'pouch-1']);
});
