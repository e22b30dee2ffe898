import { starterRows } from '../../dev/seed/catalogue.js';
import { db, newPlayer } from '../support/admin.js';
import { playerAtField } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

async function fromMenu(phone, name, action) {
  await phone.tap(`More for ${name}`);
  await phone.tap(action);
}

test('a gun from the catalogue is offered in the log, and is retired once it has games', async ({
  phone,
}) => {
  const player = await playerAtField();
  const gun = (await starterRows('guns')).find(({ model }) => model === 'VSR-10 G-Spec');
  await phone.signIn(player, `/guns/${gun.id}`);
  await phone.tap('Add to my equipment');
  await phone.tap('Save');
  await phone.sees('In your equipment');

  await phone.open(player.logPath);
  await expect(phone.button('Gun: VSR-10 G-Spec')).toBeVisible();
  await phone.addGame('Win', 3, 2);
  await phone.seesFigure('Wins 1');

  await phone.open('/me/equipment');
  await phone.sees('1 day · 1 game · Win rate 100% · K/D 1.50');
  await phone.tap(/^VSR-10 G-Spec/);
  await phone.fill('Name', 'Old faithful');
  await phone.tap('Save');
  await fromMenu(phone, 'Old faithful', 'Remove');
  await phone.sees('Old faithful retired. Its records are kept.');

  await phone.open(player.logPath);
  await expect(phone.button(/Game 1 Old faithful/)).toBeVisible();
  await expect(phone.button(/^Gun:/)).toBeHidden();
});

test('entries are reordered, and a removal can be undone', async ({ phone }) => {
  const player = await newPlayer();
  const storedNames = async () =>
    (await db.collection(`profiles/${player.uid}/equipment`).orderBy('order').get()).docs.map(
      (entry) => entry.get('name'),
    );
  await phone.signIn(player, '/me/equipment');
  for (const name of ['Helmet', 'Gloves']) {
    await phone.tap('Add equipment');
    await phone.tap('Gear', 'radio');
    await phone.fill('Name', name);
    await phone.tap('Save');
  }
  await fromMenu(phone, 'Gloves', 'Move up');
  await expect.poll(storedNames).toEqual(['Gloves', 'Helmet']);
  await fromMenu(phone, 'Gloves', 'Remove');
  await phone.sees('Gloves removed');
  expect(await storedNames()).toEqual(['Helmet']);
  await phone.tap('Undo');
  await expect.poll(storedNames).toEqual(['Gloves', 'Helmet']);
});
