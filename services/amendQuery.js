import { noop } from 'es-toolkit';

/**
 * Applies a confirmed write to a cached query, which is no fresher for it. A read that set out
 * before the write starts again, since its answer would undo the write on screen.
 */
export function amendQuery(queryClient, { queryKey }, change) {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;
  const { data, dataUpdatedAt: updatedAt, fetchStatus } = query.state;
  if (data !== undefined) queryClient.setQueryData(queryKey, change(data), { updatedAt });

  if (fetchStatus === 'fetching') {
    // Silently, so that whoever awaits the old read gets the new one's answer.
    query.cancel({ silent: true });
    query.fetch().catch(noop);
  } else if (data === undefined) {
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
}
