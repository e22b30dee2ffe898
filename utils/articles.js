import { NEWS_WORD_MAX } from '@sabacho/functions/models/article.js';
import { fold, matchesTerms, searchTerms } from '@sabacho/functions/models/text.js';
import { escapeRegExp, uniqBy } from 'es-toolkit';
import { perObject } from './lists.js';

const SUGGESTIONS_MAX = 12;

const foldedText = perObject(({ title, summary }) => fold(`${title} ${summary}`));

// Japanese has no word boundaries, but "AK" must not match "make", nor "M4" match "M40".
function wordPattern(folded) {
  const runOf = (character) => ['a-z', '0-9'].find((run) => new RegExp(`[${run}]`).test(character));
  const [first, last] = [runOf(folded[0]), runOf(folded.at(-1))];
  return `${first ? `(?:^|[^${first}])` : ''}${escapeRegExp(folded)}${last ? `(?![${last}])` : ''}`;
}

function mentionsAny(words) {
  const patterns = words.map(fold).filter(Boolean).map(wordPattern);
  if (patterns.length === 0) return () => false;
  const pattern = new RegExp(patterns.join('|'));
  return (article) => pattern.test(foldedText(article));
}

/** With `follow`, only articles that mention one of those words. */
export function filterArticles(articles, { sourceId, query = '', mute = [], follow }) {
  const terms = searchTerms(query);
  const isMuted = mentionsAny(mute);
  const isFollowed = follow ? mentionsAny(follow) : () => true;
  return articles.filter(
    (article) =>
      (!sourceId || article.sourceId === sourceId) &&
      (terms.length === 0 || matchesTerms(foldedText(article), terms)) &&
      isFollowed(article) &&
      !isMuted(article),
  );
}

export const hasWord = (words, word) => words.some((other) => fold(other) === fold(word));

/** Headlines rarely spell a product in full, so the model number in its name is the better word. */
export function suggestFollowWords(gunNames, followed) {
  const words = gunNames.map((name) => name.normalize('NFKC').match(/[a-z]+-?\d+/i)?.[0] ?? name);
  return uniqBy(words, fold)
    .filter((word) => word.length <= NEWS_WORD_MAX && !hasWord(followed, word))
    .slice(0, SUGGESTIONS_MAX);
}
