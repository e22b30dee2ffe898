import { CACHED_LISTS } from './cachedLists.js';

// Raise this when the shape of a cached list changes: lists of another version are fetched anew.
const CACHE_VERSION = 1;
const NAMES = Object.keys(CACHED_LISTS);
const ENVELOPE_BYTES = 32;

const storageKey = (name) => `cache:${name}`;
const isPrivate = (name) => !CACHED_LISTS[name]?.shared;

/** Copies the queries named in CACHED_LISTS to the phone's storage, and back at start. */
export function createListCache({ queryClient, storage, crashReporter }) {
  const changed = new Set();
  let saving = Promise.resolve();

  // The newest queries under one name that fit its budget. Status is ignored, so that a list
  // whose refresh failed is still there after the next offline start.
  function serialise(name) {
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [name], predicate: ({ state }) => state.data !== undefined })
      .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
    const entries = [];
    let room = CACHED_LISTS[name].maxBytes - ENVELOPE_BYTES;
    for (const { queryKey, state } of queries) {
      const entry = JSON.stringify([queryKey, state.data]);
      room -= new TextEncoder().encode(entry).length + 1;
      if (room < 0) break;
      entries.push(entry);
    }
    return `{"version":${CACHE_VERSION},"entries":[${entries.join()}]}`;
  }

  async function save(name) {
    // The screen draws the change first, and a burst of changes is saved once.
    await new Promise((resolve) => setTimeout(resolve, 50));
    changed.delete(name);
    await storage.setItem(storageKey(name), serialise(name));
  }

  function saveOnChange({ type, action, query }) {
    const [name] = query.queryKey;
    const hasNewData = type === 'updated' && action.type === 'success';
    if (!hasNewData || !(name in CACHED_LISTS) || changed.has(name)) return;
    changed.add(name);
    saving = saving.then(() => save(name)).catch(crashReporter.capture);
  }

  async function restoreList(name) {
    const stored = JSON.parse(await storage.getItem(storageKey(name)));
    if (stored?.version !== CACHE_VERSION) return;
    for (const [queryKey, data] of stored.entries) {
      queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    }
  }

  async function evict(names) {
    await saving;
    await storage.multiRemove(names.map(storageKey));
  }

  return {
    /** A damaged list is reported and left to be fetched again. */
    async restore() {
      await Promise.all(NAMES.map((name) => restoreList(name).catch(crashReporter.capture)));
      queryClient.getQueryCache().subscribe(saveOnChange);
    },

    saved: () => saving,

    async clearPrivate() {
      queryClient.removeQueries({ predicate: ({ queryKey }) => isPrivate(queryKey[0]) });
      await evict(NAMES.filter(isPrivate));
    },

    /** Frees the storage that the lists take. They stay in memory. */
    evictAll: () => evict(NAMES),
  };
}
