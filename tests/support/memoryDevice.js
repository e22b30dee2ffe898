/** What a phone keeps across restarts: AsyncStorage's methods and the key store, in memory. */
export function memoryDevice(initialKey = null) {
  const items = new Map();
  let key = initialKey;
  return {
    items,
    storage: {
      getItem: async (name) => items.get(name) ?? null,
      setItem: async (name, text) => void items.set(name, text),
      removeItem: async (name) => void items.delete(name),
      getAllKeys: async () => [...items.keys()],
      multiGet: async (names) => names.map((name) => [name, items.get(name) ?? null]),
      multiRemove: async (names) => names.forEach((name) => items.delete(name)),
    },
    keyStore: {
      read: async () => key,
      write: async (newKey) => void (key = newKey),
      erase: async () => void (key = null),
    },
  };
}
