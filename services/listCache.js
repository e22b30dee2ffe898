import { delay } from 'es-toolkit';
import { CACHED_LISTS } from './cachedLists.js';
import { pack, unpack } from './cacheText.js';

// Raise this when the shape of a cached list changes: lists of another version are fetched anew.
const VERSION_MARK = 'v1:';
const NAMES = Object.keys(CACHED_LISTS);
const ENVELOPE_BYTES = 32;

const storageKey = (name) => `cache:${name}`;
const isPrivate = (name) => !CACHED_LISTS[name]?.shared;
const byteLength = (text) => new TextEncoder().encode(text).length;

function fit(queryKey, data, room) {
  const entry = pack([queryKey, data]);
  const share = room / byteLength(entry);
  if (share >= 1) return entry;
  const { shorten } = CACHED_LISTS[queryKey[0]];
  const newest = (rows) => rows.slice(0, Math.floor(rows.length * share * 0.95));
  return shorten && fit(queryKey, shorten(data, newest), room);
}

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
      const entry = fit(queryKey, state.data, room);
      if (!entry) continue;
      room -= byteLength(entry) + 1;
      entries.push(entry);
    }
    return `${VERSION_MARK}[${entries.join()}]`;
  }

  async function save(name) {
    // The screen draws the change first, and a burst of changes is saved once.
    await delay(50);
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
    const stored = await storage.getItem(storageKey(name));
    if (!stored?.startsWith(VERSION_MARK)) return;
    const entries = JSON.parse(stored.slice(VERSION_MARK.length));
    for (const [queryKey, data] of entries.map(unpack)) {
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

    /** After a crash, since a damaged list that was restored would only crash the app again. */
    forgetAll() {
      queryClient.clear();
      evict(NAMES).catch(crashReporter.capture);
    },

    /** Frees the storage that the lists take. They stay in memory. */
    evictAll: () => evict(NAMES),
  };
}
