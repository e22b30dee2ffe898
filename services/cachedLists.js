const KB = 1000;

/**
 * The queries that outlast a restart, by the first item of their key. The budgets add up to 4 MB:
 * Android's AsyncStorage holds 6 MB in all and about 2 MB a key, and drafts need the rest.
 * Only `shared` lists outlast a sign-out.
 */
export const CACHED_LISTS = {
  fields: { maxBytes: 1050 * KB, shared: true },
  guns: { maxBytes: 850 * KB, shared: true },
  makers: { maxBytes: 10 * KB, shared: true },
  newsSources: { maxBytes: 5 * KB, shared: true },
  articles: { maxBytes: 650 * KB, shared: true },
  savedArticles: { maxBytes: 250 * KB },
  newsWords: { maxBytes: 15 * KB },
  account: { maxBytes: 1 * KB },
  profile: { maxBytes: 4 * KB },
  equipment: { maxBytes: 100 * KB },
  avatar: { maxBytes: 65 * KB },
  history: { maxBytes: 850 * KB },
  games: { maxBytes: 100 * KB },
  connections: { maxBytes: 50 * KB },
};
