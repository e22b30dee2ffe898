import { mapKeys } from 'es-toolkit';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { shorten } from './excerpt.js';

const ERROR_MESSAGE_MAX = 300;

/** The ETag and Last-Modified to send. They mean nothing once the operator changes the address. */
export function knownValidators({ feedUrl, health }) {
  if (health?.feedUrl !== feedUrl) return {};
  return { etag: health.etag, lastModified: health.lastModified };
}

const success = ({ delivery }) => ({
  ok: true,
  lastSuccessAt: FieldValue.serverTimestamp(),
  ...delivery,
});

const failure = ({ error }) => ({
  ok: false,
  lastErrorAt: FieldValue.serverTimestamp(),
  lastError: shorten(error.message, ERROR_MESSAGE_MAX),
});

/** Touches only `health`, and leaves a source that was deleted during the run deleted. */
export async function recordHealth(visit) {
  const health = visit.error ? failure(visit) : success(visit);
  try {
    await visit.ref.update(mapKeys(health, (_, name) => `health.${name}`));
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}
