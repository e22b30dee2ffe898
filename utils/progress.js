import { japanDay, japanMonth } from '@sabacho/functions/models/time.js';
import {
  compareGames,
  killRatio,
  sumTallies,
  sumTalliesByKey,
} from '@sabacho/functions/models/totals.js';
import { groupBy, maxBy, orderBy, range, uniq } from 'es-toolkit';

// Statistics over the player's check-ins, which come newest first. None of them reads a game.

/** One lucky game does not make a best day. */
export const BEST_RATIO_MIN_GAMES = 5;

const countDistinct = (values) => new Set(values).size;
const countDays = (checkIns) =>
  countDistinct(checkIns.map(({ checkedInAt }) => japanDay(checkedInAt)));

export const prefecturesVisited = (checkIns) =>
  uniq(checkIns.map(({ prefecture }) => prefecture)).filter(Boolean);

export const careerTotals = (checkIns) => ({
  ...sumTallies(checkIns.map(({ totals }) => totals)),
  days: countDays(checkIns),
  fields: countDistinct(checkIns.map(({ fieldId }) => fieldId)),
  prefectures: prefecturesVisited(checkIns).length,
});

const TALLIES_BY = {
  field: ({ fieldId, totals }) => ({ [fieldId]: totals }),
  gun: ({ totals }) => totals.byGun,
  mode: ({ totals }) => totals.byMode,
};

export const BREAKDOWNS = Object.keys(TALLIES_BY);

/** A row for each field, gun or mode, most played first, with its latest check-in. */
export function breakdown(checkIns, subject) {
  const shares = checkIns.flatMap((checkIn) =>
    Object.entries(TALLIES_BY[subject](checkIn)).map(([id, tally]) => ({ id, tally, checkIn })),
  );
  const rows = Object.entries(groupBy(shares, ({ id }) => id)).map(([id, own]) => ({
    id,
    ...sumTallies(own.map(({ tally }) => tally)),
    days: countDays(own.map(({ checkIn }) => checkIn)),
    latest: own[0].checkIn,
  }));
  return orderBy(rows, ['games', 'days'], ['desc']);
}

/** The check-in that first set each record, where there is one. */
export function personalBests(checkIns) {
  const oldestFirst = [...checkIns].reverse();
  const withKills = oldestFirst.filter(({ totals }) => totals.kills > 0);
  return {
    game: [...withKills].sort((one, other) => compareGames(one.totals.best, other.totals.best))[0],
    kills: maxBy(withKills, ({ totals }) => totals.kills),
    wins: maxBy(
      oldestFirst.filter(({ totals }) => totals.wins > 0),
      ({ totals }) => totals.wins,
    ),
    ratio: maxBy(
      withKills.filter(({ totals }) => totals.games >= BEST_RATIO_MIN_GAMES),
      ({ totals }) => killRatio(totals),
    ),
  };
}

const monthNumber = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
const monthAt = (number) =>
  `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;

/** Tallies of the months with games, by '2027-01'. */
export const monthlyTallies = (checkIns) =>
  sumTalliesByKey(
    checkIns
      .filter(({ totals }) => totals.games > 0)
      .map(({ checkedInAt, totals }) => [japanMonth(checkedInAt), totals]),
  );

export const yearsPlayed = (tallies) =>
  [...new Set(Object.keys(tallies).map((month) => month.slice(0, 4)))].sort().reverse();

/**
 * Every month of `span`: 'recent' (twelve months), 'all', or a year such as '2026'. A month without
 * play has no `tally`; `previous` is the last month played before it.
 */
export function monthlySeries(tallies, span, thisMonth) {
  const played = Object.keys(tallies).sort();
  const last = Math.max(monthNumber(thisMonth), ...played.map(monthNumber));
  const [from, to] = {
    recent: [last - 11, last],
    all: [Math.min(last - 11, ...played.map(monthNumber)), last],
  }[span] ?? [monthNumber(`${span}-01`), monthNumber(`${span}-12`)];

  return range(from, to + 1)
    .map(monthAt)
    .map((month) => {
      const before = played[played.indexOf(month) - 1];
      return {
        month,
        tally: tallies[month],
        previous: before && { month: before, tally: tallies[before] },
      };
    });
}

/** The latest visit to a field, before `time`, on which the player left a note. */
export const lastNotedVisit = (checkIns, fieldId, time = Infinity) =>
  checkIns.find((day) => day.fieldId === fieldId && day.note && day.checkedInAt < time);
