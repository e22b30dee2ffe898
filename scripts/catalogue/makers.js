import { ImportError } from './errors.js';
import { makerIdFromName } from './ids.js';
import { spellingLookup } from './spelling.js';

const makerLookup = (makers) =>
  spellingLookup(
    Object.fromEntries(makers.map(({ id, name, nameJa }) => [id, [name, nameJa ?? name]])),
  );

/**
 * Finds a gun's maker by id, English name or Japanese name. A dry run has no `stored` makers and
 * so cannot call one unknown: it gives the id that importing a maker of that name would.
 */
export function makerDirectory({ starter, stored }) {
  const storedIdOf = makerLookup(stored ?? []);
  const starterIdOf = makerLookup(starter);
  const notes = new Set();

  function idOf(text) {
    const starterId = starterIdOf(text);
    const storedId = storedIdOf(text) ?? (starterId && storedIdOf(starterId));
    if (storedId) return storedId;
    if (starterId) {
      if (stored)
        notes.add(`The maker ${starterId} is not in the database yet. Import makers too.`);
      return starterId;
    }
    if (stored) throw new ImportError('is unknown. Check its spelling, or import the maker first.');
    notes.add(
      `The maker "${text}" is not in catalogue/makers.csv, so its id here is a guess. Add it there to be sure.`,
    );
    return makerIdFromName(text);
  }

  return { idOf, notes };
}
