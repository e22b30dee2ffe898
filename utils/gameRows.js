import { upsertById } from './lists.js';

/** True while the server has yet to hear of the change, and still can. */
export const isUnsent = ({ missed, recheckAt }) => !missed && !recheckAt;

/**
 * A day's games as the player left them: the saved ones with the drafts laid over them, in play
 * order, as `{ id, number, game, state }` with `state` 'saved', 'unsent' or 'missed'.
 */
export function gameRows(savedGames, drafts) {
  const saved = savedGames.map(({ id, ...game }) => ({ id, game, state: 'saved' }));
  const drafted = drafts.map(({ id, game, missed }) => ({
    id,
    game,
    state: missed ? 'missed' : 'unsent',
  }));
  return upsertById(saved, drafted)
    .filter(({ game }) => game)
    .map((row, index) => ({ ...row, number: index + 1 }));
}
