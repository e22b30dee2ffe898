import { startSampleSites } from '../sites/server.js';

/** Serves the sample sites and lists them as the news sources. Resolves to the function that stops them. */
export async function serveSampleNews(db, address) {
  const { sources, stop } = await startSampleSites(address);
  await Promise.all(
    sources.map(({ id, ...source }) => db.doc(`newsSources/${id}`).set(source, { merge: true })),
  );
  return stop;
}
