import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { createDashboardQuery, DASHBOARD_POLLING_INTERVAL_MS } from '../../services/dashboard';
import { getBadgeCounts, listDestinationGroups } from './destinations';

/** The grid works without its badges, so it waits for no response. */
export function ManageScreen() {
  const { t } = useTranslation(['manage', 'common']);
  const navigation = useAppNavigation();
  const { venue, role } = useMembership();
  const refetchInterval = usePollingInterval(DASHBOARD_POLLING_INTERVAL_MS);
  const query = useQuery({
    ...createDashboardQuery(venue.id),
    select: getBadgeCounts,
    refetchInterval,
  });
  useRefetchOnFocus(query);

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      right={<Badge tone="accent" label={t(`common:roles.${role}`)} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner query={query.data && query} />
      {listDestinationGroups(role).map(({ name, destinations }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`groups.${name}`)} />
          <TileGrid>
            {destinations.map(({ routeName, icon }) => (
              <ActionTile
                key={routeName}
                icon={icon}
                label={t(`routes.${routeName}`)}
                badgeCount={query.data?.[routeName]}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </TileGrid>
        </Fragment>
      ))}
      {role === 'operator' && <Notice tone="neutral" message={t('managerOnly')} />}
    </Screen>
  );
}
