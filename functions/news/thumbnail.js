import { minBy } from 'es-toolkit';
import { baseOf, childElements, isMediaRss } from './elements.js';
import { webUrl } from './links.js';

const ICON_MAX_PX = 64;
/** A list row's thumbnail on a dense screen. */
const IDEAL_WIDTH_PX = 640;

const PICTURE_FILE = /\.(avif|gif|jpe?g|png|webp)([?#:]|$)/i;
const LAZY_SOURCES = ['data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'data-echo'];
const SOURCE_SETS = ['data-srcset', 'data-lazy-srcset', 'srcset'];

const DECORATIVE_CLASS = /(^|[\s_-])(avatar|emoji|emoticon|icon|smiley|twemoji)([\s_-]|$)/i;
/** Matched against host and path. File names must match whole: `pixel-camo.jpg` is a photo. */
const DECORATIVE_ADDRESSES = [
  /\.(ico|svg)$/i,
  /\/(avatars?|emojis?|emoji\.php|emoticons?|icons?|smil(ies|eys?)|twemoji)\//i,
  /\/(1x1|1px|beacon|blank|clear|dummy|lazy(load)?|loader|loading|pixel|spacer|spinner|track(ing)?|trans(parent)?)(\.trans)?(\.(gif|png|php))?$/i,
  /\/(avatar|(fav|apple-touch-)?icon|(lazy[-_])?placeholder|no[-_]?image)[-_\dx]*\.\w+$/i,
  /\/((btn|emoji|ico|icon)[-_][\w-]+|[\w-]+[-_](btn|button|icon))\.(gif|png)$/i,
  /\/(amazon|facebook|feedly|hatena|instagram|line|rakuten|rss|share|twitter)\.(gif|png)$/i,
  // Affiliate counters, blog-ranking buttons, statistics and share bars.
  /^([\w-]+\.)*(a8\.net|accesstrade\.net|amazon-adsystem\.com|assoc-amazon\.\w+|blogmura\.com|doubleclick\.net|feedsportal\.com|google-analytics\.com|gravatar\.com|moshimo\.com|pheedo\.\w+|valuecommerce\.com|with2\.net)\//,
  /^((pixel|stats|feeds)\.(wp|wordpress)\.com|b\.hatena\.ne\.jp|b\.st-hatena\.com|rss\.rssad\.jp|(avatars\d*|emoji)\.[\w.]+)\//,
  /^(feeds\d*|feedproxy)\.[^/]+\/~/,
  /^[^/]+\/(tracker\/|_\/stat$|blog\/ucs\/img\/char\/)/,
];

function isIconSized(attributes) {
  const styled = attributes.style?.match(/(?<=(?:^|[;\s])(?:width|height)\s?:\s?)\d+px/gi) ?? [];
  return [attributes.width, attributes.height, ...styled].some(
    (size) => /^\d+(px)?$/i.test(size) && parseInt(size, 10) <= ICON_MAX_PX,
  );
}

const isDecoration = (attributes) =>
  isIconSized(attributes) ||
  DECORATIVE_CLASS.test(attributes.class ?? '') ||
  /^\p{Extended_Pictographic}\ufe0f?$/u.test(attributes.alt ?? '') ||
  /display\s?:\s?none|visibility\s?:\s?hidden/i.test(attributes.style ?? '');

function pictureUrl(reference, base) {
  const address = webUrl(reference, base);
  if (!address) return null;
  const { hostname, pathname } = new URL(address);
  return DECORATIVE_ADDRESSES.some((pattern) => pattern.test(hostname + pathname)) ? null : address;
}

function bestOfSourceSet(sourceSet = '') {
  const choices = sourceSet.split(/,\s|(?<=\s[\d.]+[wx]),/).map((one) => one.trim().split(/\s+/));
  return minBy(choices, ([, size]) => Math.abs((parseFloat(size) || 1) - IDEAL_WIDTH_PX))[0];
}

function holdsPicture({ medium, type, url, href }, { whenUnlabelled }) {
  if (medium) return medium === 'image';
  if (/^image\b/i.test(type) || PICTURE_FILE.test(url ?? href)) return true;
  return !type && !/\.\w{2,4}([?#]|$)/.test(url ?? href) && whenUnlabelled;
}

function isFeedPicture(element) {
  const { name, attributes } = element;
  if (name === 'content') {
    return isMediaRss(element) && holdsPicture(attributes, { whenUnlabelled: true });
  }
  if (name === 'enclosure' || attributes.rel === 'enclosure') {
    return holdsPicture(attributes, { whenUnlabelled: false });
  }
  return ['thumbnail', 'image', 'imageurl'].includes(name);
}

const withDescendants = (element) => [element, ...childElements(element).flatMap(withDescendants)];

function* candidates(named, bodies) {
  const media = named('thumbnail', 'content', 'group', 'enclosure', 'link', 'image', 'imageurl')
    .flatMap((element) => (isMediaRss(element) ? withDescendants(element) : element))
    .filter(isFeedPicture);
  for (const element of media) {
    const { attributes } = element;
    const text = (element.findElementWithName('url') ?? element).textContent.trim();
    const references = [attributes.url, attributes.href, attributes['rdf:resource']];
    if (/^(https?:)?\/\S+$/i.test(text)) references.push(text);
    yield { element, attributes, references };
  }
  for (const { element, read } of bodies) {
    for (const attributes of read().images) {
      // A lazy loader keeps a placeholder in `src`.
      const references = [
        ...LAZY_SOURCES.map((name) => attributes[name]),
        attributes.src,
        ...SOURCE_SETS.map((name) => bestOfSourceSet(attributes[name])),
      ];
      yield { element, attributes, references };
    }
  }
}

/** The item's own media, else the first real picture in its text, else null. */
export function findThumbnail(named, bodies, articleUrl) {
  for (const { element, attributes, references } of candidates(named, bodies)) {
    if (isDecoration(attributes)) continue;
    const base = baseOf(element, articleUrl);
    const address = references.map((reference) => pictureUrl(reference, base)).find(Boolean);
    if (address) return address;
  }
  return null;
}
