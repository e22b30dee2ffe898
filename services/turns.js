import { noop } from 'es-toolkit';

/** Returns `inTurn(step)`, which runs each step once the earlier ones have ended, well or badly. */
export function createTurns() {
  let queue = Promise.resolve();
  return (step) => {
    const result = queue.then(step);
    queue = result.catch(noop);
    return result;
  };
}
