import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { createCardSearchQuery, type CardFilters } from '../../services/cards';

/** The venue's cards that match `filters` and the typed text, once typing has paused. */
export function useCardSearch(filters: CardFilters | undefined) {
  const { venue } = useMembership();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useInfiniteQuery(
    createCardSearchQuery(venue.id, { ...filters, query: searchText }),
  );
  return { text, setText, searchText, query };
}
