import { useQuery } from '@tanstack/react-query';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { hasUsableData, QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { createStationQuery } from '../../services/stations';
import { StationMenu } from './StationMenu';
import { STATUS_POLLING_INTERVAL_MS, useLastSeenText } from './stationStatus';
import { TapSheet } from './TapSheet';
import { TapWall } from './TapWall';

const skeleton = [1, 2, 3].map((key) => <SkeletonCard key={key} height={112} columnCount={3} />);

export function StationDetailScreen() {
  const { t } = useTranslation('stations');
  const navigation = useAppNavigation();
  const { stationId, tapId } = useRouteParams('StationDetail');
  const getLastSeenText = useLastSeenText();
  const refetchInterval = usePollingInterval(STATUS_POLLING_INTERVAL_MS);
  const query = useQuery({ ...createStationQuery(stationId), refetchInterval });
  const station = hasUsableData(query) ? query.data : undefined;
  const selectTap = useCallback((id?: string) => navigation.setParams({ tapId: id }), [navigation]);

  return (
    <Screen
      title={station?.name ?? t('detail.title')}
      subtitle={station && (station.online ? t('status.online') : getLastSeenText(station))}
      right={station && <StationMenu station={station} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {({ taps, retiredAt, online }) =>
          retiredAt ? (
            <EmptyState
              icon={ArchiveBox}
              tone="neutral"
              title={t('detail.retired')}
              message={t('detail.retiredMessage')}
            />
          ) : (
            <>
              {!online && <Notice message={t('detail.offline')} />}
              <TapWall taps={taps} onSelect={selectTap} />
              <TapSheet tap={taps.find(({ id }) => id === tapId)} onClose={() => selectTap()} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
