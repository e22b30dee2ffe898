/**
 * Applies a confirmed write to a cached query. A read that set out before the write is dropped,
 * since its answer would undo it on screen. With nothing cached, the query is read afresh.
 */
export async function amendQuery(queryClient, { queryKey }, change) {
  await queryClient.cancelQueries({ queryKey, exact: true });
  const known = queryClient.getQueryData(queryKey);
  if (known === undefined) queryClient.invalidateQueries({ queryKey, exact: true });
  else queryClient.setQueryData(queryKey, change(known));
}
