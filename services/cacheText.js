const ARRAY = 0;

/**
 * JSON that spells each set of keys once, since keys are half the size of a long list. An object
 * becomes `[the number of its shape, ...values]`.
 */
export function pack(value) {
  const shapeNumbers = new Map();
  function shrink(part) {
    if (part === null || typeof part !== 'object') return part;
    if (Array.isArray(part)) return [ARRAY, part.map(shrink)];
    const keys = Object.keys(part).filter((key) => part[key] !== undefined);
    const shape = JSON.stringify(keys);
    if (!shapeNumbers.has(shape)) shapeNumbers.set(shape, shapeNumbers.size + 1);
    return [shapeNumbers.get(shape), ...keys.map((key) => shrink(part[key]))];
  }
  const shrunk = JSON.stringify(shrink(value));
  return `[${[shrunk, ...shapeNumbers.keys()].join()}]`;
}

/** The value behind `pack`'s JSON, once that is parsed. */
export function unpack([shrunk, ...shapes]) {
  function grow(part) {
    if (!Array.isArray(part)) return part;
    if (part[0] === ARRAY) return part[1].map(grow);
    const object = {};
    shapes[part[0] - 1].forEach((key, index) => (object[key] = grow(part[index + 1])));
    return object;
  }
  return grow(shrunk);
}
