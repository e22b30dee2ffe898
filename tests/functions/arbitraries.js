import { COUNT_MAX, GAME_MODES, GAME_RESULTS } from '@sabacho/functions/models/game.js';
import fc from 'fast-check';

export const anyGame = fc.record(
  {
    result: fc.constantFrom(...GAME_RESULTS),
    kills: fc.nat(COUNT_MAX),
    deaths: fc.nat(COUNT_MAX),
    mode: fc.constantFrom(...GAME_MODES),
    // Ids become keys of the totals, so one of them is a name that every object inherits.
    equipmentId: fc.constantFrom('m4', 'vsr-10', 'constructor'),
    tookFlag: fc.boolean(),
  },
  { requiredKeys: ['result', 'kills', 'deaths'], noNullPrototype: true },
);
