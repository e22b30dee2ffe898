import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pack, unpack } from './cacheText.js';

test('packing keeps whatever JSON keeps', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const row = { value, absent: undefined };
      expect(JSON.stringify(unpack(JSON.parse(pack(row))))).toBe(JSON.stringify(row));
    }),
  );
});
