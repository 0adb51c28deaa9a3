import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * Queries a `{ items, nextCursor }` list. `data` is the array of all loaded items.
 *
 * @param {object} options `fetchPage`, and any options of `useInfiniteQuery`.
 * @param {(cursor: string | undefined) => Promise<object>} options.fetchPage
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
