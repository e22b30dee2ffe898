import { fold, matchesTerms, searchTerms, unpunctuated } from '@sabacho/functions/models/text.js';
import { compareText, perObject } from './lists.js';

// Joined by a space, which no term holds and which sorts M4 before M4A1.
const searchText = (...names) => names.map((name = '') => unpunctuated(fold(name))).join(' ');

const index = perObject((guns) =>
  guns
    .map((gun) => ({ gun, text: searchText(gun.model, gun.modelJa) }))
    .sort((one, other) => compareText(one.text, other.text)),
);

/** By model name in either script. A word may name the maker instead, as in "マルイ M4". */
export function searchGuns({ guns, makers }, { query = '', makerId, type }) {
  const terms = searchTerms(query).map(unpunctuated);
  const termsLeftByMaker = new Map(
    makers.map(({ id, name, nameJa }) => [
      id,
      terms.filter((term) => term.length < 3 || !searchText(name, nameJa).includes(term)),
    ]),
  );
  return index(guns)
    .filter(
      ({ gun, text }) =>
        (!makerId || gun.makerId === makerId) &&
        (!type || gun.type === type) &&
        matchesTerms(text, termsLeftByMaker.get(gun.makerId) ?? terms),
    )
    .map(({ gun }) => gun);
}
