import { newPlayer, unique } from '../support/admin.js';
import { storedFor } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

async function signedIn(phone, profile) {
  const player = await newPlayer(profile);
  await phone.signIn(player);
  return Object.assign(phone, { player, name: player.displayName, path: `/players/${player.uid}` });
}

async function request(from, to) {
  await from.open(to.path);
  await from.tap('Request comrade');
  await from.sees('Request sent. Waiting for an answer.');
}

test('acceptance 9: an accepted request makes both players comrades', async ({ newPhone }) => {
  const suffix = unique('');
  const a = await signedIn(await newPhone());
  const b = await signedIn(await newPhone(), { displayName: `フクロウ${suffix}𠮷` });
  await a.open('/connections');
  await a.search(`ふくろう${suffix}`);
  await a.tap(new RegExp(b.name));
  await a.tap('Request comrade');
  await expect(a.button('Cancel request')).toBeEnabled();

  await b.open('/me');
  await b.tap('Connections · 1 request');
  await expect(b.role('tab', 'Requests')).toHaveAttribute('aria-selected', 'true');
  await b.sees(a.name);
  await b.tap('Accept');
  await b.sees('No requests');
  await b.tap('Comrades', 'tab');
  await b.sees(a.name);
  await a.open('/connections');
  await a.sees(b.name);
});

test('a pushed message refreshes Requests, and a declined sender is told until when to wait', async ({
  newPhone,
}) => {
  const a = await signedIn(await newPhone());
  const b = await signedIn(await newPhone());
  await b.open('/connections');
  await b.tap('Requests', 'tab');
  await b.sees('No requests');
  await request(a, b);
  await b.inDevPanel('Emit a test message', 'button');
  await b.sees('Test message: check your requests');
  await b.tap('Decline');
  await b.sees('No requests');

  await a.page.reload();
  await a.sees(/^Your request was declined. You can ask again after \d+ \w+ \d{4}, \d\d:\d\d/);
  await expect(a.button('Request comrade')).toBeDisabled();
});

test('a teammate needs no approval, and a request can be cancelled', async ({ phone }) => {
  const mate = await newPlayer();
  await request(await signedIn(phone), { path: `/players/${mate.uid}` });
  await phone.tap('Add as teammate');
  await expect(phone.button('Remove teammate')).toBeEnabled();

  await phone.open('/connections');
  await phone.tap('Teammates', 'tab');
  await phone.sees(mate.displayName);
  await phone.tap('Remove');
  await phone.sees('No teammates yet');
  await phone.tap('Requests', 'tab');
  await phone.tap('Cancel');
  await phone.sees('No requests');
});

test('a player is reported and blocked, and the server then refuses their request', async ({
  newPhone,
}) => {
  const a = await signedIn(await newPhone());
  const b = await signedIn(await newPhone());
  await a.open(b.path);
  await a.tap('More');
  await a.tap('Report player');
  await a.tap('Harassment', 'radio');
  await a.tap('Send');
  await a.tap('More');
  await a.tap('Block');
  await a.sees(`Block ${b.name}?`);
  await a.tap('Block');
  await a.sees('You have blocked this player.');
  expect(await storedFor(a.player, 'reports')).toMatchObject([
    { reportedProfileId: b.player.uid, reason: 'harassment' },
  ]);

  await b.open(a.path);
  await b.tap('Request comrade');
  await b.sees('This player is not available.');

  await a.open('/settings/blocked');
  await a.sees(b.name);
  await a.tap('Unblock');
  await a.sees('Nobody is blocked');
});
