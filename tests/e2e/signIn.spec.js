import { db, newPlayer } from '../support/admin.js';
import { starterField } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 1: a new player needs a region, and then reaches News', async ({ phone }) => {
  await phone.open('/');
  await phone.tap('My Page', 'tab');
  await phone.tap('Sign in');
  await phone.fill('Display name', 'Wren');
  await phone.tap('Save');
  await phone.sees('Choose at least one prefecture.');
  await phone.tap('Tokyo', 'checkbox');
  await phone.tap('Save');
  await expect(phone.role('heading', 'News')).toBeVisible();

  await test.step('and their first game is on My Page, also after a reload', async () => {
    await phone.tap('Fields', 'tab');
    await phone.search('東京さばげぱーく');
    await phone.tap(/^東京サバゲパーク/);
    await phone.tap('Check in');
    await phone.addGame('Win', 3, 1);
    await phone.seesFigure('K/D 3.00');
    await phone.tap('Back');
    await phone.seesFigure('Check-ins 1');
    await phone.tap('Back');
    await phone.tap('My Page', 'tab');
    await phone.seesFigure('K/D 3.00');
    await phone.page.reload();
    await phone.seesFigure('K/D 3.00');
    await phone.sees('Wren');
  });
});

test('a link opened during Onboarding is followed once it is done', async ({ phone }) => {
  const friend = await newPlayer();
  await phone.open('/sign-in');
  await phone.tap('Sign in');
  await phone.sees('Welcome');
  await phone.open(`/players/${friend.uid}`);
  await phone.onboard('Wren');
  await phone.sees(friend.displayName);
});

test('an action that needs an account opens Sign-in for a visitor', async ({ phone }) => {
  await phone.open(`/fields/${(await starterField()).id}`);
  await phone.tap('Check in');
  await expect(phone.role('heading', 'Sign in')).toBeVisible();
});

test('sign-in says when the service is gone or silent, and works once it is back', async ({
  phone,
}) => {
  await phone.page.clock.install();
  await phone.open('/sign-in');
  await phone.loseBackend();
  await phone.tap('Sign in');
  await phone.sees('Offline — try again');

  await phone.loseBackend({ hangs: true });
  await phone.tap('Sign in');
  await expect(phone.button('Sign in').getByRole('progressbar')).toBeVisible();
  await phone.page.clock.fastForward(15_000);
  await phone.sees('No answer from the server. Please try again.');

  await phone.regainBackend();
  await phone.tap('Sign in');
  await expect(phone.role('heading', 'Welcome')).toBeVisible();
});

test('a suspended player is signed out, told why, and refused', async ({ phone }) => {
  const player = await newPlayer();
  await phone.signIn(player);
  await db.doc(`accounts/${player.uid}`).update({ status: 'suspended' });
  await phone.open('/me');
  await expect(phone.role('dialog')).toContainText('This account is suspended');
  await phone.tap('OK');
  await phone.tap('My Page', 'tab');
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('This account is suspended');
});
