import { toKatakana } from 'wanakana';

/** Makes width, case, kana script and spacing irrelevant: Ｍ４ is m4; まるい and ﾏﾙｲ are マルイ. */
export function fold(text) {
  const plain = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  // wanakana works a character at a time, so it is handed only the runs that it would change.
  return plain.replace(/[ぁ-ゖ]+/g, (run) => toKatakana(run, { passRomaji: true }));
}

/** Nobody remembers where a name has its hyphen, space or long vowel: VSR-10, サバゲ(ー)パーク. */
export const unpunctuated = (text) => text.replace(/[-\s.・ー/]/g, '');

/** The folded words of a search box. */
export const searchTerms = (query) => fold(query).split(' ').filter(Boolean);

export const matchesTerms = (foldedText, terms) => terms.every((term) => foldedText.includes(term));
