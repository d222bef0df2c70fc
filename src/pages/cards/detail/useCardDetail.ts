import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePollingInterval } from '../../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import {
  createStaffCardQuery,
  createStaffTransactionsQuery,
  type StaffCard,
} from '../../../services/cards';
import type { CardSheetName } from '../sheets/cardSheet';

const POLLING_INTERVAL_MS = 10_000;

export function useCardDetail(cardId: string) {
  const refetchInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const cardQuery = useQuery({ ...createStaffCardQuery(cardId), refetchInterval });
  const transactionsQuery = useInfiniteQuery({
    ...createStaffTransactionsQuery(cardId),
    refetchInterval,
    // Cached rows could be those of a guest who has returned the card since.
    gcTime: 0,
  });
  useRefetchOnFocus(cardQuery);

  // A sheet keeps the card as it was on opening. Its amounts then cannot change under the user's
  // finger, and a retry after a lost response repeats the same request.
  const [sheetCard, setSheetCard] = useState<StaffCard>();
  const [sheetName, setSheetName] = useState<CardSheetName>();

  function openSheet(name: CardSheetName) {
    setSheetCard(cardQuery.data);
    setSheetName(name);
  }

  const sheets = sheetCard && {
    card: sheetCard,
    sheetName,
    onOpen: openSheet,
    onClose: () => setSheetName(undefined),
    onOutdated: async () => setSheetCard((await cardQuery.refetch()).data),
  };

  return { cardQuery, transactionsQuery, openSheet, sheets };
}
