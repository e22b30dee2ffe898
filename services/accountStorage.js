import { AppError } from './errors.js';

const prefix = (uid) => `account:${uid}:`;

/**
 * Text that belongs to one account and exists nowhere else, such as drafts. It outlasts a
 * sign-out, and takes the cached lists' room when storage is full.
 */
export function createAccountStorage({ storage, listCache }) {
  const keysFrom = async (start) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(start));

  return {
    /** `[name, text]` for each of the account's items whose name starts with `start`. */
    async readAll(uid, start) {
      const items = await storage.multiGet(await keysFrom(prefix(uid) + start));
      return items.map(([key, text]) => [key.slice(prefix(uid).length), text]);
    },

    async write(uid, name, text) {
      const store = () => storage.setItem(prefix(uid) + name, text);
      try {
        await store().catch(() => listCache.evictAll().then(store));
      } catch (cause) {
        throw new AppError('storage-full', {}, cause);
      }
    },

    remove: (uid, name) => storage.removeItem(prefix(uid) + name),

    erase: async (uid) => storage.multiRemove(await keysFrom(prefix(uid))),
  };
}
