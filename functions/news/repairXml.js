import { Parser } from 'htmlparser2';
import { FeedError } from './feedError.js';

const FEED_ROOT = /^(\w+:)?(rss|rdf|feed)$/i;
const WEB_PAGE = /<(!doctype html|html|head|body)[\s>]/i;
const HEADLINE_CLOSING_NOTHING = /(?<=<title>)(?:[^<]|<(?![!/])){1,500}(?=<\/title>)/g;
const NEXT_ITEM = /(?=<\/(?:item|entry)>\s*<(?:item|entry|\/channel|\/feed|\/rdf)\b)/.source;
const SECTION_OR_STRAY_BRACKET = new RegExp(
  [
    `(<!\\[CDATA\\[[^]*?)(?:\\]\\]>|${NEXT_ITEM}|$)`,
    `<!--[^]*?(?:-->|${NEXT_ITEM}|$)`,
    /<(?!\/?[a-z][^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>)/.source,
    // The feed parser refuses a whole document over these tag names, so they become text.
    '<(?=/?(?:constructor|prototype)[\\s/>])',
  ].join('|'),
  'gi',
);

/** The feed parser gives up at 100 levels, which one item's unclosed `<br>`s can reach. */
const DEPTH_MAX = 40;
/** htmlparser2 takes quadratic time in the tags left open, and no deadline can interrupt it. */
export const OPEN_TAGS_MAX = 2000;

/** Keeps a bare `<`, or an unfinished quote, comment or CDATA section, from running past its item. */
const containRunaways = (xml) =>
  xml.replace(SECTION_OR_STRAY_BRACKET, (match, cdata) => {
    if (cdata) return `${cdata}]]>`;
    return match === '<' ? '&lt;' : '';
  });

/** In `<title><NEW> rifle</title>`, a tag that nothing closes is part of the headline. */
const escapeHeadlines = (xml) =>
  xml.replace(HEADLINE_CLOSING_NOTHING, (headline) => headline.replaceAll('<', '&lt;'));

function describeNonFeed(text) {
  if (text.trim() === '') return 'The feed is empty.';
  return `This is ${WEB_PAGE.test(text) ? 'a web page, not' : 'not'} an RSS or Atom feed.`;
}

export const attributeText = (attributes) =>
  Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value.replaceAll('"', '&quot;')}"`)
    .join('');

/**
 * The feed element alone, with every tag closed. Left to itself, the feed parser loses all items
 * after one with an unclosed tag, and takes half a download for a whole feed.
 */
export function repairXml(xml) {
  const parts = [];
  let openTags = 0;
  let depth = 0;
  let complete = false;
  const keep = (text) => depth > 0 && parts.push(text);

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        openTags += 1;
        if (openTags > OPEN_TAGS_MAX)
          throw new FeedError('broken-xml', 'Too many tags are left open.');
        if (depth === 0 && (complete || !FEED_ROOT.test(name))) return;
        depth += 1;
        keep(`<${name}${attributeText(attributes)}${depth > DEPTH_MAX ? '/' : ''}>`);
      },
      onclosetag(name, isImplied) {
        openTags -= 1;
        if (depth === 0) return;
        if (depth <= DEPTH_MAX) keep(`</${name}>`);
        depth -= 1;
        complete = depth === 0 && !isImplied;
      },
      ontext: keep,
      oncdatastart: () => keep('<![CDATA['),
      oncdataend: () => keep(']]>'),
    },
    { xmlMode: true, decodeEntities: false, lowerCaseTags: true },
  );
  parser.end(containRunaways(escapeHeadlines(xml)));

  if (parts.length === 0) throw new FeedError('not-a-feed', describeNonFeed(xml));
  if (!complete) throw new FeedError('broken-xml', 'The XML breaks off before the feed ends.');
  return parts.join('');
}
