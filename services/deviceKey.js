import { AppError } from './errors.js';

const KEY_BYTES = 32;

/** The secret that stands for this phone's account, as 64 hex digits. */
export function createDeviceKey({ keyStore, randomBytes }) {
  async function create() {
    const key = Array.from(randomBytes(KEY_BYTES), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    await keyStore.write(key);
    return key;
  }

  return {
    read: () => keyStore.read(),
    erase: () => keyStore.erase(),

    /** Stored before it is ever sent, so no account is made for a key that the phone then loses. */
    async readOrCreate() {
      try {
        return (await keyStore.read()) ?? (await create());
      } catch (cause) {
        throw new AppError('key-store-failed', {}, cause);
      }
    },
  };
}
