import { HOUR_MS } from '@sabacho/functions/models/time.js';

const KB = 1000;

// What only the player writes seldom changes elsewhere, so reading it at each start is enough.
const WRITTEN_HERE = { staleTime: 12 * HOUR_MS };

/**
 * The queries that outlast a restart, by the first item of their key. The budgets add up to 4 MB:
 * Android's AsyncStorage holds 6 MB in all and about 2 MB a key, and drafts need the rest.
 * Only `shared` lists outlast a sign-out. A list over its budget is stored as `shorten` leaves it,
 * or not at all.
 */
export const CACHED_LISTS = {
  catalogueVersions: { maxBytes: 1 * KB, shared: true },
  fields: { maxBytes: 1100 * KB, shared: true },
  guns: { maxBytes: 1050 * KB, shared: true },
  makers: { maxBytes: 10 * KB, shared: true },
  newsSources: { maxBytes: 5 * KB, shared: true },
  articles: {
    maxBytes: 650 * KB,
    shared: true,
    shorten: (feed, newest) => ({ ...feed, articles: newest(feed.articles), hasOlder: true }),
  },
  savedArticles: {
    ...WRITTEN_HERE,
    maxBytes: 200 * KB,
    shorten: (articles, newest) => newest(articles),
  },
  newsWords: { ...WRITTEN_HERE, maxBytes: 15 * KB },
  account: { ...WRITTEN_HERE, maxBytes: 1 * KB },
  profile: { maxBytes: 4 * KB },
  equipment: { ...WRITTEN_HERE, maxBytes: 100 * KB },
  avatar: { maxBytes: 114 * KB },
  history: {
    maxBytes: 600 * KB,
    shorten: ({ checkIns }, newest) => ({ checkIns: newest(checkIns), cursor: null }),
  },
  games: { maxBytes: 60 * KB },
  connections: { maxBytes: 40 * KB },
  player: { maxBytes: 50 * KB },
};
