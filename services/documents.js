import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase/firestore';

/** A snapshot as `{ id, ...fields }`, with its times in epoch milliseconds. */
export const toPlain = (snapshot) => ({
  ...mapValues(snapshot.data(), (value) => (value instanceof Timestamp ? value.toMillis() : value)),
  id: snapshot.id,
});

/**
 * The exact inverse of `toPlain`'s times, for query cursors. `Timestamp.fromMillis` can land a
 * microsecond early, and "newer than" would then return the same documents again.
 */
export function toTimestamp(time) {
  const micros = Math.round(time * 1e3);
  const seconds = Math.floor(micros / 1e6);
  return new Timestamp(seconds, (micros - seconds * 1e6) * 1e3);
}
