import { SECOND_MS } from '../models/time.js';
import { FeedError } from './feedError.js';

const FEED_MAX_MB = 5;
export const FEED_MAX_BYTES = FEED_MAX_MB * 1024 * 1024;

/** Leaves time to store the other sources' articles within ten seconds. */
const FEED_DEADLINE_MS = 8 * SECOND_MS;

const HEADERS = {
  'user-agent': 'Sabacho/1.0 (feed reader)',
  accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
  // Otherwise fetch adds `no-cache` to a conditional request, and some servers never answer 304.
  'cache-control': 'max-age=0',
};

/** Counts what arrives, since Content-Length may be absent, wrong or the compressed size. */
export async function collectFeedBytes(stream) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > FEED_MAX_BYTES) {
      throw new FeedError('too-large', `The feed is larger than ${FEED_MAX_MB} MB.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function request(url, { etag, lastModified, signal }) {
  const response = await fetch(url, {
    signal,
    headers: {
      ...HEADERS,
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
  });
  if (response.status === 304 && (etag || lastModified)) return null;
  if (!response.ok) {
    await response.body?.cancel();
    throw new FeedError('http-status', `The site answered HTTP ${response.status}.`);
  }
  return {
    bytes: await collectFeedBytes(response.body ?? []),
    charset: response.headers.get('content-type')?.match(/charset\s*=\s*["']?([\w-]+)/i)?.[1],
    url: response.url,
    etag: response.headers.get('etag'),
    lastModified: response.headers.get('last-modified'),
  };
}

/**
 * The feed's bytes and the address that served them, or null when the site says that nothing
 * changed. One deadline covers redirects and the body, so a drip ends as surely as a hang.
 */
export async function downloadFeed(
  url,
  { etag, lastModified, deadlineMs = FEED_DEADLINE_MS } = {},
) {
  const signal = AbortSignal.timeout(deadlineMs);
  try {
    return await request(url, { etag, lastModified, signal });
  } catch (error) {
    if (error instanceof FeedError) throw error;
    if (signal.aborted) {
      throw new FeedError('timeout', `The feed did not arrive within ${deadlineMs / SECOND_MS} s.`);
    }
    const reason = error.cause?.message || error.cause?.code || error.message;
    throw new FeedError('unreachable', `The request failed: ${reason}.`, { cause: error });
  }
}
