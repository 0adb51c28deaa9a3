/**
 * Finds the newest cached copy of the item `id` in the paged queries under `queryKey`.
 *
 * @returns {{ item: object, updatedAt: number } | undefined}
 */
export function findListedItem(queryClient, queryKey, id) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);

  for (const { data, dataUpdatedAt } of states) {
    const item = data?.pages.flatMap((page) => page.items).find((listed) => listed.id === id);
    if (item) return { item, updatedAt: dataUpdatedAt };
  }
  return undefined;
}
