import type { FlashListRef } from '@shopify/flash-list';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import type { ListEntry } from '../../components/list/listEntries';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { useDevice } from '../../device/DeviceContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VenueListItem } from '../../services/discovery';
import { LocationPrompt } from './LocationPrompt';
import { useVenueSearch } from './useVenueSearch';
import { VenueFilterChips } from './VenueFilterChips';
import { VenueMap } from './VenueMap';
import { VenueRow } from './VenueRow';

export function DiscoverScreen() {
  const { t } = useTranslation('discover');
  const { maps } = useDevice();
  const navigation = useAppNavigation();
  const search = useVenueSearch();
  const listRef = useRef<FlashListRef<ListEntry<VenueListItem>>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const { filters, locationStatus, position, venues } = search;
  const isLocating = locationStatus === 'locating';
  const hasLocationFailed = !isLocating && !position;
  const isSearchVisible = hasLocationFailed || isSearchRequested || filters.city !== '';
  const filterLabels = [
    search.city,
    filters.hasTaps && t('hasTaps'),
    filters.hasDigitalMenu && t('digitalMenu'),
  ];

  function selectMarker(venueId: string | null) {
    setSelectedId(venueId);
    const index = venues.findIndex(({ id }) => id === venueId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true });
  }

  function openVenue(venueId: string) {
    setSelectedId(venueId);
    navigation.navigate('VenueDetail', { venueId });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isLocating ? t('order.locating') : t(position ? 'order.distance' : 'order.city')}
      right={
        !isSearchVisible && (
          <IconButton
            icon={SearchNormal1}
            label={t('searchCity')}
            onPress={() => setIsSearchRequested(true)}
          />
        )
      }
      scroll={false}
    >
      {isSearchVisible && (
        <View className="px-gutter pb-3">
          <SearchField
            label={t('searchCity')}
            value={filters.city}
            autoFocus={isSearchRequested}
            onChangeText={(city) => search.changeFilters({ city })}
          />
        </View>
      )}
      {maps.isAvailable && (
        <VenueMap
          venues={venues}
          selectedId={selectedId}
          onSelect={selectMarker}
          userPosition={position}
        />
      )}
      <PagedList
        listRef={listRef}
        query={search.query}
        onRefresh={search.refreshPosition}
        header={
          <View className="gap-2">
            <VenueFilterChips search={search} />
            {hasLocationFailed && filters.city === '' && (
              <LocationPrompt
                isDenied={locationStatus === 'denied' || locationStatus === 'blocked'}
                onRetry={search.refreshPosition}
              />
            )}
          </View>
        }
        renderItem={(venue) => (
          <VenueRow
            venue={venue}
            isSelected={maps.isAvailable && venue.id === selectedId}
            onPress={() => openVenue(venue.id)}
            onShowOnMap={maps.isAvailable ? () => setSelectedId(venue.id) : undefined}
          />
        )}
        empty={
          filterLabels.some(Boolean) ? (
            <NoResults filters={filterLabels} onClear={search.clearFilters} />
          ) : (
            <EmptyState icon={Shop} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      />
    </Screen>
  );
}
