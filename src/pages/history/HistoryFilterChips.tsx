import { useInfiniteQuery } from '@tanstack/react-query';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonRows } from '../../components/states/Skeleton';
import type { DateRange } from '../../domain/dateRange';
import { useFormat } from '../../hooks/useFormat';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { historyVenuesQuery } from '../../services/history';

export interface HistoryFilters {
  venue?: Schemas['VenueSummary'];
  range?: DateRange | null;
}

interface HistoryFilterChipsProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterChips({ filters, onChange }: HistoryFilterChipsProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'venue' | 'range'>();
  const venuesQuery = useInfiniteQuery(historyVenuesQuery);
  useRefetchOnFocus(venuesQuery);
  const venues = venuesQuery.data?.pages.flatMap((page) => page.items) ?? [];
  const { venue, range = null } = filters;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ChipRow>
        <Chip
          dropdown
          label={venue?.name ?? t('allVenues')}
          selected={venue !== undefined}
          onPress={() => setOpenSheet('venue')}
        />
        <Chip
          dropdown
          icon={Calendar}
          label={format.dateRange(range)}
          selected={range !== null}
          onPress={() => setOpenSheet('range')}
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'venue'}
        onClose={closeSheet}
        title={t('venue')}
        options={[
          { value: undefined, label: t('allVenues') },
          ...venues.map(({ id, name, city }) => ({ value: id, label: name, description: city })),
        ]}
        value={venue?.id}
        onSelect={(venueId) => onChange({ range, venue: venues.find(({ id }) => id === venueId) })}
      >
        {!venuesQuery.data && (
          <QueryFallback query={venuesQuery} skeleton={<SkeletonRows rowCount={2} />} />
        )}
        {venuesQuery.hasNextPage && (
          <Button
            variant="secondary"
            label={t('moreVenues')}
            onPress={() => venuesQuery.fetchNextPage()}
          />
        )}
      </OptionSheet>
      <DateRangeSheet
        visible={openSheet === 'range'}
        onClose={closeSheet}
        value={range}
        onChange={(changedRange) => onChange({ venue, range: changedRange })}
      />
    </>
  );
}
