import { createAccount } from './account.js';
import { createAccountStorage } from './accountStorage.js';
import { createCatalogue } from './catalogue.js';
import { createConnections } from './community/connections.js';
import { createOperatorInbox } from './community/operatorInbox.js';
import { createDeviceKey } from './deviceKey.js';
import { createListCache } from './listCache.js';
import { createFeed } from './news/feed.js';
import { createNewsWords } from './news/newsWords.js';
import { createSavedArticles } from './news/savedArticles.js';
import { createPreferences } from './preferences.js';
import { createEquipment } from './profile/equipment.js';
import { createProfiles } from './profile/profiles.js';
import { createQueryClient } from './queryClient.js';
import { createClock } from './records/clock.js';
import { createDrafts } from './records/drafts.js';
import { createGames } from './records/games.js';
import { createHistory } from './records/history.js';
import { createOutbox } from './records/outbox.js';
import { createSession } from './session.js';

// Each is built from the platform and the services above it.
const FACTORIES = {
  queryClient: createQueryClient,
  listCache: createListCache,
  accountStorage: createAccountStorage,
  preferences: createPreferences,
  deviceKey: createDeviceKey,
  session: createSession,
  account: createAccount,
  catalogue: createCatalogue,
  feed: createFeed,
  savedArticles: createSavedArticles,
  newsWords: createNewsWords,
  clock: createClock,
  history: createHistory,
  games: createGames,
  drafts: createDrafts,
  outbox: createOutbox,
  profiles: createProfiles,
  equipment: createEquipment,
  connections: createConnections,
  operatorInbox: createOperatorInbox,
};

/**
 * Builds the app's services on a platform: all that differs between a phone and the dev entry.
 * docs/architecture.md lists its parts. Nothing is usable until `ready` resolves.
 */
export function createServices(platform) {
  const services = { ...platform };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);

  const restored = Promise.all([services.listCache.restore(), services.preferences.restore()]);
  return { ...services, ready: restored.then(services.session.start) };
}
