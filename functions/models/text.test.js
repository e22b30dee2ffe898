import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, matchesTerms, searchTerms } from './text.js';

const typedText = fc.string({
  unit: fc.constantFrom(...'まるいがっゔマルイｶﾞﾏｰー東京𠮷Ｍ４mA-&🔫 　'),
});

test.each([
  ['Ｍ４Ａ１', 'm4a1'],
  ['まるい', 'マルイ'],
  ['ﾏﾙｲ', 'マルイ'],
  ['ｻﾊﾞｹﾞｰ', 'サバゲー'],
  ['東京さばげーぱーく', '東京サバゲーパーク'],
  ['　G&G \n Armament ', 'g&g armament'],
  ['marui', 'marui'],
  ['𠮷田🔫', '𠮷田🔫'],
])('%j folds to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('folding twice changes nothing, and a text finds itself', () => {
  fc.assert(
    fc.property(typedText, (text) => {
      expect(fold(fold(text))).toBe(fold(text));
      expect(matchesTerms(fold(text), searchTerms(text))).toBe(true);
    }),
  );
});

test('a search needs every word, in any order, and a blank one matches all', () => {
  const finds = (query) => matchesTerms(fold('東京マルイ M4A1 MWS'), searchTerms(query));
  expect(['ｍ４　まるい', 'm4 ak47', '　'].map(finds)).toEqual([true, false, true]);
});
