import { delay } from 'es-toolkit';
import { AppError } from '../../services/errors.js';

/** The MediaStore fake. `behaviour()` gives the `{ delayMs, fails }` of each upload or removal. */
export function createMemoryMediaStore(behaviour = () => ({})) {
  const files = new Map();
  let uploads = 0;

  async function travel() {
    const { delayMs = 0, fails } = behaviour();
    await delay(delayMs);
    if (fails) throw new AppError('offline');
  }

  return {
    async upload(uri, path) {
      await travel();
      const url = `memory://${path}?${Date.now()}-${++uploads}`;
      files.set(path, { url, uri });
      return url;
    },

    read: async (url) => [...files.values()].find((file) => file.url === url)?.uri ?? null,

    async remove(path) {
      await travel();
      files.delete(path);
    },
  };
}
