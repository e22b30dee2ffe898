import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { searchGuns } from '../utils/guns.js';
import { perObject } from '../utils/lists.js';
import { NONE } from './queries.js';

const selectRows = ({ rows }) => rows;
const byId = perObject((rows) => new Map(rows.map((row) => [row.id, row])));

/** The rows of 'fields', 'makers', 'guns' or 'newsSources'. */
export const useCatalogue = (name) =>
  useQuery({ ...useServices().catalogue.query(name), select: selectRows });

export const useCatalogueById = (name) => byId(useCatalogue(name).data ?? NONE);

/** A query for one row, whose data is null when the operator has removed it. */
export const useCatalogueRow = (name, id) =>
  useQuery({
    ...useServices().catalogue.query(name),
    select: ({ rows }) => byId(rows).get(id) ?? null,
  });

/** The catalogue's guns that match `{ query, makerId, type }`, with the query that loads them. */
export function useGunSearch(search) {
  const query = useCatalogue('guns');
  const guns = query.data ?? NONE;
  const makers = useCatalogue('makers').data ?? NONE;
  const settled = useDeferredValue(search);
  const matches = useMemo(() => searchGuns({ guns, makers }, settled), [guns, makers, settled]);
  return { query, matches };
}
