import { AVATAR_MAX_BYTES } from '@sabacho/functions/models/profile.js';
import { Bytes, serverTimestamp } from 'firebase/firestore';
import { JPEG_URI_PREFIX } from '../../utils/urls.js';
import { AppError } from '../errors.js';

const STORED_URL = /^firestore:\/\/(avatars\/[\w-]+)\?/;

/** The MediaStore: small JPEGs, handed in and out as data URIs and kept in Firestore documents. */
export function createFirestoreMediaStore(backend) {
  return {
    async upload(uri, path) {
      const jpeg = Bytes.fromBase64String(uri.slice(JPEG_URI_PREFIX.length));
      if (jpeg.toUint8Array().length > AVATAR_MAX_BYTES) throw new AppError('picture-unusable');
      await backend.write((transaction) => {
        transaction.set(backend.ref(path), { jpeg, updatedAt: serverTimestamp() });
      });
      return `firestore://${path}?${backend.newId()}`;
    },

    async read(url) {
      const path = STORED_URL.exec(url)?.[1];
      const stored = path && (await backend.read(path));
      return stored ? JPEG_URI_PREFIX + stored.jpeg.toBase64() : null;
    },

    remove: (path) => backend.remove(path),
  };
}
