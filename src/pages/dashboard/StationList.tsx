import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard } from '../../services/dashboard';
import { useStatusText } from './useStatusText';

export const StationList = memo(function StationList({ stations }: Pick<Dashboard, 'stations'>) {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const isManager = useMembership().role === 'manager';
  const { describeLastSeen } = useStatusText();
  if (stations.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('stations.title')} />
      <RowGroup>
        {stations.map((station) => {
          const { id: stationId, name, online, tapCount } = station;
          const tone = online ? 'success' : 'danger';
          return (
            <ListRow
              key={stationId}
              icon={Wifi}
              tone={tone}
              title={name}
              subtitle={
                online ? t('stations.tapCount', { count: tapCount }) : describeLastSeen(station)
              }
              trailing={
                <Badge tone={tone} label={t(online ? 'stations.online' : 'stations.offline')} />
              }
              onPress={
                isManager ? () => navigation.navigate('StationDetail', { stationId }) : undefined
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
});
