import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTypedCount, parseTypedNumber } from './numbers.js';

test('a count reads the same in either width, with spaces around it', () => {
  fc.assert(
    fc.property(fc.nat(999), (count) => {
      const fullWidth = String(count).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
      expect([` ${count} `, `\u3000${fullWidth}`].map(parseTypedCount)).toEqual([count, count]);
    }),
  );
});

test.each(['0.25', '.25', '0,25', '０．２５', '０。２５', '０、２５'])(
  '%s is a quarter, and no count',
  (text) => {
    expect(parseTypedNumber(text)).toBe(0.25);
    expect(parseTypedCount(text)).toBeNaN();
  },
);

test.each(['', ' ', '.', '-1', '1e2', '0x10', '1 2', '1.2.3', '三', 'Infinity'])(
  '"%s" is no number',
  (text) => {
    expect([parseTypedNumber(text), parseTypedCount(text)]).toEqual([NaN, NaN]);
  },
);
