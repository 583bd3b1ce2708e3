/** The options of an infinite query over any of the server's paged routes. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

interface Pages {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

export function loadMore({ hasNextPage, isFetching, fetchNextPage }: Pages): void {
  if (hasNextPage && !isFetching) fetchNextPage();
}
