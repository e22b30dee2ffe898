import { HOUR_MS } from './time.js';
import { textUpTo } from './values.js';

export const CHECK_IN_RADIUS_M = 1000;
export const ENTRY_WINDOW_MS = 12 * HOUR_MS;
export const DAY_NOTE_MAX = 500;

const EARTH_RADIUS_M = 6_371_000;

export const dayNote = textUpTo(DAY_NOTE_MAX);

export const hasPosition = (field) => Number.isFinite(field.lat) && Number.isFinite(field.lng);

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance in metres between two `{ lat, lng }`. */
export function distanceBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isWithinReach = (distanceM) => distanceM <= CHECK_IN_RADIUS_M;

export const windowClosesAt = (checkIn) => checkIn.checkedInAt + ENTRY_WINDOW_MS;

export const isWindowOpen = (checkIn, now) => now < windowClosesAt(checkIn);
