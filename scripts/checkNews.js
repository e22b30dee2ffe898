import { createReadStream } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { JAPAN_OFFSET_MS } from '../functions/models/time.js';
import { credibleTime } from '../functions/news/dates.js';
import { collectFeedBytes, downloadFeed } from '../functions/news/download.js';
import { readFeed, UNKNOWN_ADDRESS } from '../functions/news/feed.js';

const USAGE = 'Usage: npm run news:check -- <url or file> [--json]';

async function load(target) {
  if (/^https?:\/\//i.test(target)) return downloadFeed(target);
  // npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '', target);
  try {
    return { bytes: await collectFeedBytes(createReadStream(file)) };
  } catch (error) {
    if (!['ENOENT', 'EISDIR'].includes(error.code)) throw error;
    throw new Error(`There is no file at ${file}. An address starts with http:// or https://.`);
  }
}

const asStored = ({ title, url, imageUrl, summary, feedTime }, now) => ({
  title,
  url,
  imageUrl,
  summary,
  publishedAt: new Date(credibleTime(feedTime, now) ?? now).toISOString(),
});

function describeTime(feedTime, now) {
  if (feedTime === null) return 'no readable date, so the time first seen';
  if (credibleTime(feedTime, now) === null) return 'in the future, so the time first seen';
  return `${new Date(feedTime + JAPAN_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ')} JST`;
}

const describeArticle = ({ title, url, imageUrl, summary, feedTime }, now) => `${title}
  link     ${url}
  time     ${describeTime(feedTime, now)}
  picture  ${imageUrl ?? 'none'}
  summary  ${summary || 'none'}
`;

function describeFeed({ articles, dropped }, now) {
  return [
    ...articles.map((article) => describeArticle(article, now)),
    ...dropped.map(({ title, reason }) => `Dropped, ${reason}: ${title}`),
    `${articles.length} kept, ${dropped.length} dropped.`,
  ].join('\n');
}

function warnings({ articles }) {
  return [
    articles.some(({ title }) => title.includes('\ufffd')) &&
      'Some titles have unreadable characters: the feed may not be in the encoding that it declares.',
    articles.some(({ url }) => url.startsWith(UNKNOWN_ADDRESS)) &&
      `The file has relative links and names no address, so ${UNKNOWN_ADDRESS} stands in for it.`,
  ].filter(Boolean);
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return USAGE;
  if (positionals.length !== 1) throw new Error(USAGE);

  const feed = readFeed(await load(positionals[0]));
  const now = Date.now();
  for (const warning of warnings(feed)) console.error(warning);
  if (!values.json) return describeFeed(feed, now);
  const stored = feed.articles.map((article) => asStored(article, now));
  return JSON.stringify(stored, null, 2);
}

try {
  console.log(await main());
} catch (error) {
  console.error(error.code?.startsWith('ERR_PARSE_ARGS') ? USAGE : error.message);
  process.exitCode = 1;
}
