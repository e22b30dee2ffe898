export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has no daylight saving, so a fixed offset serves whatever zone the phone is set to. */
export const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** '2027-01-03' */
export const japanDay = (time) => new Date(time + JAPAN_OFFSET_MS).toISOString().slice(0, 10);

/** '2027-01' */
export const japanMonth = (time) => japanDay(time).slice(0, 7);
