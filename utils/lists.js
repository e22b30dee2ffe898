export const withoutId = (rows, id) => rows.filter((row) => row.id !== id);

/** Each of `changed` replaces the row with its id, or joins the end. */
export const upsertById = (rows, changed) => [
  ...new Map([...rows, ...changed].map((row) => [row.id, row])).values(),
];

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** By code point. `localeCompare` is too slow on Hermes for thousands of rows. */
export const compareText = (one, other) => Number(one > other) - Number(one < other);

/** Remembers `derive(object)` for as long as the object lives, across screens. */
export function perObject(derive) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, derive(object));
    return results.get(object);
  };
}
