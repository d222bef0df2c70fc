import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Screen } from '../../components/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import {
  createDashboardQuery,
  DASHBOARD_POLLING_INTERVAL_MS,
  type Dashboard,
} from '../../services/dashboard';
import { ActivityFeed } from './ActivityFeed';
import { AlertList } from './AlertList';
import { DayTotals } from './DayTotals';
import { HourlyChart } from './HourlyChart';
import { KegLevels } from './KegLevels';
import { SetupChecklist } from './SetupChecklist';
import { StationList } from './StationList';

const skeleton = (
  <>
    <SkeletonCard height={124} columnCount={3} />
    <SkeletonCard height={180} />
    <SkeletonRows rowCount={3} />
  </>
);

/** React Query keeps the identity of unchanged data, so such a poll stops at this `memo`. */
const DashboardContent = memo(function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <SetupChecklist setup={dashboard.setup} />
      <DayTotals dashboard={dashboard} />
      {!dashboard.setup && (
        <HourlyChart
          hourlyVolumes={dashboard.hourlyVolumes}
          currentHourIndex={dashboard.currentHourIndex}
        />
      )}
      <AlertList alerts={dashboard.alerts} />
      <KegLevels kegs={dashboard.kegs} />
      <StationList stations={dashboard.stations} />
      <ActivityFeed activity={dashboard.activity} />
    </>
  );
});

function OnlineBadge({ stations }: Pick<Dashboard, 'stations'>) {
  const { t } = useTranslation('stations');
  const onlineCount = stations.filter(({ online }) => online).length;
  return (
    <Badge
      tone={onlineCount === stations.length ? 'success' : 'danger'}
      label={t('onlineSummary', { onlineCount, stationCount: stations.length })}
    />
  );
}

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { venue } = useMembership();
  const refetchInterval = usePollingInterval(DASHBOARD_POLLING_INTERVAL_MS);
  const query = useQuery({ ...createDashboardQuery(venue.id), refetchInterval });
  const isLive = useIsOnline() && query.isSuccess;
  const stations = query.data?.stations ?? [];

  return (
    <Screen
      title={venue.name}
      titleAction={{ label: t('switchVenue'), onPress: () => navigation.navigate('VenueSwitcher') }}
      subtitle={
        isLive ? t('updated', { time: format.relativeTime(query.dataUpdatedAt) }) : t('today')
      }
      right={isLive && stations.length > 0 && <OnlineBadge stations={stations} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryBoundary>
    </Screen>
  );
}
