import { newPlayer } from '../support/admin.js';
import { playerAtField, storedKills } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

async function openLogThenLoseBackend(phone, how) {
  const player = await playerAtField();
  await phone.signIn(player, player.logPath);
  await phone.hasCached('games', player.checkInId);
  await phone.loseBackend(how);
  return player;
}

const unsentRows = (phone) => phone.page.getByRole('button', { name: /Game \d+ Unsent/ });

test('five games entered offline survive a reload and are sent in order on reconnect', async ({
  phone,
}) => {
  const player = await openLogThenLoseBackend(phone);
  const kills = [3, 0, 4, 1, 2];
  for (const count of kills) await phone.addGame('Win', count, 1);
  await phone.sees('Offline — try again');
  await expect(unsentRows(phone)).toHaveCount(5);

  await phone.page.reload();
  await expect(unsentRows(phone)).toHaveCount(5);
  expect(await storedKills(player)).toEqual([]);

  await phone.regainBackend();
  await phone.seesFigure('Wins 5');
  await expect(unsentRows(phone)).toHaveCount(0);
  expect(await storedKills(player)).toEqual(kills);
});

test('a game whose request hangs is listed as unsent, and arrives once', async ({ phone }) => {
  await phone.page.clock.install();
  const player = await openLogThenLoseBackend(phone, { hangs: true });
  await phone.addGame('Loss', 2, 1);
  await phone.sees('Sending');
  await phone.page.clock.fastForward(15_000);
  await expect(unsentRows(phone)).toHaveCount(1);
  await phone.regainBackend();
  await phone.seesFigure('Losses 1');
  expect(await storedKills(player)).toEqual([2]);
});

test('a draft waits for its own account, and the next account sees nothing of the first', async ({
  phone,
}) => {
  const player = await openLogThenLoseBackend(phone);
  await phone.addGame('Win', 4, 0);
  await expect(unsentRows(phone)).toHaveCount(1);
  await phone.signOut();
  await phone.regainBackend();

  await phone.signIn(await newPlayer(), '/me');
  await phone.sees('No check-ins yet');
  await phone.open(player.logPath);
  await phone.sees('This day is not in your history.');
  expect(JSON.stringify(await phone.stored())).not.toContain(player.displayName);
  expect(await storedKills(player)).toEqual([]);

  await phone.signOut();
  await phone.signIn(player);
  await expect.poll(() => storedKills(player)).toEqual([4]);
});

function fillStorage() {
  let filler = localStorage.getItem('filler') ?? '';
  for (let size = 2 ** 22; size >= 1; size /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(size));
      filler += 'x'.repeat(size);
    } catch {
      // Too large: the next size down may still fit.
    }
  }
}

test('full storage gives up cached lists for a draft, and then says so with the entry kept', async ({
  phone,
}) => {
  await openLogThenLoseBackend(phone);
  await phone.page.evaluate(fillStorage);
  await phone.addGame('Win', 1, 0);
  await expect(unsentRows(phone)).toHaveCount(1);

  await phone.page.evaluate(fillStorage);
  await phone.addGame('Win', 3, 2);
  await phone.sees(/storage is full/);
  await expect(phone.role('radio', 'Kills 3')).toBeChecked();
  await expect(unsentRows(phone)).toHaveCount(1);
  phone.allowErrors(/Quota/);
});

test('corrupt storage is read again from the server, and a damaged draft is owned up to', async ({
  phone,
}) => {
  const player = await openLogThenLoseBackend(phone);
  await phone.addGame('Win', 1, 0);
  await phone.addGame('Win', 2, 0);
  await expect(unsentRows(phone)).toHaveCount(2);
  await phone.page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      const isFirstDraft = key.includes(':draft:') && text.includes('"kills":1');
      if (isFirstDraft || /^(cache:|preferences)/.test(key))
        localStorage.setItem(key, text.slice(0, -9));
    }
  });
  await phone.page.reload();
  await phone.regainBackend();
  await phone.open(player.logPath);
  await phone.sees(/^1 unsent game was damaged/);
  await expect.poll(() => storedKills(player)).toEqual([2]);
  phone.allowErrors(/JSON|damaged|unreadable/);
});
