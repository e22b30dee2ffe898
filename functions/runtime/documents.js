import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

const inMillis = (value) => (value instanceof Timestamp ? value.toMillis() : value);

/** A snapshot as the models and the app take it, with times in epoch milliseconds; or null. */
export const toPlain = (snapshot) =>
  snapshot.exists ? { ...mapValues(snapshot.data(), inMillis), id: snapshot.id } : null;

/** A document id that finds `value` again without storing it. */
export const hashedId = (value) => createHash('sha256').update(value).digest('hex');
