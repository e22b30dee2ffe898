import { DAY_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { anyGame } from '../tests/functions/arbitraries.js';
import {
  breakdown,
  careerTotals,
  lastNotedVisit,
  monthlySeries,
  monthlyTallies,
  personalBests,
  yearsPlayed,
} from './progress.js';

const game = (kills, deaths, result = 'win') => ({ result, kills, deaths });

const day = (japanTime, games, more) => ({
  id: japanTime,
  fieldId: 'park',
  prefecture: '12',
  checkedInAt: Date.parse(`${japanTime}+09:00`),
  totals: recount(games),
  ...more,
});

const plainCount = (games) => ({
  games: games.length,
  wins: games.filter(({ result }) => result === 'win').length,
  losses: games.filter(({ result }) => result === 'loss').length,
  kills: sumBy(games, ({ kills }) => kills),
  deaths: sumBy(games, ({ deaths }) => deaths),
});

afterEach(() => vi.unstubAllEnvs());

test('totals, months and breakdowns equal a plain count of the games', () => {
  const anyVisit = fc.record({
    fieldId: fc.constantFrom('park', 'constructor'),
    games: fc.array(anyGame, { minLength: 1 }),
  });
  fc.assert(
    fc.property(fc.array(anyVisit), (visits) => {
      const checkIns = visits.map(({ fieldId, games }, index) => ({
        fieldId,
        checkedInAt: Date.UTC(2027, 0) - index * 20 * DAY_MS,
        totals: recount(games),
      }));
      const all = visits.flatMap(({ fieldId, games }) => games.map((one) => ({ ...one, fieldId })));
      expect(careerTotals(checkIns)).toMatchObject({ ...plainCount(all), days: visits.length });
      const months = monthlySeries(monthlyTallies(checkIns), 'all', '2027-01');
      expect(sumBy(months, ({ tally }) => tally?.kills ?? 0)).toBe(plainCount(all).kills);

      for (const [subject, key] of Object.entries({
        field: 'fieldId',
        gun: 'equipmentId',
        mode: 'mode',
      })) {
        const rows = breakdown(checkIns, subject);
        expect(rows).toHaveLength(uniq(all.map((one) => one[key]).filter(Boolean)).length);
        rows.forEach((row, index) => {
          expect(row).toMatchObject(plainCount(all.filter((one) => one[key] === row.id)));
          expect(row.games).toBeGreaterThanOrEqual(rows[index + 1]?.games ?? 0);
        });
      }
    }),
  );
});

test.each(['Asia/Tokyo', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  "a night game over New Year falls in its check-in's month on a phone set to %s",
  (zone) => {
    vi.stubEnv('TZ', zone);
    const tallies = monthlyTallies([
      day('2027-01-01T00:00', [game(1, 1)]),
      day('2026-12-31T23:59', [game(2, 1)]),
    ]);
    expect(tallies).toMatchObject({ '2027-01': { kills: 1 }, '2026-12': { kills: 2 } });
    expect(yearsPlayed(tallies)).toEqual(['2027', '2026']);
  },
);

test('a month without games is a gap, unlike one without kills or without deaths', () => {
  const tallies = monthlyTallies([
    day('2026-04-05T09:00', [game(4, 0)]),
    day('2026-02-05T09:00', []),
    day('2026-01-05T09:00', [game(0, 3)]),
  ]);
  expect(monthlySeries(tallies, '2026', '2027-01').slice(0, 4)).toMatchObject([
    { month: '2026-01', tally: { kills: 0 }, previous: undefined },
    { month: '2026-02', tally: undefined },
    { month: '2026-03', tally: undefined },
    { month: '2026-04', tally: { kills: 4, deaths: 0 }, previous: { month: '2026-01' } },
  ]);
});

test.each([
  ['recent', '2026-02', '2027-01', 12],
  ['2025', '2025-01', '2025-12', 12],
  ['all', '2025-11', '2027-01', 15],
])('the span %s runs from %s to %s', (span, first, last, length) => {
  const tallies = monthlyTallies([day('2025-11-03T09:00', [game(1, 1)])]);
  const months = monthlySeries(tallies, span, '2027-01').map(({ month }) => month);
  expect([months[0], months.at(-1), months.length]).toEqual([first, last, length]);
});

test('two fields on one day are one day', () => {
  const checkIns = [
    day('2026-05-01T23:00', [], { fieldId: 'hall', prefecture: '13' }),
    day('2026-05-01T08:00', []),
  ];
  expect(careerTotals(checkIns)).toMatchObject({ days: 1, fields: 2, prefectures: 2 });
});

test('a personal best belongs to the day that first set it, and a ratio needs five games', () => {
  const repeat = day('2026-03-01T09:00', [game(11, 0)]);
  const lucky = day('2026-02-01T09:00', [game(11, 0)]);
  const steady = day('2026-01-01T09:00', Array(5).fill(game(2, 1)));
  expect(personalBests([repeat, lucky, steady])).toEqual({
    game: lucky,
    kills: lucky,
    wins: steady,
    ratio: steady,
  });
  expect(personalBests([day('2026-01-01T09:00', [game(0, 1, 'loss')])])).toEqual({});
});

test('the note shown on a visit is the last one left at that field before it', () => {
  const checkIns = [
    day('2026-04-01T09:00', [], { note: 'today' }),
    day('2026-03-01T09:00', [], { note: 'elsewhere', fieldId: 'hall' }),
    day('2026-02-01T09:00', [], { note: '' }),
    day('2026-01-01T09:00', [], { note: 'muddy' }),
  ];
  expect(lastNotedVisit(checkIns, 'park', checkIns[0].checkedInAt).note).toBe('muddy');
  expect(lastNotedVisit(checkIns, 'park').note).toBe('today');
});
