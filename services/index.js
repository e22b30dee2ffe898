import { createAccount } from './account.js';
import { createAccountStorage } from './accountStorage.js';
import { createCatalogue } from './catalogue.js';
import { createDeviceKey } from './deviceKey.js';
import { createListCache } from './listCache.js';
import { createPreferences } from './preferences.js';
import { createProfiles } from './profile/profiles.js';
import { createQueryClient } from './queryClient.js';
import { createSession } from './session.js';

/**
 * Builds the app's services on a platform: all that differs between a phone and the dev entry.
 * docs/architecture.md lists its parts. Nothing is usable until `ready` settles.
 */
export function createServices(platform) {
  const core = { ...platform };
  core.queryClient = createQueryClient(core);
  core.listCache = createListCache(core);
  core.accountStorage = createAccountStorage(core);
  core.preferences = createPreferences(core);
  core.deviceKey = createDeviceKey(core);
  core.session = createSession(core);
  core.catalogue = createCatalogue(core);

  return {
    ...core,
    account: createAccount(core),
    profiles: createProfiles(core),
    ready: Promise.all([core.listCache.restore(), core.preferences.restore()]).then(
      core.session.start,
    ),
  };
}
