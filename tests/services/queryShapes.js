import { Query } from 'firebase-admin/firestore';
import { partition, uniqBy } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';

// A shape is `{ collectionGroup, queryScope, equal, ordered }`: the fields that a query fixes, and
// the `{ fieldPath, order }` that it scans by. Neither SDK has a public way to describe a query.

function shapeOf(collectionGroup, queryScope, filters, orders) {
  const [equal, ranges] = partition(filters, ({ isEqual }) => isEqual);
  const implied = ranges.map(({ fieldPath }) => ({ fieldPath, order: 'ASCENDING' }));
  const ordered = uniqBy([...orders, ...implied], ({ fieldPath }) => fieldPath);
  // Every index ends with the document's name, in the direction of its last field.
  const last = ordered.at(-1);
  const isImplied = last?.order === (ordered.at(-2)?.order ?? 'ASCENDING');
  if (last?.fieldPath === '__name__' && isImplied) ordered.pop();
  return { collectionGroup, queryScope, equal: equal.map(({ fieldPath }) => fieldPath), ordered };
}

/** The shape of a `backend.list` request that a signal saw. */
export function appShape({ target, rest: [constraints = []] }) {
  const ofType = (wanted) => constraints.filter(({ type }) => type === wanted);
  return shapeOf(
    target.split('/').at(-1),
    'COLLECTION',
    ofType('where').map(({ _field, _op }) => ({
      fieldPath: String(_field),
      isEqual: _op === '==',
    })),
    ofType('orderBy').map(({ _field, _direction }) => ({
      fieldPath: String(_field),
      order: { asc: 'ASCENDING', desc: 'DESCENDING' }[_direction],
    })),
  );
}

/** Each alternative of an OR is served as a query of its own. */
function alternatives(where) {
  if (!where) return [[]];
  if (!where.compositeFilter) {
    const { field, op } = where.fieldFilter;
    return [[{ fieldPath: field.fieldPath, isEqual: op === 'EQUAL' }]];
  }
  const parts = where.compositeFilter.filters.map(alternatives);
  if (where.compositeFilter.op === 'OR') return parts.flat();
  return parts.reduce((all, part) => all.flatMap((one) => part.map((more) => [...one, ...more])));
}

function adminShapes(query) {
  const { from, where, orderBy = [] } = query.toProto().structuredQuery;
  const [{ collectionId, allDescendants }] = from;
  // `recursiveDelete` names no collection, and scans by name alone.
  if (!collectionId) return [];
  const scope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const orders = orderBy.map(({ field, direction }) => ({ ...field, order: direction }));
  return alternatives(where).map((filters) => shapeOf(collectionId, scope, filters, orders));
}

/** The shapes of the Admin SDK's queries during `work`, and the stacks that built their filters. */
export async function serverQueriesDuring(work) {
  const stacks = [];
  const { where } = Query.prototype;
  vi.spyOn(Query.prototype, 'where').mockImplementation(function (...filter) {
    stacks.push(new Error().stack);
    return where.apply(this, filter);
  });
  const encoding = vi.spyOn(Query.prototype, 'toProto');
  onTestFinished(() => vi.restoreAllMocks());
  await work();
  return { shapes: [...encoding.mock.contexts].flatMap(adminShapes), stacks };
}
