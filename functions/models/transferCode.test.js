import { expect, test } from 'vitest';
import {
  normalizeTransferCode,
  TRANSFER_CODE_ALPHABET,
  TRANSFER_CODE_LENGTH,
  transferCodeSchema,
} from './transferCode.js';

test('a code has at least 100 bits, and normalising loses none of them', () => {
  const bitsEach = Math.log2(new Set(TRANSFER_CODE_ALPHABET).size);
  expect(TRANSFER_CODE_LENGTH * bitsEach).toBeGreaterThanOrEqual(100);
  expect(normalizeTransferCode(TRANSFER_CODE_ALPHABET)).toBe(TRANSFER_CODE_ALPHABET);
});

test.each([
  '01AB-CDEF-GH1J-KMNP-QRST',
  ' 01ab cdef\tgh1j kmnp qrst\n',
  '０１ａｂーＣＤＥＦ−ＧＨ１Ｊ－ＫＭＮＰ　ＱＲＳＴ',
  'OlAB–CDEFｰGHIJ—KMNP-QRST',
])('%j is understood', (typed) => {
  expect(transferCodeSchema.parse(typed)).toBe('01ABCDEFGH1JKMNPQRST');
});

test.each([
  ['nothing', undefined],
  ['a character too few', 'A'.repeat(TRANSFER_CODE_LENGTH - 1)],
  ['a character too many', 'A'.repeat(TRANSFER_CODE_LENGTH + 1)],
  ['a letter outside the alphabet', 'U'.repeat(TRANSFER_CODE_LENGTH)],
  ['a flood of spaces', 'A'.repeat(TRANSFER_CODE_LENGTH).padEnd(1000)],
])("%s gets the form's message", (_, typed) => {
  expect(transferCodeSchema.safeParse(typed).error.issues).toMatchObject([
    { message: 'transferCode' },
  ]);
});
