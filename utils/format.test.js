import { HOUR_MS, MINUTE_MS } from '@sabacho/functions/models/time.js';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { translatorFor } from '../locales/index.js';
import { createFormat, DASH } from './format.js';

const [en, ja] = ['en', 'ja'].map((language) => createFormat(translatorFor(language), language));

afterEach(() => vi.unstubAllEnvs());

test.each([
  [3, 1, '3.00'],
  [2, 3, '0.67'],
  [41, 40, '1.03'],
  [0, 5, '0.00'],
  [7, 0, '7 (no deaths)'],
  [0, 0, '0 (no deaths)'],
])('%i kills and %i deaths read as %s', (kills, deaths, text) => {
  expect(en.ratio({ games: 1, kills, deaths })).toBe(text);
});

test('K/D is the exact quotient with a half rounded up', () => {
  fc.assert(
    fc.property(fc.nat(50_000), fc.integer({ min: 1, max: 400 }), (kills, deaths) => {
      const hundredths = (BigInt(kills) * 200n + BigInt(deaths)) / (BigInt(deaths) * 2n);
      expect(BigInt(en.ratio({ games: 1, kills, deaths }).replace('.', ''))).toBe(hundredths);
    }),
  );
});

test('win rate leaves draws out, and nothing to measure is a dash', () => {
  expect(en.winRate({ wins: 3, losses: 1, draws: 6 })).toBe('75%');
  expect(en.winRate({ wins: 0, losses: 0, draws: 2 })).toBe(DASH);
  expect(en.ratio({ games: 0, kills: 0, deaths: 0 })).toBe(DASH);
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'times are Japan time on a phone in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const now = Date.parse('2027-01-01T00:30+09:00');
    expect(ja.date(now, 'dayAndTime')).toBe('2027/1/1 00:30');
    expect([0, 1, 25].map((hours) => ja.dayHeading(now - hours * HOUR_MS, now))).toEqual([
      '今日',
      '昨日',
      '2026年12月30日',
    ]);
    expect(ja.recent(now - HOUR_MS, now)).toBe('23:30');
    expect(ja.recent(now - 5 * MINUTE_MS, now)).toBe('5分前');
    expect(['2026', '2026-07', '2026-07-01'].map((text) => ja.period(text))).toEqual([
      '2026年',
      '2026年7月',
      '2026年7月1日',
    ]);
  },
);

test('an open window never reads as no time left', () => {
  const numbers = (ms) => en.timeLeft(ms).match(/\d+/g).map(Number);
  expect(numbers(11 * HOUR_MS + 59.9 * MINUTE_MS)).toEqual([11, 59]);
  expect(numbers(1)).toEqual([1]);
});

test.each([
  [300.4, /^300\sm$/],
  [1001, /^1\.1\skm$/],
  [5000, /^5\.0\skm$/],
  [412_300, /^412\skm$/],
])('%d m reads as %s', (metres, text) => {
  expect(en.distance(metres)).toMatch(text);
});

test('a chronograph reading shows its joules', () => {
  expect(en.chrono({ bbWeightG: 0.2, velocityMps: 90 })).toMatch(
    /^0\.20\sg · 90\sm\/s · 0\.81\sJ$/,
  );
});
