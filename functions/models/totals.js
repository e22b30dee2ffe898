const RESULT_COUNTERS = { win: 'wins', loss: 'losses', draw: 'draws' };

export const EMPTY_TALLY = Object.freeze({
  games: 0,
  wins: 0,
  losses: 0,
  draws: 0,
  kills: 0,
  deaths: 0,
  flags: 0,
});

const COUNTERS = Object.keys(EMPTY_TALLY);

export function sumTallies(tallies) {
  const sum = { ...EMPTY_TALLY };
  for (const tally of tallies) for (const counter of COUNTERS) sum[counter] += tally[counter];
  return sum;
}

/** Sums `[key, tally]` pairs by key. Pairs without a key are left out. */
export function sumTalliesByKey(pairs) {
  const sums = new Map();
  for (const [key, tally] of pairs) {
    if (key) sums.set(key, sumTallies([sums.get(key) ?? EMPTY_TALLY, tally]));
  }
  return Object.fromEntries(sums);
}

const tallyOf = ({ result, kills, deaths, tookFlag }) => ({
  ...EMPTY_TALLY,
  [RESULT_COUNTERS[result]]: 1,
  games: 1,
  kills,
  deaths,
  flags: tookFlag ? 1 : 0,
});

/** Negative when `one` is the better game: more kills, then fewer deaths. */
export const compareGames = (one, other) => other.kills - one.kills || one.deaths - other.deaths;

/** A check-in's `totals`. The order of the games makes no difference. */
export function recount(games) {
  const tallies = games.map(tallyOf);
  const by = (field) => sumTalliesByKey(games.map((game, index) => [game[field], tallies[index]]));
  const [best] = [...games].sort(compareGames);
  return {
    ...sumTallies(tallies),
    byGun: by('equipmentId'),
    byMode: by('mode'),
    best: best ? { kills: best.kills, deaths: best.deaths } : null,
  };
}

/** Kills ÷ deaths, or the kills themselves when there were no deaths. */
export const killRatio = ({ kills, deaths }) => kills / (deaths || 1);

/** From 0 to 1 with draws left out, or null when no game was decided. */
export const winRate = ({ wins, losses }) => (wins + losses > 0 ? wins / (wins + losses) : null);
