import { HttpsError } from 'firebase-functions/https';

const STATUSES = {
  'account-moved': 'permission-denied',
  'account-suspended': 'permission-denied',
  'declined-recently': 'failed-precondition',
  'field-no-location': 'failed-precondition',
  'field-not-found': 'not-found',
  gone: 'not-found',
  'invalid-input': 'invalid-argument',
  'key-has-account': 'already-exists',
  'player-unavailable': 'failed-precondition',
  'rate-limited': 'resource-exhausted',
  refused: 'permission-denied',
  'self-action': 'invalid-argument',
  'too-far': 'failed-precondition',
  'transfer-code-invalid': 'not-found',
  unexpected: 'internal',
};

/** The app branches on `details.code`, and fills its message from the other details. */
export const refusal = (code, params) => new HttpsError(STATUSES[code], code, { code, ...params });
