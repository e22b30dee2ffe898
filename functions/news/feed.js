import { parseFeed } from '@rowanmanning/feed-parser';
import { decodeBuffer } from 'encoding-sniffer';
import { FeedError } from './feedError.js';
import { readItem } from './item.js';
import { webUrl } from './links.js';
import { repairXml } from './repairXml.js';

/** Enough for the XML declaration. Further on, an article's own `<meta charset>` would mislead. */
const DECLARATION_BYTES = 100;
const WHITESPACE = Buffer.from(' \t\r\n');

/** Stands in for the address of a saved file that does not name its own. */
export const UNKNOWN_ADDRESS = 'https://feed.invalid/';

/** An item that lacks its closing tag holds the items that follow it. */
const withSwallowedItems = (item) => [
  item,
  ...item.findElementsWithName(item.name).flatMap(withSwallowedItems),
];

function parse(xml) {
  const repaired = repairXml(xml);
  try {
    return parseFeed(repaired);
  } catch (error) {
    throw new FeedError('broken-xml', `The XML is broken: ${error.message}`, { cause: error });
  }
}

function tryItem(item, feedUrl) {
  try {
    return readItem(item, feedUrl);
  } catch (error) {
    return { dropped: { title: '', reason: `unreadable (${error.message})` } };
  }
}

/**
 * The articles of a downloaded feed, in its order, and the items that were dropped.
 * An article's `feedTime` is epoch milliseconds, or null when the feed gives no readable date.
 */
export function readFeed({ bytes, charset, url }) {
  // PHP sites often print blank lines first, and a declaration counts only at the very start.
  const start = bytes.findIndex((byte) => !WHITESPACE.includes(byte));
  const xml = decodeBuffer(bytes.subarray(start), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: DECLARATION_BYTES,
  });
  const feed = parse(xml);
  const feedUrl = url ?? webUrl(feed.self) ?? webUrl(feed.url) ?? UNKNOWN_ADDRESS;

  const articles = new Map();
  const dropped = [];
  for (const item of feed.items.flatMap(({ element }) => withSwallowedItems(element))) {
    const { article, dropped: refusal } = tryItem(item, feedUrl);
    if (refusal) dropped.push(refusal);
    else if (articles.has(article.id)) dropped.push({ title: article.title, reason: 'duplicate' });
    else articles.set(article.id, article);
  }
  return { articles: [...articles.values()], dropped };
}
