import { z } from 'zod';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const TRANSFER_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Five bits a character: 100 bits. */
export const TRANSFER_CODE_LENGTH = 20;

const TYPED_MAX = 200;

// A Japanese keyboard's hyphen key types the long vowel mark ー or the minus sign −.
const SEPARATORS = /[\s\u200b\u2010-\u2015ー−-]/g;

/** Forgives case, width, spaces, hyphens, and O, I or L typed for 0 or 1. */
export const normalizeTransferCode = (text) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const transferCodeSchema = z
  .string('transferCode')
  .max(TYPED_MAX, 'transferCode')
  .transform(normalizeTransferCode)
  .pipe(
    z
      .string()
      .regex(new RegExp(`^[${TRANSFER_CODE_ALPHABET}]{${TRANSFER_CODE_LENGTH}}$`), 'transferCode'),
  );
