import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createHistoryQuery } from '../../services/history';
import { createMyTransactionsQuery, type MyCard } from '../../services/wallet';

const MAX_CARD_COUNT = 10;

/**
 * Caches the sessions and the transactions of `cards`, so that they open offline without an earlier
 * visit. `cards` keeps its identity until a card changes, so an unchanged refetch requests nothing.
 */
export function useOfflinePrefetch(cards: MyCard[] | undefined): void {
  const queryClient = useQueryClient();
  const { localization } = useDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !cards?.length) return;
    void queryClient.prefetchInfiniteQuery(createHistoryQuery(localization, 'sessions'));
    for (const card of cards.slice(0, MAX_CARD_COUNT)) {
      void queryClient.prefetchInfiniteQuery(createMyTransactionsQuery(card.id));
    }
  }, [cards, isOnline, localization, queryClient]);
}
