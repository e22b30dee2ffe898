import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pack, seal, unpack, unseal } from './cacheText.js';

test('packing keeps whatever JSON keeps', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const row = { value, absent: undefined };
      expect(JSON.stringify(unpack(JSON.parse(pack(row))))).toBe(JSON.stringify(row));
    }),
  );
});

test('a seal opens only while its text is unchanged', () => {
  fc.assert(
    fc.property(fc.json(), fc.nat(), (text, place) => {
      const sealed = seal(text);
      expect(unseal(sealed)).toBe(text);
      const at = place % sealed.length;
      expect(() => unseal(`${sealed.slice(0, at)}\uFFFD${sealed.slice(at + 1)}`)).toThrow();
    }),
  );
});
