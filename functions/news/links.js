import { createHash } from 'node:crypto';
import normalizeUrl from 'normalize-url';
import { ARTICLE_URL_MAX } from '../models/article.js';
import { decodeEntities } from './html.js';

const ARTICLE_ID_LENGTH = 20;

const TRACKING = [
  /^(utm|mtm|pk|hsa|wt)[_.]/i,
  /^(fbclid|gclid|gclsrc|dclid|gbraid|wbraid|gad_source|srsltid|msclkid|yclid|twclid|ttclid)(=|$)/i,
  /^(igsh|igshid|mc_[ce]id|_ga|_gl|_hsenc|_hsmi|mkt_tok|ref_src|ncid|cmpid|xtor)(=|$)/i,
  // These names can also select a page, so they go only when their value says "from the feed".
  /^(ref|from|source|src|via|fm)=(rss|atom|feed)(?![a-z])/i,
  /^(rss(=1|=true)?$|tk\.rss)/i,
];

const withoutTracking = (parameters) =>
  parameters
    .split('&')
    .filter((parameter) => parameter && !TRACKING.some((pattern) => pattern.test(parameter)))
    .join('&');

function parseWebUrl(reference, base) {
  const text = decodeEntities(reference ?? '').trim();
  if (!text || text.startsWith('#') || !URL.canParse(text, base)) return null;
  const url = Object.assign(new URL(text, base), { username: '', password: '' });
  return ['http:', 'https:'].includes(url.protocol) ? url : null;
}

const storable = (url) => (url && url.href.length <= ARTICLE_URL_MAX ? url.href : null);

/** An absolute http(s) address that is short enough to store, or null. */
export const webUrl = (reference, base) => storable(parseWebUrl(reference, base));

/** As `webUrl`, without tracking. Other fragments stay: diaries tell entries apart by them. */
export function articleUrl(reference, base) {
  const url = parseWebUrl(reference, base);
  if (!url) return null;
  // Edited as text, because URLSearchParams destroys values encoded in Shift_JIS or EUC-JP.
  url.search = withoutTracking(url.search.slice(1));
  url.hash = withoutTracking(url.hash.slice(1));
  return storable(url);
}

/** One id for every spelling of an `articleUrl`. Changing this duplicates stored articles. */
export function articleId(address) {
  const url = new URL(address.replace(/%[\da-f]{2}/gi, (byte) => byte.toUpperCase()));
  url.search = url.search.slice(1).split('&').sort().join('&');
  const key = normalizeUrl(url.href, {
    stripProtocol: true,
    removeQueryParameters: false,
    sortQueryParameters: false,
  });
  return createHash('sha256').update(key).digest('hex').slice(0, ARTICLE_ID_LENGTH);
}
