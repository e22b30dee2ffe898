import { fold } from '@sabacho/functions/models/text.js';

/** For matching a word against a list: Name_Kana is namekana, and Ōsaka is osaka. */
const spellingKey = (text) =>
  fold(text)
    .normalize('NFD')
    // Latin accents go. The kana voicing marks, U+3099 and U+309A, tell words apart and stay.
    .replace(/[^\p{L}\p{N}\u3099-\u309a]/gu, '');

/** From `{ value: [other spellings] }`, a function that finds the value that a text means. */
export function spellingLookup(spellingsByValue) {
  const values = new Map(
    Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
      [value, ...spellings].map((spelling) => [spellingKey(spelling), value]),
    ),
  );
  return (text) => values.get(spellingKey(text));
}
