import Papa from 'papaparse';
import { PNG } from 'pngjs';
import { seedDays } from '../../dev/seed/records.js';
import { db, newPlayer } from '../support/admin.js';
import { starterField } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ phone }) => {
  const [player, park, ops] = await Promise.all([newPlayer(), starterField(), starterField('OPS')]);
  await seedDays(db, player.uid, [
    {
      field: ops,
      checkedInAt: Date.parse('2025-03-01T00:30+09:00'),
      games: [{ result: 'win', kills: 4, deaths: 0, mode: 'flag' }],
    },
    {
      field: park,
      checkedInAt: Date.parse('2025-12-31T23:59+09:00'),
      note: '=SUM(A1:A9)',
      games: [
        { result: 'loss', kills: 1, deaths: 1, mode: 'flag' },
        { result: 'draw', kills: 2, deaths: 1 },
      ],
    },
  ]);
  await phone.signIn(player, '/me');
});

test('the chart and history go by Japan’s months, and a tap shows a month’s figures', async ({
  phone,
}) => {
  await phone.seesFigure('Win rate 50%');
  await phone.tap('2025', 'radio');
  const chart = phone.role('img', 'Monthly K/D: March 2025 4 (no deaths), December 2025 1.50');
  await phone.sees('2 games · Kills 3, deaths 2');
  await chart.click({ position: { x: 90, y: 60 } });
  await phone.sees('1 game · Kills 4, deaths 0');
  await phone.tap(/^31 Dec 2025 東京サバゲパーク/);
  await phone.seesFigure('K/D 1.50');

  await phone.tap('Share this day');
  await expect(phone.role('img', 'Draw')).toBeVisible();
  expect(PNG.sync.read(await phone.download('Share as image')).width).toBeGreaterThan(300);
});

test('Progress breaks the games down, and exports them for Excel', async ({ phone }) => {
  await phone.tap(/^Progress/);
  await phone.seesFigure('Prefectures 2');
  await expect(phone.button('Best game 1 Mar 2025 · OPS 4 / 0')).toBeVisible();
  await phone.tap('By mode', 'tab');
  await phone.sees('2 games · Win rate 50%');

  const file = await phone.download('Export all games (CSV)');
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(file.toString(), { header: true }).data).toMatchObject([
    { Date: '2025-03-01', Field: 'OPS', Kills: '4' },
    { Date: '2025-12-31', Field: '東京サバゲパーク', Result: 'Loss', 'Day note': "'=SUM(A1:A9)" },
    { Date: '2025-12-31', Game: '2', Result: 'Draw' },
  ]);
});
