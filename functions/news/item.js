import { once } from 'es-toolkit';
import { ARTICLE_SUMMARY_MAX, ARTICLE_TITLE_MAX } from '../models/article.js';
import { parseFeedDate } from './dates.js';
import { baseOf, childrenByName, htmlOf, isMediaRss } from './elements.js';
import { shorten, withoutFooter } from './excerpt.js';
import { readHtml } from './html.js';
import { articleId, articleUrl } from './links.js';
import { findThumbnail } from './thumbnail.js';

const ADVERT = /^(PR|AD)\s?:/;
const BORROWED_TITLE_MAX = 60;
const PUBLICATION_DATES = ['pubdate', 'published', 'issued', 'date', 'created'];
const REVISION_DATES = ['updated', 'modified'];

const referenceOf = (link) => link.getAttribute('href') ?? link.textContent.trim();

function pageLink(links) {
  const pages = links.filter(
    (link) => /^(alternate)?$/i.test(link.getAttribute('rel') ?? '') && referenceOf(link),
  );
  return pages.find((link) => /html/i.test(link.getAttribute('type') ?? 'html')) ?? pages[0];
}

function permalink(item, named) {
  const ids = named('guid', 'id')
    .filter((id) => id.getAttribute('ispermalink')?.toLowerCase() !== 'false')
    .map((id) => id.textContent);
  return [...ids, item.getAttribute('rdf:about')].map((id) => articleUrl(id)).find(Boolean);
}

function findUrl(item, named, feedUrl) {
  // Feed proxies replace the link with a click counter, and keep the real one in `origLink`.
  const original = articleUrl(named('origlink')[0]?.textContent);
  if (original) return original;
  const link = pageLink(named('link'));
  return link ? articleUrl(referenceOf(link), baseOf(link, feedUrl)) : permalink(item, named);
}

/** Excerpts first. A full text is read only if they lack words or a picture. */
function findBodies(named) {
  return [
    ...named('summary', 'description', 'encoded'),
    ...named('content').filter((element) => !isMediaRss(element)),
    ...named('group').flatMap((group) => group.findElementsWithName('description')),
  ].map((element) => ({ element, read: once(() => readHtml(htmlOf(element))) }));
}

function findSummary(bodies) {
  for (const { read } of bodies) {
    const text = withoutFooter(read().text);
    if (text) return shorten(text, ARTICLE_SUMMARY_MAX);
  }
  return '';
}

const findTime = (named) =>
  named(...PUBLICATION_DATES, ...REVISION_DATES)
    .map((date) => parseFeedDate(date.textContentNormalized))
    .find(Boolean) ?? null;

/** One RSS item or Atom entry, as `{ article }` or `{ dropped: { title, reason } }`. */
export function readItem(item, feedUrl) {
  const named = childrenByName(item);
  const bodies = findBodies(named);
  const summary = findSummary(bodies);
  const headline = named('title')
    .map((element) => readHtml(htmlOf(element)).text)
    .find(Boolean);
  const title = headline
    ? shorten(headline, ARTICLE_TITLE_MAX)
    : shorten(summary, BORROWED_TITLE_MAX);
  const url = findUrl(item, named, feedUrl);

  if (ADVERT.test(title.normalize('NFKC'))) return { dropped: { title, reason: 'advert' } };
  if (!url) return { dropped: { title, reason: 'no web link' } };
  if (!title) return { dropped: { title: url, reason: 'no title or text' } };

  const imageUrl = findThumbnail(named, bodies, url);
  return {
    article: { id: articleId(url), title, url, imageUrl, summary, feedTime: findTime(named) },
  };
}
