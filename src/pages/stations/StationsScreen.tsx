import { useQuery } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/list/QueryList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { createStationsQuery } from '../../services/stations';
import { StationCard } from './StationCard';
import { STATUS_POLLING_INTERVAL_MS } from './stationStatus';

export function StationsScreen() {
  const { t } = useTranslation('stations');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const refetchInterval = usePollingInterval(STATUS_POLLING_INTERVAL_MS);
  const query = useQuery({ ...createStationsQuery(venue.id), refetchInterval });
  const stations = query.data ?? [];
  const onlineCount = stations.filter((station) => station.online).length;
  const addButton = {
    label: t('add'),
    write: true,
    onPress: () => navigation.navigate('StationForm'),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={
        stations.length > 0
          ? t('onlineSummary', { onlineCount, stationCount: stations.length })
          : venue.name
      }
      right={<IconButton icon={Add} size={24} variant="primary" {...addButton} />}
      scroll={false}
    >
      <QueryList
        query={query}
        items={stations}
        variant="cards"
        renderItem={(station) => <StationCard station={station} />}
        skeleton={[1, 2, 3].map((key) => (
          <SkeletonCard key={key} height={150} />
        ))}
        empty={
          <EmptyState icon={Cpu} title={t('empty.title')} message={t('empty.message')}>
            <Button {...addButton} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
