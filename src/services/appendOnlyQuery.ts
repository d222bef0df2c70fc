import type { InfiniteData, QueryFunctionContext, QueryKey } from '@tanstack/react-query';

import { createPagedQuery, queryClient } from '../api/queryClient';
import type { Page } from '../api/types';

const REFETCHED_PAGE_COUNT = 3;

type RecordPage = Page<{ id: string }>;

/** Cuts `page` where `cachedPage` ended, so that its cursor leads to the next cached page. */
function alignPageEnd<TPage extends RecordPage>(page: TPage, cachedPage: TPage): TPage {
  const lastIndex = page.items.findIndex(({ id }) => id === cachedPage.items.at(-1)?.id);
  if (lastIndex < 0) return page;
  return { ...page, items: page.items.slice(0, lastIndex + 1), nextCursor: cachedPage.nextCursor };
}

/**
 * A paged query for a newest-first list whose old records rarely change. React Query refetches
 * every loaded page; this one requests only the newest pages and takes the rest from the cache.
 */
export function createAppendOnlyQuery<TPage extends RecordPage>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<TPage>,
) {
  async function getPage({
    client,
    pageParam,
    signal,
  }: QueryFunctionContext<QueryKey, string | null>) {
    const { pages = [], pageParams = [] } =
      client.getQueryData<InfiniteData<TPage>>(queryKey) ?? {};
    const pageIndex = pageParams.indexOf(pageParam);
    const reusablePage = pageIndex >= REFETCHED_PAGE_COUNT ? pages[pageIndex] : undefined;
    if (reusablePage) return reusablePage;

    const page = await fetchPage(pageParam ?? undefined, signal);
    const lastRefetchedPage = pages[REFETCHED_PAGE_COUNT - 1];
    return lastRefetchedPage && pages.length > REFETCHED_PAGE_COUNT
      ? alignPageEnd(page, lastRefetchedPage)
      : page;
  }

  return { ...createPagedQuery(queryKey, fetchPage), queryFn: getPage };
}

/**
 * Discards the pages that a refetch would take from the cache, so that scrolling requests them
 * again. Call it on pull to refresh, when the list is at its top.
 */
export async function discardOlderPages(queryKey: QueryKey): Promise<void> {
  const { data, dataUpdatedAt } =
    queryClient.getQueryState<InfiniteData<RecordPage>>(queryKey) ?? {};
  if (!data || data.pages.length <= REFETCHED_PAGE_COUNT) return;
  queryClient.setQueryData(
    queryKey,
    {
      pages: data.pages.slice(0, REFETCHED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, REFETCHED_PAGE_COUNT),
    },
    { updatedAt: dataUpdatedAt },
  );
  // Replaces a running refetch, which would request as many pages as there were.
  await queryClient.refetchQueries({ queryKey, exact: true });
}
