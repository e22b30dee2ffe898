import { UTCDateMini } from '@date-fns/utc/date/mini';
import { prefectureName } from '@sabacho/functions/models/prefectures.js';
import {
  DAY_MS,
  HOUR_MS,
  JAPAN_OFFSET_MS,
  japanDay,
  MINUTE_MS,
} from '@sabacho/functions/models/time.js';
import { killRatio, winRate } from '@sabacho/functions/models/totals.js';
import { format as formatDate } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { muzzleEnergy } from './chrono.js';

export const DASH = '—';

const DATE_LOCALES = { en: enUS, ja };

/** Joins the parts that are present: "Chiba · Outdoor". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const score = ({ kills, deaths }) => `${kills} / ${deaths}`;

/** Rounds a half up, as people do. `toFixed` alone shows 41 ÷ 40 as 1.02. */
export const twoPlaces = (value) => (Math.round(value * 100 + 1e-9) / 100).toFixed(2);

/** How values read in one language. Every time is shown in Japan time. */
export function createFormat(t, language) {
  const date = (time, pattern) =>
    formatDate(new UTCDateMini(time + JAPAN_OFFSET_MS), t(`dates.${pattern}`), {
      locale: DATE_LOCALES[language],
    });

  const localName = (name, japaneseName) => (language === 'ja' && japaneseName) || name;

  return {
    date,

    /** A year, month or day written as '2026', '2026-07' or '2026-07-15'. */
    period: (text, pattern = { 4: 'year', 7: 'month', 10: 'fullDay' }[text.length]) =>
      date(Date.parse(text), pattern),

    dayHeading(time, now) {
      const day = japanDay(time);
      if (day === japanDay(now)) return t('time.today');
      if (day === japanDay(now - DAY_MS)) return t('time.yesterday');
      return date(time, day.slice(0, 4) === japanDay(now).slice(0, 4) ? 'day' : 'fullDay');
    },

    /** How long ago for today, and the time of day for anything under an earlier heading. */
    recent(time, now) {
      const age = now - time;
      if (japanDay(time) !== japanDay(now)) return date(time, 'time');
      if (age < MINUTE_MS) return t('time.justNow');
      if (age < HOUR_MS) return t('time.minutesAgo', { minutes: millisecondsToMinutes(age) });
      return t('time.hoursAgo', { hours: millisecondsToHours(age) });
    },

    timeLeft(ms) {
      const hours = millisecondsToHours(ms);
      const minutes = millisecondsToMinutes(ms % HOUR_MS);
      return hours > 0
        ? t('time.hoursLeft', { hours, minutes })
        : t('time.minutesLeft', { minutes: Math.max(minutes, 1) });
    },

    /** Near the limit it rounds up, so that a position just too far never reads as "1.0 km". */
    distance(metres) {
      if (metres <= 1000) return t('units.metres', { value: Math.round(metres) });
      const value =
        metres < 10_000 ? Math.max(metres / 1000, 1.1).toFixed(1) : Math.round(metres / 1000);
      return t('units.kilometres', { value });
    },

    ratio(tally) {
      if (tally.games === 0) return DASH;
      return tally.deaths === 0
        ? `${tally.kills} ${t('stats.noDeaths')}`
        : twoPlaces(killRatio(tally));
    },

    winRate(tally) {
      const rate = winRate(tally);
      return rate === null ? DASH : `${Math.round(rate * 100)}%`;
    },

    record: ({ games, wins, losses, draws }) =>
      games === 0
        ? t('stats.noGames')
        : dotted(
            t('stats.winsShort', { wins }),
            t('stats.lossesShort', { losses }),
            draws > 0 && t('stats.drawsShort', { draws }),
          ),

    chrono: (reading) =>
      dotted(
        t('units.grams', { value: twoPlaces(reading.bbWeightG) }),
        t('units.metresPerSecond', { value: reading.velocityMps }),
        t('units.joules', { value: twoPlaces(muzzleEnergy(reading)) }),
      ),

    prefecture: (code) => prefectureName(code, language),
    regions: (codes) =>
      [...codes]
        .sort()
        .map((code) => prefectureName(code, language))
        .join(t('common.listSeparator')),
    gun: ({ model, modelJa }) => localName(model, modelJa),
    maker: (maker) => maker && localName(maker.name, maker.nameJa),
  };
}
