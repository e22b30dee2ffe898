import { describe, expect, test } from 'vitest';
import { FIELD_POSITION, newField } from '../functions/harness.js';
import { db, newPlayer } from '../support/admin.js';
import {
  ARTICLE,
  enter,
  outcomeOf,
  phoneAtField,
  refreshed,
  signedInPhone,
  switchAccount,
  win,
} from './harness.js';

const GUN = { id: 'first-players-gun', category: 'gun', name: 'M4' };

// Each with the kind of request whose reply is held back.
const REQUESTS = [
  [
    'a check-in',
    'call',
    async ({ phone }) => phone.history.checkIn(await newField(), FIELD_POSITION),
  ],
  ['making a transfer code', 'call', ({ phone }) => phone.account.createTransferCode()],
  ['a refresh', 'list', ({ phone, uid }) => refreshed(phone, phone.history.query(uid))],
  ['sending a game', 'write', ({ phone, checkInId }) => enter(phone, checkInId, win(1))],
  ['saving a note', 'update', ({ phone, checkInId }) => phone.history.saveNote(checkInId, '雨')],
  ['saving the profile', 'update', ({ phone, player }) => phone.profiles.update(player)],
  ['saving equipment', 'write', ({ phone }) => phone.equipment.save(GUN)],
  ['retiring a gun', 'list', ({ phone }) => phone.equipment.remove(GUN)],
  ['saving an article', 'write', ({ phone }) => phone.savedArticles.save(ARTICLE)],
  ['muting a word', 'write', ({ phone }) => phone.newsWords.add('mute', 'セール')],
];

/** All that the phone holds, apart from each account's own drafts. */
async function heldText(phone) {
  await phone.listCache.saved();
  return JSON.stringify([
    phone.queryClient.getQueriesData({}),
    phone.drafts.store.getState(),
    [...phone.device.items].filter(([name]) => !name.startsWith('account:')),
  ]);
}

describe.each([
  ['a sign-out', (phone) => phone.session.signOut()],
  ['an account switch', switchAccount],
])('%s', (_leaving, leave) => {
  test.each(REQUESTS)('during %s leaves nothing of the account', async (_name, method, start) => {
    const opened = await phoneAtField({ games: [{ ...win(1), equipmentId: GUN.id }] });
    const { phone, signal, uid, checkInId } = opened;
    const next = await newPlayer();
    expect(await heldText(phone)).toContain(checkInId);

    const held = signal.holdReply(method);
    const request = outcomeOf(start(opened));
    const release = await held;
    await leave(phone, next);
    release();
    await request;

    expect(await heldText(phone)).not.toMatch(new RegExp(`${uid}|${checkInId}|${GUN.id}`));
    expect(phone.outbox.store.getState().error).toBeNull();
    expect((await db.collection(`profiles/${next.uid}/equipment`).get()).size).toBe(0);
  });
});

test('a sign-out does not strand a catalogue that is loading', async () => {
  const { phone, signal } = await signedInPhone();
  const held = signal.holdReply('read');
  const loading = outcomeOf(refreshed(phone, phone.catalogue.query('makers')));
  const release = await held;
  await phone.session.signOut();
  release();
  expect(await loading).toBe('done');
});
