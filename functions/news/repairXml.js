import { Parser } from 'htmlparser2';
import { FeedError } from './feedError.js';

const FEED_ROOT = /^(\w+:)?(rss|rdf|feed)$/i;
const WEB_PAGE = /<(!doctype html|html|head|body)[\s>]/i;
const VERBATIM_OR_STRAY_BRACKET =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<(?![/!?]?[a-z][^<>]*>)/gi;

/** The feed parser gives up at 100 levels, which one item's unclosed `<br>`s can reach. */
const DEPTH_MAX = 40;

const escapeStrayBrackets = (xml) =>
  xml.replace(VERBATIM_OR_STRAY_BRACKET, (match) => (match === '<' ? '&lt;' : match));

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
  let depth = 0;
  let complete = false;
  const keep = (text) => depth > 0 && parts.push(text);

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (depth === 0 && (complete || !FEED_ROOT.test(name))) return;
        depth += 1;
        keep(`<${name}${attributeText(attributes)}${depth > DEPTH_MAX ? '/' : ''}>`);
      },
      onclosetag(name, isImplied) {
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
  parser.end(escapeStrayBrackets(xml));

  if (parts.length === 0) {
    const found = WEB_PAGE.test(xml) ? 'a web page, not' : 'not';
    throw new FeedError('not-a-feed', `This is ${found} an RSS or Atom feed.`);
  }
  if (!complete) throw new FeedError('broken-xml', 'The XML breaks off before the feed ends.');
  return parts.join('');
}
