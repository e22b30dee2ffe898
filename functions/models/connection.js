import { DAY_MS } from './time.js';

export const DECLINE_WAIT_MS = 7 * DAY_MS;

export const likeId = (from, to) => `${from}_${to}`;

export const teammateId = (from, to) => `teammate_${from}_${to}`;

/** Sorted, so that a pair has one document whoever asks. */
export const comradeId = (one, other) => `comrade_${[one, other].sort().join('_')}`;

export const mayAskAgainAt = (declined) => declined.respondedAt + DECLINE_WAIT_MS;

/** A profile's count once the viewer's Like goes from `wasLiked` to `liked`. */
export const likeCountAfter = ({ likeCount = 0 }, wasLiked, liked) =>
  Math.max(likeCount - Number(wasLiked), 0) + Number(liked);
