import { isPlainObject } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'preferences';

/** The name of the preference that holds one account's own, or the visitor's. */
export const accountPreferences = (uid) => `account:${uid ?? 'visitor'}`;

/** Small settings of this phone, such as the language. Losing one costs the player a tap at most. */
export function createPreferences({ storage, crashReporter }) {
  const store = createStore(() => ({}));

  async function read() {
    const stored = JSON.parse(await storage.getItem(STORAGE_KEY));
    if (isPlainObject(stored)) store.setState(stored);
  }

  return {
    store,
    restore: () => read().catch(crashReporter.capture),
    get: (name) => store.getState()[name],
    set(name, value) {
      store.setState({ [name]: value });
      return storage
        .setItem(STORAGE_KEY, JSON.stringify(store.getState()))
        .catch(crashReporter.capture);
    },
  };
}
