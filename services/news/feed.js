import { documentId, limit, orderBy, startAfter, where } from 'firebase/firestore';
import { compareText, upsertById } from '../../utils/lists.js';
import { amendQuery } from '../amendQuery.js';
import { WHOLE_LIST_DEADLINE_MS } from '../deadline.js';
import { toTimestamp } from '../documents.js';

/** How many articles the first load brings, and so how far a search sees offline. */
export const SEARCH_DEPTH = 500;
export const PAGE_SIZE = 50;

const QUERY_KEY = ['articles'];

// The server's order. The id settles equal times, so that paging has no gap or repeat.
const newestFirst = (one, other) =>
  other.publishedAt - one.publishedAt || compareText(other.id, one.id);

/** `arrivedAt` never changes on this phone, so a corrected article does not count as new. */
const toArticle = (
  { id, sourceId, title, url, imageUrl, summary, publishedAt, updatedAt },
  known,
) => ({
  id,
  sourceId,
  title,
  url,
  imageUrl: imageUrl ?? undefined,
  summary: summary ?? '',
  publishedAt,
  arrivedAt: known?.arrivedAt ?? updatedAt ?? 0,
});

function toArticles(documents, feed) {
  const known = new Map(feed?.articles.map((article) => [article.id, article]));
  return documents.map((document) => toArticle(document, known.get(document.id)));
}

function withChanges(feed, documents) {
  const oldest = feed.hasOlder && feed.articles.at(-1);
  const articles = upsertById(feed.articles, toArticles(documents, feed))
    .filter((article) => !oldest || newestFirst(article, oldest) <= 0)
    .sort(newestFirst);
  return { ...feed, articles, cursor: documents.at(-1).updatedAt };
}

/** `{ articles, hasOlder, cursor }`: an unbroken run of articles from the newest backwards. */
export function createFeed({ backend, queryClient }) {
  const cached = () => queryClient.getQueryData(QUERY_KEY);
  const list = (...constraints) =>
    backend.list('articles', constraints, { ms: WHOLE_LIST_DEADLINE_MS });

  async function readPage(size, after) {
    const from = after ? [startAfter(toTimestamp(after.publishedAt), after.id)] : [];
    const documents = await list(
      orderBy('publishedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...from,
      limit(size),
    );
    return {
      articles: toArticles(documents, cached()),
      hasOlder: documents.length === size,
    };
  }

  async function readAfresh() {
    // Read first, so that whatever is written between the two reads is newer than the cursor.
    const [latest] = await list(orderBy('updatedAt', 'desc'), limit(1));
    return { cursor: latest?.updatedAt ?? 0, ...(await readPage(SEARCH_DEPTH)) };
  }

  async function refresh() {
    if (!cached()?.cursor) return readAfresh();
    const changed = await list(
      where('updatedAt', '>', toTimestamp(cached().cursor)),
      orderBy('updatedAt'),
      limit(SEARCH_DEPTH),
    );
    if (changed.length === SEARCH_DEPTH) return readAfresh();
    return changed.length === 0 ? cached() : withChanges(cached(), changed);
  }

  const query = () => ({ queryKey: QUERY_KEY, queryFn: refresh });

  async function loadOlder(size) {
    const before = cached();
    const page = await readPage(size, before.articles.at(-1));
    // A refresh passes over changes beyond the end of the run, and this page may predate them.
    if (cached() !== before) return loadOlder(size);
    amendQuery(queryClient, query(), (feed) => ({
      ...feed,
      articles: upsertById(feed.articles, page.articles).sort(newestFirst),
      hasOlder: page.hasOlder,
    }));
  }

  return { query, loadOlder };
}
