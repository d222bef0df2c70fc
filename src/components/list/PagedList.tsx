import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { Page } from '../../api/types';
import { Button } from '../Button';
import { QueryList, type ListProps } from './QueryList';

interface PagedListProps<Item> extends ListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** A `QueryList` that fetches the next page when the user scrolls to its end. */
export function PagedList<Item extends { id: string }>({
  query,
  footer,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  async function fetchNextPage() {
    // A running refetch is joined rather than cancelled, and then the next page still follows.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryList
      {...props}
      query={query}
      items={items}
      onEndReached={query.hasNextPage ? () => void fetchNextPage() : undefined}
      footer={
        <>
          {query.isFetchingNextPage && <ActivityIndicator accessibilityLabel={t('loading')} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button variant="surface" label={t('actions.retry')} onPress={fetchNextPage} />
          )}
          {footer}
        </>
      }
    />
  );
}
