import { ID_MAX } from '@sabacho/functions/models/values.js';
import { expect } from 'vitest';

const BLANKS = ['', '   ', '\u3000\u3000', ' \t\n\v\u00a0\u2028\ufeff'];

/** Texts on both sides of a limit. An emoji and 𠮷 each count as two. */
export const textsAround = (limit) => [
  ...['a', 'あ'].flatMap((letter) => [letter, letter.repeat(limit), letter.repeat(limit + 1)]),
  ...['🔫', '𠮷'].flatMap((pair) => [pair.repeat(limit / 2), `${pair.repeat(limit / 2)}a`]),
  'two\nlines',
  ...BLANKS,
  7,
  null,
];

export const numbersAround = ({ min, max }, step) => [
  min,
  max,
  min - step,
  max + step,
  `${min}`,
  NaN,
  Infinity,
  null,
];

export const IDS = [
  'm4-a_1',
  'a'.repeat(ID_MAX),
  'a'.repeat(ID_MAX + 1),
  '',
  'a/b',
  'a\n',
  '__id__',
  7,
];

/** The rules must accept exactly those `values` of the field that the app's form accepts. */
export async function expectAgreement({ schema, valid, write }, field, values) {
  const byForm = [];
  const byRules = [];
  for (const value of values) {
    const entered = { ...valid, [field]: value };
    byForm.push({ value, accepted: schema.safeParse(entered).success });
    byRules.push({ value, accepted: await write(entered) });
  }
  expect(byRules).toEqual(byForm);
  expect(new Set(byForm.map(({ accepted }) => accepted))).toEqual(new Set([true, false]));
}
