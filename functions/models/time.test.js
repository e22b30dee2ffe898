import fc from 'fast-check';
import { expect, test } from 'vitest';
import { japanDay, japanMonth } from './time.js';

test('the year turns at midnight in Japan', () => {
  const newYear = Date.parse('2027-01-01T00:00+09:00');
  expect([newYear - 1, newYear].map(japanDay)).toEqual(['2026-12-31', '2027-01-01']);
  expect([newYear - 1, newYear].map(japanMonth)).toEqual(['2026-12', '2027-01']);
});

test("days agree with the time zone database's Asia/Tokyo", () => {
  const inTokyo = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Tokyo' });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.parse('2100-01-01') }), (time) => {
      expect(japanDay(time)).toBe(inTokyo.format(time));
    }),
  );
});
