import { CATALOGUE_SCHEMAS } from '../models/catalogue.js';
import { downloadFeed } from './download.js';
import { readFeed } from './feed.js';
import { FeedError } from './feedError.js';
import { knownValidators, recordHealth } from './health.js';
import { storeArticles } from './store.js';

function assertWellFormed(source) {
  const { error } = CATALOGUE_SCHEMAS.newsSources.safeParse(source);
  if (!error) return;
  const fields = error.issues.map(({ path }) => path[0]).join(', ');
  throw new FeedError('bad-source', `Missing or malformed on this source: ${fields}.`);
}

async function fetchSource(source, deadlineMs) {
  assertWellFormed(source);
  const { id: sourceId, feedUrl } = source;
  const download = await downloadFeed(feedUrl, { ...knownValidators(source), deadlineMs });
  if (!download) return { articles: [] };

  const { articles } = readFeed(download);
  const { etag, lastModified } = download;
  return {
    articles: articles.map((article) => ({ ...article, sourceId })),
    delivery: { feedUrl, etag, lastModified, articleCount: articles.length },
  };
}

async function visitSource(snapshot, deadlineMs) {
  const { id, ref } = snapshot;
  try {
    return { ref, ...(await fetchSource({ ...snapshot.data(), id }, deadlineMs)) };
  } catch (error) {
    return { ref, articles: [], error };
  }
}

/**
 * Reads every active source and stores what is new or changed. A failing source is reported in
 * the result and on its document; only a database failure rejects.
 */
export async function runNewsJob({ db, deadlineMs }) {
  const { docs } = await db.collection('newsSources').where('active', '==', true).get();
  const visits = await Promise.all(docs.map((snapshot) => visitSource(snapshot, deadlineMs)));

  const articles = visits.flatMap((visit) => visit.articles);
  const written = await storeArticles(db, articles, new Set(docs.map(({ id }) => id)));
  // After the articles: an ETag saved before a failed write would hide them from the next run.
  await Promise.all(visits.map(recordHealth));

  const failures = visits.flatMap(({ ref, error }) =>
    error ? { sourceId: ref.id, code: error.code, message: error.message } : [],
  );
  return { sources: docs.length, written, failures };
}
