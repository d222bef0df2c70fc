import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import MenuBoard from 'iconsax-react-nativejs/dist/esm/MenuBoard';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useDevice } from '../../device/DeviceContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import {
  createMenuQuery,
  createPositionQuery,
  createVenueDetailQuery,
  getApproximatePosition,
} from '../../services/discovery';
import { AgeCheckCard } from './AgeCheckCard';
import { BalanceAndDrinks } from './BalanceAndDrinks';
import { MenuRow } from './MenuRow';
import { useVenueLocationLabel } from './useVenueLocationLabel';

/** Kegs run out, happy hours end and staff approve age checks while the screen is open. */
const POLLING_INTERVAL_MS = 30_000;

const skeleton = (
  <>
    <SkeletonCard height={136} />
    <SkeletonRows rowCount={6} />
  </>
);

export function VenueDetailScreen() {
  const { t } = useTranslation('discover');
  const formatLocation = useVenueLocationLabel();
  const { location } = useDevice();
  const { venueId } = useRouteParams('VenueDetail');
  const refetchInterval = usePollingInterval(POLLING_INTERVAL_MS);
  // Only Discover asks for the position; this screen uses it if it is already known.
  const positionQuery = useQuery({ ...createPositionQuery(location), enabled: false });
  const position = getApproximatePosition(positionQuery.data);
  const venueQuery = useQuery({ ...createVenueDetailQuery(venueId, position), refetchInterval });
  const menuQuery = useInfiniteQuery({ ...createMenuQuery(venueId), refetchInterval });
  useRefetchOnFocus(venueQuery);

  if (!hasUsableData(venueQuery)) {
    return (
      <Screen title={t('venue')}>
        <QueryFallback query={venueQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  const venue = venueQuery.data;
  const emptyReason = venue.hasDigitalMenu ? 'empty' : 'unavailable';
  return (
    <Screen title={venue.name} subtitle={formatLocation(venue)} scroll={false}>
      <PagedList
        query={menuQuery}
        onRefresh={venueQuery.refetch}
        header={
          <>
            <AgeCheckCard venue={venue} />
            <BalanceAndDrinks venue={venue} />
            {venue.hasDigitalMenu && (
              <SectionHeader title={t('menu.title')} detail={t('menu.priceUnit')} />
            )}
          </>
        }
        renderItem={(item) => <MenuRow item={item} venue={venue} />}
        empty={
          <EmptyState
            icon={MenuBoard}
            tone="neutral"
            title={t(`menu.${emptyReason}.title`)}
            message={t(`menu.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
