import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { translatorFor } from '../locales/index.js';
import { createFormat } from './format.js';
import { gamesCsv } from './gamesCsv.js';

const t = translatorFor('ja');

const exportWith = (text) =>
  gamesCsv({
    checkIns: [
      { id: 'night', fieldName: '夜戦場', checkedInAt: Date.parse('2027-01-01T00:30+09:00') },
      {
        id: 'day',
        fieldName: text,
        prefecture: '12',
        note: text,
        checkedInAt: Date.parse('2026-12-20T09:05+09:00'),
      },
    ],
    games: [
      {
        checkInId: 'day',
        result: 'win',
        kills: 3,
        deaths: 1,
        mode: 'flag',
        equipmentId: 'm4',
        tookFlag: true,
      },
      { checkInId: 'day', result: 'loss', kills: 0, deaths: 2 },
      { checkInId: 'night', result: 'draw', kills: 1, deaths: 0, equipmentId: 'removed' },
    ],
    equipment: [{ id: 'm4', name: text }],
    t,
    format: createFormat(t, 'ja'),
  });

function typedCells(text) {
  const [row] = Papa.parse(exportWith(text), { header: true, newline: '\r\n' }).data;
  return ['field', 'gun', 'note'].map((column) => row[t(`csv.${column}`)]);
}

test('has the byte order mark, line ends and dates that Japanese Excel expects, oldest game first', () => {
  expect(exportWith('𠮷田').split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFF日付,/),
    `2026/12/20,09:05,𠮷田,千葉県,1,${t('results.win')},3,1,${t('modes.flag')},𠮷田,1,𠮷田`,
    `2026/12/20,09:05,𠮷田,千葉県,2,${t('results.loss')},0,2,,,0,`,
    `2027/01/01,00:30,夜戦場,,1,${t('results.draw')},1,0,,,0,`,
  ]);
});

test.each(['=1+1', '+81', '-5', '@SUM(A1)', '＝１＋１', ' =1', '\tx', '=1\n+2'])(
  '%j stays text',
  (text) => {
    expect(typedCells(text)).toEqual(Array(3).fill(`'${text}`));
  },
);

test('commas, quotes and line breaks stay inside their cell', () => {
  const awkward = fc.string({ unit: fc.constantFrom(',', '"', '\n', '\r\n', ' ', '森', '🔫') });
  fc.assert(
    fc.property(awkward, (rest) => {
      expect(typedCells(`森${rest}`)).toEqual(Array(3).fill(`森${rest}`));
    }),
  );
});
