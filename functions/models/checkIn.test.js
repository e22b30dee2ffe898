import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceBetween, hasPosition, isWindowOpen, isWithinReach } from './checkIn.js';

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

describe('distanceBetween', () => {
  test.each([
    [
      'Tokyo and Osaka stations',
      { lat: 35.6812, lng: 139.7671 },
      { lat: 34.7025, lng: 135.4959 },
      403,
    ],
    ['either side of the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
    ['opposite ends of the earth', { lat: 35, lng: 139 }, { lat: -35, lng: -41 }, 20_015],
  ])('measures %s', (_, from, to, km) => {
    expect(Math.round(distanceBetween(from, to) / 1000)).toBe(km);
  });

  test('is zero in place, the same both ways, and never shortened by a detour', () => {
    fc.assert(
      fc.property(anywhere, anywhere, anywhere, (from, via, to) => {
        const direct = distanceBetween(from, to);
        expect(distanceBetween(from, from)).toBe(0);
        expect(distanceBetween(to, from)).toBe(direct);
        expect(distanceBetween(from, via) + distanceBetween(via, to)).toBeGreaterThan(direct - 1);
      }),
    );
  });
});

test('1,000 m is within reach, and an unknown distance is not', () => {
  expect([0, 1000, 1000.01, NaN].map(isWithinReach)).toEqual([true, true, false, false]);
});

test('a position is two finite numbers, zero included', () => {
  expect(hasPosition({ lat: 0, lng: 0 })).toBe(true);
  expect([undefined, null, '139', NaN].some((lng) => hasPosition({ lat: 35, lng }))).toBe(false);
});

test('the window closes exactly 12 hours after the check-in', () => {
  const checkIn = { checkedInAt: Date.parse('2027-01-03T09:00+09:00') };
  const closing = Date.parse('2027-01-03T21:00+09:00');
  expect(isWindowOpen(checkIn, closing - 1)).toBe(true);
  expect(isWindowOpen(checkIn, closing)).toBe(false);
});
