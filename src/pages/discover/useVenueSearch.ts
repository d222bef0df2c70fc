import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  createPositionQuery,
  createVenuesQuery,
  getApproximatePosition,
} from '../../services/discovery';

const NO_FILTERS = { city: '', hasTaps: false, hasDigitalMenu: false };

export type VenueSearch = ReturnType<typeof useVenueSearch>;

/** The venues that match the filters, by distance if the device has a position. */
export function useVenueSearch() {
  const { location } = useDevice();
  const positionQuery = useQuery({ ...createPositionQuery(location), enabled: useIsFocused() });
  const position = getApproximatePosition(positionQuery.data);
  const [filters, setFilters] = useState(NO_FILTERS);
  const city = useDebouncedValue(filters.city.trim());

  const query = useInfiniteQuery({
    ...createVenuesQuery(
      {
        city: city || undefined,
        hasTaps: filters.hasTaps || undefined,
        hasDigitalMenu: filters.hasDigitalMenu || undefined,
      },
      position,
    ),
    // Waiting for the position avoids a list that reorders itself under the user's finger.
    enabled: positionQuery.data !== undefined || city !== '',
  });
  const pages = query.data?.pages;

  return {
    query,
    venues: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    position,
    locationStatus: positionQuery.data?.status ?? ('locating' as const),
    refreshPosition: positionQuery.refetch,
    filters,
    /** The debounced city of `query`. */
    city,
    changeFilters: (changes: Partial<typeof filters>) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
