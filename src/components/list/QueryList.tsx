import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useBottomClearance, useScreenScroll } from '../../hooks/useScreenScroll';
import { layout } from '../../theme/layout';
import { SectionHeader } from '../SectionHeader';
import { OfflineBanner } from '../states/OfflineBanner';
import { QueryFallback, hasUsableData, type QueryState } from '../states/QueryBoundary';
import { useRefreshControl } from '../useRefreshControl';
import { createListEntries, type ListEntry, type ListSections } from './listEntries';

export interface ListProps<Item> {
  renderItem: (item: Item) => ReactNode;
  /** An `EmptyState`, or `NoResults` while a filter is on. */
  empty: ReactNode;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  sections?: ListSections<Item>;
  /** `rows` joins the items in rounded groups; `cards` leaves a gap between them. */
  variant?: 'rows' | 'cards';
  /** Other queries of the screen that a pull refreshes too. */
  onRefresh?: () => Promise<unknown>;
  /** Pass `false` when the screen already shows an offline banner. */
  banner?: boolean;
  listRef?: Ref<FlashListRef<ListEntry<Item>>>;
}

interface QueryListProps<Item> extends ListProps<Item> {
  query: QueryState<unknown>;
  items: readonly Item[] | undefined;
  onEndReached?: () => void;
}

/** A virtualised list with every state of its query. Its `Screen` has `scroll={false}`. */
export function QueryList<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  empty,
  header,
  footer,
  skeleton,
  sections,
  variant = 'rows',
  onRefresh,
  onEndReached,
  banner = true,
  listRef,
}: QueryListProps<Item>) {
  const bottomClearance = useBottomClearance();
  const scrollProps = useScreenScroll();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  useRefetchOnFocus(query);
  const isLoaded = hasUsableData(query);
  const entries = isLoaded ? createListEntries(items, (item) => item.id, sections) : [];

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === 'header') {
      return (
        <View className="pb-2.5">
          <SectionHeader {...entry.getHeader()} />
        </View>
      );
    }
    if (variant === 'cards') return <View className="pb-3">{renderItem(entry.item)}</View>;
    return (
      <View className={entry.isLast ? 'pb-3' : ''}>
        <View
          className={`overflow-hidden bg-surface ${entry.isFirst ? 'rounded-t-card' : ''} ${entry.isLast ? 'rounded-b-card' : ''}`}
        >
          <View className={entry.isLast ? '-mb-px' : ''}>{renderItem(entry.item)}</View>
        </View>
      </View>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      // The default keeps the scroll position, which would hide a record added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: bottomClearance }}
      ListHeaderComponent={
        <View className={`gap-3 pt-0.5 ${header ? 'pb-3' : ''}`}>
          {banner && isLoaded && <OfflineBanner query={query} className={header ? '' : 'mb-3'} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="gap-3 pb-3">
          {isLoaded ? empty : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<View className="gap-3">{isLoaded && footer}</View>}
    />
  );
}
