import { newPlayer } from '../support/admin.js';
import { playerAtField, starterField, storedFor } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

async function atFieldDetail(phone, name) {
  const player = await newPlayer();
  await phone.signIn(player, `/fields/${(await starterField(name)).id}`);
  return player;
}

async function checkInFrom(phone, position) {
  await phone.inDevPanel(position);
  await phone.tap('Check in');
}

test('acceptance 3: a field without coordinates has Check in disabled, with the note', async ({
  phone,
}) => {
  await atFieldDetail(phone, 'ARIAKE BASE');
  await expect(phone.button('Check in')).toBeDisabled();
  await phone.sees('This field has no location; check-in unavailable');
});

test('acceptance 4: check-in is refused at 5 km and saved at 300 m', async ({ phone }) => {
  const player = await atFieldDetail(phone);
  await checkInFrom(phone, '5 km away');
  await phone.sees(/^You are 5.0\skm from this field/);
  expect(await storedFor(player, 'checkIns')).toEqual([]);

  await checkInFrom(phone, '300 m away');
  await expect(phone.role('form', 'Add game')).toBeVisible();
  expect(await storedFor(player, 'checkIns')).toMatchObject([{ fieldName: '東京サバゲパーク' }]);
});

test('acceptance 5: denied location shows the explanation and a link to settings', async ({
  phone,
}) => {
  await atFieldDetail(phone);
  await checkInFrom(phone, 'Denied');
  await phone.sees(/^Sabacho needs your location/);
  await phone.tap('Open settings', 'link');
  await phone.sees('A phone opens its settings here.');
});

test('each other reason that a check-in fails has its own message', async ({ phone }) => {
  await atFieldDetail(phone);
  await checkInFrom(phone, 'Services off');
  await phone.sees(/^Location services are off/);
  await checkInFrom(phone, 'Approximate');
  await phone.sees(/^An approximate location/);
  await checkInFrom(phone, 'No fix');
  await phone.sees(/^Your position could not be found/);
  await phone.loseBackend();
  await checkInFrom(phone, 'At the field');
  await phone.sees('Offline — try again');
});

test('Check in nearby takes three taps, and a second attempt opens the same log', async ({
  phone,
}) => {
  const player = await playerAtField({ hoursAgo: 12.5 });
  await phone.signIn(player);
  await phone.tap('Fields', 'tab');
  await phone.tap('Check in nearby');
  await phone.tap(/^東京サバゲパーク.*0\sm/);
  await phone.addGame('Loss', 1, 2);
  await phone.tap('Back');
  await phone.sees(/^1 game · 11 h 5\d min left$/);

  await phone.tap('Check in nearby');
  await phone.tap(/^東京サバゲパーク.*0\sm/);
  await phone.seesFigure('K/D 0.50');
  expect(await storedFor(player, 'checkIns')).toHaveLength(2);
});
