import { newPlayer } from '../support/admin.js';
import { playerAtField, storedFor, storedKills } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const GAMES = [{ result: 'win', kills: 3, deaths: 1 }];

test('acceptance 12: after deleting the account, signing in starts Onboarding with no history', async ({
  phone,
}) => {
  const player = await playerAtField({ games: GAMES });
  await phone.signIn(player, '/me');
  await phone.seesFigure('K/D 3.00');
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await phone.sees('Your account has been deleted');
  expect(await storedFor(player, 'checkIns')).toEqual([]);
  expect(JSON.stringify(await phone.stored())).not.toMatch(
    new RegExp(`${player.uid}|${player.key}`),
  );

  await phone.tap('My Page', 'tab');
  await phone.tap('Sign in');
  await phone.onboard('Afresh');
  await phone.tap('My Page', 'tab');
  await phone.sees('No check-ins yet');
});

test('a transfer code moves the history to a new phone, and shuts the old one out', async ({
  phone: old,
  newPhone,
}) => {
  const player = await playerAtField({ games: GAMES });
  await old.signIn(player, '/me');
  await old.tap('Get code');
  await old.tap('Make a code');
  const code = await old.text(/^(\w{4}-){4}\w{4}$/).textContent();
  await old.tap('I have saved it');
  await expect(old.button('Get code')).toBeHidden();
  await old.tap(/Add game$/);
  await old.sees('Game 1');

  const fresh = await newPhone();
  await fresh.open('/sign-in');
  await fresh.holdKeyOf(await newPlayer());
  await fresh.tap('I have a transfer code');
  await fresh.fill('Transfer code', ` ${code.toLowerCase().replaceAll('-', '\u3000')} `);
  await fresh.tap('Move my account');
  await fresh.sees('Replace this phone’s account?');
  await fresh.tap('Replace');
  await fresh.tap('My Page', 'tab');
  await fresh.sees(player.displayName);
  await fresh.seesFigure('K/D 3.00');

  await old.addGame('Loss', 0, 4);
  await expect(old.role('dialog')).toContainText('This account has moved to another phone');
  expect(await storedKills(player)).toEqual([3]);
  await expect
    .poll(async () => JSON.stringify(await old.stored()))
    .not.toContain(player.displayName);
  await old.tap('OK');
  await old.tap('My Page', 'tab');
  await old.tap('Sign in');
  await old.tap('Start a new account');
  await old.tap('Start new');
  await expect(old.role('heading', 'Welcome')).toBeVisible();
});

test('the language chosen in Settings outlasts a restart', async ({ phone }) => {
  await phone.open('/settings');
  await phone.tap(/^Language/);
  await phone.tap('日本語', 'radio');
  await phone.sees('利用規約');
  await phone.page.reload();
  await expect(phone.role('heading', '設定')).toBeVisible();
});
