/**
 * The one error type that services raise. `code` is a key of the locales' `errors` table, and
 * `params` fills in its text.
 */
export class AppError extends Error {
  constructor(code, params = {}, cause = undefined) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

// Any other code, such as a missing index or role, counts as unexpected and is reported.
const FIREBASE_CODES = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'refused',
  unauthenticated: 'refused',
  'not-found': 'gone',
  aborted: 'busy',
  'already-exists': 'busy',
  'resource-exhausted': 'busy',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'refused',
  'auth/user-disabled': 'account-suspended',
  // A callable that was never reached. The server's own faults carry `details.code`.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'busy',
  'functions/unauthenticated': 'refused',
};

export function toAppError(error) {
  if (error instanceof AppError) return error;
  const { code = FIREBASE_CODES[error?.code] ?? 'unexpected', ...params } = error?.details ?? {};
  return new AppError(code, params, error);
}

/** True when the server gave no answer, so a write may or may not have landed. */
export const isUnanswered = (error) => error?.code === 'offline' || error?.code === 'timeout';
