import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyGame } from '../../tests/functions/arbitraries.js';
import { EMPTY_TALLY, killRatio, recount, sumTallies, winRate } from './totals.js';

const anyDay = fc.array(anyGame, { maxLength: 50 });

const plainCount = (games) => ({
  games: games.length,
  wins: games.filter(({ result }) => result === 'win').length,
  losses: games.filter(({ result }) => result === 'loss').length,
  draws: games.filter(({ result }) => result === 'draw').length,
  kills: sumBy(games, ({ kills }) => kills),
  deaths: sumBy(games, ({ deaths }) => deaths),
  flags: games.filter(({ tookFlag }) => tookFlag).length,
});

test('a day without games has zeros and no best game', () => {
  expect(recount([])).toEqual({ ...EMPTY_TALLY, byGun: {}, byMode: {}, best: null });
});

test('totals equal a plain count, overall and for each gun and mode', () => {
  fc.assert(
    fc.property(anyDay, (games) => {
      const by = (field) =>
        Object.fromEntries(
          games
            .filter((game) => field in game)
            .map(({ [field]: key }) => [
              key,
              plainCount(games.filter((game) => game[field] === key)),
            ]),
        );
      const totals = recount(games);
      expect(totals).toMatchObject(plainCount(games));
      expect([totals.byGun, totals.byMode]).toEqual([by('equipmentId'), by('mode')]);
    }),
  );
});

test('the order of games makes no difference, and days add up', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (morning, afternoon) => {
      const whole = recount([...morning, ...afternoon]);
      expect(recount([...afternoon, ...morning.toReversed()])).toEqual(whole);
      expect(whole).toMatchObject(sumTallies([recount(morning), recount(afternoon)]));
    }),
  );
});

test('the best game has the most kills, then the fewest deaths', () => {
  const scores = [
    { kills: 4, deaths: 0 },
    { kills: 5, deaths: 3 },
    { kills: 5, deaths: 2 },
  ];
  expect(recount(scores.map((score) => ({ result: 'win', ...score }))).best).toEqual(scores[2]);
});

test('K/D is kills over deaths, or the kills when there were no deaths', () => {
  expect(killRatio({ kills: 3, deaths: 2 })).toBe(1.5);
  expect(killRatio({ kills: 4, deaths: 0 })).toBe(4);
  expect(killRatio(EMPTY_TALLY)).toBe(0);
});

test('the win rate leaves draws out', () => {
  expect(winRate({ wins: 3, losses: 1, draws: 6 })).toBe(0.75);
  expect(winRate({ wins: 0, losses: 0, draws: 2 })).toBeNull();
});
