import { HOUR_MS, MINUTE_MS } from '@sabacho/functions/models/time.js';
import { playerAtField, storedFor, storedKills } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const WIN = { result: 'win', kills: 3, deaths: 1 };

async function openLog(phone, day) {
  const player = await playerAtField(day);
  await phone.signIn(player, player.logPath);
  return player;
}

test('acceptance 6: a game added an hour after check-in is listed, with K/D 3.00', async ({
  phone,
}) => {
  const player = await openLog(phone, { hoursAgo: 1 });
  await phone.addGame('Win', 3, 1);
  await expect(phone.button('Win Game 1 Kills 3, deaths 1')).toBeVisible();
  await phone.seesFigure('K/D 3.00');
  await expect
    .poll(() => storedFor(player, 'checkIns'))
    .toMatchObject([{ totals: { games: 1, wins: 1, kills: 3, deaths: 1 } }]);
});

test('acceptance 7: after 13 hours Add game is hidden and editing still saves', async ({
  phone,
}) => {
  const player = await openLog(phone, { hoursAgo: 13, games: [WIN] });
  await phone.sees('Entry window closed');
  await expect(phone.role('form', 'Add game')).toBeHidden();
  await phone.tap(/Game 1/);
  await phone.tap('Kills 2', 'radio');
  await phone.tap('Save');
  await phone.seesFigure('K/D 2.00');
  expect(await storedKills(player)).toEqual([2]);

  await test.step('and deleting asks first', async () => {
    await phone.tap(/Game 1/);
    await phone.tap('Delete');
    await phone.sees('The entry window has closed, so this cannot be undone.');
    await phone.tap('Delete');
    await expect.poll(() => storedKills(player)).toEqual([]);
  });
});

test('acceptance 8: the server refuses a game from a phone whose clock was set back', async ({
  phone,
}) => {
  const player = await playerAtField({ hoursAgo: 13 });
  // The app follows the server's time, so that answer has to be falsified to get the form back.
  await phone.page.route('**/serverTime', (route) =>
    route.fulfill({ json: { result: { now: Date.now() - 12 * HOUR_MS } } }),
  );
  await phone.signIn(player, player.logPath);
  await phone.tap('Kills 3', 'radio');
  await phone.page.unroute('**/serverTime');

  const commit = phone.page.waitForResponse(/documents:commit/);
  await phone.tap('Win');
  expect((await commit).status()).toBe(403);
  await expect(phone.button(/Game 1 Entry window closed/)).toBeVisible();
  expect(await storedKills(player)).toEqual([]);

  await test.step('and the game stays readable, outside the totals, until it is discarded', async () => {
    await phone.page.reload();
    await phone.seesFigure('Wins 0');
    await phone.tap(/Game 1 Entry window closed/);
    await phone.tap('Discard');
    await phone.tap('Delete');
    await phone.sees('No games');
  });
});

test('the countdown follows the server when the phone is hours wrong, warns, and closes live', async ({
  phone,
}) => {
  await phone.page.clock.install({ time: Date.now() - 5 * HOUR_MS });
  await openLog(phone, { hoursAgo: 11.5 });
  await phone.sees(/^2\d min left$/);
  await phone.sees(/^Games can be added until/);
  await phone.loseBackend();
  await phone.page.clock.fastForward(30 * MINUTE_MS);
  await phone.sees('Entry window closed');
  await expect(phone.role('form', 'Add game')).toBeHidden();
});

test('a double tap makes one game, and Undo takes it back', async ({ phone }) => {
  const player = await openLog(phone);
  await phone.tap('Kills 4', 'radio');
  await phone.button('Win').dblclick();
  await phone.seesFigure('K/D 4 (no deaths)');
  await expect(phone.text('Game 2')).toBeHidden();
  expect(await storedKills(player)).toEqual([4]);
  await phone.tap('Undo');
  await phone.sees('No games');
  await expect.poll(() => storedKills(player)).toEqual([]);
});

test('a double tap on Save does not fall through to the result under it', async ({ phone }) => {
  const player = await openLog(phone, { games: [WIN] });
  await phone.tap(/Game 1/);
  await phone.tap('Kills 2', 'radio');
  await phone.button('Save').dblclick({ delay: 100 });
  await phone.seesFigure('K/D 2.00');
  await expect(phone.text('Game 2')).toBeHidden();
  expect(await storedKills(player)).toEqual([2]);
});

test('large counts are tapped or typed in either width, and the mode is remembered', async ({
  phone,
}) => {
  const player = await openLog(phone);
  await phone.tap(/^Mode/);
  await phone.tap('Respawn', 'radio');
  await phone.tap('Took the flag', 'checkbox');
  await phone.tap('Kills: 5 or more', 'radio');
  await phone.fill(/^Tap a number/, '100');
  await phone.tap('OK');
  await phone.sees('Enter a whole number from 0 to 99.');
  await phone.fill(/^Tap a number/, '９９');
  await phone.tap('OK');
  await phone.tap('Deaths: 5 or more', 'radio');
  await phone.tap('11', 'radio');
  await phone.tap('Win');
  await phone.addGame('Draw', 1, 1);
  await phone.seesFigure('Draws 1');
  await expect(
    phone.button('Win Game 1 Respawn · Took the flag Kills 99, deaths 11'),
  ).toBeVisible();
  await expect(phone.button('Draw Game 2 Respawn Kills 1, deaths 1')).toBeVisible();
  expect(await storedKills(player)).toEqual([99, 1]);
});

test('a swipe uncovers Delete, and Undo puts the game back in its place', async ({ phone }) => {
  const player = await openLog(phone, { games: [WIN, { ...WIN, kills: 0 }] });
  const { mouse } = phone.page;
  const row = await phone.button(/Game 1/).boundingBox();
  const y = row.y + row.height / 2;
  await mouse.move(320, y);
  await mouse.down();
  await mouse.move(100, y, { steps: 12 });
  await mouse.up();
  await phone.page.getByLabel('Delete', { exact: true }).last().click();
  await expect.poll(() => storedKills(player)).toEqual([0]);
  await phone.tap('Undo');
  await expect(phone.button('Win Game 1 Kills 3, deaths 1')).toBeVisible();
  expect(await storedKills(player)).toEqual([3, 0]);
});

test('a day note comes up again on the next visit to that field', async ({ phone }) => {
  await openLog(phone, { hoursAgo: 48 });
  await phone.tap('Day note');
  await phone.fill('Day note', '<b>Bring anti-fog</b>');
  await phone.tap('Save');
  await expect(phone.button(/^Day note <b>/)).toBeVisible();
  await phone.open('/nearby');
  await phone.tap(/^東京サバゲパーク/);
  await phone.sees(/^Your note from/);
  await phone.sees('<b>Bring anti-fog</b>');
});
