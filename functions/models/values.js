import { z } from 'zod';
import { PREFECTURE_CODES } from './prefectures.js';

// Building blocks of the schemas. Their messages are keys of the locales' `validation` table.

/** Measured by `.length`, the UTF-16 units that security rules count, where zod counts characters. */
export const textUpTo = (limit) =>
  z
    .string('required')
    .trim()
    .refine((text) => text.length <= limit, 'tooLong');

export const requiredText = (limit) => textUpTo(limit).refine((text) => text !== '', 'required');

export const ID_MAX = 128;

export const documentId = z.string().regex(new RegExp(`^(?!__)[\\w-]{1,${ID_MAX}}$`));
export const prefectureCode = z.enum(PREFECTURE_CODES);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const webAddress = z.string().regex(/^https?:\/\/[^\s/]\S*$/i);
